kind: tutorial
interviewType: visa
section: interview
title: Your own contribution
description: Separate your money from your sponsor's.
topic: Business
tier: basic
releaseDay: 29
lesson:
  - heading: Make the parts add up
    text: When money comes from several places, the figures that you give should reach the total on your documents. Say how much is yours and how you built it up. Many students contribute nothing themselves; if so, say that and name who pays.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Are you contributing any of your own money?
            respSec: 45
            sampleAnswer: Yes, about eight thousand dollars, which I saved from my salary over the last three years. That will cover my rent for the first year, and my parents will pay the rest.
            rubricCriteria:
              - label: Give your share
                followUp: How much of it is yours?
                cues: [<amount>, percent, half, nothing, all of it, no savings, not contributing, third, quarter, small part, my share, some of it, none, not paying, no money]
              - label: Say where the money came from
                followUp: Where did that money come from?
                cues: [salary, saved, job, work, business, inherited, gift, scholarship, mother, father, parents, brother, sister, wife, husband, partner, son, daughter, children, uncle, aunt, grandmother, grandfather, family, cousin, savings, earned, freelance, sold, tutoring, bonus, sponsor, loan]
