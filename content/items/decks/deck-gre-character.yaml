kind: deck
exam: gre
section: vocabulary
title: People and character
description: Precise words for the way people behave.
topic: Vocabulary
tier: basic
authoredOn: 2027-01-07
words:
  - affable-adjective
  - belligerent-adjective
  - capricious-adjective
  - diffident-adjective
  - gregarious-adjective
  - haughty-adjective
  - impetuous-adjective
  - indolent-adjective
  - irascible-adjective
  - magnanimous-adjective
  - meticulous-adjective
  - obsequious-adjective
  - obstinate-adjective
  - pragmatic-adjective
  - prudent-adjective
  - sanguine-adjective
  - scrupulous-adjective
  - stoic-adjective
  - tenacious-adjective
  - timorous-adjective
  - audacious-adjective
  - callous-adjective
  - complacent-adjective
  - credulous-adjective
  - astute-adjective
