kind: tutorial
section: vocabulary
title: Using “depend”
description: Find out what it costs to send a parcel home.
topic: Daily life
tier: basic
authoredOn: 2027-01-07
words: [depend-verb]
audio:
  voices: {Amira: female_1, Clerk: male_1}
  lines:
    - speaker: Amira
      text: How much is it to send this box to Egypt?
    - speaker: Clerk
      text: That depends on the weight. Could you put it on the scale?
    - speaker: Amira
      text: Sure. And how long will it take?
    - speaker: Clerk
      text: It depends on whether it goes by plane or by ship.
    - speaker: Amira
      text: It's for my brother's birthday. He's depending on me for his favorite chocolate.
    - speaker: Clerk
      text: Then send it by air. It takes five to eight days, depending on customs.
    - speaker: Amira
      text: Then I'll do that, thank you.
lesson:
  - heading: How to use it
    text: Use depend when one thing decides another. “It depends” is a natural start to an exam answer, if you go on to say what it depends on.
  - heading: Words it goes with
    points:
      - depend on the weather
      - depend on whether you pass
      - depend heavily on tourism
      - depending on the price
  - heading: A usual mistake
    text: Depend takes “on”, never “of” or “from”, and it needs no “is” before it.
    points:
      - "Not: It is depend of the price."
      - "Say: It depends on the price."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: The price depends on how heavy the box is and where it is going.
