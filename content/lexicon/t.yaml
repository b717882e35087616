- key: tacit-adjective
  word: tacit
  partOfSpeech: adjective
  definition: Understood without being said.
  examples:
    - |-
      Did he give permission?
      We had his tacit approval.
    - There was a tacit agreement to avoid politics.
  translations: {zh: 心照不宣的, hi: अनकहा, es: tácito, ar: ضمني, ko: 암묵적인}
- key: take-over-phrase
  word: take over
  partOfSpeech: phrase
  definition: To start doing what someone else was doing.
  examples:
    - |-
      I need a break.
      I'll take over.
    - His daughter took over the shop.
  translations: {zh: 接手, hi: ज़िम्मा सँभालना, es: hacerse cargo, ar: يتولّى, ko: 넘겨받다}
- key: taper-verb
  word: taper
  partOfSpeech: verb
  definition: To become gradually narrower.
  translations: {zh: 逐渐变细, hi: क्रमशः पतला होना, es: estrecharse, ar: يستدقّ, ko: 점점 가늘어지다}
- key: taut-adjective
  word: taut
  partOfSpeech: adjective
  definition: Stretched tight.
  translations: {zh: 绷紧的, hi: तना हुआ, es: tenso, ar: مشدود, ko: 팽팽한}
- key: tedious-adjective
  word: tedious
  partOfSpeech: adjective
  definition: Long and boring.
  translations: {zh: 冗长乏味的, hi: उबाऊ, es: tedioso, ar: مملّ, ko: 지루한}
- key: temperament-noun
  word: temperament
  partOfSpeech: noun
  definition: A person's or animal's natural character.
  examples:
    - |-
      Is that breed good with children?
      Yes, it has a gentle temperament.
    - The twins differ in temperament.
  translations: {zh: 性情, hi: स्वभाव, es: temperamento, ar: طبع, ko: 기질}
- key: temporary-adjective
  word: temporary
  partOfSpeech: adjective
  definition: Lasting or used for only a short time.
  translations: {zh: 临时的, hi: अस्थायी, es: temporal, ar: مؤقت, ko: 임시의}
- key: tenacious-adjective
  word: tenacious
  partOfSpeech: adjective
  definition: Refusing to give up.
  examples:
    - |-
      She has applied five times.
      She's certainly tenacious.
    - A tenacious reporter uncovered the fraud.
  translations: {zh: 顽强的, hi: दृढ़, es: tenaz, ar: مثابر, ko: 끈질긴}
- key: tenant-noun
  word: tenant
  partOfSpeech: noun
  definition: A person who pays to live in someone's property.
  examples:
    - |-
      Who left this sofa?
      The last tenant.
    - Tenants must not paint the walls.
  translations: {zh: 租户, hi: किरायेदार, es: inquilino, ar: مستأجر, ko: 세입자}
- key: tendency-noun
  word: tendency
  partOfSpeech: noun
  definition: A habit of being likely to do something.
  examples:
    - |-
      You're early again.
      I have a tendency to worry about traffic.
    - People have a tendency to trust familiar faces.
  translations: {zh: 倾向, hi: प्रवृत्ति, es: tendencia, ar: ميل, ko: 경향}
- key: tenet-noun
  word: tenet
  partOfSpeech: noun
  definition: One of the main beliefs of a theory or group.
  examples:
    - |-
      Why won't they fight?
      Peace is a central tenet of their faith.
    - Free speech is a basic tenet of democracy.
  translations: {zh: 信条, hi: मूल सिद्धांत, es: principio, ar: مبدأ, ko: 신조}
- key: terrain-noun
  word: terrain
  partOfSpeech: noun
  definition: The shape and surface of an area of land.
  examples:
    - |-
      Why did five miles take all day?
      The terrain was very rough.
    - The robot can cross rocky terrain.
  translations: {zh: 地形, hi: भूभाग, es: terreno, ar: تضاريس, ko: 지형}
- key: texture-noun
  word: texture
  partOfSpeech: noun
  definition: The way a surface feels or looks as if it feels.
  examples:
    - |-
      Why mix sand into the paint?
      It gives a rough texture.
    - The cloth has a silky texture.
  translations: {zh: 质感, hi: बनावट, es: textura, ar: ملمس, ko: 질감}
- key: thaw-verb
  word: thaw
  partOfSpeech: verb
  definition: To stop being frozen.
  translations: {zh: 解冻, hi: पिघलना, es: descongelarse, ar: يذوب, ko: 녹다}
- key: therapy-noun
  word: therapy
  partOfSpeech: noun
  definition: Treatment for an illness or injury.
  examples:
    - |-
      How is your knee?
      Much better since I began therapy.
    - The new therapy has few side effects.
  translations: {zh: 疗法, hi: चिकित्सा, es: terapia, ar: علاج, ko: 치료}
