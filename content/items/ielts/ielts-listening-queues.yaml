kind: test
format: topical
exam: ielts
section: listening
title: 'Queues: complete lecture notes'
description: Take one-word notes from an uninterrupted lecture, as in Part 4.
topic: Business
tier: basic
authoredOn: 2027-01-07
sections:
  - section: listening
    title: Listening
    durationSeconds: 600
    parts:
      - title: The psychology of queues
        instructions: You will hear a lecture about how businesses manage queues.
        source: ielts-lecture-queues
        previewSeconds: 45
        questions:
          - type: cloze
            taskType: note_completion
            prompt: Complete the notes.
            wordLimit: 1
            body:
              style: notes
              title: Managing queues
              lines:
                - 'Queuing theory:'
                - first developed for the {{1}} industry
                - arrivals are random, so firms need some unused {{2}}
                - 'Making a wait feel shorter:'
                - one building is said to have ended complaints by fitting {{3}}
                - diners feel they have started once they are given a {{4}}
                - theme parks often overstate the waiting time
                - delayed passengers relax when they hear an {{5}}
                - 'The single line:'
                - satisfies people's strong desire for {{6}}
                - is avoided by supermarkets chiefly because of the {{7}} it needs
                - 'Other points:'
                - virtual queues make it difficult to forecast {{8}}
                - customers may see a queue as a sign of {{9}}
                - 'Homework:'
                - compare a {{10}} with the real waiting time
            solutions:
              - acceptedText: telephone|phone
                explanation: Shops and railways are only what “you might guess”.
                evidence: the problem came from the telephone industry
              - acceptedText: capacity
                explanation: “Unused” paraphrases “spare”.
                evidence: A certain amount of spare capacity isn't waste.
              - acceptedText: mirrors
                explanation: “Rather than” rejects faster motors; the owner put up mirrors.
                evidence: the owner put up mirrors in the lobby
              - acceptedText: menu
                explanation: The restaurant cannot offer a table yet, so it hands over a menu.
                evidence: will hand you a menu
              - acceptedText: explanation
                explanation: “Reason” has the same meaning, but only “explanation” can follow “an”.
                evidence: once the driver offers an explanation
              - acceptedText: fairness
                explanation: Boredom and uncertainty are named only to be ruled out.
                evidence: It's fairness.
              - acceptedText: space
                explanation: “Chiefly” matches “mainly”; the alarming look is the lesser reason.
                evidence: mainly because it takes up space
              - acceptedText: demand
                explanation: “Difficult to forecast” paraphrases “harder to predict”.
                evidence: which makes demand harder to predict
              - acceptedText: quality
                explanation: “A sign of” paraphrases “evidence of”.
                evidence: we treat it as evidence of quality
              - acceptedText: guess
                explanation: Students must guess the length of a wait and check it against the clock.
                evidence: compare that guess with the clock
