kind: test
format: topical
exam: ielts
section: reading
title: Three ways to beat a drought
description: Match each survival trick to the plant that uses it.
topic: Nature
tier: basic
releaseDay: 15
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: Plants without rain
          paragraphs:
            - Desert plants have found strikingly different answers to the same problem. The saguaro cactus of Arizona and Mexico hoards water. Most of its roots lie just beneath the surface, where they can catch even a brief shower, and its pleated stem expands like an accordion as it fills.
            - The mesquite tree, which often grows nearby, keeps no such reserve. Instead it sends roots far down, sometimes for tens of metres, until they reach permanently damp ground. This allows it to stay green through a drought, although ranchers, who find it almost impossible to clear from their pasture, seldom admire the achievement.
            - The resurrection plant of the Chihuahuan Desert neither stores water nor searches for it. It simply dries out, curling into a brown ball that any passer-by would take for dead. Sugars protect its cells while it lies dormant, and within about a day of being wetted it opens and turns green again.
          glosses: [dormant-adjective, drought-noun, hoard-verb, pasture-noun]
        questions:
          - type: blank_choice
            taskType: matching_features
            prompt: Which plant does each statement describe? You may use a plant more than once.
            options: [Saguaro, Mesquite, Resurrection plant]
            blanks:
              - {label: Some people regard it as a nuisance.}
              - {label: Its appearance can be misleading.}
              - {label: It swells in order to keep water for later.}
              - {label: It relies on a supply deep underground.}
            solutions:
              - {answerKey: [1], explanation: Ranchers try to remove it and do not admire it., evidence: 'ranchers, who find it almost impossible to clear from their pasture'}
              - {answerKey: [2], explanation: It looks dead when it is only dormant., evidence: a brown ball that any passer-by would take for dead}
              - {answerKey: [0], explanation: 'The resurrection plant also changes shape, but it does not store water.', evidence: its pleated stem expands like an accordion as it fills}
              - {answerKey: [1], explanation: 'The saguaro''s roots are mostly shallow, whereas these reach damp ground.', evidence: 'it sends roots far down, sometimes for tens of metres'}
