kind: tutorial
interviewType: job
section: interview
title: Catching your own errors
description: Replace “I pay attention to detail” with a method.
topic: Work
tier: basic
releaseDay: 13
lesson:
  - heading: Describe the check
    text: 'Careful people do not simply try harder. They have a step that catches errors even when they are tired. Name yours exactly: what you compare with what, and when. Then mention one real error that it caught.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How do you make sure your work is accurate?
            respSec: 90
            sampleAnswer: I check every important total by a second route. If I've added up invoices by customer, I add them again by month, and the two must match. Last quarter they didn't, and I found an invoice that had been entered twice, just before the report went out.
            rubricCriteria:
              - label: Describe your check
                followUp: What exactly do you check?
                cues: [check, compare, review, test, proofread, checklist, verify, read again, double-check, go over, go through, reread, second look, second pair, validate, reconcile, read aloud]
              - label: Give an example
                followUp: When did that catch a mistake?
                cues: [for example, for instance, such as, once, one time, recently, when I, in my last, in my previous, in my first, at university, ago, <date>, I found, caught, noticed, during my, during our, I remember, a case, there was a time, last time, at my last, at my previous, in my current, in my internship, while I]
