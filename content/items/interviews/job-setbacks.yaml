kind: tutorial
interviewType: job
section: interview
title: Weaknesses and setbacks
description: Talk about mistakes, conflict and criticism honestly and without panic.
topic: Work
tier: basic
authoredOn: 2027-01-07
lesson:
  - heading: What the interviewer is judging
    text: Everyone makes mistakes. The interviewer wants to know whether you notice yours, take responsibility and change. A real but manageable weakness is more convincing than a perfect record.
  - heading: How to structure an answer
    points:
      - Name the weakness or mistake in plain words.
      - Say what you did about it.
      - Show what is different now.
  - heading: Common mistakes
    points:
      - Disguising a strength as a weakness, such as “I work too hard”.
      - Blaming a colleague.
      - Choosing a weakness that is the core of the job.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What is your biggest weakness?
            respSec: 90
            sampleAnswer: I tend to struggle alone for too long before asking for help. It once cost my team two days. Now I give myself one hour, and if I'm still stuck, I write down what I've tried and ask a colleague. It still feels uncomfortable, but my work has become noticeably faster.
            rubricCriteria:
              - label: Name a real weakness
                followUp: What do you find difficult?
                cues: [tend to, weakness, struggle, difficult, not good at, nervous, hard for me, sometimes I, I am too, impatient, shy, perfectionist, need to improve, bad at, lack]
              - label: Describe your remedy
                followUp: What are you doing about it?
                cues: [now I, working on, practise, started, course, improve, try to, these days, I ask, I prepare, I remind, learning, lessons]
          - type: speaking
            taskType: interview_question
            prompt: Tell me about a mistake you made.
            respSec: 90
            sampleAnswer: I once sent a report with the wrong month's prices, and a buyer placed an order based on it. As soon as I noticed, I told my manager and called the supplier, who let us correct most of it. Since then, I've used a short checklist before sending anything, and it hasn't happened again.
            rubricCriteria:
              - label: Own the mistake
                followUp: What exactly went wrong?
                cues: [wrong, mistake, forgot, my fault, missed, error]
              - label: Say how you put it right
                followUp: What did you do when you found out?
                cues: [I decided, I asked, I made, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I checked, I changed, I started, I met, I tested, I listed, I showed, I offered, I told, I compared, apologised, fixed, I found, I took, I gave, I ran, I used, I led, I fixed, I helped, I planned, I prepared, I analysed, I collected, I contacted, I divided, I assigned, I introduced, I replaced, I rewrote, I repeated, I reviewed, I trained, I persuaded, I negotiated, I corrected]
              - label: Give the lesson
                followUp: What do you do differently now?
                cues: [learned, taught me, realised, lesson, since then, now I, next time, I now, I always, these days, showed me, discovered, understood]
          - type: speaking
            taskType: interview_question
            prompt: Describe a conflict with a colleague.
            respSec: 90
            sampleAnswer: In my last team, a colleague kept sending me figures late, and I was getting annoyed. I asked him for a coffee and listened first. It turned out that my deadline fell on his busiest day. We agreed to move it by one day, and the problem disappeared.
            rubricCriteria:
              - label: Set the scene
                followUp: What was the conflict about?
                cues: [last year, last summer, last spring, last term, when I was, during, in my last, in my previous, in my first, at university, once, one time, <date>, ago, final year, disagreed, internship, semester, first year, second year, third year, at my last, at my old, at work, at school, while I was]
              - label: Show that you listened
                followUp: How did you find out their side?
                cues: [listened, asked, talked, understand, discussed, point of view]
              - label: Give the outcome
                followUp: How did it end?
                cues: [as a result, in the end, finally, result, outcome, on time, improved, increased, reduced, fell, rose, saved, agreed, succeeded, solved, we finished, compromise, delivered, won, achieved, success, it worked, was happy, satisfied, pleased, approved, percent]
          - type: speaking
            taskType: interview_question
            prompt: How do you respond to criticism?
            respSec: 90
            sampleAnswer: I try to ask questions before I defend myself. For example, a professor told me that my presentation was confusing. I asked where she had got lost, and realized that I'd left my conclusion until the end. Now I always begin with it.
            rubricCriteria:
              - label: Give an example
                followUp: When did you last receive criticism?
                cues: [for example, for instance, such as, last year, last month, last week, once, recently, when I, in my last, told me, one time, one day, during, ago, at my last]
              - label: Show what changed
                followUp: What did you change afterwards?
                cues: [learned, taught me, realised, lesson, since then, now I, next time, I now, changed, I always, these days, showed me, discovered, understood]
          - type: speaking
            taskType: interview_question
            prompt: Tell me about a goal you did not reach.
            respSec: 90
            sampleAnswer: Last year I tried to start a data club at university, and only four people came. I had planned what interested me without asking anyone else. I learned to test demand first. The next term I ran a survey, offered one practical workshop, and filled the room.
            rubricCriteria:
              - label: Describe the goal
                followUp: What were you trying to achieve?
                cues: [tried to, wanted to, goal, aimed, hoped, target]
              - label: Give the lesson
                followUp: What did you take from it?
                cues: [learned, taught me, realised, lesson, since then, now I, next time, I now, I always, these days, showed me, discovered, understood]
          - type: speaking
            taskType: interview_question
            prompt: How do you cope when there is too much to do?
            respSec: 90
            sampleAnswer: I write everything down and sort it by deadline and importance. If it still doesn't fit, I tell people early. Last month I had two reports due on the same day, so I asked which could wait, and one was moved without any trouble.
            rubricCriteria:
              - label: Describe your method
                followUp: How do you decide what comes first?
                cues: [list, prioritise, deadline, importance, plan, urgent, schedule]
              - label: Give an example
                followUp: When did you last have to do that?
                cues: [for example, for instance, such as, last year, last month, last week, once, recently, when I, in my last, one time, one day, during, ago, at my last]
