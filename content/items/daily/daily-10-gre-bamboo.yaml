kind: test
format: topical
exam: gre
section: verbal
title: A century between flowers
description: Trace an explanation for a plant's extraordinary patience.
topic: Nature
tier: basic
releaseDay: 10
sections:
  - section: verbal
    instructions: You can skip, flag and change answers.
    durationSeconds: 300
    parts:
      - passage:
          paragraphs:
            - 'Certain bamboos grow for decades without reproducing, then flower simultaneously across a whole region, shed vast quantities of seed, and die. Weather seems an unlikely trigger, since cuttings transplanted to other continents have flowered in step with their parent stock. According to one hypothesis, synchrony overwhelms seed eaters: rats and birds can consume only a fraction of so large a crop, and the long interval prevents their populations from remaining high until the next. The hypothesis also explains why the schedule, once established, is so stable. A plant that flowered a year early or late would offer the only meal available, and would probably leave no descendants.'
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The author mentions transplanted cuttings in order to
            options:
              - show how readily bamboos adapt to unfamiliar climates
              - explain how bamboos escape their predators
              - cast doubt on an external cause of the timing
              - suggest a way of increasing seed production
              - question reports of simultaneous flowering
            solutions:
              - {answerKey: [2], explanation: 'Plants in different climates keep the same schedule, so local weather cannot be setting it.', evidence: cuttings transplanted to other continents have flowered in step with their parent stock}
          - type: mcq
            taskType: reading_comprehension
            prompt: Which finding would most weaken the hypothesis?
            options:
              - Some seeds from every mass flowering are eaten by birds.
              - Rat populations rise sharply in the months after a mass flowering.
              - Populations of seed eaters decline within a few years of each mass flowering.
              - Different species of bamboo flower at different intervals.
              - Seeds of plants that flower out of step survive as often as other seeds.
            solutions:
              - {answerKey: [4], explanation: The hypothesis predicts that isolated seeds are nearly all eaten. A rise and later fall in seed eaters is just what it expects., evidence: 'would offer the only meal available, and would probably leave no descendants'}
          - type: mcq
            taskType: reading_comprehension
            prompt: The passage suggests that seed eaters
            options:
              - help to maintain the pattern that limits their own consumption
              - prefer bamboo seeds to all other kinds of food
              - are the direct cause of the adult plants' death
              - have evolved breeding cycles that match the flowering of bamboos
              - carry bamboo seeds from one region to another
            solutions:
              - {answerKey: [0], explanation: 'By eating the seeds of any plant that is early or late, they remove the departures from the schedule.', evidence: 'The hypothesis also explains why the schedule, once established, is so stable.'}
