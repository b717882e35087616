kind: tutorial
interviewType: visa
section: interview
title: Borrowing and paying back
description: Explain any debt with figures that you understand.
topic: Business
tier: basic
releaseDay: 22
lesson:
  - heading: Know three facts
    text: If you have a loan, know the amount, when repayment starts and roughly what you will pay each month. Check that your plan works on a realistic income in the place where you say you will live. If you are not borrowing, say what you are using instead.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Will you have any debt when you graduate, and how would you repay it?
            respSec: 45
            sampleAnswer: Yes, an education loan of fifteen thousand dollars. Payments start a year after I graduate and run for ten years. I'll repay it from my salary at home, while living with my parents.
            rubricCriteria:
              - label: Say what you will owe
                followUp: How much will you owe?
                cues: [<amount>, loan, no debt, no loan, not borrow, not have debt, nothing, owe, borrowed, debt-free, not owe, no debts, not have loan, not take loan]
              - label: Name the source of the money
                followUp: Where will that money come from?
                cues: [salary, income, job, savings, earn, scholarship, mother, father, parents, brother, sister, wife, husband, partner, son, daughter, children, uncle, aunt, grandmother, grandfather, family, cousin, installments, once I work, when I work, employer, government, business]
