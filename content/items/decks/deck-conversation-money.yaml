kind: deck
section: vocabulary
title: Shopping and money
description: Pay, save and sort out problems in stores and banks.
topic: Daily life
tier: basic
authoredOn: 2027-01-07
words:
  - afford-verb
  - refund-noun
  - receipt-noun
  - discount-noun
  - bargain-noun
  - budget-noun
  - withdraw-verb
  - transfer-verb
  - fee-noun
  - owe-verb
  - lend-verb
  - split-verb
  - exchange-verb
  - try-on-phrase
  - sold-out-phrase
  - secondhand-adjective
  - warranty-noun
  - charge-verb
  - save-up-phrase
  - cut-back-phrase
  - worth-adjective
  - cashier-noun
  - aisle-noun
  - installment-noun
  - groceries-noun
