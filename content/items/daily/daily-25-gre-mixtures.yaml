kind: test
format: topical
exam: gre
section: quant
title: Mixing and sharing
description: Track the part that stays the same as a ratio changes.
topic: Arithmetic
tier: basic
releaseDay: 25
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: For positive numbers a, b and c, the ratio of a to b is 3 to 4, and the ratio of b to c is 6 to 5.
            body:
              style: comparison
              lines: [a, c]
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [1], explanation: 'Make b the same in both ratios: a, b and c are in the ratio 9 to 12 to 10.'}
          - type: mcq
            taskType: problem_solving
            prompt: How many liters of water must be added to 12 liters of a drink that is 25 percent juice to make a drink that is 15 percent juice?
            options: ['4.8', '8', '10', '12', '20']
            solutions:
              - {answerKey: [1], explanation: 'The 3 liters of juice do not change. They are 15 percent of 20 liters, so 8 liters must be added.'}
          - type: numeric
            taskType: numeric_entry
            prompt: A jar holds only red and blue beads, in the ratio 5 to 3. After 14 red beads are removed, the ratio of red to blue is 4 to 3. How many beads were in the jar at first?
            solutions:
              - {acceptedText: '112', explanation: 'Blue stays at 3 parts while red falls by 1 part, so a part is 14 beads. There were 8 parts.'}
