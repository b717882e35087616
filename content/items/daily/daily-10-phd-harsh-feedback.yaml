kind: tutorial
interviewType: phd
section: interview
title: When the comments sting
description: Describe how you turn criticism into a better draft.
topic: Education
tier: basic
releaseDay: 10
lesson:
  - heading: Sort the comments
    text: You may admit that criticism hurt. What matters is the next step. Show that you separated the comments that were right, those that revealed unclear writing and those that you could answer with evidence. Give one change that you made.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Tell us about the toughest feedback your academic work has received.
            respSec: 90
            sampleAnswer: My adviser said that my literature review was a list with no argument. I was upset for a day, and then I reread it and saw that she was right. I reorganized it around two competing explanations. It became five pages shorter, and it finally showed why my study was needed.
            rubricCriteria:
              - label: Report the criticism
                followUp: What exactly were you told?
                cues: [said, told me, wrote, commented, criticized, pointed out, feedback, rejected, reviewer, examiner, called it, too vague, unclear, weak, not convincing, complained, criticism]
              - label: Say what you changed
                followUp: What did you change afterwards?
                cues: [reorganized, rewrote, revised, changed, added, removed, improved, fixed, learned, taught me, realised, lesson, since then, now I, next time, I now, showed me, redid, restructured, repeated, started again, collected more, narrowed, cut, corrected, resubmitted, went back]
