kind: test
format: topical
exam: ielts
section: reading
title: Finding an island without a map
description: Join sentence halves about Pacific navigation.
topic: Travel
tier: basic
releaseDay: 28
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: Reading the ocean
          paragraphs:
            - Long before European ships entered the Pacific, its islanders were making deliberate voyages across hundreds of kilometres of open water. They carried no instruments. At night, a navigator steered towards a star low on the horizon, replacing it with another as it climbed too high to be useful. When cloud hid the sky, he relied on swells, the long waves produced by distant winds, which hold their direction for days. Some navigators are said to have lain down in the canoe in order to feel these more clearly.
            - A low island is visible from only about fifteen kilometres away, so a small error might seem fatal. In practice, various signs enlarged the target. Certain seabirds fish far offshore but return to land each evening, and at dusk they could simply be followed. Clouds tend to linger over islands, and a shallow lagoon may give their undersides a faint green colour. None of this was written down. Apprentices memorised it over many years, often in the form of chants.
          glosses: [linger-verb, lagoon-noun, dusk-noun, apprentice-noun]
        questions:
          - type: blank_choice
            taskType: matching_sentence_endings
            prompt: Complete each sentence with the correct ending.
            options:
              - stopped being a guide once it had risen far.
              - could be sensed through the body.
              - warned that a storm was approaching.
              - showed the way to land at the end of the day.
              - could alter the appearance of the sky above it.
              - was recorded on a simple chart.
            blanks:
              - {label: A star}
              - {label: A swell}
              - {label: A seabird}
              - {label: A lagoon}
            solutions:
              - {answerKey: [0], explanation: Only stars near the horizon were used for steering., evidence: replacing it with another as it climbed too high to be useful}
              - {answerKey: [1], explanation: Navigators felt the waves while lying in the canoe., evidence: lain down in the canoe in order to feel these more clearly}
              - {answerKey: [3], explanation: 'The birds fly home in the evening, so following them leads to an island.', evidence: at dusk they could simply be followed}
              - {answerKey: [4], explanation: Shallow water can colour the clouds over it., evidence: a shallow lagoon may give their undersides a faint green colour}
