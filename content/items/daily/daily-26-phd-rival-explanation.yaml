kind: tutorial
interviewType: phd
section: interview
title: Could it be something else?
description: Take a rival explanation seriously.
topic: Science
tier: basic
releaseDay: 26
lesson:
  - heading: Make the rival strong
    text: When a panel suggests another explanation, they are inviting you to think with them. Prepare by finding the best alternative to your own account. State it fairly, then say what evidence separates the two, or admit that yours cannot yet.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What else could explain the results of your last project?
            respSec: 90
            sampleAnswer: I found that streets with more trees had fewer accidents. But those streets might simply be in wealthier areas, with better lighting and newer cars. I compared streets within the same neighborhood, and the pattern became weaker but remained. I still can't rule out differences in traffic volume.
            rubricCriteria:
              - label: Offer an alternative
                followUp: What would a skeptic suggest?
                cues: [might, alternative, another, possible, perhaps, chance, bias, could be, could also, could have, could explain, may be, may have, maybe, confounding, coincidence, artifact, error, reverse, due to]
              - label: Say how to tell them apart
                followUp: How could you rule that out?
                cues: [compared, control, test, checked, experiment, rule out, measure, evidence, randomize, repeat, replicate, larger sample, adjust for, separate, distinguish, follow-up, more data, hold constant]
