kind: test
format: topical
exam: gre
section: verbal
title: Reputations and reality
description: Three sentences in which people are not what they seem.
topic: Society
tier: basic
releaseDay: 0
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
                - 'The judge''s reputation for severity was largely {{1}}: a review of her sentences shows them to have been, if anything, milder than those of her colleagues.'
            options: [unwarranted, indelible, unrivaled, vindicated, self-imposed]
            solutions:
              - {answerKey: [0], explanation: 'Mild sentences mean the reputation had no basis, so it was unwarranted. “Vindicated” would need evidence of harshness.'}
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - Colleagues mistook the archivist's silence at meetings for {{1}}; in fact she followed every dispute keenly, and her private memoranda were so {{2}} that their targets, had they seen them, would have winced.
            blanks:
              - options: [indifference, cunning, resentment]
              - options: [cryptic, anodyne, trenchant]
            solutions:
              - {answerKey: [0, 2], explanation: '“In fact she followed every dispute keenly” corrects an impression of indifference. Writing that makes its targets wince is trenchant, or cutting; anodyne is the opposite.'}
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - Though he cultivated the image of a spendthrift, the impresario was privately so {{1}} that he reused envelopes.
            options: [miserly, extravagant, profligate, reclusive, parsimonious, fastidious]
            solutions:
              - {answerKey: [0, 4], explanation: 'Reusing envelopes contrasts with free spending, so he was parsimonious or miserly. “Profligate” and “extravagant” describe only the image.'}
