kind: test
format: topical
exam: gre
section: verbal
title: Who is missing from the data?
description: Find the hidden selection in three short arguments.
topic: Business
tier: basic
releaseDay: 28
sections:
  - section: verbal
    instructions: You can skip, flag and change answers.
    durationSeconds: 360
    parts:
      - passage:
          paragraphs:
            - Employees who attend Norvale Corporation's optional leadership seminar are promoted at twice the rate of those who do not. The personnel director concludes that the seminar improves employees' prospects of promotion.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: Which of the following would be most useful to know in evaluating the conclusion?
            options:
              - Whether those who attend say that they enjoy it
              - Whether other corporations offer similar seminars
              - Whether promotions always bring higher pay
              - Whether those who attend were already rated more highly than others
              - Whether the seminar is taught by Norvale's own managers or by outside consultants
            solutions:
              - {answerKey: [3], explanation: 'Attendance is optional, so the strongest employees may simply be the ones who choose to go.', evidence: Employees who attend Norvale Corporation's optional leadership seminar}
      - passage:
          paragraphs:
            - Nearly all of the two-hundred-year-old chairs in use today are exceptionally well made. Clearly, the typical chair of that period was built to a higher standard than the typical chair is now.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The argument is most vulnerable to the criticism that it
            options:
              - confuses a chair's comfort with its strength
              - relies on examples that are unlikely to be representative
              - treats an opinion of experts as a fact
              - ignores changes in the price of timber
              - assumes that older objects are always more valuable than new ones
            solutions:
              - {answerKey: [1], explanation: 'Badly made chairs broke long ago, so the survivors cannot stand for the typical chair.', evidence: Nearly all of the two-hundred-year-old chairs in use today}
      - passage:
          paragraphs:
            - After a hotel placed cards in its rooms saying that most guests reuse their towels, the number of towels laundered each month fell by a fifth. The manager credits the cards.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: Which of the following, if true, most strengthens the manager's claim?
            options:
              - The cards cost very little to print.
              - The number of sheets laundered also fell by a fifth.
              - The number of guests and the length of their stays did not change.
              - The hotel replaced its towels with thicker ones in the same month.
              - Many guests say that they never read notices in hotel rooms.
            solutions:
              - {answerKey: [2], explanation: 'Steady occupancy rules out the obvious alternative, that there were fewer guests. A matching fall in sheets would suggest exactly that.', evidence: the number of towels laundered each month fell by a fifth}
