kind: tutorial
interviewType: visa
section: interview
title: From your door to class
description: Show that you have pictured an ordinary day.
topic: Campus life
tier: basic
releaseDay: 8
lesson:
  - heading: Try the route on a map
    text: Practical questions are easy if you have really planned the move. Look up the journey from your housing, or the area where you hope to live, to your department. Remember the means of transport and the time. If housing is not settled, say “I plan to”.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How will you get to your classes each day?
            respSec: 45
            sampleAnswer: I've applied for a room in graduate housing, so I plan to walk. It's about fifteen minutes from the engineering building, and there's a campus bus in bad weather.
            rubricCriteria:
              - label: Say how you will travel
                followUp: Will you walk or use transport?
                cues: [walk, bus, train, bike, bicycle, cycle, subway, metro, tram, drive, shuttle, on foot, car, scooter, public transport, underground, ride, tube]
              - label: Say how far it is
                followUp: How long will the journey take?
                cues: [<duration>, minutes, miles, kilometers, near, close, on campus, next to, stops, blocks, not far, across the street, km, opposite, short]
