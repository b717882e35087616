kind: tutorial
interviewType: job
section: interview
title: What your first job taught you
description: Find a lasting lesson in modest work.
topic: Work
tier: basic
releaseDay: 40
lesson:
  - heading: No job is too small
    text: Waiting tables, tutoring or helping in a family shop can make a better story than a grand internship. Describe the work without apologizing for it. Pick one moment that taught you something, and show that the habit is still with you.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What did you learn from your very first job?
            respSec: 90
            sampleAnswer: At seventeen, I worked on my uncle's fruit stall. He would tell customers when the peaches weren't good that day, and I thought he was crazy. But they trusted him and kept coming back. It taught me that honesty is worth more than one sale, and I still tell clients when they don't need something.
            rubricCriteria:
              - label: Describe the job
                followUp: What was the work?
                cues: [intern, volunteer, helped, tutor, assistant, I was a, first job, I worked, waiter, waitress, cashier, shop, store, restaurant, café, delivered, sold, part-time, trainee]
              - label: Give the lesson
                followUp: What did you take from it?
                cues: [learned, taught me, realised, lesson, since then, now I, next time, I now, showed me, I still, understood, discovered, importance of, how important, took away, to this day]
