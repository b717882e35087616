kind: tutorial
interviewType: visa
section: interview
title: Why this year?
description: Explain the timing of your studies.
topic: Education
tier: basic
releaseDay: 24
lesson:
  - heading: What has changed?
    text: 'Whether you are eighteen or thirty-eight, something makes this the moment: you have finished a stage, saved enough or reached a limit at work. Name that change. Then say what you cannot do next without the course.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Why are you going to study now, at this point in your life?
            respSec: 45
            sampleAnswer: I've worked as a site engineer for four years, and I've gone as far as I can without a master's degree. I need it to move into bridge design, and I've now saved enough.
            rubricCriteria:
              - label: Say where you are now
                followUp: What stage have you reached?
                cues: [finished, graduated, completed, experience, <duration>, saved, final year, I have worked, I have been working, just got my, so far, reached, currently, junior, stuck, no children]
              - label: Say what the course opens up
                followUp: What will it let you do next?
                cues: [need, next step, move into, qualify, promotion, career, become, requires, promoted, senior, open doors, advance, progress, move up, switch, allow me, let me, specialize, opportunities]
