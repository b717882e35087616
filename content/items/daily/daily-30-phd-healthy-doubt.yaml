kind: tutorial
interviewType: phd
section: interview
title: An idea you doubt
description: Disagree with your field in a measured way.
topic: Education
tier: basic
releaseDay: 30
lesson:
  - heading: Be fair before you object
    text: The panel wants independence, not rebellion. Choose an assumption that you know well and say why sensible people accept it. Then give the particular case in which you think it fails. A narrow doubt with a reason beats a sweeping attack.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Is there a common assumption in your field that you question?
            respSec: 90
            sampleAnswer: Transport models usually assume that travel time is simply wasted. That's convenient, and it's reasonable for drivers. But I doubt it holds on trains, because many passengers I surveyed chose a slower service where they could sit and work. If so, we may be overvaluing speed compared with comfort.
            rubricCriteria:
              - label: State the assumption
                followUp: What do most people in your field assume?
                cues: [assume, assumption, believe, usually, common, standard, accepted, traditional, most people, most researchers, taken for granted, widely, conventional, many think, treat, supposed, the idea that]
              - label: Give grounds for doubt
                followUp: What makes you doubt it?
                cues: [because, evidence, data, found, suggests, for example, fails, ignores, however, in reality, in practice, studies show, not true, not hold, not always, overlooks, in my experience, observed, counterexample]
