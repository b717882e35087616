kind: tutorial
interviewType: visa
section: interview
title: The rest of the family budget
description: Show that you know what else your sponsor pays for.
topic: Daily life
tier: basic
releaseDay: 20
lesson:
  - heading: Income is only half the picture
    text: The same salary looks different if it supports two people or seven. Ask your sponsor about their other commitments, especially anyone else's education. Say who depends on them, and how your costs fit alongside those.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Who else depends on your sponsor's income?
            respSec: 45
            sampleAnswer: My mother and my younger brother, who is at a public school. My father's salary covers their living costs. The money for my studies is in a separate savings account.
            rubricCriteria:
              - label: Name the dependents
                followUp: Who else does your sponsor support?
                cues: [mother, father, parents, brother, sister, wife, husband, partner, son, daughter, children, uncle, aunt, grandmother, grandfather, family, cousin, nobody, no one, only me, just me, siblings, grandparents, no other, not anyone, dependents]
              - label: Say how both are covered
                followUp: How can they afford your studies as well?
                cues: [salary, income, savings, separate, earns, covers, enough, <amount>, set aside, pension, rent, afford, sufficient, business, own job, supports herself, supports himself, left over]
