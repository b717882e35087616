kind: test
format: topical
exam: toefl
section: listening
title: Otters, urchins and kelp
description: Trace a chain of causes through a biology talk.
topic: Nature
tier: basic
releaseDay: 28
sections:
  - section: listening
    instructions: Listen, then answer the questions.
    durationSeconds: 180
    parts:
      - instructions: Listen to a talk in a biology class.
        audio:
          voices: {Professor: male_1}
          lines:
            - {speaker: Professor, text: 'By the early nineteen hundreds, fur hunters had nearly wiped out the sea otter.'}
            - {speaker: Professor, text: 'Later, otters returned to some Alaskan islands but not to others, and that gave ecologists a ready-made experiment.'}
            - {speaker: Professor, text: 'Around islands with otters, they found thick underwater forests of kelp. Around similar islands without them, the seafloor was almost bare.'}
            - {speaker: Professor, text: 'Now, otters don''t plant kelp, obviously. What they do is eat sea urchins, and urchins, left alone, will chew through an entire forest.'}
            - {speaker: Professor, text: 'And when the kelp goes, so do the fish that shelter in it.'}
            - {speaker: Professor, text: So an animal doesn't have to be numerous to hold a whole community together.}
            - {speaker: Professor, text: 'Next, let''s see whether any predator plays the same role on land.'}
        questions:
          - type: mcq
            taskType: academic_talk
            prompt: Why does the professor call the islands “a ready-made experiment”?
            options:
              - Scientists had built laboratories there.
              - They had never been visited by hunters.
              - They differed in one main respect.
              - Their otters were easy to catch.
            respSec: 30
            solutions:
              - {answerKey: [2], explanation: Similar islands with and without otters could be compared directly., evidence: otters returned to some Alaskan islands but not to others}
          - type: mcq
            taskType: academic_talk
            prompt: What would most likely be found near an island without otters?
            options: [Many fish and few urchins, Many urchins and few fish, Little kelp and few urchins, Thick kelp and many urchins]
            respSec: 30
            solutions:
              - {answerKey: [1], explanation: 'Without otters the urchins multiply and eat the kelp, and the fish lose their shelter.', evidence: 'when the kelp goes, so do the fish that shelter in it'}
          - type: mcq
            taskType: academic_talk
            prompt: What will the professor discuss next?
            options:
              - The history of the trade in otter fur
              - Methods of replanting kelp
              - How otters behave on shore
              - Similar effects in other habitats
            respSec: 30
            solutions:
              - {answerKey: [3], explanation: The last sentence moves from the sea to predators on land., evidence: let's see whether any predator plays the same role on land}
