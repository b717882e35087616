kind: test
format: topical
exam: ielts
section: listening
title: What a camel's hump is for
description: Complete lecture notes that correct a popular belief.
topic: Nature
tier: basic
releaseDay: 11
sections:
  - section: listening
    instructions: Read the questions first, and answer as you listen.
    durationSeconds: 180
    parts:
      - instructions: You will hear part of a lecture on desert animals.
        previewSeconds: 20
        audio:
          voices: {Lecturer: male_1}
          lines:
            - {speaker: Lecturer, text: 'Children are often told that a camel''s hump is full of water. It''s actually a store of fat, which the animal lives on when food is scarce.'}
            - {speaker: Lecturer, text: The camel's real talent lies in not losing water in the first place.}
            - {speaker: Lecturer, text: 'We humans sweat as soon as we begin to overheat. A thirsty camel, by contrast, lets its temperature climb by as much as six degrees during the day, and then cools down at night.'}
            - {speaker: Lecturer, text: 'Even its breathing is economical. Air leaves the lungs full of moisture, but a good deal of that is recovered in the nose before it can escape.'}
            - {speaker: Lecturer, text: 'And you might think a thick coat would be a burden, but it helps to keep the sun''s heat away from the skin.'}
        questions:
          - type: cloze
            taskType: note_completion
            prompt: Complete the notes.
            wordLimit: 1
            body:
              style: notes
              title: How camels survive
              lines:
                - The hump contains {{1}}.
                - A daily rise in {{2}} reduces the need to sweat.
                - Water from the breath is saved in the {{3}}.
            solutions:
              - {acceptedText: fat, explanation: Water is the popular belief that the lecturer corrects., evidence: It's actually a store of fat}
              - {acceptedText: temperature, explanation: “A rise” paraphrases “climb”., evidence: lets its temperature climb by as much as six degrees}
              - {acceptedText: nose, explanation: The moisture comes from the lungs but is saved later on its way out., evidence: a good deal of that is recovered in the nose}
