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
                cues: [currently, at the moment, I am a, I am an, graduated, work as, right now, these days, final year, last semester, I am studying, I work at, I work for, I work in, I work on, I am finishing, <name> student, at present, my current]
              - label: Give one achievement
                followUp: What is one thing you have achieved?
                cues: [I built, we built, I led, won, increased, reduced, rose, succeeded, founded, award, prize, promoted, published, achieved, success, percent, improved by, I improved our, I solved, fell by, fell from, saved <number>, saved money, saved time, I delivered, came first, top of my, proud, reached <number>]
              - label: Connect it to this job
                followUp: And what brings you to this position?
                cues: [this role, this job, this position, your team, your company, join you, with you, I applied, why I am here, work here]
          - type: speaking
            taskType: interview_question
            prompt: What is your greatest strength?
            respSec: 90
            sampleAnswer: I'm good at explaining technical results to people who aren't technical. For example, our store managers were ignoring a long weekly report, so I replaced it with a single chart and three suggested actions. Within a month, nearly all of them were using it, and ordering mistakes fell.
            rubricCriteria:
              - label: Name one strength
                followUp: Which single strength would you choose?
                cues: [skill, good at, strength, able to, patient, reliable, creative, calm, hardworking, communication, leadership, very organised, well organised, I am organised, good with, quick learner, learn quickly, attention to detail, problem solving]
              - label: Prove it with an example
                followUp: When did that strength make a difference?
                cues: [for example, for instance, last year, last month, last week, in my last, one time, one day, ago, at my last, I once, once I, once we, once my, once a customer, during my, when I was, I recently]
          - type: speaking
            taskType: interview_question
            prompt: Walk me through your most recent role.
            respSec: 90
            sampleAnswer: I worked as a junior analyst for two years. I was responsible for the weekly sales figures of forty stores, and I trained new colleagues on our database. The change I'm proudest of was automating the Monday report, which saved the team six hours a week.
            rubricCriteria:
              - label: Describe your responsibilities
                followUp: What were you responsible for?
                cues: [responsible, duties, handled, look after, take care, deal with, tasks, I worked on, I managed, I was in charge, my role was to, my main job]
              - label: Give a result
                followUp: What improved because of your work?
                cues: [as a result, in the end, finally, result, outcome, on time, increased, reduced, rose, succeeded, we finished, won, achieved, success, it worked, was happy, satisfied, pleased, approved, percent, it improved, things improved, improved by, problem solved, fell by, fell from, saved <number>, saved money, saved time, they agreed, he agreed, she agreed, we agreed, we delivered, we launched, after that, thanks to that, went well]
          - type: speaking
            taskType: interview_question
            prompt: Why did you choose your field?
            respSec: 90
            sampleAnswer: It started when I was helping in my uncle's shop. I noticed that we ran out of bread every Friday, so I began keeping a simple record, and the problem disappeared. I chose analytics because I still enjoy that moment when a pattern turns into a practical fix.
            rubricCriteria:
              - label: Tell how it began
                followUp: When did you first become interested?
                cues: [last year, last summer, last spring, last term, when I was, in my last, in my previous, in my first, at university, one time, final year, at school, internship, first year, second year, third year, at my last, at my old, at work, while I was, in <date>, last month, last week, <duration> ago, I once, once I, during my, last semester, it started, it began, interest began, as a child, since childhood, first became, introduced me, grew up]
              - label: Say what keeps you interested
                followUp: What do you enjoy about it now?
                cues: [enjoy, love, fascinate, satisfying, excite, motivate, I like, still like, keeps me]
          - type: speaking
            taskType: interview_question
            prompt: How would your colleagues describe you?
            respSec: 90
            sampleAnswer: I think they'd say that I'm calm and reliable. Last year our system failed the night before a board meeting, and I was the person they called. My manager wrote in my review that I make problems feel smaller.
            rubricCriteria:
              - label: Name one or two qualities
                followUp: Which words would they use?
                cues: [would say, describe me, reliable, calm, friendly, honest, creative, careful, hardworking, patient, easy to work with, they think I, they say, see me as, call me, I am helpful, very helpful, well organised, very organised]
              - label: Give evidence
                followUp: What have they seen that makes them think so?
                cues: [for example, for instance, last year, last month, last week, in my last, review, one time, one day, ago, at my last, I once, once I, once we, once my, once a customer, during my, when I was, I recently, feedback from, feedback said, told me that, thanked me, voted, always ask me, come to me]
          - type: speaking
            taskType: interview_question
            prompt: What has studying or working abroad taught you?
            respSec: 90
            sampleAnswer: It has taught me to check my understanding instead of assuming. In my first group project, I took a polite comment as agreement, and we lost a week. Now I end every meeting by summarizing who will do what, and that helps in any team.
            rubricCriteria:
              - label: Name a lesson
                followUp: What is the main thing you learned?
                cues: [taught me, lesson, since then, now I, next time, I now, I always, these days, showed me, understood, I learned, I realised]
              - label: Show how you use it
                followUp: How does that affect the way you work?
                cues: [now I, at work, my team, with customers, with colleagues, in meetings, helps me, I use, I always, every day, these days]
