kind: deck
exam: toefl
section: vocabulary
title: Mind and behavior
description: Words for how people think, feel and learn.
topic: Health
tier: basic
authoredOn: 2027-01-07
words:
  - perceive-verb
  - cognitive-adjective
  - stimulus-noun
  - instinct-noun
  - motivate-verb
  - recall-verb
  - anxiety-noun
  - conscious-adjective
  - imitate-verb
  - reinforce-verb
  - distract-verb
  - empathy-noun
  - impulse-noun
  - attitude-noun
  - tendency-noun
  - innate-adjective
  - acquire-verb
  - conform-verb
  - rational-adjective
  - illusion-noun
  - temperament-noun
  - anticipate-verb
  - suppress-verb
  - adolescent-noun
  - retain-verb
