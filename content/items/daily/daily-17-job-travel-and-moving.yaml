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
                cues: [happy to, willing, open to, I can, able to, ready, prefer, cannot]
              - label: Give a limit or a time
                followUp: How often, or from when?
                cues: [<duration>, <date>, <number>, up to, notice, as long as, depends, any time, immediately]
