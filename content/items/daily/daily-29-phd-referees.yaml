kind: tutorial
interviewType: phd
section: interview
title: What your referees would say
description: Describe yourself through someone else's evidence.
topic: Education
tier: basic
releaseDay: 29
lesson:
  - heading: Report what they saw
    text: You may never have read your references, so do not claim to know what is in them. Think of something that your referee watched you do, or a comment that they really made. One quality with its occasion is enough; adding something they helped you improve makes it credible.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How would your thesis adviser describe you as a researcher?
            respSec: 90
            sampleAnswer: I think she'd say that I'm thorough. When two of my measurements disagreed, I spent a weekend tracing the cause to a mislabeled bottle, and she still mentions it. She'd probably add that I wait too long before showing her a draft, which I've been working on.
            rubricCriteria:
              - label: Name a quality
                followUp: Which quality would they mention first?
                cues: [would say, thorough, curious, independent, careful, persistent, reliable, creative, organized, describe me, hardworking, determined, rigorous, motivated, meticulous, patient, stubborn, proactive, would call, would describe, dedicated, detail]
              - label: Give the evidence
                followUp: What did they see you do?
                cues: [for example, for instance, such as, once, one time, recently, when I, in my last, in my previous, in my first, at university, ago, <date>, told me, mentions, when my, when we, when our, when the, wrote in, she saw, he saw, my thesis, during my, during our, I remember, a case, there was a time, last time, at my last, at my previous, in my current, in my internship, while I]
