kind: test
format: topical
exam: gre
section: quant
title: Spot the hidden square
description: Use three algebraic identities to skip long calculations.
topic: Algebra
tier: basic
releaseDay: 3
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: x + y = 9 and x − y = 4
            body:
              style: comparison
              lines: [x² − y², '36']
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [2], explanation: x² − y² = (x + y)(x − y) = 9 × 4 = 36. There is no need to find x and y.}
          - type: mcq
            taskType: problem_solving
            prompt: If x + \frac{1}{x} = 5, what is the value of x² + \frac{1}{x²}?
            options: ['10', '23', '24', '25', '27']
            solutions:
              - {answerKey: [1], explanation: 'Squaring gives x² + 2 + \frac{1}{x²} = 25. Subtract the middle term, 2, to get 23.'}
          - type: numeric
            taskType: numeric_entry
            prompt: If (a + b)² = 121 and (a − b)² = 9, what is the value of ab?
            solutions:
              - {acceptedText: '28', explanation: 'Subtracting the expansions leaves 4ab = 121 − 9 = 112, so ab = 28.'}
