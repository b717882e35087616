kind: tutorial
interviewType: job
section: interview
title: What would you change here?
description: Offer an idea to an employer with tact.
topic: Business
tier: basic
releaseDay: 36
lesson:
  - heading: Speak as a user
    text: Try the product or visit the business before the interview. Report one thing that you noticed, and suggest a small change. Then allow that there may be reasons you cannot see from outside; the person who built it could be across the table.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What is one thing you would improve about our product or service?
            respSec: 90
            sampleAnswer: When I ordered from your app last week, I noticed that the delivery fee only appeared on the final screen. I'd try showing it earlier, because surprises make people abandon an order. You may have tested that already, so I'd want to look at the data first.
            rubricCriteria:
              - label: Report an observation
                followUp: What did you notice as a user?
                cues: [noticed, tried, used, saw, found, when I, reviews, confusing, slow, hard to, difficult to, missing, took me, as a customer, as a user, could not find, does not have]
              - label: Suggest a change
                followUp: What would you do about it?
                cues: [would try, suggest, add, would make, improve, simplify, change, could add, could make, could offer, would be better, would be helpful, recommend, introduce, redesign, remove, option, should]
              - label: Allow for what you cannot see
                followUp: How would you check that it is a good idea?
                cues: [data, test, may have, might, feedback, research, check, ask users, ask customers, ask your team, good reason, do not know, from outside, perhaps, maybe, could be wrong, not sure]
