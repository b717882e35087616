kind: test
format: topical
exam: ielts
section: listening
title: From pod to chocolate
description: Follow the stages of a process in a short lecture.
topic: Science
tier: basic
releaseDay: 26
sections:
  - section: listening
    instructions: Read the questions first, and answer as you listen.
    durationSeconds: 180
    parts:
      - instructions: You will hear part of a food science lecture.
        previewSeconds: 20
        audio:
          voices: {Lecturer: male_1}
          lines:
            - {speaker: Lecturer, text: 'A fresh cocoa bean tastes nothing like chocolate. The flavour has to be created, and that begins on the farm.'}
            - {speaker: Lecturer, text: 'The beans are scooped out of their pods and left to ferment for about five days. Large estates use wooden boxes, but small farmers simply make a heap and cover it with leaves.'}
            - {speaker: Lecturer, text: 'Next comes drying. Sunshine is best. In wet regions growers sometimes light fires, but then there''s a danger that smoke will spoil the taste.'}
            - {speaker: Lecturer, text: 'At the factory, the beans are roasted and cracked open. A current of air blows away the shells, which are very light.'}
            - {speaker: Lecturer, text: 'The pieces that remain are ground into a thick paste, and only then is any sugar added.'}
        questions:
          - type: cloze
            taskType: flow_chart_completion
            prompt: Complete the flow chart.
            wordLimit: 1
            body:
              style: flow_chart
              title: Processing cocoa
              lines:
                - On small farms, beans ferment under {{1}}.
                - They are dried, but {{2}} can harm the flavour.
                - After roasting, the {{3}} are removed.
                - The rest is ground and sweetened.
            solutions:
              - {acceptedText: leaves, explanation: Wooden boxes are used on large estates., evidence: small farmers simply make a heap and cover it with leaves}
              - {acceptedText: smoke, explanation: “Harm the flavour” paraphrases “spoil the taste”. Sunshine is recommended., evidence: there's a danger that smoke will spoil the taste}
              - {acceptedText: shells, explanation: “Removed” paraphrases “blows away”., evidence: A current of air blows away the shells}