- key: thesis-noun
  word: thesis
  partOfSpeech: noun
  ipa: ˈθiːsɪs
  definition: A long piece of research written for a degree.
  examples:
    - |-
      How is your thesis going?
      I've written three chapters.
    - His thesis is about coastal birds.
  translations: {zh: 学位论文, hi: शोध प्रबंध, es: tesis, ar: أطروحة, ko: 학위 논문}
- key: threshold-noun
  word: threshold
  partOfSpeech: noun
  definition: The level that must be reached for something to happen.
  translations: {zh: 门槛, hi: न्यूनतम सीमा, es: umbral, ar: عتبة, ko: 기준점}
- key: thrilled-adjective
  word: thrilled
  partOfSpeech: adjective
  definition: Extremely pleased.
  examples:
    - |-
      Did she get in?
      Yes, and she's thrilled.
    - We were thrilled with the photos.
  translations: {zh: 非常激动的, hi: बेहद खुश, es: encantado, ar: في غاية السعادة, ko: 몹시 기쁜}
- key: thrive-verb
  word: thrive
  partOfSpeech: verb
  definition: To grow or develop very well.
  examples:
    - |-
      Your tomatoes look wonderful.
      They thrive in this sunny corner.
    - Some bacteria thrive in boiling water.
  translations: {zh: 茁壮成长, hi: फलना-फूलना, es: prosperar, ar: يزدهر, ko: 번성하다}
- key: throw-away-phrase
  word: throw away
  partOfSpeech: phrase
  definition: To put something in the trash.
  examples:
    - |-
      Do you need these boxes?
      No, throw them away.
    - Don't throw away the receipt.
  translations: {zh: 扔掉, hi: फेंक देना, es: tirar, ar: يرمي, ko: 버리다}
- key: tide-noun
  word: tide
  partOfSpeech: noun
  definition: The daily rise and fall of the sea.
  examples:
    - |-
      Can we walk to the island?
      Only when the tide is low.
    - The moon is the main cause of tides.
  translations: {zh: 潮汐, hi: ज्वार-भाटा, es: marea, ar: مدّ وجزر, ko: 조수}
- key: tidy-adjective
  word: tidy
  partOfSpeech: adjective
  definition: Neat, with things in their places.
  examples:
    - |-
      Your desk is so tidy.
      Only because my mother is visiting.
    - Please keep the hall tidy.
  translations: {zh: 整洁的, hi: सुव्यवस्थित, es: ordenado, ar: مرتّب, ko: 깔끔한}
- key: timorous-adjective
  word: timorous
  partOfSpeech: adjective
  definition: Easily frightened.
  examples:
    - |-
      Will your cat come out?
      Not for strangers. She's timorous.
    - The timorous council postponed the decision.
  translations: {zh: 胆怯的, hi: डरपोक, es: timorato, ar: هيّاب, ko: 겁 많은}
- key: tint-noun
  word: tint
  partOfSpeech: noun
  definition: A small amount of a color.
  translations: {zh: 淡色, hi: हल्की रंगत, es: matiz, ar: مسحة لون, ko: 엷은 색조}
- key: tissue-noun
  word: tissue
  partOfSpeech: noun
  ipa: ˈtɪʃuː
  definition: The material that a body or plant is made of.
  examples:
    - |-
      What's under the microscope?
      A thin slice of muscle tissue.
    - Soft tissue rarely survives in fossils.
  translations: {zh: 组织, hi: ऊतक, es: tejido, ar: نسيج, ko: 조직}
- key: torrent-noun
  word: torrent
  partOfSpeech: noun
  definition: A fast and violent stream of water.
  translations: {zh: 激流, hi: प्रचंड धारा, es: torrente, ar: سيل جارف, ko: 급류}
- key: toxic-adjective
  word: toxic
  partOfSpeech: adjective
  definition: Poisonous.
  examples:
    - |-
      Can I pour this paint down the sink?
      No, it's toxic to fish.
    - The mine left toxic waste behind.
  translations: {zh: 有毒的, hi: विषैला, es: tóxico, ar: سام, ko: 유독한}
- key: tract-noun
  word: tract
  partOfSpeech: noun
  definition: A large area of land.
  translations: {zh: 大片土地, hi: बड़ा भूभाग, es: extensión de terreno, ar: رقعة أرض واسعة, ko: 넓은 땅}
- key: trade-off-noun
  word: trade-off
  partOfSpeech: noun
  ipa: ˈtreɪdˌɔːf
  definition: A choice in which gaining one thing means losing another.
  translations: {zh: 权衡取舍, hi: लाभ-हानि का संतुलन, es: disyuntiva, ar: مفاضلة, ko: 상충 관계}
- key: trait-noun
  word: trait
  partOfSpeech: noun
  definition: A particular feature of a living thing.
  examples:
    - |-
      Everyone in your family is tall.
      Yes, it's a family trait.
    - Farmers select plants with useful traits.
  translations: {zh: 特征, hi: लक्षण, es: rasgo, ar: سمة, ko: 특성}
