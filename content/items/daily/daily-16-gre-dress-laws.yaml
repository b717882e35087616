kind: test
format: topical
exam: gre
section: verbal
title: Laws against fine clothes
description: Read closely about what a much-repeated law reveals.
topic: History
tier: basic
releaseDay: 16
sections:
  - section: verbal
    instructions: You can skip, flag and change answers.
    durationSeconds: 300
    parts:
      - passage:
          paragraphs:
            - 'Between the thirteenth and sixteenth centuries, Italian cities issued hundreds of laws restricting luxurious dress. Historians have commonly taken this very repetition as proof of futility: a rule that was obeyed, they reason, would not have needed restating. The inference assumes, however, that the laws'' sole purpose was to eliminate the conduct they named. In Florence, a woman could at times wear a forbidden ornament lawfully on payment of an annual fee, an arrangement that looks less like a prohibition than a tax. Frequent revision, moreover, is just what one would expect of officials attentive to a target that changed with every season''s fashions.'
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The author mentions the annual fee primarily in order to
            options:
              - suggest that the laws could serve another end
              - prove that the laws were widely ignored
              - show that Florence was stricter than other Italian cities
              - explain why fashions changed so quickly
              - illustrate the corruption of local officials
            solutions:
              - {answerKey: [0], explanation: 'A rule that raises money can succeed even when the behavior continues. The payment was lawful, so it is not corruption.', evidence: an arrangement that looks less like a prohibition than a tax}
          - type: multi
            taskType: reading_comprehension
            prompt: The author would most likely agree with which of the following?
            options: [Reissuing a law need not indicate that it has failed., The laws largely eliminated luxurious dress., Historians have overstated the number of the laws.]
            solutions:
              - {answerKey: [0], explanation: 'The author disputes the inference from repetition, but neither questions the count nor claims that luxury disappeared.', evidence: 'Frequent revision, moreover, is just what one would expect'}
          - type: mcq
            taskType: select_a_sentence
            prompt: Select the sentence that identifies an unstated premise of the historians' reasoning.
            options:
              - Between the thirteenth and sixteenth centuries, Italian cities issued hundreds of laws restricting luxurious dress.
              - 'Historians have commonly taken this very repetition as proof of futility: a rule that was obeyed, they reason, would not have needed restating.'
              - The inference assumes, however, that the laws' sole purpose was to eliminate the conduct they named.
              - In Florence, a woman could at times wear a forbidden ornament lawfully on payment of an annual fee, an arrangement that looks less like a prohibition than a tax.
              - Frequent revision, moreover, is just what one would expect of officials attentive to a target that changed with every season's fashions.
            solutions:
              - {answerKey: [2], explanation: “The inference assumes” introduces the premise. The sentence before it gives the reasoning that the historians do state., evidence: 'The inference assumes, however, that the laws'' sole purpose was to eliminate the conduct they named.'}
