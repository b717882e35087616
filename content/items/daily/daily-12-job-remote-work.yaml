kind: tutorial
interviewType: job
section: interview
title: Working well from a distance
description: Explain how people can rely on you without seeing you.
topic: Work
tier: basic
releaseDay: 12
lesson:
  - heading: Make your work visible
    text: A manager's worry about remote work is usually silence. Say how you organize your own day, but give equal time to how others find out what you have finished and where you are stuck. Online study counts as experience.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How do you stay effective when you work remotely?
            respSec: 90
            sampleAnswer: I keep regular hours and plan three tasks each morning, with my phone in another room. Before I log off, I post a short update saying what's done and what's blocked. And if a discussion takes more than a few messages, I suggest a quick call.
            rubricCriteria:
              - label: Describe your routine
                followUp: How do you organize your day?
                cues: [hours, plan, routine, schedule, list, desk, calendar, breaks, focus, same time, workspace, separate room, timer, notifications, distractions, priorities, goals, start at]
              - label: Say how you keep in touch
                followUp: How does your team know what you are doing?
                cues: [update, message, call, meeting, check in, chat, email, share, communicate, Slack, Zoom, video, stand-up, in touch, report, reachable, respond]
