kind: test
format: topical
exam: ielts
section: listening
title: Why the milk is at the back
description: Complete notes from a lecture on shop design.
topic: Business
tier: basic
releaseDay: 37
sections:
  - section: listening
    instructions: Read the questions first, and answer as you listen.
    durationSeconds: 180
    parts:
      - instructions: You will hear part of a lecture on retailing.
        previewSeconds: 20
        audio:
          voices: {Lecturer: male_1}
          lines:
            - {speaker: Lecturer, text: 'Very little in a supermarket is placed by accident. You might expect the best bargains at the entrance, but many stores put flowers there, to suggest that everything inside is fresh.'}
            - {speaker: Lecturer, text: It's often said that milk is kept at the back to make you walk past other goods.}
            - {speaker: Lecturer, text: 'There may be some truth in that, but there''s a duller reason too. It has to stay cold, and the back is where the deliveries arrive.'}
            - {speaker: Lecturer, text: 'On the shelves, the most profitable brands sit at eye level. If you want the cheapest, don''t look up. They''re usually near the floor.'}
            - {speaker: Lecturer, text: 'And finally there''s the checkout, where small treats are waiting just as you''re tired of making sensible decisions.'}
        questions:
          - type: cloze
            taskType: note_completion
            prompt: Complete the notes.
            wordLimit: 1
            body:
              style: notes
              title: Supermarket layout
              lines:
                - Near the door, {{1}} give an impression of freshness.
                - Milk is stored close to where {{2}} come in.
                - Low-priced goods tend to be just above the {{3}}.
            solutions:
              - {acceptedText: flowers, explanation: 'Bargains are what you might expect, not what is there.', evidence: many stores put flowers there}
              - {acceptedText: deliveries, explanation: “Come in” paraphrases “arrive”., evidence: the back is where the deliveries arrive}
              - {acceptedText: floor, explanation: Eye level is for the most profitable brands., evidence: They're usually near the floor.}
