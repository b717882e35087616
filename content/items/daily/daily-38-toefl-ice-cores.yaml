kind: test
format: topical
exam: toefl
section: reading
title: Air from long ago
description: Read how bubbles in ice preserve ancient skies.
topic: Science
tier: basic
releaseDay: 38
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: Archives in the ice
          paragraphs:
            - 'In central Antarctica, snow almost never melts. Each year''s fall is buried by the next and gradually compressed into ice, and the air between the grains is sealed into bubbles. By drilling down, researchers have recovered a continuous record reaching back at least 800,000 years. Most evidence of past climates is indirect: scientists must infer conditions from such things as pollen or shells. The bubbles, by contrast, are actual samples of the ancient atmosphere.'
            - Interpreting them nevertheless requires care. The upper layers of snow remain porous, so air continues to circulate down from the surface until the weight above finally closes the gaps, often at a depth of around one hundred meters. The air in a bubble is therefore younger than the ice that surrounds it. Where snowfall is heavy, burial is rapid and the difference may be only decades. At the driest sites it can amount to thousands of years. Researchers thus face a trade-off, since those dry sites, with their thin annual layers, are also the ones that hold the longest records.
          glosses: [compress-verb, porous-adjective, infer-verb, trade-off-noun]
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author mention pollen and shells?
            options:
              - To highlight what is special about the bubbles
              - To explain how the ice is dated
              - To list other materials that are found in the ice
              - To suggest that Antarctica was once warm
            solutions:
              - {answerKey: [0], explanation: 'They are indirect evidence, set against real samples of air.', evidence: 'The bubbles, by contrast, are actual samples of the ancient atmosphere.'}
          - type: mcq
            taskType: academic_passage
            prompt: Why is the air younger than the ice around it?
            options:
              - It keeps moving through buried snow.
              - It is released when the surface melts.
              - It rises from the layers below.
              - It enters the ice during the drilling.
            solutions:
              - {answerKey: [0], explanation: Fresh air reaches old snow until the gaps close., evidence: air continues to circulate down from the surface}
          - type: mcq
            taskType: academic_passage
            prompt: What can be inferred about a site with heavy snowfall?
            options:
              - Its ice contains no bubbles.
              - Its annual layers are unusually thin.
              - Its record covers a shorter period.
              - Its air is much younger than its ice.
            solutions:
              - {answerKey: [2], explanation: The longest records come from dry sites. Heavy snow gives a smaller age difference but less history., evidence: are also the ones that hold the longest records}
