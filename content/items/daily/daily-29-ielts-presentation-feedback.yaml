kind: test
format: topical
exam: ielts
section: listening
title: A tutor's verdict
description: Listen for opinions in a talk about a presentation.
topic: Education
tier: basic
releaseDay: 29
sections:
  - section: listening
    instructions: Read the questions first, and answer as you listen.
    durationSeconds: 180
    parts:
      - instructions: A student discusses a practice presentation with her tutor.
        previewSeconds: 20
        audio:
          voices: {Tutor: male_1, Farah: female_1}
          lines:
            - {speaker: Tutor, text: 'So, Farah, how did you feel the practice talk went?'}
            - {speaker: Farah, text: 'I was sure I''d run out of time, so I couldn''t believe it when I finished two minutes early. And I knew there''d be hard questions.'}
            - {speaker: Tutor, text: You handled those well. But what really stood out was the opening. Passing round that broken phone got everyone's attention.}
            - {speaker: Farah, text: Thanks. I wondered if my slides were too plain.}
            - {speaker: Tutor, text: They did the job. My only concern is that all your recycling figures are ten years old.}
            - {speaker: Farah, text: 'I did find newer ones, but they only covered one city. Should I cut that section?'}
            - {speaker: Tutor, text: 'No, it''s central to your argument. Use the city figures, and just explain their limits.'}
        questions:
          - type: mcq
            taskType: multiple_choice
            prompt: What surprised Farah about her talk?
            options: [How hard the questions were, How short it was, How nervous she felt]
            solutions:
              - {answerKey: [1], explanation: 'She expected to overrun, and she expected the difficult questions.', evidence: I couldn't believe it when I finished two minutes early}
          - type: mcq
            taskType: multiple_choice
            prompt: What impressed the tutor most?
            options: [Her answers to questions, The design of her slides, Her use of an object]
            solutions:
              - {answerKey: [2], explanation: 'He praises her answers, but “what really stood out” introduces something better.', evidence: Passing round that broken phone got everyone's attention.}
          - type: mcq
            taskType: multiple_choice
            prompt: What does the tutor advise her to do?
            options: [Include more recent data, Compare several cities, Remove one of the sections]
            solutions:
              - {answerKey: [0], explanation: The city figures are the newer ones. He rejects cutting the section., evidence: 'Use the city figures, and just explain their limits.'}
