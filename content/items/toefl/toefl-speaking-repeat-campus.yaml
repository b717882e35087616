kind: test
format: topical
exam: toefl
section: speaking
title: 'Listen and Repeat: campus jobs'
description: Train your ear and memory with two sets of sentences that grow longer as you go.
topic: Campus life
tier: basic
authoredOn: 2027-01-07
sections:
  - section: speaking
    instructions: You will hear each sentence once. Listen for its meaning and its groups of words, then say it exactly.
    durationSeconds: 480
    parts:
      - title: Listen and Repeat
        instructions: You are training to work in the campus mail room. Repeat each of your trainer's sentences exactly.
        questions:
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 8
            referenceText: The mail arrives twice every day.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 8
            referenceText: Large boxes go on the bottom shelf.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 10
            referenceText: Scan each label as soon as the package is delivered.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 10
            referenceText: Students will receive a message telling them where to come.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 10
            referenceText: Remember to ask them for a signature on the screen.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 12
            referenceText: If the name on a letter is not in the system, put it in the red tray.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 12
            referenceText: Anything that has not been collected within two weeks is returned to the sender.
      - title: Listen and Repeat
        instructions: You are learning to be an usher at the campus theater. Repeat each of your trainer's sentences exactly.
        questions:
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 8
            referenceText: The doors open at seven o'clock.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 8
            referenceText: Give one program to every guest.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 10
            referenceText: The steps on your left will take you up to the balcony.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 10
            referenceText: Coats and umbrellas can be left at the counter downstairs.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 10
            referenceText: There will be a short intermission after the first act.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 12
            referenceText: People who are late must wait outside until there is a pause in the performance.
          - type: speaking
            taskType: listen_and_repeat
            prompt: Listen, then repeat the sentence.
            respSec: 12
            referenceText: After the audience has gone, check under the seats for anything they left behind.
