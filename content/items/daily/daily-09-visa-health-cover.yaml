kind: tutorial
interviewType: visa
section: interview
title: If you fall ill abroad
description: Say what you have arranged for medical costs.
topic: Health
tier: basic
releaseDay: 9
lesson:
  - heading: Done, or still to do
    text: 'Arrangements for health care differ by country and university, so read what your own institution tells international students. In your answer, keep the tenses honest: “I have paid” for what is done, and “I will enroll” for what is not.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How will you cover medical costs during your stay?
            respSec: 45
            sampleAnswer: I'll be on the university's student health insurance plan. It costs about two thousand dollars a year, and my parents will pay it with my first tuition bill.
            rubricCriteria:
              - label: Name the arrangement
                followUp: What health cover will you have?
                cues: [insurance, health plan, surcharge, policy, health service, insured, NHS, coverage, medical plan, student plan]
              - label: Say how it is paid for
                followUp: Who pays for that?
                cues: [pay, paid, included, <amount>, budget, scholarship, fees, bought, buy, part of the tuition, savings, premium, free]
