kind: tutorial
interviewType: visa
section: interview
title: If the money stopped
description: Answer a “what if” about funding with real resources.
topic: Daily life
tier: basic
releaseDay: 13
lesson:
  - heading: Only what exists
    text: A hypothetical question can tempt you to invent a rich relative. Talk it over with your family beforehand, and mention only money or help that really exists. If the honest answer is that you would speak to the university and pause your studies, that is a plan too.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What would you do if your sponsor could no longer pay?
            respSec: 45
            sampleAnswer: I have savings of my own that would cover one semester. I'd talk to the university's financial office immediately, and if there were no solution, I would pause my studies and come home.
            rubricCriteria:
              - label: Name a real fallback
                followUp: What other resources do you have?
                cues: [savings, deposit, loan, insurance, property, scholarship, mother, father, parents, brother, sister, wife, husband, partner, son, daughter, children, uncle, aunt, grandmother, grandfather, family, cousin, no other, do not have, emergency fund, backup, second sponsor, assistantship, financial aid, land, set aside, reserve]
              - label: Say what you would do first
                followUp: What would your first step be?
                cues: [ask, talk, discuss, tell, speak, contact, meet, explain, consult, email, call, apply, sell, pause, return, use my savings, inform, go to the office, defer, take a break, turn to, borrow]
