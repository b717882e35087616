kind: tutorial
section: vocabulary
title: Using “worth”
description: Decide what to see when you have one day in town.
topic: Travel
tier: basic
authoredOn: 2027-01-07
words: [worth-adjective]
audio:
  voices: {Ivan: male_1, Guide: female_1}
  lines:
    - speaker: Ivan
      text: I only have one day here. Is the castle worth visiting?
    - speaker: Guide
      text: Definitely. It's a steep walk, but the view is worth the effort.
    - speaker: Ivan
      text: And should I buy the city pass?
    - speaker: Guide
      text: For one day, it isn't worth the money. Just pay at the gate.
    - speaker: Ivan
      text: What about the fish market?
    - speaker: Guide
      text: It's worth a look, but you'd have to be there by six.
    - speaker: Ivan
      text: Six in the morning? I hope it's worth it.
lesson:
  - heading: How to use it
    text: "Worth says that something repays your time, money or effort. It can also give a value: the ring is worth a fortune."
  - heading: Words it goes with
    points:
      - worth visiting
      - worth the effort
      - well worth it
      - worth a try
  - heading: A usual mistake
    text: Worth is an adjective, so it follows “be”. The next verb takes -ing.
    points:
      - "Not: The castle worths to visit."
      - "Say: The castle is worth visiting."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: The castle is worth visiting, even if you only have one day.
