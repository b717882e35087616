kind: tutorial
interviewType: job
section: interview
title: Alone or in a team?
description: State a preference without ruling yourself out.
topic: Work
tier: basic
releaseDay: 5
lesson:
  - heading: Divide it by task
    text: “Both” is true of almost everyone, so it is not yet an answer. Say which kinds of work you do better alone and which with other people. A recent project that had both stages will make the distinction believable.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Do you prefer working alone or in a team?
            respSec: 90
            sampleAnswer: I prefer to plan with a team and then do the detailed work alone. For example, on our last catalog, four of us agreed on the structure in one morning. I wrote my section quietly over two days, and then we checked each other's pages.
            rubricCriteria:
              - label: State your preference
                followUp: Which suits you better?
                cues: [prefer, I like, enjoy, depends, best, rather, better, both, comfortable, happiest, team player, more productive, suits me, favor, mix]
              - label: Give an example
                followUp: When have you worked that way?
                cues: [for example, for instance, such as, once, one time, recently, when I, in my last, in my previous, in my first, at university, ago, <date>, during my, during our, I remember, a case, there was a time, last time, at my last, at my previous, in my current, in my internship, while I]
