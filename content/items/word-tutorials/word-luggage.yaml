kind: tutorial
section: vocabulary
title: Using “luggage”
description: Check in for a flight with one bag too many.
topic: Travel
tier: basic
authoredOn: 2027-01-07
words: [luggage-noun]
audio:
  voices: {Agent: male_1, Farah: female_1}
  lines:
    - speaker: Agent
      text: How many pieces of luggage are you checking in today?
    - speaker: Farah
      text: Two suitcases. This backpack is my hand luggage.
    - speaker: Agent
      text: Your ticket includes only one. The second is sixty dollars.
    - speaker: Farah
      text: I'm moving for a whole year. It's hard to travel with less luggage.
    - speaker: Agent
      text: Are you a student? Our student fare allows an extra bag.
    - speaker: Farah
      text: Yes, here's my letter. Do I collect my luggage when I change planes?
    - speaker: Agent
      text: No, your luggage goes straight through to Boston.
lesson:
  - heading: How to use it
    text: Luggage means all your bags together. To count, say bags, suitcases or pieces of luggage.
  - heading: Words it goes with
    points:
      - a piece of luggage
      - hand luggage
      - check in your luggage
      - too much luggage
  - heading: A usual mistake
    text: Luggage is uncountable. It has no plural and never follows “a”.
    points:
      - "Not: I have two luggages."
      - "Say: I have two pieces of luggage."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: I have two pieces of luggage to check in and one small backpack.
