kind: test
format: topical
exam: ielts
section: speaking
title: Do neighbours still matter?
description: Compare and speculate in two Part 3 answers.
topic: Society
tier: basic
releaseDay: 9
sections:
  - section: speaking
    instructions: Answer each question aloud.
    durationSeconds: 240
    parts:
      - instructions: Talk about people in general, and support each view.
        questions:
          - type: speaking
            taskType: discussion
            prompt: Why do people know their neighbours less well than they used to?
            respSec: 60
            sampleAnswer: I'd put it down mainly to how often we move. If you expect to leave in a year, there's little incentive to knock on anyone's door. We also depend on each other less. My grandmother would borrow eggs from next door, whereas I can have them delivered in twenty minutes, so those small excuses for a chat have disappeared.
          - type: speaking
            taskType: discussion
            prompt: Can the design of buildings make people more sociable?
            respSec: 60
            sampleAnswer: Up to a point, yes. If everyone crosses the same courtyard to get home, they're bound to start recognising faces, which doesn't happen when a lift takes you straight up from the car park. That said, architects can only create the opportunity. Somebody still has to say hello first.
