kind: test
format: topical
exam: gre
section: quant
title: Count without listing
description: Decide when order matters in three counting problems.
topic: Data analysis
tier: basic
releaseDay: 15
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: A club has 9 members.
            body:
              style: comparison
              lines: [The number of different 2-member committees that can be formed, The number of different 7-member committees that can be formed]
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [2], explanation: Choosing 7 members to serve is the same as choosing 2 to leave out. Both counts are 36.}
          - type: mcq
            taskType: problem_solving
            prompt: Five people are to sit in a row of five chairs. Two of them refuse to sit next to each other. How many seating arrangements are possible?
            options: ['24', '48', '60', '72', '96']
            solutions:
              - {answerKey: [3], explanation: 'Of the 120 arrangements, those with the pair together number 2 × 4! = 48. That leaves 72.'}
          - type: numeric
            taskType: numeric_entry
            prompt: How many three-digit positive integers are odd and have three different digits?
            solutions:
              - {acceptedText: '320', explanation: 'Fill the most restricted positions first: 5 choices for the units digit, 8 for the hundreds (not 0 or that digit) and 8 for the tens.'}
