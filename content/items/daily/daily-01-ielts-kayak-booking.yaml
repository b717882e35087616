kind: test
format: topical
exam: ielts
section: listening
title: Booking a kayak trip
description: Fill in a form while the details keep changing.
topic: Travel
tier: basic
releaseDay: 1
sections:
  - section: listening
    instructions: Read the questions first, and answer as you listen.
    durationSeconds: 180
    parts:
      - instructions: A woman phones a kayak centre.
        previewSeconds: 20
        audio:
          voices: {Assistant: male_1, Caller: female_1}
          lines:
            - {speaker: Assistant, text: 'Good afternoon, this is the kayak centre.'}
            - {speaker: Caller, text: Hello. I'd like to book a trip for two on Saturday. We were hoping to see the caves.}
            - {speaker: Assistant, text: I'm afraid the tide will be too high for the caves. I can offer you the harbour or the island.}
            - {speaker: Caller, text: 'We''ve already walked round the harbour, so let''s take the other one. Does it leave at nine?'}
            - {speaker: Assistant, text: 'It did in the summer, but now it''s ten thirty. You''ll be back by one.'}
            - {speaker: Caller, text: 'Lovely. And how much is it?'}
            - {speaker: Assistant, text: 'It''s forty pounds each in single kayaks, or thirty-two each if you share a double.'}
            - {speaker: Caller, text: 'We''ll share. Do we need to bring waterproof jackets?'}
            - {speaker: Assistant, text: 'No, we provide those. Just bring a towel, because everybody gets a little wet.'}
        questions:
          - type: cloze
            taskType: form_completion
            prompt: Complete the form.
            wordLimit: 1
            allowsNumber: true
            body:
              style: form
              title: Saturday kayak booking
              rows:
                - [Trip to, 'the {{1}}']
                - [Price per person, '£{{2}}']
                - [Customers bring, 'a {{3}}']
            solutions:
              - {acceptedText: island, explanation: 'The caves are ruled out by the tide, and she has seen the harbour, so “the other one” is the island.', evidence: I can offer you the harbour or the island.}
              - {acceptedText: '32', explanation: 'She decides to share, so the price for single kayaks does not apply.', evidence: thirty-two each if you share a double}
              - {acceptedText: towel, explanation: Jackets are provided by the centre., evidence: Just bring a towel}
