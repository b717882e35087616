kind: tutorial
interviewType: phd
section: interview
title: Using AI in your research
description: Explain where you draw the line and why.
topic: Technology
tier: basic
releaseDay: 28
lesson:
  - heading: You answer for every sentence
    text: Departments and journals have different rules, so show that you would look them up. Say truthfully what you use such tools for, if anything, and what you keep for yourself. The key point is how you verify the output and protect confidential material.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What role, if any, should AI tools play in your research?
            respSec: 90
            sampleAnswer: I use them for routine things, such as explaining an error in my code, and I test whatever they suggest. I don't rely on them for references, and I'd never upload interview data. I would also follow the department's policy and disclose any use, because I'm responsible for the result.
            rubricCriteria:
              - label: Say where you would use them
                followUp: Which tasks would you use them for?
                cues: [use them, use it, code, grammar, search, summarize, translate, brainstorm, do not use, editing, proofread, polish, debug, draft, literature, routine, transcribe, helpful for, useful for, assistant, avoid]
              - label: Name a safeguard
                followUp: How would you guard against errors?
                cues: [check, test, verify, policy, disclose, responsible, original, rules, not rely, not trust, cannot verify, do not use, myself, double-check, read the source, confidential, acknowledge, declare, transparent, own judgment, my own, never upload, cite, review]
