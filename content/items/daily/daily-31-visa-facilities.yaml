kind: tutorial
interviewType: visa
section: interview
title: What you will use on campus
description: Replace “excellent facilities” with one that you need.
topic: Campus life
tier: basic
releaseDay: 31
lesson:
  - heading: One room, one purpose
    text: Phrases such as “world-class infrastructure” come straight from brochures, and officers hear them all day. Find one laboratory, studio, collection or center that students on your course use. Say in your own words what you will do there.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Which university facilities will you use for your studies?
            respSec: 45
            sampleAnswer: Mostly the department's research greenhouses. I'll use them for my second-year project on rice, because you can control the temperature and the amount of salt in the water.
            rubricCriteria:
              - label: Name a facility
                followUp: Which building or resource matters most to you?
                cues: [laboratory, lab, library, studio, center, centre, workshop, greenhouse, computer, clinic, archive, room, equipment, database, cluster, microscope, simulator, hospital, observatory, software, gym]
              - label: Say what it is for
                followUp: What will you do there?
                cues: [project, research, practice, experiment, thesis, learn, assignments, design, coursework, dissertation, essays, train, analyze, test, build, read, prepare]
