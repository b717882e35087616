kind: test
format: topical
exam: ielts
section: speaking
title: Keep it or knock it down?
description: Justify a choice in two Part 3 answers about old buildings.
topic: History
tier: basic
releaseDay: 33
sections:
  - section: speaking
    instructions: Answer each question aloud.
    durationSeconds: 240
    parts:
      - instructions: Explain the reason behind your view, and give an example.
        questions:
          - type: speaking
            taskType: discussion
            prompt: Why do people care about preserving old buildings?
            respSec: 60
            sampleAnswer: I think it's largely a question of identity. New districts look much the same all over the world, so it's the old market or the railway station that tells you where you are. They hold personal memories too. When a cinema was pulled down in my town, people who hadn't been there for decades were really upset.
          - type: speaking
            taskType: discussion
            prompt: Who should pay to look after historic buildings?
            respSec: 60
            sampleAnswer: It depends on who benefits. If it's a palace that attracts crowds, ticket sales ought to cover most of the cost. But where an ordinary family is obliged to use expensive traditional materials just so that the rest of us can admire the street, it seems only fair that taxpayers should chip in.
