kind: test
format: topical
exam: toefl
section: reading
title: A diary written in wood
description: Complete the words in a paragraph about tree rings.
topic: Nature
tier: basic
releaseDay: 8
sections:
  - section: reading
    instructions: Read the whole paragraph, then complete the words.
    durationSeconds: 180
    parts:
      - questions:
          - type: cloze
            taskType: complete_the_words
            prompt: Fill in the missing letters in the paragraph.
            body:
              style: text
              lines:
                - In regions with distinct seasons, a tree adds one new ring of wood every year. Wet ye{{1}} usually pro{{2}} wide ri{{3}}, while d{{4}} ones le{{5}} narrow ba{{6}}. Because tr{{7}} in t{{8}} same ar{{9}} share sim{{10}} patterns, scientists can match a piece of old timber to a known sequence. In this way, they can often tell exactly when the wood in an ancient building was cut, and even what the climate was like at the time.
            solutions:
              - {acceptedText: ars, explanation: “Years” continues the idea of one ring every year.}
              - {acceptedText: duce, explanation: The plural subject takes the base verb “produce”.}
              - {acceptedText: ngs, explanation: “Rings” is plural because no article comes before “wide”.}
              - {acceptedText: ry, explanation: “While” sets “dry” against “wet”.}
              - {acceptedText: ave, explanation: “Leave” means to cause something to remain.}
              - {acceptedText: nds, explanation: “Bands” is another word for the rings.}
              - {acceptedText: ees, explanation: The plural “trees” agrees with “share”.}
              - {acceptedText: he, explanation: “Same” almost always follows “the”.}
              - {acceptedText: ea, explanation: Trees in one “area” have the same weather.}
              - {acceptedText: ilar, explanation: Patterns must be “similar” for scientists to match them.}
