kind: tutorial
interviewType: visa
section: interview
title: A friendly question
description: Stay natural when the interview turns to small talk.
topic: Daily life
tier: basic
releaseDay: 35
lesson:
  - heading: Not everything is a test of your plans
    text: 'An officer may ask about hobbies simply to hear you speak without a script. Answer as you would to a new classmate: one thing that you do, and when or with whom. You do not need to steer back to your university.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What do you do in your free time?
            respSec: 45
            sampleAnswer: I play volleyball with some old school friends every Sunday. And lately I've been learning to cook, with mixed results, since I'll soon have to feed myself.
            rubricCriteria:
              - label: Name an activity
                followUp: What do you enjoy doing?
                cues: [play, read, cook, watch, enjoy, I like, music, sport, walk, swim, volunteer, I go, run, jog, gym, paint, draw, dance, sing, hike, cycle, football, games, photography, yoga, hobby, travel, spend time]
              - label: Add a detail
                followUp: When do you do that, or with whom?
                cues: [friends, every, weekend, evening, usually, lately, club, mother, father, parents, brother, sister, wife, husband, partner, son, daughter, children, uncle, aunt, grandmother, grandfather, family, cousin, once a week, twice a week, often, morning, after work, team, favorite, for years, since I, on Sundays, on Saturdays]
