- key: quaint-adjective
  word: quaint
  partOfSpeech: adjective
  definition: Unusual in an old-fashioned way.
  translations: {zh: 古雅奇特的, hi: अनोखा और पुराने ढंग का, es: pintoresco, ar: طريف قديم الطراز, ko: 예스러운}
- key: quell-verb
  word: quell
  partOfSpeech: verb
  definition: To put an end to disorder or fear.
  examples:
    - |-
      Why did the bank make a statement?
      To quell the rumors.
    - Troops were sent to quell the riot.
  translations: {zh: 平息, hi: दमन करना, es: sofocar, ar: يخمد, ko: 진압하다}
- key: quit-verb
  word: quit
  partOfSpeech: verb
  definition: To leave a job or stop an activity.
  examples:
    - |-
      Does Ali still work here?
      No, he quit in May.
    - She quit the team to study.
  translations: {zh: 辞职, hi: छोड़ना, es: dejar, ar: يترك, ko: 그만두다}
- key: quixotic-adjective
  word: quixotic
  partOfSpeech: adjective
  definition: Full of noble but impractical hopes.
  examples:
    - |-
      He wants to end all traffic noise.
      That's a quixotic goal.
    - She began a quixotic campaign for mayor.
  translations: {zh: 不切实际的, hi: अव्यावहारिक आदर्शवादी, es: quijotesco, ar: مثالي حالم, ko: 돈키호테식의}
