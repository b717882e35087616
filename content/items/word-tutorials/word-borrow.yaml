kind: tutorial
section: vocabulary
title: Using “borrow”
description: Ask a classmate for a calculator ten minutes before an exam.
topic: Campus life
tier: basic
isFreeSample: true
authoredOn: 2027-01-07
words: [borrow-verb]
audio:
  voices: {Mina: female_1, Tom: male_1}
  lines:
    - speaker: Mina
      text: Oh no. My calculator is dead, and the exam starts in ten minutes.
    - speaker: Tom
      text: Don't panic. Do you want to borrow mine? I always carry a spare.
    - speaker: Mina
      text: Could I? I feel bad. I borrowed your notes only last week.
    - speaker: Tom
      text: It's fine. I borrowed this one from my sister, and she never asked for it back.
    - speaker: Mina
      text: So you're lending me something that isn't even yours?
    - speaker: Tom
      text: Exactly. Just give it back after the exam.
    - speaker: Mina
      text: I will. And can I borrow a pencil, too?
lesson:
  - heading: How to use it
    text: You borrow a thing when you take it and promise to return it. The owner lends it.
  - heading: Words it goes with
    points:
      - borrow a book from the library
      - borrow money from a bank
      - borrow it for the weekend
      - ask to borrow a pen
  - heading: A usual mistake
    text: Borrow is for the person who takes. For the person who gives, use lend.
    points:
      - "Not: Can you borrow me your pen?"
      - "Say: Can I borrow your pen?"
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: Could I borrow your calculator until the end of the exam?
