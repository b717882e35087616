kind: test
format: topical
exam: ielts
section: listening
title: Giving away a sofa
description: Catch a spelled name, a day and a number on the phone.
topic: Daily life
tier: basic
releaseDay: 19
sections:
  - section: listening
    instructions: Read the questions first, and answer as you listen.
    durationSeconds: 180
    parts:
      - instructions: A man phones a charity that collects used furniture.
        previewSeconds: 20
        audio:
          voices: {Assistant: female_1, Caller: male_1}
          lines:
            - {speaker: Assistant, text: 'Second Home Furniture, how can I help?'}
            - {speaker: Caller, text: 'Hello, I''ve got a sofa to give away. Could you collect it?'}
            - {speaker: Assistant, text: 'Certainly. Can I take your surname?'}
            - {speaker: Caller, text: It's Marlowe. That's M-A-R-L-O-W-E.}
            - {speaker: Assistant, text: 'Thank you. And the address?'}
            - {speaker: Caller, text: 'Sixty Station Road. Oh, wait, the sofa''s in my mother''s garage, so you''d better come to her house. That''s number forty-eight, in the same road.'}
            - {speaker: Assistant, text: 'Our van is in that area on Mondays and Thursdays. Would this Monday suit you?'}
            - {speaker: Caller, text: 'She has a hospital appointment then, and I''m going with her.'}
            - {speaker: Assistant, text: 'We''ll make it the other day, then. The driver will ring you half an hour before he arrives.'}
        questions:
          - type: cloze
            taskType: form_completion
            prompt: Complete the form.
            wordLimit: 1
            allowsNumber: true
            body:
              style: form
              title: Furniture collection
              rows:
                - [Surname, '{{1}}']
                - [Collect from, '{{2}} Station Road']
                - [Day, '{{3}}']
            solutions:
              - {acceptedText: Marlowe, explanation: The spelling ends in a silent E., evidence: That's M-A-R-L-O-W-E.}
              - {acceptedText: '48', explanation: 'He gives his own address first, then remembers where the sofa is.', evidence: 'That''s number forty-eight, in the same road.'}
              - {acceptedText: Thursday, explanation: 'Nobody will be at home on Monday, so they choose the van''s other day.', evidence: Our van is in that area on Mondays and Thursdays.}
