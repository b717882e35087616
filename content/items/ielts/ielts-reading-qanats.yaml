kind: test
format: topical
exam: ielts
section: reading
title: 'Qanats: diagram and details'
description: Label a cross-section and tell False from Not Given in a passage on ancient water tunnels.
topic: History
tier: basic
isFreeSample: true
authoredOn: 2027-01-07
sections:
  - section: reading
    title: Reading
    durationSeconds: 1200
    parts:
      - title: Rivers under the desert
        instructions: Read the passage and answer the questions. Take typed answers from the passage. For each statement, choose True if the passage agrees with it, False if the passage contradicts it, or Not Given if the passage does not say.
        source: ielts-passage-qanats
        questions:
          - type: cloze
            taskType: diagram_labelling
            prompt: Label the diagram.
            wordLimit: 2
            figure:
              type: drawing
              title: A qanat in cross-section
              description: The ground slopes from mountains on the left down to fields on the right, with an almost level tunnel beneath it. Marker 1 is above the deepest hole, at the mountain end. Marker 2 points to a dashed underground line at the top of the wet ground. Marker 3 points to the shorter holes along the tunnel. Marker 4 points to the channel beyond the end of the tunnel.
              height: 66
              shapes:
                - {type: polygon, coordinates: [2, 9, 8, 15, 20, 21, 76, 45, 76, 48, 98, 48, 98, 62, 2, 62], fill: neutral}
                - {type: polygon, coordinates: [2, 32, 20, 37, 50, 62, 2, 62], fill: blue}
                - {type: line, coordinates: [2, 32, 20, 37], isDashed: true}
                - {type: line, coordinates: [20, 37, 50, 62], isDashed: true}
                - {type: polygon, coordinates: [18, 20, 21, 21.4, 21, 42, 18, 42], fill: orange}
                - {type: polygon, coordinates: [35, 27.4, 37, 28.3, 37, 43, 35, 43], fill: orange}
                - {type: polygon, coordinates: [47, 32.6, 49, 33.4, 49, 43.6, 47, 43.6], fill: orange}
                - {type: polygon, coordinates: [59, 37.7, 61, 38.6, 61, 44.2, 59, 44.2], fill: orange}
                - {type: polygon, coordinates: [18, 42, 76, 45, 76, 48, 18, 45], fill: orange}
                - {type: rectangle, coordinates: [76, 46.5, 11, 1.5], fill: blue}
                - {type: rectangle, coordinates: [87, 45, 11, 3], fill: green}
                - {type: text, coordinates: [92, 41], label: Fields}
                - {type: text, coordinates: [13, 5], label: Mountains}
                - {type: text, coordinates: [66, 56], label: Tunnel}
                - {type: arrow, coordinates: [63, 53, 61, 48]}
                - {type: line, coordinates: [23, 15, 20, 20]}
                - {type: marker, coordinates: [24.5, 12.5], label: '1'}
                - {type: line, coordinates: [9, 28, 9, 34]}
                - {type: marker, coordinates: [9, 25.5], label: '2'}
                - {type: line, coordinates: [47, 20, 37, 27]}
                - {type: line, coordinates: [49, 21, 48, 32]}
                - {type: line, coordinates: [51, 20, 60, 37]}
                - {type: marker, coordinates: [49, 18], label: '3'}
                - {type: line, coordinates: [80, 35, 81, 46]}
                - {type: marker, coordinates: [80, 32], label: '4'}
            body:
              style: text
              lines:
                - The {{1}}, first dug to test the supply
                - The {{2}}, below which the ground is full of water
                - '{{3}} for ventilation and removing soil'
                - An {{4}} leading to homes and farmland
            solutions:
              - acceptedText: mother well
                explanation: The trial hole “became the mother well”, at the mountain end of the system.
                evidence: the hole became the mother well, the furthest point of the system
              - acceptedText: water table
                explanation: “Saturated” means full of water, and the level where this begins is the water table.
                evidence: the water table, the level below which the ground is saturated
              - acceptedText: (vertical) shafts
                explanation: “To admit air” is paraphrased as ventilation.
                evidence: vertical shafts were opened to admit air and to allow soil to be hauled out
              - acceptedText: open canal
                explanation: The tunnel ends in an open canal. Both words are needed after “an”.
                evidence: an open canal carried the stream on to houses and fields
          - type: mcq
            taskType: true_false_not_given
            prompt: Experts agree that the qanat was invented in Iran.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [1]
                explanation: The technique is old in Iran, but scholars disagree about where it began.
                evidence: Scholars disagree about where the technique originated
          - type: mcq
            taskType: true_false_not_given
            prompt: A tunnel that sloped too sharply was in danger of collapsing.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [0]
                explanation: “Fell too steeply” means sloped too sharply, and “bring down the roof” means collapse.
                evidence: If the floor fell too steeply, the current would erode the walls and bring down the roof
          - type: mcq
            taskType: true_false_not_given
            prompt: Diggers were paid more for working in soft ground.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [2]
                explanation: We learn how soft ground was supported and that diggers were respected, but nothing about their pay.
                evidence: Where the ground was soft, they supported the passage with hoops of baked clay.
          - type: mcq
            taskType: true_false_not_given
            prompt: A qanat delivers the same amount of water from one year to the next.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [1]
                explanation: The flow falls in dry years and recovers in wet ones. That it cannot be turned off does not make it constant.
                evidence: in a run of dry years the flow dwindles, and when the rains return it recovers
          - type: mcq
            taskType: true_false_not_given
            prompt: The position of a family's house often reflected how wealthy the family was.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [0]
                explanation: Rich households lived near the outlet and poorer ones at the lower end.
                evidence: Prosperous households tended to settle near the outlet
          - type: mcq
            taskType: true_false_not_given
            prompt: The official who timed the shares was chosen by the farmers.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [2]
                explanation: The passage describes what the official did, not who appointed him.
                evidence: In many places an official floated a small bowl with a hole in its base in a larger vessel
          - type: mcq
            taskType: multiple_choice
            prompt: Why did many qanats stop flowing in the twentieth century?
            options:
              - There were too few workers to repair them.
              - Drilling for wells damaged their tunnels.
              - Their water was redirected to the cities.
              - The level of underground water dropped.
            solutions:
              - answerKey: [3]
                explanation: Pumps lowered the water table. The loss of skilled workers was a result of the drying, not its cause.
                evidence: As water tables fell, thousands of qanats were left dry
          - type: mcq
            taskType: multiple_choice
            prompt: What does the writer see as the main value of qanats today?
            options:
              - They show how use of a resource can be restrained.
              - They could meet the needs of growing urban areas.
              - They bring an income to communities through tourism.
              - They preserve skills that modern engineers have lost.
            solutions:
              - answerKey: [0]
                explanation: '“Income” and “capital” are images for water, not money: a qanat stops people from taking more than nature replaces.'
                evidence: an example of a technology with a limit built into it
