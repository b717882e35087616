kind: tutorial
section: vocabulary
title: Using “sensible”
description: Decide whether to turn back on a mountain walk.
topic: Nature
tier: basic
authoredOn: 2027-01-07
words: [sensible-adjective]
audio:
  voices: {Erik: male_1, Anna: female_1}
  lines:
    - speaker: Erik
      text: The top is only an hour away. Let's keep going.
    - speaker: Anna
      text: Look at those clouds. The sensible thing is to turn back.
    - speaker: Erik
      text: You're always so sensible.
    - speaker: Anna
      text: Someone has to be. You didn't even bring sensible shoes.
    - speaker: Erik
      text: Please don't mention the shoes. I'm a bit sensitive about them.
    - speaker: Anna
      text: Sorry. But wouldn't it be sensible to try again tomorrow?
    - speaker: Erik
      text: Yes. And I just felt the first drop of rain.
lesson:
  - heading: How to use it
    text: A sensible person or choice shows good judgement. Sensible clothes are practical rather than fashionable.
  - heading: Words it goes with
    points:
      - a sensible decision
      - the sensible thing to do
      - sensible advice
      - it seems sensible to wait
  - heading: A usual mistake
    text: Someone or something that is easily hurt is sensitive, not sensible.
    points:
      - "Not: My skin is sensible to the sun."
      - "Say: My skin is sensitive to the sun."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: The sensible thing to do is to turn back before it starts raining.
