kind: test
format: topical
exam: ielts
section: speaking
title: A wait that was worth it
description: Keep a Part 2 story moving when little happens in it.
topic: Travel
tier: basic
releaseDay: 17
sections:
  - section: speaking
    instructions: Answer each question aloud.
    durationSeconds: 240
    parts:
      - instructions: Use the minute to note one or two words for each point.
        questions:
          - type: speaking
            taskType: cue_card
            prompt: Describe a time when you waited a long time for something.
            body:
              style: notes
              lines:
                - what you were waiting for
                - why it took so long
                - what you did while you waited
                - whether it was worth the wait
            prepSec: 60
            respSec: 120
            sampleAnswer: The wait that comes to mind was on top of a mountain in Java, two summers ago. My friend Sari and I had got up at three in the morning to watch the sun rise over a volcano. But when we reached the viewpoint, the fog was so thick that we could barely make out our own feet. Sunrise came and went, and most of the other tourists gave up and drove off. I was all for joining them, but an old man selling noodles told us to be patient. So we sat down by his stove, and he ended up telling us his whole life story, including how he'd once had to sweep ash off his roof for a week. We must have been there for nearly three hours when the wind suddenly picked up. It was like a curtain being pulled back. There was the volcano, smoking away, and we had it entirely to ourselves. So yes, it was definitely worth it, although, looking back, I remember the conversation even more clearly than the view.
