kind: test
format: topical
exam: gre
section: quant
title: What is left over
description: Find the patterns in remainders and last digits.
topic: Arithmetic
tier: basic
releaseDay: 7
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: When the positive integer n is divided by 12, the remainder is 7.
            body:
              style: comparison
              lines: [The remainder when n is divided by 4, The remainder when n is divided by 3]
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [0], explanation: 'Write n = 12k + 7. Since 12k is divisible by both 4 and 3, the remainders are those of 7: 3 and 1.'}
          - type: mcq
            taskType: problem_solving
            prompt: What is the units digit of 7⁴³ + 3²²?
            options: ['0', '2', '4', '6', '8']
            solutions:
              - {answerKey: [1], explanation: 'Units digits repeat every four powers: 7, 9, 3, 1 and 3, 9, 7, 1. So 7⁴³ ends in 3 and 3²² ends in 9, and 3 + 9 ends in 2.'}
          - type: numeric
            taskType: numeric_entry
            prompt: What is the least integer greater than 100 that leaves a remainder of 3 when divided by 5 and a remainder of 4 when divided by 7?
            solutions:
              - {acceptedText: '123', explanation: 'The least positive example is 18, and the pattern repeats every 35: 53, 88, 123.'}
