kind: test
format: topical
exam: ielts
section: reading
title: In praise of short labels
description: Separate a writer's opinions from what is left unsaid.
topic: Arts
tier: basic
releaseDay: 6
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: Reading instead of looking
          paragraphs:
            - Watch the visitors in any art gallery and you will notice a curious routine. They glance at a painting, bend to read the label, and move on, having given more time to the words than to the picture. It is tempting to blame them for laziness, but the fault lies with curators, whose lengthy paragraphs imply that a work cannot be enjoyed until it has been explained.
            - Some galleries have responded by removing labels altogether. This strikes me as a mistake. The expert, who already knows what she is looking at, loses nothing, while the novice is left feeling like a guest at a party where nobody has been introduced. Audio guides are another popular remedy, and they do at least leave the eyes free.
            - 'The best label, in my view, is about forty words long and contains no jargon. Above all, it mentions something that can be checked only by looking again: a half-hidden dog, say, or a hand that the artist has repainted. Its success should be measured by how quickly it sends the reader back to the picture.'
          glosses: [novice-noun, curator-noun, jargon-noun]
        questions:
          - type: mcq
            taskType: yes_no_not_given
            prompt: Visitors are responsible for the little attention that they give to paintings.
            options: ['Yes', 'No', Not Given]
            solutions:
              - {answerKey: [1], explanation: The writer raises this idea only to reject it., evidence: the fault lies with curators}
          - type: mcq
            taskType: yes_no_not_given
            prompt: Having no labels affects beginners more than specialists.
            options: ['Yes', 'No', Not Given]
            solutions:
              - {answerKey: [0], explanation: 'The expert loses nothing, whereas the novice feels excluded.', evidence: the novice is left feeling like a guest at a party where nobody has been introduced}
          - type: mcq
            taskType: yes_no_not_given
            prompt: Galleries should provide audio guides at no charge.
            options: ['Yes', 'No', Not Given]
            solutions:
              - {answerKey: [2], explanation: “Free” describes the listener's eyes. The writer says nothing about price., evidence: they do at least leave the eyes free}
          - type: mcq
            taskType: yes_no_not_given
            prompt: A good label encourages a second look at the work.
            options: ['Yes', 'No', Not Given]
            solutions:
              - {answerKey: [0], explanation: The writer wants a detail that makes the reader return to the picture., evidence: it mentions something that can be checked only by looking again}
