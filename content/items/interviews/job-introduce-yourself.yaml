kind: tutorial
interviewType: job
section: interview
title: Introducing yourself
description: Open an interview with a short, relevant account of who you are.
topic: Work
tier: basic
isFreeSample: true
authoredOn: 2027-01-07
lesson:
  - heading: What the interviewer is judging
    text: 'The interviewer has your CV already. They are listening for whether you can pick out what matters for this job and say it clearly. The samples describe an invented candidate: borrow the structure, and fill it with your own experience.'
  - heading: How to structure an answer
    points:
      - 'Present: what you do now, in one sentence.'
      - 'Past: one piece of evidence that fits this job.'
      - 'Future: why this role is your next step. Aim for about a minute.'
  - heading: Common mistakes
    points:
      - Starting with your birthplace and working forwards.
      - Listing adjectives such as “hard-working” with no example.
      - Apologising for your English.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Tell me about yourself.
            respSec: 90
            sampleAnswer: I'm finishing a master's degree in business analytics. Before that, I worked for two years at a supermarket chain, where I built a sales forecast that reduced food waste by twelve percent. I enjoyed seeing numbers change a real decision, and that's why I'm interested in this role on your planning team.
            rubricCriteria:
              - label: Say what you do now
                followUp: What are you doing at the moment?
                cues: [currently, at the moment, I am a, I am an, finishing, studying, student, graduated, work as, I work, right now, these days, final year, last semester]
              - label: Give one achievement
                followUp: What is one thing you have achieved?
                cues: [I built, we built, I led, won, as a result, on time, improved, increased, reduced, fell, rose, saved, succeeded, solved, founded, award, prize, promoted, published, delivered, achieved, success, it worked, was happy, satisfied, pleased, approved, percent]
              - label: Connect it to this job
                followUp: And what brings you to this position?
                cues: [this role, this job, this position, your team, your company, applied, join you, with you, here]
          - type: speaking
            taskType: interview_question
            prompt: What is your greatest strength?
            respSec: 90
            sampleAnswer: I'm good at explaining technical results to people who aren't technical. For example, our store managers were ignoring a long weekly report, so I replaced it with a single chart and three suggested actions. Within a month, nearly all of them were using it, and ordering mistakes fell.
            rubricCriteria:
              - label: Name one strength
                followUp: Which single strength would you choose?
                cues: [experience, skill, good at, strength, trained, able to, know how, worked with, background, I can, I know, years of experience, knowledge, qualified, patient, reliable, organised, creative, calm, hardworking, communication, leadership]
              - label: Prove it with an example
                followUp: When did that strength make a difference?
                cues: [for example, for instance, such as, last year, last month, last week, once, recently, when I, in my last, one time, one day, during, ago, at my last]
          - type: speaking
            taskType: interview_question
            prompt: Walk me through your most recent role.
            respSec: 90
            sampleAnswer: I worked as a junior analyst for two years. I was responsible for the weekly sales figures of forty stores, and I trained new colleagues on our database. The change I'm proudest of was automating the Monday report, which saved the team six hours a week.
            rubricCriteria:
              - label: Describe your responsibilities
                followUp: What were you responsible for?
                cues: [responsible, in charge, my job was, duties, managed, handled, my role, look after, take care, deal with, tasks, I worked on]
              - label: Give a result
                followUp: What improved because of your work?
                cues: [as a result, in the end, finally, result, outcome, on time, improved, increased, reduced, fell, rose, saved, agreed, succeeded, solved, we finished, delivered, won, achieved, success, it worked, was happy, satisfied, pleased, approved, percent]
          - type: speaking
            taskType: interview_question
            prompt: Why did you choose your field?
            respSec: 90
            sampleAnswer: It started when I was helping in my uncle's shop. I noticed that we ran out of bread every Friday, so I began keeping a simple record, and the problem disappeared. I chose analytics because I still enjoy that moment when a pattern turns into a practical fix.
            rubricCriteria:
              - label: Tell how it began
                followUp: When did you first become interested?
                cues: [last year, last summer, last spring, last term, when I was, during, in my last, in my previous, in my first, at university, once, one time, <date>, ago, final year, started, began, at school, internship, semester, first year, second year, third year, at my last, at my old, at work, while I was]
              - label: Say what keeps you interested
                followUp: What do you enjoy about it now?
                cues: [enjoy, love, like, fascinate, satisfying, excite, motivate]
          - type: speaking
            taskType: interview_question
            prompt: How would your colleagues describe you?
            respSec: 90
            sampleAnswer: I think they'd say that I'm calm and reliable. Last year our system failed the night before a board meeting, and I was the person they called. My manager wrote in my review that I make problems feel smaller.
            rubricCriteria:
              - label: Name one or two qualities
                followUp: Which words would they use?
                cues: [would say, describe me, reliable, calm, helpful, organised, friendly, honest, creative, careful, hardworking, patient, easy to work with, they think I]
              - label: Give evidence
                followUp: What have they seen that makes them think so?
                cues: [for example, for instance, such as, last year, last month, last week, once, recently, when I, in my last, review, feedback, told me, one time, one day, during, ago, at my last]
          - type: speaking
            taskType: interview_question
            prompt: What has studying or working abroad taught you?
            respSec: 90
            sampleAnswer: It has taught me to check my understanding instead of assuming. In my first group project, I took a polite comment as agreement, and we lost a week. Now I end every meeting by summarizing who will do what, and that helps in any team.
            rubricCriteria:
              - label: Name a lesson
                followUp: What is the main thing you learned?
                cues: [learned, taught me, realised, lesson, since then, now I, next time, I now, I always, these days, showed me, discovered, understood]
              - label: Show how you use it
                followUp: How does that affect the way you work?
                cues: [now I, at work, team, meeting, colleagues, customers]
