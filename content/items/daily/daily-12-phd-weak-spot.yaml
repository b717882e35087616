kind: tutorial
interviewType: phd
section: interview
title: The weak spot in your file
description: Address a doubt before it grows in the panel's mind.
topic: Education
tier: basic
releaseDay: 12
lesson:
  - heading: Point to newer evidence
    text: The panel has read your application, so they probably know the weak point already. Name it without a long excuse. Then direct them to something more recent that measures the same ability, or say what you are doing about it now.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What is the weakest part of your application?
            respSec: 90
            sampleAnswer: Probably my low grade in linear algebra in my second year. I tried to memorize procedures without understanding them. Since then, I've taken two courses that build on it and done well in both, and my thesis uses those methods throughout. I think that's a fairer picture of me now.
            rubricCriteria:
              - label: Name it plainly
                followUp: Which part might worry us?
                cues: [grade, weak, lack, limited, little experience, no publications, score, gap, background, not published, not much, never, no experience, low, GPA, different field, not strong, only one]
              - label: Give newer evidence
                followUp: What have you done about it since?
                cues: [since then, course, improved, working on, practice, learned, recently, now I, taught myself, currently, enrolled, manuscript, submitted, make up for, catch up, certificate, later grades, internship, preparing]
