kind: tutorial
interviewType: job
section: interview
title: Disagreeing with the boss
description: Show that you can speak up and then move on.
topic: Work
tier: basic
releaseDay: 8
lesson:
  - heading: You do not have to win
    text: 'The interviewer wants to see how you raise a concern: privately, early and with evidence. A story in which you were overruled can be the stronger one, provided that you then supported the decision properly.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Tell me about a time you disagreed with your manager.
            respSec: 90
            sampleAnswer: My manager wanted to close our help line an hour earlier. I asked for ten minutes with her and showed her how many calls came in that hour. She still had to cut costs, so I accepted it and suggested a callback form. In the end, we kept most of those customers.
            rubricCriteria:
              - label: State the disagreement
                followUp: What did you disagree about?
                cues: [wanted, disagreed, thought, planned, decided, asked me, believed, did not agree, insisted, preferred, different view, different opinion, felt, concerned, worried]
              - label: Say how you raised it
                followUp: How did you make your case?
                cues: [I decided, I asked, I made, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I checked, I changed, I started, I met, I tested, I listed, I showed, I offered, I told, I compared, I used, I tried, I took, I found, privately, one-to-one, in private, meeting, raised, presented, evidence, I gave, I ran, I led, I fixed, I helped, I planned, I prepared, I analysed, I collected, I contacted, I introduced, I reviewed, I trained, I discussed]
              - label: Give the outcome
                followUp: How did it end?
                cues: [as a result, in the end, finally, eventually, result, outcome, on time, improved, increased, reduced, saved, agreed, succeeded, solved, we finished, afterwards, it worked, turned out, accepted, compromise, went with, changed her mind, changed his mind, final decision, respected, fell, rose, delivered, won, achieved, success, was happy, pleased, approved, percent, went well, right decision, got better, much better]
