kind: test
format: topical
exam: toefl
section: listening
title: The sounds that movies fake
description: Catch the main idea and the examples in a film class.
topic: Arts
tier: basic
releaseDay: 6
sections:
  - section: listening
    instructions: Listen, then answer the questions.
    durationSeconds: 180
    parts:
      - instructions: Listen to a talk in a film class.
        audio:
          voices: {Professor: male_1}
          lines:
            - {speaker: Professor, text: 'When you watch an actor walk through snow, you probably assume that you''re hearing that actor''s feet. You''re usually not.'}
            - {speaker: Professor, text: 'Microphones on a set are aimed at the dialogue, so most small sounds are performed later, in a studio, by someone watching the picture. The craft is called Foley.'}
            - {speaker: Professor, text: 'Now, the real object doesn''t always make the most convincing sound. For snow, an artist might squeeze a leather pouch full of cornstarch.'}
            - {speaker: Professor, text: What matters is what the audience expects to hear.}
            - {speaker: Professor, text: 'And there''s a commercial benefit, too. When a movie is dubbed into another language, the original speech is removed, along with any noise recorded with it.'}
            - {speaker: Professor, text: 'Because Foley is on a separate track, every footstep survives.'}
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: What is the talk mainly about?
            options:
              - Choosing microphones for outdoor scenes
              - Training actors to move quietly
              - Translating dialogue accurately
              - Adding everyday sounds after filming
            respSec: 30
            solutions:
              - {answerKey: [3], explanation: Snow and dubbing both illustrate sounds that are performed afterward., evidence: 'most small sounds are performed later, in a studio'}
          - type: mcq
            taskType: academic_talk
            prompt: Why does the professor mention cornstarch?
            options:
              - To show that a substitute can be believable
              - To explain how artificial snow is made to look real
              - To describe a way to protect equipment
              - To show how studios save money
            respSec: 30
            solutions:
              - {answerKey: [0], explanation: 'The example supports the point that the real object is not always the most convincing. It concerns sound, not appearance.', evidence: the real object doesn't always make the most convincing sound}
          - type: mcq
            taskType: academic_talk
            prompt: How does Foley help when a movie is sold abroad?
            options:
              - It can be changed to suit local tastes.
              - It remains when the voices are replaced.
              - It hides mistakes in the translated dialogue.
              - It makes subtitles unnecessary.
            respSec: 30
            solutions:
              - {answerKey: [1], explanation: Dubbing removes the speech track but leaves the separate effects., evidence: 'Because Foley is on a separate track, every footstep survives.'}
