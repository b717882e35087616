kind: test
format: topical
exam: gre
section: verbal
title: When statues wore paint
description: Read closely about a fact that scholars kept forgetting.
topic: Arts
tier: basic
releaseDay: 16
sections:
  - section: verbal
    instructions: You can skip, flag and change answers.
    durationSeconds: 300
    parts:
      - passage:
          paragraphs:
            - 'That Greek marble sculpture was often brightly painted is regularly announced as a recent discovery. In fact, nineteenth-century excavators recorded vivid pigment on newly unearthed statues, and some made watercolors of it before it faded. The persistence of the white ideal therefore cannot be attributed simply to ignorance. More telling is the way in which sculpture was studied: through plaster casts and, later, black-and-white photographs, both of which transmit form while discarding color. Generations of scholars trained on such surrogates came to regard whatever these omitted as inessential, a fact to be conceded in a footnote rather than one that might alter an interpretation.'
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The author mentions watercolors primarily in order to
            options:
              - show that certain knowledge has long been available
              - recommend an alternative to photography
              - illustrate the artistic ambitions of the early excavators
              - explain why ancient pigments fade
              - question the accuracy of excavation records
            solutions:
              - {answerKey: [0], explanation: The watercolors are evidence against calling the color a recent discovery., evidence: nineteenth-century excavators recorded vivid pigment on newly unearthed statues}
          - type: multi
            taskType: reading_comprehension
            prompt: The passage suggests which of the following about the “generations of scholars”?
            options: [Their sense of what mattered was shaped by their study materials., They denied that Greek sculpture had been painted., They considered photographs more reliable than casts.]
            solutions:
              - {answerKey: [0], explanation: 'They conceded the paint but thought it unimportant, which is not denial. Casts and photographs are never ranked.', evidence: came to regard whatever these omitted as inessential}
          - type: mcq
            taskType: select_a_sentence
            prompt: Select the sentence that draws a conclusion rejecting a possible explanation as insufficient.
            options:
              - That Greek marble sculpture was often brightly painted is regularly announced as a recent discovery.
              - In fact, nineteenth-century excavators recorded vivid pigment on newly unearthed statues, and some made watercolors of it before it faded.
              - The persistence of the white ideal therefore cannot be attributed simply to ignorance.
              - 'More telling is the way in which sculpture was studied: through plaster casts and, later, black-and-white photographs, both of which transmit form while discarding color.'
              - Generations of scholars trained on such surrogates came to regard whatever these omitted as inessential, a fact to be conceded in a footnote rather than one that might alter an interpretation.
            solutions:
              - {answerKey: [2], explanation: “Therefore cannot be attributed simply to ignorance” sets one explanation aside. The next sentence supplies a better one., evidence: The persistence of the white ideal therefore cannot be attributed simply to ignorance.}
