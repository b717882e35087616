kind: test
format: topical
exam: gre
section: verbal
title: The language of politics
description: Complete three sentences about deals, speeches and power.
topic: Society
tier: basic
releaseDay: 12
sections:
  - section: verbal
    instructions: You can skip, flag and change answers.
    durationSeconds: 300
    parts:
      - questions:
          - type: mcq
            taskType: text_completion
            prompt: Choose the entry that best completes the text.
            body:
              style: text
              lines:
                - Pressed to say whether she would raise taxes, the candidate {{1}}, offering a reply so carefully balanced that both camps claimed it as an endorsement.
            options: [capitulated, gloated, recanted, equivocated, fulminated]
            solutions:
              - {answerKey: [3], explanation: A reply that can be read both ways is an equivocation. To capitulate or recant she would have had to take a side.}
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The concessions were intended to {{1}} the rebellious provinces, but they were read as weakness and prompted fresh demands.
            options: [enumerate, conciliate, vanquish, placate, subjugate, bewilder]
            solutions:
              - {answerKey: [1, 3], explanation: 'Concessions aim to soothe, so “placate” and “conciliate” fit. “Subjugate” and “vanquish” describe force.'}
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - 'The council''s authority was largely {{1}}: it met in splendor and issued decrees, but these were routinely {{2}} by governors who knew that it had no means of {{3}} them.'
            blanks:
              - options: [clandestine, despotic, nominal]
              - options: [heeded, dreaded, flouted]
              - options: [repealing, enforcing, drafting]
            solutions:
              - {answerKey: [2, 2, 1], explanation: 'Splendor without power is nominal authority. Governors flouted, or openly ignored, decrees that could not be enforced.'}
