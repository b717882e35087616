kind: tutorial
interviewType: visa
section: interview
title: What will be hardest?
description: Admit a real challenge and show that you are preparing.
topic: Daily life
tier: basic
releaseDay: 40
lesson:
  - heading: A real worry, a small plan
    text: “Nothing will be difficult” suggests that you have not thought about the move. Choose something true and ordinary, such as the climate, fast speech or managing a budget. Follow it with one thing that you are already doing about it.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What do you think will be hardest about living abroad?
            respSec: 45
            sampleAnswer: Probably being away from my family, since I've never lived alone. We've agreed to call every Sunday, and I plan to join the hiking club so that I meet people quickly.
            rubricCriteria:
              - label: Name a challenge
                followUp: What will you find difficult?
                cues: [away from, miss, weather, cold, language, food, alone, culture, budget, homesick, accent, hardest, lonely, difficult, far from, cooking, winter, money, adapt, get used to, making friends, on my own, challenge]
              - label: Say how you will manage
                followUp: How will you deal with it?
                cues: [plan to, join, call, practice, learn, prepare, friends, ask, started, keep in touch, video, club, community, buy, budget, keep busy, roommate, sport, take classes]
