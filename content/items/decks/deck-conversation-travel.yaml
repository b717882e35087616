kind: deck
section: vocabulary
title: Getting around
description: Handle airports, trains and directions.
topic: Travel
tier: basic
authoredOn: 2027-01-07
words:
  - luggage-noun
  - delay-noun
  - fare-noun
  - platform-noun
  - destination-noun
  - departure-noun
  - layover-noun
  - customs-noun
  - check-in-phrase
  - board-verb
  - round-trip-phrase
  - pick-up-phrase
  - drop-off-phrase
  - get-off-phrase
  - directions-noun
  - shortcut-noun
  - crowded-adjective
  - rush-hour-phrase
  - reservation-noun
  - itinerary-noun
  - souvenir-noun
  - jet-lag-phrase
  - expire-verb
  - abroad-adverb
  - nearby-adverb
