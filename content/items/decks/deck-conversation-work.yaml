kind: deck
section: vocabulary
title: At work and in class
description: Everyday phrases for getting things done with other people.
topic: Work
tier: basic
authoredOn: 2027-01-07
words:
  - colleague-noun
  - figure-out-phrase
  - hand-in-phrase
  - fall-behind-phrase
  - keep-up-phrase
  - go-over-phrase
  - look-up-phrase
  - fill-out-phrase
  - feedback-noun
  - in-charge-phrase
  - take-over-phrase
  - follow-up-phrase
  - overtime-noun
  - salary-noun
  - promotion-noun
  - apply-verb
  - hire-verb
  - quit-verb
  - day-off-phrase
  - priority-noun
  - come-up-with-phrase
  - point-out-phrase
  - deal-with-phrase
  - volunteer-verb
  - make-sense-phrase
