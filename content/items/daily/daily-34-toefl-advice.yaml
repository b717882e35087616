kind: test
format: topical
exam: toefl
section: speaking
title: An interview about advice
description: Tell a short story, then compare two sources of help.
topic: Society
tier: basic
releaseDay: 34
sections:
  - section: speaking
    instructions: Answer each question aloud.
    durationSeconds: 180
    parts:
      - instructions: A researcher is studying how people make important decisions.
        questions:
          - type: speaking
            taskType: take_an_interview
            prompt: Tell me about a piece of advice that you found useful.
            respSec: 45
            sampleAnswer: When I couldn't choose a major, my uncle told me to stop reading course descriptions and look at the homework instead. His point was that every subject sounds exciting in a brochure. So I borrowed assignments from friends in law and in economics. I got bored with the legal cases in ten minutes, but I stayed up late finishing the economics problems, and that settled it.
          - type: speaking
            taskType: take_an_interview
            prompt: Is it better to get advice from people your own age or from older people?
            respSec: 45
            sampleAnswer: On the whole, I'd go to someone older, because they've seen how decisions turn out. My friends are sympathetic, but they're just as confused as I am. The exception is anything that changes quickly, like applying for jobs. My father still thinks you should walk into an office and ask for the manager, so for that I'd ask a recent graduate.
