kind: tutorial
section: vocabulary
title: Using “embarrassed”
description: Tell a friend how you sat in the wrong lecture.
topic: Campus life
tier: basic
authoredOn: 2027-01-07
words: [embarrassed-adjective]
audio:
  voices: {Ben: male_1, Lucia: female_1}
  lines:
    - speaker: Ben
      text: Why is your face so red?
    - speaker: Lucia
      text: I'm so embarrassed. I just spent twenty minutes in the wrong lecture.
    - speaker: Ben
      text: That's nothing to be embarrassed about. Why didn't you leave?
    - speaker: Lucia
      text: I was in the front row, and I was too embarrassed to stand up.
    - speaker: Ben
      text: So what happened?
    - speaker: Lucia
      text: The professor asked me a question about ancient Greek. I study nursing!
    - speaker: Ben
      text: All right, that is a little embarrassing.
lesson:
  - heading: How to use it
    text: You feel embarrassed after a small social mistake. Ashamed is stronger, and is for something that was wrong.
  - heading: Words it goes with
    points:
      - feel embarrassed about a mistake
      - too embarrassed to ask
      - slightly embarrassed
      - embarrassed by the attention
  - heading: A usual mistake
    text: The -ed form is how you feel. The -ing form describes the thing that causes the feeling.
    points:
      - "Not: I felt very embarrassing."
      - "Say: I felt very embarrassed."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: I was too embarrassed to tell anyone that I was in the wrong room.
