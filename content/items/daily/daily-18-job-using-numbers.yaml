kind: tutorial
interviewType: job
section: interview
title: Letting the numbers decide
description: Tell how evidence changed what you did.
topic: Work
tier: basic
releaseDay: 18
lesson:
  - heading: What did the figure change?
    text: Saying that you analyzed data is only the middle of a story. Begin with what people assumed, give the one number that mattered, and end with the decision. A tally on a sheet of paper counts as data.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Give me an example of using data to make a decision.
            respSec: 90
            sampleAnswer: At the café where I worked, we assumed we needed more staff at lunch. I counted orders for two weeks and found that forty percent came before nine in the morning. So I suggested moving one shift earlier. Waiting times fell by half, and it cost us nothing extra.
            rubricCriteria:
              - label: Say what you measured
                followUp: What information did you look at?
                cues: [counted, data, measured, survey, figures, numbers, analyzed, tracked, records, sales, statistics, metrics, analytics, spreadsheet, logs, traffic, ratings, test results, collected, compared]
              - label: Give the finding
                followUp: What did it show?
                cues: [found, showed, noticed, discovered, percent, turned out, saw, realized, revealed, most of, pattern, learned that, clear that, twice as, higher, lower]
              - label: Name the decision
                followUp: What did you change afterwards?
                cues: [decided, suggested, changed, moved, stopped, recommended, chose, switched, proposed, cut, dropped, added, removed, increased, focused, replaced, redesigned, shifted]
