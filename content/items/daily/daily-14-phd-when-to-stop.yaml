kind: tutorial
interviewType: phd
section: interview
title: Knowing when to stop
description: Show that your persistence has a limit.
topic: Education
tier: basic
releaseDay: 14
lesson:
  - heading: Set the test in advance
    text: “I never give up” is a worrying answer in research, where many ideas deserve to be dropped. Explain how you tell slow progress from none. A date or a result agreed on beforehand is more convincing than a feeling.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How do you decide when to abandon an approach?
            respSec: 90
            sampleAnswer: I ask whether each failure is still teaching me something, and I set a deadline in advance. During my master's, I gave one staining method four weeks. When even the control samples kept failing, I took my notes to my supervisor, and we agreed to switch to a slower but established technique.
            rubricCriteria:
              - label: Give your rule
                followUp: What tells you that it is time to stop?
                cues: [deadline, limit, progress, evidence, criteria, <duration>, results, cost, fail, milestone, attempts, not working, no improvement, stuck, dead end, worth, assumption, checkpoint, time box]
              - label: Seek another view
                followUp: Who would you discuss it with?
                cues: [supervisor, adviser, advisor, colleague, mentor, group, professor, second opinion, team, peers, someone else, advice, postdoc, lab meeting, discuss, expert, fresh eyes]
