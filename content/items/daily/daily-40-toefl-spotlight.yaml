kind: test
format: topical
exam: toefl
section: listening
title: Nobody noticed your shirt
description: Understand an experiment from a psychology class.
topic: Society
tier: basic
releaseDay: 40
sections:
  - section: listening
    instructions: Listen, then answer the questions.
    durationSeconds: 180
    parts:
      - instructions: Listen to a talk in a psychology class.
        audio:
          voices: {Professor: male_1}
          lines:
            - {speaker: Professor, text: 'Have you ever spilled coffee on yourself and felt that everyone was staring?'}
            - {speaker: Professor, text: 'In one well-known study, students had to put on an embarrassing T-shirt and walk into a room where others were working.'}
            - {speaker: Professor, text: 'Afterward, they guessed that about half the people had noticed the shirt. The true figure was closer to a quarter.'}
            - {speaker: Professor, text: We call this the spotlight effect. And it isn't really vanity.}
            - {speaker: Professor, text: 'We start from our own experience, in which the shirt is enormously important, and then we fail to adjust enough for other people''s point of view.'}
            - {speaker: Professor, text: 'They, of course, are busy worrying about their own shirts.'}
            - {speaker: Professor, text: You might keep that in mind when you give your presentations next week.}
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: What did the study find?
            options:
              - People quickly forget embarrassing events.
              - People work less well when someone interrupts them.
              - People judge strangers by their clothing.
              - People overestimate how much they are noticed.
            respSec: 30
            solutions:
              - {answerKey: [3], explanation: The students' guess was about twice the true figure., evidence: The true figure was closer to a quarter.}
          - type: mcq
            taskType: academic_talk
            prompt: According to the professor, what causes the effect?
            options:
              - Having too high an opinion of one's appearance
              - Relying too much on one's own viewpoint
              - Being unfamiliar with a group
              - Remembering criticism from the past
            respSec: 30
            solutions:
              - {answerKey: [1], explanation: The professor rejects vanity and points to a failure to adjust., evidence: we fail to adjust enough for other people's point of view}
          - type: mcq
            taskType: academic_talk
            prompt: Why does the professor mention the presentations?
            options:
              - To advise students to dress well
              - To suggest a topic for them
              - To reassure the students
              - To announce a change of date
            respSec: 30
            solutions:
              - {answerKey: [2], explanation: 'If listeners notice less than we think, small mistakes need not worry a speaker.', evidence: You might keep that in mind when you give your presentations next week.}
