kind: tutorial
interviewType: visa
section: interview
title: Ready to study in English?
description: Give evidence that you can follow your classes.
topic: Education
tier: basic
releaseDay: 28
lesson:
  - heading: The answer is also the evidence
    text: The officer hears your English while you describe it, so a natural sentence with a small mistake does more for you than a recited paragraph. Say which language you were taught in, then one way in which you really use English. Ask for a question to be repeated if you need to.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Have you studied in English before?
            respSec: 45
            sampleAnswer: No, my degree was taught in Spanish, although many of our textbooks were in English. I also use it every day at work, in calls with our customers in Canada.
            rubricCriteria:
              - label: Name the language of your studies
                followUp: Which language were your classes in?
                cues: [taught in, in English, classes were, medium, language, in Spanish, in Chinese, in Arabic, in Hindi, in Korean, in French, in Portuguese, instruction, lectures were, never studied]
              - label: Say how you use English
                followUp: Where do you use English now?
                cues: [at work, read, textbooks, practice, speak, write, lessons, every day, presentations, English course, clients, colleagues, emails, meetings, films, movies, podcasts, watch, listen, thesis, tutor]
