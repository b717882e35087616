kind: tutorial
interviewType: job
section: interview
title: Are you talking to others?
description: Answer honestly without giving away more than you need to.
topic: Work
tier: basic
releaseDay: 21
lesson:
  - heading: Stage, not names
    text: The interviewer mostly wants to know how quickly they must act. Say how far along you are elsewhere; you may keep the names to yourself. Never invent an offer. Finish with what attracts you to this role in particular.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Are you interviewing with other companies?
            respSec: 90
            sampleAnswer: Yes, I'm at an early stage with two other firms, both for junior design roles. I don't have any offers or deadlines yet, and I'd tell you if that changed. This position interests me most, because designers here take part in customer research.
            rubricCriteria:
              - label: Say where you stand
                followUp: How far along are you with them?
                cues: [stage, interview, applied, offer, process, only, no other, not interviewing, talking, exploring, conversations, applications, few others, waiting to hear, second round, not applied, just you]
              - label: Return to this role
                followUp: How does this job compare?
                cues: [this position, this role, this job, your company, here, first choice, your team, top choice, priority, favorite, prefer you, yours, this one, this opportunity, with you]
