kind: tutorial
interviewType: job
section: interview
title: What you liked least
description: Be candid about a past job without sounding bitter.
topic: Work
tier: basic
releaseDay: 25
lesson:
  - heading: A task, not a person
    text: 'Choose a feature of the work and describe it in a neutral voice. Show that you did it properly anyway, or made it better. Read the job description first: if the thing you dislike is half of this role, that is worth knowing for your own sake.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What did you like least about your last job?
            respSec: 90
            sampleAnswer: Probably that I rarely heard what happened after I handed in a report. It was hard to improve without knowing what had been useful. I started asking for five minutes of feedback after each project, which helped, and it showed me that I want to work closer to the people making decisions.
            rubricCriteria:
              - label: Name one thing
                followUp: Which part did you enjoy less?
                cues: [least, did not like, did not enjoy, hard, difficult, frustrating, repetitive, slow, rarely, lack, tiring, boring, stressful, disliked, too much, long hours, commute, not enough, no room, no chance, limited, paperwork, bureaucracy, unclear, downside, night shifts, routine, wish, missed, too many]
              - label: Show a constructive response
                followUp: How did you deal with it?
                cues: [I decided, I asked, I made, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I checked, I changed, I started, I met, I tested, I listed, I showed, I offered, I told, I compared, I used, I tried, I took, I found, learned, taught me, made the best, dealt with, raised it, volunteered, grateful, coped, I gave, I ran, I led, I fixed, I helped, I planned, I prepared, I analysed, I collected, I contacted, I introduced, I reviewed, I trained, I discussed]
