kind: test
format: topical
exam: toefl
section: listening
title: The class is full
description: Work out what two speakers mean but do not quite say.
topic: Campus life
tier: basic
releaseDay: 20
sections:
  - section: listening
    instructions: Listen, then answer the questions.
    durationSeconds: 180
    parts:
      - instructions: Listen to a conversation at a campus arts center.
        audio:
          voices: {Student: female_1, Clerk: male_1}
          lines:
            - {speaker: Student, text: 'Hi. I tried to sign up for the Tuesday pottery class, but the website wouldn''t let me.'}
            - {speaker: Clerk, text: That one filled up in ten minutes. There's still room on Saturday at eight.}
            - {speaker: Student, text: 'Eight in the morning? I work until two on Friday nights.'}
            - {speaker: Clerk, text: 'Say no more. Have you done any pottery before?'}
            - {speaker: Student, text: Three years in high school. I really just want to use a wheel again.}
            - {speaker: Clerk, text: 'Then why take a class at all? A studio pass is half the price, and you can come in any afternoon.'}
            - {speaker: Student, text: 'I didn''t know that existed. Can I get one now?'}
            - {speaker: Clerk, text: You have to take a safety tour of the studio first. The next tour starts in five minutes.}
            - {speaker: Student, text: 'Well, my next lecture isn''t until three.'}
        questions:
          - type: mcq
            taskType: conversation
            prompt: Why does the woman mention her job?
            options:
              - To turn down a suggestion
              - To explain why she applied late
              - To show that she has experience
              - To ask for a lower price
            respSec: 20
            solutions:
              - {answerKey: [0], explanation: Working until two makes an early Saturday class unrealistic., evidence: I work until two on Friday nights.}
          - type: mcq
            taskType: conversation
            prompt: Why does the man recommend a studio pass?
            options:
              - All of the classes are full.
              - It includes a free tour.
              - She cannot afford to take a class.
              - She does not need instruction.
            respSec: 20
            solutions:
              - {answerKey: [3], explanation: He suggests it after hearing about her three years of experience. The Saturday class still has room., evidence: 'Then why take a class at all?'}
          - type: mcq
            taskType: conversation
            prompt: What will the woman probably do next?
            options: [Start using a wheel, Join a tour, Go to a lecture, Try the website again]
            respSec: 20
            solutions:
              - {answerKey: [1], explanation: 'By saying that her lecture is later, she means that she is free for the tour now.', evidence: my next lecture isn't until three}
