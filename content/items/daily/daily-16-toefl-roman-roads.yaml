kind: test
format: topical
exam: toefl
section: reading
title: Roads built to last
description: Use grammar and meaning to finish ten words about Roman roads.
topic: History
tier: basic
releaseDay: 16
sections:
  - section: reading
    instructions: Read the whole paragraph, then complete the words.
    durationSeconds: 180
    parts:
      - questions:
          - type: cloze
            taskType: complete_the_words
            prompt: Type the missing letters of each word.
            body:
              style: text
              lines:
                - The Romans built roads mainly so that their armies could move quickly across the empire. Workers d{{1}} a tre{{2}} and fil{{3}} it wi{{4}} several lay{{5}} of st{{6}}. The sur{{7}} was hig{{8}} in t{{9}} middle, s{{10}} rain ran off into ditches on either side. Although they were designed for soldiers, the roads soon carried merchants, letters, and new ideas as well. Some modern highways in Europe still follow the same routes today.
            solutions:
              - {acceptedText: ug, explanation: 'The paragraph is in the past, so “dig” becomes “dug”.'}
              - {acceptedText: nch, explanation: 'A “trench” is a long, narrow hole.'}
              - {acceptedText: led, explanation: '“Filled” is a second past verb, joined by “and”.'}
              - {acceptedText: th, explanation: You fill something “with” a material.}
              - {acceptedText: ers, explanation: “Several” needs the plural “layers”.}
              - {acceptedText: one, explanation: “Stone” is the building material.}
              - {acceptedText: face, explanation: The “surface” is the top of the road.}
              - {acceptedText: her, explanation: The middle had to be “higher” for rain to run off.}
              - {acceptedText: he, explanation: “Middle” takes the article “the”.}
              - {acceptedText: o, explanation: “So” introduces a result.}
