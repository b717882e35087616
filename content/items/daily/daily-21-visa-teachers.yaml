kind: tutorial
interviewType: visa
section: interview
title: Who will teach you?
description: Talk about the people in your department.
topic: Education
tier: basic
releaseDay: 21
lesson:
  - heading: One name you can explain
    text: 'Read the staff page of your department and find someone who teaches a course that you will take. Learn how to say the name and what the person works on. Be exact about contact: reading a profile is not the same as exchanging emails.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Can you name anyone who teaches on your program?
            respSec: 45
            sampleAnswer: Yes, Professor Helen Park teaches the transportation planning course, and her research is on bus networks. I haven't spoken to her, but I watched her talk at the online open day.
            rubricCriteria:
              - label: Give a name or a role
                followUp: Who leads the program?
                cues: [<name>, professor, doctor, director, lecturer, do not remember, do not know, Dr, Mr, Ms, head of, coordinator, not recall, not sure]
              - label: Say what they do
                followUp: What do they teach?
                cues: [teaches, research, works on, specializes, leads, module, expert, course on, course in, in charge, runs, known for, wrote, published, lectures, field is]
