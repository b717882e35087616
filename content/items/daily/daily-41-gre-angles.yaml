kind: test
format: topical
exam: gre
section: quant
title: Angles that must add up
description: Finish with polygons, ratios and similar triangles.
topic: Geometry
tier: basic
releaseDay: 41
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: Each interior angle of a regular polygon is 4 times as large as each exterior angle.
            body:
              style: comparison
              lines: [The number of sides of the polygon, '10']
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [2], explanation: 'An interior and an exterior angle total 180°, so the exterior angle is 36°. Exterior angles total 360°, which gives 10 sides.'}
          - type: mcq
            taskType: problem_solving
            prompt: In triangle ABC, point D is on side AB and point E is on side AC, and DE is parallel to BC. If AD = 4, DB = 2 and triangle ADE has area 20, what is the area of quadrilateral DBCE?
            options: ['5', '10', '20', '25', '45']
            solutions:
              - {answerKey: [3], explanation: 'The triangles are similar with sides in the ratio 4 to 6, so their areas are in the ratio 4 to 9. ABC has area 45, and 45 − 20 = 25.'}
          - type: numeric
            taskType: numeric_entry
            prompt: The interior angles of a pentagon are in the ratio 3 to 4 to 4 to 4 to 5. What is the measure of the largest angle, in degrees?
            solutions:
              - {acceptedText: '135', explanation: 'A pentagon''s angles total 540°. The 20 parts are 27° each, and the largest angle has 5 of them.'}
