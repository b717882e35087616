kind: tutorial
interviewType: job
section: interview
title: When the task is unclear
description: Show how you get clarity without waiting to be told.
topic: Work
tier: basic
releaseDay: 24
lesson:
  - heading: Bring a guess
    text: Asking “What do you want?” hands the problem back. Asking “Is this what you mean?” moves it forward. Explain how you find out what the work is for, and how you check a rough version before you spend days on it.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What do you do when you are given unclear instructions?
            respSec: 90
            sampleAnswer: I ask what the result will be used for. Once, a director asked me for something on our competitors and then boarded a plane. I made a one-page outline and sent it for him to check when he landed. He only needed the prices, which saved me three days.
            rubricCriteria:
              - label: Clarify the purpose
                followUp: What would you ask?
                cues: [ask, clarify, question, purpose, goal, confirm, go back to, find out, what they want, what they need, expected, more details, make sure I understand]
              - label: Check early
                followUp: How do you know you are on the right track?
                cues: [outline, draft, check, summary, sample, feedback, show, repeat, write down, first version, prototype, own words, in writing, example, right track, early, run it by, email]
