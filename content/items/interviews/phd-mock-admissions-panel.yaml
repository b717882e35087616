kind: tutorial
format: mock
interviewType: phd
section: interview
title: PhD admissions panel
description: A full panel interview about your research and plans, with follow-up questions.
topic: Education
tier: full
authoredOn: 2027-01-07
lesson:
  - heading: Before you start
    text: Keep one real program and one of your own projects in mind. The panel asks a follow-up when you leave something out.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Thank you for joining us. What has led you to apply for doctoral study?
            respSec: 90
            sampleAnswer: In my master's project, I kept seeing batteries fail earlier than our model predicted. I want to understand why, and that needs years of careful work rather than the few weeks a company can give it.
            rubricCriteria:
              - label: Name a question that drives you
                followUp: What do you want to understand?
                cues: [whether, understand how, understand why, find out, study how, study why, want to know, curious, hypothesis, look at how, look at why, effect of, relationship between, question is whether, question is how, question is why, question of who, my question, next question, research question, investigate how, investigate why, investigate what, want investigate, would investigate, how affect, wonder, want understand]
              - label: Refer to your experience
                followUp: Where did that interest come from?
                cues: [internship, I worked, my work, my thesis, my job, my project, in a lab, during my, my master, my experience]
          - type: speaking
            taskType: interview_question
            prompt: Take two minutes to describe the project you know best.
            respSec: 90
            sampleAnswer: I examined whether fast charging damages batteries more in the cold. I built a test rig, cycled thirty cells at three temperatures, and measured their capacity every day. The results showed that the coldest cells aged about twice as quickly, and that most of the damage came in the last part of each charge.
            rubricCriteria:
              - label: State the question
                followUp: What was the research question?
                cues: [whether, understand how, understand why, find out, study how, study why, want to know, curious, hypothesis, look at how, look at why, effect of, relationship between, question is whether, question is how, question is why, question of who, my question, next question, research question, investigate how, investigate why, investigate what, want investigate, would investigate, how affect, wonder, want understand, I investigated, we investigated, my aim, our aim, project was about]
              - label: Describe the method
                followUp: How did you test it?
                cues: [experiment, survey, interview, simulation, analyse, archive, dataset, fieldwork, observed, questionnaire, participants, case study, trial, I compared, we compared, by comparing, I used, we used, I tested, we tested, by testing, I measured, we measured, by measuring, <number> samples, collected samples, built model, collected data, data from]
              - label: Give the finding
                followUp: And the outcome?
                cues: [discovered, turned out, conclude, saw that, learned that, proved, significant, I found, we found, found that, main finding, result was that, results showed, showed that, data showed, study showed, suggest that, it emerged, no difference, surprising]
          - type: speaking
            taskType: interview_question
            prompt: If you could start that project again, what would you change?
            respSec: 90
            sampleAnswer: I would use cells from more than one manufacturer. Mine all came from a single batch, which means I can't say how general the result is.
            rubricCriteria:
              - label: Name a change
                followUp: Which decision would you take differently?
                cues: [would use, would add, would change, would test, would collect, would include, would try, would start, would plan, would run, would repeat, would compare, more data, more time, more samples, more participants, larger, would have, next time, instead of, start earlier, differently]
              - label: Explain why
                followUp: What would that improve?
                cues: [because, since, reason, that is why, so that, due to, which means, bias, reliable, so I can, so we can, in order to, would allow, would make, would give, then I could, otherwise]
          - type: speaking
            taskType: interview_question
            prompt: How would you take that work further here?
            respSec: 90
            sampleAnswer: The next question is whether the damage can be detected before capacity drops. I'd start with a small experiment using your ultrasound equipment, and compare the signals with what we see when we open the cells.
            rubricCriteria:
              - label: State the next question
                followUp: What would you ask next?
                cues: [whether, understand how, understand why, find out, study how, study why, want to know, curious, hypothesis, look at how, look at why, effect of, relationship between, question is whether, question is how, question is why, question of who, my question, next question, research question, investigate how, investigate why, investigate what, want investigate, would investigate, how affect, wonder, want understand, extend]
              - label: Give a feasible first step
                followUp: What would your first study be?
                cues: [pilot, first I, first we, first step, first year, first study, first experiment, would start, start by, will start, would collect, would run, would test, would measure, would compare, would survey, would interview, would analyse, replicate, case study]
          - type: speaking
            taskType: interview_question
            prompt: Whose work in this department is closest to yours?
            respSec: 90
            sampleAnswer: Professor Osei's. Her group published a study on sensing cracks inside cells, and I'd like to apply that technique at low temperatures.
            rubricCriteria:
              - label: Name a person
                followUp: Who, specifically?
                cues: [professor, doctor <name>, Dr <name>, supervisor, her group, his group, your group, your lab, her lab, his lab, her work, his work, your work, <name>]
              - label: Refer to their work
                followUp: What do you know of their research?
                cues: [her study, his study, their study, your study, research on, work on, her paper, his paper, their paper, your paper, paper on, paper about, recent paper, her book, his book, he studies, she studies, her work, his work, their work]
          - type: speaking
            taskType: interview_question
            prompt: Tell us about a time you depended on other people to get research done.
            respSec: 90
            sampleAnswer: Last year I shared a test chamber with two other students, and our schedules kept colliding. I set up a shared calendar and offered to take the weekends. All three of us finished on time.
            rubricCriteria:
              - label: Say what you did
                followUp: What was your part in making it work?
                cues: [I decided, I asked, I made, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I changed, I met, I tested, I listed, I showed, I offered, I told, I compared, I gave, I led, I fixed, I helped, I prepared, I analysed, I collected, I contacted, I divided, I assigned, I introduced, I replaced, I rewrote, I repeated, I reviewed, I trained, I persuaded, I negotiated, I corrected, I started by, I took charge]
              - label: Give the outcome
                followUp: How did it turn out?
                cues: [as a result, in the end, finally, on time, agreed, succeeded, solved, we finished, delivered, won, achieved, success, it worked, was happy, satisfied, pleased, approved, good result, we got, we published, went well, after that, turned out]
          - type: speaking
            taskType: interview_question
            prompt: Finally, is there anything you need to know from us?
            respSec: 90
            sampleAnswer: Yes. How often do students in the group get to work with industry partners, and are they free to publish those results?
            rubricCriteria:
              - label: Ask a real question
                followUp: Is there anything about the program you would like explained?
                cues: [could you, can you, what does, what would, how do, how is, how often, would like to know, I wonder, what are, is there, are there, who would, who will, what is, what will, when will, when can, do you, how many, how long, would I, will I, my question]
