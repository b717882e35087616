kind: tutorial
format: mock
interviewType: visa
section: interview
title: US student visa interview
description: A brisk interview at the consulate window, with follow-up questions.
topic: Education
tier: full
authoredOn: 2027-01-07
lesson:
  - heading: Before you start
    text: The real interview often lasts only a few minutes, so short answers are good answers. Use your own true facts. The officer asks a follow-up when you leave something out.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Good morning. Which school are you going to, and for what?
            respSec: 45
            sampleAnswer: Good morning. I'm going to Redfield State University for a master's in food science.
            rubricCriteria:
              - label: Name the school
                followUp: What is the name of the school?
                cues: [university, college, institute, school, at <name>, going to <name>, attend <name>]
              - label: Name the degree
                followUp: And which degree?
                cues: [master in, degree in, bachelor in, major in, engineering, science, in business, study business, business administration, economics, in management, study management, business management, medicine, public health, in health, law, in design, study design, graphic design, in education, study education, in finance, study finance, arts, mathematics, biology, chemistry, physics, history, psychology, nursing, accounting, architecture, linguistics, marketing, pharmacy, agriculture, literature, music, technology, analytics, MBA, PhD, diploma, MSc, MS in]
          - type: speaking
            taskType: interview_question
            prompt: Out of all the schools in the United States, why that one?
            respSec: 45
            sampleAnswer: It has its own small dairy plant, where students run research on shelf life. I work in a dairy company, and spoilage is the biggest problem in my job.
            rubricCriteria:
              - label: Give a specific feature
                followUp: What is special about its program?
                cues: [module, course in, course on, class in, curriculum, laboratory, lab, specialisation, placement, internship, final project, industry project, real projects, capstone, research on, research center, research group, professor <name>, program includes, it offers, they offer, co-op]
              - label: Link it to your work or goal
                followUp: Why does that matter to you?
                cues: [career, want job, find job, get job, apply job, look for job, my job, job as, future job, become, work as, work for, want work, plan work, will work, would work, going to work, want join, plan join, will join, own business, profession, want teach, plan teach, will teach, as an analyst, as an engineer, as a developer, as a consultant, as a nurse, as a doctor, as an accountant, goal]
          - type: speaking
            taskType: interview_question
            prompt: Tell me about your academic background.
            respSec: 45
            sampleAnswer: I finished a bachelor's degree in chemistry two years ago, with good grades in microbiology. My final project was about bacteria in raw milk.
            rubricCriteria:
              - label: Say what you studied
                followUp: What was your subject?
                cues: [master in, degree in, bachelor in, major in, engineering, science, study business, business administration, economics, study management, business management, medicine, public health, law, study design, graphic design, in education, study education, in finance, study finance, arts, mathematics, biology, chemistry, physics, history, psychology, nursing, accounting, architecture, linguistics, marketing, pharmacy, agriculture, literature, music, technology, analytics, MBA, PhD, diploma, high school, I studied, graduated from, my bachelor]
              - label: Say when
                followUp: When did you finish?
                cues: [<date>, <duration>]
          - type: speaking
            taskType: interview_question
            prompt: Who is funding this, and how much will they provide?
            respSec: 45
            sampleAnswer: My parents will provide twenty-six thousand dollars a year from their savings. I also have an approved education loan for the rest.
            rubricCriteria:
              - label: Name your sponsor
                followUp: Who is your sponsor?
                cues: [father, mother, parents, family pay, family support, family will, brother pay, brother support, brother will, grandparents pay, grandparents support, grandparents will, husband pay, husband support, husband will, employer pay, employer support, employer will, university pay, from my family, from my brother, my savings, my own money, loan, sponsor, government, pay myself, by myself, support myself, uncle will]
              - label: Give the amount
                followUp: How much is that each year?
                cues: [<amount>]
              - label: Name the source
                followUp: Is that from savings, income or a loan?
                cues: [savings, salary, income, loan, scholarship, deposit, bank account, rent, assistantship]
          - type: speaking
            taskType: interview_question
            prompt: How does your family earn its living?
            respSec: 45
            sampleAnswer: My parents run a wholesale grocery business. They've had it for twenty years, and it brings in around forty-five thousand dollars a year.
            rubricCriteria:
              - label: Name their work
                followUp: What do they do?
                cues: [work as, work for, work at, work in, run a, engineer, teacher, doctor, accountant, farmer, nurse, self-employed, retired, he is a, she is a, he manages, she manages, father is a manager, mother is a manager, he owns, she owns, we own, they own, parents own, father owns, mother owns, family business, has business, his business, her business, businessman, businesswoman]
              - label: Give their income
                followUp: What is their annual income?
                cues: [<amount>]
          - type: speaking
            taskType: interview_question
            prompt: Do you know anyone in the United States?
            respSec: 45
            sampleAnswer: One former classmate is studying in Texas. I have no relatives there.
            rubricCriteria:
              - label: Answer plainly
                followUp: Do you have friends or family there?
                cues: [friend, classmate, cousin, father, mother, parents, uncle, aunt, brother, sister, grandparents, husband, wife, family, no relatives, nobody, no one, not know]
          - type: speaking
            taskType: interview_question
            prompt: What happens when you finish the degree?
            respSec: 45
            sampleAnswer: I'll go back to my country and look for a position in quality management. My present employer is opening a second factory, so I'll apply there first.
            rubricCriteria:
              - label: Say where you intend to be
                followUp: Where will you go?
                cues: [return, go back, come back, back home, home country, my country, my city, at home, in my hometown, in my own country]
              - label: Name the work you want
                followUp: What job do you have in mind?
                cues: [career, want job, find job, get job, apply job, look for job, my job, job as, future job, become, work as, work for, want work, plan work, will work, would work, going to work, want join, plan join, will join, own business, profession, want teach, plan teach, will teach, as an analyst, as an engineer, as a developer, as a consultant, as a nurse, as a doctor, as an accountant]
