kind: test
format: topical
exam: toefl
section: reading
title: Borrow a drill, not a book
description: Scan a community post for conditions and exceptions.
topic: Daily life
tier: basic
releaseDay: 30
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 240
    parts:
      - passage:
          title: Eastside Tool Library
          paragraphs:
            - Why buy a drill that you'll use twice? For $30 a year, members can borrow up to five tools at a time from our collection of more than 800. The fee is waived for anyone who volunteers for two shifts a year.
            - Loans last one week and may be renewed online once, unless another member has reserved the item. Ladders and carpet cleaners are in high demand and cannot be renewed.
            - To join, stop by on a Wednesday evening or Saturday morning with a photo ID and proof of address. Please note that our shelves are full, so we are not accepting donated tools until further notice.
          glosses: [volunteer-verb, waive-verb, donate-verb]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: How can someone become a member without paying?
            options: [By proving that they live nearby, By donating some used tools, By helping at the library, By signing up online]
            solutions:
              - {answerKey: [2], explanation: “Waived” means that the fee is not charged. Donations are not being accepted., evidence: The fee is waived for anyone who volunteers for two shifts a year.}
          - type: mcq
            taskType: read_in_daily_life
            prompt: What is the longest time that a member may keep a ladder?
            options: [Two days, One week, Two weeks, One month]
            solutions:
              - {answerKey: [1], explanation: 'Ladders cannot be renewed, so only the standard loan applies.', evidence: Ladders and carpet cleaners are in high demand and cannot be renewed.}
          - type: mcq
            taskType: read_in_daily_life
            prompt: What can be inferred about the library?
            options:
              - It is short of storage space.
              - It plans to sell its older tools.
              - It has only just opened.
              - It is open every day of the week.
            solutions:
              - {answerKey: [0], explanation: Full shelves are the reason for refusing donations., evidence: our shelves are full}
