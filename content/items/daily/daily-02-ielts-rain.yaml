kind: test
format: topical
exam: ielts
section: speaking
title: Talking about rain
description: Stretch three Part 1 answers with a reason or a memory.
topic: Daily life
tier: basic
releaseDay: 2
sections:
  - section: speaking
    instructions: Answer each question aloud.
    durationSeconds: 180
    parts:
      - instructions: Answer directly, then add one reason or detail.
        questions:
          - type: speaking
            taskType: familiar_topic
            prompt: Does it rain much where you live?
            respSec: 30
            sampleAnswer: It does, but only for part of the year. From June to September it pours almost every afternoon, and then we hardly see a drop until the following spring.
          - type: speaking
            taskType: familiar_topic
            prompt: What do you like to do on a rainy day?
            respSec: 30
            sampleAnswer: To be honest, I treat it as an excuse to be lazy. I'll make a pot of ginger tea, curl up by the window and catch up on whatever series I've been neglecting.
          - type: speaking
            taskType: familiar_topic
            prompt: Has rain ever spoiled your plans?
            respSec: 30
            sampleAnswer: Yes, quite spectacularly. We'd arranged a picnic for my sister's graduation, and the sky opened just as we unpacked the food. Twelve of us ended up eating cake in a bus shelter.
