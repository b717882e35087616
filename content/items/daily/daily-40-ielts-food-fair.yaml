kind: test
format: topical
exam: ielts
section: listening
title: What's new at the food fair
description: Match three events to what has changed about them.
topic: Daily life
tier: basic
releaseDay: 40
sections:
  - section: listening
    instructions: Read the questions first, and answer as you listen.
    durationSeconds: 180
    parts:
      - instructions: You will hear a local radio announcement.
        previewSeconds: 20
        audio:
          voices: {Presenter: male_1}
          lines:
            - {speaker: Presenter, text: 'The Hexley Food Fair is back this weekend, with a few changes.'}
            - {speaker: Presenter, text: 'The bread workshop was so popular last year that there was talk of moving it to the town hall. In the end it''s staying in the school, but you can no longer just turn up. You''ll have to reserve a place online.'}
            - {speaker: Presenter, text: 'The cheese tasting is at its usual time of two o''clock. It used to cost five pounds, but thanks to a local sponsor, you can leave your wallet at home.'}
            - {speaker: Presenter, text: 'And then there''s the soup competition. The judges are the same, and so is the prize.'}
            - {speaker: Presenter, text: 'But after last year''s rain, don''t look for it in the square. It''ll be inside the old railway station.'}
        questions:
          - type: blank_choice
            taskType: matching_features
            prompt: What has changed about each event?
            options:
              - It is now free.
              - It has a bigger prize.
              - It has a new location.
              - It must be booked.
              - It starts at a different time.
            blanks:
              - {label: Bread workshop}
              - {label: Cheese tasting}
              - {label: Soup competition}
            solutions:
              - {answerKey: [3], explanation: A move was discussed but did not happen. Reserving a place is the change., evidence: You'll have to reserve a place online.}
              - {answerKey: [0], explanation: Leaving your wallet at home means that there is nothing to pay., evidence: you can leave your wallet at home}
              - {answerKey: [2], explanation: 'The prize is the same, but the event has moved indoors.', evidence: It'll be inside the old railway station.}
