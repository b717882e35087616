kind: tutorial
interviewType: job
section: interview
title: Working across differences
description: Show that you can adjust to someone unlike you.
topic: Work
tier: basic
releaseDay: 28
lesson:
  - heading: Describe a habit, not a type
    text: Avoid explaining a colleague by their age or nationality. Describe the particular way in which the two of you worked differently, as two reasonable habits. Then say what you changed yourself, and what their way turned out to be good for.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Tell me about working with someone whose style was very different from yours.
            respSec: 90
            sampleAnswer: I like to think out loud, whereas my project partner preferred to consider things alone, and at first I took his silence for agreement. So I started sending him my questions the day before we met. He came back with problems I'd never have spotted, and our designs improved enormously.
            rubricCriteria:
              - label: Describe the difference
                followUp: How did your styles differ?
                cues: [whereas, while, preferred, different, but he, but she, but they, unlike, opposite, on the other hand, in contrast, but I, he liked, she liked, last minute, however]
              - label: Say how you adjusted
                followUp: What did you change?
                cues: [I decided, I asked, I made, I organised, I suggested, I proposed, I created, I built, I called, I wrote, I talked, I spoke, I set up, I explained, I checked, I changed, I started, I met, I tested, I listed, I showed, I offered, I told, I compared, I used, I tried, I took, I found, adapted, adjusted, we agreed, compromise, middle, we split, we divided, we decided, learned to, I gave, I ran, I led, I fixed, I helped, I planned, I prepared, I analysed, I collected, I contacted, I introduced, I reviewed, I trained, I discussed]
