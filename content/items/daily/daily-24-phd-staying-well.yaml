kind: tutorial
interviewType: phd
section: interview
title: Lasting the distance
description: Talk about the life that will keep you going.
topic: Health
tier: basic
releaseDay: 24
lesson:
  - heading: Rest is part of the plan
    text: A doctorate takes years, and a panel is not reassured by someone who claims to need nothing but work. Mention an activity or people that you really make time for. Show that the habit has already survived a busy period.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What do you do to recover when research gets stressful?
            respSec: 90
            sampleAnswer: I sing in a choir on Thursday evenings. It's impossible to think about data while you're counting bars, and nobody there cares about my results. I kept going even during the last month of my thesis, and I usually solved more on Friday mornings than on any other day.
            rubricCriteria:
              - label: Name what restores you
                followUp: What do you do away from work?
                cues: [walk, run, sport, music, sing, friends, family, cook, exercise, read, sleep, play, break, swim, gym, yoga, meditate, hike, cycle, paint, dance, football, garden, film, day off, rest, bake, nature]
              - label: Show that it works
                followUp: When has that helped you?
                cues: [for example, for instance, such as, once, one time, recently, when I, in my last, in my previous, in my first, at university, ago, <date>, helps me, clears, come back, fresh, refreshed, calmer, energy, afterwards, feel better, new ideas, next day, focus, during my, during our, I remember, a case, there was a time, last time, at my last, at my previous, in my current, in my internship, while I]
