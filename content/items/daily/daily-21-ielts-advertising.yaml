kind: test
format: topical
exam: ielts
section: speaking
title: Does advertising work on us?
description: Weigh both sides of two Part 3 questions.
topic: Business
tier: basic
releaseDay: 21
sections:
  - section: speaking
    instructions: Answer each question aloud.
    durationSeconds: 240
    parts:
      - instructions: Give your view, then admit a limit or an exception.
        questions:
          - type: speaking
            taskType: discussion
            prompt: How much does advertising influence what people buy?
            respSec: 60
            sampleAnswer: Far more than we like to admit, I suspect. Hardly anyone sees a poster and rushes out to the shops. But when you're faced with twenty kinds of toothpaste, you tend to reach for the name you recognise. It's probably less powerful with major purchases, like a car, because then people take the trouble to do their own research.
          - type: speaking
            taskType: discussion
            prompt: Should advertising aimed at children be banned?
            respSec: 60
            sampleAnswer: For very young children, I'd say so, because they can't tell the difference between a story and a sales pitch. With teenagers, a ban would be almost impossible to enforce, given how much time they spend online. It might be more realistic to teach them how they're being persuaded.
