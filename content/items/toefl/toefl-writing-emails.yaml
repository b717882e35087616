kind: test
format: topical
exam: toefl
section: writing
title: 'Write an Email: polite requests'
description: Write one formal and one friendly email, each covering three points in seven minutes.
topic: Campus life
tier: basic
isFreeSample: true
authoredOn: 2027-01-07
sections:
  - section: writing
    instructions: Cover all three points, add details of your own, and match your tone to the reader.
    durationSeconds: 840
    parts:
      - title: Write an Email
        questions:
          - type: essay
            taskType: email
            prompt: You have been invited to present a project at a student conference in another city. The conference is on the same day as an exam in Professor Nakamura's course. Write an email to Professor Nakamura.
            respSec: 420
            body:
              style: notes
              lines:
                - Explain the conflict.
                - Say why the conference matters to you.
                - Propose another arrangement for the exam.
            sampleAnswer: |-
              Dear Professor Nakamura,

              I am a student in your Tuesday morning economics class. I have just learned that my project on food prices has been accepted for a student conference in Denver. Unfortunately, my presentation is scheduled for April 14, the day of our second exam.

              This would be my first opportunity to present my own research. I am planning to apply to graduate school next year, so the comments I receive there would be extremely valuable.

              Would you allow me to take the exam a day early? I am free all day on Monday, but I would be happy to come at any other time that suits you. I have attached the invitation for your reference.

              Thank you for considering my request.

              Sincerely,
              Leila Haddad
          - type: essay
            taskType: email
            prompt: Your friend Sam lent you a tent for a weekend trip. During the trip, one of its poles broke. You know that Sam plans to go camping in two weeks. Write an email to Sam.
            respSec: 420
            body:
              style: notes
              lines:
                - Thank Sam and say how the trip went.
                - Explain what happened to the tent.
                - Offer a solution and ask whether it is acceptable.
            sampleAnswer: |-
              Hi Sam,

              Thanks so much for lending me your tent. We had a wonderful weekend at the lake, and we even saw a family of deer on Sunday morning.

              I'm afraid I have some bad news, though. The wind picked up while we were packing, and I bent one of the long poles so far that it snapped. The fabric is fine, but I should have been more careful, and I'm really sorry.

              I know you need the tent in two weeks, so I've already called the manufacturer. They can deliver a new pole by Friday, and of course I'll pay for it. I could bring everything over on Saturday, and we could set it up together to check it. Would that work for you?

              Talk soon,
              Kenji
