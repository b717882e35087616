kind: tutorial
section: vocabulary
title: Using “eventually”
description: Cheer up a friend who has failed a driving test.
topic: Daily life
tier: basic
authoredOn: 2027-01-07
words: [eventually-adverb]
audio:
  voices: {Paolo: male_1, Grace: female_1}
  lines:
    - speaker: Paolo
      text: I failed my driving test again. Maybe I should give up.
    - speaker: Grace
      text: Don't. You'll pass eventually. It took me four tries.
    - speaker: Paolo
      text: Four? What went wrong?
    - speaker: Grace
      text: Parking. I practiced every evening behind the supermarket, and eventually I got it right.
    - speaker: Paolo
      text: Weren't you nervous by the fourth test?
    - speaker: Grace
      text: At first, yes. But the examiner knew me so well that we eventually became friends.
    - speaker: Paolo
      text: All right. I'll book another one.
lesson:
  - heading: How to use it
    text: Eventually means in the end, after a long time or a lot of trouble. It is useful for the last step of a story.
  - heading: Words it goes with
    points:
      - eventually succeed
      - eventually lead to a job
      - eventually decide to stay
      - get there eventually
  - heading: A usual mistake
    text: Eventually does not mean “perhaps” or “if necessary”. It says that the thing does happen.
    points:
      - "Not: I will eventually come tonight, but I’m not sure."
      - "Say: I might come tonight, but I’m not sure."
sections:
  - section: vocabulary
    parts:
      - questions:
          - type: speaking
            taskType: read_aloud
            prompt: Read the sentence aloud.
            respSec: 20
            referenceText: It took me a long time, but I eventually passed my driving test.
