kind: tutorial
interviewType: job
section: interview
title: The boring parts of the job
description: Talk honestly about staying careful with routine tasks.
topic: Work
tier: basic
releaseDay: 20
lesson:
  - heading: Do not pretend to love it
    text: Every job has dull tasks, and claiming never to be bored is hard to believe. Show instead that you know who depends on the task, and that you have a way to keep your standard up when your attention drops.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How do you handle repetitive tasks?
            respSec: 90
            sampleAnswer: I do them in blocks of about forty minutes, with a short break in between, since that's when I start making mistakes. It also helps to remember who needs the result. When I entered delivery addresses, one wrong digit meant that somebody didn't get their medicine.
            rubricCriteria:
              - label: Describe your method
                followUp: How do you keep your concentration?
                cues: [break, blocks, checklist, routine, automate, target, timer, batch, schedule, music, goal, script, template, macro, shortcut, chunks, game, challenge myself, podcast, alternate, first thing, rhythm, split]
              - label: Show why the task matters
                followUp: Why is that work worth doing well?
                cues: [important, matters, needs, depends, mistakes, customer, purpose, quality, accurate, rely on, essential, necessary, errors, affects, bigger picture, someone uses, value, consequences]
