kind: test
format: topical
exam: toefl
section: reading
title: 'Earth''s core: make inferences'
description: Draw conclusions from a demanding science passage, then try the two short task types.
topic: Science
tier: basic
authoredOn: 2027-01-07
sections:
  - section: reading
    instructions: You can go back to any question. The passage is longer than those in today's test, to build your stamina.
    durationSeconds: 1080
    parts:
      - title: Read an Academic Passage
        source: toefl-passage-inner-core
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author mention the deepest hole ever drilled?
            options:
              - To give an example of a recent breakthrough
              - To suggest that drilling causes earthquakes
              - To show why indirect evidence is necessary
              - To describe where instruments are usually placed
            solutions:
              - answerKey: [2]
                explanation: Drilling reaches only a tiny fraction of the way, so the rest must be inferred.
                evidence: Nearly everything that is known about the remainder has been inferred from indirect evidence
          - type: mcq
            taskType: academic_passage
            prompt: According to the second paragraph, how do S waves differ from P waves?
            options:
              - They compress the rock in their path.
              - They keep their direction at boundaries.
              - They cannot travel through liquids.
              - They arrive at distant stations sooner.
            solutions:
              - answerKey: [2]
                explanation: S waves need rigid material. They are slower, and both kinds bend at boundaries.
                evidence: They can be transmitted only by something rigid
          - type: mcq
            taskType: academic_passage
            prompt: What would a station directly opposite an earthquake be expected to record?
            options:
              - P waves but no direct S waves
              - Both kinds of waves at the same time
              - No waves of either kind
              - Direct S waves but no P waves
            solutions:
              - answerKey: [0]
                explanation: The core blocks S waves but focuses P waves on the far side.
                evidence: they reappeared, somewhat delayed, in the region most nearly opposite the earthquake
          - type: mcq
            taskType: academic_passage
            prompt: The word “pronounced” in the fourth paragraph is closest in meaning to
            options: [delayed, strong, spoken, familiar]
            solutions:
              - answerKey: [1]
                explanation: The waves were too clear and large to ignore. The word has nothing to do with speech here.
                evidence: the stray waves were too pronounced to be dismissed
          - type: mcq
            taskType: academic_passage
            prompt: What can be inferred about why Lehmann examined original recordings herself?
            options:
              - She wanted them all to be read in a consistent way.
              - She was testing a new kind of instrument.
              - She suspected that others had invented their data.
              - She had no access to published reports.
            solutions:
              - answerKey: [0]
                explanation: Different observers read the same trace differently, and a single reader avoids that variation.
                evidence: since different observers often interpreted the same trace differently
          - type: mcq
            taskType: academic_passage
            prompt: According to the last paragraph, why is the inner core solid?
            options:
              - It is held together by magnetism.
              - It is made of lighter elements.
              - It is cooler than the layer above it.
              - It is under enormous pressure.
            solutions:
              - answerKey: [3]
                explanation: It is extremely hot, but the pressure keeps iron from being liquid.
                evidence: The pressure at that depth, however, is so immense that iron cannot remain liquid.
          - type: mcq
            taskType: academic_passage
            prompt: Which general lesson does the passage best support?
            options:
              - Complex calculations are more convincing than simple ones.
              - Only direct observation can settle a scientific question.
              - New ideas in science are usually resisted for generations.
              - Small departures from a theory can lead to major discoveries.
            solutions:
              - answerKey: [3]
                explanation: Faint waves that others ignored revealed the inner core. Her simple argument was accepted within a few years.
                evidence: A few marks that most experts had been content to overlook
      - title: Complete the Words
        questions:
          - type: cloze
            taskType: complete_the_words
            prompt: Type the missing letters of each word.
            body:
              style: text
              lines:
                - The outer shell of our planet is broken into huge plates. These mo{{1}} about a{{2}} fast a{{3}} fingernails gr{{4}}, but th{{5}} rough ed{{6}} often g{{7}} stuck. Pres{{8}} then bui{{9}} up f{{10}} years or even centuries, until the rock suddenly slips and the ground shakes. Scientists can say where such earthquakes are likely to happen, but so far nobody has found a reliable way to predict the day on which one will strike.
            solutions:
              - {acceptedText: ve, explanation: “Move” agrees with the plural “these”.}
              - {acceptedText: s, explanation: “As” opens the comparison “as fast as”.}
              - {acceptedText: s, explanation: The second “as” completes the comparison.}
              - {acceptedText: ow, explanation: Fingernails “grow” very slowly.}
              - {acceptedText: eir|ese|ose, explanation: “Their” refers to the plates. “These” and “those” also fit.}
              - {acceptedText: ges, explanation: Plates touch at their “edges”.}
              - {acceptedText: et, explanation: '“Get stuck” is in the present tense, like “move”.'}
              - {acceptedText: sure, explanation: “Pressure” increases when movement is blocked.}
              - {acceptedText: lds, explanation: “Builds up” means increases gradually.}
              - {acceptedText: or, explanation: “For” introduces a length of time.}
      - title: Read in Daily Life
        instructions: Read an email.
        passage:
          title: 'Subject: Geology 110 lab kits'
          paragraphs:
            - Dear students,
            - The rock sample kits have arrived and can be picked up in Room 14. You will be asked for a $15 deposit, which you will get back when you return the complete kit in December. We received fewer kits than we ordered, so for the first two weeks, please take just one for each pair of lab partners.
          glosses: [deposit-noun]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: What is indicated about the $15?
            options:
              - It is charged only for damaged samples.
              - It will be returned if nothing is missing.
              - It covers the cost of ordering some extra kits.
              - It must be paid by the end of December.
            solutions:
              - answerKey: [1]
                explanation: A deposit is paid at pickup and given back for a complete kit.
                evidence: which you will get back when you return the complete kit in December
          - type: mcq
            taskType: read_in_daily_life
            prompt: Why must students share at first?
            options:
              - Room 14 has too few tables.
              - Some kits are incomplete.
              - There is a shortage of kits.
              - The first labs are group projects.
            solutions:
              - answerKey: [2]
                explanation: Fewer kits arrived than were ordered.
                evidence: We received fewer kits than we ordered
