kind: test
format: topical
exam: toefl
section: reading
title: The stones that move
description: Read how a desert mystery was finally solved.
topic: Science
tier: basic
releaseDay: 2
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: The sailing stones of Death Valley
          paragraphs:
            - On Racetrack Playa, a dry lake bed in California, rocks lie at the ends of long trails scraped into the mud. They have evidently moved, yet for decades no researcher saw them do so. Some proposed that hurricane-force winds pushed the rocks when the surface was slick. Others suggested that thick ice formed around them and lifted them, reducing friction.
            - In 2011, a team installed a weather station and set out rocks fitted with satellite trackers. Since the stones can remain stationary for a decade or more, the scientists expected a long wait. Just two years later, however, they witnessed the event in person. Rain had created a shallow pond, which froze overnight into a sheet only a few millimeters thick. In the late morning sun, the sheet broke into large floating panels. A light breeze drove these against the rocks, nudging them along at a few meters per minute.
            - 'The discovery also explained why neighboring trails often turn at exactly the same points: the rocks that made them were pushed by a single panel.'
          glosses: [friction-noun, slick-adjective, nudge-verb, stationary-adjective]
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: Why did the team expect a long wait?
            options:
              - The lake bed is hard to reach.
              - The trails take years to appear.
              - The trackers were slow to send data.
              - The rocks move only rarely.
            solutions:
              - {answerKey: [3], explanation: Ten years can pass without any movement., evidence: the stones can remain stationary for a decade or more}
          - type: mcq
            taskType: academic_passage
            prompt: How did the observed process differ from the earlier proposals?
            options:
              - It took place on a completely dry surface.
              - It involved gentler wind and thinner ice.
              - It did not depend on wind at all.
              - It happened during the night.
            solutions:
              - {answerKey: [1], explanation: The proposals needed violent wind or thick ice. A light breeze and a few millimeters proved enough., evidence: A light breeze drove these against the rocks}
          - type: mcq
            taskType: academic_passage
            prompt: What can be inferred about two trails with matching turns?
            options:
              - They were made at the same time.
              - They follow cracks in the mud.
              - They were made by rocks of equal weight.
              - They are older than the others.
            solutions:
              - {answerKey: [0], explanation: 'If one panel pushed both rocks, the rocks moved together. Weight is not mentioned.', evidence: the rocks that made them were pushed by a single panel}
