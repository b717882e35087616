kind: test
format: topical
exam: ielts
section: reading
title: The tree that is peeled
description: Decide what a short text on cork does and does not say.
topic: Nature
tier: basic
releaseDay: 0
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: Harvesting cork
          paragraphs:
            - 'Stripping the bark from a tree usually kills it. The cork oak, which grows around the western Mediterranean, is an exception: provided that the living layer beneath is left intact, its thick outer bark simply grows back. The work is done in summer, mostly with hand axes, and takes considerable dexterity.'
            - Growers must be patient. A tree is about twenty-five years old when it is first stripped, and that harvest is too irregular for bottle stoppers, so it is ground up for products such as flooring. In Portugal, the largest producer, the law then requires an interval of at least nine years between harvests. Workers paint the last digit of the year on each trunk as a reminder. Only the third harvest is normally good enough to be cut into whole stoppers.
            - The bark is thought to have evolved as a defence against fire. Its tiny gas-filled cells insulate the trunk and branches, so that a scorched cork oak can sprout again from its crown while many of its neighbours must start from the ground.
          glosses: [dexterity-noun, insulate-verb, intact-adjective, scorch-verb]
        questions:
          - type: mcq
            taskType: true_false_not_given
            prompt: The bark from a tree's first harvest is thrown away.
            options: ['True', 'False', Not Given]
            solutions:
              - {answerKey: [1], explanation: 'It is no good for stoppers, but it is used for other things.', evidence: it is ground up for products such as flooring}
          - type: mcq
            taskType: true_false_not_given
            prompt: Cork harvesters earn more than other farm workers.
            options: ['True', 'False', Not Given]
            solutions:
              - {answerKey: [2], explanation: 'The work is described as skilled, but pay is never mentioned.', evidence: takes considerable dexterity}
          - type: mcq
            taskType: true_false_not_given
            prompt: A number on a cork oak shows when its bark was last removed.
            options: ['True', 'False', Not Given]
            solutions:
              - {answerKey: [0], explanation: The painted digit records the year of the harvest., evidence: Workers paint the last digit of the year on each trunk}
          - type: mcq
            taskType: true_false_not_given
            prompt: A cork oak can produce new growth high above the ground after a fire.
            options: ['True', 'False', Not Given]
            solutions:
              - {answerKey: [0], explanation: 'The crown is the top of a tree, and it is contrasted with starting from the ground.', evidence: a scorched cork oak can sprout again from its crown}
