kind: test
format: topical
exam: toefl
section: reading
title: Every map leaves things out
description: Restore ten words in a paragraph about subway maps.
topic: Travel
tier: basic
releaseDay: 35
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
                - A good map does not show everything that exists in a place. Subway ma{{1}}, for exa{{2}}, often ign{{3}} real dist{{4}} and ma{{5}} every li{{6}} look stra{{7}}. Passengers mai{{8}} need t{{9}} know wh{{10}} to change trains, so extra detail would only confuse them. However, this simplicity has a cost. Visitors sometimes take a long ride between two stations that appear far apart on the diagram but are actually just a short walk from each other.
            solutions:
              - {acceptedText: ps, explanation: The plural “maps” agrees with the verb that follows.}
              - {acceptedText: mple, explanation: “For” and “example” introduce an illustration.}
              - {acceptedText: ore, explanation: To “ignore” something is to leave it out of account.}
              - {acceptedText: ances, explanation: “Distances” are what the last sentence shows to be distorted.}
              - {acceptedText: ke, explanation: “Make” goes with an object and “look”.}
              - {acceptedText: ne, explanation: “Every” takes the singular “line”.}
              - {acceptedText: ight, explanation: “Straight” describes a line without curves.}
              - {acceptedText: nly|tly, explanation: The adverb “mainly” picks out the most important need.}
              - {acceptedText: o, explanation: “Need” is followed by “to” and a verb.}
              - {acceptedText: ere, explanation: “Where” refers to the place for changing trains.}
