kind: test
format: topical
exam: toefl
section: listening
title: A change of plan for stargazers
description: Catch what has and has not changed in an announcement.
topic: Campus life
tier: basic
releaseDay: 12
sections:
  - section: listening
    instructions: Listen, then answer the questions.
    durationSeconds: 180
    parts:
      - instructions: Listen to an announcement at a club meeting.
        audio:
          voices: {Organizer: male_1}
          lines:
            - {speaker: Organizer, text: 'Before you go, a word about Friday''s stargazing trip. The forecast is for heavy clouds, so we''re going on Saturday instead.'}
            - {speaker: Organizer, text: The van still leaves from the science building at eight.}
            - {speaker: Organizer, text: 'If you can''t make the new date, please tell me tonight, because six people are on the waiting list.'}
            - {speaker: Organizer, text: The club supplies telescopes and hot drinks.}
            - {speaker: Organizer, text: 'But last time, a few of you came in T-shirts and spent the evening in the van. Let''s not repeat that.'}
        questions:
          - type: mcq
            taskType: announcement
            prompt: What has changed about the trip?
            options: [The departure time, The destination, The meeting place, The day]
            respSec: 20
            solutions:
              - {answerKey: [3], explanation: Clouds have moved the trip to Saturday. “Still” shows that the time and place are the same., evidence: we're going on Saturday instead}
          - type: mcq
            taskType: announcement
            prompt: Why should some students speak to the organizer tonight?
            options:
              - To reserve one of the telescopes
              - To volunteer as drivers
              - So that others can take their places
              - So that they can get their money back
            respSec: 20
            solutions:
              - {answerKey: [2], explanation: The waiting list is the reason for the hurry., evidence: because six people are on the waiting list}
          - type: mcq
            taskType: announcement
            prompt: What does the speaker mean by “Let's not repeat that”?
            options:
              - The van will be locked this time.
              - The story should be kept private.
              - Students should wear club T-shirts.
              - Students should dress warmly.
            respSec: 20
            solutions:
              - {answerKey: [3], explanation: People in T-shirts stayed in the van because they were cold., evidence: a few of you came in T-shirts and spent the evening in the van}
