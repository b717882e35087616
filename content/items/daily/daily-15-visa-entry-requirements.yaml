kind: tutorial
interviewType: visa
section: interview
title: How you earned your place
description: Describe what the university asked of you.
topic: Education
tier: basic
releaseDay: 15
lesson:
  - heading: Retrace your application
    text: 'You should know your own admission process better than anyone. Reread what you submitted, and note the main conditions: a qualification, a grade, perhaps a portfolio or an interview. Then give one requirement together with your own result.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What were the entry requirements for your course?
            respSec: 45
            sampleAnswer: They required a degree in a related subject, an English test and a portfolio. I have a degree in architecture, and I submitted six of my design projects.
            rubricCriteria:
              - label: Name the requirements
                followUp: What did the university ask for?
                cues: [degree, grade, test, portfolio, diploma, experience, references, essay, interview, score, GPA, IELTS, TOEFL, GRE, GMAT, bachelor, average, recommendation, personal statement, marks]
              - label: Say how you met them
                followUp: How did you meet those requirements?
                cues: [submitted, scored, I got, passed, completed, sent, graduated, I have a degree, I have a bachelor, I hold, mine was, my score, my average, my GPA, achieved, met, provided, uploaded]
