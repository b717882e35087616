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
                cues: [master in, degree in, bachelor in, major in, engineering, science, in business, study business, business administration, economics, in management, study management, business management, medicine, public health, in health, law, in design, study design, graphic design, in education, study education, in finance, study finance, arts, mathematics, biology, chemistry, physics, history, psychology, I studied, I am studying, specialise, my field]
              - label: Mention a project
                followUp: Have you done a thesis or a project?
                cues: [thesis, project, dissertation, research, paper, I wrote, experiment, fieldwork]
          - type: speaking
            taskType: interview_question
            prompt: What is the most interesting thing you have found out in your own work?
            respSec: 90
            sampleAnswer: I ran an experiment with forty children and found that the bilingual ones were more willing to accept two names for one object. I hadn't expected to see that at the age of three.
            rubricCriteria:
              - label: Describe the method
                followUp: How did you study it?
                cues: [method, experiment, survey, interview, model, simulation, measure, analyse, compare, sample, archive, dataset, fieldwork, tested, data, observed, questionnaire, participants, case study, trial]
              - label: Give the finding
                followUp: What was the result?
                cues: [found, showed, result, discovered, turned out, conclude, suggest, saw that, learned that, finding, proved, significant]
          - type: speaking
            taskType: interview_question
            prompt: Which question would you like to work on next?
            respSec: 90
            sampleAnswer: I'd like to know whether that flexibility lasts once children start school. It matters because teachers often worry that two languages slow a child down.
            rubricCriteria:
              - label: State a question
                followUp: What exactly would you try to find out?
                cues: [whether, question, investigate, understand how, understand why, find out, examine, study how, study why, problem, want to know, curious, hypothesis, look at how, look at why, effect of, affect, relationship between]
              - label: Say why it matters
                followUp: Why is that worth knowing?
                cues: [matter, important, help, because, since, reason, that is why, so that, due to, as it, which means, save, improve, reduce, prevent, protect, impact]
          - type: speaking
            taskType: interview_question
            prompt: And why would you like to do that with us?
            respSec: 90
            sampleAnswer: Professor Amari's lab already follows two hundred bilingual families. My project needs children who can be tested over several years, so it would fit naturally there.
            rubricCriteria:
              - label: Name a person or resource
                followUp: Who here could supervise you?
                cues: [professor, doctor <name>, Dr <name>, supervisor, her group, his group, your group, your lab, her lab, his lab, her work, his work, your work, lab, centre, your department, equipment, facility, archive]
              - label: Link it to your research
                followUp: How does that fit your plans?
                cues: [my question, my research, my project, my interest, my own work, my topic, my thesis, my plan, I need, match, fit, want to study]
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
                cues: [last supervisor, my supervisor, my thesis, worked well, for example, for instance, such as, last year, last month, last week, once, recently, when I, in my last]
          - type: speaking
            taskType: interview_question
            prompt: What do you expect to be hardest about doctoral work?
            respSec: 90
            sampleAnswer: Probably the long periods without a result, because I like visible progress. In my thesis, I managed that by setting weekly goals and meeting other students every Friday. I'd build the same routine here.
            rubricCriteria:
              - label: Name a real difficulty
                followUp: Which part worries you most?
                cues: [hardest, difficult, challenge, without a result, uncertainty, isolation, writing, failure]
              - label: Say how you will handle it
                followUp: How will you deal with it?
                cues: [manage, routine, plan, goals, ask, support, schedule, cope]
