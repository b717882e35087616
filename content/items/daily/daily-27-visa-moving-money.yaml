kind: tutorial
interviewType: visa
section: interview
title: Getting money to you
description: Explain how your funds will reach you abroad.
topic: Business
tier: basic
releaseDay: 27
lesson:
  - heading: Follow the payment
    text: 'Having money and being able to use it abroad are separate matters. Read your university''s payment instructions and ask your bank how transfers work. Then describe two routes: one for tuition and one for daily expenses.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How will the money reach you while you are abroad?
            respSec: 45
            sampleAnswer: My father will pay the tuition by bank transfer, directly to the university. For living costs, I'll open a local account when I arrive, and he'll send money every month.
            rubricCriteria:
              - label: Say how tuition is paid
                followUp: How will the university be paid?
                cues: [transfer, wire, directly, portal, online, bank, scholarship, already paid, draft, cheque, pay the university, pay the fees, pay the tuition, website]
              - label: Cover daily expenses
                followUp: How will you pay for everyday things?
                cues: [account, card, every month, monthly, stipend, allowance, send, cash, app, pocket money, each semester, each term, withdraw, each month]
