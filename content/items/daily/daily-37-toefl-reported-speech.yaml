kind: test
format: topical
exam: toefl
section: writing
title: Passing on the message
description: Build four replies that report what someone said.
topic: Work
tier: basic
releaseDay: 37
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
                - What did the manager say about Friday?
                - She asked {{1}} {{2}} {{3}} {{4}} {{5}} shift.
            options: [could, to, an extra, anyone, whether, work]
            solutions:
              - {answerKey: [4, 3, 0, 5, 2], explanation: A reported yes-or-no question uses “whether” and statement order.}
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Did the technician fix your laptop?
                - No, he {{1}} {{2}} {{3}} {{4}} {{5}} one.
            options: [advised, a new, buying, to, buy, me]
            solutions:
              - {answerKey: [0, 5, 3, 4, 1], explanation: “Advise” takes a person and then an infinitive.}
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Why is Kenji looking so embarrassed?
                - He admitted {{1}} {{2}} {{3}} {{4}} {{5}} meeting.
            options: [he, forget, that, had, forgotten, about the]
            solutions:
              - {answerKey: [2, 0, 3, 4, 5], explanation: 'The forgetting came before the admitting, so it takes “had” and the past participle.'}
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Did the client have any questions?
                - She wondered {{1}} {{2}} {{3}} {{4}} {{5}} take.
            options: [the repairs, to, would, were going, long, how]
            solutions:
              - {answerKey: [5, 4, 0, 3, 1], explanation: 'In a reported question, “how long” is followed by the subject and then the verb.'}
