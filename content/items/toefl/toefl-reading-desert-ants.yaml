kind: test
format: topical
exam: toefl
section: reading
title: 'Desert ants: follow the evidence'
description: Work out what each experiment proves in a biology passage, then try the two short task types.
topic: Nature
tier: basic
isFreeSample: true
authoredOn: 2027-01-07
sections:
  - section: reading
    instructions: You can go back to any question. The passage is longer than those in today's test, to build your stamina.
    durationSeconds: 1080
    parts:
      - title: Read an Academic Passage
        source: toefl-passage-desert-ants
        questions:
          - type: mcq
            taskType: academic_passage
            prompt: According to the first paragraph, what is one reason that desert ants do not use trails?
            options:
              - They are unable to detect chemicals.
              - Their food is not concentrated in one place.
              - Their trails would attract predators to the nest.
              - The wind covers the trails with sand.
            solutions:
              - answerKey: [1]
                explanation: A trail is useful only if it leads to more food, and theirs is widely scattered. Heat is the other reason.
                evidence: is too widely scattered for a trail to be worth making
          - type: mcq
            taskType: academic_passage
            prompt: The word “meander” in the first paragraph is closest in meaning to
            options: [dig, wander, hurry, struggle]
            solutions:
              - answerKey: [1]
                explanation: The next sentence calls the same route “winding”.
                evidence: A worker may meander for hundreds of meters
          - type: mcq
            taskType: academic_passage
            prompt: What does the behavior of an ant that has been moved demonstrate?
            options:
              - She relies on a record of her own movements.
              - She can smell the nest from far away.
              - She realizes that she has been moved.
              - She follows her outward path in reverse.
            solutions:
              - answerKey: [0]
                explanation: She runs to where the nest would have been, so she cannot be following a signal from it.
                evidence: Evidently she has been keeping a running total of her movements
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author mention ants carrying heavy loads?
            options:
              - To identify a common cause of errors
              - To explain why some ants return slowly
              - To present evidence against one explanation
              - To illustrate the unusual strength of desert ants
            solutions:
              - answerKey: [2]
                explanation: A load takes more energy, so if energy were the measure, loaded ants would misjudge the distance. They did not.
                evidence: ants carrying heavy loads proved just as accurate as those carrying none
          - type: mcq
            taskType: academic_passage
            prompt: Why did the ants on stilts at first go too far?
            options:
              - They were farther from the hot ground.
              - They took more steps than they had before.
              - They could no longer see the pattern in the sky.
              - Each step covered more ground than on the way out.
            solutions:
              - answerKey: [3]
                explanation: They took the right number of strides, but the strides had become longer.
                evidence: they were measuring the journey in strides
          - type: mcq
            taskType: academic_passage
            prompt: Why does the author call the later result “decisive”?
            options:
              - It showed that altered legs did not in themselves cause errors.
              - It was obtained with a new group of ants.
              - It proved that ants are able to learn from their mistakes.
              - It revealed that ants prefer landmarks to counting.
            solutions:
              - answerKey: [0]
                explanation: With the same legs in both directions, the ants were accurate, which rules out mere confusion. No learning was needed.
                evidence: When the same ants made both the outward and the homeward trip on their altered legs, they judged the distance correctly.
          - type: mcq
            taskType: academic_passage
            prompt: What can be inferred about an ant that misses the nest after a very short trip?
            options:
              - She will go back to where she found food.
              - She will wait for another ant to guide her.
              - She will ignore any nearby landmarks.
              - She will search a fairly small area.
            solutions:
              - answerKey: [3]
                explanation: Longer journeys lead to wider searches, so a short one leads to a narrow search.
                evidence: the longer the journey has been, the more widely they search
      - title: Complete the Words
        questions:
          - type: cloze
            taskType: complete_the_words
            prompt: Type the missing letters of each word.
            body:
              style: text
              lines:
                - An ant colony has no leader giving orders. The qu{{1}} lays eg{{2}}, but s{{3}} does n{{4}} tell t{{5}} workers wh{{6}} to d{{7}}. Instead, ea{{8}} ant fol{{9}} a f{{10}} simple rules and responds to the neighbors that it happens to meet. Out of thousands of these small encounters comes behavior that looks carefully planned. The colony builds tunnels, defends its entrance and sends more workers to wherever they are needed most.
            solutions:
              - {acceptedText: een, explanation: The “queen” is the ant that lays eggs.}
              - {acceptedText: gs, explanation: “Eggs” is the object of “lays”.}
              - {acceptedText: he, explanation: “She” refers to the queen.}
              - {acceptedText: ot, explanation: “Does not” makes the verb negative.}
              - {acceptedText: he, explanation: “The” points to this colony's workers.}
              - {acceptedText: at, explanation: “What” is the object of “to do”.}
              - {acceptedText: o, explanation: “Tell someone what to do” means give orders.}
              - {acceptedText: ch, explanation: “Each” goes with the singular “ant”.}
              - {acceptedText: lows, explanation: One “follows” rules; the -s agrees with “each ant”.}
              - {acceptedText: ew, explanation: “A few” means a small number of.}
      - title: Read in Daily Life
        instructions: Read a sign.
        passage:
          title: Red Canyon Trail
          paragraphs:
            - Going down is the easy part. Allow twice as long for the climb back. There is no shade or drinking water beyond this point, and phones rarely work in the canyon. From June through September, hikers may not start after 9:00 a.m. Please sign the register when you leave and again when you return.
          glosses: [canyon-noun]
        questions:
          - type: mcq
            taskType: read_in_daily_life
            prompt: A hiker takes one hour to walk down. How long should the hiker allow for the return?
            options: [Half an hour, One hour, Two hours, Three hours]
            solutions:
              - answerKey: [2]
                explanation: The climb takes twice as long as the descent.
                evidence: Allow twice as long for the climb back.
          - type: mcq
            taskType: read_in_daily_life
            prompt: What is the most likely reason for the summer rule?
            options:
              - To give workers time to repair the trail
              - To leave time for signing the register
              - To keep hikers out of the worst heat
              - To limit the demand for drinking water
            solutions:
              - answerKey: [2]
                explanation: The trail has no shade or water, and the rule applies only in the hottest months.
                evidence: From June through September, hikers may not start after 9:00 a.m.
