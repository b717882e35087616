kind: deck
exam: gre
section: vocabulary
title: Ideas and beliefs
description: The vocabulary of scholarly agreement and dissent.
topic: Vocabulary
tier: basic
authoredOn: 2027-01-07
words:
  - iconoclast-noun
  - orthodox-adjective
  - dogmatic-adjective
  - esoteric-adjective
  - erudite-adjective
  - paradigm-noun
  - anomaly-noun
  - paradox-noun
  - tenet-noun
  - espouse-verb
  - repudiate-verb
  - recant-verb
  - dichotomy-noun
  - nuance-noun
  - eclectic-adjective
  - parochial-adjective
  - partisan-adjective
  - disinterested-adjective
  - prescient-adjective
  - quixotic-adjective
  - seminal-adjective
  - derivative-adjective
  - anachronism-noun
  - ambivalent-adjective
  - vacillate-verb
