kind: tutorial
interviewType: phd
section: interview
title: The point that doesn't fit
description: Show integrity when one result spoils the pattern.
topic: Science
tier: basic
releaseDay: 33
lesson:
  - heading: Investigate, then report
    text: This is a question about honesty as well as method. Disagreeing with your hypothesis is never a reason to remove an observation. Say how you would look for an independent sign of error, and how a reader would learn what you had done.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What would you do with one observation that contradicts all your others?
            respSec: 90
            sampleAnswer: I'd first check my notes and the instrument log for an error, and repeat the measurement if I could. If I found no fault, I would keep it and report the analysis both with and without that point. It might be noise, but it might also be the most interesting thing I've found.
            rubricCriteria:
              - label: Investigate it
                followUp: How would you find out what happened?
                cues: [check, repeat, investigate, look, examine, verify, test, redo, rerun, measure again, find out, go back, make sure, trace, understand why, calibrate]
              - label: Be open about it
                followUp: What would you tell your readers?
                cues: [report, keep, include, mention, explain, transparent, document, disclose, not delete, not remove, not hide, not ignore, not throw, publish, note it, discuss, honest, tell my supervisor, with and without, flag]
