kind: tutorial
interviewType: job
section: interview
title: Is this job the right size?
description: Answer the worry that you are over- or underqualified.
topic: Work
tier: basic
releaseDay: 35
lesson:
  - heading: Hear the real question
    text: “Overqualified” means “Will you get bored and leave?” and “underqualified” means “Will you cope?” Work out which the interviewer might think of you. Then give a positive reason for wanting this level, and one piece of evidence.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Why is this the right level of job for you?
            respSec: 90
            sampleAnswer: I managed a team for two years, and I found that I missed doing the technical work myself. So this is a deliberate choice. I want to become a real specialist in testing, and my experience means I can help newer colleagues without needing to be their boss.
            rubricCriteria:
              - label: Refer to your experience
                followUp: What have you done that prepares you for it?
                cues: [experience, skills, degree, internship, already, I managed, I led, I have worked, for <duration>, background, last job, previous role, graduated, have done, so far]
              - label: Say why you want this level
                followUp: What do you want from this step?
                cues: [I want, ready, choice, grow, learn, next step, focus, enjoy, challenge, stretch, responsibility, develop, hands-on, suits, fits, matches, step up, looking for]
