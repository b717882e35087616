kind: tutorial
section: vocabulary
title: Using “attend”
description: Check which parts of welcome week you must go to.
topic: Campus life
tier: basic
authoredOn: 2027-01-07
words: [attend-verb]
audio:
  voices: {Diego: male_1, Secretary: female_1}
  lines:
    - speaker: Diego
      text: Do I have to attend all of these events?
    - speaker: Secretary
      text: No, but every new student must attend the safety talk.
    - speaker: Diego
      text: It's on Monday, and my flight lands that evening.
    - speaker: Secretary
      text: If you're unable to attend in person, you can attend online on Wednesday.
    - speaker: Diego
      text: Good. How will you know that I attended?
    - speaker: Secretary
      text: There's a short quiz at the end.
    - speaker: Diego
      text: And the free pizza evening?
    - speaker: Secretary
      text: That one is always very well attended.
lesson:
  - heading: How to use it
    text: Attend is a formal way to say “go to” a class, a school or an event. It suits applications and visa interviews.
  - heading: Words it goes with
    points:
      - attend a lecture
      - attend university
      - attend in person
      - be unable to attend
  - heading: A usual mistake
    text: The event comes straight after attend. “Attend to” means to deal with something, and “assist” means to help.
    points:
      - "Not: I attended to the lecture."
      - "Say: I attended the lecture."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: I am unable to attend the talk in person, so I will join online.
