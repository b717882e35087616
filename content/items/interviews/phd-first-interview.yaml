kind: tutorial
format: level_check
interviewType: phd
section: interview
title: Your first PhD interview
description: Six common questions that show how clearly you answer today.
topic: Education
tier: basic
authoredOn: 2027-01-07
lesson:
  - heading: Before you start
    text: Think of a real program, and answer from your own studies. A course project counts as research. You will see which points you covered and how clearly you spoke.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Please tell us briefly about your studies so far.
            respSec: 90
            sampleAnswer: I have a degree in psychology, and I'm finishing a master's in cognitive science. My thesis is about how bilingual children learn new words.
            rubricCriteria:
              - label: Name your field
                followUp: What is your subject?
                cues: [master in, degree in, bachelor in, major in, engineering, science, in business, study business, business administration, economics, in management, study management, business management, medicine, public health, in health, law, in design, study design, graphic design, in education, study education, in finance, study finance, arts, mathematics, biology, chemistry, physics, history, psychology, specialise, my field, I studied at, studied <name>, my subject, linguistics, sociology, philosophy, literature, politics, geography, geology, statistics, nursing, agriculture, architecture, anthropology, ecology, my degree]
              - label: Mention a project
                followUp: Have you done a thesis or a project?
                cues: [thesis, dissertation, I wrote, fieldwork, my paper, wrote paper, published paper, my research, research on, research project, my project, project on, project about, final project, my experiment, worked on project]
          - type: speaking
            taskType: interview_question
            prompt: What is the most interesting thing you have found out in your own work?
            respSec: 90
            sampleAnswer: I ran an experiment with forty children and found that the bilingual ones were more willing to accept two names for one object. I hadn't expected to see that at the age of three.
            rubricCriteria:
              - label: Describe the method
                followUp: How did you study it?
                cues: [experiment, survey, interview, simulation, analyse, archive, dataset, fieldwork, observed, questionnaire, participants, case study, trial, I compared, we compared, by comparing, I used, we used, I tested, we tested, by testing, I measured, we measured, by measuring, <number> samples, collected samples, built model, collected data, data from]
              - label: Give the finding
                followUp: What was the result?
                cues: [discovered, turned out, conclude, saw that, learned that, proved, significant, I found, we found, found that, main finding, result was that, results showed, showed that, data showed, study showed, suggest that, it emerged, no difference, surprising]
          - type: speaking
            taskType: interview_question
            prompt: Which question would you like to work on next?
            respSec: 90
            sampleAnswer: I'd like to know whether that flexibility lasts once children start school. It matters because teachers often worry that two languages slow a child down.
            rubricCriteria:
              - label: State a question
                followUp: What exactly would you try to find out?
                cues: [whether, understand how, understand why, find out, study how, study why, want to know, curious, hypothesis, look at how, look at why, effect of, relationship between, question is whether, question is how, question is why, question of who, my question, next question, research question, investigate how, investigate why, investigate what, want investigate, would investigate, how affect, wonder, want understand]
              - label: Say why it matters
                followUp: Why is that worth knowing?
                cues: [matter, important, because, since, reason, that is why, so that, due to, which means, save, prevent, protect, impact, could help, would help, will help, could reduce, would reduce, could improve, would improve, benefit]
          - type: speaking
            taskType: interview_question
            prompt: And why would you like to do that with us?
            respSec: 90
            sampleAnswer: Professor Amari's lab already follows two hundred bilingual families. My project needs children who can be tested over several years, so it would fit naturally there.
            rubricCriteria:
              - label: Name a person or resource
                followUp: Who here could supervise you?
                cues: [professor, doctor <name>, Dr <name>, supervisor, her group, his group, your group, your lab, her lab, his lab, her work, his work, your work, centre, your department, equipment, facility, archive, lab here, <name> lab, the lab has, you have]
              - label: Link it to your research
                followUp: How does that fit your plans?
                cues: [my question, my research, my project, my interest, my own work, my topic, my plan, match, fit, want to study, I need for, what I need, I would need, for my thesis, my hypothesis, my proposal]
          - type: speaking
            taskType: interview_question
            prompt: What kind of supervision suits you?
            respSec: 90
            sampleAnswer: I prefer to work independently and meet every week or two with something written. Direct criticism helps me. With my last supervisor, I sent a one-page summary before each meeting, and that worked well for both of us.
            rubricCriteria:
              - label: Describe your preference
                followUp: How often would you want to meet?
                cues: [prefer, independent, weekly, every week, regular, feedback]
              - label: Draw on experience
                followUp: What has worked for you before?
                cues: [last supervisor, worked well, for example, for instance, last year, last month, last week, once, recently, in my last, during my, when I was, when I wrote, in my master, for my thesis, my supervisor met, my supervisor and I, my supervisor gave, helped me, worked for me, used to meet]
          - type: speaking
            taskType: interview_question
            prompt: What do you expect to be hardest about doctoral work?
            respSec: 90
            sampleAnswer: Probably the long periods without a result, because I like visible progress. In my thesis, I managed that by setting weekly goals and meeting other students every Friday. I'd build the same routine here.
            rubricCriteria:
              - label: Name a real difficulty
                followUp: Which part worries you most?
                cues: [hardest, difficult, challenge, without a result, uncertainty, isolation, failure, writing up, academic writing, writing thesis, the writing will, worry, afraid, motivation, lonely, stress, fail]
              - label: Say how you will handle it
                followUp: How will you deal with it?
                cues: [routine, goals, schedule, cope, I will ask, I will talk, I will set, I will keep, I will make, I will try, I will join, I will break, I would ask, ask for help, I plan, my plan, support from, manage it, manage that, manage by, deal with, handle]
