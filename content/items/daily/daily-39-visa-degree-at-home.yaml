kind: tutorial
interviewType: visa
section: interview
title: Will your degree count at home?
description: Say what you have checked about recognition.
topic: Work
tier: basic
releaseDay: 39
lesson:
  - heading: Name who decides
    text: In fields such as medicine, law, teaching and engineering, a foreign degree may need approval or a further exam. In others, employers decide for themselves. Find out from the relevant body in your country, and report what you learned and any step that remains.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Will this qualification be recognized in your country?
            respSec: 45
            sampleAnswer: Yes. I checked with our national council of architects, and they accept degrees from this school. I'll still need to pass their professional exam before I can register.
            rubricCriteria:
              - label: Answer directly
                followUp: Do employers there accept it?
                cues: [recognized, accept, valid, approved, valued, equivalent, not sure, accredited, respected, recognition, highly regarded, counts, well known, do not know]
              - label: Say how you know
                followUp: How did you check that?
                cues: [checked, asked, website, council, ministry, employer, list, told me, graduates, advertisements, confirmed, contacted, alumni, agreement, government, board, friend, colleague, job ads, looked up, embassy]
