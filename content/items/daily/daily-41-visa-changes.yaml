kind: tutorial
interviewType: visa
section: interview
title: Has anything changed?
description: Bring your application up to date in a sentence.
topic: Travel
tier: basic
releaseDay: 41
lesson:
  - heading: Reread your form the night before
    text: Weeks may pass between applying and the interview. A new job, address, sponsor or scholarship can leave your form out of date. Keep a copy, compare it with your situation today, and be ready to state the old fact and the new one. Official instructions explain how to correct a form.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Has anything changed since you submitted your application?
            respSec: 45
            sampleAnswer: Yes, one thing has changed. Last week the university awarded me a scholarship of five thousand dollars, so my parents will pay less than the form says. I have the letter here.
            rubricCriteria:
              - label: Answer directly
                followUp: Is everything on the form still correct?
                cues: [changed, nothing, same, no changes, still correct, not changed, up to date, new job, new address, new passport, moved, as before, still true, accurate, update, only difference]
              - label: Support your answer
                followUp: Have you checked it, or brought anything new?
                cues: [letter, statement, certificate, document, receipt, transcript, copy, report, record, proof, contract, papers, email, with me, checked, reviewed, read, the form is, went through, looked at, show you, confirm, evidence]
