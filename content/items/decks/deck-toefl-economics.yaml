kind: deck
exam: toefl
section: vocabulary
title: Business and economics
description: Follow talks about markets, money and companies.
topic: Business
tier: basic
authoredOn: 2027-01-07
words:
  - revenue-noun
  - consumer-noun
  - demand-noun
  - surplus-noun
  - invest-verb
  - inflation-noun
  - incentive-noun
  - commodity-noun
  - monopoly-noun
  - entrepreneur-noun
  - manufacture-verb
  - distribute-verb
  - currency-noun
  - asset-noun
  - subsidy-noun
  - compete-verb
  - efficient-adjective
  - prosperity-noun
  - recession-noun
  - transaction-noun
  - allocate-verb
  - negotiate-verb
  - strategy-noun
  - lucrative-adjective
  - shortage-noun
