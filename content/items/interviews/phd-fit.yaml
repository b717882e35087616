kind: tutorial
interviewType: phd
section: interview
title: Showing your fit
description: Connect your interests to particular people and resources.
topic: Campus life
tier: basic
authoredOn: 2027-01-07
lesson:
  - heading: What the interviewer is judging
    text: A strong applicant can still be wrong for a department. The panel is asking who would supervise you, whether you have read their work and what you would add to the group.
  - heading: How to structure an answer
    points:
      - Name a person and a piece of their work that you have really read.
      - Say how it connects to your question.
      - Add what you can offer in return.
  - heading: Common mistakes
    points:
      - Mentioning only the university's reputation.
      - Naming ten professors in unrelated areas.
      - Pretending to have read a paper.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Why have you applied to this department?
            respSec: 90
            sampleAnswer: You run a field trial that has lasted for forty years, and you also have an isotope laboratory. My question needs both old plots and precise measurement, and I haven't found them together anywhere else.
            rubricCriteria:
              - label: Name something specific here
                followUp: What do we have that others do not?
                cues: [laboratory, lab, centre, archive, facility, group, trial, professor, doctor <name>, Dr <name>, supervisor, her group, his group, your group, your lab, her lab, his lab, her work, his work, your work, your department, equipment, collection]
              - label: Link it to your research
                followUp: Why does your work need that?
                cues: [my question, my research, my project, my interest, my own work, my topic, my thesis, my plan, I need, match, fit, want to study]
          - type: speaking
            taskType: interview_question
            prompt: Who would you like to work with, and why?
            respSec: 90
            sampleAnswer: Professor Lindgren would be my first choice. Her recent paper suggests that roots add more stable carbon than straw does. That could explain my own results, and I'd like to test it in tropical soils.
            rubricCriteria:
              - label: Name a supervisor
                followUp: Is there a particular person?
                cues: [professor, doctor <name>, Dr <name>, supervisor, her group, his group, your group, your lab, her lab, his lab, her work, his work, your work]
              - label: Refer to their work
                followUp: Which piece of their work interests you?
                cues: [paper, article, her study, his study, their study, your study, book, published, research on, work on]
          - type: speaking
            taskType: interview_question
            prompt: What would you bring to our group?
            respSec: 90
            sampleAnswer: I have experience of running fieldwork with farmers, which takes a lot of patience and planning. I'm also comfortable with statistical programming, and I'd be happy to share that with other students.
            rubricCriteria:
              - label: Name your skills
                followUp: Which skills do you have already?
                cues: [experience, skill, good at, strength, trained, able to, know how, worked with, background, I can, I know, years of experience, knowledge, qualified]
              - label: Show how others gain
                followUp: How would that help your colleagues?
                cues: [share, help, teach, contribute, support, collaborate]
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
            prompt: Which skills do you still need to learn?
            respSec: 90
            sampleAnswer: I need to learn molecular methods, since I've never identified the microbes in a sample. I saw that you offer a sequencing course in the first year, and I plan to take it before my first field season.
            rubricCriteria:
              - label: Name a gap
                followUp: Where is your training weakest?
                cues: [need to learn, never, lack, weak, improve, little experience]
              - label: Give a plan
                followUp: How will you learn it?
                cues: [course, workshop, plan to, training, practise, learn from]
          - type: speaking
            taskType: interview_question
            prompt: What would you like to ask us?
            respSec: 90
            sampleAnswer: Could you tell me how students get time on the shared instruments? I'd also like to know what your recent graduates have gone on to do.
            rubricCriteria:
              - label: Ask a real question
                followUp: Is there anything you want to know about studying here?
                cues: [could you, can you, what does, what would, how do, how is, how often, would like to know, I wonder, what are, is there, are there, who would, who will, what is, what will, when will, when can, do you, how many, how long, would I, will I, my question]
              - label: Make it about research life
                followUp: Anything about the group or its students?
                cues: [students, graduates, group, lab, supervision, project, funding]
