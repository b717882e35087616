kind: test
format: topical
exam: toefl
section: writing
title: 'Discussion: choose your roommate?'
description: Add a point of your own to a class discussion in ten minutes.
topic: Campus life
tier: basic
releaseDay: 27
sections:
  - section: writing
    instructions: Write in full sentences. There is no spelling help, as in the real test.
    durationSeconds: 600
    parts:
      - questions:
          - type: essay
            taskType: academic_discussion
            prompt: Your professor is teaching a class on sociology. Write a post that answers the question. State and support your opinion, and add something of your own to the discussion.
            minWordCount: 100
            body:
              style: posts
              rows:
                - [Dr. Ferreira, 'Some universities let new students choose their roommates, while others assign them at random. Which policy is better for first-year students, and why?']
                - [Ingrid, 'Students should choose. Starting college is stressful enough, and your room should be the one place where you can relax with someone who understands you.']
                - [Mateo, 'I prefer random assignment. When people choose, they pick someone just like themselves, and they miss the chance to learn about other ways of life.']
            sampleAnswer: |-
              I support random assignment, mainly because choosing is not equally easy for everyone. Students from large local high schools arrive with friends, while those from abroad or from small towns know nobody. If the well-connected students pair up first, the rest are left to feel like the last players picked for a team. A lottery puts everyone in the same position on the first day.

              Ingrid is right that a room should be restful, but I think that depends more on habits than on friendship. My cousin lived with her best friend, and they argued constantly because one of them studied until three in the morning. Universities could ask a few practical questions about sleep and noise, and then let chance decide the rest. That would provide the variety that Mateo values without making daily life miserable.
