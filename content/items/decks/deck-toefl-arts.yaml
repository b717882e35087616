kind: deck
exam: toefl
section: vocabulary
title: Art and literature
description: Discuss paintings, buildings, music and books.
topic: Arts
tier: basic
authoredOn: 2027-01-07
words:
  - depict-verb
  - abstract-adjective
  - portrait-noun
  - sculpture-noun
  - genre-noun
  - narrative-noun
  - contemporary-adjective
  - aesthetic-adjective
  - compose-verb
  - exhibit-verb
  - inspire-verb
  - vivid-adjective
  - symbolize-verb
  - patron-noun
  - texture-noun
  - elaborate-adjective
  - authentic-adjective
  - conventional-adjective
  - convey-verb
  - masterpiece-noun
  - pigment-noun
  - perspective-noun
  - improvise-verb
  - renowned-adjective
  - subtle-adjective
