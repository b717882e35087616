kind: tutorial
interviewType: job
section: interview
title: Calming an unhappy customer
description: Tell a service story in which you listen before you fix.
topic: Work
tier: basic
releaseDay: 3
lesson:
  - heading: Find the real worry
    text: An angry person's first complaint is often not the real problem. Show the question you asked to uncover it, and then what you offered. Describe the person with respect. If you have never had customers, use anyone who relied on your work.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Describe a time you dealt with an unhappy customer.
            respSec: 90
            sampleAnswer: When I worked in a print shop, a man was furious that his posters were late. I let him finish, apologized, and asked when he really needed them. His event began at six, so I offered to deliver them to the hall myself. In the end, he became a regular customer.
            rubricCriteria:
              - label: Show that you listened
                followUp: How did you find out what they needed?
                cues: [listened, asked, apologized, understand, let him, let her, heard, said sorry, calm, hear him out, hear her out, acknowledged, patiently, let them, took notes]
              - label: Say what you did
                followUp: What did you do about it?
                cues: [I decided, I asked, I made, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I checked, I changed, I started, I met, I tested, I listed, I showed, I offered, I told, I compared, I used, I tried, I took, I found, refund, replaced, exchanged, discount, voucher, I sent, I arranged, I gave, I ran, I led, I fixed, I helped, I planned, I prepared, I analysed, I collected, I contacted, I introduced, I reviewed, I trained, I discussed]
              - label: Give the outcome
                followUp: How did it end?
                cues: [as a result, in the end, finally, eventually, result, outcome, on time, improved, increased, reduced, saved, agreed, succeeded, solved, we finished, afterwards, it worked, turned out, thanked, happy, satisfied, calmed down, came back, review, smiled, stayed with us, fell, rose, delivered, won, achieved, success, was happy, pleased, approved, percent, went well, right decision, got better, much better]
