kind: tutorial
interviewType: job
section: interview
title: More than “I saw it online”
description: Turn a warm-up question into a sign of real interest.
topic: Work
tier: basic
releaseDay: 1
lesson:
  - heading: Source, then spark
    text: This sounds like small talk, but it is your first chance to show that you chose the job. Say truthfully where you found it, even if it was an ordinary job site. Then add the one detail that made you stop and read. Name a contact only if they have agreed.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: How did you hear about this position?
            respSec: 90
            sampleAnswer: I saw it on a job website, where I have an alert for logistics roles. What caught my attention was that trainees spend their first month in the warehouse. I wanted to learn the business from the floor up, so I applied that evening.
            rubricCriteria:
              - label: Name the source
                followUp: Where did you first see it?
                cues: [website, online, friend, colleague, recruiter, fair, advert, LinkedIn, professor, told me, saw, found, job posting, job board, ad, Indeed, social media, careers page, newsletter, referred, recommended, classmate, agency, came across]
              - label: Say what interested you
                followUp: What made you want to know more?
                cues: [attention, interested, liked, attracted, stood out, appealed, wanted, excited, because, caught my eye, drew me, matches, fits, suits, chance to, opportunity, impressed, admire]
