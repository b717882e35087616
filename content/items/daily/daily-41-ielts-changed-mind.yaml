kind: test
format: topical
exam: ielts
section: speaking
title: A time you changed your mind
description: Show a before and an after in a Part 2 talk.
topic: Daily life
tier: basic
releaseDay: 41
sections:
  - section: speaking
    instructions: Answer each question aloud.
    durationSeconds: 240
    parts:
      - instructions: Use the minute to note one or two words for each point.
        questions:
          - type: speaking
            taskType: cue_card
            prompt: Describe something that you disliked at first but now enjoy.
            body:
              style: notes
              lines:
                - what it is
                - why you disliked it
                - what changed your opinion
                - how you feel about it now
            prepSec: 60
            respSec: 120
            sampleAnswer: I'd like to talk about getting up early, which I used to regard as a form of punishment. All through school I had to be dragged out of bed, and at university I chose my courses largely according to whether they started after eleven. I just felt foggy and bad-tempered in the mornings. What changed things was a summer job at my aunt's flower stall. We had to be at the wholesale market by five, and for the first fortnight I was utterly miserable. But little by little I started noticing things. The streets were cool and completely empty, the bakers would wave to us, and there was a sort of friendship among all the people who were awake at that hour. By noon I'd done a full day's work and still had the afternoon ahead of me. When the job ended, I fully expected to slip back into my old habits, but somehow I never did. These days I'm up at six, and that quiet hour with a coffee is the only part of the day that nobody else can claim. My mother still can't quite believe it.
