kind: deck
exam: toefl
section: vocabulary
title: Describing precisely
description: Adjectives that appear again and again in academic passages.
topic: Education
tier: basic
authoredOn: 2027-01-07
words:
  - adequate-adjective
  - apparent-adjective
  - arbitrary-adjective
  - comprehensive-adjective
  - consistent-adjective
  - crucial-adjective
  - distinct-adjective
  - dominant-adjective
  - explicit-adjective
  - fragile-adjective
  - fundamental-adjective
  - identical-adjective
  - intricate-adjective
  - isolated-adjective
  - moderate-adjective
  - mutual-adjective
  - negligible-adjective
  - permanent-adjective
  - potential-adjective
  - profound-adjective
  - prominent-adjective
  - reluctant-adjective
  - rigid-adjective
  - sparse-adjective
  - unprecedented-adjective
