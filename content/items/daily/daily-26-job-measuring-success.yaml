kind: tutorial
interviewType: job
section: interview
title: How you know it went well
description: Define good work by its effect.
topic: Work
tier: basic
releaseDay: 26
lesson:
  - heading: Activity is not a result
    text: Calls made and hours worked show effort. Think about what changes for a customer or a colleague when you do your job well, and how you could see that. Offer one measure, and explain why you trust it more than the obvious one.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How do you measure success in your work?
            respSec: 90
            sampleAnswer: In recruiting, the obvious number is how quickly I fill a vacancy. I track that, but I care more about how many people are still with us after a year, because a fast hire who leaves helps nobody. Last year, it was eighteen out of twenty.
            rubricCriteria:
              - label: Name a measure
                followUp: What do you look at?
                cues: [number, track, measure, feedback, target, results, goal, rate, deadline, satisfied, quality, metrics, KPI, sales, on time, impact, outcome, happy, come back, reviews, errors, revenue]
              - label: Say why it matters
                followUp: Why that measure?
                cues: [because, since, so that, reason, that is why, which means, in order to, that way, so I, shows, tells me, matters, means that, proves, sign that, reflects, the point, what counts, real value, due to, as it, thanks to, therefore]
