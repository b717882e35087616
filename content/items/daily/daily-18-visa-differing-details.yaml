kind: tutorial
interviewType: visa
section: interview
title: When two papers disagree
description: Explain a difference in your documents calmly.
topic: Travel
tier: basic
releaseDay: 18
lesson:
  - heading: Find it before they do
    text: Lay your papers side by side and compare names, dates and addresses. Differences often have ordinary causes, such as marriage or another way of spelling a name in English. Know which version is correct and why the other exists. Never alter a document yourself.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Is your name written the same way on all your documents?
            respSec: 45
            sampleAnswer: Not quite. My school certificate has a different spelling of my first name, because the school translated it from Arabic. My passport is correct, and I have a letter from the school explaining it.
            rubricCriteria:
              - label: Answer directly
                followUp: Are there any differences?
                cues: [same, different, spelling, match, identical, changed, no difference, middle name, exactly, consistent, spelled, maiden name, surname, order, initial, mistake]
              - label: Point to a document
                followUp: Which document shows the correct name?
                cues: [passport, letter, statement, certificate, document, receipt, transcript, copy, report, record, proof, contract, papers, email, with me, affidavit, diploma, identity card, ID, you can check, show you]
