kind: test
format: topical
exam: toefl
section: reading
title: A code that nobody needed alone
description: Read why a useful invention took years to catch on.
topic: Business
tier: basic
releaseDay: 24
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: The slow start of the bar code
          paragraphs:
            - When a pack of chewing gum was scanned in an Ohio supermarket in 1974, supporters of the bar code predicted that it would spread rapidly. Several years later, only a small fraction of American grocery stores had scanners. The obstacle was one of coordination. Stores were reluctant to buy costly equipment until most products carried a code, while manufacturers saw little reason to redesign their packages until stores could read them. The deadlock eased partly because the two sides' costs were so unequal. Adding a symbol to a label was cheap, so manufacturers moved first.
            - The system had been promoted as a way to save labor at the checkout, and it did. Its more profound effect, however, was on information. Previously, a large manufacturer with its own market researchers often knew more about what was selling than a store did. Now retailers could track every item daily, drop those that sold poorly, and bargain with evidence in hand. By printing the codes, suppliers had unwittingly strengthened the people on the other side of the negotiating table.
          glosses: [reluctant-adjective, profound-adjective, deadlock-noun, unwittingly-adverb]
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: Why did the bar code spread slowly at first?
            options:
              - Checkout workers feared for their jobs.
              - Each side was waiting for the other.
              - Early scanners often misread the symbols.
              - Shoppers distrusted the new system.
            solutions:
              - {answerKey: [1], explanation: 'Scanners were useless without codes, and codes were useless without scanners.', evidence: Stores were reluctant to buy costly equipment until most products carried a code}
          - type: mcq
            taskType: academic_passage
            prompt: Why did manufacturers act before most stores did?
            options:
              - They had better market research.
              - They expected to save on labor.
              - They had less to pay.
              - They were required to by law.
            solutions:
              - {answerKey: [2], explanation: Printing a symbol cost much less than buying scanners., evidence: 'Adding a symbol to a label was cheap, so manufacturers moved first.'}
          - type: mcq
            taskType: academic_passage
            prompt: What does the last sentence suggest?
            options:
              - Retailers gained power over suppliers.
              - Market researchers became more important.
              - Manufacturers had planned to share their data.
              - Suppliers stopped negotiating with retailers.
            solutions:
              - {answerKey: [0], explanation: 'The people across the table are the retailers, who now had the better information.', evidence: suppliers had unwittingly strengthened the people on the other side of the negotiating table}
