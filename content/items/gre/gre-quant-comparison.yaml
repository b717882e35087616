kind: test
format: topical
exam: gre
section: quant
title: Comparing without calculating
description: Test cases and simplify to compare two quantities.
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
            prompt: x ≠ 0
            body:
              style: comparison
              lines:
                - x
                - \frac{1}{x}
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [3]
                explanation: 'Try several kinds of number: 2 makes x greater, and 0.5 makes it smaller.'
          - type: mcq
            taskType: quantitative_comparison
            prompt: Compare the two quantities.
            body:
              style: comparison
              lines:
                - 499 × 501
                - 500²
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [1]
                explanation: (500 − 1)(500 + 1) is 500² − 1. No multiplication is needed.
          - type: mcq
            taskType: quantitative_comparison
            prompt: y is any number.
            body:
              style: comparison
              lines:
                - y² + 2
                - 2y
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [0]
                explanation: The difference is (y − 1)² + 1, which is always positive.
          - type: mcq
            taskType: quantitative_comparison
            prompt: p, q and r are consecutive integers in increasing order.
            body:
              style: comparison
              lines:
                - p + r
                - 2q
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [2]
                explanation: p is q − 1 and r is q + 1, so their sum is 2q.
          - type: mcq
            taskType: quantitative_comparison
            prompt: 3a = 4b, and a and b are not zero.
            body:
              style: comparison
              lines:
                - a
                - b
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [3]
                explanation: If both are positive, a is greater. If both are negative, as with −4 and −3, b is greater.
          - type: mcq
            taskType: quantitative_comparison
            prompt: Compare the two quantities.
            body:
              style: comparison
              lines:
                - \frac{1}{21} + \frac{1}{22} + \frac{1}{23} + \frac{1}{24}
                - \frac{1}{6}
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [0]
                explanation: Four copies of the smallest term make exactly one sixth, and the other terms are larger.
          - type: mcq
            taskType: quantitative_comparison
            prompt: Ana earns 25% more than Ben.
            body:
              style: comparison
              lines:
                - The percent by which Ben earns less than Ana
                - 25%
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [1]
                explanation: If Ben earns 100, Ana earns 125, and 25 is only 20% of 125.
          - type: mcq
            taskType: quantitative_comparison
            prompt: Compare the two quantities.
            body:
              style: comparison
              lines:
                - The sum of the integers from −20 to 22
                - '43'
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [2]
                explanation: Everything from −20 to 20 cancels, leaving 21 + 22.
