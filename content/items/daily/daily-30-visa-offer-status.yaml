kind: tutorial
interviewType: visa
section: interview
title: What your offer letter says
description: Know the status and the conditions of your admission.
topic: Education
tier: basic
releaseDay: 30
lesson:
  - heading: Read past “Congratulations”
    text: Many students never read the second page of their offer. Check whether anything is still required, such as final grades, a language course or a deposit. Be ready to say when the offer came and whether each condition has been met.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Were there any conditions attached to your offer?
            respSec: 45
            sampleAnswer: There was one condition, which was to send my final transcript. I submitted it in June, and the university confirmed my place a week later. I have that letter here.
            rubricCriteria:
              - label: State any conditions
                followUp: Did the university ask for anything more?
                cues: [condition, unconditional, no conditions, required, asked, not any, conditional, needed to, wanted me to, depended on, as long as, provided that, subject to, only thing, no requirements]
              - label: Give the present status
                followUp: Is your place confirmed now?
                cues: [confirmed, met, submitted, sent, accepted, completed, waiting, paid the deposit, fulfilled, done, passed, uploaded, pending, final, received, satisfied, unconditional]
