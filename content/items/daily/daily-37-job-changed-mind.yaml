kind: tutorial
interviewType: job
section: interview
title: When you were persuaded
description: Show that good evidence can move you.
topic: Work
tier: basic
releaseDay: 37
lesson:
  - heading: Give the other person the credit
    text: This question is the reverse of the one about persuading others. State your first view so that it sounds reasonable, then name the fact or the person that changed it. Finish with what you did to support the better idea.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Tell me about a time someone changed your mind.
            respSec: 90
            sampleAnswer: I thought that daily team meetings were a waste of time, and I said so. A colleague suggested a two-week trial, and then showed me that we'd caught four duplicated tasks in those ten days. I told her she was right, and now I run the meeting when she's away.
            rubricCriteria:
              - label: State your first view
                followUp: What did you think at first?
                cues: [I thought, I believed, at first, I wanted, initially, I assumed, I was sure, used to think, used to believe, originally, was against, convinced that, skeptical, my view, I preferred, in the beginning]
              - label: Say what convinced you
                followUp: What changed your mind?
                cues: [showed, explained, evidence, data, pointed out, convinced, trial, realized, numbers, results, demonstrated, proved, argued, persuaded, example, tried it, saw that, listened, research]
