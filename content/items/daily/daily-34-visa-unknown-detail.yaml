kind: tutorial
interviewType: visa
section: interview
title: A detail you may not know
description: Practice saying “I'm not sure” and staying useful.
topic: Education
tier: basic
releaseDay: 34
lesson:
  - heading: Do not guess a fact
    text: Sooner or later you may be asked something that you never looked up. An invented number can be checked, and then your other answers look doubtful too. Say that you are not sure, and offer the nearest thing that you do know and where it came from.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How many students are there in your program?
            respSec: 45
            sampleAnswer: I'm not sure of the exact number. At the online information session, the director said that most classes have about twenty-five students, but I don't know the total.
            rubricCriteria:
              - label: Give the figure or admit the gap
                followUp: Do you know roughly how many?
                cues: [<number>, not sure, do not know, not certain, no idea, not remember, cannot say]
              - label: Say where your information is from
                followUp: Where did you learn about the program?
                cues: [website, session, said, told me, brochure, email, handbook, read, letter, not see, not checked, not told, heard, saw online, page, webinar, open day, adviser, according to, mentioned, look it up, find out, can check, never asked]
