kind: test
format: topical
exam: toefl
section: reading
title: When shells were money
description: Read why a small shell made such a good currency.
topic: History
tier: basic
releaseDay: 10
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: Cowrie money
          paragraphs:
            - Few currencies have been used as widely or for as long as the cowrie, a small, glossy seashell. Gathered in great numbers in the Maldives, cowries circulated in parts of Asia and Africa for centuries. They were durable, similar in size, and nearly impossible to counterfeit. Because each shell was worth very little, they were also suited to everyday purchases for which even the smallest silver coin was too valuable.
            - Their value in West Africa, however, rested on distance. The shells had to travel thousands of miles from the Indian Ocean, and this journey kept the supply in check. In the nineteenth century, European merchants began shipping a related, cheaper species from the East African coast. Billions of shells arrived within a few decades, and prices measured in cowries soared. Eventually, carrying a large sum to a distant market could cost a substantial part of the sum itself. The shells had lost none of their physical virtues, but they were no longer scarce.
          glosses: [durable-adjective, scarce-adjective, counterfeit-verb, soar-verb]
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: What advantage did cowries have over silver coins?
            options:
              - They could be found in any region.
              - They kept their value for longer.
              - They could pay for very cheap goods.
              - They were lighter to carry in large sums.
            solutions:
              - {answerKey: [2], explanation: A low value for each shell made small purchases possible., evidence: suited to everyday purchases for which even the smallest silver coin was too valuable}
          - type: mcq
            taskType: academic_passage
            prompt: The phrase “in check” in the passage is closest in meaning to
            options: [recorded, limited, moving, inspected]
            solutions:
              - {answerKey: [1], explanation: A long journey restricted how many shells arrived. The phrase has nothing to do with checking them., evidence: this journey kept the supply in check}
          - type: mcq
            taskType: academic_passage
            prompt: What does the last sentence imply about money?
            options:
              - Its value depends on its supply.
              - It should be made of strong material.
              - It works best when produced locally.
              - Its appearance changes over time.
            solutions:
              - {answerKey: [0], explanation: 'The shells were as good as ever, and only their quantity had changed.', evidence: 'The shells had lost none of their physical virtues, but they were no longer scarce.'}
