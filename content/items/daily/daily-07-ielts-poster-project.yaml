kind: test
format: topical
exam: ielts
section: listening
title: Who does what on the poster
description: Match each task to a student as the plan changes.
topic: Education
tier: basic
releaseDay: 7
sections:
  - section: listening
    instructions: Read the questions first, and answer as you listen.
    durationSeconds: 180
    parts:
      - instructions: Two students plan a poster for their geography course.
        previewSeconds: 20
        audio:
          voices: {Nadia: female_1, Owen: male_1}
          lines:
            - {speaker: Nadia, text: 'The poster''s due on Friday, Owen. Shall I draw the map?'}
            - {speaker: Owen, text: 'I was going to offer, but you''ve got the better software.'}
            - {speaker: Nadia, text: 'Actually, my licence ran out yesterday. I''d have to do it by hand.'}
            - {speaker: Owen, text: 'Then leave it to me. I can use the computers in the library. What about interviewing the farmer?'}
            - {speaker: Nadia, text: 'I''ve arranged that for Tuesday. I could manage alone, but it''s hard to ask questions and take notes at the same time.'}
            - {speaker: Owen, text: 'I''m free on Tuesday, so I''ll come along. And we could write the summary together afterwards.'}
            - {speaker: Nadia, text: 'We tried writing together last term, and it took all night. I''ll do it.'}
            - {speaker: Owen, text: Fair enough. You're much better at keeping things short.}
        questions:
          - type: blank_choice
            taskType: matching_features
            prompt: Who will do each task?
            options: [Nadia, Owen, Both students]
            blanks:
              - {label: Drawing the map}
              - {label: Interviewing the farmer}
              - {label: Writing the summary}
            solutions:
              - {answerKey: [1], explanation: 'Nadia offers first, but her software licence has expired, so Owen takes over.', evidence: Then leave it to me.}
              - {answerKey: [2], explanation: Nadia arranged the interview and Owen decides to join her., evidence: 'I''m free on Tuesday, so I''ll come along.'}
              - {answerKey: [0], explanation: 'Owen suggests sharing the work, but Nadia turns that down.', evidence: 'We tried writing together last term, and it took all night. I''ll do it.'}
