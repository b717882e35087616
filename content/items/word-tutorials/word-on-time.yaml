kind: tutorial
section: vocabulary
title: Using “on time”
description: Work out whether a late train will get you to a concert.
topic: Travel
tier: basic
authoredOn: 2027-01-07
words: [on-time-phrase]
audio:
  voices: {Nora: female_1, Guard: male_1}
  lines:
    - speaker: Nora
      text: Excuse me, is the six o'clock train on time?
    - speaker: Guard
      text: I'm afraid not. It's running fifteen minutes late.
    - speaker: Nora
      text: It's never on time when I need it. My concert starts at half past seven.
    - speaker: Guard
      text: You'll be in the city by ten past. You should get there just in time.
    - speaker: Nora
      text: I hope so. They always start on time, and then they close the doors.
    - speaker: Guard
      text: Sit at the front of the train. It stops right beside the exit.
lesson:
  - heading: How to use it
    text: On time means at the planned time. In time means early enough for something.
  - heading: Words it goes with
    points:
      - arrive on time
      - right on time
      - pay the rent on time
      - start on time
  - heading: A usual mistake
    text: For a timetable or a deadline that is kept, say “on time”.
    points:
      - "Not: The trains here always leave in time."
      - "Say: The trains here always leave on time."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: The train left on time, so we arrived well before the concert.
