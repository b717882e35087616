kind: tutorial
interviewType: phd
section: interview
title: Your field in ten years
description: Make a prediction that you can defend.
topic: Education
tier: basic
releaseDay: 40
lesson:
  - heading: Extend something you can see
    text: A forecast is convincing when it starts from a change that is already under way. Name that change, say what it will make easy, and then ask what will become the new difficulty. That last step is where you show judgment.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How do you think your field will change over the next ten years?
            respSec: 90
            sampleAnswer: Cheap audio recorders are already letting ecologists monitor whole forests, so I expect that collecting data will stop being the hard part. The challenge will be working out what a detected call tells us about the size of a population. That's why I want strong training in statistics as well as fieldwork.
            rubricCriteria:
              - label: Point to a present trend
                followUp: What is already changing?
                cues: [already, recently, trend, growing, increasingly, more and more, right now, today, currently, these days, at the moment, nowadays, starting to, becoming, last few years, rise of, getting cheaper, emerging]
              - label: Make a prediction
                followUp: What will follow from that?
                cues: [I expect, will become, likely, predict, will change, going to, will have, will need, will move, will replace, will make, will allow, will focus, will see, will use, probably, in ten years, in the future, next decade, I believe]
