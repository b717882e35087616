kind: test
format: topical
exam: ielts
section: reading
title: Lunch across Mumbai
description: Find short, exact answers in a text on a famous delivery service.
topic: Work
tier: basic
releaseDay: 22
sections:
  - section: reading
    instructions: Read the text and answer the questions.
    durationSeconds: 360
    parts:
      - passage:
          title: The dabbawalas
          paragraphs:
            - Since about 1890, office workers in Mumbai have been able to eat a lunch cooked in their own kitchens without having to carry it. Commuters leave home too early for the meal to be ready, so a carrier known as a dabbawala calls for it in the middle of the morning, usually by bicycle. At the nearest station, the tins are sorted and loaded onto trains, which cover the longest stage of the journey. Another carrier completes the delivery, and in the afternoon the whole process runs in reverse.
            - A tin may change hands several times, yet it bears no full address. Instead, a brief code of colours, letters and numbers is painted on the lid. Mistakes are famously rare, and the system has been studied by business schools. Observers tend to credit its reliability less to the code than to the workforce. Many of the carriers come from the same cluster of villages, and they regard themselves as partners rather than employees, dividing each team's earnings equally.
          glosses: [commuter-noun, cluster-noun, workforce-noun]
        questions:
          - type: cloze
            taskType: short_answer
            prompt: Answer the questions with words from the passage.
            wordLimit: 2
            body:
              style: text
              lines:
                - What carries the meals for most of the distance? {{1}}
                - On which part of a tin is its destination shown? {{2}}
                - What do observers consider the main reason for the service's success? {{3}}
                - What do the members of a team share? {{4}}
            solutions:
              - {acceptedText: (the) trains|(a) train|the train|by train, explanation: Bicycles are used only for collection., evidence: 'loaded onto trains, which cover the longest stage of the journey'}
              - {acceptedText: (the) lid|its lid, explanation: The code takes the place of an address., evidence: 'a brief code of colours, letters and numbers is painted on the lid'}
              - {acceptedText: (the) workforce|its workforce|(the) carriers, explanation: “Less to the code than to” means that the second thing matters more., evidence: credit its reliability less to the code than to the workforce}
              - {acceptedText: (the) earnings|their earnings|team's earnings, explanation: “Share” paraphrases “dividing equally”., evidence: dividing each team's earnings equally}
