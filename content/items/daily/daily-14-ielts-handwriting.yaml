kind: test
format: topical
exam: ielts
section: speaking
title: Pen or keyboard?
description: Move between past, present and future in Part 1.
topic: Daily life
tier: basic
releaseDay: 14
sections:
  - section: speaking
    instructions: Answer each question aloud.
    durationSeconds: 180
    parts:
      - instructions: Listen for the tense of each question, and match it in your answer.
        questions:
          - type: speaking
            taskType: familiar_topic
            prompt: How often do you write by hand?
            respSec: 30
            sampleAnswer: Hardly ever, apart from shopping lists and the odd birthday card. I'm so out of practice that my wrist starts to ache after half a page.
          - type: speaking
            taskType: familiar_topic
            prompt: Did you enjoy learning to write as a child?
            respSec: 30
            sampleAnswer: Not really, no. I'm left-handed, so I used to smudge every line as I went along, and my teacher would make me copy the whole thing out again.
          - type: speaking
            taskType: familiar_topic
            prompt: Do you think you will write by hand more in the future?
            respSec: 30
            sampleAnswer: I might, actually. I've noticed that I remember things better when I jot them down, so I'm planning to take a paper notebook to lectures next year.
