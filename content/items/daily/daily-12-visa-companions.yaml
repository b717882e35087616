kind: tutorial
interviewType: visa
section: interview
title: Who is going with you?
description: Be clear about who travels and who stays.
topic: Travel
tier: basic
releaseDay: 12
lesson:
  - heading: Yes or no comes first
    text: Begin with the direct answer, so that the officer is not left waiting for it. Then say where your closest family will be. If someone plans to join you later or to visit, mention it plainly; your answer should agree with any application of theirs.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Is anyone traveling with you?
            respSec: 45
            sampleAnswer: No, I'm going alone. My husband will stay in Almaty, where he teaches at a secondary school. He hopes to visit me for two weeks in the summer.
            rubricCriteria:
              - label: Answer directly
                followUp: Will you travel alone?
                cues: [alone, by myself, on my own, with me, nobody, no one, together, accompany, just me, only me, not coming, coming with, traveling with, going with, not married, single]
              - label: Say where your family will be
                followUp: Where will your family be while you study?
                cues: [stay, remain, join, visit, at home, live, come with, will be in, family is in, parents are in, back home, are here, follow later, coming too, not coming]
