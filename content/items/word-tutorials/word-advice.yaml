kind: tutorial
section: vocabulary
title: Using “advice”
description: Ask a former colleague which of two jobs to take.
topic: Work
tier: basic
authoredOn: 2027-01-07
words: [advice-noun]
audio:
  voices: {Sofia: female_1, Mark: male_1}
  lines:
    - speaker: Sofia
      text: Can I ask you for some advice? I've had two job offers.
    - speaker: Mark
      text: That's a nice problem. What do your parents say?
    - speaker: Sofia
      text: They've given me a lot of advice, and it's all different.
    - speaker: Mark
      text: Then here's just one piece of advice. Choose the manager, not the salary.
    - speaker: Sofia
      text: Did you follow that advice yourself?
    - speaker: Mark
      text: No. That's how I know it's good advice.
    - speaker: Sofia
      text: In that case, I'll ask to meet both managers again.
lesson:
  - heading: How to use it
    text: Advice is the noun and ends in an s sound. Advise is the verb and ends in a z sound.
  - heading: Words it goes with
    points:
      - a piece of advice
      - ask for advice
      - follow someone’s advice
      - advice on finding a job
  - heading: A usual mistake
    text: Advice is uncountable. It has no plural and never follows “an”.
    points:
      - "Not: He gave me many good advices."
      - "Say: He gave me a lot of good advice."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: Could you give me some advice on choosing between these two jobs?
