kind: tutorial
interviewType: job
section: interview
title: Asked to bend the rules
description: Explain how you would act when something seems wrong.
topic: Work
tier: basic
releaseDay: 27
lesson:
  - heading: Check, decline, raise
    text: Begin by making sure that you have understood, since many alarming requests are misunderstandings. Then be clear about what you would not do, and say where you would take the matter if the pressure continued. Leave out confidential details of any real case.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What would you do if you were asked to do something you thought was wrong?
            respSec: 90
            sampleAnswer: First I'd ask about the reason, in case I had misunderstood. If it really was dishonest, like changing the date on an inspection record, I would refuse politely and suggest a proper way to solve the problem. If the pressure continued, I'd raise it with a senior manager.
            rubricCriteria:
              - label: Check the facts
                followUp: How would you make sure you had understood?
                cues: [ask, clarify, understand, check, policy, question, make sure, find out, talk to, concerns, rules, facts, misunderstanding, confirm, why]
              - label: Hold your position
                followUp: What if it really was wrong?
                cues: [refuse, decline, say no, would not, not do, report, raise, escalate, will not, cannot do, not agree, HR, compliance, object, speak up, resign, stand by, go higher, not sign]
