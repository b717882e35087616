kind: test
format: topical
exam: ielts
section: reading
title: How the top floor became the best
description: Choose the right reading of a text on lifts and cities.
topic: Technology
tier: basic
releaseDay: 12
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: Going up
          paragraphs:
            - In a nineteenth-century Paris apartment building, a resident's income could be guessed from the number of stairs he climbed. Prosperous families lived just above the street, while servants and students made do with the attic. Machines for hoisting goods had long existed, but few people would trust their lives to a rope.
            - Elisha Otis did not, therefore, invent the lift. What he offered was a spring-loaded catch that locked the platform in place if the rope failed. Orders were slow until, at a New York exhibition in the 1850s, he stood on a raised platform and had the rope cut. He dropped only a few inches.
            - The social consequences took decades to emerge. Hotels were among the first to discover that guests who no longer had to climb would pay extra to be far from the noise and smells of the street. Gradually the old hierarchy was turned upside down, and the space once left to the poorest tenants became the penthouse.
          glosses: [hierarchy-noun, tenant-noun, hoist-verb, prosperous-adjective]
        questions:
          - type: mcq
            taskType: multiple_choice
            prompt: What was Otis's contribution?
            options:
              - A faster type of platform
              - A stronger kind of rope
              - A device that prevented falls
              - The first machine for raising goods
            solutions:
              - {answerKey: [2], explanation: Hoists already existed. His catch held the platform when the rope broke., evidence: a spring-loaded catch that locked the platform in place if the rope failed}
          - type: mcq
            taskType: multiple_choice
            prompt: What does the writer suggest about the New York demonstration?
            options:
              - It nearly ended in disaster.
              - It helped to attract buyers.
              - It was paid for by hotel owners.
              - It changed cities immediately.
            solutions:
              - {answerKey: [1], explanation: 'Orders were slow “until” the demonstration, so they rose afterwards. The wider changes took decades.', evidence: 'Orders were slow until, at a New York exhibition'}
          - type: mcq
            taskType: multiple_choice
            prompt: What is the writer's main point?
            options:
              - Lifts reversed the status of high and low floors.
              - Lifts reduced the gap between rich and poor.
              - Lifts were accepted sooner in America than in France.
              - Lifts made city streets noisier.
            solutions:
              - {answerKey: [0], explanation: 'The text opens and closes with who lives at the top. Rich and poor changed places, but the gap remained.', evidence: the old hierarchy was turned upside down}
