kind: test
format: topical
exam: ielts
section: reading
title: True, False or Not Given
description: Check statements and answer short questions about the rescue of a very rare insect.
topic: Nature
tier: basic
authoredOn: 2027-01-07
sections:
  - section: reading
    title: Reading
    durationSeconds: 1200
    parts:
      - title: The insect that came back
        instructions: Read the passage and answer the questions. Take typed answers from the passage. For each statement, choose True if the passage agrees with it, False if the passage contradicts it, or Not Given if the passage does not say.
        source: ielts-passage-stick-insect
        questions:
          - type: mcq
            taskType: true_false_not_given
            prompt: People on Lord Howe Island once had a practical use for the insects.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [0]
                explanation: Using them as fishing bait is a practical use.
                evidence: They were so abundant that fishermen used them as bait.
          - type: mcq
            taskType: true_false_not_given
            prompt: The climbers of the 1960s went to Ball's Pyramid in order to look for the insect.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [1]
                explanation: Their aim was the summit; “came across” shows that the find was accidental.
                evidence: climbers attempting to reach the summit came across the body of a large insect
          - type: mcq
            taskType: true_false_not_given
            prompt: The 2001 party saw signs of the insects before seeing the insects themselves.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [0]
                explanation: They noticed droppings by day and found the animals that night.
                evidence: they noticed fresh droppings beneath a shrub growing from a crevice
          - type: mcq
            taskType: true_false_not_given
            prompt: Scientists have established how the insects reached Ball's Pyramid.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [1]
                explanation: Seabirds are only one suggestion; “conjecture” means that nobody knows.
                evidence: How a wingless creature crossed the open sea remains a matter of conjecture.
          - type: mcq
            taskType: true_false_not_given
            prompt: The pair sent to Sydney died because they were given unsuitable food.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [2]
                explanation: No cause of death is given. The feeding problem concerned the female in Melbourne.
                evidence: One pair went to a private breeder in Sydney and soon died.
          - type: mcq
            taskType: true_false_not_given
            prompt: Newly hatched insects are active at the same time of day as adults.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [1]
                explanation: The young are active in daylight, whereas adults are nocturnal.
                evidence: they were bright green and active in daylight
          - type: mcq
            taskType: true_false_not_given
            prompt: Overseas zoos have found the insects harder to breed than Melbourne Zoo has.
            options: ['True', 'False', Not Given]
            solutions:
              - answerKey: [2]
                explanation: Overseas colonies exist, but their success is not compared with Melbourne's.
                evidence: colonies have been set up in zoos on other continents as a precaution against disease
          - type: cloze
            taskType: short_answer
            prompt: Answer the questions.
            wordLimit: 2
            body:
              style: text
              lines:
                - Where did the insects on Lord Howe Island shelter during the day? In {{1}}
                - What natural event could have destroyed the whole colony on Ball's Pyramid? {{2}}
                - In what did the female at Melbourne Zoo place her eggs? {{3}}
                - Which parts of the insects' bodies raised doubts about their identity? {{4}}
                - Which bird, now missing from the island, may have kept the insect's numbers down? {{5}}
            solutions:
              - acceptedText: (hollow) trunks
                explanation: “By day” matches “during the day”; leaves were their food at night.
                evidence: By day the insects huddled in hollow trunks
              - acceptedText: (a) landslide|single landslide
                explanation: “Obliterated” means destroyed completely.
                evidence: a single landslide could have obliterated it
              - acceptedText: (in) sand
                explanation: She buried the eggs in sand. Crushed leaves were part of her medicine.
                evidence: She went on to lay eggs, which she buried in sand
              - acceptedText: (thinner) legs|the legs|their legs
                explanation: The legs were thinner than those of museum specimens, so biologists questioned the species.
                evidence: had thinner legs than the old museum specimens
              - acceptedText: (native) owl|the owl|an owl
                explanation: The insect would return “without” the owl that may have hunted it.
                evidence: returned without the native owl that may once have hunted it
