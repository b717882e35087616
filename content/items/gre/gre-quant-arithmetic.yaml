kind: test
format: topical
exam: gre
section: quant
title: Factors, ratios and percents
description: Practice the number facts behind many Quant questions.
topic: Arithmetic
tier: basic
authoredOn: 2027-01-07
sections:
  - section: quant
    title: Quantitative Reasoning
    instructions: You may use the calculator. All numbers are real, and figures are not necessarily drawn to scale.
    durationSeconds: 840
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: Compare the two quantities.
            body:
              style: comparison
              lines:
                - \frac{7}{9}
                - \frac{11}{14}
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [1]
                explanation: 'Cross-multiply: 7 × 14 = 98 is less than 11 × 9 = 99.'
          - type: mcq
            taskType: quantitative_comparison
            prompt: k is a negative integer.
            body:
              style: comparison
              lines:
                - (−1)ᵏ
                - '0'
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [3]
                explanation: The power is 1 when k is even and −1 when k is odd.
          - type: mcq
            taskType: problem_solving
            prompt: One bus leaves a station every 18 minutes and another every 24 minutes. They leave together at noon. After how many minutes do they next leave together?
            options: ['42', '48', '72', '144', '432']
            solutions:
              - answerKey: [2]
                explanation: The least common multiple of 18 and 24 is 72.
          - type: mcq
            taskType: problem_solving
            prompt: A town's population rose by 20% in one decade and fell by 15% in the next. By what percent did it rise overall?
            options: [2%, 3%, 5%, 8%, 17%]
            solutions:
              - answerKey: [0]
                explanation: 'Multiply the changes: 1.2 × 0.85 = 1.02.'
          - type: numeric
            taskType: numeric_entry
            prompt: How many positive factors does 360 have?
            solutions:
              - acceptedText: '24'
                explanation: 360 = 2³ × 3² × 5, so there are 4 × 3 × 2 factors.
          - type: multi
            taskType: problem_solving
            prompt: Which of these are divisible by 12?
            options: ['132', '222', '316', '468', '1,004']
            solutions:
              - answerKey: [0, 3]
                explanation: A multiple of 12 passes the tests for both 3 and 4. 222 fails for 4, and 316 and 1,004 fail for 3.
          - type: mcq
            taskType: problem_solving
            prompt: Three partners share $8,400 in the ratio 2 to 5 to 7. How much more is the largest share than the smallest?
            options: [$600, '$1,200', '$1,800', '$2,400', '$3,000']
            solutions:
              - answerKey: [4]
                explanation: Each of the 14 parts is $600, and the shares differ by 5 parts.
          - type: numeric
            taskType: numeric_entry
            prompt: What is the value of (√18 + √8)²?
            solutions:
              - acceptedText: '50'
                explanation: 3√2 + 2√2 = 5√2, whose square is 50.
