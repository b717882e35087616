kind: test
format: topical
exam: gre
section: quant
title: Both, either or neither
description: Sort overlapping groups without counting anyone twice.
topic: Data analysis
tier: basic
releaseDay: 35
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: Of 60 students, 40 study French and 32 study German.
            body:
              style: comparison
              lines: [The number who study both languages, '15']
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [3], explanation: 'The overlap is at least 40 + 32 − 60 = 12, but it can be as high as 32, because some students may study neither.'}
          - type: mcq
            taskType: problem_solving
            prompt: At a firm, 60 percent of the employees work full time. If 30 percent of the full-time employees and 55 percent of the others cycle to work, what percent of those who cycle work full time?
            options: [18%, 30%, 40%, 45%, 55%]
            solutions:
              - {answerKey: [3], explanation: 'Out of 100 employees, 18 full-time and 22 other employees cycle. The share is 18 out of 40.'}
          - type: numeric
            taskType: numeric_entry
            prompt: How many integers from 1 to 200, inclusive, are divisible by neither 4 nor 6?
            solutions:
              - {acceptedText: '133', explanation: 'There are 50 multiples of 4 and 33 of 6, and the 16 multiples of 12 are in both groups. So 200 − (50 + 33 − 16) = 133.'}
