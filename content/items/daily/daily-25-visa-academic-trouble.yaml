kind: tutorial
interviewType: visa
section: interview
title: If a course goes badly
description: Show that you know where to find help.
topic: Campus life
tier: basic
releaseDay: 25
lesson:
  - heading: Do not say that it cannot happen
    text: Confidence is fine, but “I never fail” avoids the question. Look up the support that your university offers, such as office hours, tutoring and advisers for international students. Say who you would go to, and that you would go early.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What will you do if you find the course too difficult?
            respSec: 45
            sampleAnswer: I'd talk to my professor and my academic adviser right away. The department also has free tutoring in mathematics, so I would use that and join a study group.
            rubricCriteria:
              - label: Say who you would ask
                followUp: Who could help you?
                cues: [professor, adviser, advisor, tutor, teacher, lecturer, classmates, office, supervisor, friends, other students, teaching assistant, instructor, mentor, staff, support center, writing center]
              - label: Name a practical step
                followUp: What would you change in your studying?
                cues: [tutoring, study group, practice, extra, office hours, more time, workshop, library, schedule, review, study harder, work harder, more hours, revise, videos, recordings, timetable, exercises, fewer courses, notes]
