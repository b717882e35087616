kind: test
format: topical
exam: ielts
section: listening
title: Seat, bunk or cabin?
description: Complete a table that compares three ways to travel overnight.
topic: Travel
tier: basic
releaseDay: 32
sections:
  - section: listening
    instructions: Read the questions first, and answer as you listen.
    durationSeconds: 180
    parts:
      - instructions: A traveller asks about a night train.
        previewSeconds: 20
        audio:
          voices: {Traveller: female_1, Clerk: male_1}
          lines:
            - {speaker: Traveller, text: 'Could you tell me the options on the night train to Port Ellis?'}
            - {speaker: Clerk, text: 'Of course. The cheapest is a reclining seat, at twenty-nine pounds. We''ve stopped giving out pillows, but you do get a blanket.'}
            - {speaker: Traveller, text: 'I''d rather lie down. What about a bunk?'}
            - {speaker: Clerk, text: 'That''s in a compartment for four, with a locker each. It can be as much as sixty-five. Which night are you travelling?'}
            - {speaker: Traveller, text: Wednesday.}
            - {speaker: Clerk, text: 'Then it''s fifty-four, because the higher fare is only for weekends.'}
            - {speaker: Traveller, text: 'And a private cabin?'}
            - {speaker: Clerk, text: 'Ninety. People expect a shower for that, and I''m afraid there isn''t one. But breakfast is brought to your door at no extra charge.'}
            - {speaker: Traveller, text: 'Tempting, but I''ll take the bunk.'}
        questions:
          - type: cloze
            taskType: table_completion
            prompt: Complete the table.
            wordLimit: 1
            allowsNumber: true
            body:
              style: table
              title: Wednesday night train
              rows:
                - [Ticket, Price, Includes]
                - [Seat, £29, 'a {{1}}']
                - [Bunk, '£{{2}}', a locker]
                - [Cabin, £90, '{{3}}']
            solutions:
              - {acceptedText: blanket, explanation: Pillows are no longer provided., evidence: you do get a blanket}
              - {acceptedText: '54', explanation: 'Sixty-five is the weekend fare, and she is travelling on a Wednesday.', evidence: Then it's fifty-four}
              - {acceptedText: breakfast, explanation: There is no shower. “At no extra charge” means that it is included., evidence: breakfast is brought to your door at no extra charge}
