kind: test
format: topical
exam: gre
section: quant
title: Powers with a common base
description: Rewrite and factor powers instead of computing them.
topic: Algebra
tier: basic
releaseDay: 19
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: Compare the two quantities.
            body:
              style: comparison
              lines: [2⁴⁵, 3³⁰]
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [1], explanation: 'Write both as 15th powers: 2⁴⁵ = 8¹⁵ and 3³⁰ = 9¹⁵.'}
          - type: mcq
            taskType: problem_solving
            prompt: If 4ⁿ + 4ⁿ + 4ⁿ + 4ⁿ = 2¹⁸, what is the value of n?
            options: ['4', '6', '7', '8', '9']
            solutions:
              - {answerKey: [3], explanation: 'Four copies of 4ⁿ make 4ⁿ⁺¹, and 2¹⁸ = 4⁹. So n + 1 = 9.'}
          - type: numeric
            taskType: numeric_entry
            prompt: What is the greatest prime factor of 5¹² − 5⁹?
            solutions:
              - {acceptedText: '31', explanation: 'Factor out 5⁹ to get 5⁹ × 124, and 124 = 4 × 31.'}
