kind: test
format: topical
exam: gre
section: quant
title: Pumps, printers and round trips
description: Add rates, not times, in three word problems.
topic: Algebra
tier: basic
releaseDay: 11
sections:
  - section: quant
    instructions: You may use the calculator. Figures are not necessarily drawn to scale.
    durationSeconds: 330
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: A cyclist rides up a hill at 10 kilometers per hour and returns along the same road at 30 kilometers per hour.
            body:
              style: comparison
              lines: [Her average speed for the round trip, 18 kilometers per hour]
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - {answerKey: [1], explanation: 'Try a 30-kilometer road: 3 hours up and 1 hour down make 60 kilometers in 4 hours, or 15 per hour. The mean of the speeds, 20, is the trap.'}
          - type: mcq
            taskType: problem_solving
            prompt: Working together at constant rates, two pumps fill a tank in 4 hours. One alone fills it in 6 hours. How many hours does the other take alone?
            options: ['2', '5', '8', '10', '12']
            solutions:
              - {answerKey: [4], explanation: 'The second pump''s rate is \frac{1}{4} − \frac{1}{6} = \frac{1}{12} of the tank per hour.'}
          - type: numeric
            taskType: numeric_entry
            prompt: One printer starts a 1,000-page job at 40 pages per minute. Seven minutes later a second printer joins it at 50 pages per minute. How many minutes does the whole job take?
            solutions:
              - {acceptedText: '15', explanation: 'The first 7 minutes produce 280 pages. The other 720 take 720 ÷ 90 = 8 minutes, for 15 in all.'}
