kind: test
format: topical
exam: toefl
section: writing
title: The one that I meant
description: Build four sentences that say which person or thing.
topic: Daily life
tier: basic
releaseDay: 11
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
                - Which café should we go to?
                - Let's try {{1}} {{2}} {{3}} {{4}} {{5}} the bank.
            options: [the one, next, to, opened, that, it]
            solutions:
              - {answerKey: [0, 4, 3, 1, 2], explanation: '“That” is the subject of “opened”, so no extra “it” is needed.'}
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Who was that on the phone?
                - It was {{1}} {{2}} {{3}} {{4}} {{5}} after.
            options: [who, I am, the neighbor, looking, cat, whose]
            solutions:
              - {answerKey: [2, 5, 4, 1, 3], explanation: '“Whose” shows that the cat belongs to the neighbor, and it comes directly before “cat”.'}
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Why are you going back to the store?
                - The headphones {{1}} {{2}} {{3}} {{4}} {{5}} working.
            options: [that, I, them, bought, have stopped, there]
            solutions:
              - {answerKey: [0, 1, 3, 5, 4], explanation: '“That I bought there” describes the headphones. The object is not repeated, so “them” is spare.'}
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - What's in this photo?
                - That's {{1}} {{2}} {{3}} {{4}} {{5}}.
            options: [which, grew, up, the village, my father, where]
            solutions:
              - {answerKey: [3, 5, 4, 1, 2], explanation: “Where” introduces what happened in a place. “Which” would need the preposition “in”.}
