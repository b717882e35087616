kind: tutorial
section: vocabulary
title: Using “familiar”
description: Meet the equipment on your first day in a laboratory.
topic: Science
tier: basic
authoredOn: 2027-01-07
words: [familiar-adjective]
audio:
  voices: {Technician: male_1, Yuna: female_1}
  lines:
    - speaker: Technician
      text: Are you familiar with this kind of microscope?
    - speaker: Yuna
      text: It looks familiar, but ours at home was much older.
    - speaker: Technician
      text: The controls are similar. Are you familiar with the software?
    - speaker: Yuna
      text: The name sounds familiar, but I've never used it.
    - speaker: Technician
      text: Thanks for being honest. Take today to become familiar with it.
    - speaker: Yuna
      text: I will. It's nice to see one familiar thing here, anyway.
    - speaker: Technician
      text: The microscope?
    - speaker: Yuna
      text: No, the broken coffee machine.
lesson:
  - heading: How to use it
    text: You are familiar with a thing that you know well. The thing is familiar to you.
  - heading: Words it goes with
    points:
      - be familiar with the rules
      - look familiar
      - a familiar face
      - become familiar with the city
  - heading: A usual mistake
    text: When the person comes first, the preposition is “with”.
    points:
      - "Not: I am familiar to this software."
      - "Say: I am familiar with this software."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: I am familiar with the equipment, but I have never used this software.
