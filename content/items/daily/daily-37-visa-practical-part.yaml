kind: tutorial
interviewType: visa
section: interview
title: Is there a placement?
description: Describe the practical side of your course accurately.
topic: Education
tier: basic
releaseDay: 37
lesson:
  - heading: Required, optional or absent
    text: Check whether your program includes an internship, a placement or a final project, and whether it earns credit. Describe it as the handbook does. Do not call an optional or competitive placement guaranteed, and ask your university about any permission that it needs.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Does your program include an internship or practical training?
            respSec: 45
            sampleAnswer: There's no internship, but there is a required project in the final semester. We work in small teams on a problem from a local organization, and a professor supervises and grades it.
            rubricCriteria:
              - label: Say what is included
                followUp: What practical work is in the course?
                cues: [internship, no internship, placement, project, training, laboratory, fieldwork, thesis, does not include, co-op, practicum, work experience, clinical, capstone, rotation, not part, only classes]
              - label: Say how it fits the course
                followUp: Is it required, and when does it happen?
                cues: [required, optional, credit, semester, term, summer, compulsory, <duration>, final year, first year, second year, last year, mandatory, elective, graded, at the end, must, part of the course, counts toward]
