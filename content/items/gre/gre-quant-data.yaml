kind: test
format: topical
exam: gre
section: quant
title: Charts, counting and chance
description: Read a chart and reason about statistics and probability.
topic: Data analysis
tier: basic
authoredOn: 2027-01-07
sections:
  - section: quant
    title: Quantitative Reasoning
    instructions: You may use the calculator. All numbers are real, and figures are not necessarily drawn to scale.
    durationSeconds: 840
    parts:
      - figure:
          type: line
          title: Bicycles rented each month
          categories: [Apr, May, Jun, Jul, Aug, Sep]
          series:
            - {name: Rentals, values: [200, 280, 350, 420, 400, 270]}
        questions:
          - type: numeric
            taskType: data_interpretation
            prompt: What is the median of the six monthly figures?
            solutions:
              - acceptedText: '315'
                explanation: In order, the middle two values are 280 and 350.
          - type: mcq
            taskType: data_interpretation
            prompt: In which month was the percent change from the previous month greatest in size?
            options: [May, June, July, August, September]
            solutions:
              - answerKey: [0]
                explanation: May rose by 40%. September changed by more bicycles, but by only 32.5%.
          - type: mcq
            taskType: data_interpretation
            prompt: How many rentals in October would make the mean for the seven months 300?
            options: ['120', '150', '160', '180', '280']
            solutions:
              - answerKey: [3]
                explanation: Seven months need 2,100 rentals, and the first six total 1,920.
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: 'List S: 4, 6, 6, 6, 8. List T: 4, 4, 6, 8, 8.'
            body:
              style: comparison
              lines:
                - The standard deviation of S
                - The standard deviation of T
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [1]
                explanation: The means and ranges are equal, but more of T's values lie far from the mean.
          - type: mcq
            taskType: problem_solving
            prompt: A team of 2 teachers and 3 students is chosen from 4 teachers and 6 students. How many teams are possible?
            options: ['26', '72', '120', '252', '1,440']
            solutions:
              - answerKey: [2]
                explanation: Multiply the 6 pairs of teachers by the 20 groups of students.
          - type: numeric
            taskType: numeric_entry
            prompt: Two independent alarms work with probabilities 0.9 and 0.8. What is the probability that exactly one works? Give a decimal.
            solutions:
              - acceptedText: '0.26'
                explanation: Add 0.9 × 0.2 and 0.1 × 0.8.
          - type: mcq
            taskType: problem_solving
            prompt: A score of 86 is 2 standard deviations above the mean, and a score of 65 is 1.5 standard deviations below it. What is the mean?
            options: ['72', '74', '75.5', '77', '80']
            solutions:
              - answerKey: [1]
                explanation: The 21 points span 3.5 standard deviations, so one is 6.
          - type: multi
            taskType: problem_solving
            prompt: A set of five numbers has a range of 10 and includes 3 and 9. Which of these could be in the set?
            options: [−2, −1, '6', '13', '14']
            solutions:
              - answerKey: [1, 2, 3]
                explanation: No member can be more than 10 from either 3 or 9, so all lie from −1 to 13.
