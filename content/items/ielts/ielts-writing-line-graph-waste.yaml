kind: test
format: topical
exam: ielts
section: writing
title: 'Task 1: trends in a line graph'
description: Report how one city dealt with its rubbish over thirty years, then compare your answer with a model.
topic: Society
tier: basic
isFreeSample: true
authoredOn: 2027-01-07
sections:
  - section: writing
    title: Writing
    durationSeconds: 1200
    parts:
      - title: Task 1
        instructions: Spend about 20 minutes on this task.
        questions:
          - type: essay
            taskType: chart_description
            prompt: The graph shows the percentage of household waste in the city of Marlowe Bay that was dealt with in four different ways between 1995 and 2025. Write a report that describes the main features and compares them where this is useful.
            figure:
              type: line
              title: Household waste in Marlowe Bay
              description: A line graph of the share of waste sent to landfill, burned, recycled and composted, at ten-year intervals from 1995 to 2025.
              unit: '%'
              categories: ['1995', '2005', '2015', '2025']
              series:
                - name: Landfill
                  values: [70, 54, 22, 8]
                - name: Burned
                  values: [19, 28, 36, 27]
                - name: Recycled
                  values: [9, 16, 30, 46]
                - name: Composted
                  values: [2, 2, 12, 19]
            minWordCount: 150
            sampleAnswer: |-
              The graph compares the proportions of domestic rubbish in Marlowe Bay that were buried in landfill, burned, recycled or composted over the thirty years from 1995 to 2025.

              Overall, the city moved decisively away from landfill, which went from being the most common method of disposal to the least common. The other three methods all gained ground, and recycling had taken the lead by the end of the period.

              In 1995, landfill accounted for 70% of household waste. This figure fell to 54% over the next decade and then plunged to 22% in 2015, before finishing at just 8%. Burning initially absorbed much of the difference, climbing from 19% to a peak of 36% in 2015, when it was briefly the leading method. However, its share subsequently slipped back to 27%.

              Recycling, by contrast, grew without interruption. Starting at only 9%, it reached 30% in 2015 and 46% in 2025, roughly five times its original level. Composting remained negligible, at 2%, until 2005, but it then rose steadily and handled almost a fifth of the city's waste in the final year.
