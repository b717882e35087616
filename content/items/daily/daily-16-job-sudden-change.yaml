kind: tutorial
interviewType: job
section: interview
title: When the plan changed
description: Show how you find your feet after a change.
topic: Work
tier: basic
releaseDay: 16
lesson:
  - heading: Get to your first move
    text: Do not spend long on how unexpected or unfair the change was. One sentence of before and after is enough. The evidence of flexibility is the first practical thing that you did, and how soon you were working well again.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Tell me about a big change you had to adapt to.
            respSec: 90
            sampleAnswer: Our clinic switched to a new booking system with only a week's notice. I'd been very fast on the old one, so it was frustrating. I listed my ten most common tasks and practiced them each day before we opened. As a result, I was back to my normal speed within two weeks.
            rubricCriteria:
              - label: Describe the change
                followUp: What changed?
                cues: [changed, switched, moved, replaced, reorganized, cancelled, new system, new manager, new software, new team, new role, merged, restructured, remote, transferred, introduced, bought by, closed, pandemic]
              - label: Say how you adapted
                followUp: What did you do about it?
                cues: [I decided, I asked, I made, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I checked, I changed, I started, I met, I tested, I listed, I showed, I offered, I told, I compared, I used, I tried, I took, I found, practiced, learned, training, tutorials, adjusted, routine, I gave, I ran, I led, I fixed, I helped, I planned, I prepared, I analysed, I collected, I contacted, I introduced, I reviewed, I trained, I discussed]
              - label: Give the outcome
                followUp: How did it end?
                cues: [as a result, in the end, finally, eventually, result, outcome, on time, improved, increased, reduced, saved, agreed, succeeded, solved, we finished, afterwards, it worked, turned out, got used to, comfortable, faster, confident, back to normal, fell, rose, delivered, won, achieved, success, was happy, pleased, approved, percent, went well, right decision, got better, much better]
