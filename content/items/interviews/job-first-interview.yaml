kind: tutorial
format: level_check
interviewType: job
section: interview
title: Your first job interview
description: Six common questions that show how clearly you answer today.
topic: Work
tier: basic
authoredOn: 2027-01-07
lesson:
  - heading: Before you start
    text: Think of a real job that you would like, and answer from your own experience. Study projects and volunteering count. You will see which points you covered and how clearly you spoke.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Thanks for coming in. Could you give me a quick introduction?
            respSec: 90
            sampleAnswer: Of course. I recently graduated in graphic design, and I'm currently doing freelance work for three restaurants. I designed a new menu for one of them, and its dessert sales rose by a fifth.
            rubricCriteria:
              - label: Say what you do now
                followUp: What are you doing at the moment?
                cues: [currently, at the moment, I am a, I am an, graduated, work as, right now, these days, final year, last semester, I am studying, I work at, I work for, I work in, I work on, I am finishing, <name> student, at present, my current]
              - label: Give one achievement
                followUp: What work are you proud of?
                cues: [I built, we built, I led, won, increased, reduced, rose, succeeded, founded, award, prize, promoted, published, achieved, success, percent, improved by, I improved our, I solved, fell by, fell from, saved <number>, saved money, saved time, I delivered, came first, top of my, proud, reached <number>]
          - type: speaking
            taskType: interview_question
            prompt: What made you apply for this job?
            respSec: 90
            sampleAnswer: I noticed your packaging in a shop and looked up who had made it. I have experience with food brands, and I'd like to bring it to a team that works on a larger scale.
            rubricCriteria:
              - label: Say something specific about the employer
                followUp: What do you know about us?
                cues: [your company, your product, your team, your customers, your service, your app, your firm, you opened, you launched, I read, mission, your projects, you make, you build, you are known, leader in, admire, your culture, your values, your reputation, I noticed your, I noticed that you, I saw that you, I heard that you, you have, you offer, your work, your brand, your clients]
              - label: Say what you bring
                followUp: What could you contribute?
                cues: [experience, skill, good at, strength, able to, know how, worked with, background, bring, years of experience, knowledge, qualified, I can offer, I can contribute, I can help, I can use, I am trained, good with, I speak, I know how]
          - type: speaking
            taskType: interview_question
            prompt: Tell me about a piece of work that did not go to plan.
            respSec: 90
            sampleAnswer: Last spring, a printer delivered my posters in the wrong color two days before an event. I called three other shops, found one that could work overnight, and collected the posters myself. They were up on time.
            rubricCriteria:
              - label: Say what you did
                followUp: What did you do about it?
                cues: [I decided, I asked, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I checked, I changed, I tested, I listed, I showed, I offered, I told, I compared, I led, I fixed, I helped, I prepared, I analysed, I collected, I contacted, I divided, I assigned, I introduced, I replaced, I rewrote, I repeated, I reviewed, I trained, I persuaded, I negotiated, I corrected, I started by, I made a new, I made sure, I took over, I took charge, I met with, I found another, I apologised, I redid]
              - label: Give the result
                followUp: How did it end?
                cues: [as a result, in the end, finally, result, outcome, on time, increased, reduced, rose, succeeded, we finished, won, achieved, success, it worked, was happy, satisfied, pleased, approved, percent, it improved, things improved, improved by, problem solved, fell by, fell from, saved <number>, saved money, saved time, they agreed, he agreed, she agreed, we agreed, we delivered, we launched, after that, thanks to that, went well]
          - type: speaking
            taskType: interview_question
            prompt: How do you cope when there is too much to do?
            respSec: 90
            sampleAnswer: I write everything down and sort it by deadline and importance. If it still doesn't fit, I tell people early. Last month I had two reports due on the same day, so I asked which could wait, and one was moved without any trouble.
            rubricCriteria:
              - label: Describe your method
                followUp: How do you decide what comes first?
                cues: [list, prioritise, deadline, importance, urgent, schedule, I plan, make plan, priority, break into, one at a time, delegate, calendar]
              - label: Give an example
                followUp: When did you last have to do that?
                cues: [for example, for instance, last year, last month, last week, in my last, one time, one day, ago, at my last, I once, once I, once we, once my, once a customer, during my, when I was, I recently]
          - type: speaking
            taskType: interview_question
            prompt: Which skill would you most like to develop?
            respSec: 90
            sampleAnswer: I'd like to get better at presenting my ideas, because I get nervous in front of clients. I've joined a speaking club, and I practice there every second week.
            rubricCriteria:
              - label: Name the skill and why
                followUp: Why that one?
                cues: [because, since, reason, that is why, so that, due to, so I can, so we can, in order to, would help, to be able, so as to]
              - label: Say what you are doing
                followUp: Have you taken any steps yet?
                cues: [practise, joined, lessons, every week, I started, I have been, I am learning, taking course, online course, training course, I am reading, working on it, signed up]
          - type: speaking
            taskType: interview_question
            prompt: Do you have any questions for us?
            respSec: 90
            sampleAnswer: Yes, I have two. What would a successful first year look like in this role? And could you tell me about a recent decision that the team's analysis changed?
            rubricCriteria:
              - label: Ask a question
                followUp: Is there anything you would like to know?
                cues: [could you, can you, what does, what would, how do, how is, how often, would like to know, I wonder, what are, is there, are there, who would, who will, what is, what will, when will, when can, do you, how many, how long, would I, will I, my question]
              - label: Make it about the work
                followUp: Would you like to know anything about the role itself?
                cues: [success, this role, my role, your team, team work, team like, big team, which team, who team, which project, what project, what training, about training, biggest challenge, tasks, typical day, responsibilities, first months, would I work]
