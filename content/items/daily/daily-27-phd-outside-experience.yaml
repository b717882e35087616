kind: tutorial
interviewType: phd
section: interview
title: What work taught you
description: Make experience outside the university count.
topic: Work
tier: basic
releaseDay: 27
lesson:
  - heading: A question or a habit
    text: 'Jobs, volunteering and family duties can all prepare you for research. They usually give you one of two things: a question that the literature has overlooked, or a working habit. Choose the one that is true for you and tie it to the doctorate.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How has your experience outside academia prepared you for research?
            respSec: 90
            sampleAnswer: I worked in a pharmacy for three years, and I saw how many people misunderstood the labels on their medicine. That gave me my research question. It also taught me to ask about mistakes without making anyone feel foolish, which will be essential when I interview patients.
            rubricCriteria:
              - label: Describe the experience
                followUp: What did you do?
                cues: [worked, job, volunteered, internship, company, industry, cared, taught, business, startup, hospital, school, army, factory, engineer, nurse, consultant, charity, coached, years in]
              - label: Connect it to research
                followUp: How will that help your project?
                cues: [learned, taught me, realised, lesson, since then, now I, next time, I now, showed me, research question, skill, helped me, prepared, gave me, useful, same way, transfer, apply, deadlines, real problems, discipline, in a PhD, my topic, led me]
