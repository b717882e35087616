kind: tutorial
interviewType: job
section: interview
title: Explaining a gap
description: Account for time away from work calmly and briefly.
topic: Work
tier: basic
releaseDay: 7
lesson:
  - heading: Past in one line, then the present
    text: A gap needs an explanation, not an apology. Give the true reason in general terms; private medical or family details can stay private. Spend the rest of your answer on why you are ready now. If you have no gap, practice with any pause between studies and work.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Can you tell me about any gaps in your work history?
            respSec: 90
            sampleAnswer: I took ten months off to care for my father after an operation. He's well again, so I'm ready to return full time. During those months, I finished an online bookkeeping course, and I've been doing the accounts for a local sports club to stay in practice.
            rubricCriteria:
              - label: Explain the time briefly
                followUp: What were you doing during that time?
                cues: [care, family, health, study, travel, moved, looking for, laid off, break, time off, no gaps, took <duration>, <duration> off, maternity, baby, illness, military, redundant, unemployed, closed, pandemic, exams, visa, continuously, not have gaps, no breaks]
              - label: Show that you are ready
                followUp: How have you kept your skills fresh?
                cues: [ready, course, practice, volunteer, learned, freelance, project, training, prepared, current job, no gaps, up to date, certificate, eager, available, kept my skills, part-time, keen, fully recovered, continuously, not have gaps]
