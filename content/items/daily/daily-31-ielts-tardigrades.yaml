kind: test
format: topical
exam: ielts
section: reading
title: The toughest animal alive?
description: Check four claims against a text that corrects a legend.
topic: Science
tier: basic
releaseDay: 31
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: The limits of the water bear
          paragraphs:
            - Tardigrades, eight-legged animals usually less than a millimetre long, have acquired a reputation for being indestructible. They have been frozen to nearly absolute zero, and in 2007 some survived ten days of exposure to the vacuum of space, although few of those that also received the sun's full radiation recovered.
            - 'Such feats are easily misunderstood. Many species live in the film of water on moss, and when this dries up they draw in their legs and shrivel into a barrel shape known as a tun. Their metabolism all but stops. It is mainly in this condition that they withstand extremes. An active tardigrade is rather fragile: it can be killed by a day in water no hotter than a bath, and it is eaten by mites and by other tardigrades.'
            - Nor did the animals evolve to cope with space. Drying out damages cells in much the same way as radiation does, so protection against an everyday hazard happens to be useful against an exotic one.
          glosses: [vacuum-noun, metabolism-noun, shrivel-verb, withstand-verb]
        questions:
          - type: mcq
            taskType: true_false_not_given
            prompt: Sunlight made no difference to the survival of tardigrades in space.
            options: ['True', 'False', Not Given]
            solutions:
              - {answerKey: [1], explanation: 'Few of the animals exposed to full sunlight recovered, so it mattered greatly.', evidence: few of those that also received the sun's full radiation recovered}
          - type: mcq
            taskType: true_false_not_given
            prompt: A tardigrade takes several hours to turn into a tun.
            options: ['True', 'False', Not Given]
            solutions:
              - {answerKey: [2], explanation: The passage describes the change but not how long it takes., evidence: they draw in their legs and shrivel into a barrel shape known as a tun}
          - type: mcq
            taskType: true_false_not_given
            prompt: Some tardigrades are predators.
            options: ['True', 'False', Not Given]
            solutions:
              - {answerKey: [0], explanation: 'If tardigrades are eaten by other tardigrades, some of them must hunt.', evidence: it is eaten by mites and by other tardigrades}
          - type: mcq
            taskType: true_false_not_given
            prompt: Resistance to radiation is a side effect of another ability.
            options: ['True', 'False', Not Given]
            solutions:
              - {answerKey: [0], explanation: “Happens to be useful” shows that protection from drying brings this benefit by accident., evidence: protection against an everyday hazard happens to be useful against an exotic one}
