kind: tutorial
interviewType: phd
section: interview
title: A thinker who shaped you
description: Talk about influence without flattery.
topic: Education
tier: basic
releaseDay: 20
lesson:
  - heading: What you do differently
    text: The panel learns little from hearing that a famous scholar is brilliant. Choose someone, well known or not, whose work changed a habit of yours. Name the idea and then the habit. There is no need to choose anyone in the room.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Which researcher has most influenced the way you think?
            respSec: 90
            sampleAnswer: Elinor Ostrom. Theory said that shared resources would be overused, and she went and studied communities that managed them well. Her work taught me to look for the cases that a model says shouldn't exist. That's why my thesis began with visits to two fishing villages instead of with equations.
            rubricCriteria:
              - label: Name the person and the idea
                followUp: Who is it, and what did they do?
                cues: [<name>, professor, supervisor, teacher, her work, his work, their work, her book, his book, her idea, his idea, she showed, he showed, she argued, he argued, mentor]
              - label: Describe the effect on you
                followUp: What do you do differently now?
                cues: [learned, taught me, realised, lesson, since then, now I, next time, I now, showed me, changed, influenced, inspired, made me, my project, my thesis, my research, my study, my own work, my dissertation, my field, my topic, my proposal, my own, my experiment, my question, shaped, because of her, because of him, thanks to, the way I, I always, led me, convinced me]
