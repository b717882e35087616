kind: tutorial
interviewType: job
section: interview
title: Salary, permits and closing
description: Handle the practical questions at the end and leave a clear last impression.
topic: Business
tier: basic
authoredOn: 2027-01-07
lesson:
  - heading: What the interviewer is judging
    text: The last minutes test whether you are prepared and straightforward. The employer needs accurate facts about pay, dates and your right to work, and your own questions show how you think about the job.
  - heading: How to structure an answer
    points:
      - Give a fact or a range first.
      - Say what it is based on.
      - Ask one question that the website could not answer.
  - heading: Common mistakes
    points:
      - Saying that any salary is fine.
      - Being vague about your work permit. Check its exact terms beforehand.
      - Having no questions.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What are your salary expectations?
            respSec: 90
            sampleAnswer: From my research, similar roles in this city pay between fifty-five and sixty-two thousand dollars. With two years of experience, I'd hope to be in the upper half of that range, though I'm open to discussing the whole package.
            rubricCriteria:
              - label: Give a figure or range
                followUp: What range do you have in mind?
                cues: [<amount>]
              - label: Say what it is based on
                followUp: How did you arrive at that?
                cues: [research, market, similar, experience, survey, average]
          - type: speaking
            taskType: interview_question
            prompt: Are you allowed to work in this country?
            respSec: 90
            sampleAnswer: Yes. My graduate visa allows me to work full time until July next year. After that I would need sponsorship, and I'm happy to send you the details.
            rubricCriteria:
              - label: State your status
                followUp: What kind of permit do you have?
                cues: [visa, permit, citizen, resident, authorisation, sponsorship]
              - label: Give the time limit
                followUp: How long is it valid?
                cues: [<date>, <duration>, permanent, no limit, until]
          - type: speaking
            taskType: interview_question
            prompt: When could you start?
            respSec: 90
            sampleAnswer: I could start on the first of October. I submit my thesis in the middle of September, and I'd like to finish it properly so that I can give you my full attention.
            rubricCriteria:
              - label: Give a date
                followUp: What is the earliest date?
                cues: [<date>, <duration>, immediately, right away, as soon as, anytime, whenever]
              - label: Mention any commitments
                followUp: Is there anything you need to finish first?
                cues: [notice, finish, thesis, exams, move, free, available, no commitments, hand over, contract, resign]
          - type: speaking
            taskType: interview_question
            prompt: What would you do in your first three months?
            respSec: 90
            sampleAnswer: First I'd listen and learn. I'd meet the people who use the reports and find out what frustrates them. Then I'd choose one small problem and deliver a fix by the third month, so that the team could judge my work on something real.
            rubricCriteria:
              - label: Start by learning
                followUp: How would you get to know the work?
                cues: [learn, listen, meet, understand, ask, observe]
              - label: Name an early contribution
                followUp: What would you hope to deliver?
                cues: [deliver, improve, fix, contribute, complete, take over]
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
                cues: [role, team, project, success, training, challenge]
          - type: speaking
            taskType: interview_question
            prompt: Is there anything else you would like us to know?
            respSec: 90
            sampleAnswer: Only that this conversation has made me more interested in the job. The stock problem you described is very similar to my experience, and I'd enjoy working on it. Thank you for your time.
            rubricCriteria:
              - label: Confirm your interest
                followUp: How do you feel about the position now?
                cues: [interested, excited, keen, enthusiastic, would love]
              - label: Restate your fit
                followUp: What should we remember about you?
                cues: [experience, skill, good at, strength, trained, able to, know how, worked with, background, fit, contribute, I can, I know, years of experience, knowledge, qualified]
