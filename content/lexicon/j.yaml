- key: jargon-noun
  word: jargon
  partOfSpeech: noun
  definition: Special words that only experts understand.
  translations: {zh: 行话, hi: विशिष्ट शब्दावली, es: jerga, ar: مصطلحات متخصصة, ko: 전문 용어}
- key: jealous-adjective
  word: jealous
  partOfSpeech: adjective
  definition: Unhappy because someone has what you want.
  examples:
    - |-
      I'm off to Rome tomorrow.
      I'm so jealous!
    - He was jealous of his brother's success.
  translations: {zh: 嫉妒的, hi: ईर्ष्यालु, es: 'celoso, envidioso', ar: غيور, ko: 질투하는}
- key: jet-lag-phrase
  word: jet lag
  partOfSpeech: phrase
  definition: Tiredness after flying across time zones.
  examples:
    - |-
      Why were you up at four?
      Jet lag.
    - Daylight helps with jet lag.
  translations: {zh: 时差反应, hi: समय-अंतर की थकान, es: desfase horario, ar: إرهاق فرق التوقيت, ko: 시차증}
- key: justify-verb
  word: justify
  partOfSpeech: verb
  definition: To give a good reason for something.
  examples:
    - |-
      Is the trip worth the cost?
      It's hard to justify.
    - Justify your answer with an example.
  translations: {zh: 证明……合理, hi: उचित ठहराना, es: justificar, ar: يبرّر, ko: 정당화하다}
