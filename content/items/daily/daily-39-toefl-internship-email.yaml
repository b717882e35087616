kind: test
format: topical
exam: toefl
section: reading
title: An email with a deadline
description: Work out what an internship offer needs from you.
topic: Work
tier: basic
releaseDay: 39
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 240
    parts:
      - passage:
          title: 'Subject: Your summer placement'
          paragraphs:
            - Dear Mr. Osei,
            - We are pleased to offer you a ten-week internship beginning June 8. You applied to our marketing team, but those positions have been filled. Given your coursework in statistics, we believe that customer research would suit you equally well. The pay is the same.
            - Please confirm by April 20, after which the offer will go to another candidate. There is no need to send identification yet; our personnel office will request it in May.
            - We do not provide accommodation, but I can put you in touch with former interns who may have suggestions. Travel on your first day will be reimbursed.
            - Sincerely, Joanna Weiss
          glosses: [internship-noun, confirm-verb, reimburse-verb]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: How does the offer differ from what Mr. Osei requested?
            options: [It pays a lower wage., It lasts for fewer weeks., It begins on a later date., It is with another team.]
            solutions:
              - {answerKey: [3], explanation: 'Marketing is full, so he is offered customer research.', evidence: 'You applied to our marketing team, but those positions have been filled.'}
          - type: mcq
            taskType: read_in_daily_life
            prompt: What must Mr. Osei do by April 20?
            options: [Send proof of his identity, Say whether he accepts, Finish a statistics course, Contact the personnel office]
            solutions:
              - {answerKey: [1], explanation: Only the confirmation is due then. Identification comes in May., evidence: Please confirm by April 20}
          - type: mcq
            taskType: read_in_daily_life
            prompt: Why does Ms. Weiss mention former interns?
            options:
              - They may know of places to live.
              - They could drive him on his first day.
              - They can describe the daily work.
              - They recommended him for the position.
            solutions:
              - {answerKey: [0], explanation: The offer of contact follows directly from the remark about accommodation., evidence: 'We do not provide accommodation, but I can put you in touch with former interns'}
