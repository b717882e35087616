kind: test
format: topical
exam: gre
section: verbal
title: A question of temperament
description: Choose exact words for three kinds of character.
topic: Society
tier: basic
releaseDay: 34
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
                - The captain received the news of the leak with such {{1}} that several passengers, watching her finish her tea, concluded that it must be a drill.
            options: [equanimity, consternation, trepidation, asperity, alacrity]
            solutions:
              - {answerKey: [0], explanation: 'Calmly finishing her tea shows equanimity. Alacrity, or eager speed, would have suggested a real emergency.'}
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - The patron was notoriously {{1}}, showering a painter with commissions one month and forgetting his name the next.
            options: [capricious, vindictive, fickle, discerning, munificent, bountiful]
            solutions:
              - {answerKey: [0, 2], explanation: The clue is the sudden change. “Munificent” and “bountiful” fit only the first month.}
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - '{{1}} toward his superiors and {{2}} toward his clerks, the undersecretary seemed to believe that every humiliation he swallowed upstairs had to be passed on below.'
            blanks:
              - options: [Aloof, Obsequious, Insolent]
              - options: [deferential, solicitous, imperious]
            solutions:
              - {answerKey: [1, 2], explanation: 'He accepts humiliation from above, so he is obsequious there. He inflicts it on those below, so he is imperious with them.'}
