kind: tutorial
interviewType: phd
section: interview
title: Standing up to present
description: Talk about a talk, however small the audience was.
topic: Education
tier: basic
releaseDay: 11
lesson:
  - heading: What came back from the room
    text: A class seminar or a poster counts, so describe the occasion at its true size. Researchers present in order to get reactions. The most interesting part of your answer is therefore a question that you were asked and what you did with it.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Have you ever presented your work to an audience?
            respSec: 90
            sampleAnswer: Yes, I presented a poster at a regional student conference last May. One visitor asked whether my bird counts had all been taken at the same time of day. They hadn't, so I went back and added time to the analysis. That short conversation improved the whole project.
            rubricCriteria:
              - label: Describe the occasion
                followUp: Where was that, and who was in the audience?
                cues: [conference, seminar, class, poster, defense, meeting, workshop, department, audience, symposium, talk, webinar, colloquium, committee, congress, competition, lab group, classmates, viva]
              - label: Say what you gained
                followUp: What did you take from it?
                cues: [question, feedback, suggested, improved, learned, taught me, realised, lesson, since then, now I, next time, I now, showed me, someone asked, visitor asked, they asked, confidence, comments, ideas, contacts, helped me, gained, collaboration]
