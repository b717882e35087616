kind: audio
format: conversation
exam: ielts
section: listening
title: Renting a vegetable plot
description: A man phones a community garden to ask about plots, prices and rules.
topic: Daily life
tier: basic
authoredOn: 2027-01-07
audio:
  voices:
    Secretary: female_1
    Martin: male_1
  lines:
    - speaker: Secretary
      text: Hello, Ferry Lane Community Gardens. How can I help?
    - speaker: Martin
      text: Oh, hello. I walk past your gardens every day, and I was wondering whether you had any plots to rent.
    - speaker: Secretary
      text: You've rung at a good moment. We usually have a waiting list, but three people have just given theirs up.
    - speaker: Secretary
      text: Shall I take some details? What's your name?
    - speaker: Martin
      text: It's Martin Selwyn.
    - speaker: Secretary
      text: Could you spell the surname for me?
    - speaker: Martin
      text: Yes, it's S-E-L-W-Y-N. That's N for November.
    - speaker: Secretary
      text: Thank you. And you do have to live within two miles of the site, so what's your address?
    - speaker: Martin
      text: Well, until Friday it's Station Road, but I'm about to move, so you'd better have the new one.
    - speaker: Martin
      text: That's sixteen, Castle Street.
    - speaker: Secretary
      text: That's fine, it's just round the corner. And can I ask what you do?
    - speaker: Secretary
      text: It's only because we like to know what skills our members have.
    - speaker: Martin
      text: I trained as a chef, actually, but the hours didn't suit me. So I went back to college, and I've just started work as a nurse.
    - speaker: Secretary
      text: Congratulations. Now, we have full plots and half plots.
    - speaker: Secretary
      text: Have you done much gardening before?
    - speaker: Martin
      text: Only tomatoes on a balcony. I was thinking of a full one, though.
    - speaker: Secretary
      text: I'd be careful. A full plot needs about ten hours a week in summer, and a lot of beginners get discouraged.
    - speaker: Martin
      text: I'd never manage that. I'll take a half, then.
    - speaker: Martin
      text: How much would it be?
    - speaker: Secretary
      text: A full plot is eighty pounds a year, and a half is forty-five. That includes your water.
      spokenText: A full plot is eighty pounds a year, and a half is forty-five. That includes your wawder.
    - speaker: Secretary
      text: There's also a ten pound deposit for the key to the gate.
    - speaker: Martin
      text: That's less than I expected. Can I choose where it is?
    - speaker: Secretary
      text: There are two half plots free. One's beside the car park, which is handy if you're carrying things, and the other's down by the pond.
    - speaker: Martin
      text: I'll be coming on foot, so I'd prefer the second one. I like the idea of having frogs around.
    - speaker: Secretary
      text: They'll eat your slugs for you. I should warn you that it's been neglected, so there's some digging to do.
    - speaker: Martin
      text: Will I need to buy tools?
    - speaker: Secretary
      text: Not at first. We have spades and forks in the main shed, and a couple of wheelbarrows, and anyone can borrow those.
    - speaker: Secretary
      text: The only thing we don't lend is gloves, so do bring your own.
    - speaker: Martin
      text: Right. And are there any rules about what I can grow?
    - speaker: Secretary
      text: Very few. Vegetables, flowers and fruit bushes are all fine.
    - speaker: Secretary
      text: But we don't allow trees, because they cast shade on your neighbours' plots.
    - speaker: Martin
      text: What about animals? My daughter would love to keep chickens.
    - speaker: Secretary
      text: We used to say no, but the committee changed its mind last year. You can have up to four, as long as somebody visits them every day.
    - speaker: Martin
      text: She'll be delighted. Is there anything else I have to do?
    - speaker: Secretary
      text: We ask every member to give us two mornings a year for shared jobs.
    - speaker: Secretary
      text: Last year we repainted the shed, and this year we'll be mending the paths. The fence will have to wait until we've got more money.
    - speaker: Martin
      text: I'm happy to help with that. So when could I start?
    - speaker: Secretary
      text: You need to come to an introductory session first. There's one on the fifth of March, although, let me see, no, that's full.
    - speaker: Secretary
      text: The next one is on the nineteenth of March.
    - speaker: Martin
      text: The nineteenth of March. Yes, I'm free then.
    - speaker: Secretary
      text: Lovely. It starts at ten, and it takes about an hour.
    - speaker: Secretary
      text: We normally meet at the gate, but if you come straight to the office, you can sign the agreement before the others arrive.
    - speaker: Martin
      text: I'll do that. Thanks very much for your help.
