kind: deck
exam: toefl
section: vocabulary
title: Health and medicine
description: Understand talks about the body, illness and treatment.
topic: Health
tier: basic
authoredOn: 2027-01-07
words:
  - symptom-noun
  - diagnose-verb
  - immune-adjective
  - chronic-adjective
  - contagious-adjective
  - epidemic-noun
  - vaccine-noun
  - digest-verb
  - fatigue-noun
  - deficiency-noun
  - therapy-noun
  - prescribe-verb
  - hygiene-noun
  - recover-verb
  - transmit-verb
  - dose-noun
  - fatal-adjective
  - sedentary-adjective
  - metabolism-noun
  - circulate-verb
  - exposure-noun
  - prevent-verb
  - remedy-noun
  - vital-adjective
  - alleviate-verb
