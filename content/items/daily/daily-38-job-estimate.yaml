kind: tutorial
interviewType: job
section: interview
title: Think aloud with numbers
description: Work through an estimate that nobody expects you to know.
topic: Work
tier: basic
releaseDay: 38
lesson:
  - heading: The steps are the answer
    text: An estimation question tests whether you can break a problem into parts. Say each assumption aloud, use round numbers and reach a figure. Then name the assumption that you trust least. A silent, accurate guess earns less than a clear, rough one.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Roughly how many cups of coffee does a busy café sell in a day?
            respSec: 90
            sampleAnswer: Let's assume it's open for ten hours. In three peak hours, it might serve one cup a minute, which makes a hundred and eighty. In the other seven, perhaps twenty an hour, so a hundred and forty. That's roughly three hundred in total. I'd check the peak rate first, by counting for ten minutes.
            rubricCriteria:
              - label: State your assumptions
                followUp: What are you assuming?
                cues: [assume, suppose, perhaps, imagine, let's say, guess, estimate, maybe, probably, on average, per hour, an hour, if it, if there]
              - label: Reach a figure
                followUp: So what is your estimate?
                cues: [roughly <number>, about <number>, around <number>, <number> total, <number> cups, hundred, thousand, approximately <number>, <number> a day, <number> per day, comes to, gives <number>, makes <number>]
