kind: tutorial
interviewType: job
section: interview
title: Telling a story with STAR
description: Answer “Tell me about a time” questions with one real, well-shaped story.
topic: Work
tier: basic
authoredOn: 2027-01-07
lesson:
  - heading: What the interviewer is judging
    text: Questions about the past are used to predict how you will behave. The interviewer needs one real event, and above all what you did in it. STAR stands for situation, task, action and result.
  - heading: How to structure an answer
    points:
      - Set the scene and your task in two sentences.
      - Spend more than half of your time on your own actions, saying “I”.
      - End with the result, with a figure if you have one.
  - heading: Common mistakes
    points:
      - Describing what you usually do instead of one occasion.
      - Saying “we” throughout, so that your part is invisible.
      - Running out of time before the result.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Tell me about a time you solved a difficult problem.
            respSec: 90
            sampleAnswer: Last year, one of our stores kept running out of milk although the system showed plenty. I was asked to find the cause. I compared deliveries with sales, and then I spent a morning in the stockroom. I noticed that small crates were being scanned as large ones, so I changed the labels. As a result, shortages fell by eighty percent.
            rubricCriteria:
              - label: Set the scene
                followUp: When and where did this happen?
                cues: [last year, last summer, last spring, last term, when I was, during, in my last, in my previous, in my first, at university, once, one time, <date>, ago, final year, internship, semester, first year, second year, third year, at my last, at my old, at work, at school, while I was]
              - label: Say what you did
                followUp: What did you do yourself?
                cues: [I decided, I asked, I made, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I checked, I changed, I started, I met, I tested, I listed, I showed, I offered, I told, I compared, I found, I took, I gave, I ran, I used, I led, I fixed, I helped, I planned, I prepared, I analysed, I collected, I contacted, I divided, I assigned, I introduced, I replaced, I rewrote, I repeated, I reviewed, I trained, I persuaded, I negotiated, I corrected]
              - label: Give the result
                followUp: How did it turn out?
                cues: [as a result, in the end, finally, result, outcome, on time, improved, increased, reduced, fell, rose, saved, agreed, succeeded, solved, we finished, delivered, won, achieved, success, it worked, was happy, satisfied, pleased, approved, percent]
          - type: speaking
            taskType: interview_question
            prompt: Describe a time you led a group.
            respSec: 90
            sampleAnswer: During my master's, our team of five had to advise a local charity, and after two weeks we had no plan. I offered to coordinate. I asked each person what they did best, divided the work, and set up a short call twice a week. We finished three days early, and the charity adopted our main proposal.
            rubricCriteria:
              - label: Set the scene
                followUp: What was the group trying to do?
                cues: [last year, last summer, last spring, last term, when I was, during, in my last, in my previous, in my first, at university, once, one time, <date>, ago, final year, internship, semester, first year, second year, third year, at my last, at my old, at work, at school, while I was]
              - label: Say how you led
                followUp: What did you do as the leader?
                cues: [I decided, I asked, I made, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I checked, I changed, I started, I met, I tested, I listed, I showed, I offered, I told, I compared, I found, I took, I gave, I ran, I used, I led, I fixed, I helped, I planned, I prepared, I analysed, I collected, I contacted, I divided, I assigned, I introduced, I replaced, I rewrote, I repeated, I reviewed, I trained, I persuaded, I negotiated, I corrected]
              - label: Give the result
                followUp: What did the group achieve?
                cues: [as a result, in the end, finally, result, outcome, on time, improved, increased, reduced, fell, rose, saved, agreed, succeeded, solved, we finished, delivered, won, achieved, success, it worked, was happy, satisfied, pleased, approved, percent]
          - type: speaking
            taskType: interview_question
            prompt: Tell me about a time you had to meet a tight deadline.
            respSec: 90
            sampleAnswer: In my last job, a director needed a pricing study in two days instead of two weeks. I asked which decision it was for, and learned that only twenty products mattered. I listed what I could leave out and got her approval. The study was ready on time, and she used it in the negotiation.
            rubricCriteria:
              - label: Set the scene
                followUp: What was the deadline?
                cues: [last year, last summer, last spring, last term, when I was, during, in my last, in my previous, in my first, at university, once, one time, <date>, ago, final year, <duration>, internship, semester, first year, second year, third year, at my last, at my old, at work, at school, while I was]
              - label: Say what you did
                followUp: How did you organize the work?
                cues: [I decided, I asked, I made, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I checked, I changed, I started, I met, I tested, I listed, I showed, I offered, I told, I compared, prioritise, I found, I took, I gave, I ran, I used, I led, I fixed, I helped, I planned, I prepared, I analysed, I collected, I contacted, I divided, I assigned, I introduced, I replaced, I rewrote, I repeated, I reviewed, I trained, I persuaded, I negotiated, I corrected]
              - label: Give the result
                followUp: Did you make it?
                cues: [as a result, in the end, finally, result, outcome, on time, improved, increased, reduced, fell, rose, saved, agreed, succeeded, solved, we finished, delivered, won, achieved, success, it worked, was happy, satisfied, pleased, approved, percent]
          - type: speaking
            taskType: interview_question
            prompt: Give me an example of learning something quickly.
            respSec: 90
            sampleAnswer: Last summer, the colleague who maintained our database left suddenly, and I had a week to take over. I made a list of the ten jobs that mattered most and practiced each one on a copy of the system. I also wrote instructions as I went. In the end, no report was late, and my notes became the team's manual.
            rubricCriteria:
              - label: Set the scene
                followUp: What did you have to learn, and when?
                cues: [last year, last summer, last spring, last term, when I was, during, in my last, in my previous, in my first, at university, once, one time, <date>, ago, final year, internship, semester, first year, second year, third year, at my last, at my old, at work, at school, while I was]
              - label: Explain your method
                followUp: How did you go about learning it?
                cues: [I decided, I asked, I made, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I checked, I changed, I started, I met, I tested, I listed, I showed, I offered, I told, I compared, practised, watched, read, I found, I took, I gave, I ran, I used, I led, I fixed, I helped, I planned, I prepared, I analysed, I collected, I contacted, I divided, I assigned, I introduced, I replaced, I rewrote, I repeated, I reviewed, I trained, I persuaded, I negotiated, I corrected]
              - label: Give the result
                followUp: What were you able to do afterwards?
                cues: [as a result, in the end, finally, result, outcome, on time, improved, increased, reduced, fell, rose, saved, agreed, succeeded, solved, we finished, delivered, won, achieved, success, it worked, was happy, satisfied, pleased, approved, percent]
          - type: speaking
            taskType: interview_question
            prompt: Tell me about a time you persuaded someone.
            respSec: 90
            sampleAnswer: 'A store manager once refused to use my forecast, because he trusted his own experience. Instead of arguing, I suggested a test: his orders for half the shelves and mine for the rest. After four weeks my half had less waste, though he was better on holidays. He agreed to use the forecast, and I added his holiday rule to it.'
            rubricCriteria:
              - label: Describe the disagreement
                followUp: What did the other person think at first?
                cues: [refused, disagreed, did not want, against, doubt, preferred, worried]
              - label: Say what you did
                followUp: How did you make your case?
                cues: [I decided, I asked, I made, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I checked, I changed, I started, I met, I tested, I listed, I showed, I offered, I told, I compared, I found, I took, I gave, I ran, I used, I led, I fixed, I helped, I planned, I prepared, I analysed, I collected, I contacted, I divided, I assigned, I introduced, I replaced, I rewrote, I repeated, I reviewed, I trained, I persuaded, I negotiated, I corrected]
              - label: Give the result
                followUp: What did they decide?
                cues: [as a result, in the end, finally, result, outcome, on time, improved, increased, reduced, fell, rose, saved, agreed, succeeded, solved, we finished, accepted, delivered, won, achieved, success, it worked, was happy, satisfied, pleased, approved, percent]
          - type: speaking
            taskType: interview_question
            prompt: Describe something you improved without being asked.
            respSec: 90
            sampleAnswer: In my first month, I noticed that new staff all asked the same questions about our product codes. I wrote a two-page guide in my spare time and tested it on the next person who joined. It reduced their training from five days to three, and the company still uses it.
            rubricCriteria:
              - label: Say what you noticed
                followUp: What made you see the need?
                cues: [noticed, realised, saw, found, problem]
              - label: Say what you did
                followUp: What did you do about it?
                cues: [I decided, I asked, I made, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I checked, I changed, I started, I met, I tested, I listed, I showed, I offered, I told, I compared, I found, I took, I gave, I ran, I used, I led, I fixed, I helped, I planned, I prepared, I analysed, I collected, I contacted, I divided, I assigned, I introduced, I replaced, I rewrote, I repeated, I reviewed, I trained, I persuaded, I negotiated, I corrected]
              - label: Measure the effect
                followUp: How much difference did it make?
                cues: [<number>, <amount>, <duration>, percent, half, double]
