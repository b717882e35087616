kind: deck
exam: gre
section: vocabulary
title: Time, mood and difficulty
description: Adjectives that often decide a sentence equivalence question.
topic: Vocabulary
tier: basic
authoredOn: 2027-01-07
words:
  - ephemeral-adjective
  - perennial-adjective
  - immutable-adjective
  - nascent-adjective
  - moribund-adjective
  - sporadic-adjective
  - protracted-adjective
  - volatile-adjective
  - placid-adjective
  - morose-adjective
  - ebullient-adjective
  - apathy-noun
  - equanimity-noun
  - trepidation-noun
  - alacrity-noun
  - arduous-adjective
  - onerous-adjective
  - intractable-adjective
  - perfunctory-adjective
  - assiduous-adjective
  - innocuous-adjective
  - pernicious-adjective
  - precarious-adjective
  - mundane-adjective
  - fortuitous-adjective
