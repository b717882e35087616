kind: deck
exam: gre
section: vocabulary
title: Plenty and want
description: Words for wealth, scarcity and excess.
topic: Vocabulary
tier: basic
authoredOn: 2027-01-07
words:
  - dearth-noun
  - paucity-noun
  - plethora-noun
  - surfeit-noun
  - copious-adjective
  - meager-adjective
  - frugal-adjective
  - parsimonious-adjective
  - prodigal-adjective
  - munificent-adjective
  - opulent-adjective
  - austere-adjective
  - ostentatious-adjective
  - indigent-adjective
  - avarice-noun
  - squander-verb
  - ascetic-adjective
  - superfluous-adjective
  - ubiquitous-adjective
  - prolific-adjective
  - replete-adjective
  - bereft-adjective
  - modicum-noun
  - insatiable-adjective
  - exorbitant-adjective
