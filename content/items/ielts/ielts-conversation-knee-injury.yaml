kind: audio
format: conversation
exam: ielts
section: listening
title: A visit to the physiotherapist
description: A new runner describes a painful knee and is given a plan for getting back to training.
topic: Health
tier: basic
authoredOn: 2027-01-07
audio:
  voices:
    Physiotherapist: male_1
    Sofia: female_1
  lines:
    - speaker: Physiotherapist
      text: Take a seat, Sofia. I see from your form that it's your knee that's bothering you.
    - speaker: Sofia
      text: Yes, the left one. Well, the right one aches a bit too, but it's the left that I'm worried about.
    - speaker: Physiotherapist
      text: Did it start suddenly? Did you fall, or twist it?
    - speaker: Sofia
      text: No, nothing like that. It crept up on me about three weeks ago.
    - speaker: Sofia
      text: At first it only hurt towards the end of a run, but now I notice it on the stairs as well.
    - speaker: Physiotherapist
      text: Going up or coming down?
    - speaker: Sofia
      text: Mainly coming down. And the strange thing is that it hurts when I've been doing nothing at all, like at the cinema.
    - speaker: Physiotherapist
      text: That's quite typical, actually, if the knee's been bent for a long time. Tell me about your running.
    - speaker: Physiotherapist
      text: How long have you been doing it?
    - speaker: Sofia
      text: Since January. I was jogging round the park twice a week, perhaps ten kilometres altogether.
    - speaker: Sofia
      text: Then last month a colleague talked me into entering a half marathon, so I went up to about thirty.
    - speaker: Physiotherapist
      text: So you tripled your distance, more or less overnight.
    - speaker: Sofia
      text: When you put it like that, it does sound a bit silly. But I wasn't getting out of breath, so I thought I was coping.
    - speaker: Sofia
      text: I assumed the trouble must be my shoes. I was about to order some really expensive ones.
    - speaker: Physiotherapist
      text: Let me see. No, these have plenty of life left in them, so I'd save your money.
    - speaker: Physiotherapist
      text: The thing is, your heart and lungs get fit quite quickly, but your joints and tendons take much longer to adapt.
    - speaker: Physiotherapist
      text: Could you stand on your left leg for me, and slowly bend the knee?
    - speaker: Sofia
      text: Like this? Sorry, I'm wobbling all over the place.
    - speaker: Physiotherapist
      text: That's fine, you can sit down again. There's no swelling, and I can't find any sign of serious damage.
    - speaker: Physiotherapist
      text: The area around the kneecap is irritated because it's been overworked. And the muscles at the side of your hip are rather weak, which doesn't help.
    - speaker: Sofia
      text: So do I have to rest it completely?
    - speaker: Physiotherapist
      text: No, that would only make you weaker. I'd like you to stop running for ten days, but you can swim as much as you want.
    - speaker: Sofia
      text: I'm not much of a swimmer. What about cycling?
    - speaker: Physiotherapist
      text: That's all right, provided you keep to flat roads and use an easy gear.
    - speaker: Physiotherapist
      text: I'm also going to give you three exercises. They'll take about a quarter of an hour.
    - speaker: Sofia
      text: Every day?
    - speaker: Physiotherapist
      text: Every other day, because the muscles need time to recover. You won't need any equipment apart from this elastic band.
    - speaker: Physiotherapist
      text: I could print the instructions, but most people find the videos easier to follow, so I'll send you those.
    - speaker: Sofia
      text: Thanks. And after the ten days?
    - speaker: Physiotherapist
      text: Start by running for two minutes and walking for one. A little discomfort is acceptable.
    - speaker: Physiotherapist
      text: What matters is how it feels the next morning. If it's worse then, you've done too much, so I'd like you to keep a diary.
    - speaker: Sofia
      text: I hardly dare ask, but the race is in six weeks.
    - speaker: Physiotherapist
      text: I think that's too soon for the full distance. Is there a shorter event on the same day?
    - speaker: Sofia
      text: There's a five kilometre fun run. I suppose I could switch to that, and do the long one in the autumn.
    - speaker: Physiotherapist
      text: That sounds much more sensible. Come back and see me in three weeks, and bring the diary with you.
    - speaker: Physiotherapist
      text: And if the knee swells up, or gives way under you, don't wait until then. Ring the clinic straight away.
    - speaker: Sofia
      text: I will. Thank you, I feel much happier about it now.
