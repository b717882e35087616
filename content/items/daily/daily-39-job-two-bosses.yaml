kind: tutorial
interviewType: job
section: interview
title: Two people want it first
description: Handle competing requests in the open.
topic: Work
tier: basic
releaseDay: 39
lesson:
  - heading: Do not choose in secret
    text: When two senior people both want your time, quietly favoring one makes the conflict your fault. Show that you would find out what each deadline is really tied to, propose an order, and let them settle it together if they disagree.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Two managers each say their task is the most urgent. What do you do?
            respSec: 90
            sampleAnswer: I'd ask each of them what happens if their task is a day late, since one deadline is often softer than it sounds. Then I'd propose an order in a single message to both. If they still disagreed, I'd ask them or my own manager to decide, and keep working in the meantime.
            rubricCriteria:
              - label: Find the real urgency
                followUp: How would you compare the two tasks?
                cues: [deadline, impact, what happens, urgent, important, consequence, customer, due, priority, can wait, how long, at stake, business, blocked, why they need, cost of delay, critical]
              - label: Keep both informed
                followUp: What would you tell the two managers?
                cues: [both, together, propose, tell, explain, inform, agree, let them know, transparent, communicate, same email, three of us, meeting, update, each of them, escalate, aware]
