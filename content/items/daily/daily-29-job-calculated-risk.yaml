kind: tutorial
interviewType: job
section: interview
title: A risk worth taking
description: Show courage and caution in the same story.
topic: Work
tier: basic
releaseDay: 29
lesson:
  - heading: Show the safety net
    text: Employers like initiative, but they are picturing you taking risks with their money. Say what you hoped to gain and what could have gone wrong. Then explain how you limited the damage in advance, with a small trial, a deadline or a way back.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Describe a risk you took at work or in your studies.
            respSec: 90
            sampleAnswer: I proposed replacing our printed course catalog with an email. The risk was that we'd lose older customers, so I tested it in just one district and kept some printed copies in reserve. Bookings there stayed level. As a result, we switched everywhere and saved a third of our marketing budget.
            rubricCriteria:
              - label: Say what was at stake
                followUp: What could have gone wrong?
                cues: [risk, lose, fail, danger, uncertain, could have, no guarantee, gamble, at stake, never done, never tried, go wrong, cost me, gave up, quit, not sure]
              - label: Say how you limited it
                followUp: How did you protect against that?
                cues: [tested, trial, pilot, backup, reserve, research, prepared, asked, started small, small group, plan B, fallback, savings, safety net, advice, step by step, limited, in case, prototype]
              - label: Give the outcome
                followUp: How did it end?
                cues: [as a result, in the end, finally, eventually, result, outcome, on time, improved, increased, reduced, saved, agreed, succeeded, solved, we finished, afterwards, it worked, turned out, paid off, worth it, learned, highest, did not work, fell, rose, delivered, won, achieved, success, was happy, pleased, approved, percent, went well, right decision, got better, much better]
