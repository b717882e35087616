kind: test
format: topical
exam: gre
section: quant
title: Averages in disguise
description: Turn means into totals to solve three problems quickly.
topic: Data analysis
tier: basic
releaseDay: 9
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: In a class, the morning group has a mean score of 70 and the evening group has a mean score of 85. The mean for the whole class is 79.
            body:
              style: comparison
              lines: [The number of students in the morning group, The number of students in the evening group]
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [1], explanation: 'The overall mean is 9 from 70 but only 6 from 85. It lies closer to the larger group, which is the evening one.'}
          - type: mcq
            taskType: problem_solving
            prompt: Five different positive integers have a mean of 12 and a median of 10. What is the greatest possible value of the largest of them?
            options: ['26', '30', '35', '36', '38']
            solutions:
              - {answerKey: [3], explanation: 'The total is 60. Make the others as small as possible: 1, 2, 10 and 11. That leaves 36; 38 would need repeated values.'}
          - type: numeric
            taskType: numeric_entry
            prompt: The mean of 9 numbers is 14. When one number is removed, the mean of the rest is 12.5. What number was removed?
            solutions:
              - {acceptedText: '26', explanation: The total falls from 9 × 14 = 126 to 8 × 12.5 = 100.}
