kind: tutorial
interviewType: phd
section: interview
title: The big unanswered question
description: Name an open problem and say why it is still open.
topic: Education
tier: basic
releaseDay: 0
lesson:
  - heading: Name the obstacle
    text: 'Anyone can say that a disease has no cure. A future researcher can say what stands in the way: missing data, a measurement nobody can make, or two theories that predict the same thing. Choose a problem you have read about closely enough to survive a second question.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What do you see as the most important open problem in your field?
            respSec: 90
            sampleAnswer: For me, it's the problem of predicting floods on rivers that have no measuring stations. It's difficult because our models are tuned on long records, and many of the places at greatest risk have none. Solving it would allow warnings for communities that currently get very little notice.
            rubricCriteria:
              - label: State the problem
                followUp: Which question is still unanswered?
                cues: [problem, question, challenge, do not know, unknown, gap, whether, how to, understand, unsolved, mystery, puzzle, cannot explain, cannot predict, still no, issue, why]
              - label: Say why it is hard
                followUp: Why has nobody solved it yet?
                cues: [difficult, hard, because, lack, obstacle, limited, expensive, complex, scarce, noisy, cannot measure, cannot observe, no data, not enough, rare, impossible, complicated, too many]
              - label: Say why it matters
                followUp: What would a solution change?
                cues: [would allow, would help, would change, would mean, matters, important, benefit, improve, could help, could save, could change, could lead, enable, impact, lives, patients, essential, crucial, consequences, transform]
