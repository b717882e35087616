kind: deck
exam: toefl
section: vocabulary
title: History and archaeology
description: Describe past societies and the things they left behind.
topic: History
tier: basic
authoredOn: 2027-01-07
words:
  - artifact-noun
  - excavate-verb
  - civilization-noun
  - settlement-noun
  - ancestor-noun
  - dynasty-noun
  - nomadic-adjective
  - conquer-verb
  - decline-noun
  - flourish-verb
  - era-noun
  - ritual-noun
  - monument-noun
  - inscription-noun
  - domesticate-verb
  - indigenous-adjective
  - heritage-noun
  - abandon-verb
  - preserve-verb
  - origin-noun
  - inhabit-verb
  - revolt-noun
  - treaty-noun
  - chronological-adjective
  - remnant-noun
