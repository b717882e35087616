kind: tutorial
interviewType: phd
section: interview
title: When you don't know
description: Practice being honest at the edge of your knowledge.
topic: Education
tier: basic
releaseDay: 6
lesson:
  - heading: Mark the edge, then think
    text: Panels often keep asking until they reach something you do not know. That is the purpose of the exercise, not a disaster. Say where your knowledge stops, reason aloud from what you do know, and label a guess as a guess.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What do you do when someone asks a question about your work that you cannot answer?
            respSec: 90
            sampleAnswer: I say that I don't know, and then I try to reason about it. At my thesis defense, I was asked whether humidity affected my sensors. I explained why I expected a small effect, but admitted I hadn't measured it. Afterwards I checked, and sent the examiner the result.
            rubricCriteria:
              - label: Admit the gap
                followUp: What do you say at that moment?
                cues: [do not know, admit, honest, not sure, acknowledge, say so, no idea, cannot answer, not thought, not considered, not pretend, truth, frankly, openly, not have answer]
              - label: Say how you follow up
                followUp: What do you do afterwards?
                cues: [check, find out, look up, read, follow up, get back, test, ask, reason about, look into, write it down, take a note, email, later, afterwards, best guess, think aloud, come back]
