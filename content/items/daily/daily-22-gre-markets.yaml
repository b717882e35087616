kind: test
format: topical
exam: gre
section: verbal
title: Booms, busts and bankers
description: Complete three sentences from economic history.
topic: Business
tier: basic
releaseDay: 22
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
                - The bumper harvest proved a misfortune for growers, since the resulting {{1}} of plums drove prices below the cost of picking them.
            options: [glut, paucity, assortment, blight, surfeit, dearth]
            solutions:
              - {answerKey: [0, 4], explanation: A huge harvest and falling prices point to oversupply. A dearth or paucity would have raised prices.}
          - type: mcq
            taskType: text_completion
            prompt: Choose the entry that best completes the text.
            body:
              style: text
              lines:
                - The banker's warnings, ridiculed during the boom as the grumbling of a man who had outlived his era, came to seem {{1}} once the very failures he had described began to occur.
            options: [prescient, disingenuous, inscrutable, churlish, antiquated]
            solutions:
              - {answerKey: [0], explanation: He described the failures before they happened. “Antiquated” is how the warnings looked earlier.}
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - 'Long periods of stability can be {{1}}: the longer lenders go without suffering a loss, the more {{2}} they become, until they are making just the sort of loans that bring stability to an end.'
            blanks:
              - options: [self-defeating, self-perpetuating, self-evident]
              - options: [circumspect, complacent, despondent]
            solutions:
              - {answerKey: [0, 1], explanation: 'Stability brings about its own end, so it is self-defeating. The cause is complacency; circumspect lenders would avoid bad loans.'}
