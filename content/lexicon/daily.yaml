- key: brine-noun
  word: brine
  partOfSpeech: noun
  definition: Very salty water.
  translations: {zh: 卤水, hi: खारा पानी, es: salmuera, ar: محلول ملحي, ko: 소금물}
- key: counterfeit-verb
  word: counterfeit
  partOfSpeech: verb
  definition: To make a false copy in order to cheat.
  translations: {zh: 伪造, hi: जाली नकल बनाना, es: falsificar, ar: يزيّف, ko: 위조하다}
- key: cramped-adjective
  word: cramped
  partOfSpeech: adjective
  definition: Without enough space.
  translations: {zh: 狭窄的, hi: तंग, es: estrecho, ar: ضيّق, ko: 비좁은}
- key: curator-noun
  word: curator
  partOfSpeech: noun
  definition: A person who chooses and looks after the objects in a museum.
  translations: {zh: 策展人, hi: संग्रहाध्यक्ष, es: conservador de museo, ar: أمين متحف, ko: 큐레이터}
- key: devise-verb
  word: devise
  partOfSpeech: verb
  definition: To invent a plan or a system.
  translations: {zh: 设计, hi: ईजाद करना, es: idear, ar: يبتكر, ko: 고안하다}
- key: hoist-verb
  word: hoist
  partOfSpeech: verb
  definition: To lift something heavy, often with ropes.
  translations: {zh: 吊起, hi: ऊपर खींचना, es: izar, ar: يرفع, ko: 끌어올리다}
- key: intact-adjective
  word: intact
  partOfSpeech: adjective
  definition: Whole and not damaged.
  translations: {zh: 完好无损的, hi: अक्षत, es: intacto, ar: سليم, ko: 온전한}
- key: jargon-noun
  word: jargon
  partOfSpeech: noun
  definition: Special words that only experts understand.
  translations: {zh: 行话, hi: विशिष्ट शब्दावली, es: jerga, ar: مصطلحات متخصصة, ko: 전문 용어}
- key: nudge-verb
  word: nudge
  partOfSpeech: verb
  definition: To push gently.
  translations: {zh: 轻推, hi: हल्का धक्का देना, es: empujar suavemente, ar: يدفع برفق, ko: 살짝 밀다}
- key: promptly-adverb
  word: promptly
  partOfSpeech: adverb
  definition: Without delay.
  translations: {zh: 及时地, hi: तुरंत, es: sin demora, ar: على الفور, ko: 지체 없이}
- key: prosperous-adjective
  word: prosperous
  partOfSpeech: adjective
  definition: Rich and successful.
  translations: {zh: 富裕的, hi: समृद्ध, es: próspero, ar: ميسور, ko: 부유한}
- key: scorch-verb
  word: scorch
  partOfSpeech: verb
  definition: To burn the surface of something.
  translations: {zh: 烧焦, hi: झुलसाना, es: chamuscar, ar: يلفح, ko: 그을리다}
- key: slick-adjective
  word: slick
  partOfSpeech: adjective
  definition: Smooth, wet and easy to slide on.
  translations: {zh: 湿滑的, hi: फिसलन भरा, es: resbaladizo, ar: زلِق, ko: 미끄러운}
- key: soar-verb
  word: soar
  partOfSpeech: verb
  definition: To rise very quickly.
  translations: {zh: 猛涨, hi: तेज़ी से बढ़ना, es: dispararse, ar: يرتفع بشدة, ko: 급등하다}
- key: stationary-adjective
  word: stationary
  partOfSpeech: adjective
  definition: Not moving.
  translations: {zh: 静止的, hi: स्थिर, es: inmóvil, ar: ثابت, ko: 정지한}
- key: tint-noun
  word: tint
  partOfSpeech: noun
  definition: A small amount of a colour.
  translations: {zh: 淡色, hi: हल्की रंगत, es: matiz, ar: مسحة لون, ko: 엷은 색조}
- key: unattended-adjective
  word: unattended
  partOfSpeech: adjective
  definition: Left with nobody watching it.
  translations: {zh: 无人看管的, hi: बिना निगरानी के, es: desatendido, ar: دون مراقبة, ko: 방치된}
- key: wedge-verb
  word: wedge
  partOfSpeech: verb
  definition: To push something tightly into a narrow space.
  translations: {zh: 塞入, hi: ठूँसकर फँसाना, es: encajar, ar: يحشر, ko: 끼워 넣다}
