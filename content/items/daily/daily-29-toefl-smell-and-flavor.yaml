kind: test
format: topical
exam: toefl
section: reading
title: Tasting with your nose
description: Complete ten words in a paragraph about flavor.
topic: Health
tier: basic
releaseDay: 29
sections:
  - section: reading
    instructions: Read the whole paragraph, then complete the words.
    durationSeconds: 180
    parts:
      - questions:
          - type: cloze
            taskType: complete_the_words
            prompt: Type the missing letters of each word.
            body:
              style: text
              lines:
                - Much of what people call taste actually depends on the sense of smell. The ton{{1}} detects on{{2}} a f{{3}} basic qual{{4}}, such a{{5}} sweet a{{6}} bitter. Wh{{7}} we ch{{8}}, odors tra{{9}} from t{{10}} back of the mouth up into the nose. The brain then combines both kinds of information into a single experience of flavor. This is why food seems so dull during a bad cold, even though the tongue is working normally.
            solutions:
              - {acceptedText: gue, explanation: The “tongue” is the organ of taste.}
              - {acceptedText: ly, explanation: “Only” stresses how limited the tongue is.}
              - {acceptedText: ew, explanation: “A” and a plural noun go with “few”.}
              - {acceptedText: ities, explanation: “A few” needs the plural “qualities”.}
              - {acceptedText: s, explanation: “Such” and “as” introduce examples.}
              - {acceptedText: nd, explanation: “And” joins the two examples.}
              - {acceptedText: en, explanation: “When” begins a clause of time.}
              - {acceptedText: ew, explanation: We “chew” food in the mouth.}
              - {acceptedText: vel, explanation: The plural “odors” takes the base verb “travel”.}
              - {acceptedText: he, explanation: “Back of the mouth” needs the article “the”.}
