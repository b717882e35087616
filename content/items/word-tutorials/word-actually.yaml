kind: tutorial
section: vocabulary
title: Using “actually”
description: Correct a few wrong guesses at a welcome party.
topic: Campus life
tier: basic
authoredOn: 2027-01-07
words: [actually-adverb]
audio:
  voices: {Jack: male_1, Camila: female_1}
  lines:
    - speaker: Jack
      text: You must be from Spain. I heard you speaking Spanish.
    - speaker: Camila
      text: Actually, I'm from Chile.
    - speaker: Jack
      text: Sorry! And are you in your first year, like me?
    - speaker: Camila
      text: I'm actually a teacher here. I'm currently teaching statistics.
    - speaker: Jack
      text: Oh. I've heard that's the most boring course on campus.
    - speaker: Camila
      text: It's actually quite fun. You'll see on Monday, when you're in my class.
    - speaker: Jack
      text: Actually, I think I need some fresh air.
lesson:
  - heading: How to use it
    text: Actually corrects an idea politely, or introduces a fact that may be a surprise.
  - heading: Words it goes with
    points:
      - actually, I disagree
      - actually quite easy
      - what actually happened
      - never actually met
  - heading: A usual mistake
    text: Actually does not mean “now”. For that, say “currently” or “at the moment”.
    points:
      - "Not: I lived in Lima before, but actually I live in Leeds."
      - "Say: I lived in Lima before, but I currently live in Leeds."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: I thought the course would be hard, but it was actually quite fun.
