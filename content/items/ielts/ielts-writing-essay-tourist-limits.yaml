kind: test
format: topical
exam: ielts
section: writing
title: 'Task 2: agree or disagree'
description: Argue for or against limiting visitors to famous places in an essay of at least 250 words.
topic: Travel
tier: basic
authoredOn: 2027-01-07
sections:
  - section: writing
    title: Writing
    durationSeconds: 2400
    parts:
      - title: Task 2
        instructions: Spend about 40 minutes on this task.
        questions:
          - type: essay
            taskType: essay
            prompt: Historic cities and natural sites that attract large crowds should set a daily limit on the number of visitors, even if local businesses lose income as a result. How far do you agree or disagree? Support your answer with reasons and with examples from what you know or have experienced.
            minWordCount: 250
            sampleAnswer: |-
              Cheap travel has allowed millions of people to see places that their grandparents knew only from photographs, but it has also left some of those places struggling to cope. I largely agree that the most crowded destinations should cap visitor numbers, provided that the limits are applied fairly.

              The strongest argument for a cap is that some damage cannot be reversed. A hotel that has a poor season may recover the following year, whereas a wall painting ruined by humidity or a nesting beach abandoned by turtles is lost for good. Residents suffer lasting harm as well. When landlords can earn more from a weekend guest than from a permanent tenant, families are gradually priced out, schools close, and a living town turns into something resembling a theme park.

              Opponents reply that restrictions threaten jobs, and this concern deserves to be taken seriously, particularly in regions with few other industries. However, the number of visitors is a poor guide to the income they generate. Day trippers who arrive by coach or cruise ship often buy little more than a snack, while adding greatly to the congestion that deters people who would stay for a week. A quieter destination may therefore lose less than its traders fear, and it will still have something to sell in fifty years' time.

              My one reservation concerns the way in which places are allocated. If the authorities simply raise prices until demand falls, the world's heritage will become a privilege of the wealthy. It would be fairer to issue inexpensive permits through advance booking or a lottery, with a proportion reserved for students and for citizens of the country concerned.

              In conclusion, some loss of income is a reasonable price for protecting places that cannot be replaced. Daily limits are justified, so long as access does not depend on the ability to pay.
