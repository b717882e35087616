kind: test
format: topical
exam: ielts
section: speaking
title: Someone who explains well
description: Bring a person to life in a Part 2 talk.
topic: Education
tier: basic
releaseDay: 30
sections:
  - section: speaking
    instructions: Answer each question aloud.
    durationSeconds: 240
    parts:
      - instructions: Use the minute to note one or two words for each point.
        questions:
          - type: speaking
            taskType: cue_card
            prompt: Describe a person who is good at explaining things.
            body:
              style: notes
              lines:
                - who the person is
                - how you know them
                - what they explained to you
                - why their explanations work so well
            prepSec: 60
            respSec: 120
            sampleAnswer: The best explainer I know isn't a teacher at all. She's a mechanic called Dolores, who runs a tiny garage at the end of my street. I got to know her when I bought my first car, which was older than I was and broke down roughly once a month. On one occasion the clutch had gone, and I admitted that I had no idea what a clutch actually did. Instead of rolling her eyes, she fetched two plates from her kitchen. She spun one, pressed the other against it, and showed me how the second began to turn as well. Then she rubbed a bit of oil between them, so that they slipped, and said that was more or less my problem. I've never forgotten it. I think her secret is that she starts from something you already understand. She also watches your face while she's talking, and the moment you look lost, she tries a different route. Above all, she never makes you feel stupid for asking, which is more than I can say for some of my professors.
