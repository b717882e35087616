kind: test
format: topical
exam: toefl
section: listening
title: Replies that aren't yes or no
description: Recognize indirect answers to everyday questions.
topic: Daily life
tier: basic
releaseDay: 23
sections:
  - section: listening
    instructions: Listen to each line and choose the best response.
    durationSeconds: 180
    parts:
      - questions:
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            audio:
              voices: {Speaker: male_1}
              lines:
                - {speaker: Speaker, text: 'Are you coming to the gym with us tonight?'}
            options: [My paper's due at midnight., About an hour ago., It came this morning., They've gone there twice before.]
            respSec: 20
            solutions:
              - {answerKey: [0], explanation: Mentioning a deadline is an indirect way to say no., evidence: 'Are you coming to the gym with us tonight?'}
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            audio:
              voices: {Speaker: male_1}
              lines:
                - {speaker: Speaker, text: 'Should we print the handouts or just email them?'}
            options: [I handed mine in., 'Yes, I think we should.', They were very helpful to me., 'Isn''t the printer broken?']
            respSec: 20
            solutions:
              - {answerKey: [3], explanation: 'The question offers a choice, so “yes” does not answer it. Pointing to a broken printer chooses email.', evidence: 'Should we print the handouts or just email them?'}
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            audio:
              voices: {Speaker: male_1}
              lines:
                - {speaker: Speaker, text: 'Who''s in charge of booking the room?'}
            options: [It's a really good book., Let me check the list., There's room for twenty., There's no charge for it.]
            respSec: 20
            solutions:
              - {answerKey: [1], explanation: Someone who does not know can offer to find out. The other replies reuse a word in a different sense., evidence: 'Who''s in charge of booking the room?'}
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            audio:
              voices: {Speaker: male_1}
              lines:
                - {speaker: Speaker, text: I can't thank you enough for the ride.}
            options: ['No, I''ve never ridden one.', I think there's enough., It was on my way., 'Why can''t you?']
            respSec: 20
            solutions:
              - {answerKey: [2], explanation: 'The speaker is saying a warm thank-you, and the reply means that it was no trouble.', evidence: I can't thank you enough for the ride.}
