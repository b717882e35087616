kind: tutorial
interviewType: phd
section: interview
title: What would count as success?
description: Define a good doctorate in terms that you control.
topic: Education
tier: basic
releaseDay: 41
lesson:
  - heading: Beyond the paper count
    text: Publications depend partly on luck and reviewers. Tell the panel what you hope will be known at the end that is not known now, and what you want to be able to do by yourself. A modest, definite answer sounds more mature than a promise to transform the field.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: At the end of your doctorate, how will you judge whether it was a success?
            respSec: 90
            sampleAnswer: 'I''d like to have a trustworthy answer to one question, even if it isn''t the answer I hoped for, and a method that someone else has found useful. Above all, I want to be independent: able to spot a good problem, design the study and see its flaws before my supervisor does.'
            rubricCriteria:
              - label: Name a contribution
                followUp: What would you like to have added to the field?
                cues: [answer, contribution, method, finding, knowledge, publish, understand, solve, others use, others can, cited, build on, impact, results, discover, advance, original, make a difference, tool]
              - label: Name your own growth
                followUp: What would you be able to do by then?
                cues: [independent, able to, skills, become, learned, confident, on my own, grow, expert, better researcher, lead my own, by myself, mature, develop, capable, ready to, think critically, know how]
