kind: tutorial
interviewType: visa
section: interview
title: Why not study online?
description: Explain what you need to be on campus for.
topic: Education
tier: basic
releaseDay: 14
lesson:
  - heading: Name what cannot be streamed
    text: 'Wanting to experience another culture is natural, but it does not explain your course. Look through the syllabus for the parts that require you to be there: laboratories, studios, fieldwork, clinics or small seminars. Pick one and say why you need it.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Why can't you take this course online?
            respSec: 45
            sampleAnswer: Almost half of the program is laboratory work. I need to be there because employers expect me to have operated the testing equipment myself, and I can't learn that from videos.
            rubricCriteria:
              - label: Name an in-person part
                followUp: Which part of the course needs you on campus?
                cues: [laboratory, lab, studio, fieldwork, practical, equipment, seminar, workshop, group, in person, placement, library, hands-on, face to face, clinical, on campus, internship, network, hospital, not offered online, machines]
              - label: Say why it matters
                followUp: Why is that important for you?
                cues: [because, since, so that, reason, that is why, which means, in order to, that way, so I, need, skill, experience, learn, impossible, cannot, not recognized, not accept, only way, essential, important, due to, as it, thanks to, therefore]
