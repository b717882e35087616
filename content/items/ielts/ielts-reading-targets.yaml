kind: test
format: topical
exam: ielts
section: reading
title: 'Targets: the writer''s views'
description: Follow an argument about performance targets with Yes/No/Not Given and multiple-choice questions.
topic: Work
tier: basic
authoredOn: 2027-01-07
sections:
  - section: reading
    title: Reading
    durationSeconds: 1200
    parts:
      - title: The trouble with targets
        instructions: Read the passage and answer the questions. For each statement, choose Yes if it agrees with the writer's views, No if it contradicts them, or Not Given if the writer does not say.
        source: ielts-passage-targets
        questions:
          - type: mcq
            taskType: multiple_choice
            prompt: What does the example of the helpline show?
            options:
              - Skilled employees dislike having their work timed.
              - Customers care more about politeness than about speed.
              - Small bonuses have little effect on how staff behave.
              - Rewarding a sign of quality can make it meaningless.
            solutions:
              - answerKey: [3]
                explanation: Short calls indicated skill until they earned a bonus. The bonus changed behaviour a great deal, but in the wrong way.
                evidence: Brevity was a reliable sign of competence only for as long as nobody was being paid for it.
          - type: mcq
            taskType: multiple_choice
            prompt: Why does the writer mention a teacher?
            options:
              - To show that harm can be done without dishonesty
              - To suggest that examinations have become too easy
              - To give an example of someone falsifying results
              - To argue that able pupils need the most attention
            solutions:
              - answerKey: [0]
                explanation: The teacher breaks no rule, yet some pupils are neglected. She is contrasted with cases of fraud.
                evidence: Most of the damage is done by conscientious employees who break no rule at all.
          - type: mcq
            taskType: multiple_choice
            prompt: According to the third paragraph, senior managers are slow to notice problems because
            options:
              - they rarely take time to study the charts they are sent.
              - they have never done the jobs that they supervise.
              - their source of information has become unreliable.
              - their figures take too long to be collected.
            solutions:
              - answerKey: [2]
                explanation: They do read their charts, but the measure behind the charts has been distorted.
                evidence: the instrument that would have warned them of decline is the very one that has been distorted
          - type: mcq
            taskType: yes_no_not_given
            prompt: Poor performance was harder to demonstrate before targets were introduced.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [0]
                explanation: The writer says that bad surgeons and schools continued because nobody could prove anything was wrong.
                evidence: without anyone being able to prove that something was wrong
          - type: mcq
            taskType: yes_no_not_given
            prompt: Relying on managers' own impressions is a fair way to decide promotions.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [1]
                explanation: The writer thinks personal judgement is open to prejudice.
                evidence: Personal judgement, moreover, is notoriously susceptible to prejudice
          - type: mcq
            taskType: yes_no_not_given
            prompt: Public services set more targets than private companies do.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [2]
                explanation: The writer speaks of organisations in general and never compares the two sectors.
                evidence: Organisations that discover a loophole typically respond with a second target
          - type: mcq
            taskType: yes_no_not_given
            prompt: It is always a mistake to use two measures that conflict with each other.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [1]
                explanation: “There is a case for” shows that the writer supports such pairs; only large numbers of targets are criticised.
                evidence: There is a case for pairing one measure with another that pulls in the opposite direction
          - type: mcq
            taskType: yes_no_not_given
            prompt: Pilots make fewer errors than doctors.
            options: ['Yes', 'No', Not Given]
            solutions:
              - answerKey: [2]
                explanation: Pilots illustrate honest reporting, and the doctor is only a comparison for how to treat a number.
                evidence: pilots who promptly report their own unintentional errors are largely protected from punishment
          - type: blank_choice
            taskType: matching_sentence_endings
            prompt: Complete each sentence with the correct ending.
            options:
              - shifts effort towards keeping records.
              - attracts more honest applicants.
              - encourages staff to conceal information.
              - allows powerful people to be questioned.
              - makes customers less willing to complain.
              - reduces the motive for misleading managers.
              - lowers the cost of a service.
            blanks:
              - label: Having numerical evidence
              - label: Continually adding new targets
              - label: Punishing every bad result
              - label: Discussing figures with employees
            solutions:
              - answerKey: [3]
                explanation: This is the writer's main defence of numbers.
                evidence: they give outsiders a means of challenging those in authority
              - answerKey: [0]
                explanation: “Documenting their work” is paraphrased as keeping records.
                evidence: staff spend more of their energy on documenting their work than on improving it
              - answerKey: [2]
                explanation: Automatic penalties make people avoid reporting.
                evidence: people will find ways to avoid reporting poor results
              - answerKey: [5]
                explanation: A conversation leaves staff with less incentive to disguise the truth.
                evidence: they have much less incentive to disguise the truth
