kind: tutorial
interviewType: phd
section: interview
title: Talking about funding
description: State your funding position without embarrassment.
topic: Education
tier: basic
releaseDay: 8
lesson:
  - heading: Secured, pending or needed
    text: The panel usually asks about money for practical reasons. Sort your sources into what you hold, what you have applied for and what you need from them, with dates if you know them. Do not offer to pay for yourself unless you really can.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How do you plan to fund your doctorate?
            respSec: 90
            sampleAnswer: I've applied for a scholarship from my national research council, and the decision is due in April. It would cover three years of living costs but not tuition. So I'd also like to be considered for a departmental award, and I'd be glad to teach.
            rubricCriteria:
              - label: Name the source
                followUp: Which sources are you considering?
                cues: [scholarship, fellowship, assistantship, grant, studentship, savings, employer, stipend, award, loan, government, self-funded, my own money, family, teaching assistant, research assistant, funded position, sponsor, council, foundation]
              - label: Give its status
                followUp: Is that confirmed yet?
                cues: [applied, apply, decision, confirmed, awarded, waiting, considered, secured, deadline, hope, submitted, pending, hear back, results in, shortlisted, guaranteed, approved, received, already have, offered, not yet]
