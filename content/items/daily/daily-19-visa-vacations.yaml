kind: tutorial
interviewType: visa
section: interview
title: Plans for the long break
description: Talk about vacations that are still far away.
topic: Travel
tier: basic
releaseDay: 19
lesson:
  - heading: Plan, hope or might
    text: Nobody expects you to have booked next summer. Look at the academic calendar first, since some programs teach straight through it. Then use a verb that shows how sure you are. For anything that involves work, ask your university's international office what is permitted.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What will you do during the university vacations?
            respSec: 45
            sampleAnswer: The winter break is short, so I'll probably stay on campus. In the summer I plan to go home, because my sister is getting married in July.
            rubricCriteria:
              - label: Give a plan
                followUp: Where will you spend that time?
                cues: [go home, return, stay, visit, travel, course, dissertation, research, internship, study, work on campus, summer school, rest, spend, explore, volunteer, see my family, thesis]
              - label: Say when
                followUp: When is your longest break?
                cues: [<date>, <duration>, summer, winter, spring, between, Christmas, Easter, New Year, short break, long break, after exams, end of the year]
