kind: tutorial
interviewType: job
section: interview
title: New to the industry
description: Connect what you have done to work you have not.
topic: Work
tier: basic
releaseDay: 14
lesson:
  - heading: Same problem, different setting
    text: Agree with the fact, and do not apologize for it. Then find a task in this job that you have already done under another name. Close with what you are doing to learn the part that is really new to you.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: You haven't worked in this industry before. How will you manage?
            respSec: 90
            sampleAnswer: That's true. But in hotel reception I spent three years solving problems for tired, impatient people, and that experience applies directly to software support. What I need to learn is the product. I've started with your free trial and worked through the twenty most popular help articles.
            rubricCriteria:
              - label: Name a skill that transfers
                followUp: Which of your skills would carry over?
                cues: [experience, skill, similar, applies, transfer, same, background, already, in common, relevant, useful here, carry over, bring, used to, also requires, my last job, my previous job]
              - label: Say how you will learn the rest
                followUp: How will you learn what is new?
                cues: [learn, course, reading, training, started, study, ask, shadow, pick up, catch up, research, mentor, podcasts, certificate, up to speed, talk to people]
