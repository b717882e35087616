kind: tutorial
section: vocabulary
title: Using “prefer”
description: Agree on your shifts with the manager of a café.
topic: Work
tier: basic
authoredOn: 2027-01-07
words: [prefer-verb]
audio:
  voices: {Manager: male_1, Elena: female_1}
  lines:
    - speaker: Manager
      text: I'm planning next month. Do you prefer mornings or evenings?
    - speaker: Elena
      text: I prefer mornings to evenings. I study better after work.
    - speaker: Manager
      text: Mornings start very early, at six o'clock.
    - speaker: Elena
      text: That's fine. I prefer getting up early to coming home in the dark.
    - speaker: Manager
      text: And would you prefer to work in the kitchen or at the counter?
    - speaker: Elena
      text: At the counter, so I can practice my English. But I'd prefer not to work on Sundays.
    - speaker: Manager
      text: I think we can manage that.
lesson:
  - heading: How to use it
    text: “I prefer” is about what you like in general. “I’d prefer” is a polite choice for one occasion.
  - heading: Words it goes with
    points:
      - prefer tea to coffee
      - would prefer to stay
      - prefer not to say
      - much prefer
  - heading: A usual mistake
    text: Between two nouns, prefer takes “to”, not “than”. It never needs “more”.
    points:
      - "Not: I prefer mornings than evenings."
      - "Say: I prefer mornings to evenings."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: I prefer working in the morning to working late at night.
