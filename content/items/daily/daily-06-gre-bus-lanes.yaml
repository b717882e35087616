kind: test
format: topical
exam: gre
section: verbal
title: Find the gap in the argument
description: Weaken, support and explain three claims about town life.
topic: Society
tier: basic
releaseDay: 6
sections:
  - section: verbal
    instructions: You can skip, flag and change answers.
    durationSeconds: 360
    parts:
      - passage:
          paragraphs:
            - In the year after Dunmere opened a bus lane on Mill Road, sales at the road's shops fell by 8 percent. The shopkeepers conclude that the lane, which replaced parking spaces, drove their customers away.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: Which of the following, if true, most weakens the shopkeepers' conclusion?
            options:
              - Drivers spend more per visit than bus passengers do.
              - Most of the shopkeepers opposed the lane from the start.
              - Sales fell as much on similar Dunmere streets that kept their parking.
              - The lane cost less to build than had been expected.
              - Buses on Mill Road now complete their trips much faster than they used to.
            solutions:
              - {answerKey: [2], explanation: An equal fall where nothing changed points to a cause that affected the whole town. The shopkeepers' earlier opposition does not show that they are wrong., evidence: 'the lane, which replaced parking spaces, drove their customers away'}
      - passage:
          paragraphs:
            - Dunmere's library plans to shorten the wait for popular novels by cutting the loan period from three weeks to two. It will buy no additional copies.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The plan depends on which assumption?
            options:
              - Novels are the most frequently borrowed books in the library.
              - Some borrowers will return novels sooner than they now do.
              - Additional copies would be too expensive.
              - Demand for popular novels is about to fall.
              - Most borrowers can finish a novel within a single week.
            solutions:
              - {answerKey: [1], explanation: 'If nobody returns a book any sooner, the new rule cannot shorten the wait. Finishing in one week is more than the plan requires.', evidence: cutting the loan period from three weeks to two}
      - passage:
          paragraphs:
            - Since Dunmere repaved most of its streets, inspectors have counted far fewer potholes. Yet the number of pothole complaints that the town receives has doubled.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: Which of the following, if true, best explains the discrepancy?
            options:
              - The town now employs more inspectors.
              - The repaving was finished several months later than the town had promised.
              - Traffic has declined slightly since the repaving.
              - A new app lets residents complain in seconds instead of by letter.
              - Nearby towns receive fewer complaints.
            solutions:
              - {answerKey: [3], explanation: 'Complaints depend on the ease of complaining as well as on potholes. More inspectors would find more potholes, not fewer.', evidence: the number of pothole complaints that the town receives has doubled}
