kind: tutorial
interviewType: phd
section: interview
title: How much is enough?
description: Justify the size of your study.
topic: Science
tier: basic
releaseDay: 19
lesson:
  - heading: A reason for the number
    text: '“As much as possible” is not a plan. Whether you count participants, samples, texts or test cases, explain what determines the amount: the smallest effect worth finding, the range that you must cover, or the point where new cases add nothing. A rough figure is enough.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How will you know when you have collected enough evidence?
            respSec: 90
            sampleAnswer: I'd first decide on the smallest improvement that would matter to teachers, and then run a power calculation. Based on earlier studies, I expect to need about two hundred students. I would check that estimate in a pilot and recruit extra people, since some will drop out.
            rubricCriteria:
              - label: Give a principle
                followUp: What determines how much you need?
                cues: [power, saturation, effect, representative, pattern, consistent, precision, cover, stable, earlier studies, nothing new, significant, confidence interval, sample size, converge, repeat, replicate, same themes, no new, robust, several sources, stopping rule]
              - label: Give an estimate or a check
                followUp: Roughly how much do you expect to need?
                cues: [pilot, estimate, preliminary, trial, review, about <number>, around <number>, at least <number>, <number> interviews, <number> participants, <number> samples, calculate, supervisor, committee, simulation, check]
