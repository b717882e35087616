kind: test
format: topical
exam: toefl
section: reading
title: New rules in the laundry room
description: Find what a residence hall notice asks you to do.
topic: Campus life
tier: basic
releaseDay: 5
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 240
    parts:
      - passage:
          title: Notice to Whitman Hall residents
          paragraphs:
            - Beginning March 3, the basement washers and dryers will no longer accept laundry cards. Payment will be through the campus app, which will also alert you when your load is done. Prices are unchanged.
            - Card balances will not transfer automatically. To receive a refund, bring your card to the housing office by March 31. Residents without a smartphone may request a payment code at the front desk.
            - Please collect your laundry promptly. Items left unattended for more than two hours will be moved to the shelf beside the elevator.
          glosses: [refund-noun, promptly-adverb, unattended-adjective]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: What is the main purpose of the notice?
            options:
              - To warn about recent thefts
              - To explain a rise in laundry prices
              - To report broken machines
              - To announce a new way to pay
            solutions:
              - {answerKey: [3], explanation: 'Cards are being replaced by an app, and prices stay the same.', evidence: Payment will be through the campus app}
          - type: mcq
            taskType: read_in_daily_life
            prompt: What should a resident with money left on a card do?
            options: [Wait for it to appear in the app, Ask the front desk for a code, Visit the housing office, Spend it by March 31]
            solutions:
              - {answerKey: [2], explanation: 'Balances do not move to the app, and cards stop working on March 3. Codes are for people without smartphones.', evidence: bring your card to the housing office by March 31}
          - type: mcq
            taskType: read_in_daily_life
            prompt: Where should a resident look for clothes left in a dryer overnight?
            options: [In the same dryer, At the front desk, Near the elevator, In the housing office]
            solutions:
              - {answerKey: [2], explanation: Overnight is longer than the two-hour limit., evidence: will be moved to the shelf beside the elevator}
