kind: tutorial
interviewType: visa
section: interview
title: Know your own folder
description: Say which papers you have without searching through them.
topic: Travel
tier: basic
releaseDay: 0
lesson:
  - heading: Name it, then wait
    text: An officer may ask for one paper or for none. Sort your folder into identity, study and money, and learn the English name of each document.
    points:
      - Use the official checklist for your own appointment.
      - Hand over a document only when you are asked for it.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Which documents have you brought with you today?
            respSec: 45
            sampleAnswer: I have my passport, my appointment confirmation and the admission documents from my university. I've also brought my transcripts and my mother's bank statements, since she is my sponsor.
            rubricCriteria:
              - label: Name your identity or study papers
                followUp: What do you have from your university?
                cues: [passport, admission, offer, acceptance, transcript, certificate, diploma, confirmation, form, I-20, CAS, DS-160, degree, test score, identity card, ID, photograph, application]
              - label: Name your financial papers
                followUp: What do you have that shows your funding?
                cues: [bank, statement, scholarship, loan, sponsor, financial, tax, salary, funding, affidavit, pay slip, savings, proof of funds, receipt]
