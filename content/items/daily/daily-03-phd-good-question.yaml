kind: tutorial
interviewType: phd
section: interview
title: What makes a question good
description: Give your own test for a research question.
topic: Education
tier: basic
releaseDay: 3
lesson:
  - heading: Offer a test, then apply it
    text: An abstract question invites a cloud of adjectives. Limit yourself to two standards, and show them at work by turning a weak question from your field into a strong one. The contrast proves that you can do it as well as describe it.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What makes a good research question?
            respSec: 90
            sampleAnswer: It should be specific enough to answer, and the answer should matter whichever way it comes out. For example, asking whether phones harm children is too broad. Asking whether a classroom ban changes reading scores can be tested, and schools would want to know either result.
            rubricCriteria:
              - label: Give your standards
                followUp: How do you tell a good question from a weak one?
                cues: [specific, answerable, testable, clear, matter, feasible, original, new, important, focused, narrow, precise, novel, relevant, gap, measurable, realistic, can be answered, interesting, significant, falsifiable, well defined]
              - label: Apply them
                followUp: Can you give me an example?
                cues: [for example, for instance, such as, once, one time, recently, when I, in my last, in my previous, in my first, at university, ago, <date>, my project, my thesis, my research, my study, my own work, my dissertation, my field, my topic, my proposal, my own, my experiment, my question, during my, during our, I remember, a case, there was a time, last time, at my last, at my previous, in my current, in my internship, while I]
