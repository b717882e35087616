kind: test
format: topical
exam: toefl
section: reading
title: How penguins share the cold
description: Complete the words in a paragraph about an Antarctic winter.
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
            prompt: Type the missing letters of each word.
            body:
              style: text
              lines:
                - Emperor penguins survive the long Antarctic winter by standing very close together. The bi{{1}} in t{{2}} middle o{{3}} the gr{{4}} stay wa{{5}}, while th{{6}} at t{{7}} edge fa{{8}} the free{{9}} wind. How{{10}}, nobody remains outside for long. Cold individuals walk around to the sheltered side, and others soon gather behind them. As a result, the whole crowd slowly moves across the ice, and every member spends some time in the center.
            solutions:
              - {acceptedText: rds, explanation: '“Birds” is another word for the penguins, and it agrees with “stay”.'}
              - {acceptedText: he, explanation: “Middle” takes the article “the”.}
              - {acceptedText: f, explanation: “Of” links “the middle” to the whole.}
              - {acceptedText: oup, explanation: Penguins standing together form a “group”.}
              - {acceptedText: rm, explanation: Being surrounded keeps a bird “warm”.}
              - {acceptedText: ose, explanation: “Those” stands for “the birds”.}
              - {acceptedText: he, explanation: “Edge” needs the article “the”.}
              - {acceptedText: ce|el, explanation: The plural subject takes the base verb “face”.}
              - {acceptedText: zing, explanation: “Freezing” describes an extremely cold wind.}
              - {acceptedText: ever, explanation: “However” introduces a contrast with the sentence before.}
