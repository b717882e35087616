kind: test
format: topical
exam: toefl
section: reading
title: Dust that crosses an ocean
description: Read how a desert helps to feed a rain forest.
topic: Science
tier: basic
releaseDay: 2
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: From the Sahara to the Amazon
          paragraphs:
            - 'The lush vegetation of the Amazon suggests rich soil, but much of the ground beneath it is surprisingly poor. Millions of years of heavy rain have washed away its minerals. The forest survives mainly by recycling: fallen leaves decay quickly, and roots absorb the nutrients almost at once. Even so, a little phosphorus, which all plants require, escapes into the rivers each year.'
            - Part of that loss appears to be made good from Africa. Winds lift enormous quantities of dust from the Sahara, and satellites have tracked the plumes all the way across the Atlantic. Some of the dust comes from the beds of ancient lakes and contains phosphorus from the creatures that once lived in them. The amount that lands on any one hectare is tiny, but over thousands of years it may prevent the soil from being depleted.
            - The details remain in dispute. Samples collected in South America suggest that smoke from fires in Africa also delivers phosphorus, and in a form that dissolves more readily. Satellites can show where particles travel, but not how useful they are to a plant.
          glosses: [nutrient-noun, deplete-verb, lush-adjective, plume-noun]
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: According to the passage, where do Amazon plants get most of their nutrients?
            options:
              - From rivers that flood each year
              - From minerals deep in the ground
              - From dust carried by the wind
              - From decaying plant material
            solutions:
              - {answerKey: [3], explanation: The forest lives mainly by recycling. Dust only replaces a small loss., evidence: The forest survives mainly by recycling}
          - type: mcq
            taskType: academic_passage
            prompt: The phrase “made good” in the passage is closest in meaning to
            options: [purified, replaced, explained, measured]
            solutions:
              - {answerKey: [1], explanation: 'To make good a loss is to supply what is missing, and the dust brings new phosphorus.', evidence: Part of that loss appears to be made good from Africa.}
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author mention smoke?
            options:
              - To suggest that dust is not the only source
              - To explain why satellite images are unclear
              - To warn that fires are damaging the rain forest
              - To show how the ancient lakes dried up
            solutions:
              - {answerKey: [0], explanation: 'The smoke “also” delivers phosphorus, which complicates the account just given.', evidence: smoke from fires in Africa also delivers phosphorus}
