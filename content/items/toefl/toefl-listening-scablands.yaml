kind: test
format: topical
exam: toefl
section: listening
title: 'Lecture: evidence for a flood'
description: Follow how a geology professor builds a case, and answer questions on detail, purpose and attitude.
topic: Science
tier: basic
isFreeSample: true
authoredOn: 2027-01-07
sections:
  - section: listening
    instructions: Take notes as you listen. The lecture is longer than the talks in today's test, to build your stamina.
    durationSeconds: 540
    parts:
      - title: Academic Talk
        instructions: Listen to a lecture in a geology class.
        source: toefl-lecture-scablands
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: What is the lecture mainly about?
            respSec: 30
            options:
              - How glaciers slowly carved the canyons of the Northwest
              - Why volcanic rock produces fertile farmland
              - How a rejected explanation of a landscape came to be accepted
              - How aerial photography was first used in geology
            solutions:
              - answerKey: [2]
                explanation: The professor follows Bretz's flood theory from its evidence through its rejection to its acceptance.
                evidence: Bretz proposed that the whole landscape had been carved by a gigantic flood
          - type: mcq
            taskType: academic_talk
            prompt: Why does the professor mention braided hair?
            respSec: 30
            options:
              - To show how the channels differ from normal rivers
              - To describe the marks left on the boulders
              - To stress how narrow the channels are
              - To explain how layers of gravel are formed
            solutions:
              - answerKey: [0]
                explanation: Ordinary rivers branch like a tree, but these channels divide and rejoin.
                evidence: These channels split apart and then join up again, like braided hair.
          - type: mcq
            taskType: academic_talk
            prompt: Which objection to Bretz's idea does the professor consider reasonable?
            respSec: 30
            options:
              - He ignored the evidence of volcanic activity.
              - He had spent too little time in the area.
              - He had measured the gravel heaps incorrectly.
              - He could not identify a source for the water.
            solutions:
              - answerKey: [3]
                explanation: The professor calls the question of where the water came from “perfectly fair”.
                evidence: Where did all that water come from?
          - type: mcq
            taskType: academic_talk
            prompt: What did the hills that Pardee found indicate?
            respSec: 30
            options:
              - A lake had been shallower than believed.
              - A lake had emptied extremely fast.
              - A glacier had crossed the lake floor.
              - A river had often changed its course.
            solutions:
              - answerKey: [1]
                explanation: They were giant ripples, which gently draining water could not have made.
                evidence: It must have emptied in a matter of days.
          - type: mcq
            taskType: academic_talk
            prompt: According to the professor, why does ice make a poor dam?
            respSec: 30
            options:
              - It slides down the valley.
              - It melts every summer.
              - Deep water can lift it.
              - Boulders easily crack it.
            solutions:
              - answerKey: [2]
                explanation: Ice floats, so a deep enough lake forces its way underneath.
                evidence: ice makes a poor dam, because it floats
          - type: mcq
            taskType: academic_talk
            prompt: What does the professor imply about some of Bretz's critics?
            respSec: 30
            options:
              - They trusted a principle more than observation.
              - They were jealous of the award that he had received.
              - They were right to reject most of his evidence.
              - They secretly agreed with his conclusions.
            solutions:
              - answerKey: [0]
                explanation: They dismissed the flood without ever going to look at the rocks.
                evidence: Several of his loudest critics had never visited the place.
