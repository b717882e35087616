kind: tutorial
interviewType: visa
section: interview
title: When the idea began
description: Give the moment and the reason behind your decision.
topic: Education
tier: basic
releaseDay: 1
lesson:
  - heading: One time, one cause
    text: '“It has always been my dream” tells the listener nothing. Think back to when you really began to look at courses, and what made you start: a class, a task at work or a conversation. Say those two things and stop.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: When did you decide to study abroad?
            respSec: 45
            sampleAnswer: About two years ago, during an internship at a water treatment plant. I started looking at courses because the engineers there were using methods that my degree hadn't covered.
            rubricCriteria:
              - label: Say when
                followUp: When was that?
                cues: [<date>, ago, when I, in school, final year, <duration>, as a child, as a teenager, high school, first year, second year, third year, after graduating, after my degree, during my, while I]
              - label: Say what prompted it
                followUp: What made you start looking?
                cues: [because, since, so that, reason, that is why, which means, in order to, that way, so I, realised, wanted, suggested, inspired, interested, needed, advised, encouraged, recommended, convinced, dream, noticed, heard about, told me, not offered, not available, gave me the idea, due to, as it, thanks to, therefore]
