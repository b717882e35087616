kind: test
format: level_check
exam: gre
title: GRE level check
description: Eight questions that give your first estimate.
topic: Mixed
tier: basic
authoredOn: 2027-01-07
sections:
  - section: verbal
    title: Verbal Reasoning
    instructions: You can skip, flag and change answers within this section.
    durationSeconds: 300
    parts:
      - questions:
          - type: mcq
            taskType: text_completion
            prompt: Choose the word that best completes the text.
            body:
              style: text
              lines:
                - The lecturer had a gift for making the most {{1}} topics seem simple.
            options: [familiar, agreeable, arcane, popular, elementary]
            solutions:
              - answerKey: [2]
                explanation: It takes a gift to simplify only what is obscure.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - The reforms were {{1}} at first, but as their benefits became plain, even their fiercest opponents grew {{2}}.
            blanks:
              - options: [welcomed, unnoticed, contentious]
              - options: [strident, conciliatory, suspicious]
            solutions:
              - answerKey: [2, 1]
                explanation: Fierce opponents show that the reforms were disputed, and clear benefits softened them.
          - type: multi
            taskType: sentence_equivalence
            prompt: Choose the words that complete the sentence with the same meaning.
            selectionCount: 2
            body:
              style: text
              lines:
                - 'The manager was known for her {{1}}: she told employees exactly what she thought of their work.'
            options: [frankness, optimism, candor, diplomacy, indolence, tact]
            solutions:
              - answerKey: [0, 2]
                explanation: Saying exactly what one thinks is candor. “Tact” and “diplomacy” are a pair that suggests softening the truth.
      - passage:
          paragraphs:
            - When cash machines spread through the United States, many expected bank tellers to disappear. For several decades their number did not fall. The machines reduced the staff needed to run a branch, which made branches cheaper to open, and banks competed by opening more of them.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The passage suggests that the number of tellers did not fall because
            options:
              - growth in branches offset the smaller staff at each
              - customers were unwilling to trust machines with their money
              - tellers accepted lower wages
              - banks were forbidden to dismiss them
              - the machines needed constant supervision
            solutions:
              - answerKey: [0]
                explanation: Each branch needed fewer tellers, but there were more branches.
                evidence: banks competed by opening more of them
  - section: quant
    title: Quantitative Reasoning
    instructions: You may use the calculator. All numbers are real, and figures are not necessarily drawn to scale.
    durationSeconds: 300
    parts:
      - questions:
          - type: mcq
            taskType: quantitative_comparison
            prompt: n is an integer greater than 1.
            body:
              style: comparison
              lines:
                - 2ⁿ
                - n²
            options: [Quantity A is greater, Quantity B is greater, The two quantities are equal, The relationship cannot be determined]
            solutions:
              - answerKey: [3]
                explanation: They are equal at n = 2, the square is greater at n = 3, and the power is greater at n = 5.
          - type: mcq
            taskType: problem_solving
            prompt: A recipe for 6 people uses 450 grams of rice. How many grams are needed for 10 people?
            options: ['270', '600', '720', '750', '900']
            solutions:
              - answerKey: [3]
                explanation: Each person needs 75 grams.
          - type: mcq
            taskType: problem_solving
            prompt: A rectangle is twice as long as it is wide and has an area of 98. What is its perimeter?
            options: ['21', '28', '42', '49', '56']
            solutions:
              - answerKey: [2]
                explanation: 2w² = 98 gives a width of 7 and a length of 14.
          - type: numeric
            taskType: numeric_entry
            prompt: A student's mean on four tests is 82. What score on a fifth test would raise the mean to 85?
            solutions:
              - acceptedText: '97'
                explanation: Five tests must total 425, and the first four total 328.
