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
                - {speaker: Speaker, text: 'Have we booked a room for the debate?'}
            options: [We won it easily., Let me check the email., My room is rather small., I haven't read that book.]
            respSec: 20
            solutions:
              - {answerKey: [1], explanation: Someone who does not know can offer to find out. The replies about a book and a small room only repeat words., evidence: 'Have we booked a room for the debate?'}
          - type: mcq
            taskType: choose_a_response
            prompt: Choose the best response.
            audio:
              voices: {Speaker: male_1}
              lines:
                - {speaker: Speaker, text: 'Can I give you some money for driving me home?'}
            options: ['No, I wasn''t at home.', I drive every day., It was on my way., 'Sorry, I have none to lend.']
            respSec: 20
            solutions:
              - {answerKey: [2], explanation: The driver politely refuses the money by saying that the trip cost nothing extra., evidence: 'Can I give you some money for driving me home?'}
