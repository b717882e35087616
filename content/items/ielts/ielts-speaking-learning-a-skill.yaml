kind: test
format: topical
exam: ielts
section: speaking
title: Learning a practical skill
description: Try all three parts of the interview in short form, from cooking at home to how skills are passed on.
topic: Education
tier: basic
isFreeSample: true
authoredOn: 2027-01-07
sections:
  - section: speaking
    title: Speaking
    parts:
      - title: Part 1
        instructions: Answer some questions about yourself and your everyday life. Give a reason or an example each time.
        questions:
          - type: speaking
            taskType: familiar_topic
            prompt: Do you enjoy making things with your hands?
            prepSec: 0
            respSec: 30
            sampleAnswer: I do, actually, although I wouldn't say I'm gifted. I spend most of the day staring at a screen, so it's a relief to do something physical, like baking or putting up a shelf. At the end there's a real object you can point to, which is more than I can say for my emails.
          - type: speaking
            taskType: familiar_topic
            prompt: Is there anything you would like to learn to do in the future?
            prepSec: 0
            respSec: 30
            sampleAnswer: Yes, I'd love to learn to swim properly. I can just about stay afloat, but I grew up a long way from the sea and never had lessons. There's a pool near my office that runs classes for adults, so I'm rapidly running out of excuses.
      - title: Part 2
        instructions: You have one minute to prepare. Then talk about the topic on the card for up to two minutes.
        questions:
          - type: speaking
            taskType: cue_card
            prompt: Describe a practical skill that another person taught you.
            body:
              style: notes
              lines:
                - 'You should say:'
                - what the skill is
                - who taught you
                - how you learned it
                - and explain why this skill has been valuable to you.
            prepSec: 60
            respSec: 120
            sampleAnswer: I'd like to talk about learning to repair a bicycle, which I picked up from a neighbour when I was about fifteen. He was a retired bus mechanic, and his garage door was always open. One afternoon he saw me pushing my bike home with a flat tyre, for the third time that month, and he called me over. I assumed he was going to fix it for me, but instead he handed me the tools, sat down on a box and folded his arms. That was his whole method, really. He never touched the bike himself. He'd just ask questions, like where do you think the air is getting out? It took me over an hour to do a ten-minute job, and I remember being pretty annoyed. But I went back the next Saturday, and over that summer we worked our way through the brakes, the chain and eventually the gears. As for why it's been valuable, well, the obvious answer is that it's saved me a fortune, because I still cycle everywhere. At university I even earned a bit of pocket money doing repairs for friends. But I think the deeper reason is that it changed my attitude. Before that, if something broke, I just felt helpless. Now my first instinct is to take it apart and have a look, and I owe that entirely to him.
          - type: speaking
            taskType: familiar_topic
            prompt: Have you ever taught this skill to anyone else?
            prepSec: 0
            respSec: 20
            sampleAnswer: Yes, I showed my younger cousin last year. I tried to keep my hands in my pockets, just as my neighbour had, and I discovered that it takes far more patience than doing the job yourself.
      - title: Part 3
        instructions: Discuss some wider questions. Explain and support your opinions.
        questions:
          - type: speaking
            taskType: discussion
            prompt: Should schools spend more time on practical skills?
            prepSec: 0
            respSec: 60
            sampleAnswer: On balance, I think they should. Plenty of people leave school able to solve an equation but with no idea how to cook a meal or check a rental contract, and we can't assume they'll learn those things at home. There's also the question of motivation. Some children who struggle with academic subjects turn out to be brilliant in a workshop, and that confidence tends to spill over into other lessons. Admittedly, the timetable is already crowded, so rather than adding new subjects, I'd build practical tasks into the existing ones. You could teach percentages through a household budget, for instance.
          - type: speaking
            taskType: discussion
            prompt: Can online videos replace a teacher who is in the room?
            prepSec: 0
            respSec: 60
            sampleAnswer: Only up to a point. Videos are wonderful for simple, one-off jobs, because they're free and you can replay them as often as you like without feeling embarrassed. What they can't do is watch you. If you're holding a knife or a violin in slightly the wrong way, you probably won't notice, and you may practise that mistake for months, whereas a teacher would spot it in seconds. So I'd say videos are a good way to get started, but the further you want to go, the more you need feedback from a real person.
