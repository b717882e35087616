kind: tutorial
section: vocabulary
title: Using “apply”
description: Ask the funding office how to get a scholarship.
topic: Education
tier: basic
authoredOn: 2027-01-07
words: [apply-verb]
audio:
  voices: {Mateo: male_1, Adviser: female_1}
  lines:
    - speaker: Mateo
      text: Hello. I'd like to apply for the engineering scholarship.
    - speaker: Adviser
      text: Have you already applied to the university?
    - speaker: Mateo
      text: Yes, I applied in October, and I got my offer yesterday.
    - speaker: Adviser
      text: Congratulations. Then you can apply online. You'll need two references.
    - speaker: Mateo
      text: The website mentions a fee. Do I have to pay that again?
    - speaker: Adviser
      text: No, that rule does not apply to students who have an offer.
    - speaker: Mateo
      text: Great. And when should I apply for my visa?
    - speaker: Adviser
      text: As soon as you know how you'll pay for the course.
lesson:
  - heading: How to use it
    text: You apply for the thing that you want, and to the place that gives it. A rule applies to the people it covers.
  - heading: Words it goes with
    points:
      - apply for a visa
      - apply to a university
      - apply online
      - the rule applies to everyone
  - heading: A usual mistake
    text: Do not leave out the preposition before the thing that you want.
    points:
      - "Not: I applied a scholarship."
      - "Say: I applied for a scholarship."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: I applied to three universities, and now I am applying for a scholarship.
