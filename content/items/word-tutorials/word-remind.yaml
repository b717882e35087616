kind: tutorial
section: vocabulary
title: Using “remind”
description: Two flatmates try not to miss the rent day again.
topic: Daily life
tier: basic
authoredOn: 2027-01-07
words: [remind-verb]
audio:
  voices: {Leo: male_1, Sara: female_1}
  lines:
    - speaker: Leo
      text: Can you remind me to pay the rent tomorrow?
    - speaker: Sara
      text: I reminded you three times last month, and you still forgot.
    - speaker: Leo
      text: I remembered in the end.
    - speaker: Sara
      text: Only because the owner knocked on the door.
    - speaker: Leo
      text: You remind me of my mother when you use that voice.
    - speaker: Sara
      text: Then she's a wise woman. Give me your phone. I'm setting an alarm.
    - speaker: Leo
      text: Thanks. Oh, that reminds me. I haven't paid my phone bill either.
lesson:
  - heading: How to use it
    text: You remember by yourself. Another person or thing reminds you.
  - heading: Words it goes with
    points:
      - remind me to call
      - remind her about the meeting
      - it reminds me of home
      - that reminds me
  - heading: A usual mistake
    text: You cannot remember somebody to do something. When you help a person to remember, you remind them.
    points:
      - "Not: Please remember me to buy milk."
      - "Say: Please remind me to buy milk."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: Please remind me to pay the rent before we leave on Friday.
