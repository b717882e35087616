kind: tutorial
interviewType: job
section: interview
title: Keeping your skills fresh
description: Prove that you keep learning with one recent example.
topic: Work
tier: basic
releaseDay: 9
lesson:
  - heading: The latest thing you used
    text: Naming newsletters and courses shows only that you subscribe to them. Mention one habit, then the most recent thing that it taught you and where you applied it. Something small from last month beats a certificate from five years ago.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How do you keep your skills up to date?
            respSec: 90
            sampleAnswer: I set aside Friday lunchtime to read or follow a tutorial, and I try to use each new idea within a week. Last month, I learned how to test a page with a screen reader. I tried it on our booking form and found two buttons that blind customers couldn't use.
            rubricCriteria:
              - label: Describe a habit
                followUp: What do you do regularly?
                cues: [read, course, tutorial, follow, podcast, practice, conference, videos, workshop, every week, newsletter, blog, webinar, meetup, side project, certification, YouTube, subscribe, every day, community, mentor]
              - label: Give a recent example
                followUp: What is the last thing you learned?
                cues: [for example, for instance, such as, once, one time, recently, when I, in my last, in my previous, in my first, at university, ago, <date>, I learned, during my, during our, I remember, a case, there was a time, last time, at my last, at my previous, in my current, in my internship, while I]
