kind: tutorial
interviewType: phd
section: interview
title: Where else have you applied?
description: Show that your applications follow one interest.
topic: Education
tier: basic
releaseDay: 21
lesson:
  - heading: Reveal the pattern
    text: Panels expect you to apply to several places. A short, truthful answer is enough, and it helps if the choices share a research theme. Say what is distinctive here, but call it your first choice only if it is.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Which other doctoral programs are you considering?
            respSec: 90
            sampleAnswer: I've applied to three others, all with strong groups in battery recycling, and I've had one interview so far. What's different here is the pilot plant. It would let me test a process at a realistic scale, which I couldn't do in the other departments.
            rubricCriteria:
              - label: Answer openly
                followUp: Have you applied anywhere else?
                cues: [applied, applying, considering, only, no other, <number> others, <number> other, <number> programs, <number> universities, a few, also looking, interview, offer, just this]
              - label: Say what is distinctive here
                followUp: How does our program compare?
                cues: [here, your program, this program, your department, this department, your group, first choice, yours, your lab, your faculty, your university, top choice, best fit, stands out, unique, you have, you offer, prefer]
