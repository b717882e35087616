kind: test
format: topical
exam: toefl
section: writing
title: Better, worse, about the same
description: Build four replies that compare two things.
topic: Campus life
tier: basic
releaseDay: 25
sections:
  - section: writing
    instructions: Put the words in order to make a reply. You may not need every tile.
    durationSeconds: 180
    parts:
      - questions:
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - How was the chemistry exam?
                - It wasn't {{1}} {{2}} {{3}} {{4}} {{5}}.
            options: [had, than, as I, as, expected, hard]
            solutions:
              - {answerKey: [3, 5, 2, 0, 4], explanation: The pattern is “not as hard as”. “Than” would need “harder”.}
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Do you like your new apartment?
                - Yes, it's {{1}} {{2}} {{3}} {{4}} {{5}} one.
            options: [to campus, than, my old, more, closer, much]
            solutions:
              - {answerKey: [5, 4, 0, 1, 2], explanation: “Much” strengthens a comparative. “Closer” never takes “more”.}
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - What did you think of the documentary?
                - It's one {{1}} {{2}} {{3}} {{4}} {{5}} seen.
            options: [ever, of, never, the best, films, I have]
            solutions:
              - {answerKey: [1, 3, 4, 5, 0], explanation: '“One of the best” takes a plural noun, and “ever” goes between “have” and the participle.'}
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - When should we book the flights?
                - The sooner {{1}} {{2}} {{3}} {{4}} {{5}} be.
            options: ['we book,', they, cheaper, will, cheapest, the]
            solutions:
              - {answerKey: [0, 5, 2, 1, 3], explanation: Two linked changes use “the” and a comparative in each half of the sentence.}
