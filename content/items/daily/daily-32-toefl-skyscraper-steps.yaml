kind: test
format: topical
exam: toefl
section: reading
title: The law that shaped a skyline
description: Read how a rule about daylight became a style.
topic: Arts
tier: basic
releaseDay: 32
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: Why old skyscrapers have steps
          paragraphs:
            - Many New York towers of the 1920s rise in a series of steps, like a wedding cake. The shape is often taken for a purely aesthetic choice, but it originated in law. Steel frames and elevators had allowed owners to build straight up from the edge of the sidewalk, and the resulting walls left nearby offices in shadow. Since workplaces then depended heavily on daylight, neighboring landlords saw their rents fall. Many of them, though normally hostile to regulation, demanded that the city act.
            - The zoning rules of 1916 set no absolute limit on height. Instead, they required a building to recede from the street as it rose. Once it had narrowed to a quarter of its lot, it could continue upward indefinitely. Developers who wanted as much floor space as possible simply filled the permitted outline.
            - Architects soon came to admire the form that had been imposed on them. Within a decade or so, stepped towers were appearing in cities that had no such rules, where they served to announce that a place was modern.
          glosses: [aesthetic-adjective, recede-verb, hostile-adjective]
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: Why did many landlords support regulation?
            options:
              - They disliked modern architecture.
              - They wanted wider sidewalks.
              - They feared that towers would collapse.
              - They were losing income.
            solutions:
              - {answerKey: [3], explanation: Darker offices earned lower rents., evidence: neighboring landlords saw their rents fall}
          - type: mcq
            taskType: academic_passage
            prompt: What did the 1916 rules allow?
            options:
              - A sheer wall of any height along the street
              - A slender tower of any height
              - Only buildings that covered a whole lot
              - Only buildings with four steps
            solutions:
              - {answerKey: [1], explanation: There was no height limit for the part that covered just a quarter of the lot., evidence: 'Once it had narrowed to a quarter of its lot, it could continue upward indefinitely.'}
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author mention “cities that had no such rules”?
            options:
              - To show that the shape became a fashion
              - To criticize those cities for their dark streets
              - To identify where the shape began
              - To argue that the rules had failed
            solutions:
              - {answerKey: [0], explanation: 'Where no law required steps, builders must have chosen them for their look.', evidence: they served to announce that a place was modern}
