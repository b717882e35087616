kind: tutorial
format: level_check
interviewType: visa
section: interview
title: Your first visa interview
description: Ten common questions that show how clearly you answer today.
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
                cues: [master in, degree in, bachelor in, major in, engineering, science, in business, study business, business administration, economics, in management, study management, business management, medicine, public health, in health, law, in design, study design, graphic design, in education, study education, in finance, study finance, arts, mathematics, biology, chemistry, physics, history, psychology, nursing, accounting, architecture, linguistics, marketing, pharmacy, agriculture, literature, music, technology, analytics, MBA, PhD, diploma, MSc, MS in]
              - label: Name the university
                followUp: Where will you study?
                cues: [university, college, institute, school, at <name>, going to <name>, attend <name>]
          - type: speaking
            taskType: interview_question
            prompt: What attracted you to this program?
            respSec: 45
            sampleAnswer: It has a whole module on payment security, and a project with a real bank. I test banking software now, and I want to become a security specialist.
            rubricCriteria:
              - label: Give a specific feature
                followUp: Which part of the program matters most to you?
                cues: [module, course in, course on, class in, curriculum, laboratory, lab, specialisation, placement, internship, final project, industry project, real projects, capstone, research on, research center, research group, professor <name>, program includes, it offers, they offer, co-op]
              - label: Link it to your goal
                followUp: What do you want to do with it?
                cues: [career, want job, find job, get job, apply job, look for job, my job, job as, future job, become, work as, work for, want work, plan work, will work, would work, going to work, want join, plan join, will join, own business, profession, want teach, plan teach, will teach, as an analyst, as an engineer, as a developer, as a consultant, as a nurse, as a doctor, as an accountant, goal]
          - type: speaking
            taskType: interview_question
            prompt: How many hours of classes will you have each week?
            respSec: 45
            sampleAnswer: About twelve hours, divided among three courses. The handbook also recommends around twenty-five hours of reading and assignments, so I expect to be on campus most weekdays.
            rubricCriteria:
              - label: Give the figure
                followUp: About how many hours is it?
                cues: [<number> classes, <number> courses, <number> credits, <number> lectures, <number> a week, about <number>, around <number>, <number> hours]
              - label: Describe the other work
                followUp: What will you do outside class?
                cues: [reading, assignments, homework, library, lab, independent, prepare, essays, revision, coursework, group work, on my own, exercises, thesis, tutorials, group project, my project, study in, study at home, self-study, rest of the time, outside class]
          - type: speaking
            taskType: interview_question
            prompt: Which English test did you take, and what was your score?
            respSec: 45
            sampleAnswer: I took the academic IELTS last October and scored seven overall. The university asks for six point five. I have the report here if you'd like to see it.
            rubricCriteria:
              - label: Name the test or the alternative
                followUp: How did the university check your English?
                cues: [IELTS, TOEFL, PTE, Duolingo, Cambridge, test, exam, waiver, waived, interview, taught in English, Pearson, Oxford, English certificate, not need, exempt]
              - label: Give the result
                followUp: What was the result?
                cues: [got <number>, <number> point, <number> out of, <number> in, scored, passed, band, accepted, exempt, waived, not required, overall, result, level, not need]
          - type: speaking
            taskType: interview_question
            prompt: Who is supporting you financially?
            respSec: 45
            sampleAnswer: My father is. He has set aside sixty thousand dollars from his savings, which covers both years.
            rubricCriteria:
              - label: Name your sponsor
                followUp: Who will pay your fees?
                cues: [father, mother, parents, family pay, family support, family will, brother pay, brother support, brother will, grandparents pay, grandparents support, grandparents will, husband pay, husband support, husband will, employer pay, employer support, employer will, university pay, from my family, from my brother, my savings, my own money, loan, sponsor, government, scholarship, pay myself, by myself, support myself, uncle will]
              - label: Give an amount
                followUp: How much is available?
                cues: [<amount>]
          - type: speaking
            taskType: interview_question
            prompt: What does your sponsor do?
            respSec: 45
            sampleAnswer: My mother runs a pharmacy, and my father works as an accountant for a shipping firm. Together they earn about fifty-five thousand dollars a year. I have their tax returns with me.
            rubricCriteria:
              - label: Name their work
                followUp: What kind of work is that?
                cues: [work as, work for, work at, work in, run a, engineer, teacher, doctor, accountant, farmer, nurse, self-employed, retired, he is a, she is a, he manages, she manages, father is a manager, mother is a manager, he owns, she owns, we own, they own, parents own, father owns, mother owns, family business, has business, his business, her business, businessman, businesswoman]
              - label: Give their income
                followUp: Roughly how much do they earn in a year?
                cues: [<amount>]
          - type: speaking
            taskType: interview_question
            prompt: Have you traveled abroad before?
            respSec: 45
            sampleAnswer: Yes. I went to Malaysia for a conference in May last year. I stayed for five days and then came back to work.
            rubricCriteria:
              - label: Say where, or that you have not
                followUp: Which countries have you visited?
                cues: [<name>, went to, I visited, never, first time, first trip, not traveled]
              - label: Give the purpose and length
                followUp: Why did you go, and for how long?
                cues: [<duration>, holiday, vacation, conference, first time, first trip, not traveled, business trip, on business, for business, for work, never traveled, never left, tourist, wedding]
          - type: speaking
            taskType: interview_question
            prompt: Do you have relatives in the country where you will study?
            respSec: 45
            sampleAnswer: Yes, my aunt lives in Chicago, where she works as a nurse. She isn't paying for my studies. My parents and my sister all live at home.
            rubricCriteria:
              - label: Answer plainly
                followUp: Does any member of your family live there?
                cues: [aunt, uncle, cousin, brother, sister, no relatives, nobody, no one, no family, not have]
              - label: Say where your close family lives
                followUp: Where do your parents live?
                cues: [parents live, family live, family is, back home, home country, my country, my city, at home, parents are here, parents are in, family here, lives here, my hometown is]
          - type: speaking
            taskType: interview_question
            prompt: Where do you see yourself once the course is over?
            respSec: 45
            sampleAnswer: Back home, working for one of our national banks. Mobile payments are growing quickly there, and security jobs are hard to fill.
            rubricCriteria:
              - label: Say where you intend to be
                followUp: In which country will that be?
                cues: [return, go back, come back, back home, home country, my country, my city, at home, in my hometown, in my own country]
              - label: Name the work you want
                followUp: What work will you do?
                cues: [career, want job, find job, get job, apply job, look for job, my job, job as, future job, become, work as, work for, want work, plan work, will work, would work, going to work, want join, plan join, will join, own business, profession, want teach, plan teach, will teach, as an analyst, as an engineer, as a developer, as a consultant, as a nurse, as a doctor, as an accountant]
          - type: speaking
            taskType: interview_question
            prompt: What ties do you have to your home country?
            respSec: 45
            sampleAnswer: My parents and my younger sister are all living there, and I help to look after my grandmother. My professional contacts are there too, and my manager has asked me to apply again when I finish.
            rubricCriteria:
              - label: Mention people
                followUp: Which members of your family are there?
                cues: [father, mother, parents, uncle, aunt, brother, sister, grandparents, husband, wife, family, children, fiancee, fiance, engaged, married, grandmother, grandfather]
              - label: Mention work or other commitments
                followUp: Do you have work, property or other commitments there?
                cues: [professional, career, my employer, my job, job offer, job waiting, own house, our house, my house, inherit, family business, we own, I own, take over, my manager]
