kind: deck
section: vocabulary
title: Meeting people
description: Start a conversation and keep it going.
topic: Daily life
tier: basic
authoredOn: 2027-01-07
words:
  - catch-up-phrase
  - get-along-phrase
  - hang-out-phrase
  - run-into-phrase
  - keep-in-touch-phrase
  - introduce-verb
  - acquaintance-noun
  - outgoing-adjective
  - awkward-adjective
  - compliment-noun
  - in-common-phrase
  - break-the-ice-phrase
  - hometown-noun
  - nickname-noun
  - chat-verb
  - drop-by-phrase
  - by-the-way-phrase
  - familiar-adjective
  - invite-verb
  - host-noun
  - polite-adjective
  - interrupt-verb
  - mention-verb
  - fit-in-phrase
  - grow-up-phrase
