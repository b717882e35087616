kind: test
format: topical
exam: gre
section: verbal
title: Easy words, second meanings
description: Meet familiar words in the senses that the GRE prefers.
topic: Education
tier: basic
releaseDay: 14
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
                - 'Her endorsement of the plan was {{1}}: she praised its aims but attached so many conditions that its sponsors were unsure whether to count her as an ally.'
            options: [belated, unstinting, unsolicited, qualified, perfunctory]
            solutions:
              - {answerKey: [3], explanation: '“Qualified” can mean limited by reservations. “Perfunctory” would suggest too little attention, yet she set out many conditions.'}
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - Nothing the engineers tried could {{1}} the erosion, which continued to consume a meter of cliff every year.
            options: [gauge, arrest, precipitate, excuse, check, hasten]
            solutions:
              - {answerKey: [1, 4], explanation: 'Both “arrest” and “check” can mean to stop. The loss was measured, so “gauge” fails, and engineers would not try to hasten it.'}
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - The volunteers' enthusiasm, so conspicuous in the spring, began to {{1}} by August, and the director, who would {{2}} no slackening, drove away those who remained with her reprimands.
            blanks:
              - options: [mount, crystallize, flag]
              - options: [detect, brook, censure]
            solutions:
              - {answerKey: [2, 1], explanation: 'To flag is to weaken, and to brook is to tolerate. Her reprimands show that she both detected and censured the slackening.'}
