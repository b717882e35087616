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
                cues: [whether, question, investigate, understand how, understand why, find out, examine, study how, study why, problem, want to know, curious, hypothesis, look at how, look at why, effect of, affect, relationship between]
              - label: Refer to your experience
                followUp: Where did that interest come from?
                cues: [project, thesis, job, lab, worked, internship]
          - type: speaking
            taskType: interview_question
            prompt: Take two minutes to describe the project you know best.
            respSec: 90
            sampleAnswer: I examined whether fast charging damages batteries more in the cold. I built a test rig, cycled thirty cells at three temperatures, and measured their capacity every day. The results showed that the coldest cells aged about twice as quickly, and that most of the damage came in the last part of each charge.
            rubricCriteria:
              - label: State the question
                followUp: What was the research question?
                cues: [whether, question, investigate, understand how, understand why, find out, examine, study how, study why, problem, want to know, curious, hypothesis, look at how, look at why, effect of, affect, relationship between]
              - label: Describe the method
                followUp: How did you test it?
                cues: [method, experiment, survey, interview, model, simulation, measure, analyse, compare, sample, archive, dataset, fieldwork, tested, data, observed, questionnaire, participants, case study, trial]
              - label: Give the finding
                followUp: And the outcome?
                cues: [found, showed, result, discovered, turned out, conclude, suggest, saw that, learned that, finding, proved, significant]
          - type: speaking
            taskType: interview_question
            prompt: If you could start that project again, what would you change?
            respSec: 90
            sampleAnswer: I would use cells from more than one manufacturer. Mine all came from a single batch, which means I can't say how general the result is.
            rubricCriteria:
              - label: Name a change
                followUp: Which decision would you take differently?
                cues: [would use, would add, would change, would test, would collect, would include, would try, would start, would plan, would run, would repeat, would compare, instead, change, more data, more time, more samples, more participants, larger, earlier]
              - label: Explain why
                followUp: What would that improve?
                cues: [because, since, reason, that is why, so that, due to, as it, which means, bias, reliable, so I can, so we can, in order to, allow, way to]
          - type: speaking
            taskType: interview_question
            prompt: How would you take that work further here?
            respSec: 90
            sampleAnswer: The next question is whether the damage can be detected before capacity drops. I'd start with a small experiment using your ultrasound equipment, and compare the signals with what we see when we open the cells.
            rubricCriteria:
              - label: State the next question
                followUp: What would you ask next?
                cues: [whether, question, investigate, understand how, understand why, find out, examine, study how, study why, problem, want to know, curious, hypothesis, look at how, look at why, effect of, affect, relationship between]
              - label: Give a feasible first step
                followUp: What would your first study be?
                cues: [method, experiment, survey, interview, model, simulation, measure, analyse, compare, sample, archive, dataset, fieldwork, pilot, start with, tested, data, observed, questionnaire, participants, case study, trial]
          - type: speaking
            taskType: interview_question
            prompt: Whose work in this department is closest to yours?
            respSec: 90
            sampleAnswer: Professor Osei's. Her group published a study on sensing cracks inside cells, and I'd like to apply that technique at low temperatures.
            rubricCriteria:
              - label: Name a person
                followUp: Who, specifically?
                cues: [professor, doctor <name>, Dr <name>, supervisor, her group, his group, your group, your lab, her lab, his lab, her work, his work, your work]
              - label: Refer to their work
                followUp: What do you know of their research?
                cues: [paper, article, her study, his study, their study, your study, book, published, research on, work on]
          - type: speaking
            taskType: interview_question
            prompt: Tell us about a time you depended on other people to get research done.
            respSec: 90
            sampleAnswer: Last year I shared a test chamber with two other students, and our schedules kept colliding. I set up a shared calendar and offered to take the weekends. All three of us finished on time.
            rubricCriteria:
              - label: Say what you did
                followUp: What was your part in making it work?
                cues: [I decided, I asked, I made, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I checked, I changed, I started, I met, I tested, I listed, I showed, I offered, I told, I compared, I found, I took, I gave, I ran, I used, I led, I fixed, I helped, I planned, I prepared, I analysed, I collected, I contacted, I divided, I assigned, I introduced, I replaced, I rewrote, I repeated, I reviewed, I trained, I persuaded, I negotiated, I corrected]
              - label: Give the outcome
                followUp: How did it turn out?
                cues: [as a result, in the end, finally, result, outcome, on time, improved, increased, reduced, fell, rose, saved, agreed, succeeded, solved, we finished, delivered, won, achieved, success, it worked, was happy, satisfied, pleased, approved, percent]
          - type: speaking
            taskType: interview_question
            prompt: Finally, is there anything you need to know from us?
            respSec: 90
            sampleAnswer: Yes. How often do students in the group get to work with industry partners, and are they free to publish those results?
            rubricCriteria:
              - label: Ask a real question
                followUp: Is there anything about the program you would like explained?
                cues: [could you, can you, what does, what would, how do, how is, how often, would like to know, I wonder, what are, is there, are there, who would, who will, what is, what will, when will, when can, do you, how many, how long, would I, will I, my question]
