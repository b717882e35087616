kind: tutorial
section: vocabulary
title: Using “explain”
description: Ask your bank about a charge that you do not recognise.
topic: Business
tier: basic
authoredOn: 2027-01-07
words: [explain-verb]
audio:
  voices: {Mei: female_1, Banker: male_1}
  lines:
    - speaker: Mei
      text: Could you explain this charge to me? It's twelve dollars.
    - speaker: Banker
      text: Of course. It's a fee for receiving money from another country.
    - speaker: Mei
      text: Nobody explained that when I opened the account.
    - speaker: Banker
      text: I'm sorry. Let me explain how it works. The fee is the same for any amount.
    - speaker: Mei
      text: That explains why my friend gets her money only twice a year.
    - speaker: Banker
      text: Exactly. I'll explain the situation to my manager, and we'll try to refund this one.
    - speaker: Mei
      text: Thank you for explaining it so clearly.
lesson:
  - heading: How to use it
    text: You explain a thing, or you explain how, why or what. The listener comes after “to”.
  - heading: Words it goes with
    points:
      - explain the rules to someone
      - explain how it works
      - explain clearly
      - that explains why
  - heading: A usual mistake
    text: A person cannot come straight after explain.
    points:
      - "Not: Can you explain me this charge?"
      - "Say: Can you explain this charge to me?"
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: Could you explain to me why there is an extra charge on my account?
