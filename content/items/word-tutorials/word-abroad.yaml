kind: tutorial
section: vocabulary
title: Using “abroad”
description: Ask about an exchange year at a university fair.
topic: Education
tier: basic
authoredOn: 2027-01-07
words: [abroad-adverb]
audio:
  voices: {Adviser: female_1, Ravi: male_1}
  lines:
    - speaker: Adviser
      text: Are you thinking about studying abroad?
    - speaker: Ravi
      text: Maybe. I've never been abroad, so I'm a little nervous.
    - speaker: Adviser
      text: That's normal. You could start with one semester abroad.
    - speaker: Ravi
      text: Would my courses count when I come back?
    - speaker: Adviser
      text: Yes, if we approve them before you go abroad.
    - speaker: Ravi
      text: Could I talk to someone who has done it?
    - speaker: Adviser
      text: Talk to me. I lived abroad for three years, and I only planned to stay for one.
lesson:
  - heading: How to use it
    text: Abroad already means “in or to another country”, so it works like “home” in “go home”.
  - heading: Words it goes with
    points:
      - study abroad
      - move abroad
      - a year abroad
      - students from abroad
  - heading: A usual mistake
    text: Do not put “to” or “in” before abroad.
    points:
      - "Not: I want to study in abroad."
      - "Say: I want to study abroad."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: I have always wanted to study abroad and live in another culture.
