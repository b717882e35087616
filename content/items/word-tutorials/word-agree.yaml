kind: tutorial
section: vocabulary
title: Using “agree”
description: Plan a presentation with a partner who has other ideas.
topic: Education
tier: basic
authoredOn: 2027-01-07
words: [agree-verb]
audio:
  voices: {Zara: female_1, Felix: male_1}
  lines:
    - speaker: Zara
      text: We have too many slides for ten minutes.
    - speaker: Felix
      text: I agree. But I don't want to cut the charts.
    - speaker: Zara
      text: I don't agree with you there. They're impossible to read from the back.
    - speaker: Felix
      text: Can we at least agree on the three most important ones?
    - speaker: Zara
      text: Yes, if you agree to make the labels bigger.
    - speaker: Felix
      text: Fine. And I think you should speak first. You're better at it.
    - speaker: Zara
      text: Now that's something I completely agree with.
lesson:
  - heading: How to use it
    text: You agree with a person or an opinion, agree on a decision, and agree to do something.
  - heading: Words it goes with
    points:
      - agree with you
      - agree on a date
      - agree to help
      - partly agree
  - heading: A usual mistake
    text: Agree is a verb, so it needs no “am”. The negative is “I don’t agree”.
    points:
      - "Not: I am agree with you."
      - "Say: I agree with you."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: I agree with you about the slides, but we still need to agree on a title.
