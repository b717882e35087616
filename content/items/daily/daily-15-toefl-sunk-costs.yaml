kind: test
format: topical
exam: toefl
section: listening
title: Should you stay for the ending?
description: Follow an economist's example to the idea behind it.
topic: Business
tier: basic
releaseDay: 15
sections:
  - section: listening
    instructions: Listen, then answer the questions.
    durationSeconds: 180
    parts:
      - instructions: Listen to a talk in an economics class.
        audio:
          voices: {Professor: male_1}
          lines:
            - {speaker: Professor, text: 'Suppose you pay forty dollars to see a play, and by intermission you''re bored stiff. Do you stay? Many people do, so as not to waste the money.'}
            - {speaker: Professor, text: But the money is gone either way. It's what we call a sunk cost. The only thing left to decide is how to spend the next hour.}
            - {speaker: Professor, text: Companies make the same error on a larger scale. They keep funding a failing product because they've already spent millions on it.}
            - {speaker: Professor, text: 'Why? Well, partly because stopping means admitting that the original decision was wrong.'}
            - {speaker: Professor, text: That's why some firms hand the review of a project to a manager who had no part in launching it.}
            - {speaker: Professor, text: 'That person may know less about it, but has nothing to defend.'}
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: What is the talk mainly about?
            options:
              - Predicting which projects will fail
              - Letting past spending drive a decision
              - Setting the right price for a new product
              - Measuring the value of free time
            respSec: 30
            solutions:
              - {answerKey: [1], explanation: The play and the product are both cases of continuing because of money already spent., evidence: It's what we call a sunk cost.}
          - type: mcq
            taskType: academic_talk
            prompt: What would the professor advise the bored theatergoer to consider?
            options:
              - The chance of obtaining a partial refund
              - The best use of the remaining time
              - The original price of the ticket
              - The feelings of the performers
            respSec: 30
            solutions:
              - {answerKey: [1], explanation: 'The ticket money cannot be recovered, so only the coming hour matters.', evidence: The only thing left to decide is how to spend the next hour.}
          - type: mcq
            taskType: academic_talk
            prompt: Why might a new manager review a project better?
            options:
              - They control a larger budget.
              - They can reach a decision faster.
              - They have more technical knowledge.
              - Their pride is not at stake.
            respSec: 30
            solutions:
              - {answerKey: [3], explanation: The newcomer may know less but does not have to admit a mistake., evidence: 'That person may know less about it, but has nothing to defend.'}
