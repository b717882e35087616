kind: tutorial
interviewType: visa
section: interview
title: Who knows that you are going?
description: Describe how you are leaving your job or school.
topic: Work
tier: basic
releaseDay: 17
lesson:
  - heading: Leave, resignation or neither
    text: Study leave, a promise of a job and a friendly “come and see us” are three different things. Use the words that fit your case, and mention a letter only if you have one. If you are not employed, talk about the teachers who know your plans.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Does your employer or school know about your plans?
            respSec: 45
            sampleAnswer: Yes, I told my manager in March, and she wrote one of my references. I'll resign in July. She hasn't promised me a job, but she has invited me to reapply.
            rubricCriteria:
              - label: Say who knows
                followUp: Who have you told?
                cues: [manager, employer, boss, teacher, professor, school, company, supervisor, principal, not told, they know, knows, aware, informed, I told, director, dean, not working]
              - label: Describe the arrangement
                followUp: What have you agreed with them?
                cues: [resign, quit, leave, notice, reference, recommendation, return, contract, graduate, finish, support, sabbatical, unpaid, keep my job, hold my position, rehire, agreed, approved, last day, letter, take me back]
