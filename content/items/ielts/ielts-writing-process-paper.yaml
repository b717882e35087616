kind: test
format: topical
exam: ielts
section: writing
title: 'Task 1: describe a process'
description: Turn a diagram of how egg boxes are made into a clear report with sequencing and the passive.
topic: Technology
tier: basic
authoredOn: 2027-01-07
sections:
  - section: writing
    title: Writing
    durationSeconds: 1200
    parts:
      - title: Task 1
        instructions: Spend about 20 minutes on this task.
        questions:
          - type: essay
            taskType: chart_description
            prompt: The diagram shows how a factory makes egg boxes from waste paper. Write a report that describes the main features and compares them where this is useful.
            figure:
              type: drawing
              title: From waste paper to egg boxes
              description: 'Eight stages joined by arrows: sort waste paper; mix with warm water to make pulp; filter out staples and plastic; suck pulp onto moulds; dry in an oven for 15 minutes; press and inspect; print labels; stack and send to farms. A dashed arrow takes faulty boxes from the inspection back to the mixing stage.'
              height: 118
              shapes:
                - {type: rectangle, coordinates: [3, 2, 72, 9], label: Sort waste paper, fill: neutral}
                - {type: arrow, coordinates: [39, 11, 39, 17]}
                - {type: rectangle, coordinates: [3, 17, 72, 9], label: Mix with warm water (pulp), fill: blue}
                - {type: arrow, coordinates: [39, 26, 39, 32]}
                - {type: rectangle, coordinates: [3, 32, 72, 9], label: 'Filter out staples, plastic', fill: blue}
                - {type: arrow, coordinates: [39, 41, 39, 47]}
                - {type: rectangle, coordinates: [3, 47, 72, 9], label: Suck pulp onto moulds, fill: blue}
                - {type: arrow, coordinates: [39, 56, 39, 62]}
                - {type: rectangle, coordinates: [3, 62, 72, 9], label: Dry in oven (15 minutes), fill: orange}
                - {type: arrow, coordinates: [39, 71, 39, 77]}
                - {type: rectangle, coordinates: [3, 77, 72, 9], label: Press smooth and inspect, fill: orange}
                - {type: arrow, coordinates: [39, 86, 39, 92]}
                - {type: rectangle, coordinates: [3, 92, 72, 9], label: Print labels, fill: green}
                - {type: arrow, coordinates: [39, 101, 39, 107]}
                - {type: rectangle, coordinates: [3, 107, 72, 9], label: Stack and send to farms, fill: green}
                - {type: line, coordinates: [75, 81.5, 82, 81.5], isDashed: true}
                - {type: line, coordinates: [82, 81.5, 82, 21.5], isDashed: true}
                - {type: arrow, coordinates: [82, 21.5, 75, 21.5], isDashed: true}
                - {type: text, coordinates: [91, 49], label: Faulty}
                - {type: text, coordinates: [91, 54], label: boxes}
            minWordCount: 150
            sampleAnswer: |-
              The diagram illustrates the way in which used paper is converted into packaging for eggs.

              Overall, the process consists of eight stages, which fall into three broad phases: preparing a pulp, shaping it into boxes and getting these ready for delivery. Although the sequence is mainly linear, rejected boxes are fed back into it, so that little material is wasted.

              To begin with, the waste paper is sorted, after which it is combined with warm water to form a pulp. This mixture then passes through a filter in order to remove unwanted items, namely staples and pieces of plastic. Once it is clean, the pulp is drawn onto moulds by suction, which gives the boxes their shape.

              Next, the wet boxes are transferred to an oven, where they are dried for a quarter of an hour. They are subsequently pressed to produce a smooth surface and checked for defects. Any that fail this inspection are returned to the second stage to be pulped again, while the remainder have labels printed on them. Finally, the finished boxes are stacked and dispatched to farms.
