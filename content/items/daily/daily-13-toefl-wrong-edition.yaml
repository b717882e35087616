kind: test
format: topical
exam: toefl
section: writing
title: 'Email: the wrong textbook'
description: Write a polite, complete request in seven minutes.
topic: Campus life
tier: basic
releaseDay: 13
sections:
  - section: writing
    instructions: Write in full sentences. There is no spelling help, as in the real test.
    durationSeconds: 420
    parts:
      - questions:
          - type: essay
            taskType: email
            prompt: You ordered the newest edition of a textbook from an online bookstore, but an older edition arrived. Your class starts next week. Write an email to the store's manager, Ms. Okafor.
            body:
              style: notes
              lines:
                - 'In your email:'
                - Describe the problem with your order.
                - Explain why the older edition will not do.
                - Say what you would like the store to do.
            sampleAnswer: |-
              Dear Ms. Okafor,

              I am writing about order 5182, which arrived this morning. I paid for the sixth edition of Foundations of Soil Science, but the package contained the fourth edition.

              Unfortunately, I cannot use this version. My professor assigns homework by problem number, and the exercises have changed. The older book is also missing two chapters that we will cover in the first month.

              Since my class begins next Monday, could you please send the correct edition by express delivery? I would also appreciate a prepaid label so that I can return this copy. If the new edition is out of stock, please let me know today, as I would then prefer a refund.

              Thank you for your help.

              Sincerely,
              Minh Tran
