kind: tutorial
interviewType: job
section: interview
title: Delivering bad news
description: Show that people hear about problems from you first.
topic: Work
tier: basic
releaseDay: 19
lesson:
  - heading: Early, plain, with a choice
    text: The interviewer is listening for how long you waited. Say when you learned of the problem and when you passed it on. Repeat the plain words that you used, and mention the options that you brought with you.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Tell me about a time you had to give someone bad news.
            respSec: 90
            sampleAnswer: 'I learned one morning that a client''s kitchen cabinets would be three weeks late. I called her within the hour and gave her the new date before anything else. Then I offered two options: a different finish that was in stock, or a temporary sink while she waited. She chose to wait.'
            rubricCriteria:
              - label: State the news
                followUp: What was the bad news?
                cues: [late, delay, cancelled, failed, could not, problem, lost, mistake, rejected, over budget, bad news, miss the deadline, not ready, out of stock, broken, damaged, postponed, not get, let go, error, price rise]
              - label: Say how you told them
                followUp: How did you tell them?
                cues: [called, told, met, explained, in person, immediately, directly, honest, phoned, face to face, sat down, apologized, informed, right away, privately, straight]
              - label: Offer a way forward
                followUp: What did you offer instead?
                cues: [offered, options, suggested, solution, plan, alternative, proposed, refund, discount, new date, instead, next steps, recommended, arranged, replacement, helped]
