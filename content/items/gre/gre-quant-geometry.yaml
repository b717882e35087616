kind: test
format: topical
exam: gre
section: quant
title: Angles, areas and solids
description: Work with triangles, polygons and similar figures.
topic: Geometry
tier: basic
isFreeSample: true
authoredOn: 2027-01-07
sections:
  - section: quant
    title: Quantitative Reasoning
    instructions: You may use the calculator. All numbers are real, and figures are not necessarily drawn to scale.
    durationSeconds: 840
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: A square has a diagonal of length 8.
            body:
              style: comparison
              lines:
                - The area of the square
                - '30'
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [0]
                explanation: 'A square''s area is half the square of its diagonal: 32.'
          - type: mcq
            taskType: quantitative_comparison
            prompt: A parallelogram has sides of lengths 5 and 8.
            body:
              style: comparison
              lines:
                - The area of the parallelogram
                - '35'
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [3]
                explanation: The area is 40 for a rectangle and shrinks toward 0 as the shape leans.
          - type: mcq
            taskType: problem_solving
            prompt: Points A, C and D lie on a line. What is the measure of angle ABC?
            options: [48°, 65°, 67°, 73°, 77°]
            figure:
              type: drawing
              description: Triangle ABC with side AC extended to D. The angle at A is 48 degrees and the exterior angle BCD is 115 degrees.
              height: 58
              shapes:
                - {type: polygon, coordinates: [10, 48, 46, 8, 65, 48], fill: blue}
                - {type: line, coordinates: [65, 48, 92, 48]}
                - {type: text, coordinates: [8, 53], label: A}
                - {type: text, coordinates: [46, 4], label: B}
                - {type: text, coordinates: [65, 53], label: C}
                - {type: text, coordinates: [92, 53], label: D}
                - {type: text, coordinates: [22, 44], label: 48°}
                - {type: text, coordinates: [71, 43], label: 115°}
            solutions:
              - answerKey: [2]
                explanation: 'An exterior angle equals the sum of the two opposite interior angles: 115 − 48 = 67.'
          - type: mcq
            taskType: problem_solving
            prompt: A 25-foot ladder leans against a vertical wall with its foot 7 feet from the wall on level ground. If the top slides down 4 feet, how many feet does the foot slide out?
            options: ['4', '8', '9', '13', '15']
            solutions:
              - answerKey: [1]
                explanation: The top falls from 24 to 20 feet, so the foot moves from 7 to 15 feet.
          - type: numeric
            taskType: numeric_entry
            prompt: A cube has a surface area of 150. What is its volume?
            solutions:
              - acceptedText: '125'
                explanation: Each face has area 25, so each edge is 5.
          - type: mcq
            taskType: problem_solving
            prompt: Each interior angle of a regular polygon is 156°. How many sides does it have?
            options: ['9', '10', '12', '14', '15']
            solutions:
              - answerKey: [4]
                explanation: Each exterior angle is 24°, and they total 360°.
          - type: multi
            taskType: problem_solving
            prompt: An isosceles triangle has an angle of 40°. Which of these could be another of its angles?
            options: [40°, 50°, 70°, 80°, 100°]
            solutions:
              - answerKey: [0, 2, 4]
                explanation: The angles are either 40°, 40° and 100°, or 40°, 70° and 70°.
          - type: numeric
            taskType: numeric_entry
            prompt: Two similar triangles have perimeters of 12 and 30. The smaller has an area of 6. What is the area of the larger?
            solutions:
              - acceptedText: '37.5'
                explanation: Lengths are multiplied by 2.5, so area is multiplied by 6.25.
