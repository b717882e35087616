kind: tutorial
interviewType: job
section: interview
title: Doing more with less
description: Tell how you delivered when money or people were short.
topic: Work
tier: basic
releaseDay: 30
lesson:
  - heading: Say what you gave up
    text: Resourcefulness is mostly choosing. Put a number on the limit, name the one thing that had to be good, and say what you dropped or borrowed to protect it. Working all night is less impressive than a clever trade.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Tell me about a time you had to work with limited resources.
            respSec: 90
            sampleAnswer: I had only three hundred dollars to run a student careers evening. I decided that good speakers mattered most, so I spent it on their train fares. We borrowed a lecture room and skipped the catering. In the end, ninety people came, which was more than the year before.
            rubricCriteria:
              - label: State the limit
                followUp: What were you short of?
                cues: [budget, limited, <amount>, short of, not enough, no money, only had, only <number>, few people, tight, understaffed, no equipment, no budget, small team, little time, little money, lacked, half the]
              - label: Explain your choice
                followUp: What did you put first?
                cues: [decided, chose, focused, prioritized, borrowed, instead, reused, cut, free, volunteers, second-hand, open source, ourselves, myself, essential, cheaper, simplified, shared, dropped, most important]
              - label: Give the outcome
                followUp: How did it end?
                cues: [as a result, in the end, finally, eventually, result, outcome, on time, improved, increased, reduced, saved, agreed, succeeded, solved, we finished, afterwards, it worked, turned out, fell, rose, delivered, won, achieved, success, was happy, pleased, approved, percent, went well, right decision, got better, much better]
