kind: test
format: topical
exam: ielts
section: speaking
title: 'Part 1: home and routines'
description: Give short, natural answers to eight opening questions about where you live and how you spend your day.
topic: Daily life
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
            prompt: Let's talk about your home. Do you live in a house or a flat?
            prepSec: 0
            respSec: 30
            sampleAnswer: I live in a flat, on the fourth floor of a fairly old building. It's on the small side, just two rooms and a kitchen, but it gets lots of light. The only real drawback is that there's no lift, so I think twice before buying anything heavy.
          - type: speaking
            taskType: familiar_topic
            prompt: Which room do you spend the most time in?
            prepSec: 0
            respSec: 30
            sampleAnswer: Definitely the kitchen. It's the warmest room, and it's got the only decent table, so I end up working there as well as eating. Even when friends come round, we somehow never make it as far as the sofa.
          - type: speaking
            taskType: familiar_topic
            prompt: How well do you know your neighbours?
            prepSec: 0
            respSec: 30
            sampleAnswer: Not as well as I'd like to, to be honest. We say hello on the stairs and take in each other's parcels, but that's about it. The exception is the elderly lady opposite, who waters my plants when I'm away and always wants a full report of the trip.
          - type: speaking
            taskType: familiar_topic
            prompt: What would you change about your home if you could?
            prepSec: 0
            respSec: 30
            sampleAnswer: I'd add a balcony, without a doubt. I grew up with a garden, and I really miss being able to step outside with a cup of tea. It wouldn't have to be big, just enough room for a chair and a few pots of herbs.
          - type: speaking
            taskType: familiar_topic
            prompt: Now let's talk about daily routines. What is your favourite time of day?
            prepSec: 0
            respSec: 30
            sampleAnswer: Probably the early evening, around six or seven. Work's over, the heat has gone out of the day, and everybody in my area comes out for a stroll. It's the one time when I don't feel I ought to be somewhere else.
          - type: speaking
            taskType: familiar_topic
            prompt: Is your routine different at the weekend?
            prepSec: 0
            respSec: 30
            sampleAnswer: Completely. During the week everything runs like clockwork, whereas on Saturdays I don't even set an alarm. I usually wander down to the market, have a late breakfast and then see what turns up. Sunday's a bit less glamorous, because that's when I catch up on the housework.
          - type: speaking
            taskType: familiar_topic
            prompt: Did you have more free time when you were a child?
            prepSec: 0
            respSec: 30
            sampleAnswer: You'd think so, but I'm not sure I did. I had school until four, then extra maths, then piano practice, so my days were pretty packed. The big difference was the summer holidays, which seemed to go on forever. I'd love to have those back.
          - type: speaking
            taskType: familiar_topic
            prompt: Do you like to plan your day in advance?
            prepSec: 0
            respSec: 30
            sampleAnswer: Up to a point. I jot down two or three things I really have to get done, because otherwise I'd just drift. But I don't schedule every hour. I tried that once, and I found it so stressful that I gave up within a week.