- key: transaction-noun
  word: transaction
  partOfSpeech: noun
  definition: An act of buying, selling or moving money.
  examples:
    - |-
      Is there a fee for using the card?
      Yes, on every foreign transaction.
    - The bank records each transaction.
  translations: {zh: 交易, hi: लेन-देन, es: transacción, ar: معاملة, ko: 거래}
- key: transcript-noun
  word: transcript
  partOfSpeech: noun
  definition: An official record of a student's grades.
  examples:
    - |-
      What do I need to send?
      Two letters and your transcript.
    - The course will appear on your transcript.
  translations: {zh: 成绩单, hi: अंकपत्र, es: expediente académico, ar: كشف درجات, ko: 성적 증명서}
- key: transfer-verb
  word: transfer
  partOfSpeech: verb
  definition: To move money from one account to another.
  examples:
    - |-
      How shall I pay you?
      Just transfer it.
    - My parents transferred the rent.
  translations: {zh: 转账, hi: पैसे भेजना, es: transferir, ar: يحوّل, ko: 이체하다}
- key: transform-verb
  word: transform
  partOfSpeech: verb
  definition: To change something completely.
  examples:
    - |-
      Is this the same room?
      Yes, the paint transformed it.
    - The railroad transformed the village into a city.
  translations: {zh: 彻底改变, hi: रूपांतरित करना, es: transformar, ar: يغيّر جذريًا, ko: 변모시키다}
- key: transition-noun
  word: transition
  partOfSpeech: noun
  definition: A change from one state to another.
  examples:
    - |-
      How was your first month at college?
      The transition was hard.
    - The transition to farming took centuries.
  translations: {zh: 过渡, hi: बदलाव का दौर, es: transición, ar: انتقال, ko: 전환}
- key: transmit-verb
  word: transmit
  partOfSpeech: verb
  definition: To pass something from one person or place to another.
  examples:
    - |-
      How do people catch malaria?
      Mosquitoes transmit it.
    - Nerves transmit signals to the brain.
  translations: {zh: 传播, hi: संचारित करना, es: transmitir, ar: ينقل, ko: 전파하다}
- key: transparent-adjective
  word: transparent
  partOfSpeech: adjective
  definition: Clear enough to see through.
  examples:
    - |-
      Why use a glass tank?
      It's transparent, so we can watch the roots.
    - Some deep-sea animals are almost transparent.
  translations: {zh: 透明的, hi: पारदर्शी, es: transparente, ar: شفّاف, ko: 투명한}
- key: treaty-noun
  word: treaty
  partOfSpeech: noun
  definition: A formal agreement between countries.
  examples:
    - |-
      How did the war end?
      Both sides signed a treaty.
    - The treaty fixed the border along the river.
  translations: {zh: 条约, hi: संधि, es: tratado, ar: معاهدة, ko: 조약}
- key: tremor-noun
  word: tremor
  partOfSpeech: noun
  definition: A shaking of the ground.
  translations: {zh: 震动, hi: भूकंप का झटका, es: temblor, ar: هزّة أرضية, ko: 진동}
- key: trepidation-noun
  word: trepidation
  partOfSpeech: noun
  definition: Fear about what may happen.
  examples:
    - |-
      Have you opened the letter?
      Yes, with some trepidation.
    - They entered the cave with trepidation.
  translations: {zh: 惶恐, hi: घबराहट, es: temor, ar: توجّس, ko: 두려움}
- key: trigger-verb
  word: trigger
  partOfSpeech: verb
  definition: To make something start suddenly.
  examples:
    - |-
      What gives you these headaches?
      Bright light triggers them.
    - Heavy rain triggered a landslide.
  translations: {zh: 引发, hi: शुरू कर देना, es: desencadenar, ar: يثير, ko: 촉발하다}
- key: try-on-phrase
  word: try on
  partOfSpeech: phrase
  definition: To put on clothes to see if they fit.
  examples:
    - |-
      Can I try on these jeans?
      The fitting room is over there.
    - She tried on six pairs of shoes.
  translations: {zh: 试穿, hi: पहनकर देखना, es: probarse, ar: يقيس, ko: 입어 보다}
- key: tuft-noun
  word: tuft
  partOfSpeech: noun
  definition: A small bunch of threads, hair or grass.
  translations: {zh: 一簇, hi: गुच्छा, es: mechón, ar: خُصلة, ko: 다발}
- key: tuition-noun
  word: tuition
  partOfSpeech: noun
  ipa: tuˈɪʃən
  definition: The money that you pay to be taught.
  examples:
    - |-
      Does the price include a room?
      No, that's only tuition.
    - Tuition is due before classes begin.
  translations: {zh: 学费, hi: शिक्षण शुल्क, es: matrícula, ar: رسوم دراسية, ko: 등록금}
- key: turn-down-phrase
  word: turn down
  partOfSpeech: phrase
  definition: To say no to an offer.
  examples:
    - |-
      Did you take the job?
      No, I turned it down.
    - It is hard to turn down a free meal.
  translations: {zh: 拒绝, hi: ठुकराना, es: rechazar, ar: يرفض, ko: 거절하다}
