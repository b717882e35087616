kind: test
format: topical
exam: toefl
section: speaking
title: Repeat at the ferry terminal
description: Keep the small words and endings as the sentences grow.
topic: Travel
tier: basic
releaseDay: 21
sections:
  - section: speaking
    instructions: You will hear each sentence once. Repeat it exactly.
    durationSeconds: 180
    parts:
      - instructions: You are training to help passengers at a ferry terminal. Repeat what your trainer says.
        questions:
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat exactly what you hear.
            respSec: 8
            referenceText: The next ferry leaves in ten minutes.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat exactly what you hear.
            respSec: 8
            referenceText: Have your ticket ready at the gate.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat exactly what you hear.
            respSec: 10
            referenceText: Passengers with bicycles should board before the others.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat exactly what you hear.
            respSec: 10
            referenceText: Hot drinks and sandwiches are sold on the upper deck.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat exactly what you hear.
            respSec: 12
            referenceText: If the crossing is canceled because of the weather, we will refund your fare.
