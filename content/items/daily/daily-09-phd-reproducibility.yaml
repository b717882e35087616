kind: tutorial
interviewType: phd
section: interview
title: Could someone repeat it?
description: Show how you make your work checkable.
topic: Science
tier: basic
releaseDay: 9
lesson:
  - heading: Think of a stranger
    text: 'Imagine someone opening your files in three years with no way to contact you. Tell the panel what that person would find: notes, raw material and a record of each decision. An occasion when someone really did retrace your work is the best evidence.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How do you make sure that others can check or repeat your work?
            respSec: 90
            sampleAnswer: I never edit the raw data. Every step is in a script, and I keep a dated notebook explaining my decisions. Before submitting my thesis, I asked a classmate to reproduce the main figure on her own laptop. She found one missing file, which I then added.
            rubricCriteria:
              - label: Describe your records
                followUp: What do you write down or keep?
                cues: [notebook, notes, script, record, document, protocol, version, code, cite, log, Git, GitHub, write down, every step, comments, metadata, readme, diary, seeds, parameters, preregister]
              - label: Say how others can use them
                followUp: How would someone else get the same result?
                cues: [share, publish, repository, reproduce, repeat, available, colleague, classmate, appendix, open source, open access, upload, online, public, rerun, replicate, download, supplementary, anyone can, release]
