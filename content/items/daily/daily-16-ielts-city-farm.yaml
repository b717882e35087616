kind: test
format: topical
exam: ielts
section: listening
title: Find your way round the farm
description: Follow spoken directions and label a plan.
topic: Travel
tier: basic
releaseDay: 16
sections:
  - section: listening
    instructions: Read the questions first, and answer as you listen.
    durationSeconds: 180
    parts:
      - instructions: A volunteer welcomes visitors to a city farm.
        previewSeconds: 20
        audio:
          voices: {Volunteer: male_1}
          lines:
            - {speaker: Volunteer, text: 'Welcome to Brickfield City Farm. We''re standing at the entrance, on the south side, and the main path runs straight ahead of us to the pond.'}
            - {speaker: Volunteer, text: 'If you''ve been here before, you''ll remember that the shop was just here on the left. That''s now our office, and the shop has moved directly across the path from it.'}
            - {speaker: Volunteer, text: 'Children always ask for the goats first. Walk up to the pond, turn left, and follow that path right to the end.'}
            - {speaker: Volunteer, text: The path in the other direction only leads to the compost heaps.}
            - {speaker: Volunteer, text: 'Finally, if you''ve brought your lunch, go round the pond to the far side. You''ll find the picnic area there, up against the northern fence.'}
        questions:
          - type: blank_choice
            taskType: map_labelling
            prompt: Label the plan of the farm.
            options: [A, B, C, D, E]
            blanks:
              - {label: Shop}
              - {label: Goats}
              - {label: Picnic area}
            figure:
              type: drawing
              title: Brickfield City Farm
              description: A path leads from the entrance at the bottom to a pond in the middle, where side paths go left and right. A is above the pond, B at the end of the left path and C at the end of the right path. D is left of the entrance and E is right of it.
              height: 82
              shapes:
                - {type: rectangle, coordinates: [2, 2, 96, 70]}
                - {type: rectangle, coordinates: [47, 40, 6, 32], fill: orange}
                - {type: rectangle, coordinates: [23, 32, 54, 6], fill: orange}
                - {type: circle, coordinates: [50, 35, 10], fill: blue, label: Pond}
                - {type: rectangle, coordinates: [38, 4, 24, 14], fill: neutral}
                - {type: rectangle, coordinates: [5, 27, 18, 16], fill: neutral}
                - {type: rectangle, coordinates: [77, 27, 18, 16], fill: neutral}
                - {type: rectangle, coordinates: [24, 55, 20, 14], fill: neutral}
                - {type: rectangle, coordinates: [56, 55, 20, 14], fill: neutral}
                - {type: marker, coordinates: [50, 11], label: A}
                - {type: marker, coordinates: [14, 35], label: B}
                - {type: marker, coordinates: [86, 35], label: C}
                - {type: marker, coordinates: [34, 62], label: D}
                - {type: marker, coordinates: [66, 62], label: E}
                - {type: text, coordinates: [50, 77], label: Entrance}
            solutions:
              - {answerKey: [4], explanation: 'The building on the left of the entrance is the old shop. The new one faces it, on the right.', evidence: the shop has moved directly across the path from it}
              - {answerKey: [1], explanation: 'Walking north from the entrance, a left turn at the pond leads to the west side.', evidence: 'Walk up to the pond, turn left, and follow that path right to the end.'}
              - {answerKey: [0], explanation: 'The far side of the pond, by the northern fence, is the top of the plan.', evidence: up against the northern fence}
