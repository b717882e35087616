kind: test
format: topical
exam: gre
section: verbal
title: 'Text Completion: several blanks'
description: Follow the logic of a text across several blanks.
topic: Vocabulary
tier: basic
isFreeSample: true
authoredOn: 2027-01-07
sections:
  - section: verbal
    title: Verbal Reasoning
    instructions: You can skip, flag and change answers within this section.
    durationSeconds: 720
    parts:
      - questions:
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - The mayor's speech was long on {{1}} and short on specifics, leaving listeners stirred but {{2}} about what she meant to do.
            blanks:
              - options: [apology, rhetoric, statistics]
              - options: [uncertain, unanimous, sanguine]
            solutions:
              - answerKey: [1, 0]
                explanation: Stirring words without specifics are rhetoric, and they leave an audience unsure.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - 'Because the parasite cannot survive without its host, strains that are too {{1}} may be at a disadvantage: by killing quickly, they {{2}} their own opportunities to spread.'
            blanks:
              - options: [benign, scarce, virulent]
              - options: [multiply, foreclose, advertise]
            solutions:
              - answerKey: [2, 1]
                explanation: Killing quickly is virulence, and it shuts off the chance of spreading.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - The historian does not {{1}} the general's faults; indeed, she catalogs them with such {{2}} that the reader begins to suspect a personal grudge.
            blanks:
              - options: [exaggerate, comprehend, extenuate]
              - options: [relish, brevity, reluctance]
            solutions:
              - answerKey: [2, 0]
                explanation: '“Indeed” intensifies: far from excusing the faults, she enjoys listing them.'
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - A forger succeeds by giving experts what they expect. That is why forgeries that once seemed {{1}} often look {{2}} to a later generation, whose expectations have changed.
            blanks:
              - options: [authentic, crude, expensive]
              - options: [more valuable, oddly prophetic, glaringly false]
            solutions:
              - answerKey: [0, 2]
                explanation: A forgery fits the expectations of its own day, so it convinces then and is obvious later.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - The firm's founders were {{1}} to a fault, refusing to borrow even when credit was cheap. Their successors, eager to avoid such {{2}}, went to the other extreme and spent with an {{3}} that soon proved ruinous.
            blanks:
              - options: [generous, prudent, candid]
              - options: [recklessness, duplicity, timidity]
              - options: [abandon, austerity, acumen]
            solutions:
              - answerKey: [1, 2, 0]
                explanation: Refusing to borrow is prudence, which in excess is timidity. The other extreme is spending without restraint.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - Scientific papers give a {{1}} picture of research. The false starts and lucky accidents are {{2}}, and what was really a meandering journey is presented as an {{3}} march from question to answer.
            blanks:
              - options: [comprehensive, sanitized, gloomy]
              - options: [expunged, celebrated, repeated]
              - options: [erratic, inexorable, aimless]
            solutions:
              - answerKey: [1, 0, 1]
                explanation: The messy parts are removed, which cleans up the picture and makes progress look unstoppable.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - Though the two scholars were {{1}} in print, each denouncing the other's every book, their private letters reveal an unexpected {{2}}.
            blanks:
              - options: [collaborators, novices, adversaries]
              - options: [animosity, carelessness, cordiality]
            solutions:
              - answerKey: [2, 2]
                explanation: Denouncing each other makes them adversaries, and the unexpected contrast is warmth.
          - type: blank_choice
            taskType: text_completion
            prompt: Choose one entry for each blank.
            body:
              style: text
              lines:
                - The law is rarely enforced, but it is not therefore {{1}}. Its mere existence allows officials to threaten anyone they find {{2}}, and such selective use is arguably more {{3}} than consistent severity would be.
            blanks:
              - options: [innocuous, unpopular, ancient]
              - options: [innocent, troublesome, obliging]
              - options: [pernicious, transparent, equitable]
            solutions:
              - answerKey: [0, 1, 0]
                explanation: The law still does harm, since it can be turned against inconvenient people, and the author thinks that is worse.
