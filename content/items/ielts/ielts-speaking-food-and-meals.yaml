kind: test
format: topical
exam: ielts
section: speaking
title: Food and shared meals
description: Move from personal questions to a long turn and a discussion, all on the subject of food.
topic: Society
tier: basic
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
            prompt: Who usually does the cooking in your home?
            prepSec: 0
            respSec: 30
            sampleAnswer: We take it in turns, in theory at least. In practice I cook on weekdays, because I get home first, and my husband takes over at the weekend. He's far more ambitious than I am, but he does manage to use every single pan we own.
          - type: speaking
            taskType: familiar_topic
            prompt: Is there a food you disliked as a child but enjoy now?
            prepSec: 0
            respSec: 30
            sampleAnswer: Yes, mushrooms. I couldn't stand the texture, and I used to hide them under my knife and fork. Then a friend fried some for me with garlic and butter, and I realised I'd only ever had them out of a tin. Now I put them in everything.
      - title: Part 2
        instructions: You have one minute to prepare. Then talk about the topic on the card for up to two minutes.
        questions:
          - type: speaking
            taskType: cue_card
            prompt: Describe a meal that you remember well.
            body:
              style: notes
              lines:
                - 'You should say:'
                - where and when you had it
                - who was with you
                - what you ate
                - and explain why you still remember it.
            prepSec: 60
            respSec: 120
            sampleAnswer: I'd like to tell you about a meal I had on my first night as a student abroad, which would be about six years ago now. I'd arrived late on a Sunday, the airline had lost my suitcase, and all the shops were shut. So I was sitting in the shared kitchen of my residence with nothing but half a packet of biscuits, feeling thoroughly sorry for myself. After a while two other students wandered in, a girl from Brazil and a boy from Vietnam, and it turned out they were in much the same boat. So we decided to pool whatever we had. He'd brought some instant noodles from home, she had a couple of eggs and a tomato, and at the back of a cupboard we found an onion that some previous resident had left behind. We cooked it all in one pan and ate it out of mugs, because there weren't any bowls. My biscuits were dessert. Objectively speaking, it was a pretty terrible dinner. But we sat there until two in the morning, comparing our countries and laughing at each other's English, and somewhere along the way I stopped wanting to get the next flight home. I think that's why it's stuck in my mind when I've forgotten far more expensive meals. The three of us are still in touch, and whenever we manage to meet up, somebody always insists on making noodles.
          - type: speaking
            taskType: familiar_topic
            prompt: Do you often eat with friends these days?
            prepSec: 0
            respSec: 20
            sampleAnswer: Not as often as I used to, unfortunately, since everyone's so busy. We try to get together about once a month, and each person brings a dish so that nobody's stuck in the kitchen.
      - title: Part 3
        instructions: Discuss some wider questions. Explain and support your opinions.
        questions:
          - type: speaking
            taskType: discussion
            prompt: Why do families eat together less often than they used to?
            prepSec: 0
            respSec: 60
            sampleAnswer: The main reason, I'd say, is that their timetables no longer line up. In many households both parents work, often with a long commute, and teenagers have classes or sports in the evening. Technology plays a part as well. When preparing dinner took two hours, it made sense for everyone to eat at once, whereas now each person can heat something up or order a delivery whenever they like. It's convenient, but I do think something's been lost, because the table is often the only place where different generations really talk to each other.
          - type: speaking
            taskType: discussion
            prompt: Will traditional dishes survive as international food becomes more popular?
            prepSec: 0
            respSec: 60
            sampleAnswer: I'm fairly optimistic that they will, although their role may change. Dishes that take all day to prepare are already disappearing from everyday life, but they're becoming more important at festivals and weddings, precisely because they say something about who we are. It's also worth remembering that cooking has always absorbed foreign influences. Tomatoes weren't originally Italian, after all, and chillies weren't Indian. So I'd expect traditions to adapt rather than die out, and some of today's imports will probably be regarded as traditional in a hundred years' time.
