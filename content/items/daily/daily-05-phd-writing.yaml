kind: tutorial
interviewType: phd
section: interview
title: Your life as a writer
description: Describe your academic writing, published or not.
topic: Education
tier: basic
releaseDay: 5
lesson:
  - heading: Use the exact status
    text: Many applicants have no publications, so a thesis or a long report is a fine answer. If there is a paper, remember that “in preparation”, “submitted” and “accepted” mean different things, and use the true one. Then say what revising taught you.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What experience do you have of academic writing?
            respSec: 90
            sampleAnswer: My longest piece is my master's thesis, and I'm turning one chapter into a paper, which we haven't submitted yet. It has been through four drafts. I learned to settle the figures first and to start each paragraph with its claim, instead of describing everything in the order I did it.
            rubricCriteria:
              - label: Name what you wrote
                followUp: What is the longest piece you have written?
                cues: [thesis, paper, report, dissertation, essay, article, chapter, review, proposal, abstract, manuscript, poster, grant application, coursework, co-authored]
              - label: Say what you learned
                followUp: How has your writing changed?
                cues: [learned, taught me, realised, lesson, since then, now I, next time, I now, showed me, improved, feedback, revise, better, concise, structure, outline, rewriting, editing, discovered, understood, reviewers]
