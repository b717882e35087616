kind: tutorial
interviewType: phd
section: interview
title: When studies disagree
description: Reason through a conflict in the literature.
topic: Science
tier: basic
releaseDay: 22
lesson:
  - heading: Look for the difference
    text: Do not settle the matter by the fame of the journal. First ask whether the two studies really examined the same thing in the same way. Then propose an analysis or a new study that would tell your explanations apart. Both results may be right under different conditions.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Two good studies reach opposite conclusions. What do you do?
            respSec: 90
            sampleAnswer: I'd compare their methods line by line, starting with who was studied and how the outcome was defined. Suppose one found that working from home raised productivity and the other didn't. Perhaps one looked at experienced staff and the other at beginners. I would then test that explanation in data containing both groups.
            rubricCriteria:
              - label: Compare the studies
                followUp: What differences would you look for?
                cues: [methods, sample, data, defined, assumptions, conditions, measure, context, sources, design, population, participants, setting, statistics, variables, procedure, differ, how they, analysis, bias]
              - label: Propose a next step
                followUp: How would you settle it?
                cues: [test, replicate, reanalyze, experiment, contact, repeat, new study, more evidence, third, meta-analysis, reproduce, rerun, my own study, follow-up, write to, authors, combine, other studies, pool]
