kind: deck
section: vocabulary
title: Feelings and reactions
description: Say how you feel and respond to other people.
topic: Daily life
tier: basic
authoredOn: 2027-01-07
words:
  - homesick-adjective
  - overwhelmed-adjective
  - relieved-adjective
  - frustrated-adjective
  - embarrassed-adjective
  - nervous-adjective
  - thrilled-adjective
  - grateful-adjective
  - disappointed-adjective
  - exhausted-adjective
  - confident-adjective
  - curious-adjective
  - jealous-adjective
  - upset-adjective
  - cheer-up-phrase
  - calm-down-phrase
  - apologize-verb
  - appreciate-verb
  - regret-verb
  - cope-verb
  - let-down-phrase
  - fed-up-phrase
  - put-up-with-phrase
  - give-up-phrase
  - hesitate-verb
