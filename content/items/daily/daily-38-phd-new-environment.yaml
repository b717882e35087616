kind: tutorial
interviewType: phd
section: interview
title: Starting again somewhere new
description: Show that you are ready for a different academic culture.
topic: Campus life
tier: basic
releaseDay: 38
lesson:
  - heading: Name one real difference
    text: Departments differ in how much students are expected to argue, ask and decide for themselves. Find out from a current student what is normal there. Tell the panel which difference you expect to feel most, and how you have handled a similar change.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How will you adjust to a new academic environment?
            respSec: 90
            sampleAnswer: The biggest difference will be the seminars. Where I studied, students rarely challenged a professor, and your students told me that it's expected here. I had a taste of that during an exchange semester, when I made myself ask one question at every meeting. I plan to do the same again.
            rubricCriteria:
              - label: Name a difference
                followUp: What will be new for you?
                cues: [difference, different, independent, language, culture, expected, unlike, new system, more freedom, less structured, informal, compared with, bigger, pace, teaching style, in my country]
              - label: Give your approach
                followUp: What will you do to settle in?
                cues: [plan to, join, ask, talk, attend, practice, meet, learn from, observe, mentor, orientation, get to know, seek advice, routine, listen, take part, reach out, read]
