kind: test
format: topical
exam: ielts
section: listening
title: First shift at the cinema
description: Choose the right duties from a list full of near misses.
topic: Work
tier: basic
releaseDay: 23
sections:
  - section: listening
    instructions: Read the questions first, and answer as you listen.
    durationSeconds: 180
    parts:
      - instructions: A manager talks to new staff at a cinema.
        previewSeconds: 20
        audio:
          voices: {Manager: male_1}
          lines:
            - {speaker: Manager, text: 'Right, here''s what you''ll be doing this week. You may have expected to start on the ticket desk, but nearly everyone books online now, so one of us can cover that.'}
            - {speaker: Manager, text: 'I need you at the doors, showing people where their seats are.'}
            - {speaker: Manager, text: 'Between films, you''ll go along the rows and pick up any rubbish.'}
            - {speaker: Manager, text: 'You will be serving snacks later on, but not until you''ve done the hygiene course next month. And if anybody complains, don''t try to deal with it. Just call me.'}
            - {speaker: Manager, text: 'Now, the good news. You can see any film for free. It used to be weekdays only, but we''ve dropped that rule.'}
            - {speaker: Manager, text: 'All we ask is that you wait until it''s been showing for a fortnight. Friends, I''m afraid, pay the normal price.'}
        questions:
          - type: multi
            taskType: multiple_answers
            prompt: Which duties will the new staff have this week?
            selectionCount: 2
            options: [Selling tickets, Guiding customers, Serving food, Handling complaints, Clearing litter]
            solutions:
              - {answerKey: [1], explanation: Showing people to their seats is guiding them. Someone else covers the ticket desk., evidence: showing people where their seats are}
              - {answerKey: [4], explanation: “Litter” paraphrases “rubbish”. Serving snacks must wait until next month., evidence: you'll go along the rows and pick up any rubbish}
          - type: mcq
            taskType: multiple_choice
            prompt: What is the rule about free tickets for staff?
            options: [They can be shared with a friend., They can be used only on weekdays., They exclude the newest films.]
            solutions:
              - {answerKey: [2], explanation: Staff must wait two weeks. The weekday rule has been dropped., evidence: wait until it's been showing for a fortnight}
