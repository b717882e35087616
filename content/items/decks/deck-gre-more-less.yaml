kind: deck
exam: gre
section: vocabulary
title: Making better, making worse
description: Verbs for strengthening, weakening and ending things.
topic: Vocabulary
tier: basic
authoredOn: 2027-01-07
words:
  - abate-verb
  - ameliorate-verb
  - assuage-verb
  - augment-verb
  - bolster-verb
  - burgeon-verb
  - curtail-verb
  - enervate-verb
  - exacerbate-verb
  - foment-verb
  - galvanize-verb
  - impede-verb
  - mitigate-verb
  - mollify-verb
  - proliferate-verb
  - quell-verb
  - rectify-verb
  - rescind-verb
  - stymie-verb
  - supplant-verb
  - wane-verb
  - eradicate-verb
  - engender-verb
  - obviate-verb
  - preclude-verb
