kind: test
format: topical
exam: toefl
section: writing
title: If only I had known
description: Build four replies about things that did not happen.
topic: Daily life
tier: basic
releaseDay: 18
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
                - The concert sold out in an hour.
                - I wish {{1}} {{2}} {{3}} {{4}} {{5}} earlier.
            options: [had, tickets, have, our, we, bought]
            solutions:
              - {answerKey: [4, 0, 5, 3, 1], explanation: A wish about the past takes “had” and the past participle.}
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - I waited for you at the wrong entrance.
                - I {{1}} {{2}} {{3}} {{4}} {{5}} meet.
            options: [to, told you, should, where, telling, have]
            solutions:
              - {answerKey: [2, 5, 1, 3, 0], explanation: '“Should have” and a past participle express regret, and “where to meet” follows the person told.'}
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Why didn't you come to the picnic?
                - I would {{1}} {{2}} {{3}} {{4}} {{5}} working.
            options: [hadn't, wouldn't, been, I, if, have come]
            solutions:
              - {answerKey: [5, 4, 3, 0, 2], explanation: 'The “if” clause about an unreal past uses “hadn''t been”, not “wouldn''t”.'}
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Omar never answered my email.
                - He might {{1}} {{2}} {{3}} {{4}} {{5}} reply.
            options: [busy, enough, been, to, too, have]
            solutions:
              - {answerKey: [5, 2, 4, 0, 3], explanation: '“Might have been” guesses about the past, and “too busy to” explains why something did not happen.'}
