kind: test
format: topical
exam: toefl
section: listening
title: Finals week at the library
description: Pick out the purpose and the details of an announcement.
topic: Campus life
tier: basic
releaseDay: 36
sections:
  - section: listening
    instructions: Listen, then answer the questions.
    durationSeconds: 180
    parts:
      - instructions: Listen to an announcement in a university library.
        audio:
          voices: {Librarian: male_1}
          lines:
            - {speaker: Librarian, text: 'Attention, please. Starting Monday, the library will stay open all night for final exams.'}
            - {speaker: Librarian, text: 'After eleven, only the side entrance will be unlocked, and you''ll need your student card.'}
            - {speaker: Librarian, text: 'Seats will be in short supply, so please don''t use your belongings to hold one. If a desk is empty for thirty minutes, staff will clear it.'}
            - {speaker: Librarian, text: 'And although the café will close at its normal time, there will be free tea in the lobby.'}
        questions:
          - type: mcq
            taskType: announcement
            prompt: What is the main purpose of the announcement?
            options:
              - To advertise a new café
              - To explain arrangements for longer hours
              - To announce the dates of the final exams
              - To report that an entrance is being repaired
            respSec: 20
            solutions:
              - {answerKey: [1], explanation: 'The entrance, the seats and the tea all relate to staying open overnight.', evidence: the library will stay open all night for final exams}
          - type: mcq
            taskType: announcement
            prompt: What are students asked not to do?
            options:
              - Use the side entrance after eleven
              - Stay at one desk for a long time
              - Save seats while they are away
              - Bring drinks to their desks
            respSec: 20
            solutions:
              - {answerKey: [2], explanation: 'The thirty-minute limit applies to an empty desk, not to one that is in use.', evidence: please don't use your belongings to hold one}
          - type: mcq
            taskType: announcement
            prompt: What will stay the same next week?
            options: [The library's closing time, The rules for entering, The demand for seats, The café's schedule]
            respSec: 20
            solutions:
              - {answerKey: [3], explanation: “Its normal time” shows that the café's hours are not being extended., evidence: the café will close at its normal time}
