kind: test
format: topical
exam: ielts
section: reading
title: The cure that was lost
description: Locate four pieces of information in a medical history.
topic: Health
tier: basic
releaseDay: 24
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: Scurvy and the citrus puzzle
          isLettered: true
          paragraphs:
            - On long voyages, scurvy once killed more sailors than storms or battles. Victims grew weak, their gums swelled and old wounds reopened. In 1747 the naval surgeon James Lind divided twelve patients into pairs and gave each pair a different remedy. Those who received oranges and lemons recovered within days.
            - Nearly half a century elapsed before the British navy began issuing lemon juice routinely, but the effect was dramatic. Later, it switched to limes, which could be bought from British territories in the Caribbean. Officials assumed that sourness was what mattered. In fact, limes contain less vitamin C, and processing the juice destroyed much of that.
            - For years the error went unnoticed, because steam power had made voyages too short for the deficiency to develop. When polar expeditions fell ill despite their lime juice, many doctors concluded that citrus fruit had never worked, and blamed spoiled tinned meat instead. The matter was finally settled when the vitamin was identified around 1930.
          glosses: [remedy-noun, elapse-verb, deficiency-noun]
        questions:
          - type: blank_choice
            taskType: matching_information
            prompt: Which paragraph contains each piece of information? You may use a paragraph more than once.
            options: [A, B, C]
            blanks:
              - {label: How a new technology concealed a mistake}
              - {label: A comparison of several treatments}
              - {label: A false belief about why a treatment worked}
              - {label: A description of symptoms}
            solutions:
              - {answerKey: [2], explanation: 'Steamships shortened voyages, so the weak juice was not put to the test.', evidence: steam power had made voyages too short for the deficiency to develop}
              - {answerKey: [0], explanation: Lind tried a different remedy on each pair of patients., evidence: gave each pair a different remedy}
              - {answerKey: [1], explanation: Officials credited the sour taste. The doctors in the last paragraph believed that it did not work at all., evidence: Officials assumed that sourness was what mattered.}
              - {answerKey: [0], explanation: 'Weakness, swollen gums and open wounds are the signs of the disease.', evidence: 'Victims grew weak, their gums swelled and old wounds reopened.'}
