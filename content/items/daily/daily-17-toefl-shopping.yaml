kind: test
format: topical
exam: toefl
section: speaking
title: An interview about shopping
description: Describe a purchase, then make a prediction.
topic: Business
tier: basic
releaseDay: 17
sections:
  - section: speaking
    instructions: Answer each question aloud.
    durationSeconds: 180
    parts:
      - instructions: A researcher is studying how people decide what to buy.
        questions:
          - type: speaking
            taskType: take_an_interview
            prompt: Tell me about something you bought recently. How did you choose it?
            respSec: 45
            sampleAnswer: I bought a backpack about a month ago, because the zipper on my old one finally broke. I started by reading reviews online, but they all contradicted each other. So I went to a store, put my laptop and three books inside a few different bags, and walked around. I ended up with the plainest one, simply because it didn't hurt my shoulders.
          - type: speaking
            taskType: take_an_interview
            prompt: Do you think physical stores will disappear in the future? Why or why not?
            respSec: 45
            sampleAnswer: I doubt it, although I think there will be fewer of them. For things like batteries or detergent, ordering online is just easier. But people still want to try on shoes or sit on a sofa before they pay. Shopping is also a way to spend time with friends, and a website can't really replace that part.
