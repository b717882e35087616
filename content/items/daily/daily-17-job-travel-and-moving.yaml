kind: tutorial
interviewType: job
section: interview
title: Would you move or travel?
description: Be flexible without promising what you cannot do.
topic: Work
tier: basic
releaseDay: 17
lesson:
  - heading: Give your real limit
    text: A quick “yes, anywhere” may win you a job that you cannot keep. Decide beforehand what you could sustain for a year. Lead with what is possible, state the limit without personal detail, and ask what the role really involves.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Would you be willing to travel or relocate for this job?
            respSec: 90
            sampleAnswer: I'm happy to travel, and up to about one week a month would work well. I couldn't relocate before next summer, but I'd be open to it after that. Could you tell me how often people in this role are usually away?
            rubricCriteria:
              - label: Say what is possible
                followUp: What would you be able to do?
                cues: [happy to, open to, able to, ready, prefer, cannot, willing to travel, willing to move, willing to relocate, can travel, can move, can relocate, would move, would travel, no problem, not mind, fine, glad, flexible, love to, rather not, not able]
              - label: Give a limit or a time
                followUp: How often, or from when?
                cues: [<duration>, <date>, up to, notice period, month notice, as long as, depends, anytime, whenever, immediately, <number> percent, <number> times, <number> trips, occasionally, short trips, provided, within, no limit, anywhere, not more than, only if]
