kind: test
format: topical
exam: gre
section: verbal
title: What shipwrecks can't tell us
description: Weigh the evidence in a short passage on ancient trade.
topic: History
tier: basic
releaseDay: 2
sections:
  - section: verbal
    instructions: You can skip, flag and change answers.
    durationSeconds: 300
    parts:
      - passage:
          paragraphs:
            - The number of known Mediterranean shipwrecks peaks around the first century and falls steeply thereafter, a pattern often read as a record of the rise and decline of Roman commerce. Yet a wreck is usually noticed only because its cargo forms a mound on the seabed. Clay jars, which are nearly indestructible, form such mounds; wooden barrels, which increasingly replaced them, do not. It does not follow that trade never contracted, since evidence on land suggests that it eventually did. But the wrecks alone can establish neither when the contraction began nor how severe it was.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The primary purpose of the passage is to
            options:
              - propose a new method of locating wrecks
              - deny that Roman commerce ever declined
              - compare trade by land with trade by sea
              - question how much one kind of evidence can show
              - explain why merchants came to prefer barrels to jars
            solutions:
              - {answerKey: [3], explanation: The author accepts that trade declined but doubts that wrecks can date or measure the decline., evidence: the wrecks alone can establish neither when the contraction began nor how severe it was}
          - type: multi
            taskType: reading_comprehension
            prompt: Which statements does the passage support?
            options: [Ships carrying barrels sank less often than ships carrying jars., The chance that a wreck is found depends partly on what it carried., The count of known wrecks could fall even if shipping stayed constant.]
            solutions:
              - {answerKey: [1, 2], explanation: 'Barrels make wrecks harder to notice, which lowers the count without any change in traffic. Nothing suggests that they made ships safer.', evidence: a wreck is usually noticed only because its cargo forms a mound on the seabed}
          - type: mcq
            taskType: select_a_sentence
            prompt: Select the sentence in which the author guards against an overextension of the passage's own argument.
            options:
              - The number of known Mediterranean shipwrecks peaks around the first century and falls steeply thereafter, a pattern often read as a record of the rise and decline of Roman commerce.
              - Yet a wreck is usually noticed only because its cargo forms a mound on the seabed.
              - Clay jars, which are nearly indestructible, form such mounds; wooden barrels, which increasingly replaced them, do not.
              - It does not follow that trade never contracted, since evidence on land suggests that it eventually did.
              - But the wrecks alone can establish neither when the contraction began nor how severe it was.
            solutions:
              - {answerKey: [3], explanation: “It does not follow” stops the reader from concluding that there was no decline at all., evidence: 'It does not follow that trade never contracted, since evidence on land suggests that it eventually did.'}
