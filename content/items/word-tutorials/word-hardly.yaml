kind: tutorial
section: vocabulary
title: Using “hardly”
description: Arrive at choir practice with almost no voice.
topic: Arts
tier: basic
authoredOn: 2027-01-07
words: [hardly-adverb]
audio:
  voices: {Director: male_1, Rosa: female_1}
  lines:
    - speaker: Director
      text: Could you sing up? I can hardly hear you.
    - speaker: Rosa
      text: Sorry. I hardly slept last night, and my throat hurts.
    - speaker: Director
      text: That's not like you. You hardly ever get sick.
    - speaker: Rosa
      text: I've been practicing hard all week. There's hardly any time before the concert.
    - speaker: Director
      text: Too hard, I think. Go home and rest your voice.
    - speaker: Rosa
      text: But I hardly know the last song.
    - speaker: Director
      text: Then listen to it in bed, and don't sing a note.
lesson:
  - heading: How to use it
    text: Hardly means “almost not”. It is already negative, so it needs no other negative word.
  - heading: Words it goes with
    points:
      - hardly ever
      - hardly any time
      - can hardly wait
      - hardly surprising
  - heading: A usual mistake
    text: The adverb for “with a lot of effort” is hard. If you hardly studied, you did almost nothing.
    points:
      - "Not: I studied hardly for the exam."
      - "Say: I studied hard for the exam."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: It was so noisy in the room that I could hardly hear the music.
