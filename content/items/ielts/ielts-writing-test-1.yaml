kind: test
format: sectional
exam: ielts
section: writing
title: Full writing test
description: 'Both tasks in an hour: a report on a table of library figures and an essay about working later in life.'
topic: Mixed
tier: full
authoredOn: 2027-01-07
sections:
  - section: writing
    title: Writing
    durationSeconds: 3600
    instructions: Complete both tasks in full sentences. Task 2 counts for twice as much as Task 1.
    parts:
      - title: Task 1
        instructions: Spend about 20 minutes on this task.
        questions:
          - type: essay
            taskType: chart_description
            prompt: The table shows how the public libraries of one city were used in 2005, 2015 and 2025. Write a report that describes the main features and compares them where this is useful.
            figure:
              type: table
              title: Use of city libraries (thousands)
              description: A table of printed loans, digital loans, computer sessions and event attendances, in thousands, for 2005, 2015 and 2025.
              unit: ''
              categories:
                - Printed loans
                - Digital loans
                - Computer sessions
                - Event attendances
              series:
                - name: '2005'
                  values: [920, 5, 140, 30]
                - name: '2015'
                  values: [640, 110, 260, 55]
                - name: '2025'
                  values: [450, 390, 90, 120]
            minWordCount: 150
            sampleAnswer: |-
              The table gives figures for four services offered by a city's public libraries at ten-year intervals between 2005 and 2025.

              Overall, borrowing printed material remained the most common use of the libraries, but it declined substantially, while digital borrowing and events both grew. Computer use was the only category to rise and then fall.

              In 2005, the libraries lent 920,000 printed items, compared with a mere 5,000 digital ones. Printed loans then dropped to 640,000 in 2015 and to 450,000 in 2025, less than half the original total. Digital loans moved in the opposite direction, reaching 110,000 in 2015 and more than tripling to 390,000 over the following decade. As a result, the gap between the two formats had narrowed to just 60,000 by the end of the period.

              Turning to the other services, the number of computer sessions climbed from 140,000 to a peak of 260,000 in 2015, before slumping to 90,000. Attendance at events, by contrast, quadrupled from 30,000 to 120,000, so that computers had become the least used of the four services by 2025.
      - title: Task 2
        instructions: Spend about 40 minutes on this task.
        questions:
          - type: essay
            taskType: essay
            prompt: In many countries, people are continuing to work until a much later age than their parents did. Do the advantages of this development outweigh the disadvantages? Support your answer with reasons and with examples from what you know or have experienced.
            minWordCount: 250
            sampleAnswer: |-
              A generation ago, many employees expected to stop work at around sixty, whereas their children may well continue until they are nearly seventy. Although this change is hard on certain groups, I believe that its benefits are greater than its drawbacks.

              The most serious disadvantage is that the burden falls unequally. An accountant may be perfectly capable of working at sixty-eight, but a builder or a cleaner is often physically worn out long before then, and such workers also tend to have fewer years of retirement ahead of them. Families can lose out too, since grandparents who are still employed are unavailable to look after young children. It is sometimes added that older staff take jobs from the young. This may delay promotion within a particular company, but it is unconvincing as a general claim, because people who earn wages also spend them and so create employment for others.

              The advantages, on the other hand, extend to the whole of society. As life expectancy rises and birth rates fall, a shrinking workforce has to support a growing number of pensioners. If people contribute for a few more years, pensions and health care can be funded without imposing crushing taxes on younger generations. Employers, meanwhile, retain knowledge that takes decades to acquire; an experienced nurse, for example, can often sense that a patient is deteriorating before any monitor shows it. Individuals frequently gain as well, since a job provides routine, companionship and a sense of being useful, all of which can vanish abruptly on retirement.

              In conclusion, longer working lives make ageing societies more affordable and can be rewarding in themselves. The disadvantages are real, but they can be reduced by offering part-time roles and earlier pensions for those in physically demanding occupations, and so they do not outweigh the gains.
