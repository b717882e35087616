kind: test
format: topical
exam: gre
section: verbal
title: Unintended consequences
description: Complete three sentences about plans that turned out otherwise.
topic: Technology
tier: basic
releaseDay: 38
sections:
  - section: verbal
    instructions: You can skip, flag and change answers.
    durationSeconds: 300
    parts:
      - questions:
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The software was supposed to {{1}} the need for paper records, yet distrustful staff now print every form twice.
            options: [accentuate, underscore, anticipate, obviate, eliminate, document]
            solutions:
              - {answerKey: [3, 4], explanation: “Yet” contrasts more printing with the aim of removing the need. “Underscore” and “accentuate” would give no contrast.}
          - type: mcq
            taskType: text_completion
            prompt: Choose the entry that best completes the text.
            body:
              style: text
              lines:
                - 'The discovery is usually described as {{1}}, but the label slights the chemist''s preparation: many others had seen the same residue and had simply washed it away.'
            options: [fraudulent, methodical, premature, serendipitous, seminal]
            solutions:
              - {answerKey: [3], explanation: A label that undervalues preparation must credit luck. “Seminal” concerns importance and takes nothing from the chemist.}
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - 'The regulation''s authors, determined to leave no room for evasion, made it extraordinarily {{1}}. The effect was {{2}}: each added clause supplied a new boundary for lawyers to {{3}}, and avoidance flourished as never before.'
            blanks:
              - options: [detailed, succinct, lenient]
              - options: [salutary, perverse, negligible]
              - options: [revere, overlook, exploit]
            solutions:
              - {answerKey: [0, 1, 2], explanation: 'Added clauses show that the rule was detailed. A result opposite to the aim is perverse, and avoidance grew because lawyers exploited each boundary.'}
