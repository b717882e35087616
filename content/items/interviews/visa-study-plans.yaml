kind: tutorial
interviewType: visa
section: interview
title: Why this course and school
description: Explain your choice of course, university and country in a few specific sentences.
topic: Education
tier: basic
isFreeSample: true
authoredOn: 2027-01-07
lesson:
  - heading: What the interviewer is judging
    text: 'The officer has only a few minutes to decide whether study is your real purpose. Someone who has truly chosen a course can name what is in it and say where it leads. The sample answers describe an invented applicant: copy their shape, and use only your own true facts.'
  - heading: How to structure an answer
    points:
      - Answer the question in your first sentence.
      - Add one detail that is true of this course and no other.
      - Connect it to what you have done or plan to do, then stop.
  - heading: Common mistakes
    points:
      - Praising rankings or “world-class education”, which could describe any university.
      - Reciting a paragraph from the university's website.
      - Talking more about jobs abroad than about the course.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What are you going to study?
            respSec: 45
            sampleAnswer: I'm going to do a master's in civil engineering, focusing on water systems. It's a two-year program, and it builds on the drainage projects that I work on now.
            rubricCriteria:
              - label: Name your subject and degree
                followUp: Which degree is that, and in what subject?
                cues: [master in, degree in, bachelor in, major in, engineering, science, in business, study business, business administration, economics, in management, study management, business management, medicine, public health, in health, law, in design, study design, graphic design, in education, study education, in finance, study finance, arts, mathematics, biology, chemistry, physics, history, psychology, nursing, accounting, architecture, linguistics, marketing, pharmacy, agriculture, literature, music, technology, analytics, MBA, PhD, diploma, MSc, MS in]
              - label: Say how long it takes
                followUp: How long does the program last?
                cues: [<duration>, semesters, two-year, one-year, four-year]
          - type: speaking
            taskType: interview_question
            prompt: Why did you choose this university?
            respSec: 45
            sampleAnswer: I chose it because it has a laboratory for flood research, which very few schools have. Students also do a project with the city's water department. That is exactly the experience I need for my career.
            rubricCriteria:
              - label: Give a specific feature of the course
                followUp: What does this university offer that others do not?
                cues: [module, course in, course on, class in, curriculum, laboratory, lab, specialisation, placement, internship, final project, industry project, real projects, capstone, research on, research center, research group, professor <name>, program includes, it offers, they offer, co-op]
              - label: Link it to your goal
                followUp: How will that help you after you graduate?
                cues: [career, want job, find job, get job, apply job, look for job, my job, job as, future job, become, work as, work for, want work, plan work, will work, would work, going to work, want join, plan join, will join, own business, profession, want teach, plan teach, will teach, as an analyst, as an engineer, as a developer, as a consultant, as a nurse, as a doctor, as an accountant, goal, I plan, my plan, help me]
          - type: speaking
            taskType: interview_question
            prompt: Which other universities did you apply to?
            respSec: 45
            sampleAnswer: I applied to four universities and was admitted to two. I accepted this offer because its courses are closer to my work, and the other program was mostly about bridges.
            rubricCriteria:
              - label: Say where or how many
                followUp: How many applications did you send?
                cues: [<number>, <name>, only this, only one]
              - label: Explain your final choice
                followUp: Why did you accept this offer?
                cues: [because, since, reason, that is why, so that, due to, which means, better, prefer, best, cheaper, scholarship]
          - type: speaking
            taskType: interview_question
            prompt: Why not study this subject in your own country?
            respSec: 45
            sampleAnswer: I looked at the two programs at home, but they cover civil engineering in general. Neither offers a course in flood modeling or access to a testing laboratory, and those are the skills my employer lacks.
            rubricCriteria:
              - label: Show that you looked at home
                followUp: Which programs did you consider in your own country?
                cues: [home country, my country, my city, at home, local, looked at, considered, universities at home, universities here, courses here, in my own country]
              - label: Name what is different abroad
                followUp: What exactly can you learn abroad that you cannot learn there?
                cues: [module, course in, course on, class in, curriculum, laboratory, lab, specialisation, placement, internship, equipment, practical, training, not offer, not available, not have, not teach, final project, industry project, real projects, capstone, research on, research center, research group, professor <name>, program includes, it offers, they offer, co-op]
          - type: speaking
            taskType: interview_question
            prompt: How does this course relate to your earlier studies?
            respSec: 45
            sampleAnswer: My bachelor's degree was in civil engineering, and my final project was on storm drains. The master's builds on that, moving from single streets to whole river systems.
            rubricCriteria:
              - label: State your background
                followUp: What did you study before?
                cues: [master in, degree in, bachelor in, major in, engineering, science, study business, business administration, economics, study management, business management, medicine, public health, law, study design, graphic design, in education, study education, in finance, study finance, arts, mathematics, biology, chemistry, physics, history, psychology, nursing, accounting, architecture, linguistics, marketing, pharmacy, agriculture, literature, music, technology, analytics, MBA, PhD, diploma, high school, I studied, graduated from, my bachelor]
              - label: Explain the connection or the change
                followUp: Why is this course the next step for you?
                cues: [build on, next step, related, continue, deeper, advanced, change, switch, connect, same field]
          - type: speaking
            taskType: interview_question
            prompt: When does your program start, and when will you travel?
            respSec: 45
            sampleAnswer: Classes start on August twenty-fifth. I plan to arrive ten days earlier so that I can attend orientation and move into my room.
            rubricCriteria:
              - label: Give the start date
                followUp: What is the start date on your admission papers?
                cues: [<date>, fall, spring, autumn]
              - label: Say when you will arrive
                followUp: When do you plan to arrive?
                cues: [arrive, travel, fly, leave, get there]
