kind: test
format: topical
exam: toefl
section: speaking
title: Repeat at the ice rink
description: Hold longer and longer sentences in your memory.
topic: Work
tier: basic
releaseDay: 9
sections:
  - section: speaking
    instructions: You will hear each sentence once. Repeat it exactly.
    durationSeconds: 180
    parts:
      - instructions: You are training to work at an ice rink. Repeat what your trainer says.
        questions:
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat exactly what you hear.
            respSec: 8
            referenceText: You can rent your skates at this counter.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat exactly what you hear.
            respSec: 8
            referenceText: Make sure the laces are tied tightly.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat exactly what you hear.
            respSec: 10
            referenceText: Everyone on the ice must move in the same direction.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat exactly what you hear.
            respSec: 10
            referenceText: Beginners are welcome to hold on to the railing.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat exactly what you hear.
            respSec: 12
            referenceText: When you hear the bell, please leave the rink so that we can smooth the surface again.
