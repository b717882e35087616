- key: ubiquitous-adjective
  word: ubiquitous
  partOfSpeech: adjective
  definition: Found everywhere.
  examples:
    - |-
      Will I find a noodle shop?
      Easily. They're ubiquitous.
    - Plastic has become ubiquitous.
  translations: {zh: 无处不在的, hi: सर्वव्यापी, es: ubicuo, ar: موجود في كل مكان, ko: 어디에나 있는}
- key: unattended-adjective
  word: unattended
  partOfSpeech: adjective
  ipa: ˌʌnəˈtendɪd
  definition: Left with nobody watching it.
  translations: {zh: 无人看管的, hi: बिना निगरानी के, es: desatendido, ar: دون مراقبة, ko: 방치된}
- key: under-the-weather-phrase
  word: under the weather
  partOfSpeech: phrase
  definition: Slightly ill.
  examples:
    - |-
      Are you coming to the gym?
      No, I'm a bit under the weather.
    - She felt under the weather all weekend.
  translations: {zh: 身体不适, hi: तबीयत ढीली, es: indispuesto, ar: متوعّك, ko: 몸이 좀 안 좋은}
- key: undergraduate-noun
  word: undergraduate
  partOfSpeech: noun
  definition: A student who is working for a first degree.
  examples:
    - |-
      Are you doing a master's?
      No, I'm still an undergraduate.
    - Undergraduates can work in the lab.
  translations: {zh: 本科生, hi: स्नातक छात्र, es: estudiante de grado, ar: طالب جامعي, ko: 학부생}
- key: undermine-verb
  word: undermine
  partOfSpeech: verb
  ipa: ˌʌndərˈmaɪn
  definition: To make something gradually weaker.
  examples:
    - |-
      Does one wrong date matter?
      It undermines your whole argument.
    - The new finds undermine the old theory.
  translations: {zh: 削弱, hi: कमज़ोर करना, es: socavar, ar: يقوّض, ko: 약화시키다}
- key: ungainly-adjective
  word: ungainly
  partOfSpeech: adjective
  ipa: ʌnˈɡeɪnli
  definition: Awkward and without grace.
  translations: {zh: 笨拙的, hi: बेढंगा, es: desgarbado, ar: غير رشيق, ko: 볼품없는}
- key: uniform-adjective
  word: uniform
  partOfSpeech: adjective
  definition: The same in every case or part.
  translations: {zh: 统一的, hi: एकसमान, es: uniforme, ar: متماثل, ko: 균일한}
- key: unorthodox-adjective
  word: unorthodox
  partOfSpeech: adjective
  ipa: ʌnˈɔːrθəˌdɑːks
  definition: Different from what is usual or accepted.
  translations: {zh: 非正统的, hi: अपरंपरागत, es: poco ortodoxo, ar: غير تقليدي, ko: 정통이 아닌}
- key: unprecedented-adjective
  word: unprecedented
  partOfSpeech: adjective
  ipa: ʌnˈpresɪˌdentɪd
  definition: Never having happened before.
  examples:
    - |-
      Has the river ever been this high?
      No, it's unprecedented.
    - The city grew at an unprecedented rate.
  translations: {zh: 前所未有的, hi: अभूतपूर्व, es: sin precedentes, ar: غير مسبوق, ko: 전례 없는}
- key: unwittingly-adverb
  word: unwittingly
  partOfSpeech: adverb
  ipa: ʌnˈwɪtɪŋli
  definition: Without knowing or intending it.
  translations: {zh: 无意中, hi: अनजाने में, es: sin darse cuenta, ar: دون قصد, ko: 자신도 모르게}
- key: upset-adjective
  word: upset
  partOfSpeech: adjective
  definition: Unhappy because of something that happened.
  examples:
    - |-
      Is she upset with me?
      A little. You forgot her birthday.
    - Try not to get upset.
  translations: {zh: 难过的, hi: परेशान, es: disgustado, ar: منزعج, ko: 속상한}
- key: urban-adjective
  word: urban
  partOfSpeech: adjective
  definition: Connected with towns and cities.
  examples:
    - |-
      Do you enjoy urban life?
      Yes, everything is close.
    - Most of the population lives in urban areas.
  translations: {zh: 城市的, hi: शहरी, es: urbano, ar: حضري, ko: 도시의}
- key: urgent-adjective
  word: urgent
  partOfSpeech: adjective
  definition: Needing attention now.
  examples:
    - |-
      Can it wait until tomorrow?
      No, it's urgent.
    - She left an urgent message.
  translations: {zh: 紧急的, hi: अत्यावश्यक, es: urgente, ar: عاجل, ko: 긴급한}
- key: utilities-noun
  word: utilities
  partOfSpeech: noun
  definition: Services such as water, gas and electricity.
  examples:
    - |-
      Are utilities included?
      Everything except electricity.
    - We spend ninety dollars a month on utilities.
  translations: {zh: 水电煤气, hi: बिजली-पानी की सेवाएँ, es: suministros, ar: مرافق, ko: '수도, 전기, 가스'}
