kind: test
format: topical
exam: gre
section: quant
title: What a triangle allows
description: Work with side lengths, heights and the triangle inequality.
topic: Geometry
tier: basic
releaseDay: 5
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: Two sides of a triangle have lengths 6 and 10.
            body:
              style: comparison
              lines: [The area of the triangle, '24']
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [3], explanation: The area is 30 when the two sides are perpendicular and shrinks toward 0 as the angle closes. Do not assume a 6-8-10 triangle.}
          - type: multi
            taskType: problem_solving
            prompt: An isosceles triangle has one side of length 5 and another of length 11. Which of these could be its perimeter?
            options: ['16', '21', '22', '27', '33']
            solutions:
              - {answerKey: [3], explanation: 'The third side is 5 or 11. Sides of 5, 5 and 11 cannot meet, because 5 + 5 < 11, so only 5 + 11 + 11 = 27 works.'}
          - type: numeric
            taskType: numeric_entry
            prompt: A triangle has sides of lengths 13, 13 and 24. What is its area?
            solutions:
              - {acceptedText: '60', explanation: 'The height to the long side splits it into 12 and 12, so the height is √(169 − 144) = 5. The area is half of 24 × 5.'}
