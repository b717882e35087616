kind: test
format: topical
exam: toefl
section: speaking
title: An interview about staying active
description: Support a habit and an opinion with details of your own.
topic: Health
tier: basic
releaseDay: 26
sections:
  - section: speaking
    instructions: Answer each question aloud.
    durationSeconds: 180
    parts:
      - instructions: A researcher is asking students about physical activity.
        questions:
          - type: speaking
            taskType: take_an_interview
            prompt: What kind of physical activity fits best into your week?
            respSec: 45
            sampleAnswer: Badminton, mainly because it's an appointment with another person. I've tried running, but it's too easy to skip when nobody's waiting for you. My friend Jun and I have a court booked every Wednesday evening, and neither of us wants to be the one who cancels. We're not very good, but I always leave exhausted and in a better mood.
          - type: speaking
            taskType: take_an_interview
            prompt: Should universities require all students to take a sports class?
            respSec: 45
            sampleAnswer: I don't think they should. University students are adults, and many are already juggling jobs and classes, so one more requirement would just make them resent exercise. It would be more effective to remove the obstacles. For instance, when my school made the pool free and kept it open late, lots of my friends started swimming without anyone forcing them.
