kind: test
format: topical
exam: ielts
section: reading
title: 'Blue: matching information'
description: Scan a passage on the history of blue paint to locate details and match them to four pigments.
topic: Arts
tier: basic
authoredOn: 2027-01-07
sections:
  - section: reading
    title: Reading
    durationSeconds: 1200
    parts:
      - title: The long search for blue
        instructions: Read the passage and answer the questions.
        source: ielts-passage-blue-pigments
        questions:
          - type: blank_choice
            taskType: matching_information
            prompt: Which paragraph contains the following information? You may choose any paragraph more than once.
            options: [A, B, C, D, E, F]
            blanks:
              - label: a precaution that buyers took against being cheated
              - label: the reason why a colour seen in animals cannot be turned into paint
              - label: an explanation of why new pigments are still found by trial and error
              - label: a way of revealing colour that is no longer visible
              - label: an unsuccessful attempt to keep a method secret
            solutions:
              - answerKey: [2]
                explanation: Patrons wrote the grade into the contract so that artists could not use something cheaper.
                evidence: often stipulated in the contract what grade was to be used
              - answerKey: [0]
                explanation: The blue of feathers and wings comes from structures that grinding destroys.
                evidence: which disappear when the feather or wing is ground to powder
              - answerKey: [5]
                explanation: Other paragraphs describe lucky finds, but only this one explains why colour cannot be predicted.
                evidence: the colour of a new compound is still extremely hard to predict
              - answerKey: [1]
                explanation: A camera finds traces on statues that look white.
                evidence: a suitable camera can detect minute traces on statues that now look entirely white
              - answerKey: [3]
                explanation: The makers tried to guard the recipe, but it was published. The Egyptian method was forgotten, not hidden.
                evidence: although its makers tried to guard the recipe, this was published in 1724
          - type: blank_choice
            taskType: matching_features
            prompt: Match each statement with a pigment. You may choose any pigment more than once.
            options: [Egyptian blue, Ultramarine, Prussian blue, YInMn blue]
            blanks:
              - label: It contributed to the popularity of a type of picture.
              - label: A reward encouraged people to produce a synthetic form of it.
              - label: Knowledge of how to make it was lost.
              - label: It might be used to lower indoor temperatures.
              - label: It was found by someone trying to make another colour.
            solutions:
              - answerKey: [2]
                explanation: A “vogue for landscape prints” is a rise in their popularity.
                evidence: It helped to set off a vogue for landscape prints
              - answerKey: [1]
                explanation: A prize was offered, and chemists then made it artificially.
                evidence: after a French society offered a prize, did chemists learn to make it artificially
              - answerKey: [0]
                explanation: The method was forgotten after Roman times.
                evidence: eventually the method was forgotten
              - answerKey: [3]
                explanation: It reflects heat, so it could cool buildings.
                evidence: roofs coated with it could help to keep buildings cool
              - answerKey: [2]
                explanation: The Berlin maker wanted red. YInMn was an accident too, but its discoverers were not making colours.
                evidence: a colour maker was preparing a batch of red
          - type: multi
            taskType: multiple_answers
            prompt: Which statements are true of YInMn blue?
            options:
              - It lasts for a very long time.
              - It can be made at a low temperature.
              - It is named after its discoverer.
              - It is widely used in electronics.
              - One of its ingredients is costly.
            selectionCount: 2
            solutions:
              - answerKey: [0]
                explanation: “Exceptionally durable” means that it lasts. It is named after elements, not a person.
                evidence: it is exceptionally durable
              - answerKey: [4]
                explanation: Indium is expensive. Electronics was the aim of the research, not a use of the pigment.
                evidence: The obstacle is that indium is expensive
