kind: test
format: topical
exam: ielts
section: listening
title: 'A festival site: label a map'
description: Follow spoken directions round a site and pick out what a volunteer has to do.
topic: Work
tier: basic
authoredOn: 2027-01-07
sections:
  - section: listening
    title: Listening
    durationSeconds: 600
    parts:
      - title: First day at a book festival
        instructions: You will hear a coordinator talking to a new volunteer at a book festival.
        source: ielts-conversation-festival-volunteer
        previewSeconds: 40
        questions:
          - type: mcq
            taskType: multiple_choice
            prompt: Why has Tariq volunteered?
            options:
              - To meet well-known writers
              - To prepare for a career
              - To get into talks for free
            solutions:
              - answerKey: [1]
                explanation: He wants to work in event management. Meeting authors is what other people assume.
                evidence: I'm hoping to work in event management
          - type: blank_choice
            taskType: map_labelling
            prompt: Label the map of the festival.
            figure:
              type: drawing
              title: Book festival site
              description: North is at the top. A path runs north from the entrance, past a fountain, to the main stage. Another runs west and east from the fountain and crosses a river by a bridge in the east. A is west of the stage, beside trees, and B is east of it. C is at the west end of the path. D is north of the west path. E is north of the east path and G is south of it. F is across the bridge. H is left of the entrance and I is right of it.
              height: 88
              shapes:
                - {type: rectangle, coordinates: [1, 1, 98, 76]}
                - {type: rectangle, coordinates: [76, 1, 8, 76], fill: blue}
                - {type: text, coordinates: [91, 68], label: River}
                - {type: rectangle, coordinates: [42, 17, 4, 60], fill: neutral}
                - {type: rectangle, coordinates: [15, 40, 72, 4], fill: neutral}
                - {type: rectangle, coordinates: [74, 38.5, 12, 7], fill: orange}
                - {type: text, coordinates: [91, 53], label: Bridge}
                - {type: line, coordinates: [87, 50.5, 84.5, 46]}
                - {type: circle, coordinates: [44, 42, 5], fill: blue}
                - {type: text, coordinates: [30, 50], label: Fountain}
                - {type: rectangle, coordinates: [31, 5, 26, 12], label: Main stage, fill: orange}
                - {type: circle, coordinates: [8.5, 11, 6.8], label: Trees, fill: green}
                - {type: rectangle, coordinates: [17, 6, 11, 10]}
                - {type: marker, coordinates: [22.5, 11], label: A}
                - {type: rectangle, coordinates: [60, 6, 11, 10]}
                - {type: marker, coordinates: [65.5, 11], label: B}
                - {type: rectangle, coordinates: [4, 37, 11, 10]}
                - {type: marker, coordinates: [9.5, 42], label: C}
                - {type: rectangle, coordinates: [22, 28, 11, 10]}
                - {type: marker, coordinates: [27.5, 33], label: D}
                - {type: rectangle, coordinates: [59, 28, 11, 10]}
                - {type: marker, coordinates: [64.5, 33], label: E}
                - {type: rectangle, coordinates: [87, 37, 10, 10]}
                - {type: marker, coordinates: [92, 42], label: F}
                - {type: rectangle, coordinates: [59, 46, 11, 10]}
                - {type: marker, coordinates: [64.5, 51], label: G}
                - {type: rectangle, coordinates: [29, 65, 11, 10]}
                - {type: marker, coordinates: [34.5, 70], label: H}
                - {type: rectangle, coordinates: [48, 65, 11, 10]}
                - {type: marker, coordinates: [53.5, 70], label: I}
                - {type: arrow, coordinates: [44, 82, 44, 75]}
                - {type: text, coordinates: [44, 85], label: Entrance}
                - {type: arrow, coordinates: [92, 19, 92, 10]}
                - {type: text, coordinates: [92, 6], label: N}
            options: [A, B, C, D, E, F, G, H, I]
            blanks:
              - label: Ticket office
              - label: First aid
              - label: Children's tent
              - label: Bookshop
              - label: Volunteers' room
            solutions:
              - answerKey: [8]
                explanation: It was on the left last year and is now on the right as you come in.
                evidence: we've moved them to the one on the right
              - answerKey: [2]
                explanation: It is at the very end of the west path. The tent on the way stores chairs.
                evidence: Follow it as far as it goes, and the tent is directly in front of you.
              - answerKey: [4]
                explanation: When you walk east, your left is the north side of the path.
                evidence: Before you get to the bridge, it's on your left.
              - answerKey: [0]
                explanation: Of the two tents beside the stage, it is the one by the trees.
                evidence: The bookshop's the one next to the trees
              - answerKey: [7]
                explanation: It is in last year's ticket office, which was on the left of the entrance.
                evidence: That's the cabin I mentioned, where the ticket office used to be.
          - type: mcq
            taskType: multiple_choice
            prompt: What will Tariq do today?
            options:
              - Help with audience questions
              - Direct drivers in the car park
              - Check tickets at the door
            solutions:
              - answerKey: [0]
                explanation: The car park and the door were earlier ideas; “what I really need” introduces the decision.
                evidence: what I really need is someone to carry the microphone round when the audience ask questions
          - type: mcq
            taskType: multiple_choice
            prompt: What should Tariq do when people arrive late?
            options:
              - Ask Helen whether they can go in
              - Offer them seats at a later talk
              - Admit them at a suitable moment
            solutions:
              - answerKey: [2]
                explanation: He should wait for applause. Helen says there is no need to find her.
                evidence: Just keep them outside until there's some applause, and then slip them in at the back.
          - type: multi
            taskType: multiple_answers
            prompt: What should Tariq bring tomorrow?
            options:
              - A drink container
              - A pocket torch
              - Different footwear
              - A waterproof coat
              - A packed lunch
            selectionCount: 2
            solutions:
              - answerKey: [0]
                explanation: There are no cups, so he needs a bottle. Lunch is provided.
                evidence: you'll need a bottle for water
              - answerKey: [2]
                explanation: The ground is soft, so he should wear boots. No rain is forecast.
                evidence: Come in boots, if you have some.
