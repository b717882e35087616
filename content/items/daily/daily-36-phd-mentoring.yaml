kind: tutorial
interviewType: phd
section: interview
title: Guiding a younger student
description: Explain how you would supervise a first project.
topic: Education
tier: basic
releaseDay: 36
lesson:
  - heading: A small piece of their own
    text: Doctoral students are often asked to look after undergraduates. Show that you would think about the student's learning as well as your own workload. Describe a task of the right size, and how your support would lessen over time.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How would you help an undergraduate who joined your project?
            respSec: 90
            sampleAnswer: I'd give them a small question of their own, one that could be finished in a term. For the first week we would work side by side, and after that we'd meet weekly. I would also show them some of my own failed attempts, so that they weren't afraid to bring me theirs.
            rubricCriteria:
              - label: Choose a suitable task
                followUp: What would you give them to do?
                cues: [small, task, question, project, simple, manageable, interest, reading, well defined, easy, basic, their level, own piece, replicate, clear goal, achievable, background, start with]
              - label: Describe your support
                followUp: How would you support them?
                cues: [meet, show, explain, feedback, side by side, check, teach, encourage, guide, mentor, supervise, pair, train, available, weekly, walk through, patient, answer questions, demonstrate]
