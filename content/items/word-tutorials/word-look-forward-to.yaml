kind: tutorial
section: vocabulary
title: Using “look forward to”
description: Call your host family a week before you fly.
topic: Travel
tier: basic
authoredOn: 2027-01-07
words: [look-forward-to-phrase]
audio:
  voices: {Host: female_1, Kenji: male_1}
  lines:
    - speaker: Host
      text: Your room is ready, and we're all looking forward to meeting you.
    - speaker: Kenji
      text: Thank you. I'm really looking forward to it, too.
    - speaker: Host
      text: Is there anything you'd like to do in your first week?
    - speaker: Kenji
      text: I've never lived near the sea, so I'm looking forward to walking on the beach.
    - speaker: Host
      text: Bring a warm coat, then. How long is your journey?
    - speaker: Kenji
      text: Nineteen hours. I'm not looking forward to that part.
    - speaker: Host
      text: We'll have hot soup waiting for you.
lesson:
  - heading: How to use it
    text: Use it for something in the future that makes you happy now. The simple present is more formal, and often ends an e-mail.
  - heading: Words it goes with
    points:
      - look forward to hearing from you
      - really looking forward to it
      - look forward to the weekend
      - something to look forward to
  - heading: A usual mistake
    text: Here “to” is a preposition, so a noun or an -ing form comes after it.
    points:
      - "Not: I look forward to meet you."
      - "Say: I look forward to meeting you."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: I am really looking forward to meeting your family next week.
