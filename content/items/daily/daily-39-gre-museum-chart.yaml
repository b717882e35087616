kind: test
format: topical
exam: gre
section: quant
title: Visitors by the quarter
description: Draw three careful conclusions from one bar chart.
topic: Data analysis
tier: basic
releaseDay: 39
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - figure:
          type: bar
          title: Visitors to the Orwin Museum (thousands)
          categories: [Q1, Q2, Q3, Q4]
          series:
            - {name: Adults, values: [20, 30, 40, 30]}
            - {name: Children, values: [10, 20, 25, 5]}
        questions:
          - type: mcq
            taskType: data_interpretation
            prompt: In which quarter were children the greatest fraction of all visitors?
            options: [Q1, Q2, Q3, Q4, Q2 and Q3 equally]
            solutions:
              - {answerKey: [1], explanation: 'Children were 20 of 50 thousand in Q2, or 40 percent. Q3 had more children, but 25 of 65 is only about 38 percent.'}
          - type: mcq
            taskType: data_interpretation
            prompt: Adults paid $12 each and children paid $6 each. What was the mean amount paid per visitor over the year?
            options: [$8.00, $8.50, $9.00, $9.50, $10.00]
            solutions:
              - {answerKey: [4], explanation: 'There were 120 thousand adults and 60 thousand children, a ratio of 2 to 1. The mean is (2 × 12 + 6) ÷ 3 = 10.'}
          - type: numeric
            taskType: data_interpretation
            prompt: The total number of visitors in Q4 was what percent less than the total in Q2?
            solutions:
              - {acceptedText: '30', explanation: 'The total fell from 50 thousand to 35 thousand, and 15 ÷ 50 = 0.3.'}
