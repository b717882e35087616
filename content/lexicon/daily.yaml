- key: apprentice-noun
  word: apprentice
  partOfSpeech: noun
  definition: A person who learns a skill by working with an expert.
  translations: {zh: 学徒, hi: प्रशिक्षु, es: aprendiz, ar: متدرّب, ko: 견습생}
- key: bewildering-adjective
  word: bewildering
  partOfSpeech: adjective
  definition: Very confusing.
  translations: {zh: 令人困惑的, hi: उलझन में डालने वाला, es: desconcertante, ar: محيّر, ko: 어리둥절하게 하는}
- key: brine-noun
  word: brine
  partOfSpeech: noun
  definition: Very salty water.
  translations: {zh: 卤水, hi: खारा पानी, es: salmuera, ar: محلول ملحي, ko: 소금물}
- key: bruise-noun
  word: bruise
  partOfSpeech: noun
  definition: A dark mark on the skin after a knock.
  translations: {zh: 瘀伤, hi: चोट का नील, es: moretón, ar: كدمة, ko: 멍}
- key: cluster-noun
  word: cluster
  partOfSpeech: noun
  definition: A group of things that are close together.
  translations: {zh: 群, hi: समूह, es: grupo, ar: تجمّع, ko: 무리}
- key: commuter-noun
  word: commuter
  partOfSpeech: noun
  definition: A person who travels to work each day.
  translations: {zh: 通勤者, hi: रोज़ काम पर आने-जाने वाला, es: persona que viaja a diario al trabajo, ar: متنقل يوميًا إلى العمل, ko: 통근자}
- key: compulsory-adjective
  word: compulsory
  partOfSpeech: adjective
  definition: Required by a rule or law.
  translations: {zh: 强制的, hi: अनिवार्य, es: obligatorio, ar: إلزامي, ko: 의무적인}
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
- key: deadlock-noun
  word: deadlock
  partOfSpeech: noun
  definition: A situation in which neither side will act or give way.
  translations: {zh: 僵局, hi: गतिरोध, es: punto muerto, ar: طريق مسدود, ko: 교착 상태}
- key: deduct-verb
  word: deduct
  partOfSpeech: verb
  definition: To take an amount away from a total.
  translations: {zh: 扣除, hi: घटाना, es: descontar, ar: يخصم, ko: 공제하다}
- key: devastate-verb
  word: devastate
  partOfSpeech: verb
  definition: To damage something very badly.
  translations: {zh: 摧毁, hi: तबाह करना, es: devastar, ar: يدمّر, ko: 황폐화하다}
- key: devise-verb
  word: devise
  partOfSpeech: verb
  definition: To invent a plan or a system.
  translations: {zh: 设计, hi: ईजाद करना, es: idear, ar: يبتكر, ko: 고안하다}
- key: donate-verb
  word: donate
  partOfSpeech: verb
  definition: To give something in order to help.
  translations: {zh: 捐赠, hi: दान करना, es: donar, ar: يتبرع, ko: 기부하다}
- key: dusk-noun
  word: dusk
  partOfSpeech: noun
  definition: The time just before night.
  translations: {zh: 黄昏, hi: गोधूलि, es: anochecer, ar: الغسق, ko: 해 질 녘}
- key: extinguish-verb
  word: extinguish
  partOfSpeech: verb
  definition: To put an end to a fire or a feeling.
  translations: {zh: 使熄灭, hi: बुझाना, es: extinguir, ar: يُخمد, ko: 소멸시키다}
- key: fungus-noun
  word: fungus
  partOfSpeech: noun
  definition: A living thing such as a mould or a mushroom.
  translations: {zh: 真菌, hi: कवक, es: hongo, ar: فطر, ko: 균류}
- key: haze-noun
  word: haze
  partOfSpeech: noun
  definition: A thin mist that makes the air less clear.
  translations: {zh: 薄雾, hi: धुंध, es: neblina, ar: ضباب خفيف, ko: 연무}
- key: hoard-verb
  word: hoard
  partOfSpeech: verb
  definition: To collect and keep a large amount of something.
  translations: {zh: 囤积, hi: जमा करके रखना, es: acumular, ar: يكنز, ko: 비축하다}
- key: hoist-verb
  word: hoist
  partOfSpeech: verb
  definition: To lift something heavy, often with ropes.
  translations: {zh: 吊起, hi: ऊपर खींचना, es: izar, ar: يرفع, ko: 끌어올리다}
- key: hostile-adjective
  word: hostile
  partOfSpeech: adjective
  definition: Strongly against something.
  translations: {zh: 敌对的, hi: विरोधी, es: hostil, ar: معادٍ, ko: 적대적인}
- key: improper-adjective
  word: improper
  partOfSpeech: adjective
  definition: Not polite or socially acceptable.
  translations: {zh: 不得体的, hi: अनुचित, es: indecoroso, ar: غير لائق, ko: 부적절한}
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
- key: lagoon-noun
  word: lagoon
  partOfSpeech: noun
  definition: An area of calm sea water enclosed by a reef or sand.
  translations: {zh: 潟湖, hi: लैगून, es: laguna, ar: بحيرة شاطئية, ko: 석호}
- key: lush-adjective
  word: lush
  partOfSpeech: adjective
  definition: Growing thickly and healthily.
  translations: {zh: 茂盛的, hi: हरा-भरा, es: exuberante, ar: وارف, ko: 무성한}
- key: nostalgic-adjective
  word: nostalgic
  partOfSpeech: adjective
  definition: Wishing for a time in the past.
  translations: {zh: 怀旧的, hi: बीते दिनों की याद में डूबा, es: nostálgico, ar: مشتاق إلى الماضي, ko: 향수에 젖은}
