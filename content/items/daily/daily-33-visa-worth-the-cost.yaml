kind: tutorial
interviewType: visa
section: interview
title: Is it worth the money?
description: Explain an expensive choice as a considered one.
topic: Business
tier: basic
releaseDay: 33
lesson:
  - heading: Agree that it is a lot
    text: 'The question may sound like a challenge, but it is one that your family has probably discussed already. Report that discussion: what you will get for the money and what you compared it with. Avoid dramatic claims about future earnings.'
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: This course is expensive. Why is it worth the cost?
            respSec: 45
            sampleAnswer: It's a lot of money, so we compared it carefully with two cheaper programs. This one includes six months of clinical training, and that's the experience that hospitals at home ask for.
            rubricCriteria:
              - label: Name the benefit
                followUp: What will you get for the money?
                cues: [training, experience, skills, career, qualification, specialize, job, salary, learn, investment, pay off, opportunities, network, promotion, reputation, internship, quality, earn, knowledge]
              - label: Show that you weighed it
                followUp: How did you decide you could afford it?
                cues: [compared, cheaper, budget, calculated, discussed, scholarship, saved, considered, afford, worked out, thought about, checked, similar price, less expensive, recover, pay back, planned, other options, value for money]
