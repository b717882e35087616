kind: tutorial
section: vocabulary
title: Using “convenient”
description: Move a dental appointment that clashes with a class.
topic: Health
tier: basic
authoredOn: 2027-01-07
words: [convenient-adjective]
audio:
  voices: {Receptionist: female_1, Omar: male_1}
  lines:
    - speaker: Receptionist
      text: We can see you on Tuesday at ten. Is that convenient for you?
    - speaker: Omar
      text: Not really. I have a class all morning.
    - speaker: Receptionist
      text: Would the afternoon be more convenient?
    - speaker: Omar
      text: Yes, but it takes me an hour to get there from campus.
    - speaker: Receptionist
      text: We have a second clinic next to the university. Many students find it convenient.
    - speaker: Omar
      text: I had no idea. Could I go there at three?
    - speaker: Receptionist
      text: Of course. Tuesday at three.
lesson:
  - heading: How to use it
    text: A time, a place or a method is convenient when it saves you trouble. A soft chair is comfortable, not convenient.
  - heading: Words it goes with
    points:
      - a convenient time
      - convenient for you
      - a convenient location
      - find it convenient
  - heading: A usual mistake
    text: People are free or available. Only times, places and things are convenient.
    points:
      - "Not: Are you convenient on Tuesday?"
      - "Say: Is Tuesday convenient for you?"
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: Would the afternoon be more convenient for you than the morning?