- key: pasture-noun
  word: pasture
  partOfSpeech: noun
  definition: Grassy land where farm animals feed.
  translations: {zh: 牧场, hi: चरागाह, es: pastizal, ar: مرعى, ko: 목초지}
- key: physician-noun
  word: physician
  partOfSpeech: noun
  definition: A medical doctor.
  translations: {zh: 医生, hi: चिकित्सक, es: médico, ar: طبيب, ko: 의사}
- key: plank-noun
  word: plank
  partOfSpeech: noun
  definition: A long, flat piece of wood.
  translations: {zh: 木板, hi: तख़्ता, es: tablón, ar: لوح خشبي, ko: 널빤지}
- key: plume-noun
  word: plume
  partOfSpeech: noun
  definition: A long cloud of smoke or dust in the air.
  translations: {zh: 烟尘羽流, hi: गुबार, es: columna de polvo o humo, ar: عمود من الغبار أو الدخان, ko: 연기나 먼지 기둥}
- key: promptly-adverb
  word: promptly
  partOfSpeech: adverb
  definition: Without delay.
  translations: {zh: 及时地, hi: तुरंत, es: sin demora, ar: على الفور, ko: 지체 없이}
- key: ravine-noun
  word: ravine
  partOfSpeech: noun
  definition: A deep, narrow valley with steep sides.
  translations: {zh: 峡谷, hi: खड्ड, es: barranco, ar: وادٍ ضيق عميق, ko: 협곡}
- key: recede-verb
  word: recede
  partOfSpeech: verb
  definition: To move back or away.
  translations: {zh: 后退, hi: पीछे हटना, es: retroceder, ar: يتراجع, ko: 물러나다}
- key: reimburse-verb
  word: reimburse
  partOfSpeech: verb
  definition: To pay back money that someone has spent.
  translations: {zh: 报销, hi: प्रतिपूर्ति करना, es: reembolsar, ar: يسدّد النفقات, ko: 비용을 돌려주다}
- key: retirement-noun
  word: retirement
  partOfSpeech: noun
  definition: The time when someone stops working for good.
  translations: {zh: 退休, hi: सेवानिवृत्ति, es: jubilación, ar: تقاعد, ko: 은퇴}
- key: revival-noun
  word: revival
  partOfSpeech: noun
  definition: A return to use or popularity.
  translations: {zh: 复兴, hi: पुनरुद्धार, es: resurgimiento, ar: إحياء, ko: 부흥}
- key: scorch-verb
  word: scorch
  partOfSpeech: verb
  definition: To burn the surface of something.
  translations: {zh: 烧焦, hi: झुलसाना, es: chamuscar, ar: يلفح, ko: 그을리다}
- key: shrivel-verb
  word: shrivel
  partOfSpeech: verb
  definition: To become smaller and wrinkled by drying.
  translations: {zh: 皱缩, hi: सिकुड़ना, es: arrugarse, ar: ينكمش, ko: 쪼그라들다}
- key: soar-verb
  word: soar
  partOfSpeech: verb
  definition: To rise very quickly.
  translations: {zh: 猛涨, hi: तेज़ी से बढ़ना, es: dispararse, ar: يرتفع بشدة, ko: 급등하다}
- key: speck-noun
  word: speck
  partOfSpeech: noun
  definition: A very small spot.
  translations: {zh: 小点, hi: छोटा धब्बा, es: mota, ar: نقطة صغيرة, ko: 작은 점}
- key: sterile-adjective
  word: sterile
  partOfSpeech: adjective
  definition: Unable to produce seeds or young.
  translations: {zh: 不育的, hi: बंध्य, es: estéril, ar: عقيم, ko: 번식력이 없는}
- key: tedious-adjective
  word: tedious
  partOfSpeech: adjective
  definition: Long and boring.
  translations: {zh: 冗长乏味的, hi: उबाऊ, es: tedioso, ar: مملّ, ko: 지루한}
- key: tint-noun
  word: tint
  partOfSpeech: noun
  definition: A small amount of a colour.
  translations: {zh: 淡色, hi: हल्की रंगत, es: matiz, ar: مسحة لون, ko: 엷은 색조}
- key: trade-off-noun
  word: trade-off
  partOfSpeech: noun
  definition: A choice in which gaining one thing means losing another.
  translations: {zh: 权衡取舍, hi: लाभ-हानि का संतुलन, es: disyuntiva, ar: مفاضلة, ko: 상충 관계}
- key: unattended-adjective
  word: unattended
  partOfSpeech: adjective
  definition: Left with nobody watching it.
  translations: {zh: 无人看管的, hi: बिना निगरानी के, es: desatendido, ar: دون مراقبة, ko: 방치된}
- key: unwittingly-adverb
  word: unwittingly
  partOfSpeech: adverb
  definition: Without knowing or intending it.
  translations: {zh: 无意中, hi: अनजाने में, es: sin darse cuenta, ar: دون قصد, ko: 자신도 모르게}
- key: wedge-verb
  word: wedge
  partOfSpeech: verb
  definition: To push something tightly into a narrow space.
  translations: {zh: 塞入, hi: ठूँसकर फँसाना, es: encajar, ar: يحشر, ko: 끼워 넣다}
- key: workforce-noun
  word: workforce
  partOfSpeech: noun
  definition: All the people who work in a business.
  translations: {zh: 全体员工, hi: कार्यबल, es: plantilla, ar: القوى العاملة, ko: 인력}
