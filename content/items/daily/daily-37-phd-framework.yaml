kind: tutorial
interviewType: phd
section: interview
title: The lens you look through
description: Explain your theoretical approach without jargon.
topic: Education
tier: basic
releaseDay: 37
lesson:
  - heading: What does it make you notice?
    text: Naming a theory is not the same as using one. Say in plain words what your framework or model claims, and what it leads you to look for. Then mention something that it handles badly, to show that you chose it with open eyes.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Which theory or model guides your work, and why?
            respSec: 90
            sampleAnswer: I use a network model of how innovations spread. It suggests that farmers adopt a new crop when people they trust have done so, which tells me to map friendships as well as prices. Its weakness is that it can overlook who has access to credit, so I'll measure that separately.
            rubricCriteria:
              - label: Explain the idea
                followUp: What does that theory claim?
                cues: [suggests, explains, predicts, assumes, says, argues, treats, describes, idea is, according to, states, holds that, proposes, claims, based on, sees, views, the idea that, means that]
              - label: Note a limit
                followUp: What does it leave out?
                cues: [weakness, limit, overlook, ignore, does not explain, cannot, however, drawback, leaves out, not account, not capture, not cover, simplifies, criticized, neglects, fails, misses, downside, breaks down, not perfect, although]
