kind: test
format: topical
exam: gre
section: quant
title: What are the chances?
description: Practice complements and independent events.
topic: Data analysis
tier: basic
releaseDay: 23
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: A fair six-sided die is rolled 3 times.
            body:
              style: comparison
              lines: [The probability of rolling at least one 6, '\frac{1}{2}']
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [1], explanation: 'The chance of no 6 is \frac{125}{216}, which leaves \frac{91}{216}. Adding \frac{1}{6} three times counts some outcomes more than once.'}
          - type: mcq
            taskType: problem_solving
            prompt: Events A and B are independent, with probabilities 0.6 and 0.3. What is the probability that exactly one of them occurs?
            options: ['0.18', '0.42', '0.54', '0.72', '0.90']
            solutions:
              - {answerKey: [2], explanation: 'Add A without B and B without A: 0.6 × 0.7 + 0.4 × 0.3 = 0.54. The value 0.72 includes both occurring.'}
          - type: numeric
            taskType: numeric_entry
            prompt: Two different integers are chosen at random from 1 to 7, inclusive. What is the probability that their sum is even?
            isFraction: true
            solutions:
              - {acceptedText: 3/7, explanation: Both must be odd (6 pairs) or both even (3 pairs). That is 9 of the 21 possible pairs.}
