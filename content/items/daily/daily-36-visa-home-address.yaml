kind: tutorial
interviewType: visa
section: interview
title: Where home is now
description: Explain your living situation when you have two addresses.
topic: Daily life
tier: basic
releaseDay: 36
lesson:
  - heading: Current and permanent
    text: Students often live in one city and keep a family address in another. Check which you gave where on your application. Then say where you sleep on a normal weeknight, since when, and how the other address fits in.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Where do you live at the moment, and how long have you lived there?
            respSec: 45
            sampleAnswer: I've rented an apartment in Pune for the past two years, because I work there. My permanent address is my parents' house in Nagpur, which is the one in my passport.
            rubricCriteria:
              - label: Name the place
                followUp: Which town or city is that?
                cues: [<name>, city, town, village, apartment, house, dormitory, capital, suburb, district, with my parents, with my family, hostel]
              - label: Say for how long
                followUp: When did you move there?
                cues: [<duration>, <date>, since, all my life, whole life, born, ago, always, grew up, moved, childhood]
