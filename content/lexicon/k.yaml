- key: keep-in-touch-phrase
  word: keep in touch
  partOfSpeech: phrase
  definition: To continue to write or speak to someone.
  examples:
    - |-
      I'm moving on Saturday.
      Please keep in touch!
    - We have kept in touch since school.
  translations: {zh: 保持联系, hi: संपर्क में रहना, es: seguir en contacto, ar: يبقى على تواصل, ko: 연락하고 지내다}
- key: keep-up-phrase
  word: keep up
  partOfSpeech: phrase
  definition: To go as fast as others.
  examples:
    - |-
      Does the professor speak quickly?
      Yes, I can hardly keep up.
    - I read daily to keep up with the course.
  translations: {zh: 跟上, hi: कदम मिलाकर चलना, es: seguir el ritmo, ar: يواكب, ko: 따라가다}
- key: kernel-noun
  word: kernel
  partOfSpeech: noun
  definition: One seed of corn or another grain.
  translations: {zh: 谷粒, hi: दाना, es: grano, ar: حبّة, ko: 낟알}
- key: knead-verb
  word: knead
  partOfSpeech: verb
  definition: To press and fold a soft mixture with the hands.
  translations: {zh: 揉捏, hi: गूँधना, es: amasar, ar: يعجن, ko: 반죽하다}
