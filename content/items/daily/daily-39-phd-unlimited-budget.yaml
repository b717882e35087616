kind: tutorial
interviewType: phd
section: interview
title: If money were no object
description: Let the panel see your ambition, then come back to earth.
topic: Education
tier: basic
releaseDay: 39
lesson:
  - heading: Dream about knowledge
    text: This playful question reveals what you most want to know. Do not just order a larger version of your current study, or a list of equipment. Describe the study that would settle something, and finish with the small step toward it that a doctorate could take.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What would you study if you had unlimited funding?
            respSec: 90
            sampleAnswer: I'd follow ten thousand children in twenty languages from birth, recording the speech they hear, to find out which patterns of learning are really universal. So much of what we know comes from English. Realistically, I could start with thirty families in my own language, which has hardly been studied.
            rubricCriteria:
              - label: Say what you want to discover
                followUp: What question would that answer?
                cues: [find out, understand, discover, whether, why, question, test, learn how, learn why, explore, investigate, map, cure, solve, explain, what causes, know how, how the]
              - label: Name a feasible first step
                followUp: What part of that could you do in a doctorate?
                cues: [start with, first step, realistically, smaller, pilot, begin, for now, in my PhD, small scale, small version, to start, first I, prototype, in the meantime, one region, one site, in practice, feasible]
