kind: tutorial
interviewType: visa
section: interview
title: Your English result
description: State a test result in one clear sentence.
topic: Education
tier: basic
releaseDay: 2
lesson:
  - heading: Test, score, date
    text: 'Numbers are easy to mishear through a glass window. Name the test first, then say the score slowly: 6.5 is “six point five”. Give exactly what is on your report. If your university did not ask for a test, say what it accepted instead.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Which English test did you take, and what was your score?
            respSec: 45
            sampleAnswer: I took the academic IELTS last October and scored seven overall. The university asks for six point five. I have the report here if you'd like to see it.
            rubricCriteria:
              - label: Name the test or the alternative
                followUp: How did the university check your English?
                cues: [IELTS, TOEFL, PTE, Duolingo, Cambridge, test, exam, waiver, waived, interview, taught in English, Pearson, Oxford, English certificate, not need, exempt]
              - label: Give the result
                followUp: What was the result?
                cues: [got <number>, <number> point, <number> out of, <number> in, scored, passed, band, accepted, exempt, waived, not required, overall, result, level, not need]
