kind: test
format: sectional
exam: gre
section: quant
title: Quant test 1
description: Both Quant sections at full length.
topic: Mixed
tier: full
authoredOn: 2027-01-07
sections:
  - section: quant
    title: Quantitative Reasoning 1
    instructions: You may use the calculator. All numbers are real, and figures are not necessarily drawn to scale.
    durationSeconds: 1260
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: Compare the two quantities.
            body:
              style: comparison
              lines:
                - 35% of 80
                - 80% of 35
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [2]
                explanation: Both equal 35 × 80 ÷ 100, which is 28.
          - type: mcq
            taskType: quantitative_comparison
            prompt: 3 < x < 5 and 4 < y < 6
            body:
              style: comparison
              lines:
                - x
                - y
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [3]
                explanation: 'The ranges overlap: x could be 4.8 with y at 4.2, or the other way round.'
          - type: mcq
            taskType: quantitative_comparison
            prompt: Compare the two quantities.
            body:
              style: comparison
              lines:
                - The number of primes between 20 and 40
                - The number of primes between 40 and 60
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [1]
                explanation: The first are 23, 29, 31 and 37. The second are 41, 43, 47, 53 and 59.
          - type: mcq
            taskType: quantitative_comparison
            prompt: A list consists of 2, 3, 3, 5, 8 and 21.
            body:
              style: comparison
              lines:
                - The mean of the list
                - The median of the list
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [0]
                explanation: The mean is 7 and the median is 4. One large value pulls the mean up.
          - type: mcq
            taskType: problem_solving
            prompt: Adult tickets cost $12 and child tickets cost $7. If 50 tickets were sold for $510, how many were child tickets?
            options: ['18', '22', '25', '28', '32']
            solutions:
              - answerKey: [0]
                explanation: Fifty adult tickets would bring $600. Each child ticket lowers that by $5, and it is $90 lower.
          - type: mcq
            taskType: problem_solving
            prompt: The angles of a triangle are in the ratio 2 to 3 to 7. What is the largest angle?
            options: [75°, 84°, 90°, 98°, 105°]
            solutions:
              - answerKey: [4]
                explanation: Twelve parts make 180°, so each is 15°.
          - type: numeric
            taskType: numeric_entry
            prompt: If f(x) = 2x² − 3x, what is f(−2) − f(2)?
            solutions:
              - acceptedText: '12'
                explanation: f(−2) = 14 and f(2) = 2.
          - type: multi
            taskType: problem_solving
            prompt: Two sides of a triangle have lengths 6 and 11. Which of these could be the length of the third side?
            options: ['4', '5', '6', '12', '16', '17']
            solutions:
              - answerKey: [2, 3, 4]
                explanation: The third side must be greater than 11 − 6 and less than 11 + 6.
          - type: mcq
            taskType: problem_solving
            prompt: Mara spends one third of her income on rent and one quarter of the remainder on food. She has $1,200 left. What is her income?
            options: ['$2,000', '$2,400', '$2,880', '$3,200', '$3,600']
            solutions:
              - answerKey: [1]
                explanation: She keeps three quarters of two thirds, which is one half.
          - type: mcq
            taskType: problem_solving
            prompt: What is the distance between the points (−3, 2) and (5, −4)?
            options: [2√2, 2√17, '10', '12', '14']
            solutions:
              - answerKey: [2]
                explanation: The points are 8 apart horizontally and 6 apart vertically.
          - type: numeric
            taskType: numeric_entry
            prompt: An integer from 1 to 40 inclusive is chosen at random. What is the probability that it is a multiple of 4 or of 6?
            isFraction: true
            solutions:
              - acceptedText: 13/40
                explanation: There are 10 multiples of 4 and 6 multiples of 6, and the 3 multiples of 12 are counted twice.
          - type: mcq
            taskType: problem_solving
            prompt: Two trains 330 kilometers apart start toward each other at the same time, at 60 and 72 kilometers per hour. How many kilometers has the faster train traveled when they meet?
            options: ['150', '165', '172', '180', '198']
            solutions:
              - answerKey: [3]
                explanation: The gap closes at 132 kilometers per hour, so they meet after 2.5 hours.
  - section: quant
    title: Quantitative Reasoning 2
    instructions: You may use the calculator. All numbers are real, and figures are not necessarily drawn to scale.
    durationSeconds: 1560
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: x + y = 10, and x and y are positive.
            body:
              style: comparison
              lines:
                - xy
                - '26'
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [1]
                explanation: The product is greatest when x = y = 5, and is then only 25.
          - type: mcq
            taskType: quantitative_comparison
            prompt: Compare the two quantities.
            body:
              style: comparison
              lines:
                - 5²⁰ − 5¹⁹
                - 4 × 5¹⁹
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [2]
                explanation: Factoring gives 5¹⁹(5 − 1).
          - type: mcq
            taskType: quantitative_comparison
            prompt: A fair coin is tossed 4 times.
            body:
              style: comparison
              lines:
                - The probability of at least one head
                - \frac{9}{10}
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [0]
                explanation: Only one of 16 outcomes has no head, so the probability is 0.9375.
          - type: mcq
            taskType: quantitative_comparison
            prompt: m and n are positive integers, and mn = 36.
            body:
              style: comparison
              lines:
                - m + n
                - '14'
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [3]
                explanation: 6 + 6 = 12 is less than 14, but 1 + 36 is greater.
          - type: mcq
            taskType: quantitative_comparison
            prompt: An equilateral triangle has sides of length 6.
            body:
              style: comparison
              lines:
                - The area of the triangle
                - '15'
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [0]
                explanation: Its height is 3√3, so its area is 9√3, about 15.6.
      - figure:
          type: pie
          title: A town's budget of $40 million
          unit: '%'
          categories: [Schools, Roads, Safety, Parks, Other]
          series:
            - {name: Share of budget, values: [40, 20, 18, 7, 15]}
        questions:
          - type: mcq
            taskType: data_interpretation
            prompt: How many million dollars more are spent on safety than on parks?
            options: ['2.8', '4.4', '7.2', '10', '11']
            solutions:
              - answerKey: [1]
                explanation: The difference is 11% of $40 million.
          - type: numeric
            taskType: data_interpretation
            prompt: Salaries make up 65% of spending on schools. School salaries are what percent of the whole budget?
            solutions:
              - acceptedText: '26'
                explanation: 65% of 40% is 26%.
          - type: mcq
            taskType: data_interpretation
            prompt: If spending on roads rises by 25% and all other spending is unchanged, about what percent of the new budget will go to roads?
            options: [20%, 22%, 24%, 25%, 45%]
            solutions:
              - answerKey: [2]
                explanation: Roads rise from $8 million to $10 million, and the budget rises to $42 million.
      - questions:
          - type: mcq
            taskType: problem_solving
            prompt: How many three-digit positive integers have three different digits and are odd?
            options: ['320', '328', '360', '405', '450']
            solutions:
              - answerKey: [0]
                explanation: Choose the last digit in 5 ways, the first in 8 and the middle in 8.
          - type: mcq
            taskType: problem_solving
            prompt: If x + \frac{1}{x} = 4, what is x² + \frac{1}{x²}?
            options: ['4', '8', '12', '14', '16']
            solutions:
              - answerKey: [3]
                explanation: Squaring gives the required sum plus 2, which equals 16.
          - type: numeric
            taskType: numeric_entry
            prompt: A sector of a circle of radius 9 has an arc of length 4π. What is its central angle, in degrees?
            solutions:
              - acceptedText: '80'
                explanation: The circumference is 18π, so the arc is two ninths of 360°.
          - type: multi
            taskType: problem_solving
            prompt: Which of these values satisfy x² − x − 12 > 0?
            options: [−5, −3, '0', '3', '4', '6']
            solutions:
              - answerKey: [0, 5]
                explanation: (x − 4)(x + 3) is positive when x < −3 or x > 4.
          - type: mcq
            taskType: problem_solving
            prompt: Seven different positive integers have a mean of 12 and a median of 10. What is the greatest possible value of the largest?
            options: ['24', '36', '42', '44', '45']
            solutions:
              - answerKey: [4]
                explanation: 'Make the others as small as possible: 1, 2, 3, 10, 11 and 12 total 39, out of 84.'
          - type: mcq
            taskType: problem_solving
            prompt: A shop sets a price 60% above cost and then sells at 25% off that price. Its profit is what percent of cost?
            options: [15%, 20%, 25%, 35%, 45%]
            solutions:
              - answerKey: [1]
                explanation: 1.6 × 0.75 = 1.2.
          - type: mcq
            taskType: problem_solving
            prompt: A culture of bacteria triples every 4 hours. At noon it contains 16,200 cells. How many did it contain 12 hours earlier?
            options: ['600', '1,350', '1,800', '2,025', '5,400']
            solutions:
              - answerKey: [0]
                explanation: Twelve hours hold three triplings, so divide by 27.
