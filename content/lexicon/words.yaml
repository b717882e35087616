- key: actually-adverb
  word: actually
  partOfSpeech: adverb
  definition: In fact, often when the truth is different from what someone thinks.
  examples: ["Is this your first time here?\nActually, I lived here as a child.", "The test looked long, but it was actually quite easy."]
  translations: {zh: 实际上, hi: असल में, es: en realidad, ar: في الواقع, ko: 사실은}
- key: advice-noun
  word: advice
  partOfSpeech: noun
  definition: An opinion about what someone should do.
  examples: ["Which course should I take?\nMy advice is to try both in the first week.", "She asked her tutor for advice on the essay."]
  translations: {zh: 建议, hi: सलाह, es: consejo, ar: نصيحة, ko: 조언}
- key: affect-verb
  word: affect
  partOfSpeech: verb
  definition: To cause a change in someone or something.
  examples: ["Will the strike affect our trip?\nOnly if we take the train.", "Noise can affect how well you study."]
  translations: {zh: 影响, hi: प्रभावित करना, es: afectar, ar: يؤثر في, ko: 영향을 미치다}
- key: agree-verb
  word: agree
  partOfSpeech: verb
  definition: To have the same opinion, or to say yes to a plan.
  examples: ["This room is too small for us.\nI agree. Let's find another.", "They could not agree on a name for the club."]
  translations: {zh: 同意, hi: सहमत होना, es: estar de acuerdo, ar: يوافق, ko: 동의하다}
- key: attend-verb
  word: attend
  partOfSpeech: verb
  definition: To go to an event, a class or a school.
  examples: ["Will you attend the ceremony?\nYes, and my parents are coming too.", "Students must attend every lab session."]
  translations: {zh: 出席, hi: उपस्थित होना, es: asistir a, ar: يحضر, ko: 참석하다}
- key: discuss-verb
  word: discuss
  partOfSpeech: verb
  definition: To talk or write about something and consider different ideas.
  examples: ["Can we discuss my grade?\nOf course. Come to my office at two.", "The committee met to discuss the new timetable."]
  translations: {zh: 讨论, hi: चर्चा करना, es: "hablar de, debatir", ar: يناقش, ko: 논의하다}
- key: eventually-adverb
  word: eventually
  partOfSpeech: adverb
  definition: In the end, after a long time or many problems.
  examples: ["Did your suitcase arrive?\nEventually, after five days.", "She eventually found a job in her own field."]
  translations: {zh: 最终, hi: आख़िरकार, es: finalmente, ar: في النهاية, ko: 결국}
- key: explain-verb
  word: explain
  partOfSpeech: verb
  definition: To make something clear by giving details or reasons.
  examples: ["I don't understand this form.\nLet me explain it to you.", "The guide explained how the tickets work."]
  translations: {zh: 解释, hi: समझाना, es: explicar, ar: يشرح, ko: 설명하다}
- key: hardly-adverb
  word: hardly
  partOfSpeech: adverb
  definition: Almost not.
  examples: ["Do you know your neighbours?\nNo, I hardly ever see them.", "There was hardly any food in the fridge."]
  translations: {zh: 几乎不, hi: मुश्किल से ही, es: apenas, ar: بالكاد, ko: 거의 ~않다}
- key: research-noun
  word: research
  partOfSpeech: noun
  definition: Careful study that is done to discover new facts.
  examples: ["What is your research about?\nIt's about cheaper ways to clean water.", "More research is needed before the drug can be sold."]
  translations: {zh: 研究, hi: शोध, es: investigación, ar: بحث علمي, ko: 연구}
- key: sensible-adjective
  word: sensible
  partOfSpeech: adjective
  definition: Practical and showing good judgement.
  examples: ["I've made a copy of my passport.\nThat's very sensible.", "It is sensible to save a little money each month."]
  translations: {zh: 明智的, hi: समझदार, es: sensato, ar: متعقّل, ko: 분별 있는}
