kind: tutorial
interviewType: job
section: interview
title: Deciding without all the facts
description: Show good judgment when you could not wait for certainty.
topic: Work
tier: basic
releaseDay: 6
lesson:
  - heading: Compare the two mistakes
    text: The interviewer is judging your reasoning, not your luck. Say what you did not know and why you could not wait. Then explain what each wrong choice would have cost, and why you accepted the smaller risk.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Tell me about a decision you made without all the information you wanted.
            respSec: 90
            sampleAnswer: I once had to order conference lunches before registration closed, so I didn't know the numbers. I checked the previous year's attendance and added ten percent, because spare sandwiches cost far less than hungry guests. In the end, we had eight left over.
            rubricCriteria:
              - label: Say what was unknown
                followUp: What information was missing?
                cues: [did not know, not sure, missing, unclear, unknown, uncertain, did not have, no data, without, incomplete, no information, no idea, not available, could not reach, not clear, lacked, no time to, not confirmed, only had]
              - label: Explain your reasoning
                followUp: How did you make the choice?
                cues: [because, since, so that, reason, that is why, which means, in order to, that way, so I, compared, estimated, risk, based on, assumed, guessed, judged, weighed, safest, worst case, experience, relied on, figured, due to, as it, thanks to, therefore]
              - label: Give the outcome
                followUp: How did it end?
                cues: [as a result, in the end, finally, eventually, result, outcome, on time, improved, increased, reduced, saved, agreed, succeeded, solved, we finished, afterwards, it worked, turned out, fell, rose, delivered, won, achieved, success, was happy, pleased, approved, percent, went well, right decision, got better, much better]
