kind: deck
exam: toefl
section: vocabulary
title: Society and government
description: Words for communities, laws and public debate.
topic: Society
tier: basic
authoredOn: 2027-01-07
words:
  - urban-adjective
  - rural-adjective
  - policy-noun
  - legislation-noun
  - regulate-verb
  - infrastructure-noun
  - inequality-noun
  - immigrant-noun
  - authority-noun
  - advocate-verb
  - controversy-noun
  - consensus-noun
  - reform-noun
  - hierarchy-noun
  - norm-noun
  - prohibit-verb
  - enforce-verb
  - census-noun
  - welfare-noun
  - minority-noun
  - participate-verb
  - institution-noun
  - congestion-noun
  - integrate-verb
  - obligation-noun
