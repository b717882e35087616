kind: test
format: topical
exam: gre
section: quant
title: Percents that don't add up
description: See why one percent change cannot simply be added to another.
topic: Arithmetic
tier: basic
releaseDay: 1
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: The price of a lamp was raised by 30 percent, and the new price was then reduced by 25 percent.
            body:
              style: comparison
              lines: [The final price, The original price]
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [1], explanation: 'Multiply the factors: 1.30 × 0.75 = 0.975. The final price is 2.5 percent lower, not 5 percent higher.'}
          - type: mcq
            taskType: problem_solving
            prompt: A store sells a coat at 20 percent off its list price and still makes a profit of 12 percent of its cost. The list price is what percent greater than the cost?
            options: [8%, 32%, 35%, 40%, 44%]
            solutions:
              - {answerKey: [3], explanation: '0.8 × list = 1.12 × cost, so list = 1.4 × cost. Adding 20 and 12 ignores that they have different bases.'}
          - type: numeric
            taskType: numeric_entry
            prompt: After two successive discounts, a $250 chair sells for $170. If the first discount was 15 percent, what percent was the second?
            solutions:
              - {acceptedText: '20', explanation: 'The first discount leaves $212.50. Then 170 ÷ 212.5 = 0.8, a discount of 20 percent.'}
