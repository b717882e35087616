kind: tutorial
interviewType: job
section: interview
title: Life outside work
description: Talk about a real interest with a detail worth remembering.
topic: Work
tier: basic
releaseDay: 4
lesson:
  - heading: One interest, one detail
    text: A list such as “reading, travel and music” gives the interviewer nothing to ask about. Choose one thing that you really do and say what you are working on at the moment. It need not be impressive, and you need not turn it into a business skill.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What do you enjoy doing outside work?
            respSec: 90
            sampleAnswer: I grow vegetables on my balcony. It's only three square meters, but this year I managed tomatoes, chilies and one very small melon. I like it because it can't be hurried, and after a day at a screen, it's good to get my hands dirty.
            rubricCriteria:
              - label: Name an interest
                followUp: How do you spend a free weekend?
                cues: [I like, enjoy, love, play, hobby, free time, I go, read, cook, volunteer, run, hike, swim, paint, draw, dance, sing, gym, yoga, football, music, photography, cycling, garden, bake, spend time, spare time, fan of]
              - label: Say what it gives you
                followUp: What do you like about it?
                cues: [because, since, so that, reason, that is why, which means, in order to, that way, so I, relax, helps me, fun, makes me, keeps me, clears my, switch off, unwind, energy, stress, calm, teaches me, gives me, fit, healthy, recharge, due to, as it, thanks to, therefore]
