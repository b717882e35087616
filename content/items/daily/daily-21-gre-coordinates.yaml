kind: test
format: topical
exam: gre
section: quant
title: Lines on the grid
description: Use slopes and distances in the xy-plane.
topic: Geometry
tier: basic
releaseDay: 21
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: In the xy-plane, line k has a negative slope and passes through the point (3, 2).
            body:
              style: comparison
              lines: [The x-intercept of line k, '3']
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [0], explanation: 'The line is above the x-axis at x = 3 and falls as x increases, so it reaches the axis to the right of 3.'}
          - type: mcq
            taskType: problem_solving
            prompt: In the xy-plane, a line passes through (4, 1) and is perpendicular to the line 2x + 3y = 6. What is its y-intercept?
            options: [−5, −2, '\frac{11}{3}', '5', '7']
            solutions:
              - {answerKey: [0], explanation: 'The given line has slope −\frac{2}{3}, so the perpendicular has slope \frac{3}{2}. Then 1 = 6 + b, and b = −5.'}
          - type: numeric
            taskType: numeric_entry
            prompt: In the xy-plane, the point (a, 0) is the same distance from (0, 2) as from (8, 6). What is the value of a?
            solutions:
              - {acceptedText: '6', explanation: 'Equate the squared distances: a² + 4 = (a − 8)² + 36. This gives 16a = 96.'}
