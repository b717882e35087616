kind: tutorial
interviewType: visa
section: interview
title: A simple family question
description: Answer a factual question without making a speech.
topic: Daily life
tier: basic
releaseDay: 5
lesson:
  - heading: Short is complete
    text: Some questions only check facts. Give the number, then where each person lives or what they do. Include anyone who lives abroad, just as you did on your form. There is no need to turn the answer into an argument about your ties to home.
sections:
  - section: interview
    parts:
      - questions:
          - type: speaking
            taskType: interview_question
            prompt: Do you have any brothers or sisters?
            respSec: 45
            sampleAnswer: Yes, I have two. My older sister works as a nurse in Canada, and my younger brother is still at school in Accra, where he lives with our parents.
            rubricCriteria:
              - label: Answer directly
                followUp: How many do you have?
                cues: [brother, sister, only child, no siblings, no brothers, do not have, I have <number>, <number> of us, none, oldest, youngest]
              - label: Say where your family is
                followUp: Where does your family live?
                cues: [lives, studies, at home, at school, <name>, with my parents, works in, works at, abroad, same city, hometown, in my country, together, based in]
