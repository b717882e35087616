kind: deck
exam: gre
section: vocabulary
title: Praise and blame
description: Verbs and adjectives of approval and criticism.
topic: Vocabulary
tier: basic
authoredOn: 2027-01-07
words:
  - laud-verb
  - extol-verb
  - venerate-verb
  - accolade-noun
  - approbation-noun
  - exemplary-adjective
  - censure-verb
  - castigate-verb
  - disparage-verb
  - deride-verb
  - admonish-verb
  - vilify-verb
  - exonerate-verb
  - vindicate-verb
  - condone-verb
  - culpable-adjective
  - reprehensible-adjective
  - egregious-adjective
  - disdain-noun
  - deference-noun
  - eulogy-noun
  - notorious-adjective
  - decry-verb
  - adulation-noun
  - impeccable-adjective
