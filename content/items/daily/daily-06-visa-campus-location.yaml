kind: tutorial
interviewType: visa
section: interview
title: Put your campus on the map
description: Show that you know where you are going.
topic: Campus life
tier: basic
releaseDay: 6
lesson:
  - heading: From small to large
    text: 'Many universities have several campuses, and some are far from the city in their name. Check the address on your offer. Then practice it in three steps: the town, the state or region, and the distance from somewhere well known.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Where exactly is your campus?
            respSec: 45
            sampleAnswer: It's in Corvallis, a small city in western Oregon. The campus is close to the downtown area, and it's about ninety minutes south of Portland by car.
            rubricCriteria:
              - label: Name the place
                followUp: Which town or city is it in?
                cues: [<name>, city, town, state, region]
              - label: Locate it
                followUp: What is it near?
                cues: [near, close to, north, south, east, west, center, centre, downtown, outside, miles, kilometers, <duration>, next to, suburb, coast, far from, edge of, middle of, not far, km, near the]
