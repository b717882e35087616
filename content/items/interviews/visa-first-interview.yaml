kind: tutorial
format: level_check
interviewType: visa
section: interview
title: Your first visa interview
description: Four common questions that show how clearly you answer today.
topic: Education
tier: basic
authoredOn: 2027-01-07
lesson:
  - heading: Before you start
    text: Answer with your own true facts, in two or three sentences. You will see which points you covered and how clearly you spoke. This is English practice, and says nothing about a real visa decision.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Good morning. What is the purpose of your trip?
            respSec: 45
            sampleAnswer: Good morning. I'm going to study for a master's in computer science at Lakeview University. The course begins in September.
            rubricCriteria:
              - label: Name your course
                followUp: What will you study?
                cues: [master in, degree in, bachelor in, major in, engineering, science, business, economics, management, medicine, health, law, design, education, finance, arts, mathematics, biology, chemistry, physics, history, psychology, nursing, accounting, architecture, linguistics, marketing, pharmacy, agriculture, literature, music, technology, analytics, MBA, PhD, diploma]
              - label: Name the university
                followUp: Where will you study?
                cues: [university, college, institute, school, at <name>]
          - type: speaking
            taskType: interview_question
            prompt: What attracted you to this program?
            respSec: 45
            sampleAnswer: It has a whole module on payment security, and a project with a real bank. I test banking software now, and I want to become a security specialist.
            rubricCriteria:
              - label: Give a specific feature
                followUp: Which part of the program matters most to you?
                cues: [module, course in, course on, class in, curriculum, laboratory, lab, professor, specialisation, research, placement, internship, project, faculty]
              - label: Link it to your goal
                followUp: What do you want to do with it?
                cues: [career, job, become, work as, work for, work in, position, role, join, own business, profession, teach, analyst, engineer, developer, consultant, nurse, doctor, accountant, goal]
          - type: speaking
            taskType: interview_question
            prompt: Who is supporting you financially?
            respSec: 45
            sampleAnswer: My father is. He has set aside sixty thousand dollars from his savings, which covers both years.
            rubricCriteria:
              - label: Name your sponsor
                followUp: Who will pay your fees?
                cues: [father, mother, parents, uncle, aunt, brother, sister, grandparents, husband, wife, family, children, sponsor, employer, government, myself, scholarship]
              - label: Give an amount
                followUp: How much is available?
                cues: [<amount>]
          - type: speaking
            taskType: interview_question
            prompt: Where do you see yourself once the course is over?
            respSec: 45
            sampleAnswer: Back home, working for one of our national banks. Mobile payments are growing quickly there, and security jobs are hard to fill.
            rubricCriteria:
              - label: Say where you intend to be
                followUp: In which country will that be?
                cues: [return, go back, come back, back home, home country, my country, my city, hometown, at home]
              - label: Name the work you want
                followUp: What work will you do?
                cues: [career, job, become, work as, work for, work in, position, role, join, own business, profession, teach, analyst, engineer, developer, consultant, nurse, doctor, accountant]
