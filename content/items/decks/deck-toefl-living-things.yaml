kind: deck
exam: toefl
section: vocabulary
title: Living things
description: The language of biology lectures and passages.
topic: Nature
tier: basic
authoredOn: 2027-01-07
words:
  - organism-noun
  - species-noun
  - habitat-noun
  - predator-noun
  - prey-noun
  - adapt-verb
  - evolve-verb
  - extinct-adjective
  - offspring-noun
  - migrate-verb
  - nutrient-noun
  - camouflage-noun
  - hibernate-verb
  - parasite-noun
  - reproduce-verb
  - trait-noun
  - inherit-verb
  - tissue-noun
  - thrive-verb
  - forage-verb
  - pollinate-verb
  - nocturnal-adjective
  - aquatic-adjective
  - decay-verb
  - resilient-adjective
