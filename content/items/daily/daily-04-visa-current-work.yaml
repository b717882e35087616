kind: tutorial
interviewType: visa
section: interview
title: What you do now
description: Describe your present job or studies in two sentences.
topic: Work
tier: basic
releaseDay: 4
lesson:
  - heading: Match your form
    text: Use the same job title, employer and dates that you gave in your application, and do not promote yourself. For something that is still going on, say “I have worked there for two years” or “since 2025”. If you are studying or between jobs, just say so.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: What is your current occupation?
            respSec: 45
            sampleAnswer: I'm a junior accountant at a furniture company in Da Nang. I've worked there for two years, mainly preparing invoices and monthly reports.
            rubricCriteria:
              - label: Say what you do
                followUp: Are you working or studying at the moment?
                cues: [job, student, study, unemployed, intern, business, graduated, not working, I work, I am a, I am an, I run, freelance, self-employed, teacher, engineer, nurse, developer, assistant, between jobs]
              - label: Say for how long
                followUp: How long have you been doing that?
                cues: [<duration>, <date>, since, ago, final year, started, joined, second year, third year, recently]
