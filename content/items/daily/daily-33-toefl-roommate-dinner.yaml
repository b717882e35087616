kind: test
format: topical
exam: toefl
section: listening
title: One guest too many
description: Follow two roommates as they rescue a dinner plan.
topic: Daily life
tier: basic
releaseDay: 33
sections:
  - section: listening
    instructions: Listen, then answer the questions.
    durationSeconds: 180
    parts:
      - instructions: Listen to a conversation between two roommates.
        audio:
          voices: {Woman: female_1, Man: male_1}
          lines:
            - {speaker: Woman, text: 'That smells great. Oh, by the way, I told Carmen she could bring her cousin tonight.'}
            - {speaker: Man, text: No problem. I made enough chicken stew to feed the whole building.}
            - {speaker: Woman, text: 'Right. The thing is, he doesn''t eat meat.'}
            - {speaker: Man, text: Now you tell me. They'll be here in forty minutes.}
            - {speaker: Woman, text: Sorry. I could order something from the Thai place.}
            - {speaker: Man, text: 'On a Saturday? It wouldn''t get here until nine. Do we still have those mushrooms?'}
            - {speaker: Woman, text: 'Yes, and half a box of pasta. But I finished the cream this morning.'}
            - {speaker: Man, text: I can't make the sauce without it. The corner store's open until seven.}
            - {speaker: Woman, text: I'll get my coat.}
        questions:
          - type: mcq
            taskType: conversation
            prompt: What is the problem?
            options:
              - The man has burned the dinner.
              - There is too little stew for everyone.
              - A guest cannot eat the main dish.
              - The guests are going to arrive late.
            respSec: 20
            solutions:
              - {answerKey: [2], explanation: 'There is plenty of stew, but it contains chicken.', evidence: he doesn't eat meat}
          - type: mcq
            taskType: conversation
            prompt: What does the man mean by “Now you tell me”?
            options:
              - He wants to hear her suggestion.
              - He did not hear her the first time.
              - He wishes he had known sooner.
              - He is finally ready to listen.
            respSec: 20
            solutions:
              - {answerKey: [2], explanation: The phrase is a complaint about news that has come too late., evidence: Now you tell me. They'll be here in forty minutes.}
          - type: mcq
            taskType: conversation
            prompt: What will the woman most likely do next?
            options: [Start cooking the pasta, Pick up some Thai food, Go to meet Carmen, Go out to buy cream]
            respSec: 20
            solutions:
              - {answerKey: [3], explanation: She gets her coat just after hearing that the store is still open., evidence: I'll get my coat.}
