kind: deck
exam: toefl
section: vocabulary
title: Climate and environment
description: Talk about weather, resources and protecting nature.
topic: Nature
tier: basic
authoredOn: 2027-01-07
words:
  - drought-noun
  - emission-noun
  - conserve-verb
  - sustainable-adjective
  - renewable-adjective
  - deplete-verb
  - ecosystem-noun
  - precipitation-noun
  - evaporate-verb
  - humid-adjective
  - atmosphere-noun
  - pollutant-noun
  - vegetation-noun
  - scarce-adjective
  - abundant-adjective
  - irrigation-noun
  - toxic-adjective
  - absorb-verb
  - fluctuate-verb
  - endangered-adjective
  - restore-verb
  - diversity-noun
  - severe-adjective
  - impact-noun
  - vulnerable-adjective
