kind: tutorial
interviewType: job
section: interview
title: Making hard things simple
description: Show that you can explain your work to a non-expert.
topic: Work
tier: basic
releaseDay: 2
lesson:
  - heading: The listener is the story
    text: Do not spend your answer teaching the interviewer the topic. Say who your listener was and what they needed to decide or do. Then describe the one thing you changed for them, such as a comparison or a sketch, and how you knew that it had worked.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Tell me about a time you explained something complicated to a non-expert.
            respSec: 90
            sampleAnswer: Last year, a shop owner asked me why her website was so slow. Instead of talking about file sizes, I compared her photos to heavy parcels that every visitor had to carry home. She understood at once, and by the next morning she had replaced them all herself.
            rubricCriteria:
              - label: Say who needed the explanation
                followUp: Who were you explaining it to?
                cues: [customer, client, manager, colleague, student, owner, friend, patient, audience, mother, father, parents, brother, sister, wife, husband, partner, son, daughter, children, uncle, aunt, grandmother, grandfather, family, cousin, sales team, marketing team, visitor, guest, neighbor, director, investors, user, someone who, non-technical, grandma]
              - label: Describe your method
                followUp: How did you make it simpler?
                cues: [compared, example, drew, picture, diagram, showed, simple, step, analogy, plain, sketch, story, metaphor, everyday, jargon, broke it down, demonstrated, chart, slides, video, slowly, it is like]
              - label: Show that it worked
                followUp: How did you know they understood?
                cues: [understood, able to, thanked, as a result, in the end, finally, eventually, result, outcome, on time, improved, increased, reduced, saved, agreed, succeeded, solved, we finished, afterwards, it worked, turned out, got it, made sense, by herself, by himself, on her own, on his own, approved, clear to, fell, rose, delivered, won, achieved, success, was happy, pleased, percent, went well, right decision, got better, much better]
