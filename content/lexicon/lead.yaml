- key: ridicule-noun
  word: ridicule
  partOfSpeech: noun
  definition: Unkind words that make someone or something look foolish.
  translations: {zh: 嘲笑, hi: उपहास, es: burla, ar: سخرية, ko: 조롱}
- key: cargo-noun
  word: cargo
  partOfSpeech: noun
  definition: The goods that a ship or plane carries.
  translations: {zh: 货物, hi: माल, es: cargamento, ar: حمولة, ko: 화물}
- key: insulate-verb
  word: insulate
  partOfSpeech: verb
  definition: To cover something so that heat cannot easily get in or out.
  translations: {zh: 使隔热, hi: ऊष्मारोधी बनाना, es: aislar, ar: يعزل, ko: 단열하다}
- key: uniform-adjective
  word: uniform
  partOfSpeech: adjective
  definition: All the same in size, shape or quality.
  translations: {zh: 整齐划一的, hi: एकसमान, es: uniforme, ar: متماثل, ko: 균일한}
- key: contaminate-verb
  word: contaminate
  partOfSpeech: verb
  definition: To make something dirty or unsafe by adding a harmful substance.
  translations: {zh: 污染, hi: दूषित करना, es: contaminar, ar: يلوّث, ko: 오염시키다}
- key: obsolete-adjective
  word: obsolete
  partOfSpeech: adjective
  definition: No longer used because something newer has replaced it.
  translations: {zh: 被淘汰的, hi: अप्रचलित, es: obsoleto, ar: عفا عليه الزمن, ko: 더 이상 쓰이지 않는}
- key: resident-noun
  word: resident
  partOfSpeech: noun
  definition: A person who lives in a particular building or place.
  translations: {zh: 住户, hi: निवासी, es: residente, ar: مقيم, ko: 거주자}
- key: temporary-adjective
  word: temporary
  partOfSpeech: adjective
  definition: Lasting or used for only a short time.
  translations: {zh: 临时的, hi: अस्थायी, es: temporal, ar: مؤقت, ko: 임시의}
- key: resin-noun
  word: resin
  partOfSpeech: noun
  definition: A thick, sticky liquid that some trees produce.
  translations: {zh: 树脂, hi: राल, es: resina, ar: راتنج, ko: 수지}
- key: dormant-adjective
  word: dormant
  partOfSpeech: adjective
  definition: Not active or growing now, but able to start later.
  translations: {zh: 休眠的, hi: सुप्त, es: latente, ar: خامل, ko: 휴면 중인}
- key: germinate-verb
  word: germinate
  partOfSpeech: verb
  definition: To begin to grow from a seed.
  translations: {zh: 发芽, hi: अंकुरित होना, es: germinar, ar: ينبت, ko: 발아하다}
