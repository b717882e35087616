kind: deck
exam: gre
section: vocabulary
title: Truth and deception
description: Words for proof, doubt and false appearances.
topic: Vocabulary
tier: basic
authoredOn: 2027-01-07
words:
  - specious-adjective
  - spurious-adjective
  - corroborate-verb
  - veracity-noun
  - mendacious-adjective
  - duplicity-noun
  - dissemble-verb
  - feign-verb
  - guile-noun
  - ingenuous-adjective
  - apocryphal-adjective
  - fallacy-noun
  - debunk-verb
  - belie-verb
  - ostensible-adjective
  - clandestine-adjective
  - conjecture-noun
  - dubious-adjective
  - incontrovertible-adjective
  - obfuscate-verb
  - probity-noun
  - charlatan-noun
  - fabricate-verb
  - manifest-adjective
  - surmise-verb
