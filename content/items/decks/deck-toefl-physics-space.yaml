kind: deck
exam: toefl
section: vocabulary
title: Matter, energy and space
description: Core words for physics, chemistry and astronomy talks.
topic: Science
tier: basic
authoredOn: 2027-01-07
words:
  - orbit-verb
  - gravity-noun
  - particle-noun
  - radiation-noun
  - friction-noun
  - velocity-noun
  - expand-verb
  - compress-verb
  - emit-verb
  - reflect-verb
  - molecule-noun
  - compound-noun
  - rotate-verb
  - vacuum-noun
  - transparent-adjective
  - vibrate-verb
  - convert-verb
  - generate-verb
  - stable-adjective
  - crater-noun
  - immense-adjective
  - faint-adjective
  - accelerate-verb
  - substance-noun
  - magnify-verb
