kind: tutorial
interviewType: job
section: interview
title: Saying the awkward thing
description: Show that you can criticize work and keep the relationship.
topic: Work
tier: basic
releaseDay: 22
lesson:
  - heading: Behavior and effect
    text: “You are careless” starts an argument, while “the last two orders had no phone number” starts a repair. In your story, report what you observed and what it caused. Mention that you chose a private moment and asked for their side.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Describe a time you gave someone difficult feedback.
            respSec: 90
            sampleAnswer: A teammate kept answering questions that clients had addressed to our intern. I spoke to him privately, described two occasions, and explained that she had stopped talking in meetings. He'd honestly thought he was rescuing her. Afterwards he held back, and she led the next call herself.
            rubricCriteria:
              - label: Name the behavior
                followUp: What was the problem?
                cues: [kept, late, mistakes, errors, problem, noticed, missing, was not, quality, rude, interrupted, missed, careless, forgot, ignored, complained, poor, sloppy, behind, did not]
              - label: Say how you raised it
                followUp: How did you tell them?
                cues: [privately, in private, spoke, explained, example, asked, described, told, one-to-one, took aside, coffee, sat down, talked, specific, politely, gently, alone]
              - label: Give the outcome
                followUp: How did it end?
                cues: [as a result, in the end, finally, eventually, result, outcome, on time, improved, increased, reduced, saved, agreed, succeeded, solved, we finished, afterwards, it worked, turned out, changed, thanked, stopped, apologized, grateful, got better, much better, never again, appreciated, fell, rose, delivered, won, achieved, success, was happy, pleased, approved, percent, went well, right decision]
