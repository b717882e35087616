kind: tutorial
section: vocabulary
title: Using “discuss”
description: Catch your manager before a meeting to talk about time off.
topic: Work
tier: basic
authoredOn: 2027-01-07
words: [discuss-verb]
audio:
  voices: {Arjun: male_1, Helen: female_1}
  lines:
    - speaker: Arjun
      text: Do you have a minute? There's something I'd like to discuss with you.
    - speaker: Helen
      text: Is it the budget? We're discussing that at two.
    - speaker: Arjun
      text: No, it's about my sister's wedding. I'd need two weeks off in March.
    - speaker: Helen
      text: That's our busiest month. Have you discussed it with the team?
    - speaker: Arjun
      text: Yes. We discussed how to share my work, and I've written a plan.
    - speaker: Helen
      text: Then it should be possible. Let's discuss the details after the meeting.
lesson:
  - heading: How to use it
    text: Discuss is a more formal way to say “talk about”. You will meet it in many essay questions.
  - heading: Words it goes with
    points:
      - discuss a problem
      - discuss it with your team
      - discuss both views
      - discuss the plan in detail
  - heading: A usual mistake
    text: "The verb takes no “about”. Only the noun does: a discussion about money."
    points:
      - "Not: We discussed about the plan."
      - "Say: We discussed the plan."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: I would like to discuss the details with you after the meeting.
