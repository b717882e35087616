kind: deck
exam: toefl
section: vocabulary
title: Research and evidence
description: Words for describing studies, data and what they show.
topic: Science
tier: basic
authoredOn: 2027-01-07
words:
  - hypothesis-noun
  - evidence-noun
  - analyze-verb
  - variable-noun
  - sample-noun
  - accurate-adjective
  - conclude-verb
  - verify-verb
  - bias-noun
  - estimate-verb
  - observe-verb
  - phenomenon-noun
  - reliable-adjective
  - indicate-verb
  - correlation-noun
  - replicate-verb
  - preliminary-adjective
  - assumption-noun
  - criterion-noun
  - empirical-adjective
  - detect-verb
  - valid-adjective
  - significant-adjective
  - interpret-verb
  - outcome-noun
