kind: test
format: topical
exam: toefl
section: listening
title: 'Lecture: a professor''s opinion'
description: Separate the facts in an art history lecture from what the professor thinks of them.
topic: Arts
tier: basic
authoredOn: 2027-01-07
sections:
  - section: listening
    instructions: Take notes as you listen. The lecture is longer than the talks in today's test, to build your stamina.
    durationSeconds: 540
    parts:
      - title: Academic Talk
        instructions: Listen to a lecture in an art history class.
        source: toefl-lecture-paint-tubes
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: What is the main purpose of the lecture?
            respSec: 30
            options:
              - To describe how oil paint used to be manufactured
              - To weigh the influence of an invention on a style of art
              - To explain why critics disliked outdoor scenes
              - To compare the careers of two French painters
            solutions:
              - answerKey: [1]
                explanation: He asks how much the Impressionists owed to the tube, then gives evidence on both sides.
                evidence: how much the French Impressionists owed to the metal paint tube
          - type: mcq
            taskType: academic_talk
            prompt: What was one problem with the older paint containers?
            respSec: 30
            options:
              - They could be filled only in a factory.
              - They were too heavy to carry far.
              - They could not be properly closed again.
              - They changed the color of the paint inside.
            solutions:
              - answerKey: [2]
                explanation: The pouch was pricked with a tack, and the hole could not be sealed.
                evidence: there was no good way to seal the hole
          - type: mcq
            taskType: academic_talk
            prompt: Why does the professor mention grains of sand?
            respSec: 30
            options:
              - To give proof that a picture was painted outdoors
              - To explain how painters created a rough texture on purpose
              - To illustrate how badly pictures were stored
              - To show what early pigments were made from
            solutions:
              - answerKey: [0]
                explanation: Sand in the paint shows that Monet really worked on the beach.
                evidence: that has grains of sand stuck in its surface
          - type: mcq
            taskType: academic_talk
            prompt: Why does the professor say, “But look at the dates”?
            respSec: 30
            options:
              - To point out what will be on an exam
              - To correct an error in the students' notes
              - To show how quickly the tube became popular
              - To cast doubt on a well-known claim
            solutions:
              - answerKey: [3]
                explanation: The thirty-year gap suggests that the tube alone did not produce Impressionism.
                evidence: But look at the dates.
          - type: mcq
            taskType: academic_talk
            prompt: What does the professor say about Monet?
            respSec: 30
            options:
              - He worked indoors more than he admitted.
              - He refused to use the new synthetic colors.
              - He could not afford a studio of his own.
              - He disliked speaking to journalists.
            solutions:
              - answerKey: [0]
                explanation: Monet claimed to have no studio but adjusted his pictures in one.
                evidence: he spent a good deal of time in it
          - type: mcq
            taskType: academic_talk
            prompt: What does the professor mean when he says that a tool “doesn't push anybody through” a door?
            respSec: 30
            options:
              - Artists are usually the last people to accept new tools.
              - Painters should not be forced to work outside.
              - Inventors rarely profit from their own ideas.
              - Technology allows change but does not guarantee it.
            solutions:
              - answerKey: [3]
                explanation: Many artists bought tubes and painted as before, so other causes were needed.
                evidence: A new tool opens a door, but it doesn't push anybody through.
