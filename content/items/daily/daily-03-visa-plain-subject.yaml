kind: tutorial
interviewType: visa
section: interview
title: Your subject in plain words
description: Explain your field to someone who has never studied it.
topic: Education
tier: basic
releaseDay: 3
lesson:
  - heading: Say what it is for
    text: 'The officer is unlikely to be a specialist, and a definition from a website sounds memorized. Try “It''s about how…”, then add one thing from ordinary life that depends on your subject. Be accurate: simple does not mean vague.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Can you explain your subject to me in simple words?
            respSec: 45
            sampleAnswer: Supply chain management is about getting goods to the right place on time. For example, it's how a supermarket makes sure that it has enough milk without throwing any away.
            rubricCriteria:
              - label: Say what the subject is about
                followUp: What do people in that field do?
                cues: [is about, study of, deals with, means, how to, learn how, involves, focus, looks at, basically, in simple words, teaches you, we study, we learn, science of, concerned with, way of]
              - label: Give an everyday example
                followUp: Where would I see that in daily life?
                cues: [for example, for instance, such as, imagine, used in, when you, think of, let's say, suppose, every day, everyday, daily life, when someone, when people, just like]
