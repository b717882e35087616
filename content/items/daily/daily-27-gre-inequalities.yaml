kind: test
format: topical
exam: gre
section: quant
title: Mind the negative numbers
description: Test the cases that inequalities and absolute values hide.
topic: Algebra
tier: basic
releaseDay: 27
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: x² > 4x
            body:
              style: comparison
              lines: [x, '3']
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [3], explanation: The inequality holds when x > 4 and also when x < 0. Dividing both sides by x loses the negative case.}
          - type: mcq
            taskType: problem_solving
            prompt: If −5 ≤ x ≤ 3 and −4 ≤ y ≤ 6, what is the least possible value of xy?
            options: [−30, −20, −12, '18', '20']
            solutions:
              - {answerKey: [0], explanation: 'Test the four pairs of endpoints: 20, −30, −12 and 18. The two least values give the greatest product, not the least.'}
          - type: numeric
            taskType: numeric_entry
            prompt: How many integers n satisfy |2n − 5| < 9?
            solutions:
              - {acceptedText: '8', explanation: 'The inequality means −9 < 2n − 5 < 9, so −2 < n < 7. The integers run from −1 to 6.'}
