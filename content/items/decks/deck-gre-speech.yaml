kind: deck
exam: gre
section: vocabulary
title: Speech and style
description: Describe how people talk and write.
topic: Vocabulary
tier: basic
authoredOn: 2027-01-07
words:
  - laconic-adjective
  - garrulous-adjective
  - verbose-adjective
  - succinct-adjective
  - eloquent-adjective
  - lucid-adjective
  - equivocate-verb
  - candid-adjective
  - bombastic-adjective
  - cogent-adjective
  - digress-verb
  - hackneyed-adjective
  - hyperbole-noun
  - pedantic-adjective
  - reticent-adjective
  - caustic-adjective
  - didactic-adjective
  - facetious-adjective
  - glib-adjective
  - polemic-noun
  - tacit-adjective
  - allude-verb
  - convoluted-adjective
  - platitude-noun
  - effusive-adjective
