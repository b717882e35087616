kind: tutorial
interviewType: visa
section: interview
title: What your family owns
description: Describe property accurately, whatever its size.
topic: Business
tier: basic
releaseDay: 23
lesson:
  - heading: Whose is it?
    text: Say what is owned and in whose name. Keep property apart from the money for your studies, since a house does not pay a tuition bill unless it is sold or rented out. Do not guess at values. If your family rents its home, that is a complete and ordinary answer.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Do you or your family own any property?
            respSec: 45
            sampleAnswer: My parents own the apartment where we live in Izmir, and my mother has a small olive grove. I don't own anything myself. We aren't selling either one to pay for my studies.
            rubricCriteria:
              - label: Say what there is
                followUp: Is your home owned or rented?
                cues: [house, apartment, flat, land, farm, shop, rent, no property, do not own, home, plot, building, office, store, villa, car, not have property]
              - label: Say whose it is
                followUp: Whose name is it in?
                cues: [mother, father, parents, brother, sister, wife, husband, partner, son, daughter, children, uncle, aunt, grandmother, grandfather, family, cousin, my name, myself, mine, landlord, rent, I own, we own, belongs to, owned by, his name, her name, their name, inherited, grandparents]
