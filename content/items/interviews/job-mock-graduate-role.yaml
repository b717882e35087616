kind: tutorial
format: mock
interviewType: job
section: interview
title: Graduate job interview
description: A full first-round interview with a hiring manager, with follow-up questions.
topic: Work
tier: full
authoredOn: 2027-01-07
lesson:
  - heading: Before you start
    text: Choose a real vacancy and keep it in mind throughout. Have three true stories ready, and use a different one for each question.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Welcome. To begin, how would you sum up your background?
            respSec: 90
            sampleAnswer: I'm a mechanical engineering student in my final year. I spent last summer at a pump factory, where I designed a tool that saved ten minutes on each assembly. That made me want to work in production, which is why I applied for this position.
            rubricCriteria:
              - label: Say what you do now
                followUp: What is your situation at present?
                cues: [currently, I am a, I am an, graduated, work as, right now, these days, final year, last semester, I am studying, I work at, I work for, I work in, I work on, I am finishing, <name> student, at present, my current]
              - label: Give one achievement
                followUp: What have you achieved so far?
                cues: [I built, we built, I led, won, increased, reduced, rose, succeeded, founded, award, prize, promoted, published, achieved, success, percent, improved by, I improved our, I solved, fell by, fell from, saved <number>, saved money, saved time, I delivered, came first, top of my, proud, reached <number>]
              - label: Connect it to this job
                followUp: How does that bring you to us?
                cues: [this role, this job, this position, your team, your company, join you, with you, I applied, why I am here, work here]
          - type: speaking
            taskType: interview_question
            prompt: There are many employers in this field. Why us?
            respSec: 90
            sampleAnswer: I read that your company repairs and resells its old machines instead of scrapping them. Designing for repair was the subject of my thesis, so I have some background in it, and I'd like to see it done for real.
            rubricCriteria:
              - label: Say something specific about the employer
                followUp: What have you learned about us?
                cues: [your company, your product, your team, your customers, your service, your app, your firm, you opened, you launched, I read, mission, your projects, you make, you build, you are known, leader in, admire, your culture, your values, your reputation, I noticed your, I noticed that you, I saw that you, I heard that you, you have, you offer, your work, your brand, your clients]
              - label: Link it to yourself
                followUp: Why does that suit you?
                cues: [background, my goal, my interest, matters to me, my experience, I have experience, my skills, my values, suits me, fits my, matches my, I want grow, I want learn, I care, important to me, I have worked, I studied]
          - type: speaking
            taskType: interview_question
            prompt: Which achievement are you proudest of?
            respSec: 90
            sampleAnswer: In my final year, our student racing car kept overheating. I tested three cooling layouts in the evenings and built the best one from spare parts. The temperature fell by fifteen degrees, and we finished the race for the first time.
            rubricCriteria:
              - label: Set the scene
                followUp: When was this?
                cues: [last year, last summer, last spring, last term, when I was, in my last, in my previous, in my first, at university, one time, final year, internship, first year, second year, third year, at my last, at my old, at work, at school, while I was, in <date>, last month, last week, <duration> ago, I once, once I, during my, last semester]
              - label: Say what you did
                followUp: What was your own part?
                cues: [I decided, I asked, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I checked, I changed, I tested, I listed, I showed, I offered, I told, I compared, I led, I fixed, I helped, I prepared, I analysed, I collected, I contacted, I divided, I assigned, I introduced, I replaced, I rewrote, I repeated, I reviewed, I trained, I persuaded, I negotiated, I corrected, I started by, I made a new, I made sure, I took over, I took charge, I met with, I found another, I apologised, I redid]
              - label: Give the result
                followUp: What was the result?
                cues: [as a result, in the end, finally, result, outcome, on time, increased, reduced, rose, succeeded, we finished, won, achieved, success, it worked, was happy, satisfied, pleased, approved, percent, it improved, things improved, improved by, problem solved, fell by, fell from, saved <number>, saved money, saved time, they agreed, he agreed, she agreed, we agreed, we delivered, we launched, after that, thanks to that, went well]
          - type: speaking
            taskType: interview_question
            prompt: Tell me about working with someone who was not doing their share.
            respSec: 90
            sampleAnswer: During a lab project, my partner stopped answering messages. I spoke to her privately and learned that she was lost with the software. I offered to swap tasks, so she wrote the report while I ran the model. We handed it in on time.
            rubricCriteria:
              - label: Say what you did
                followUp: How did you approach them?
                cues: [I decided, I asked, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I checked, I changed, I tested, I listed, I showed, I offered, I told, I compared, I led, I fixed, I helped, I prepared, I analysed, I collected, I contacted, I divided, I assigned, I introduced, I replaced, I rewrote, I repeated, I reviewed, I trained, I persuaded, I negotiated, I corrected, I started by, I made a new, I made sure, I took over, I took charge, I met with, I found another, I apologised, I redid]
              - label: Give the outcome
                followUp: What happened after that?
                cues: [as a result, in the end, finally, result, outcome, on time, increased, reduced, rose, succeeded, we finished, won, achieved, success, it worked, was happy, satisfied, pleased, approved, percent, it improved, things improved, improved by, problem solved, fell by, fell from, saved <number>, saved money, saved time, they agreed, he agreed, she agreed, we agreed, we delivered, we launched, after that, thanks to that, went well]
          - type: speaking
            taskType: interview_question
            prompt: What would your last supervisor say you need to improve?
            respSec: 90
            sampleAnswer: He'd say that I tend to start building before I've finished planning, and he'd be right. Now I sketch two alternatives and show them to someone before I pick up a tool.
            rubricCriteria:
              - label: Name a real weakness
                followUp: What is the weakness, specifically?
                cues: [tend to, weakness, struggle, difficult, not good at, nervous, too much, sometimes I, I am too, impatient, shy, perfectionist, need to improve, bad at, lack]
              - label: Describe your remedy
                followUp: How are you working on it?
                cues: [now I, practise, these days, I prepare, I remind, lessons, I have started, I have been, I am learning, working on it, working on that, taking course, I try, ask for feedback]
          - type: speaking
            taskType: interview_question
            prompt: Suppose you found an error in work that had already gone to a customer. What would you do?
            respSec: 90
            sampleAnswer: I'd check how serious it was and tell my manager straight away. Then I'd prepare a correction, so that we could contact the customer with a solution. Afterwards, I'd look at how to prevent it next time.
            rubricCriteria:
              - label: Be open about it
                followUp: Who would you inform?
                cues: [inform, contact, admit, would report, report it, would tell, tell manager, tell customer, tell them, would explain, call customer, apologise, let know, honest]
              - label: Fix it and prevent it
                followUp: How would you stop it from happening again?
                cues: [prevent, next time, checklist, avoid, in future, correct it, corrected version, fix it, fix mistake, not happen again, add check, find cause, change process]
          - type: speaking
            taskType: interview_question
            prompt: We are nearly out of time. What would you like to ask me?
            respSec: 90
            sampleAnswer: How do new engineers divide their time between the office and the factory floor? And what would my first project be?
            rubricCriteria:
              - label: Ask about the work
                followUp: Is there anything about the job you are curious about?
                cues: [could you, can you, what does, what would, how do, how is, how often, would like to know, I wonder, what are, is there, are there, who would, who will, what is, what will, when will, when can, do you, how many, how long, would I, will I, my question]
