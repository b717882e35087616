kind: tutorial
interviewType: phd
section: interview
title: The tools you really know
description: Describe technical skills at their true level.
topic: Technology
tier: basic
releaseDay: 16
lesson:
  - heading: A task for every tool
    text: A list of software or techniques says nothing about depth, and someone on the panel may be an expert in any of them. For your main tool, name the hardest thing that you have done with it unaided. Keep that separate from what you have only tried.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Which research tools or techniques are you most confident with?
            respSec: 90
            sampleAnswer: I'm most confident with Python. I used it to clean ten years of satellite images and wrote my own routine for detecting clouds. I've also tried radar data in one workshop, but I'd need some guidance before relying on it in a study.
            rubricCriteria:
              - label: Name your strongest tool
                followUp: Which one do you know best?
                cues: [confident, comfortable, experienced, best, familiar, good at, mainly, <name>, strongest, skilled, proficient, know well, most often, regression, statistics, interviews, microscopy, PCR, programming]
              - label: Say what you did with it
                followUp: What have you used it for?
                cues: [I used, wrote, built, analyzed, measured, ran, designed, conducted, my project, my thesis, my research, my study, my own work, my dissertation, my field, my topic, my proposal, my own, my experiment, my question, applied, modelled, simulated, processed, trained, collected, coded, every day, internship]
