kind: tutorial
interviewType: visa
section: interview
title: Your last big project
description: Sum up past academic work in twenty seconds.
topic: Education
tier: basic
releaseDay: 11
lesson:
  - heading: Topic and result
    text: A question about your project checks that the education on your form is really yours. Skip the full title. Say what you looked at and what you found or made. If you have just left school, describe your largest piece of coursework.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What was your final project about?
            respSec: 45
            sampleAnswer: It was about using crushed glass in concrete. I tested five different mixtures and found that we could replace some of the sand without losing much strength.
            rubricCriteria:
              - label: Give the topic
                followUp: What was the subject?
                cues: [was about, project on, thesis on, topic, studied, looked at, focused, research, dealt with, was on, title, subject, dissertation on, project about, explored]
              - label: Say what you did
                followUp: What did you do yourself?
                cues: [tested, found, built, designed, wrote, compared, analyzed, interviewed, made, showed, developed, created, collected, measured, surveyed, calculated, modelled, simulated, presented, trained]
