kind: test
format: topical
exam: toefl
section: speaking
title: An interview about music
description: Give one personal answer and one opinion, with no time to prepare.
topic: Arts
tier: basic
releaseDay: 4
sections:
  - section: speaking
    instructions: Answer each question aloud.
    durationSeconds: 180
    parts:
      - instructions: A researcher is asking people about the music in their lives.
        questions:
          - type: speaking
            taskType: take_an_interview
            prompt: When do you usually listen to music, and what do you choose?
            respSec: 45
            sampleAnswer: Mostly on my way to campus. The bus ride takes about forty minutes, and it's pretty noisy, so I put on something upbeat, usually Brazilian pop. It wakes me up better than coffee does. When I'm studying, though, I switch to piano music, because if a song has words, I end up singing along instead of reading.
          - type: speaking
            taskType: take_an_interview
            prompt: Some people think that stores and restaurants should not play music. Do you agree?
            respSec: 45
            sampleAnswer: Not entirely. A little background music actually gives you some privacy, because the next table can't hear every word you say. The real problem is volume. Last week I took my grandmother out to lunch, and she missed half the conversation. So I wouldn't ban music, but I think it should be quiet enough that nobody has to raise their voice.
