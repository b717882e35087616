kind: test
format: topical
exam: gre
section: verbal
title: The planets we found first
description: Separate what is common from what is easy to detect.
topic: Science
tier: basic
releaseDay: 24
sections:
  - section: verbal
    instructions: You can skip, flag and change answers.
    durationSeconds: 300
    parts:
      - passage:
          paragraphs:
            - 'Many of the first planets discovered around Sun-like stars were “hot Jupiters,” giants that complete an orbit in a few days. Their prominence in early catalogs might have suggested that our own system, whose giants lie far from the Sun, is a freak. But planets were then detected chiefly by the wobble they induce in their stars, and a massive, close planet produces a wobble that is both large and quickly repeated. Later surveys indicated that only about one such star in a hundred has a hot Jupiter. Their rarity, however, did not make them any less troublesome for theorists: a model holding that giant planets form and remain far from their stars is embarrassed by even one.'
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The passage suggests that hot Jupiters were prominent in early catalogs because
            options:
              - their stars are unusually near to ours
              - the prevailing method was especially sensitive to them
              - theorists had predicted where they would most likely be found
              - they orbit most Sun-like stars
              - other planets were mistaken for them
            solutions:
              - {answerKey: [1], explanation: 'A large, fast wobble made them the easiest planets to notice, although they are rare.', evidence: 'a massive, close planet produces a wobble that is both large and quickly repeated'}
          - type: multi
            taskType: reading_comprehension
            prompt: It can be inferred that, other things being equal, the wobble method would have more difficulty detecting a planet that
            options: [has a lower mass, takes longer to complete an orbit, conflicts with accepted models]
            solutions:
              - {answerKey: [0, 1], explanation: 'Mass and a short orbit are what make detection easy, so their opposites make it hard. Agreement with theory has no bearing on the signal.', evidence: both large and quickly repeated}
          - type: mcq
            taskType: reading_comprehension
            prompt: The last sentence serves primarily to
            options:
              - explain why theorists ignored early results
              - restore the view that our system is a freak
              - propose a new account of how giant planets are formed
              - deny that a finding removes a theoretical difficulty
              - cast doubt on the accuracy of the later surveys
            solutions:
              - {answerKey: [3], explanation: 'Hot Jupiters turned out to be rare, but a single one still contradicts the model.', evidence: 'Their rarity, however, did not make them any less troublesome for theorists'}
