kind: test
format: topical
exam: gre
section: quant
title: Equations and lines
description: Solve equations, inequalities and word problems.
topic: Algebra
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
            prompt: 5 − 2x > 11
            body:
              style: comparison
              lines:
                - x
                - −2
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [1]
                explanation: 'Dividing by −2 reverses the inequality: x < −3.'
          - type: mcq
            taskType: quantitative_comparison
            prompt: a − b = 3 and a² − b² = 21
            body:
              style: comparison
              lines:
                - a
                - '5'
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [2]
                explanation: a + b = 21 ÷ 3 = 7, so a = 5 and b = 2.
          - type: mcq
            taskType: problem_solving
            prompt: Lena is three times as old as her son. In 12 years she will be twice as old as he is then. How old is Lena now?
            options: ['12', '24', '30', '36', '48']
            solutions:
              - answerKey: [3]
                explanation: 3s + 12 = 2(s + 12) gives s = 12 for the son.
          - type: mcq
            taskType: problem_solving
            prompt: One solution of x² + kx − 24 = 0 is 3. What is the other?
            options: [−8, −5, −3, '5', '8']
            solutions:
              - answerKey: [0]
                explanation: The two solutions multiply to −24. The value 5 is k.
          - type: numeric
            taskType: numeric_entry
            prompt: A line passes through (1, 4) and (7, 8). What is its y-intercept?
            isFraction: true
            solutions:
              - acceptedText: 10/3
                explanation: The slope is two thirds, so going back one unit from (1, 4) lowers y by two thirds.
          - type: multi
            taskType: problem_solving
            prompt: Which of these are solutions of x³ = 4x?
            options: [−4, −2, '0', '1', '2']
            solutions:
              - answerKey: [1, 2, 4]
                explanation: x(x − 2)(x + 2) = 0. Dividing by x would lose the solution 0.
          - type: mcq
            taskType: problem_solving
            prompt: y varies inversely with the square of x. If y = 18 when x = 2, what is y when x = 6?
            options: ['0.5', '2', '6', '54', '162']
            solutions:
              - answerKey: [1]
                explanation: Tripling x divides y by 9.
          - type: numeric
            taskType: numeric_entry
            prompt: If \frac{x + 3}{x − 2} = \frac{7}{2}, what is x?
            solutions:
              - acceptedText: '4'
                explanation: Cross-multiplying gives 2x + 6 = 7x − 14.
