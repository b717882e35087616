kind: tutorial
section: vocabulary
title: Using “afford”
description: Choose a bicycle on a student’s budget.
topic: Daily life
tier: basic
authoredOn: 2027-01-07
words: [afford-verb]
audio:
  voices: {Seller: male_1, Priya: female_1}
  lines:
    - speaker: Seller
      text: This one is our lightest bike. It's nine hundred dollars.
    - speaker: Priya
      text: It's beautiful, but I can't afford it. I'm a student.
    - speaker: Seller
      text: How much can you afford to spend?
    - speaker: Priya
      text: About two hundred. But it has to be reliable. I can't afford to be late for my lab.
    - speaker: Seller
      text: We have a used one with new brakes for a hundred and sixty.
    - speaker: Priya
      text: Perfect. Then I can afford a good lock as well.
lesson:
  - heading: How to use it
    text: Afford nearly always follows can, could or be able to. It works for time and risk as well as money.
  - heading: Words it goes with
    points:
      - can’t afford the rent
      - can afford to travel
      - can barely afford it
      - can’t afford to fail
  - heading: A usual mistake
    text: Put “can” or “can’t” before afford, and “to” before the next verb.
    points:
      - "Not: I don’t afford buying a car."
      - "Say: I can’t afford to buy a car."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: I can't afford to buy a new bike, so I am looking for a used one.
