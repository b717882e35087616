kind: test
format: topical
exam: toefl
section: speaking
title: Repeat after the gardener
description: Hold longer and longer sentences in your memory.
topic: Nature
tier: basic
releaseDay: 9
sections:
  - section: speaking
    instructions: You will hear each sentence once. Repeat it exactly.
    durationSeconds: 180
    parts:
      - instructions: You are learning to welcome visitors to a botanical garden. Repeat what your trainer says.
        questions:
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat exactly what you hear.
            respSec: 8
            referenceText: The greenhouse is just beyond the pond.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat exactly what you hear.
            respSec: 8
            referenceText: Please stay on the path during your visit.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat exactly what you hear.
            respSec: 10
            referenceText: The plants in this room need warm air throughout the year.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat exactly what you hear.
            respSec: 10
            referenceText: You can borrow a folding chair at the main entrance.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat exactly what you hear.
            respSec: 12
            referenceText: If a butterfly lands on your clothing, wait quietly until it flies away.
