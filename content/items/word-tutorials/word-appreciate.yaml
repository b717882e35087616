kind: tutorial
section: vocabulary
title: Using “appreciate”
description: Ask a busy professor for a reference letter.
topic: Education
tier: basic
authoredOn: 2027-01-07
words: [appreciate-verb]
audio:
  voices: {Lin: female_1, Professor: male_1}
  lines:
    - speaker: Lin
      text: Professor, I'd really appreciate it if you could write me a reference.
    - speaker: Professor
      text: I'd be glad to. When do you need it?
    - speaker: Lin
      text: By the end of the month. I appreciate that it's a busy time.
    - speaker: Professor
      text: Three weeks is plenty. I appreciate the early warning. Most people ask the night before.
    - speaker: Lin
      text: Should I send you anything?
    - speaker: Professor
      text: A list of your projects would help.
    - speaker: Lin
      text: I'll send it tonight. I really appreciate your help.
lesson:
  - heading: How to use it
    text: Appreciate thanks someone warmly or makes a request polite. With “that”, it means to understand a difficulty.
  - heading: Words it goes with
    points:
      - appreciate your help
      - would appreciate it if
      - greatly appreciate
      - appreciate that it is difficult
  - heading: A usual mistake
    text: Appreciate needs an object. Before “if”, that object is “it”.
    points:
      - "Not: I would appreciate if you replied soon."
      - "Say: I would appreciate it if you replied soon."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: I would really appreciate it if you could write me a reference.
