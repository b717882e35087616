- key: nap-noun
  word: nap
  partOfSpeech: noun
  definition: A short sleep during the day.
  examples:
    - |-
      You look tired.
      I need a nap.
    - He took a nap after lunch.
  translations: {zh: 小睡, hi: झपकी, es: siesta, ar: قيلولة, ko: 낮잠}
- key: narrative-noun
  word: narrative
  partOfSpeech: noun
  definition: A story, or the way it is told.
  examples:
    - |-
      Was the book hard to follow?
      Yes, the narrative jumps around.
    - The pictures form a single narrative.
  translations: {zh: 叙事, hi: आख्यान, es: narración, ar: سرد, ko: 서사}
- key: nascent-adjective
  word: nascent
  partOfSpeech: adjective
  definition: Just beginning to develop.
  examples:
    - |-
      Is it a big industry?
      Not yet. It's still nascent.
    - The nascent state had no army.
  translations: {zh: 新生的, hi: नवोदित, es: naciente, ar: ناشئ, ko: 초기의}
- key: nearby-adverb
  word: nearby
  partOfSpeech: adverb
  ipa: ˌnɪrˈbaɪ
  definition: A short distance away.
  examples:
    - |-
      Is there a pharmacy nearby?
      Yes, just around the corner.
    - My aunt lives nearby.
  translations: {zh: 在附近, hi: पास में, es: cerca, ar: بالقرب, ko: 근처에}
- key: negligible-adjective
  word: negligible
  partOfSpeech: adjective
  definition: Too small to matter.
  examples:
    - |-
      Will the lamp raise my bill?
      The cost is negligible.
    - The drug had a negligible effect.
  translations: {zh: 微不足道的, hi: नगण्य, es: insignificante, ar: ضئيل, ko: 무시해도 될 정도의}
- key: negotiate-verb
  word: negotiate
  partOfSpeech: verb
  definition: To discuss something in order to reach an agreement.
  examples:
    - |-
      Is the rent fixed?
      You can try to negotiate.
    - The union negotiated a shorter week.
  translations: {zh: 谈判, hi: समझौते के लिए बातचीत करना, es: negociar, ar: يتفاوض, ko: 협상하다}
- key: neighborhood-noun
  word: neighborhood
  partOfSpeech: noun
  definition: The area around your home.
  examples:
    - |-
      Is the neighborhood safe?
      Yes, and very quiet.
    - There are three parks in our neighborhood.
  translations: {zh: 街区, hi: मोहल्ला, es: barrio, ar: حي, ko: 동네}
- key: nervous-adjective
  word: nervous
  partOfSpeech: adjective
  definition: Worried about something that will happen.
  examples:
    - |-
      Ready for your talk?
      Yes, but I'm nervous.
    - Flying makes her nervous.
  translations: {zh: 紧张的, hi: घबराया हुआ, es: nervioso, ar: متوتّر, ko: 긴장한}
- key: nickname-noun
  word: nickname
  partOfSpeech: noun
  definition: An informal name that friends use.
  examples:
    - |-
      Why do they call you Red?
      It's an old nickname.
    - Her nickname is easier to spell.
  translations: {zh: 绰号, hi: पुकारने का नाम, es: apodo, ar: لقب, ko: 별명}
- key: nocturnal-adjective
  word: nocturnal
  partOfSpeech: adjective
  definition: Active at night.
  examples:
    - |-
      Your hamster sleeps all day.
      That's because it's nocturnal.
    - Nocturnal animals often have large eyes.
  translations: {zh: 夜行的, hi: निशाचर, es: nocturno, ar: ليلي, ko: 야행성의}
- key: nomadic-adjective
  word: nomadic
  partOfSpeech: adjective
  definition: Moving from place to place with no fixed home.
  examples:
    - |-
      Why did they live in tents?
      They were nomadic herders.
    - Nomadic groups followed the seasonal rains.
  translations: {zh: 游牧的, hi: खानाबदोश, es: nómada, ar: بدوي, ko: 유목의}
- key: norm-noun
  word: norm
  partOfSpeech: noun
  definition: A usual or expected way of behaving.
  examples:
    - |-
      Should I leave a tip?
      Yes, it's the norm here.
    - Small families have become the norm.
  translations: {zh: 常规, hi: सामान्य चलन, es: norma, ar: عُرف, ko: 규범}
- key: nostalgia-noun
  word: nostalgia
  partOfSpeech: noun
  ipa: nɑːˈstældʒə
  definition: A fond wish for the way things used to be.
  translations: {zh: 怀旧, hi: अतीत का मोह, es: nostalgia, ar: حنين إلى الماضي, ko: 향수}
- key: nostalgic-adjective
  word: nostalgic
  partOfSpeech: adjective
  ipa: nɑːˈstældʒɪk
  definition: Wishing for a time in the past.
  translations: {zh: 怀旧的, hi: बीते दिनों की याद में डूबा, es: nostálgico, ar: مشتاق إلى الماضي, ko: 향수에 젖은}
- key: notorious-adjective
  word: notorious
  partOfSpeech: adjective
  definition: Famous for something bad.
  examples:
    - |-
      Shall we take the coast road?
      No, it's notorious for accidents.
    - The prison was notorious for its cold.
  translations: {zh: 臭名昭著的, hi: कुख्यात, es: de mala fama, ar: سيئ السمعة, ko: 악명 높은}
- key: nourish-verb
  word: nourish
  partOfSpeech: verb
  definition: To give the food that is needed for health.
  translations: {zh: 滋养, hi: पोषण देना, es: nutrir, ar: يغذّي, ko: 영양을 공급하다}
- key: novelty-noun
  word: novelty
  partOfSpeech: noun
  definition: Something that is interesting because it is new.
  translations: {zh: 新奇事物, hi: नई अनोखी चीज़, es: novedad, ar: شيء مستحدث, ko: 신기한 것}
- key: novice-noun
  word: novice
  partOfSpeech: noun
  definition: A person who is new to an activity.
  translations: {zh: 新手, hi: नौसिखिया, es: principiante, ar: مبتدئ, ko: 초보자}
- key: nuance-noun
  word: nuance
  partOfSpeech: noun
  definition: A very small difference in meaning or feeling.
  examples:
    - |-
      Don't these words mean the same?
      Almost, but there's a nuance.
    - The translation loses some nuances.
  translations: {zh: 细微差别, hi: सूक्ष्म भेद, es: matiz, ar: فارق دقيق, ko: 뉘앙스}
- key: nutrient-noun
  word: nutrient
  partOfSpeech: noun
  definition: A substance that living things need in order to grow.
  examples:
    - |-
      Why add compost?
      It puts nutrients back into the soil.
    - Roots take in water and nutrients.
  translations: {zh: 养分, hi: पोषक तत्व, es: nutriente, ar: عنصر غذائي, ko: 영양소}
