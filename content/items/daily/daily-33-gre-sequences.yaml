kind: test
format: topical
exam: gre
section: quant
title: What comes next?
description: Find the shortcut in sequences and made-up operations.
topic: Algebra
tier: basic
releaseDay: 33
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: Compare the two quantities.
            body:
              style: comparison
              lines: ['The sum of the even integers from 2 to 100, inclusive', '45 more than the sum of the odd integers from 1 to 99, inclusive']
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [0], explanation: 'Each of the 50 even integers is 1 more than the odd integer before it, so the even sum is greater by 50, which exceeds 45.'}
          - type: mcq
            taskType: problem_solving
            prompt: In a sequence, a₁ = 4, a₂ = 9, and aₙ = aₙ₋₁ − aₙ₋₂ for n > 2. What is a₁₀₀?
            options: [−9, −5, −4, '4', '5']
            solutions:
              - {answerKey: [2], explanation: 'The terms 4, 9, 5, −4, −9, −5 repeat every six. Since 100 leaves a remainder of 4, the answer is the fourth term.'}
          - type: numeric
            taskType: numeric_entry
            prompt: For all numbers x and y, x ◆ y is defined as xy − x + y. If 3 ◆ k = k ◆ 7, what is the value of k?
            solutions:
              - {acceptedText: '-5', explanation: The left side is 4k − 3 and the right side is 6k + 7. They are equal when k = −5.}
