kind: test
format: topical
exam: toefl
section: reading
title: A cake order in trouble
description: Read between the lines of a short message chain.
topic: Daily life
tier: basic
releaseDay: 14
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 240
    parts:
      - passage:
          title: Messages
          paragraphs:
            - 'Lena (2:05 p.m.): The bakery just called. Their driver is out sick, so they can''t deliver Professor Adler''s retirement cake. They close at four.'
            - 'Tomas (2:07 p.m.): I''m in the lab until five, but my car is in the north lot if anyone wants it.'
            - 'Aisha (2:10 p.m.): I don''t drive, but the number 6 bus stops right outside the bakery.'
            - 'Lena (2:11 p.m.): With a three-layer cake on your lap? Let''s not tempt fate. Tomas, I''ll drop by for your keys. Aisha, could you take over the decorations from me?'
            - 'Aisha (2:12 p.m.): Sure. And ask them to deduct the delivery fee!'
          glosses: [deduct-verb, retirement-noun, layer-noun]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: What is the problem?
            options:
              - An order must now be picked up.
              - A professor has become ill.
              - A cake will not be ready in time.
              - A car has broken down.
            solutions:
              - {answerKey: [0], explanation: 'The cake is fine, but the bakery has nobody to bring it.', evidence: Their driver is out sick}
          - type: mcq
            taskType: read_in_daily_life
            prompt: What does Lena mean by “Let's not tempt fate”?
            options:
              - The bus might arrive too late.
              - The surprise could be discovered.
              - Aisha might be tempted to eat it.
              - The cake could get damaged.
            solutions:
              - {answerKey: [3], explanation: Her question about carrying a tall cake on a bus shows what she is afraid of., evidence: 'With a three-layer cake on your lap?'}
          - type: mcq
            taskType: read_in_daily_life
            prompt: What will Lena most likely do next?
            options: [Catch the number 6 bus, Call another bakery, Go to the lab, Finish the decorations]
            solutions:
              - {answerKey: [2], explanation: 'She needs the keys from Tomas, who cannot leave the lab.', evidence: 'Tomas, I''ll drop by for your keys.'}
