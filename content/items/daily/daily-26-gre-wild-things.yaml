kind: test
format: topical
exam: gre
section: verbal
title: Sentences from the field
description: Use contrast and cause to complete three sentences on nature.
topic: Nature
tier: basic
releaseDay: 26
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
                - 'The desert''s apparent barrenness {{1}} a remarkable abundance: beneath the gravel lie millions of seeds, awaiting a single heavy rain.'
            options: [parallels, precludes, depletes, corroborates, belies]
            solutions:
              - {answerKey: [4], explanation: To belie is to give a false impression of something. “Precludes” would mean that the abundance could not exist.}
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - Once confined to a few ornamental ponds, the weed is now so {{1}} that it is hard to find a waterway in the province without it.
            options: [ephemeral, coveted, pernicious, pervasive, noxious, ubiquitous]
            solutions:
              - {answerKey: [3, 5], explanation: 'The clue concerns where the weed is found: everywhere. “Noxious” and “pernicious” describe harm, which the sentence does not mention.'}
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - The sloth's torpor was long regarded as a {{1}}, evidence that nature sometimes blunders. Biologists now see it as a {{2}} adaptation to a diet so {{3}} in energy that haste would be ruinous.
            blanks:
              - options: [defect, virtue, ruse]
              - options: [superfluous, maladroit, felicitous]
              - options: [rich, meager, concentrated]
            solutions:
              - {answerKey: [0, 2, 1], explanation: 'A blunder is a defect. “Now” reverses that judgment, so the adaptation is felicitous, or well suited, to food that supplies little energy.'}
