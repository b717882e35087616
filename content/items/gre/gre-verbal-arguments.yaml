kind: test
format: topical
exam: gre
section: verbal
title: Analyzing arguments
description: Strengthen, weaken and find the assumption.
topic: Society
tier: basic
authoredOn: 2027-01-07
sections:
  - section: verbal
    title: Verbal Reasoning
    instructions: You can skip, flag and change answers within this section.
    durationSeconds: 840
    parts:
      - passage:
          paragraphs:
            - Employees at a software firm who use its gym take fewer sick days than those who do not. The firm concludes that requiring all employees to use the gym would reduce sick days.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The argument is most vulnerable to the criticism that it overlooks the possibility that
            options:
              - sick days are more common in winter
              - other firms have larger gyms
              - some employees would prefer a higher salary to a company gym
              - the gym is expensive to maintain
              - healthier employees are more likely to choose the gym
            solutions:
              - answerKey: [4]
                explanation: Good health may cause gym use instead of resulting from it.
                evidence: who use its gym take fewer sick days
      - passage:
          paragraphs:
            - Pottery made in the coastal town of Teshet has been found in the ruins of an inland city. Archaeologists infer that merchants from the two places traded directly with each other.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: Which of the following, if true, most weakens the inference?
            options:
              - Teshet imported most of its grain.
              - The inland city also produced large quantities of pottery in its own distinctive style.
              - A third town is known to have resold Teshet's pottery throughout the interior.
              - Teshet's pottery was unusually durable.
              - The two places had populations of similar size.
            solutions:
              - answerKey: [2]
                explanation: A middleman explains the pottery without any direct contact.
                evidence: merchants from the two places traded directly with each other
      - passage:
          paragraphs:
            - After a hospital became the regional center for heart surgery and hired the area's most skilled surgeons, the proportion of its heart patients who died rose.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: Which of the following, if true, best resolves the apparent paradox?
            options:
              - Other departments' death rates have not changed.
              - The hospital has enlarged its parking facilities.
              - Heart disease has become less common in the region.
              - The hospital now receives the region's most dangerous cases.
              - The new surgeons are paid more than those whom they replaced.
            solutions:
              - answerKey: [3]
                explanation: Sicker patients can raise the death rate even when care improves.
                evidence: the proportion of its heart patients who died rose
      - passage:
          paragraphs:
            - A farmer plans to protect her lettuce from slugs by releasing ducks, which eat slugs, into the field. She expects that she will then have more lettuce to sell.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: The farmer's expectation depends on the assumption that
            options:
              - the ducks will eat every slug in the field
              - the ducks will not destroy more lettuce than they save
              - the price of lettuce will not fall
              - slugs eat no crop other than lettuce
              - ducks are the cheapest available means of controlling slugs
            solutions:
              - answerKey: [1]
                explanation: If the ducks ruin more than they save, the plan fails. They need not eat every slug, and price does not affect quantity.
                evidence: she will then have more lettuce to sell
      - passage:
          paragraphs:
            - Songbirds in a certain city sing at a higher pitch than members of the same species in nearby forests. Researchers hypothesize that the birds raise their pitch in order to be heard above the low rumble of traffic.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: Which of the following, if true, most strengthens the hypothesis?
            options:
              - Traffic in the city has been heavy for decades.
              - The forest birds begin to sing earlier in the spring.
              - Some city species do not sing at all.
              - The city birds have a more varied diet than the forest birds do.
              - The city birds sing lower on days when roads are closed.
            solutions:
              - answerKey: [4]
                explanation: When the supposed cause is removed, the effect disappears.
                evidence: to be heard above the low rumble of traffic
      - passage:
          paragraphs:
            - All of the library's rare books are kept in the basement. Nothing kept in the basement may be borrowed. Some of the library's atlases may be borrowed.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: If the statements are true, which of the following must also be true?
            options:
              - Some of the atlases are not rare books.
              - Some rare books are atlases.
              - None of the atlases is kept in the basement.
              - All books outside the basement may be borrowed.
              - Every book in the basement is rare.
            solutions:
              - answerKey: [0]
                explanation: Atlases that can be borrowed are not in the basement, so they are not rare. Other atlases might be.
                evidence: Some of the library's atlases may be borrowed.
      - passage:
          paragraphs:
            - A magazine studied fifty highly successful companies and found that nearly all had taken a large risk early in their history. It advised new companies that taking large risks makes success more likely.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: Which of the following would be most useful in evaluating the advice?
            options:
              - Whether the companies still take risks today
              - How common early risk-taking was among companies that failed
              - How many people each of the fifty successful companies now employs
              - Whether the founders of the companies read the magazine
              - Which of the fifty companies is the oldest
            solutions:
              - answerKey: [1]
                explanation: A study of survivors alone cannot show whether risk helps. The failures may have taken just as many risks.
                evidence: studied fifty highly successful companies
      - passage:
          paragraphs:
            - A ferry company will raise its fares by ten percent. Since the ferry is the only way to reach the island, the company predicts that its revenue from fares will rise.
        questions:
          - type: mcq
            taskType: reading_comprehension
            prompt: Which of the following, if true, casts the most doubt on the prediction?
            options:
              - The company's fuel and labor costs have risen by more than ten percent this year.
              - The company last raised its fares five years ago.
              - Island residents must travel to the mainland for work.
              - Most passengers are tourists who would readily go elsewhere to save money.
              - A proposal for a bridge was recently rejected.
            solutions:
              - answerKey: [3]
                explanation: People who need not visit the island at all can stop buying tickets. Costs affect profit, not revenue.
                evidence: the ferry is the only way to reach the island
