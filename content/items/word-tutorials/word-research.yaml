kind: tutorial
section: vocabulary
title: Using “research”
description: Introduce your poster to a visitor at a conference.
topic: Science
tier: basic
authoredOn: 2027-01-07
words: [research-noun]
audio:
  voices: {Visitor: male_1, Nadia: female_1}
  lines:
    - speaker: Visitor
      text: This looks interesting. What's your research about?
    - speaker: Nadia
      text: I do research on how old bridges respond to heavy traffic.
    - speaker: Visitor
      text: Hasn't there been a lot of research on that already?
    - speaker: Nadia
      text: On large bridges, yes. But very little research has been done on small ones.
    - speaker: Visitor
      text: And what does your research show?
    - speaker: Nadia
      text: It's too early to say. We've finished two studies, and further research is needed.
    - speaker: Visitor
      text: Spoken like a true scientist. Here's my card.
lesson:
  - heading: How to use it
    text: Research is the whole activity. One piece of it is a study, a paper or a research project.
  - heading: Words it goes with
    points:
      - do research on a topic
      - carry out research
      - research shows that
      - further research
  - heading: A usual mistake
    text: Research is normally uncountable, and you do it rather than make it.
    points:
      - "Not: I made many researches about bridges."
      - "Say: I did a lot of research on bridges."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: I hope to do research on the safety of small bridges in my country.
