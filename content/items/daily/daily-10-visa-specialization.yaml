kind: tutorial
interviewType: visa
section: interview
title: Narrowing it down
description: Name the part of your subject that interests you most.
topic: Education
tier: basic
releaseDay: 10
lesson:
  - heading: One level deeper
    text: After “What will you study?” often comes “Which part?” Look at the tracks or options in your program and pick out the one that you lean toward. Connect it to something that you have done. If you choose only in the second year, say that too.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Which area of your subject do you want to specialize in?
            respSec: 45
            sampleAnswer: I'd like to focus on food packaging. I became interested because the dairy where I trained lost so much stock in hot weather. We choose our track after the first semester.
            rubricCriteria:
              - label: Name the area
                followUp: Which part interests you most?
                cues: [focus, specialize, interested, concentrate, track, area, major, go deeper, pathway, branch, option, would choose, work on, specialty, expert in]
              - label: Give your reason
                followUp: Why that area?
                cues: [because, since, so that, reason, that is why, which means, in order to, that way, so I, experience, project, enjoyed, demand, shortage, my job, my internship, need, career, growing, fascinates, due to, as it, thanks to, therefore]
