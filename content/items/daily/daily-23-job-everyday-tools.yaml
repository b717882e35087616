kind: tutorial
interviewType: job
section: interview
title: How well do you know it?
description: Describe your software skills through what you have made.
topic: Technology
tier: basic
releaseDay: 23
lesson:
  - heading: Replace “advanced” with a task
    text: One person's “advanced” is another's “basic”. Choose the tool that matters most for this job and describe the most demanding thing that you do with it. If they use something that you have not, say so and name the nearest thing you know.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Which tools or software do you use most in your work?
            respSec: 90
            sampleAnswer: I use Excel every day. I built our stock forecast in it, which combines sales from five stores and flags anything that's about to run out. I haven't used your planning system, but I learned a similar one in about two weeks at my last job.
            rubricCriteria:
              - label: Name the tool
                followUp: Which one do you know best?
                cues: [<name>, I use, spreadsheet, software, system, work with, Excel, Python, SQL, Word, Photoshop, mostly, mainly, rely on, program, app]
              - label: Say what you do with it
                followUp: What have you used it for?
                cues: [built, created, analyze, design, track, write, prepare, report, use it to, use it for, use them for, automate, clean, calculate, edit, draw, plan, organize, dashboards, code, model]
