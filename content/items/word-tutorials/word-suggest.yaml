kind: tutorial
section: vocabulary
title: Using “suggest”
description: Your tutor helps you rescue an essay topic that is too broad.
topic: Education
tier: basic
authoredOn: 2027-01-07
words: [suggest-verb]
audio:
  voices: {Tutor: female_1, Daniel: male_1}
  lines:
    - speaker: Tutor
      text: The history of medicine is a very big subject for five pages.
    - speaker: Daniel
      text: I know. I keep reading and I can't start. What do you suggest?
    - speaker: Tutor
      text: I suggest choosing one hospital and one century.
    - speaker: Daniel
      text: A friend suggested that I write about the old hospital by the river.
    - speaker: Tutor
      text: Good idea. Its records are in our library. I suggest you go there today.
    - speaker: Daniel
      text: Can you suggest a book to start with?
    - speaker: Tutor
      text: Take this one. You only need to read the second chapter.
lesson:
  - heading: How to use it
    text: Suggest offers an idea and leaves the choice to the listener. It is softer than “you should”.
  - heading: Words it goes with
    points:
      - suggest meeting earlier
      - suggest that we wait
      - suggest an alternative
      - strongly suggest
  - heading: A usual mistake
    text: Suggest is never followed by a person and “to”. Use a clause with “that”, or an -ing form.
    points:
      - "Not: She suggested me to change my topic."
      - "Say: She suggested that I change my topic."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: My tutor suggested choosing a much smaller topic for the essay.
