kind: deck
exam: toefl
section: vocabulary
title: Cause and change
description: Explain why things happen and how they develop.
topic: Education
tier: basic
authoredOn: 2027-01-07
words:
  - trigger-verb
  - consequence-noun
  - contribute-verb
  - diminish-verb
  - emerge-verb
  - transform-verb
  - shift-noun
  - hinder-verb
  - facilitate-verb
  - inevitable-adjective
  - subsequent-adjective
  - precede-verb
  - persist-verb
  - cease-verb
  - abrupt-adjective
  - factor-noun
  - derive-verb
  - disrupt-verb
  - eliminate-verb
  - exceed-verb
  - substantial-adjective
  - widespread-adjective
  - simultaneous-adjective
  - transition-noun
  - compensate-verb
