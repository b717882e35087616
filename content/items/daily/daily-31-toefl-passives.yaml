kind: test
format: topical
exam: toefl
section: writing
title: Getting things done
description: Build four replies in which the action matters more than the actor.
topic: Daily life
tier: basic
releaseDay: 31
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
                - Why can't we use the elevator?
                - It {{1}} {{2}} {{3}} {{4}} {{5}} engineer.
            options: [being, by, inspecting, is, a safety, inspected]
            solutions:
              - {answerKey: [3, 0, 5, 1, 4], explanation: An action in progress takes “is being” and a past participle in the passive.}
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Your phone looks as good as new.
                - I went to the mall {{1}} {{2}} {{3}} {{4}} {{5}}.
            options: [replacing, have, to, replaced, screen, the]
            solutions:
              - {answerKey: [2, 1, 5, 4, 3], explanation: 'To have something done means that another person does it for you: “have the screen replaced”.'}
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Do you know who won the photo contest?
                - The results {{1}} {{2}} {{3}} {{4}} {{5}} week.
            options: [won't, be, next, announced, announce, until]
            solutions:
              - {answerKey: [0, 1, 3, 5, 2], explanation: 'A future passive uses “be” and a past participle. With a negative, “until” gives the earliest time.'}
          - type: ordering
            taskType: build_a_sentence
            prompt: Put the words in order to make a reply.
            body:
              style: text
              lines:
                - Why are you waiting out here?
                - We were {{1}} {{2}} {{3}} {{4}} {{5}} dries.
            options: [during, while, to stay, asked, outside, the floor]
            solutions:
              - {answerKey: [3, 2, 4, 1, 5], explanation: '“Were asked” is followed by an infinitive. “While” introduces a clause, which “during” cannot do.'}
