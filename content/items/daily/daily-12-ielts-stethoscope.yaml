kind: test
format: topical
exam: ielts
section: reading
title: The doctor who listened
description: Choose the right reading of a text on the first stethoscope.
topic: Health
tier: basic
releaseDay: 12
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: A roll of paper
          paragraphs:
            - In 1816 a Paris doctor, René Laennec, was consulted by a young woman with signs of heart disease. Physicians sometimes pressed an ear to a patient's chest, but in this case he felt that it would be improper. Recalling how clearly the scratch of a pin travels along a wooden beam, he rolled some paper into a tube. He had hoped only for an acceptable substitute, and was astonished to hear the heart more distinctly than ever before.
            - The instrument itself was rudimentary, and anyone might have made it. Laennec's real achievement took three more years. He listened to patient after patient, gave a name to each crackle and murmur, and, when people died, examined their organs to discover what had produced the sound.
            - Something was lost as well. Until then, a diagnosis had rested largely on the sick person's own account. Now the body could be questioned directly, and might even contradict its owner. Complaints that doctors attend to their instruments rather than their patients are older than we tend to suppose.
          glosses: [rudimentary-adjective, contradict-verb, improper-adjective, physician-noun]
        questions:
          - type: mcq
            taskType: multiple_choice
            prompt: What surprised Laennec about the paper tube?
            options:
              - It showed that the woman was healthy.
              - It carried sound further than wood did.
              - It worked better than the existing method.
              - It made his patient feel uncomfortable.
            solutions:
              - {answerKey: [2], explanation: He expected a mere substitute for the ear and got something clearer., evidence: was astonished to hear the heart more distinctly than ever before}
          - type: mcq
            taskType: multiple_choice
            prompt: What does the writer regard as Laennec's main contribution?
            options:
              - Designing an instrument that was hard to copy
              - Linking sounds to their physical causes
              - Finding cures for diseases of the chest
              - Training a generation of doctors
            solutions:
              - {answerKey: [1], explanation: The tube was simple. The important work was learning what each sound meant., evidence: examined their organs to discover what had produced the sound}
          - type: mcq
            taskType: multiple_choice
            prompt: What does the writer say was lost?
            options:
              - The importance of the patient's story
              - The skill of listening with the ear alone
              - The public's trust in new instruments
              - The privacy of medical records
            solutions:
              - {answerKey: [0], explanation: Doctors could now get evidence from the body without relying on what the patient said., evidence: a diagnosis had rested largely on the sick person's own account}
