kind: test
format: topical
exam: gre
section: quant
title: Boxes, cans and cubes
description: See how volume and surface respond when lengths change.
topic: Geometry
tier: basic
releaseDay: 29
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: Right circular cylinder P has twice the radius and one-third the height of right circular cylinder Q.
            body:
              style: comparison
              lines: [The volume of P, The volume of Q]
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [0], explanation: 'Volume depends on the square of the radius, so P has \frac{4}{3} of the volume of Q.'}
          - type: mcq
            taskType: problem_solving
            prompt: A cube with edges of length 5 is painted on the outside and then cut into 125 unit cubes. How many of them have paint on exactly two faces?
            options: ['24', '27', '36', '54', '60']
            solutions:
              - {answerKey: [2], explanation: These cubes lie along the edges but not at the corners. There are 3 on each of the 12 edges.}
          - type: numeric
            taskType: numeric_entry
            prompt: Three faces of a rectangular box have areas 12, 15 and 20. What is the volume of the box?
            solutions:
              - {acceptedText: '60', explanation: 'Multiplying the three areas uses each edge twice, so the volume squared is 12 × 15 × 20 = 3,600.'}
