kind: tutorial
interviewType: phd
section: interview
title: What would prove you wrong?
description: Show that your idea can be put to a real test.
topic: Science
tier: basic
releaseDay: 13
lesson:
  - heading: Name the unwelcome result
    text: 'If every possible finding would support your view, you do not yet have a hypothesis. State what you expect, then describe a concrete observation, document or counterexample that would make you give it up. Say it calmly: this is a strength of the project.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What evidence would convince you that your hypothesis is wrong?
            respSec: 90
            sampleAnswer: My hypothesis is that patients miss appointments mainly because travel is expensive. So I expect attendance to rise when we provide bus passes. If people used the passes for other trips but attendance stayed the same, I would conclude that cost isn't the main barrier, and look at working hours instead.
            rubricCriteria:
              - label: State what you expect
                followUp: What does your hypothesis predict?
                cues: [hypothesis, expect, predict, I think, I argue, my claim, my idea, assume, I believe, I propose, my theory, I suspect, should increase, should reduce, should see, leads to, causes]
              - label: Describe a contrary result
                followUp: Which result would count against it?
                cues: [unless, no difference, no effect, contradict, opposite, counterexample, if I found, if we found, if the results, if the data, would conclude, would show, would mean, would reject, disprove, falsify, stayed the same, no change, no correlation, not differ, be wrong]
