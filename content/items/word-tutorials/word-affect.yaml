kind: tutorial
section: vocabulary
title: Using “affect”
description: Ask a farmer why apples cost more this year.
topic: Nature
tier: basic
authoredOn: 2027-01-07
words: [affect-verb]
audio:
  voices: {Customer: male_1, Farmer: female_1}
  lines:
    - speaker: Customer
      text: Your apples are more expensive this year. What happened?
    - speaker: Farmer
      text: We had a late frost in April. It badly affected the flowers.
    - speaker: Customer
      text: Did it affect the whole farm?
    - speaker: Farmer
      text: The trees on the hill weren't affected, but we lost most of the fruit in the valley.
    - speaker: Customer
      text: Does frost affect the taste?
    - speaker: Farmer
      text: Not of these ones. The only effect is on the price. Would you like to try one?
    - speaker: Customer
      text: That's delicious. I'll take a bag.
lesson:
  - heading: How to use it
    text: "Affect is the verb: one thing affects another. The change that it causes is an effect."
  - heading: Words it goes with
    points:
      - badly affect the harvest
      - directly affect prices
      - be affected by the weather
      - affect your health
  - heading: A usual mistake
    text: Affect takes no preposition. “On” belongs to the noun, in “have an effect on”.
    points:
      - "Not: The weather affects on prices."
      - "Say: The weather affects prices."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: Cold weather in spring can affect the price of fruit all year.
