kind: test
format: topical
exam: gre
section: verbal
title: Contrast clues
description: Use words such as “although” and “despite” to predict a blank.
topic: Vocabulary
tier: basic
authoredOn: 2027-01-07
sections:
  - section: verbal
    title: Verbal Reasoning
    instructions: You can skip, flag and change answers within this section.
    durationSeconds: 480
    parts:
      - questions:
          - type: mcq
            taskType: text_completion
            prompt: Choose the word that best completes the text.
            body:
              style: text
              lines:
                - Although the medicine's benefits are {{1}}, lasting only an hour or two, its side effects can persist for days.
            options: [dubious, negligible, transitory, manifold, cumulative]
            solutions:
              - answerKey: [2]
                explanation: 'The phrase after the blank defines it: the benefits are brief. They may still be large, so “negligible” goes too far.'
          - type: mcq
            taskType: text_completion
            prompt: Choose the word that best completes the text.
            body:
              style: text
              lines:
                - The coach, {{1}} in victory, was surprisingly gracious in defeat.
            options: [humble, overbearing, subdued, courteous, generous]
            solutions:
              - answerKey: [1]
                explanation: “Surprisingly gracious” needs an unpleasant quality as its contrast.
          - type: mcq
            taskType: text_completion
            prompt: Choose the word that best completes the text.
            body:
              style: text
              lines:
                - Despite its {{1}} exterior, the chapel is decorated inside with gold leaf from floor to ceiling.
            options: [symmetrical, opulent, ancient, unadorned, imposing]
            solutions:
              - answerKey: [3]
                explanation: “Despite” opposes the outside to the rich interior, so the outside is plain.
          - type: mcq
            taskType: text_completion
            prompt: Choose the word that best completes the text.
            body:
              style: text
              lines:
                - Whereas the first edition was riddled with errors, the second is virtually {{1}}.
            options: [illegible, identical, unobtainable, anonymous, impeccable]
            solutions:
              - answerKey: [4]
                explanation: “Whereas” calls for the opposite of full of errors.
          - type: mcq
            taskType: text_completion
            prompt: Choose the word that best completes the text.
            body:
              style: text
              lines:
                - The proposal met with {{1}} from the very colleagues who had been expected to applaud it.
            options: [derision, relief, acclaim, approbation, curiosity]
            solutions:
              - answerKey: [0]
                explanation: “The very colleagues who had been expected to applaud” signals the reverse of applause.
          - type: mcq
            taskType: text_completion
            prompt: Choose the word that best completes the text.
            body:
              style: text
              lines:
                - For all his professed {{1}}, the philosopher was known to sulk for weeks over an unfavorable review.
            options: [pessimism, equanimity, erudition, ambition, sensitivity]
            solutions:
              - answerKey: [1]
                explanation: “For all” means despite. Sulking contradicts a claim to calmness, but would agree with sensitivity.
          - type: mcq
            taskType: text_completion
            prompt: Choose the word that best completes the text.
            body:
              style: text
              lines:
                - The island's soil looks {{1}}, yet it supports some of the most productive vineyards in the region.
            options: [fecund, moist, cultivated, barren, uniform]
            solutions:
              - answerKey: [3]
                explanation: “Yet” contrasts the look of the soil with its productivity. “Fecund” means fertile and gives no contrast.
          - type: mcq
            taskType: text_completion
            prompt: Choose the word that best completes the text.
            body:
              style: text
              lines:
                - Once {{1}} as a crank, the geologist lived to see her theory printed in every textbook.
            options: [consulted, recruited, lionized, emulated, dismissed]
            solutions:
              - answerKey: [4]
                explanation: A crank is not taken seriously, and “once” contrasts that with later acceptance.
