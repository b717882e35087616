kind: tutorial
interviewType: job
section: interview
title: What gets you going
description: Name what motivates you and prove it with a moment.
topic: Work
tier: basic
releaseDay: 0
lesson:
  - heading: Start from a good day
    text: “I love challenges” could be anyone's answer. Recall the last day when you left work or class feeling pleased, and ask yourself what caused it. Name that cause, describe the day briefly, and point to where the same thing occurs in this job.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What motivates you at work?
            respSec: 90
            sampleAnswer: I enjoy seeing someone's day get easier because of something I made. Last spring, I built a small spreadsheet that saved our receptionist an hour every morning, and I was pleased for a week. This role involves working directly with users, so I'd get to see that effect often.
            rubricCriteria:
              - label: Name what drives you
                followUp: Which part of your work do you enjoy most?
                cues: [enjoy, motivates, love, I like, satisfying, care about, drives me, proud, keeps me going, rewarding, energy, excites, happiest, passion, satisfaction, inspires, driven by, matters to me]
              - label: Give an example
                followUp: When did you last feel that?
                cues: [for example, for instance, such as, once, one time, recently, when I, in my last, in my previous, in my first, at university, ago, <date>, during my, during our, I remember, a case, there was a time, last time, at my last, at my previous, in my current, in my internship, while I]
              - label: Link it to the job
                followUp: Where would you find that in this job?
                cues: [this role, this job, this position, your company, your team, here, in your, you offer, job description, with you, your customers, your product, why I applied, this work]
