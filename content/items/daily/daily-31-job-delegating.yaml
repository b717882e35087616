kind: tutorial
interviewType: job
section: interview
title: Letting someone else do it
description: Show that you can hand over work and stay responsible.
topic: Work
tier: basic
releaseDay: 31
lesson:
  - heading: Hand over the result
    text: 'You do not need to have been a manager: a club or a group project will do. Explain why you chose that person, how you described a good result and when you checked in. If they did it differently from you and it worked, say so.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Give me an example of a task you delegated.
            respSec: 90
            sampleAnswer: During our office move, I asked a junior colleague to plan the seating, because she knew every team. I explained the two fixed requirements and the deadline, and we agreed to review a draft halfway through. Her plan wasn't what I would have drawn, but it got fewer complaints than any of mine.
            rubricCriteria:
              - label: Explain your choice of person
                followUp: Why did you choose that person?
                cues: [because, good at, strength, experience, wanted to learn, skill, knew, best at, interested in, keen, suited, talented, background, chance to, had time, trusted, careful, right person]
              - label: Say how you followed up
                followUp: How did you keep track of it?
                cues: [review, check, deadline, explained, update, meeting, support, follow up, followed, progress, feedback, available, catch up, instructions, looked over, monitored, questions]
