kind: tutorial
interviewType: phd
section: interview
title: The course that prepared you
description: Turn a line on your transcript into evidence.
topic: Education
tier: basic
releaseDay: 2
lesson:
  - heading: What can you do now?
    text: The panel already has your grades. Choose the course that changed how you work, even if it was not your best mark. Describe one assignment from it, and finish with the ability that you would bring to research.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Which course best prepared you for research?
            respSec: 90
            sampleAnswer: A seminar on historical methods. Each week we took one footnote from a published book and traced it back to the archive. Surprisingly often, the source said less than the author claimed. It taught me to check the original, and I did that for every quotation in my thesis.
            rubricCriteria:
              - label: Name the course
                followUp: Which course was it?
                cues: [course, seminar, class, module, lab, workshop, statistics, methods, thesis, project, econometrics, theory, design, analysis, elective, training]
              - label: Say what it taught you
                followUp: What can you do because of it?
                cues: [learned, taught me, realised, lesson, since then, now I, next time, I now, showed me, able to, skill, how to, helped me, understand, trained me, gave me, forced me, first time, think critically, practice]
