kind: tutorial
interviewType: job
section: interview
title: The manager you need
description: Say how you like to be managed without complaining.
topic: Work
tier: basic
releaseDay: 15
lesson:
  - heading: Praise a good one
    text: 'It is easy to answer by describing a bad boss, and the interviewer will wonder what you might say about them one day. Describe something that a good manager or teacher did instead. Then add your half of the bargain: what they could count on from you.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What do you need from a manager?
            respSec: 90
            sampleAnswer: Clear priorities and honest feedback. My best manager spent fifteen minutes with me every Monday agreeing on what mattered, and then trusted me to work out how. In return, I made sure she never had a surprise. If something was slipping, I told her the same day.
            rubricCriteria:
              - label: Say what helps you
                followUp: What does a good manager do for you?
                cues: [clear, feedback, trust, support, priorities, goals, freedom, guidance, listen, honest, direction, expectations, autonomy, independence, communication, open, respect, available, coaching, space, fair]
              - label: Say what you give back
                followUp: What can a manager expect from you?
                cues: [in return, I make sure, I tell, I told, I keep, deliver, update, responsibility, reliable, I ask, for my part, on my side, in exchange, I give, I offer, I report, commit, meet deadlines, ownership, informed, count on me]
