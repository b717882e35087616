kind: tutorial
section: vocabulary
title: Using “prevent”
description: Get help with a sore back during thesis season.
topic: Health
tier: basic
authoredOn: 2027-01-07
words: [prevent-verb]
audio:
  voices: {Andre: male_1, Nurse: female_1}
  lines:
    - speaker: Andre
      text: My back hurts so much that it prevents me from sleeping.
    - speaker: Nurse
      text: How long do you sit at your desk each day?
    - speaker: Andre
      text: About ten hours. I'm finishing my thesis.
    - speaker: Nurse
      text: Stand up every half hour. That helps prevent the muscles from getting stiff.
    - speaker: Andre
      text: Will that make the pain go away?
    - speaker: Nurse
      text: It should help, and a daily walk may prevent it from coming back. See a doctor if it gets worse.
    - speaker: Andre
      text: Nothing prevents me from walking to campus, I suppose.
lesson:
  - heading: How to use it
    text: You prevent something when you stop it before it happens. You avoid something when you keep away from it.
  - heading: Words it goes with
    points:
      - prevent an accident
      - prevent someone from leaving
      - help prevent disease
      - prevent further damage
  - heading: A usual mistake
    text: After the person, use “from” and an -ing form.
    points:
      - "Not: The pain prevents me to sleep."
      - "Say: The pain prevents me from sleeping."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: Taking short breaks can prevent you from getting tired at your desk.
