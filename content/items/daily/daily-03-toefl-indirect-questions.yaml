kind: test
format: topical
exam: toefl
section: writing
title: Questions inside sentences
description: Build four replies that hide a question in a longer sentence.
topic: Campus life
tier: basic
releaseDay: 3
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
                - The guest lecture has been moved.
                - Do you {{1}} {{2}} {{3}} {{4}} {{5}} in?
            options: [know, which, will be, room, does, it]
            solutions:
              - {answerKey: [0, 1, 3, 5, 2], explanation: 'After “Do you know”, the subject comes before the verb: “which room it will be in”.'}
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - What did your adviser ask you?
                - She wanted {{1}} {{2}} {{3}} {{4}} {{5}} course.
            options: [why, the statistics, did, I, had dropped, to know]
            solutions:
              - {answerKey: [5, 0, 3, 4, 1], explanation: 'A reported question uses statement order and no “did”: “why I had dropped”.'}
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - I'm going to the bookstore this afternoon.
                - Could you {{1}} {{2}} {{3}} {{4}} {{5}}?
            options: [costs, how, the lab manual, does, much, find out]
            solutions:
              - {answerKey: [5, 1, 4, 2, 0], explanation: 'The inner question keeps statement order, so the verb is “costs” and “does” is not needed.'}
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Is Priya joining our study group?
                - I'm not {{1}} {{2}} {{3}} {{4}} {{5}} message.
            options: [my, sure, whether, seeing, has seen, she]
            solutions:
              - {answerKey: [1, 2, 5, 4, 0], explanation: '“Whether” introduces a yes-or-no question inside a statement, followed by subject and verb.'}
