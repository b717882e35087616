kind: deck
section: vocabulary
title: Finding a home
description: Rent a room and live with other people.
topic: Daily life
tier: basic
authoredOn: 2027-01-07
words:
  - landlord-noun
  - tenant-noun
  - lease-noun
  - deposit-noun
  - furnished-adjective
  - utilities-noun
  - roommate-noun
  - move-in-phrase
  - neighborhood-noun
  - chore-noun
  - laundry-noun
  - leak-noun
  - spacious-adjective
  - cozy-adjective
  - tidy-adjective
  - messy-adjective
  - appliance-noun
  - complain-verb
  - run-out-phrase
  - throw-away-phrase
  - lock-verb
  - spare-adjective
  - settle-in-phrase
  - commute-verb
  - borrow-verb
