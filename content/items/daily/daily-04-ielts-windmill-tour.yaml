kind: test
format: topical
exam: ielts
section: listening
title: Before the windmill tour
description: Pick out what is true today from a guide's welcome.
topic: History
tier: basic
releaseDay: 4
sections:
  - section: listening
    instructions: Read the questions first, and answer as you listen.
    durationSeconds: 180
    parts:
      - instructions: A guide welcomes visitors to a windmill.
        previewSeconds: 20
        audio:
          voices: {Guide: male_1}
          lines:
            - {speaker: Guide, text: 'Welcome to Thornby Mill. Most visitors assume that it was built to grind corn, and a few have heard that it once cut timber.'}
            - {speaker: Guide, text: 'In fact, its job was to pump water off these fields, which would otherwise have been a marsh.'}
            - {speaker: Guide, text: 'It survived a fire and several terrible storms. What finally stopped the sails was the arrival of a diesel engine, which did the same work whatever the weather.'}
            - {speaker: Guide, text: 'Volunteers have spent eleven years restoring it, and you''re welcome to take photographs anywhere you like.'}
            - {speaker: Guide, text: 'We normally finish on the balcony, but it''s just been painted, so we''ll stay indoors today.'}
            - {speaker: Guide, text: 'You can still climb to the top floor. The steps are steep, so please come down backwards, as you would on a ladder.'}
        questions:
          - type: mcq
            taskType: multiple_choice
            prompt: What was the mill's original purpose?
            options: [Making flour, Sawing up wood, Draining land]
            solutions:
              - {answerKey: [2], explanation: Pumping water off fields is draining them. Corn and timber are visitors' mistaken ideas., evidence: its job was to pump water off these fields}
          - type: mcq
            taskType: multiple_choice
            prompt: Why did the mill stop working?
            options: [A fire damaged it., A machine replaced it., A storm broke its sails.]
            solutions:
              - {answerKey: [1], explanation: The mill survived the fire and the storms., evidence: What finally stopped the sails was the arrival of a diesel engine}
          - type: mcq
            taskType: multiple_choice
            prompt: What are visitors unable to do today?
            options: [Go out on the balcony, Climb to the highest floor, Take pictures indoors]
            solutions:
              - {answerKey: [0], explanation: Fresh paint has closed the balcony. The top floor and photographs are both allowed., evidence: 'it''s just been painted, so we''ll stay indoors today'}
