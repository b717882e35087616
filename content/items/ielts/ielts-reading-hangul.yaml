kind: test
format: topical
exam: ielts
section: reading
title: 'Hangul: matching headings'
description: Find the main idea of each paragraph in a history of the Korean alphabet.
topic: History
tier: basic
authoredOn: 2027-01-07
sections:
  - section: reading
    title: Reading
    durationSeconds: 1200
    parts:
      - title: An alphabet by design
        instructions: Read the passage and answer the questions. Take typed answers from the passage.
        source: ielts-passage-hangul
        questions:
          - type: blank_choice
            taskType: matching_headings
            prompt: Choose the correct heading for each paragraph.
            options:
              - Resistance from the educated elite
              - An unusually well-recorded origin
              - The thinking behind the shapes
              - Kept alive by unofficial users
              - Attempts to export the script
              - The need that prompted an invention
              - How Chinese characters were simplified
              - Why good design was not enough
              - Complaints that the letters were hard to learn
              - Becoming a symbol of identity
            blanks:
              - label: Paragraph A
              - label: Paragraph B
              - label: Paragraph C
              - label: Paragraph D
              - label: Paragraph E
              - label: Paragraph F
              - label: Paragraph G
            solutions:
              - answerKey: [1]
                explanation: Other scripts have no author, but Hangul's maker, date and reasoning are all known.
                evidence: We know who was responsible for it
              - answerKey: [5]
                explanation: The paragraph explains why Chinese characters left most people unable to write. Clerks adapted them but did not simplify them.
                evidence: many ordinary people had things they wished to say and no means of putting them in writing
              - answerKey: [2]
                explanation: Every sentence gives a reason why the letters look as they do.
                evidence: The letters were anything but arbitrary.
              - answerKey: [0]
                explanation: Senior scholars opposed the script, and their complaint was that it was too easy, not too hard.
                evidence: a group of senior scholars submitted a petition against the project
              - answerKey: [3]
                explanation: Women, monks and novel readers used the script while the government did not.
                evidence: The alphabet survived because it was taken up by those whom the examinations excluded.
              - answerKey: [9]
                explanation: Foreign powers are mentioned as a pressure on Korea, not as users; the point is that the script came to represent the country.
                evidence: the script came to stand for the nation itself
              - answerKey: [7]
                explanation: The writer credits schooling, more than the alphabet, for mass literacy.
                evidence: It could not, however, do the work by itself.
          - type: cloze
            taskType: summary_completion
            prompt: Complete the summary.
            wordLimit: 1
            body:
              style: text
              title: How Hangul works
              lines:
                - The simplest consonants picture the organs of speech; one of them shows the position of the {{1}}. Extra {{2}} turn these into letters for similar sounds. The vowels combine three elements, among which the sky is represented by a {{3}}. In writing, the letters of each {{4}} are arranged in a square.
            solutions:
              - acceptedText: tongue
                explanation: The sign for n shows the tongue; the teeth only tell us where it goes.
                evidence: shows the tongue rising to touch the ridge behind the upper teeth
              - acceptedText: strokes
                explanation: “Extra” paraphrases “adding”, and the verb “turn” needs a plural.
                evidence: Related sounds are written by adding strokes
              - acceptedText: dot
                explanation: “The sky” paraphrases “heaven”. The lines stand for the earth and a person.
                evidence: a dot standing for heaven
              - acceptedText: syllable
                explanation: Each square block represents one syllable.
                evidence: the letters are gathered into square blocks, each representing one syllable
