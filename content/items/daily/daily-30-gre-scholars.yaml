kind: test
format: topical
exam: gre
section: verbal
title: Quarrels among scholars
description: Complete three sentences about academic disputes.
topic: Education
tier: basic
releaseDay: 30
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
                - What began as a courteous difference over the dating of a manuscript grew so {{1}} that the two editors would no longer attend the same conference.
            options: [sporadic, recondite, abstruse, acrimonious, cordial, rancorous]
            solutions:
              - {answerKey: [3, 5], explanation: The contrast with “courteous” and the refusal to meet show bitterness. An abstruse or recondite dispute is merely hard to understand.}
          - type: mcq
            taskType: text_completion
            prompt: Choose the entry that best completes the text.
            body:
              style: text
              lines:
                - 'The argument is {{1}}: it has the cadence and apparatus of a proof, and only on a second reading does one notice that the conclusion has been assumed from the start.'
            options: [specious, artless, incontrovertible, desultory, cogent]
            solutions:
              - {answerKey: [0], explanation: Something that looks sound but is not is specious. “Desultory” and “artless” conflict with its polished appearance.}
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - It is the fate of successful {{1}} to become orthodoxies. The young linguists who once {{2}} their elders' dogmatism now guard their own doctrine with an equal {{3}} dissent.
            blanks:
              - options: [heresies, platitudes, compromises]
              - options: [overlooked, decried, emulated]
              - options: [appetite for, indifference to, intolerance of]
            solutions:
              - {answerKey: [0, 1, 2], explanation: 'The irony is a reversal: heresies turn into orthodoxies, and those who decried dogmatism become just as intolerant.'}
