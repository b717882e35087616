kind: test
format: topical
exam: gre
section: quant
title: How spread out is it?
description: Reason about deviation and percentiles with little arithmetic.
topic: Data analysis
tier: basic
releaseDay: 31
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: List L is 3, 7, 8, 14, 18. List M is formed by subtracting each number in L from 50.
            body:
              style: comparison
              lines: [The standard deviation of L, The standard deviation of M]
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [2], explanation: 'Subtracting from 50 reflects and shifts the list, but every distance from the mean stays the same.'}
          - type: mcq
            taskType: problem_solving
            prompt: On a test, a score of 62 is 1.5 standard deviations below the mean, and a score of 90 is 2 standard deviations above it. What is the mean?
            options: ['70', '72', '74', '76', '78']
            solutions:
              - {answerKey: [2], explanation: 'The 28 points between the scores span 3.5 standard deviations, so one is 8. The mean is 62 + 12.'}
          - type: multi
            taskType: problem_solving
            prompt: A list has 11 different numbers. If the greatest number is increased by 22, which of these must increase?
            options: [The mean, The median, The range, The interquartile range]
            solutions:
              - {answerKey: [0, 2], explanation: The mean rises by 2 and the range by 22. The median and the quartiles depend only on values that have not moved.}
