kind: deck
exam: toefl
section: vocabulary
title: Earth and its history
description: Words for rocks, rivers and the forces that shape them.
topic: Science
tier: basic
authoredOn: 2027-01-07
words:
  - erosion-noun
  - sediment-noun
  - glacier-noun
  - fossil-noun
  - erupt-verb
  - crust-noun
  - mineral-noun
  - layer-noun
  - terrain-noun
  - plateau-noun
  - arid-adjective
  - molten-adjective
  - accumulate-verb
  - dissolve-verb
  - dense-adjective
  - elevation-noun
  - tide-noun
  - basin-noun
  - collide-verb
  - gradual-adjective
  - porous-adjective
  - fracture-noun
  - submerge-verb
  - debris-noun
  - fertile-adjective
