kind: tutorial
interviewType: phd
section: interview
title: If your supervisor left
description: Show that your interest rests on more than one person.
topic: Campus life
tier: basic
releaseDay: 18
lesson:
  - heading: Have a second name
    text: Academics move, retire and take leave. The question tests whether the department would still suit you. Before the interview, find one more person whose work touches yours, and think about how your project would shift under their guidance.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What would you do if your preferred supervisor were not available?
            respSec: 90
            sampleAnswer: I'd be disappointed, but I would approach Doctor Silva, whose group uses the same survey methods on a different population. My project would shift from teenagers toward young adults, but the central question would stay the same. I'd also ask the graduate director who else might be a good fit.
            rubricCriteria:
              - label: Name an alternative
                followUp: Who else could supervise you?
                cues: [<name>, another, other faculty, professor, doctor, group, co-supervisor, someone else, second choice, other supervisors, other researchers, colleague, Dr, also works on]
              - label: Say how the project would adapt
                followUp: Would your project have to change?
                cues: [shift, adapt, adjust, change, same, similar, focus, flexible, overlap, modify, reshape, reframe, related, close to, still, emphasis, broaden, open to, fits]
