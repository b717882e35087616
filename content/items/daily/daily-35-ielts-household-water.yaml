kind: test
format: topical
exam: ielts
section: writing
title: 'Task 1: where the water goes'
description: Write a full Task 1 report that groups the figures in a table.
topic: Society
tier: basic
releaseDay: 35
sections:
  - section: writing
    instructions: Write in full sentences. There is no spelling help, as in the real test.
    durationSeconds: 1200
    parts:
      - questions:
          - type: essay
            taskType: chart_description
            prompt: The table shows how much water the average resident of the city of Carrow used each day for five purposes in 1995 and 2025. Describe the main features and compare the two years.
            minWordCount: 150
            figure:
              type: table
              title: Daily water use per person (litres)
              categories: [Toilet, Bath and shower, Laundry, Garden, Kitchen]
              series:
                - {name: '1995', values: [50, 40, 30, 25, 15]}
                - {name: '2025', values: [25, 55, 18, 12, 15]}
            sampleAnswer: |-
              The table gives the number of litres of water that a typical person in Carrow used per day for five household purposes in 1995 and 2025.

              Overall, total consumption fell considerably, from 160 to 125 litres. Bathing and showering was the only category to increase, and it replaced the toilet as the largest single use of water.

              In 1995, flushing the toilet required 50 litres a day, almost a third of the total. Thirty years later, this amount had halved, which was the greatest saving in absolute terms. Garden use declined at a similar rate, from 25 litres to just 12, making it the smallest category in 2025. The figure for laundry also dropped, although less steeply, from 30 to 18 litres.

              By contrast, the volume used for baths and showers climbed from 40 to 55 litres, so that by the end of the period it was more than double that of any other activity. Kitchen use was unchanged, at 15 litres in both years.
