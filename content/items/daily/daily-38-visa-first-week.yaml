kind: tutorial
interviewType: visa
section: interview
title: Your first week there
description: Walk through what happens after you land.
topic: Travel
tier: basic
releaseDay: 38
lesson:
  - heading: Use the university's checklist
    text: Most universities send new international students a list of arrival tasks. Read it, and put the first two or three in order with “first” and “then”. Knowing the date of orientation shows that your plans are built around the course.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What will you do when you first arrive?
            respSec: 45
            sampleAnswer: First I'll move into my residence hall and check in with the international office. Then I have orientation on August nineteenth, where I'll meet my adviser and register for classes.
            rubricCriteria:
              - label: Mention the university's steps
                followUp: What does the university ask you to do first?
                cues: [orientation, register, enroll, check in, international office, induction, adviser, student card, welcome week, report to, ID card, student ID, sign up, choose classes, admissions office, student services]
              - label: Mention settling in
                followUp: Where will you go from the airport?
                cues: [move into, residence, apartment, room, housing, dormitory, hotel, accommodation, bank account, unpack, settle, SIM card, phone, groceries, shopping, rest, host family, keys, roommate]
