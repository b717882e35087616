kind: tutorial
interviewType: job
section: interview
title: The new person on the team
description: Explain how you earn trust in small steps.
topic: Work
tier: basic
releaseDay: 33
lesson:
  - heading: Small promises, kept
    text: “I am friendly and get along with everyone” describes how you see yourself. Trust comes from things that colleagues can observe. Describe how you learn about their work, and one early, modest commitment that you made and kept.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How do you build trust with new colleagues?
            respSec: 90
            sampleAnswer: I start by asking each person what slows them down, and I listen before suggesting changes. Then I make small promises and keep them. In my last team, I offered to fix a shared template by Friday, and I did. After that, people began bringing me bigger things.
            rubricCriteria:
              - label: Describe what you do
                followUp: What do you do in the first few weeks?
                cues: [listen, ask, promise, deliver, honest, help, reliable, get to know, on time, keep my word, do what I say, open, transparent, admit, respect, lunch, coffee, consistent, share credit, introduce myself]
              - label: Give an example
                followUp: When have you done that?
                cues: [for example, for instance, such as, once, one time, recently, when I, in my last, in my previous, in my first, at university, ago, <date>, during my, during our, I remember, a case, there was a time, last time, at my last, at my previous, in my current, in my internship, while I]
