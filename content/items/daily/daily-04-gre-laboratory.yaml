kind: test
format: topical
exam: gre
section: verbal
title: Words from the laboratory
description: Follow the logic of three sentences about scientific work.
topic: Science
tier: basic
releaseDay: 4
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
                - Far from being {{1}}, the instrument's errors recurred at the same hour each day, a regularity that eventually led the team to the building's heating system.
            options: [avoidable, conspicuous, systematic, instructive, haphazard]
            solutions:
              - {answerKey: [4], explanation: '“Far from” needs the opposite of regularity, which is haphazard. “Systematic” is what the errors actually were.'}
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The authors present their conclusion as {{1}}, to be revised or discarded as soon as a larger sample becomes available.
            options: [lucid, tentative, provisional, definitive, conclusive, heretical]
            solutions:
              - {answerKey: [1, 2], explanation: A conclusion that awaits revision is provisional or tentative. “Definitive” and “conclusive” match each other but contradict the second half.}
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - 'A theory that can accommodate any result may seem {{1}}, but that very flexibility is a {{2}}: because it forbids nothing, no observation can count as a real {{3}} of it.'
            blanks:
              - options: [parochial, invincible, cumbersome]
              - options: [safeguard, liability, rarity]
              - options: [cause, summary, test]
            solutions:
              - {answerKey: [1, 1, 2], explanation: 'Fitting every result looks like invincibility. “But” turns it into a liability, since a theory that rules nothing out cannot be put to a test.'}
