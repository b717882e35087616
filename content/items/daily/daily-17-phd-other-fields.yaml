kind: tutorial
interviewType: phd
section: interview
title: Borrowing from next door
description: Show curiosity beyond your own discipline.
topic: Education
tier: basic
releaseDay: 17
lesson:
  - heading: One loan, precisely
    text: Calling your work interdisciplinary costs nothing. Name one neighboring field and the particular method or idea that you would take from it. Say what it lets you do that your own field's tools do not.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Which other discipline could contribute to your research?
            respSec: 90
            sampleAnswer: Ecology, surprisingly. I study medieval manuscripts, and we never know how many works have been lost. Ecologists have methods for estimating how many species a survey has missed, and some scholars have begun applying them to books. That could help me judge how representative my surviving texts are.
            rubricCriteria:
              - label: Name what you would borrow
                followUp: Which idea or method would you take from it?
                cues: [method, model, theory, technique, tool, concept, approach, framework, idea, statistics, machine learning, computer science, psychology, economics, sociology, physics, biology, mathematics, linguistics, anthropology, borrow, perspective]
              - label: Say what it would add
                followUp: How would that help your project?
                cues: [help, allow, explain, understand, improve, measure, estimate, let me, enable, reveal, predict, insight, detect, interpret, make it possible, tell me, add, analyze]
