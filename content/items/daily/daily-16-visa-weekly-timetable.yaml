kind: tutorial
interviewType: visa
section: interview
title: A week in your course
description: Show that you know how much study lies ahead.
topic: Education
tier: basic
releaseDay: 16
lesson:
  - heading: Class time and your own time
    text: A full-time course may have surprisingly few hours in the classroom. Find the figure in your program's handbook, and check whether it is given in hours or credits. Mention independent study as well, so that your picture of the week is complete. “About” is fine.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How many hours of classes will you have each week?
            respSec: 45
            sampleAnswer: About twelve hours, divided among three courses. The handbook also recommends around twenty-five hours of reading and assignments, so I expect to be on campus most weekdays.
            rubricCriteria:
              - label: Give the figure
                followUp: About how many hours is it?
                cues: [<duration>, <number> classes, <number> courses, <number> credits, <number> lectures, <number> a week, about <number>, around <number>]
              - label: Describe the other work
                followUp: What will you do outside class?
                cues: [reading, assignments, homework, project, library, lab, research, independent, prepare, study, essays, revision, coursework, group work, on my own, exercises, thesis, tutorials]
