kind: deck
exam: toefl
section: vocabulary
title: Making an argument
description: State, support and question ideas in essays and discussions.
topic: Education
tier: basic
authoredOn: 2027-01-07
words:
  - assert-verb
  - contradict-verb
  - justify-verb
  - imply-verb
  - infer-verb
  - emphasize-verb
  - illustrate-verb
  - acknowledge-verb
  - refute-verb
  - plausible-adjective
  - relevant-adjective
  - ambiguous-adjective
  - coherent-adjective
  - drawback-noun
  - outweigh-verb
  - persuade-verb
  - skeptical-adjective
  - summarize-verb
  - clarify-verb
  - evaluate-verb
  - objective-adjective
  - exaggerate-verb
  - distinguish-verb
  - alternative-noun
  - undermine-verb
