kind: test
format: topical
exam: gre
section: quant
title: Circles inside and out
description: Link radius, arc and area in three short problems.
topic: Geometry
tier: basic
releaseDay: 13
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: A circle and a square have the same perimeter.
            body:
              style: comparison
              lines: [The area of the circle, The area of the square]
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [0], explanation: 'With perimeter p, the circle''s area is p² ÷ 4π and the square''s is p² ÷ 16. Since 4π is less than 16, the circle is larger.'}
          - type: mcq
            taskType: problem_solving
            prompt: A square of area 50 is inscribed in a circle. What is the area of the circle?
            options: [10π, 12.5π, 25π, 50π, 100π]
            solutions:
              - {answerKey: [2], explanation: 'The square''s diagonal, √50 × √2 = 10, is the diameter. The radius is 5, so the area is 25π.'}
          - type: numeric
            taskType: numeric_entry
            prompt: A sector of a circle has an arc of length 4π and an area of 18π. What is its central angle, in degrees?
            solutions:
              - {acceptedText: '80', explanation: 'A sector''s area is half the radius times the arc, so r = 9. The arc is 4π out of 18π, and that fraction of 360 is 80.'}
