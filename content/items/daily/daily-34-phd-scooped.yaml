kind: tutorial
interviewType: phd
section: interview
title: Someone published it first
description: Respond to a researcher's common fear with a plan.
topic: Education
tier: basic
releaseDay: 34
lesson:
  - heading: Read before you despair
    text: Two projects are rarely identical. Tell the panel that you would study the other paper for what it leaves open, and treat it as a sign that the question matters. Then describe how your work could confirm, extend or challenge it.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What would you do if another group published your idea first?
            respSec: 90
            sampleAnswer: After a bad afternoon, I'd study their paper closely and compare it with my own plan. They will probably have used different material or left some question open. Then I'd talk to my supervisor about how to extend their result. I might even write to them, since we clearly care about the same problem.
            rubricCriteria:
              - label: Study their work
                followUp: What would you do first?
                cues: [read, compare, look at, examine, analyze, study their, study it, go through, check, see what, understand what, review]
              - label: Find your contribution
                followUp: What could you still add?
                cues: [extend, build on, different, gap, replicate, confirm, adjust, new angle, collaborate, left open, limitations, another angle, next step, new direction, refocus, go further, improve, complement, follow-up, what remains, unanswered]
