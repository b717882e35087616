kind: test
format: topical
exam: gre
section: verbal
title: Why Homer repeats himself
description: Read an argument about what a discovery does not prove.
topic: Arts
tier: basic
releaseDay: 36
sections:
  - section: verbal
    instructions: You can skip, flag and change answers.
    durationSeconds: 300
    parts:
      - passage:
          paragraphs:
            - 'Readers of Homer long sought a local significance in each recurring epithet, asking why Achilles is “swift-footed” even when seated. Milman Parry argued that such phrases were chosen chiefly for their meter: a poet composing in performance needed a ready-made expression for each hero to fit each portion of the line. Some critics feared that this account reduced the poems to mechanical assembly. But the fear rests on an assumption native to print, namely that artistry resides in the choice of the individual word. A poet who inherits his phrases may still exercise the finest judgment in the ordering of scenes, much as a builder may be original without making his own bricks.'
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The author's attitude toward the critics' fear is that it
            options:
              - is justified by the example of Achilles
              - reflects too narrow a conception of artistry
              - has been dispelled by newly discovered poems
              - applies more to scenes than to phrases
              - arises from a misreading of Homeric meter
            solutions:
              - {answerKey: [1], explanation: 'The critics assume that art lies in single words, and the author points to another place where it can lie.', evidence: the fear rests on an assumption native to print}
          - type: mcq
            taskType: reading_comprehension
            prompt: In the final comparison, the bricks correspond to
            options: [individual performances, the heroes of legend, traditional expressions, the scenes of a poem, printed editions]
            solutions:
              - {answerKey: [2], explanation: 'The builder does not make the bricks, just as the poet does not invent the phrases. The ordering of scenes corresponds to the design.', evidence: A poet who inherits his phrases}
          - type: mcq
            taskType: select_a_sentence
            prompt: Select the sentence that identifies a practical need that the epithets met.
            options:
              - Readers of Homer long sought a local significance in each recurring epithet, asking why Achilles is “swift-footed” even when seated.
              - 'Milman Parry argued that such phrases were chosen chiefly for their meter: a poet composing in performance needed a ready-made expression for each hero to fit each portion of the line.'
              - Some critics feared that this account reduced the poems to mechanical assembly.
              - But the fear rests on an assumption native to print, namely that artistry resides in the choice of the individual word.
              - A poet who inherits his phrases may still exercise the finest judgment in the ordering of scenes, much as a builder may be original without making his own bricks.
            solutions:
              - {answerKey: [1], explanation: 'A performer had to fill the line quickly, and fixed phrases made that possible.', evidence: 'Milman Parry argued that such phrases were chosen chiefly for their meter: a poet composing in performance needed a ready-made expression for each hero to fit each portion of the line.'}
