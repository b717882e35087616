kind: test
format: topical
exam: gre
section: quant
title: Built from primes
description: Use prime factors to answer three questions on divisibility.
topic: Arithmetic
tier: basic
releaseDay: 37
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: p and q are different prime numbers.
            body:
              style: comparison
              lines: [The number of positive divisors of p³q, The number of positive divisors of 30]
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [2], explanation: 'Add 1 to each exponent and multiply. For p³q that gives 4 × 2 = 8, and for 2 × 3 × 5 it gives 2 × 2 × 2 = 8.'}
          - type: mcq
            taskType: problem_solving
            prompt: What is the least positive integer k for which 360k is the cube of an integer?
            options: ['10', '15', '25', '45', '75']
            solutions:
              - {answerKey: [4], explanation: '360 = 2³ × 3² × 5. Each exponent must be a multiple of 3, which takes one more 3 and two more 5s: 75. The value 10 makes a square.'}
          - type: numeric
            taskType: numeric_entry
            prompt: What is the greatest integer n for which 3ⁿ is a factor of the product of the integers from 1 to 30, inclusive?
            solutions:
              - {acceptedText: '14', explanation: 'The 10 multiples of 3 give one factor each, the 3 multiples of 9 give another, and 27 gives a third: 10 + 3 + 1.'}
