kind: tutorial
section: vocabulary
title: Using “receipt”
description: Return a kettle that stopped working after two days.
topic: Daily life
tier: basic
authoredOn: 2027-01-07
words: [receipt-noun]
audio:
  voices: {Hassan: male_1, Assistant: female_1}
  lines:
    - speaker: Hassan
      text: I bought this kettle on Monday, and it has already stopped working.
    - speaker: Assistant
      text: I'm sorry about that. Do you have the receipt?
    - speaker: Hassan
      text: I don't think so. I never keep paper receipts.
    - speaker: Assistant
      text: We may have sent the receipt to your phone. Could you check?
    - speaker: Hassan
      text: You're right, here it is.
    - speaker: Assistant
      text: Good. With a receipt, you can have a new kettle or your money back.
    - speaker: Hassan
      text: A new one, please. And this time I'll keep the receipt.
lesson:
  - heading: How to use it
    text: A receipt proves that you paid. The p is silent, so the word rhymes with “seat”.
  - heading: Words it goes with
    points:
      - keep the receipt
      - ask for a receipt
      - a receipt for the deposit
      - without a receipt
  - heading: A usual mistake
    text: A recipe tells you how to cook, and a bill asks you to pay. The proof that you paid is a receipt.
    points:
      - "Not: I paid, but I lost the recipe."
      - "Say: I paid, but I lost the receipt."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: Could I have a receipt, please, in case I need to bring it back?
