kind: tutorial
format: mock
interviewType: visa
section: interview
title: UK student visa interview
description: A detailed credibility interview, with follow-up questions.
topic: Education
tier: full
authoredOn: 2027-01-07
lesson:
  - heading: Before you start
    text: Expect to explain how you made each decision. Use your own true facts, with names and figures where you have them.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Please tell me which course you have been offered and how long it lasts.
            respSec: 45
            sampleAnswer: I've been offered a master's in supply chain management at Northbridge University. It lasts twelve months, starting in September.
            rubricCriteria:
              - label: Name the course
                followUp: What is the title of the course?
                cues: [master in, degree in, bachelor in, major in, engineering, science, in business, study business, business administration, economics, in management, study management, business management, medicine, public health, in health, law, in design, study design, graphic design, in education, study education, in finance, study finance, arts, mathematics, biology, chemistry, physics, history, psychology, nursing, accounting, architecture, linguistics, marketing, pharmacy, agriculture, literature, music, technology, analytics, MBA, PhD, diploma, MSc, MS in]
              - label: Give its length
                followUp: How long is it?
                cues: [<duration>, one-year, three-year]
          - type: speaking
            taskType: interview_question
            prompt: Which other institutions did you weigh up, and why did you reject them?
            respSec: 45
            sampleAnswer: I compared three universities. One was in London, where the rent was too high, and another had no placement. I chose this one because it includes a project at a working port.
            rubricCriteria:
              - label: Say what you compared
                followUp: Which other universities did you look at?
                cues: [compared, considered, looked at, applied to, <name>, offer from, other universities]
              - label: Give your reason
                followUp: What decided your choice?
                cues: [because, since, reason, that is why, so that, due to, which means, module, course in, course on, class in, curriculum, laboratory, lab, specialisation, placement, internship, too expensive, cheaper, did not offer, did not include, did not have, only one]
          - type: speaking
            taskType: interview_question
            prompt: What do you expect to learn that you do not know already?
            respSec: 45
            sampleAnswer: I've learned warehouse work on the job, but I've never studied forecasting. The modules on demand planning and customs rules will fill that gap.
            rubricCriteria:
              - label: Name course content
                followUp: Which modules will teach you that?
                cues: [module, course in, course on, class in, curriculum, laboratory, lab, specialisation, placement, internship, final project, industry project, real projects, capstone, research on, research center, research group, professor <name>, program includes, it offers, they offer, co-op, learn how, learn about, will learn, course covers]
              - label: Relate it to your background
                followUp: What experience do you have so far?
                cues: [experience, background, I worked, my work, my job, my bachelor, my degree, first degree, I studied, already know, so far, never learned, never used]
          - type: speaking
            taskType: interview_question
            prompt: What do you know about the city where you will be living?
            respSec: 45
            sampleAnswer: It's a port city in the north of England, and it's cheaper than the south. I'll rent a room near the station, and the campus is ten minutes away by bus.
            rubricCriteria:
              - label: Describe the place
                followUp: Where in the country is it?
                cues: [north, south, east, west, England, Scotland, Wales, capital, London, coast]
              - label: Say where you will stay
                followUp: Have you arranged somewhere to live?
                cues: [hall, room, flat, apartment, house, residence, stay with, live with, booked, on campus]
          - type: speaking
            taskType: interview_question
            prompt: What is your monthly budget, and who provides it?
            respSec: 45
            sampleAnswer: I've allowed twelve hundred pounds a month for rent, food and travel. It comes from my own savings, and the bank statement is with my application.
            rubricCriteria:
              - label: Give the figure
                followUp: How much will you need each month?
                cues: [<amount>]
              - label: Name the source
                followUp: Where does that money come from?
                cues: [savings, salary, income, loan, scholarship, deposit, bank account, rent, assistantship, father, mother, parents, uncle, aunt, brother, sister, grandparents, husband, wife, family, sponsor]
          - type: speaking
            taskType: interview_question
            prompt: How does this qualification fit your long-term plans?
            respSec: 45
            sampleAnswer: I want to become a logistics manager for an exporter in my country. Those positions require a postgraduate degree, so this course is the step I'm missing.
            rubricCriteria:
              - label: Name your goal
                followUp: What position are you aiming for?
                cues: [career, want job, find job, get job, apply job, look for job, my job, job as, future job, become, work as, work for, want work, plan work, will work, would work, going to work, want join, plan join, will join, own business, profession, want teach, plan teach, will teach, as an analyst, as an engineer, as a developer, as a consultant, as a nurse, as a doctor, as an accountant]
              - label: Say why you need the course
                followUp: Why do you need this course for that?
                cues: [require, qualify, help me, because, since, reason, that is why, so that, due to, which means, I need, need degree, skills I, give me skills, without this, promotion, promoted]
