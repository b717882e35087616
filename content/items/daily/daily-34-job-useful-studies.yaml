kind: tutorial
interviewType: job
section: interview
title: From classroom to workplace
description: Show what your education lets you do.
topic: Work
tier: basic
releaseDay: 34
lesson:
  - heading: Translate the course
    text: An interviewer may not know your university or what its course titles mean, especially if you studied in another country. Pick one assignment that resembled real work. Describe it without academic terms and match it to a task in this job.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How have your studies prepared you for this job?
            respSec: 90
            sampleAnswer: In my final year, we did a project for a real bakery that wanted to open a second branch. I designed the customer survey and presented our findings to the owner. It taught me to turn messy answers into one clear recommendation, which is the main task in this role.
            rubricCriteria:
              - label: Name a piece of work
                followUp: Which part of your studies was most practical?
                cues: [project, course, thesis, assignment, internship, lab, class, placement, degree, dissertation, module, presentation, case study, research, competition, studied]
              - label: Link it to the job
                followUp: How would you use that here?
                cues: [this role, this job, this position, your company, your team, here, same skills, you need, you use, job description, relevant, directly, apply, with you, this work]
