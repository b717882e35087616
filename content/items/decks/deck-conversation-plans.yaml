kind: deck
section: vocabulary
title: Making plans
description: Arrange, change and cancel things politely.
topic: Daily life
tier: basic
isFreeSample: true
authoredOn: 2027-01-07
words:
  - postpone-verb
  - cancel-verb
  - available-adjective
  - appointment-noun
  - confirm-verb
  - convenient-adjective
  - make-it-phrase
  - show-up-phrase
  - look-forward-to-phrase
  - remind-verb
  - schedule-noun
  - put-off-phrase
  - come-up-phrase
  - in-advance-phrase
  - on-time-phrase
  - suggest-verb
  - arrange-verb
  - flexible-adjective
  - turn-down-phrase
  - sign-up-phrase
  - urgent-adjective
  - depend-verb
  - prefer-verb
  - work-out-phrase
  - in-a-hurry-phrase
