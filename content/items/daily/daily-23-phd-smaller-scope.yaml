kind: tutorial
interviewType: phd
section: interview
title: Half the time, same thesis
description: Find the core of a proposal that is too big.
topic: Education
tier: basic
releaseDay: 23
lesson:
  - heading: Protect one claim
    text: Most proposals promise too much, and the panel wants to see whether you can choose. Do not answer that you would work harder. Say which part the others depend on, which you would drop, and what the smaller thesis could still claim.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: If you had to cut your proposal in half, what would you keep?
            respSec: 90
            sampleAnswer: I'd keep the study of how bilingual children tell stories at home, because everything else depends on those recordings. I would drop the classroom comparison and the second city. I couldn't generalize as widely, but I would still have a careful description that doesn't exist yet.
            rubricCriteria:
              - label: Choose the core and say why
                followUp: Why is that part essential?
                cues: [because, since, so that, reason, that is why, which means, in order to, that way, so I, core, central, essential, most important, main question, heart, foundation, depends on, key, most original, most valuable, priority, due to, as it, thanks to, therefore]
              - label: Say what goes
                followUp: What would you leave out?
                cues: [drop, cut, leave out, remove, postpone, skip, later, give up, reduce, sacrifice, future work, can wait, lose, abandon, set aside, narrow, do without, fewer]
