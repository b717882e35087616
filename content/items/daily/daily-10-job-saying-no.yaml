kind: tutorial
interviewType: job
section: interview
title: The time you said no
description: Show that you can refuse a request and still be helpful.
topic: Work
tier: basic
releaseDay: 10
lesson:
  - heading: No, but here is what I can do
    text: Employers worry about people who agree to everything and then miss deadlines. Describe the request, what saying yes would have put at risk, and the alternative that you offered. Your tone should show that you took the other person's need seriously.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Describe a time you had to say no to a request.
            respSec: 90
            sampleAnswer: A sales colleague once asked me for a custom report on the day I was running payroll. I said no, because any delay would have meant sixty people being paid late. Instead, I offered him the raw figures immediately and the full report on Monday. The figures turned out to be enough.
            rubricCriteria:
              - label: Give your reason
                followUp: Why couldn't you agree?
                cues: [because, since, so that, reason, that is why, which means, in order to, that way, so I, deadline, risk, policy, priority, not have time, too busy, overloaded, against the rules, not allowed, impossible, unsafe, capacity, already had, would have, due to, as it, thanks to, therefore]
              - label: Offer an alternative
                followUp: What did you offer instead?
                cues: [instead, offered, suggested, alternative, later, another, proposed, next week, next day, referred, someone else, pointed, compromise, part of it, could do, recommended]
