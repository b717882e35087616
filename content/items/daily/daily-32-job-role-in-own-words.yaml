kind: tutorial
interviewType: job
section: interview
title: The job in your own words
description: Show that you understand why the role exists.
topic: Work
tier: basic
releaseDay: 32
lesson:
  - heading: Purpose before duties
    text: Repeating the advertisement proves only that you have read it. Ask yourself what would go wrong if nobody did this job, and begin there. Add two main duties, then invite the interviewer to correct your picture.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What do you understand this role to involve?
            respSec: 90
            sampleAnswer: As I see it, the purpose is to make sure that new customers don't give up in their first three months. Day to day, that means running training calls, watching for accounts that go quiet and reporting common problems to the product team. Is that how you see it?
            rubricCriteria:
              - label: State the purpose
                followUp: Why does this job exist?
                cues: [purpose, goal, make sure, responsible, aim, help, support, ensure, main job, main role, is about, objective, mission, exists to]
              - label: Name the main duties
                followUp: What would you do on a normal day?
                cues: [day to day, daily, tasks, involves, duties, preparing, working with, reporting, that means, includes, handling, writing, analyzing, answering, meeting, testing, building, organizing, every day, responsibilities]
