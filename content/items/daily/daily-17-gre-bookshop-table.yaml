kind: test
format: topical
exam: gre
section: quant
title: Reading a sales table
description: Keep amounts and percents apart in one small table.
topic: Data analysis
tier: basic
releaseDay: 17
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - figure:
          type: table
          title: Books sold at Larkin's Bookshop
          categories: [Fiction, History, Science, Travel]
          series:
            - {name: '2024', values: [1200, 500, 300, 400]}
            - {name: '2025', values: [1380, 600, 390, 330]}
        questions:
          - type: mcq
            taskType: data_interpretation
            prompt: Which category had the greatest percent change in sales from 2024 to 2025?
            options: [Fiction, History, Science, Travel, Fiction and History equally]
            solutions:
              - {answerKey: [2], explanation: 'Science rose by 90 on a base of 300, or 30 percent. Fiction gained the most books but only 15 percent.'}
          - type: numeric
            taskType: data_interpretation
            prompt: By what percent did the total for the four categories increase from 2024 to 2025?
            solutions:
              - {acceptedText: '12.5', explanation: 'The total rose from 2,400 to 2,700, and 300 ÷ 2,400 = 0.125.'}
          - type: multi
            taskType: data_interpretation
            prompt: Which categories made up a greater share of the total in 2025 than in 2024?
            options: [Fiction, History, Science, Travel]
            solutions:
              - {answerKey: [0, 1, 2], explanation: 'A share grows when its category grows faster than the total. Fiction (15 percent), History (20) and Science (30) all did.'}
