kind: test
format: topical
exam: ielts
section: speaking
title: A few questions about shoes
description: Find something to say on a Part 1 topic you never expected.
topic: Daily life
tier: basic
releaseDay: 38
sections:
  - section: speaking
    instructions: Answer each question aloud.
    durationSeconds: 180
    parts:
      - instructions: The topic may seem trivial. Answer simply, and add one personal detail each time.
        questions:
          - type: speaking
            taskType: familiar_topic
            prompt: What kind of shoes do you wear most often?
            respSec: 30
            sampleAnswer: I practically live in trainers. I'm on my feet all day at work, so comfort wins over style, and I just wear one pair until it falls apart.
          - type: speaking
            taskType: familiar_topic
            prompt: Have you ever bought shoes that you never wore?
            respSec: 30
            sampleAnswer: I'm afraid so. I splashed out on some beautiful leather boots in a sale, even though they were a size too small. They've been gathering dust ever since.
          - type: speaking
            taskType: familiar_topic
            prompt: Do people in your country take their shoes off indoors?
            respSec: 30
            sampleAnswer: Always. Walking into someone's home with your shoes on would be really rude. Most families even keep a few spare pairs of slippers by the door for guests.
