kind: test
format: topical
exam: ielts
section: listening
title: 'Canal locks: label a diagram'
description: Follow an engineering lecture, label the parts of a lock and complete sentences about it.
topic: Technology
tier: basic
isFreeSample: true
authoredOn: 2027-01-07
sections:
  - section: listening
    title: Listening
    durationSeconds: 600
    parts:
      - title: How boats climb hills
        instructions: You will hear a lecture about canal locks.
        source: ielts-lecture-canal-locks
        previewSeconds: 40
        questions:
          - type: mcq
            taskType: multiple_choice
            prompt: Who objected most strongly to barriers with a single gate?
            options:
              - People who took boats upstream
              - People who used the river for power
              - People whose land was beside the river
            solutions:
              - answerKey: [1]
                explanation: The loudest complaints came from millers, whose wheels were driven by the water. The gates were hard on boat crews too, but the protesters never got into a boat.
                evidence: These were the millers, because each opening let out the water that turned their wheels
          - type: mcq
            taskType: multiple_choice
            prompt: Where were locks with two sets of gates first used?
            options: [Italy, The Netherlands, China]
            solutions:
              - answerKey: [2]
                explanation: Italy and the Dutch are mentioned as common claims, but China had such locks long before Europe.
                evidence: it was in use in China in the tenth century, long before it appeared in Europe
          - type: cloze
            taskType: diagram_labelling
            prompt: Label the diagram.
            wordLimit: 1
            figure:
              type: drawing
              title: A lock seen from the side
              description: A side view of a lock with high water on the left and low water on the right. Marker 1 is in the water between the two gates, under a boat. Marker 2 points to a long arm on top of the lower gate. Marker 3 points to a small panel near the bottom of that gate.
              height: 68
              shapes:
                - {type: polygon, coordinates: [2, 36, 29, 36, 29, 56, 98, 56, 98, 62, 2, 62], fill: neutral}
                - {type: rectangle, coordinates: [2, 22, 21, 14], fill: blue}
                - {type: polygon, coordinates: [26, 32, 70, 32, 70, 56, 29, 56, 29, 36, 26, 36], fill: blue}
                - {type: rectangle, coordinates: [73, 43, 25, 13], fill: blue}
                - {type: rectangle, coordinates: [23, 17, 3, 19], fill: orange}
                - {type: rectangle, coordinates: [70, 17, 3, 39], fill: orange}
                - {type: rectangle, coordinates: [9, 14.5, 17, 2.5], fill: orange}
                - {type: rectangle, coordinates: [70, 14.5, 18, 2.5], fill: orange}
                - {type: rectangle, coordinates: [68, 48, 2, 6], fill: neutral}
                - {type: polygon, coordinates: [34, 28, 64, 28, 62, 35, 38, 35], fill: neutral}
                - {type: rectangle, coordinates: [43, 23, 16, 5], label: Boat, fill: neutral}
                - {type: text, coordinates: [18, 10], label: Upper gate}
                - {type: text, coordinates: [66, 10], label: Lower gate}
                - {type: text, coordinates: [14, 46], label: Sill}
                - {type: arrow, coordinates: [19, 44, 27.5, 37]}
                - {type: marker, coordinates: [46, 45], label: '1'}
                - {type: line, coordinates: [90, 9, 85, 14.5]}
                - {type: marker, coordinates: [92, 6.5], label: '2'}
                - {type: line, coordinates: [62, 48, 68, 51]}
                - {type: marker, coordinates: [59.5, 46.5], label: '3'}
            body:
              style: text
              lines:
                - 'Space that holds the boat: the {{1}}'
                - 'Arm on the gate: the balance {{2}}'
                - 'Sliding panel: the {{3}}'
            solutions:
              - acceptedText: chamber
                explanation: The space between the gates is “known as” the chamber, a phrase that often signals a label.
                evidence: The space between the two sets of gates, where the boat sits, is known as the chamber.
              - acceptedText: beam
                explanation: The arm is the balance beam. “Balance” is already printed, so write only the second word.
                evidence: a long, heavy arm, called the balance beam
              - acceptedText: paddle
                explanation: The lecturer mentions “valve” but asks the class to use “paddle”.
                evidence: on British canals the word is paddle, and that's the one I'd like you to use
          - type: cloze
            taskType: sentence_completion
            prompt: Complete the sentences.
            wordLimit: 1
            body:
              style: text
              lines:
                - The gates are kept closed by water {{1}}.
                - Many canal companies built {{2}} to supply the highest section.
                - Early canals were lined with {{3}} to prevent leaks.
                - When water was short, boats had to {{4}} a lock.
            solutions:
              - acceptedText: pressure
                explanation: A bolt and a chain are what visitors expect; the pressure of the water really does the job.
                evidence: it's simply the pressure of the water that holds them together
              - acceptedText: reservoirs
                explanation: Streams were seldom enough, so companies constructed reservoirs. The plural is needed.
                evidence: many companies had to construct reservoirs in the surrounding hills
              - acceptedText: clay
                explanation: Concrete is what we might use today; the early builders used clay.
                evidence: the early builders relied on clay
              - acceptedText: share
                explanation: “Dry summers” matches “when water was short”. Boats waited so that two could share one lock.
                evidence: so that the two could share a single lock
          - type: mcq
            taskType: multiple_choice
            prompt: Why were boat lifts attractive to canal owners?
            options:
              - They made journeys much quicker.
              - They needed little maintenance.
              - They were cheap to construct.
            solutions:
              - answerKey: [0]
                explanation: Lifts were expensive and needed constant repair; their advantage was speed.
                evidence: they cut a journey of hours to a matter of minutes, and that was what mattered to the owners
