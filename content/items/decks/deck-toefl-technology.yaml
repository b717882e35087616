kind: deck
exam: toefl
section: vocabulary
title: Technology and invention
description: Explain how things are designed, built and improved.
topic: Technology
tier: basic
authoredOn: 2027-01-07
words:
  - innovation-noun
  - device-noun
  - prototype-noun
  - component-noun
  - automate-verb
  - durable-adjective
  - assemble-verb
  - modify-verb
  - feasible-adjective
  - mechanism-noun
  - precise-adjective
  - portable-adjective
  - patent-noun
  - breakthrough-noun
  - capacity-noun
  - compatible-adjective
  - enhance-verb
  - malfunction-noun
  - simulate-verb
  - synthetic-adjective
  - versatile-adjective
  - maintain-verb
  - flaw-noun
  - implement-verb
  - sophisticated-adjective
