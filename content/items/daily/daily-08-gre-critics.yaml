kind: test
format: topical
exam: gre
section: verbal
title: What the critics said
description: Tell praise from blame in three sentences about the arts.
topic: Arts
tier: basic
releaseDay: 8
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
                - 'The sequel is not so much bad as {{1}}: every twist has been seen in a dozen earlier films.'
            options: [incoherent, hackneyed, muddled, protracted, trite, macabre]
            solutions:
              - {answerKey: [1, 4], explanation: 'Twists seen many times before are hackneyed or trite. “Incoherent” and “muddled” are a pair, but nothing says that the plot is confusing.'}
          - type: mcq
            taskType: text_completion
            prompt: Choose the entry that best completes the text.
            body:
              style: text
              lines:
                - The pianist's early recordings were all display, crowded with flourishes; the late ones, by contrast, are almost {{1}}, as if she had resolved to play no note that she could not justify.
            options: [exuberant, austere, derivative, slapdash, florid]
            solutions:
              - {answerKey: [1], explanation: The contrast with flourishes calls for severe simplicity. “Slapdash” conflicts with justifying every note.}
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - 'The review was a masterpiece of {{1}} malice: so courteous was its phrasing that the novelist, {{2}} its real import, wrote to thank the author.'
            blanks:
              - options: [inadvertent, veiled, unbridled]
              - options: [oblivious to, stung by, alert to]
            solutions:
              - {answerKey: [1, 0], explanation: 'Courtesy hid the malice, so it was veiled; malice cannot be inadvertent. Only someone who missed the meaning would send thanks because of that phrasing.'}
