kind: test
format: topical
exam: ielts
section: writing
title: 'Task 1: a year at two pools'
description: Write a full Task 1 report on two lines that cross twice.
topic: Health
tier: basic
releaseDay: 13
sections:
  - section: writing
    instructions: Write in full sentences. There is no spelling help, as in the real test.
    durationSeconds: 1200
    parts:
      - questions:
          - type: essay
            taskType: chart_description
            prompt: The graph shows visits to the indoor and outdoor swimming pools in the town of Elmsworth in six months of one year. Describe the main features and compare the two pools.
            minWordCount: 150
            figure:
              type: line
              title: Visits to Elmsworth's pools (thousands)
              categories: [Jan, Mar, May, Jul, Sep, Nov]
              series:
                - {name: Indoor, values: [18, 16, 13, 9, 14, 17]}
                - {name: Outdoor, values: [1, 3, 12, 30, 15, 2]}
            sampleAnswer: |-
              The line graph compares the number of visits made to two swimming pools in Elmsworth, one indoor and one outdoor, at two-month intervals from January to November.

              Overall, the pools followed opposite patterns, with the outdoor pool busiest in the middle of the year, when the indoor pool was quietest. Attendance at the indoor pool was also far more stable.

              The outdoor pool began the year with only 1,000 visits and was still little used in March. Its figure then quadrupled to 12,000 in May before peaking at 30,000 in July, the highest number recorded at either site. The decline was equally rapid: visits halved by September and stood at just 2,000 in November.

              By contrast, the indoor pool was most popular in January, when it received 18,000 visits. Numbers fell steadily to a low of 9,000 in July, which was less than a third of the outdoor total. They subsequently recovered, almost matching the outdoor figure in September and ending the period at 17,000.
