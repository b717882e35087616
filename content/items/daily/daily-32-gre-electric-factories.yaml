kind: test
format: topical
exam: gre
section: verbal
title: Why electricity took so long
description: Follow an explanation for a delayed revolution.
topic: Technology
tier: basic
releaseDay: 32
sections:
  - section: verbal
    instructions: You can skip, flag and change answers.
    durationSeconds: 300
    parts:
      - passage:
          paragraphs:
            - Although electric motors were available to American manufacturers by the 1890s, they had little effect on productivity until the 1920s. It is tempting to blame the conservatism of owners, but many adopted the motors readily enough; they simply installed them where the steam engine had been, to turn the same central shaft. The real advantage of electricity lay in giving each machine its own motor, so that equipment could be arranged by the sequence of work rather than by proximity to the shaft. Exploiting that advantage generally meant constructing a new factory, and an owner with a serviceable old one had sound reasons to wait.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The author would most likely describe owners who delayed rebuilding as
            options:
              - indifferent to productivity
              - hostile to innovation
              - unusually farsighted
              - misled by their engineers
              - economically rational
            solutions:
              - {answerKey: [4], explanation: The author rejects the charge of conservatism and says that they had sound reasons. That falls short of special foresight., evidence: an owner with a serviceable old one had sound reasons to wait}
          - type: mcq
            taskType: reading_comprehension
            prompt: Which of the following is most analogous to the early use of electric motors?
            options:
              - A farmer refuses to buy a tractor because he has always worked with horses.
              - A store lowers its prices to drive out a competitor.
              - A railroad builds a line to a town that is later abandoned.
              - A hospital redesigns its wards around a new scanner.
              - An office buys computers but uses them only to type its old paper forms.
            solutions:
              - {answerKey: [4], explanation: 'The owners did adopt the technology, but fitted it into an unchanged system. The farmer does not adopt it at all.', evidence: they simply installed them where the steam engine had been}
          - type: multi
            taskType: reading_comprehension
            prompt: The passage supports which of the following?
            options: [The source of power constrained the layout of steam-driven factories., Early electric motors were less reliable than steam engines., A firm that needed a new factory anyway was better placed to gain from electricity.]
            solutions:
              - {answerKey: [0, 2], explanation: 'Machines had to be near the shaft, and the obstacle to change was an existing building. Reliability is never discussed.', evidence: arranged by the sequence of work rather than by proximity to the shaft}
