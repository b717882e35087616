kind: test
format: topical
exam: ielts
section: reading
title: Permission to stop reading
description: Judge a writer's views on giving up on a book.
topic: Arts
tier: basic
releaseDay: 39
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: The unfinished book
          paragraphs:
            - Many people who will switch off a dull film without a second thought feel obliged to finish every book they start. The habit is usually acquired at school, and it is generally mistaken for a virtue. In practice, it makes people read less. A tedious novel lies beside the bed for months, and since its owner will not begin another until it is done, she ends up looking at her phone instead.
            - I do not suggest that we abandon whatever is demanding. Some of the finest novels are bewildering for a hundred pages, and a reader who insists on instant pleasure will never know them. The useful question is whether one is still curious. Difficulty often sharpens curiosity, whereas dullness extinguishes it.
            - Nor need the decision be permanent. A story about middle-aged regret may mean nothing at nineteen and a great deal at fifty. Those who forced themselves through it too early rarely return, since they believe that they have read it. The reader who gave up still has it to look forward to.
          glosses: [bewildering-adjective, tedious-adjective, extinguish-verb]
        questions:
          - type: mcq
            taskType: yes_no_not_given
            prompt: Insisting on finishing books reduces the amount that people read.
            options: ['Yes', 'No', Not Given]
            solutions:
              - {answerKey: [0], explanation: One boring book blocks all the others., evidence: 'In practice, it makes people read less.'}
          - type: mcq
            taskType: yes_no_not_given
            prompt: A book that is confusing at the start should be given up.
            options: ['Yes', 'No', Not Given]
            solutions:
              - {answerKey: [1], explanation: The writer separates difficulty from dullness and defends books that begin by bewildering us., evidence: I do not suggest that we abandon whatever is demanding.}
          - type: mcq
            taskType: yes_no_not_given
            prompt: Modern novels are less demanding than older ones.
            options: ['Yes', 'No', Not Given]
            solutions:
              - {answerKey: [2], explanation: 'The writer compares younger and older readers, not newer and older novels.', evidence: Some of the finest novels are bewildering for a hundred pages}
          - type: mcq
            taskType: yes_no_not_given
            prompt: The value of a book can depend on the reader's stage of life.
            options: ['Yes', 'No', Not Given]
            solutions:
              - {answerKey: [0], explanation: The same story is said to affect a person differently at two ages., evidence: may mean nothing at nineteen and a great deal at fifty}
