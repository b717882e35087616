kind: test
format: topical
exam: ielts
section: speaking
title: Something you borrowed
description: Tell a two-minute story from a Part 2 cue card.
topic: Daily life
tier: basic
releaseDay: 5
sections:
  - section: speaking
    instructions: Answer each question aloud.
    durationSeconds: 240
    parts:
      - instructions: Use the minute to note one or two words for each point.
        questions:
          - type: speaking
            taskType: cue_card
            prompt: Describe something useful that you borrowed from another person.
            body:
              style: notes
              lines:
                - what it was
                - who lent it to you
                - why you needed it
                - how you felt about borrowing it
            prepSec: 60
            respSec: 120
            sampleAnswer: I'm going to talk about a suit that I borrowed from my cousin Rafael about three years ago. I'd applied for an internship at a bank, without much hope, and one Tuesday evening they rang to ask if I could come in the next morning. The smartest thing I owned was a pair of black jeans, and the shops had already shut. So I phoned Rafael in a panic, and he drove right across the city with the navy suit he'd got married in. The trouble was that he's a good deal taller than I am, so my mother had to pin up the trousers at midnight. I had mixed feelings about wearing it. On the one hand, I was terrified of spilling something, to the point where I refused a coffee at the interview. On the other hand, I was touched that he'd trusted me with something so precious, and I think that made me stand a little straighter. I did get the internship, and the first thing I did with my wages was take him out to dinner.
