kind: test
format: topical
exam: ielts
section: reading
title: From sea to salt cellar
description: Follow a traditional process through a flow chart.
topic: Science
tier: basic
releaseDay: 10
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: Farming salt
          paragraphs:
            - On the Atlantic coast of France, salt is still gathered by a method that has changed little in centuries. At the highest tides, workers open a gate and allow seawater to fill a reservoir, where mud and other sediment sink to the bottom. No pumps are needed after that. Each pond is dug slightly lower than the last, so gravity draws the water through a long series of shallow basins lined with clay.
            - Along the way, sun and wind cause much of the water to evaporate. By the time the brine reaches the final ponds, it is so concentrated that crystals begin to form. Most settle on the floor, from which they pick up a grey tint, and are pulled to the side with a long wooden tool. On dry afternoons, however, a delicate white crust also appears on the surface. This is skimmed off separately and sells for many times the price of the grey salt. A single storm can dissolve several days' work.
          glosses: [sediment-noun, evaporate-verb, brine-noun, tint-noun]
        questions:
          - type: cloze
            taskType: flow_chart_completion
            prompt: Complete the flow chart with words from the passage.
            wordLimit: 1
            body:
              style: flow_chart
              title: Making sea salt
              lines:
                - Seawater is left to clear in a {{1}}.
                - It is moved from pond to pond by {{2}}.
                - Most crystals sink and turn slightly {{3}}.
                - A more valuable {{4}} is collected from the top.
            solutions:
              - {acceptedText: reservoir, explanation: The water clears as the mud sinks. The basins come later., evidence: 'allow seawater to fill a reservoir, where mud and other sediment sink'}
              - {acceptedText: gravity, explanation: Pumps are mentioned only to say that they are not used., evidence: gravity draws the water through a long series of shallow basins}
              - {acceptedText: grey|gray, explanation: “Turn slightly” paraphrases “pick up a tint”. The white salt is on the surface., evidence: they pick up a grey tint}
              - {acceptedText: crust, explanation: '“The top” is the surface, and this layer sells for a much higher price.', evidence: a delicate white crust also appears on the surface}
