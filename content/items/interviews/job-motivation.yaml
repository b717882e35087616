kind: tutorial
interviewType: job
section: interview
title: Why this job
description: Show that you know the employer and have a reason to join.
topic: Business
tier: basic
authoredOn: 2027-01-07
lesson:
  - heading: What the interviewer is judging
    text: Employers want people who chose them on purpose, because those people stay. They listen for something that you could only say about their organisation, and for a sensible link to your own direction.
  - heading: How to structure an answer
    points:
      - Mention one specific thing you have learned about the employer.
      - Say why it matters to you.
      - Finish with what you would contribute.
  - heading: Common mistakes
    points:
      - Giving praise that fits any company.
      - Talking only about what you will gain.
      - Criticising your present employer.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Why do you want to work here?
            respSec: 90
            sampleAnswer: I read that your company now delivers from local shops instead of central warehouses. That makes forecasting much harder, and it's the kind of problem I enjoy. I have experience with small, irregular sales data, so I think I could contribute quickly.
            rubricCriteria:
              - label: Say something specific about the employer
                followUp: What do you know about us in particular?
                cues: [your company, your product, your team, your customers, your service, your app, your firm, you opened, you launched, I read, I noticed, mission, your projects, you make, you build, you are known, leader in, admire, your culture, your values, your reputation]
              - label: Say what you bring
                followUp: What would you add to the team?
                cues: [experience, skill, good at, strength, trained, able to, know how, worked with, background, contribute, bring, I can, I know, years of experience, knowledge, qualified]
          - type: speaking
            taskType: interview_question
            prompt: Why should we hire you?
            respSec: 90
            sampleAnswer: You need someone who can build reports and persuade busy managers to use them. I have experience of both. In my last job I introduced a dashboard to forty stores and visited the doubtful ones in person. I'd bring the same mix of analysis and patience here.
            rubricCriteria:
              - label: Refer to what the job needs
                followUp: What do you think this job needs most?
                cues: [you need, you are looking, the role, this job, this position, require, job description]
              - label: Give evidence
                followUp: What have you done that shows it?
                cues: [for example, for instance, such as, last year, last month, last week, once, recently, when I, in my last, <number>, <amount>, <duration>, percent, half, double, one time, one day, during, ago, at my last]
          - type: speaking
            taskType: interview_question
            prompt: Why are you leaving your current position?
            respSec: 90
            sampleAnswer: I've learned a lot there, and I'm grateful to my manager. But I'm the only analyst, so there is nobody to challenge my methods. I'm looking for a larger team where I can grow and take on harder problems.
            rubricCriteria:
              - label: Stay positive about the past
                followUp: What has been good about your present job?
                cues: [learned, grateful, enjoyed, valuable, good experience, appreciate, great, wonderful, happy, thankful, proud]
              - label: Say what you are moving towards
                followUp: What are you looking for next?
                cues: [looking for, grow, develop, opportunity, challenge, next step, responsibility, want to, move into, ready for]
          - type: speaking
            taskType: interview_question
            prompt: Where do you want to be in five years?
            respSec: 90
            sampleAnswer: I'd like to become the person a team relies on for its hardest forecasts, and perhaps to lead one or two junior analysts. To get there, I first need to learn your business thoroughly, and this role would give me that foundation.
            rubricCriteria:
              - label: Give a direction
                followUp: What kind of work would you like to be doing?
                cues: [become, lead, senior, expert, specialist, manage, responsible for, hope to be, running, head of, promoted]
              - label: Link it to this job
                followUp: How does this position help you get there?
                cues: [this role, this job, this position, your company, here, applied, join you, with you]
          - type: speaking
            taskType: interview_question
            prompt: What do you know about our competitors?
            respSec: 90
            sampleAnswer: From what I've read, your two main competitors compete mostly on price. I tried all three services last month. Yours was slightly more expensive, but it was the only one that arrived on time, so I see reliability as your advantage.
            rubricCriteria:
              - label: Show your research
                followUp: How did you learn about the market?
                cues: [read, tried, researched, compared, looked at, report, used]
              - label: Name a difference
                followUp: What makes us different from them?
                cues: [advantage, different, unlike, better, only one, stronger, whereas]
          - type: speaking
            taskType: interview_question
            prompt: What kind of workplace helps you do your best work?
            respSec: 90
            sampleAnswer: I work best when the goal is clear and feedback is direct. For instance, my last team reviewed each other's work every Friday, and I improved faster in that year than in any other. I understand that your team does something similar.
            rubricCriteria:
              - label: Describe the conditions
                followUp: What do you need from a team or a manager?
                cues: [work best, prefer, feedback, clear, trust, independent, support, collaborate]
              - label: Give an example
                followUp: When have you worked in a place like that?
                cues: [for example, for instance, such as, last year, last month, last week, once, recently, when I, in my last, my last, one time, one day, during, ago, at my last]
