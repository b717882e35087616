kind: tutorial
section: vocabulary
title: Using “apologize”
description: Make peace with a neighbour after a noisy party.
topic: Daily life
tier: basic
authoredOn: 2027-01-07
words: [apologize-verb]
audio:
  voices: {Victor: male_1, Neighbour: female_1}
  lines:
    - speaker: Victor
      text: Good morning. I've come to apologize for the noise last night.
    - speaker: Neighbour
      text: It went on until two. I had to get up at six.
    - speaker: Victor
      text: I know, and I'm very sorry. It was my birthday, and I lost track of time.
    - speaker: Neighbour
      text: You should apologize to the couple upstairs, too. They have a baby.
    - speaker: Victor
      text: I've already apologized to them. I took them half of the cake.
    - speaker: Neighbour
      text: And the other half?
    - speaker: Victor
      text: It's right here, and it's for you.
lesson:
  - heading: How to use it
    text: Apologize is more formal than “say sorry”. British English also spells it apologise.
  - heading: Words it goes with
    points:
      - apologize for the delay
      - apologize to a customer
      - apologize for being late
      - sincerely apologize
  - heading: A usual mistake
    text: You apologize to a person, for a thing. Both prepositions are needed.
    points:
      - "Not: I apologized her about the noise."
      - "Say: I apologized to her for the noise."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: I would like to apologize for making so much noise last night.
