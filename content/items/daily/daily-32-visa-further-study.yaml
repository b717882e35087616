kind: tutorial
interviewType: visa
section: interview
title: And after this degree?
description: Speak honestly about plans that are not settled.
topic: Education
tier: basic
releaseDay: 32
lesson:
  - heading: Say what you intend today
    text: You cannot know everything that you will want in five years, and you need not pretend to. State your present plan first. If further study is a real possibility, say what it would depend on. Do not add or hide an ambition because you think that it sounds better.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Do you intend to take another degree after this one?
            respSec: 45
            sampleAnswer: Not at the moment. My plan is to work as a hospital dietitian in Nairobi, because this degree is the qualification I need. I might consider a doctorate much later.
            rubricCriteria:
              - label: State your present plan
                followUp: What do you intend to do next?
                cues: [plan, intend, want to, hope to, will work, return, going to, no plans, not planning, not intend, not now, not at the moment, maybe, perhaps, last degree, start working, get a job]
              - label: Give the reason
                followUp: Why is that the right step?
                cues: [because, since, so that, reason, that is why, which means, in order to, that way, so I, need, enough, depends, requires, sufficient, all I need, experience first, not necessary, not need, career, my goal, waiting for me, due to, as it, thanks to, therefore]
