kind: tutorial
interviewType: visa
section: interview
title: Why they are paying
description: Explain your sponsor's support in everyday terms.
topic: Daily life
tier: basic
releaseDay: 7
lesson:
  - heading: Relationship before reason
    text: With a parent, the reason is obvious and one sentence will do. With a more distant relative, an employer or a foundation, explain the connection and any support that they have given before. If you are paying for yourself, say so.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Why is your sponsor willing to pay for your education?
            respSec: 45
            sampleAnswer: My aunt helped to raise me, and she also paid for my first degree. She wants me to finish my training, so she has been saving for it for several years.
            rubricCriteria:
              - label: State the relationship
                followUp: How do you know your sponsor?
                cues: [mother, father, parents, brother, sister, wife, husband, partner, son, daughter, children, uncle, aunt, grandmother, grandfather, family, cousin, employer, government, foundation, myself, my own, grandparents, guardian, friend, scholarship]
              - label: Give their reason
                followUp: Why did they offer?
                cues: [because, since, so that, reason, that is why, which means, in order to, that way, so I, wants, believes, value, important, promised, merit, saving for, proud, my future, invest, responsibility, duty, tradition, hopes, my grades, supported me, no children, due to, as it, thanks to, therefore]
