kind: deck
section: vocabulary
title: Eating and feeling well
description: Order a meal, cook with friends and visit a doctor.
topic: Health
tier: basic
authoredOn: 2027-01-07
words:
  - allergic-adjective
  - ingredient-noun
  - recipe-noun
  - leftovers-noun
  - portion-noun
  - spicy-adjective
  - bland-adjective
  - starving-adjective
  - eat-out-phrase
  - recommend-verb
  - vegetarian-adjective
  - appetite-noun
  - snack-noun
  - sore-adjective
  - dizzy-adjective
  - fever-noun
  - pharmacy-noun
  - prescription-noun
  - insurance-noun
  - swollen-adjective
  - come-down-with-phrase
  - get-over-phrase
  - under-the-weather-phrase
  - checkup-noun
  - nap-noun
