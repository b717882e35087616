kind: tutorial
interviewType: job
section: interview
title: How long will you stay?
description: Show commitment without making a false promise.
topic: Work
tier: basic
releaseDay: 41
lesson:
  - heading: Say what keeps you
    text: Nobody can promise ten years, and interviewers know it. They want to hear that you are not already planning to leave. Name the conditions under which you stay in a job and where you see them here. If you have a fixed end date, be open about it.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How long would you expect to stay with us?
            respSec: 90
            sampleAnswer: I'd hope to stay for several years. It takes about a year to become really useful in a role like this, and I'd want to see the results of my work. As long as I'm still learning and taking on more responsibility, I'd have no reason to look elsewhere.
            rubricCriteria:
              - label: Give an honest horizon
                followUp: What length of time do you have in mind?
                cues: [<duration>, long term, long time, as long as, foreseeable future, build a career, settle, no plans to leave, not planning to leave, at least, indefinitely]
              - label: Say what would keep you
                followUp: What makes you stay in a job?
                cues: [learning, grow, responsibility, contribute, challenge, develop, results, good team, colleagues, progress, promotion, opportunities, valued, interesting, culture, meaningful, career]
