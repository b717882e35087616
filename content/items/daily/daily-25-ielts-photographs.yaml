kind: test
format: topical
exam: ielts
section: speaking
title: The photos on your phone
description: Give natural Part 1 answers about taking pictures.
topic: Technology
tier: basic
releaseDay: 25
sections:
  - section: speaking
    instructions: Answer each question aloud.
    durationSeconds: 180
    parts:
      - instructions: Avoid repeating the words of the question. Two or three sentences are enough.
        questions:
          - type: speaking
            taskType: familiar_topic
            prompt: What do you usually take photos of?
            respSec: 30
            sampleAnswer: Embarrassingly practical things, mostly, like bus timetables or where I've parked. Apart from that, it's my cat, who takes up about half the memory on my phone.
          - type: speaking
            taskType: familiar_topic
            prompt: Do you like being photographed?
            respSec: 30
            sampleAnswer: I can't say I do. The moment someone points a camera at me, I forget how to smile. I much prefer the shots where I've been caught off guard.
          - type: speaking
            taskType: familiar_topic
            prompt: Do you ever print your pictures?
            respSec: 30
            sampleAnswer: Once a year, yes. I put together a little album for my grandparents, since they don't use smartphones, and it forces me to pick out the ones that really matter.
