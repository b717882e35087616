kind: test
format: topical
exam: gre
section: verbal
title: Lives on paper
description: Find the clue in three sentences about memoirs and biography.
topic: History
tier: basic
releaseDay: 18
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
                - 'The book is less a biography than a {{1}}: its subject''s every failure is blamed on others, and even his cruelties are presented as a kind of rigor.'
            options: [confession, hagiography, parody, diatribe, chronology]
            solutions:
              - {answerKey: [1], explanation: A life story that treats its subject as a saint is a hagiography. A diatribe would attack him.}
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - For a man who claimed to be indifferent to posterity, he was remarkably {{1}} in preserving his papers, filing copies of even his briefest notes.
            options: [assiduous, belated, negligent, remiss, sedulous, furtive]
            solutions:
              - {answerKey: [0, 4], explanation: 'Filing every note shows persistent care: assiduous or sedulous. Being remiss would not be remarkable in an indifferent man.'}
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - Because the memoirist is so {{1}} about her small faults, readers are inclined to trust her; yet these disarming admissions serve to {{2}} attention from a graver matter, on which she remains entirely {{3}}.
            blanks:
              - options: [forthright, defensive, ignorant]
              - options: [solicit, derive, deflect]
              - options: [mute, voluble, contrite]
            solutions:
              - {answerKey: [0, 2, 0], explanation: '“Admissions” shows that she is forthright. “Yet” reveals their purpose: to deflect attention from something she does not mention at all.'}
