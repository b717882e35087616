kind: test
format: topical
exam: toefl
section: listening
title: A bike that disappeared
description: Follow a short campus conversation and infer what happens next.
topic: Campus life
tier: basic
releaseDay: 0
sections:
  - section: listening
    instructions: Listen, then answer the questions.
    durationSeconds: 180
    parts:
      - instructions: Listen to a conversation between two students.
        audio:
          voices: {Man: male_1, Woman: female_1}
          lines:
            - {speaker: Man, text: 'I think somebody stole my bike. I locked it to the railing outside the chemistry building, and now it''s gone.'}
            - {speaker: Woman, text: 'The railing along the ramp? I wouldn''t call the police just yet.'}
            - {speaker: Man, text: 'Why not?'}
            - {speaker: Woman, text: Campus security removes anything that blocks wheelchair access. It happened to my roommate last month.}
            - {speaker: Man, text: 'Oh, no. I didn''t even think about that. All the racks were full, and I was late for a quiz. Is there a fine?'}
            - {speaker: Woman, text: Not the first time. But you have to prove that the bike is yours. She showed them her receipt.}
            - {speaker: Man, text: I bought mine at a yard sale. I never had a receipt.}
            - {speaker: Woman, text: A picture of you riding it would probably do.}
            - {speaker: Man, text: 'My brother took one last summer. I''ll text him now, and head over there after lunch.'}
        questions:
          - type: mcq
            taskType: conversation
            prompt: Why does the woman say, “I wouldn't call the police just yet”?
            options:
              - She fears that he will be fined.
              - She thinks the police will be too busy.
              - She doubts that the bike was stolen.
              - She wants to look for the bike herself.
            respSec: 20
            solutions:
              - {answerKey: [2], explanation: She goes on to explain that security probably took the bike away., evidence: Campus security removes anything that blocks wheelchair access.}
          - type: mcq
            taskType: conversation
            prompt: Why did the man leave his bike by the ramp?
            options: [No proper space was free., A friend had suggested it., His lock did not fit the racks., It seemed safer there.]
            respSec: 20
            solutions:
              - {answerKey: [0], explanation: He was in a hurry and could not find room in a rack., evidence: All the racks were full}
          - type: mcq
            taskType: conversation
            prompt: What will the man do first?
            options: [Go to the campus security office, Ask a relative for a photo, Talk to the woman's roommate, Search for his receipt]
            respSec: 20
            solutions:
              - {answerKey: [1], explanation: He will text his brother now. The visit to security comes after lunch., evidence: I'll text him now}
