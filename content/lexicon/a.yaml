- key: abandon-verb
  word: abandon
  partOfSpeech: verb
  definition: To leave a place or thing forever.
  examples:
    - |-
      Why is the village empty?
      People abandoned it when the mine closed.
    - The crew abandoned the sinking ship.
  translations: {zh: 遗弃, hi: छोड़ देना, es: abandonar, ar: يهجر, ko: 버리고 떠나다}
- key: abate-verb
  word: abate
  partOfSpeech: verb
  definition: To become less strong.
  examples:
    - |-
      Can we sail today?
      Not until the wind abates.
    - Public anger slowly abated.
  translations: {zh: 减弱, hi: थमना, es: amainar, ar: يخفّ, ko: 누그러지다}
- key: abdication-noun
  word: abdication
  partOfSpeech: noun
  definition: A failure or refusal to carry out a duty.
  translations: {zh: 放弃（职责）, hi: दायित्व का त्याग, es: dejación, ar: تخلٍّ عن المسؤولية, ko: 책임 포기}
- key: abroad-adverb
  word: abroad
  partOfSpeech: adverb
  definition: In or to another country.
  examples:
    - |-
      Have you ever lived abroad?
      Yes, for a year in Chile.
    - She hopes to study abroad.
  translations: {zh: 在国外, hi: विदेश में, es: en el extranjero, ar: في الخارج, ko: 해외에서}
- key: abrupt-adjective
  word: abrupt
  partOfSpeech: adjective
  definition: Sudden and unexpected.
  examples:
    - |-
      Did you like the film?
      Yes, but the ending was abrupt.
    - Ice cores record an abrupt change in climate.
  translations: {zh: 突然的, hi: आकस्मिक, es: brusco, ar: مفاجئ, ko: 갑작스러운}
- key: absorb-verb
  word: absorb
  partOfSpeech: verb
  definition: To take in a liquid, gas or energy.
  examples:
    - |-
      Why is the black car hotter?
      Dark colors absorb more sunlight.
    - Wetlands absorb water during storms.
  translations: {zh: 吸收, hi: सोखना, es: absorber, ar: يمتص, ko: 흡수하다}
- key: abstract-adjective
  word: abstract
  partOfSpeech: adjective
  ipa: ˈæbstrækt
  definition: Using shapes or ideas instead of real objects.
  examples:
    - |-
      What is it a picture of?
      Nothing. It's abstract.
    - Her later work became more abstract.
  translations: {zh: 抽象的, hi: अमूर्त, es: abstracto, ar: تجريدي, ko: 추상적인}
- key: abundant-adjective
  word: abundant
  partOfSpeech: adjective
  definition: Existing in large amounts.
  examples:
    - |-
      Why did people settle by this lake?
      Fish were abundant.
    - The region has abundant sunshine.
  translations: {zh: 丰富的, hi: प्रचुर, es: abundante, ar: وفير, ko: 풍부한}
- key: accelerate-verb
  word: accelerate
  partOfSpeech: verb
  ipa: əkˈseləˌreɪt
  definition: To go faster, or make something happen faster.
  examples:
    - |-
      Why did I fall back in my seat?
      The train accelerated.
    - Heat accelerates most chemical reactions.
  translations: {zh: 加速, hi: गति बढ़ाना, es: acelerar, ar: يتسارع, ko: 가속하다}
- key: accolade-noun
  word: accolade
  partOfSpeech: noun
  definition: An award or an expression of praise.
  examples:
    - |-
      She won another prize?
      Yes, the highest accolade in her field.
    - The film received many accolades.
  translations: {zh: 荣誉, hi: सम्मान, es: galardón, ar: تكريم, ko: 영예}
- key: accretion-noun
  word: accretion
  partOfSpeech: noun
  definition: Growth by small additions over time.
  translations: {zh: 逐渐积累, hi: क्रमिक वृद्धि, es: acumulación gradual, ar: تراكم تدريجي, ko: 점진적 축적}
- key: accumulate-verb
  word: accumulate
  partOfSpeech: verb
  definition: To build up gradually in amount.
  examples:
    - |-
      How does a glacier start?
      Snow accumulates faster than it melts.
    - Salt accumulates in the soil over many years.
  translations: {zh: 积累, hi: जमा होना, es: acumularse, ar: يتراكم, ko: 축적되다}
- key: accurate-adjective
  word: accurate
  partOfSpeech: adjective
  definition: Correct in every detail.
  examples:
    - |-
      Is this old map accurate?
      Mostly, but the new bridge is missing.
    - Accurate measurements need a steady hand.
  translations: {zh: 准确的, hi: सटीक, es: preciso, ar: دقيق, ko: 정확한}
- key: acknowledge-verb
  word: acknowledge
  partOfSpeech: verb
  definition: To accept that something is true.
  examples:
    - |-
      Did the airline apologize?
      It acknowledged the mistake.
    - The author acknowledges that the sample was small.
  translations: {zh: 承认, hi: स्वीकार करना, es: reconocer, ar: يقرّ, ko: 인정하다}
- key: acquaintance-noun
  word: acquaintance
  partOfSpeech: noun
  definition: Someone you know, but not well.
  examples:
    - |-
      Is she a close friend?
      No, just an acquaintance.
    - An acquaintance told me about the job.
  translations: {zh: 熟人, hi: परिचित, es: conocido, ar: أحد المعارف, ko: 아는 사람}
- key: acquire-verb
  word: acquire
  partOfSpeech: verb
  definition: To get or learn something over time.
  examples:
    - |-
      How did you acquire that accent?
      I lived in Dublin for years.
    - Children acquire language without lessons.
  translations: {zh: 获得, hi: अर्जित करना, es: adquirir, ar: يكتسب, ko: 습득하다}
- key: actually-adverb
  word: actually
  partOfSpeech: adverb
  ipa: ˈæktʃuəli
  definition: In fact, often when the truth is different from what someone thinks.
  examples:
    - |-
      Is this your first time here?
      Actually, I lived here as a child.
    - The test looked long, but it was actually quite easy.
  translations: {zh: 实际上, hi: असल में, es: en realidad, ar: في الواقع, ko: 사실은}
- key: adapt-verb
  word: adapt
  partOfSpeech: verb
  definition: To change in order to suit new conditions.
  examples:
    - |-
      How do foxes survive in cities?
      They adapt very quickly.
    - Camels have adapted to life with little water.
  translations: {zh: 适应, hi: अनुकूल होना, es: adaptarse, ar: يتكيّف, ko: 적응하다}
- key: adequate-adjective
  word: adequate
  partOfSpeech: adjective
  definition: Enough for a purpose.
  examples:
    - |-
      Is one hour enough?
      It should be adequate.
    - Many homes lack adequate heating.
  translations: {zh: 足够的, hi: पर्याप्त, es: suficiente, ar: كافٍ, ko: 충분한}
- key: adjacent-adjective
  word: adjacent
  partOfSpeech: adjective
  definition: Next to something.
  translations: {zh: 邻近的, hi: सटा हुआ, es: adyacente, ar: مجاور, ko: 인접한}
- key: admonish-verb
  word: admonish
  partOfSpeech: verb
  ipa: ədˈmɑːnɪʃ
  definition: To warn or correct someone firmly.
  examples:
    - |-
      What did the librarian say?
      She admonished us for talking.
    - The judge admonished the lawyer.
  translations: {zh: 告诫, hi: चेतावनी देना, es: amonestar, ar: يؤنّب, ko: 훈계하다}
- key: adolescent-noun
  word: adolescent
  partOfSpeech: noun
  definition: A young person between childhood and adulthood.
  examples:
    - |-
      Why start school later?
      Adolescents naturally fall asleep late.
    - The study followed three hundred adolescents.
  translations: {zh: 青少年, hi: किशोर, es: adolescente, ar: مراهق, ko: 청소년}
- key: adulation-noun
  word: adulation
  partOfSpeech: noun
  definition: Praise and admiration that go too far.
  examples:
    - |-
      Does the singer enjoy fame?
      She's tired of the adulation.
    - Constant adulation spoiled the young star.
  translations: {zh: 吹捧, hi: अति प्रशंसा, es: adulación, ar: إطراء مفرط, ko: 과찬}
- key: advice-noun
  word: advice
  partOfSpeech: noun
  ipa: ədˈvaɪs
  definition: An opinion about what someone should do.
  examples:
    - |-
      Which course should I take?
      My advice is to try both in the first week.
    - She asked her tutor for advice on the essay.
  translations: {zh: 建议, hi: सलाह, es: consejo, ar: نصيحة, ko: 조언}
- key: advocate-verb
  word: advocate
  partOfSpeech: verb
  definition: To support an idea in public.
  examples:
    - |-
      What does your group want?
      We advocate safer streets.
    - Many doctors advocate a tax on sugar.
  translations: {zh: 提倡, hi: वकालत करना, es: abogar por, ar: يدعو إلى, ko: 옹호하다}
- key: aesthetic-adjective
  word: aesthetic
  partOfSpeech: adjective
  definition: Connected with beauty.
  examples:
    - |-
      Do those columns hold anything up?
      No, their purpose is aesthetic.
    - The bridge has great aesthetic value.
  translations: {zh: 审美的, hi: सौंदर्यपरक, es: estético, ar: جمالي, ko: 미적인}
- key: affable-adjective
  word: affable
  partOfSpeech: adjective
  definition: Friendly and easy to talk to.
  examples:
    - |-
      Is the new dean frightening?
      Not at all. He's very affable.
    - Her affable manner put the guests at ease.
  translations: {zh: 和蔼可亲的, hi: मिलनसार, es: afable, ar: ودود, ko: 상냥한}
- key: affect-verb
  word: affect
  partOfSpeech: verb
  definition: To cause a change in someone or something.
  examples:
    - |-
      Will the strike affect our trip?
      Only if we take the train.
    - Noise can affect how well you study.
  translations: {zh: 影响, hi: प्रभावित करना, es: afectar, ar: يؤثر في, ko: 영향을 미치다}
- key: affluent-adjective
  word: affluent
  partOfSpeech: adjective
  definition: Rich.
  translations: {zh: 富裕的, hi: संपन्न, es: adinerado, ar: ثري, ko: 부유한}
- key: afford-verb
  word: afford
  partOfSpeech: verb
  definition: To have enough money for something.
  examples:
    - |-
      Why not take a taxi?
      I can't afford it.
    - Few students can afford a car.
  translations: {zh: 负担得起, hi: खर्च उठा पाना, es: permitirse, ar: يقدر على تكلفة, ko: 살 여유가 있다}
- key: agree-verb
  word: agree
  partOfSpeech: verb
  definition: To have the same opinion, or to say yes to a plan.
  examples:
    - |-
      This room is too small for us.
      I agree. Let's find another.
    - They could not agree on a name for the club.
  translations: {zh: 同意, hi: सहमत होना, es: estar de acuerdo, ar: يوافق, ko: 동의하다}
- key: airborne-adjective
  word: airborne
  partOfSpeech: adjective
  definition: In the air, not touching the ground.
  translations: {zh: 腾空的, hi: हवा में, es: en el aire, ar: في الهواء, ko: 공중에 뜬}
- key: aisle-noun
  word: aisle
  partOfSpeech: noun
  ipa: aɪl
  definition: A passage between shelves or seats.
  examples:
    - |-
      Where's the rice?
      In aisle four.
    - I prefer a seat by the aisle.
  translations: {zh: 过道, hi: गलियारा, es: pasillo, ar: ممر, ko: 통로}
- key: alacrity-noun
  word: alacrity
  partOfSpeech: noun
  definition: Quick and eager willingness.
  examples:
    - |-
      Did she accept the offer?
      With alacrity.
    - The waiters moved with alacrity.
  translations: {zh: 欣然乐意, hi: तत्परता, es: presteza, ar: مبادرة بحماس, ko: 기꺼이 나서는 태도}
- key: allergic-adjective
  word: allergic
  partOfSpeech: adjective
  definition: Made ill by a particular food or substance.
  examples:
    - |-
      Would you like some peanuts?
      No, thanks. I'm allergic.
    - He is allergic to cats.
  translations: {zh: 过敏的, hi: एलर्जी वाला, es: alérgico, ar: لديه حساسية, ko: 알레르기가 있는}
- key: alleviate-verb
  word: alleviate
  partOfSpeech: verb
  definition: To make pain or a problem less severe.
  examples:
    - |-
      Will the ice cure it?
      No, but it will alleviate the pain.
    - The new clinic alleviated the shortage of beds.
  translations: {zh: 缓解, hi: कम करना, es: aliviar, ar: يخفّف, ko: 완화하다}
- key: allocate-verb
  word: allocate
  partOfSpeech: verb
  definition: To set something aside for a particular use.
  examples:
    - |-
      Is there money for travel?
      We've allocated five hundred dollars.
    - The city allocated land for a school.
  translations: {zh: 分配, hi: आवंटित करना, es: asignar, ar: يخصّص, ko: 할당하다}
- key: allude-verb
  word: allude
  partOfSpeech: verb
  definition: To mention something indirectly.
  examples:
    - |-
      Did she name the company?
      No, she only alluded to it.
    - The title alludes to an old song.
  translations: {zh: 暗指, hi: इशारा करना, es: aludir, ar: يلمّح إلى, ko: 넌지시 언급하다}
- key: alternative-noun
  word: alternative
  partOfSpeech: noun
  definition: Another thing that you could choose.
  examples:
    - |-
      The train is full.
      Is there an alternative?
    - Cycling is a cheap alternative to driving.
  translations: {zh: 替代方案, hi: विकल्प, es: alternativa, ar: بديل, ko: 대안}
- key: ambiguous-adjective
  word: ambiguous
  partOfSpeech: adjective
  definition: Having more than one possible meaning.
  examples:
    - |-
      Does “next Friday” mean this week?
      I'm not sure. It's ambiguous.
    - The question was ambiguous, so both answers counted.
  translations: {zh: 有歧义的, hi: अस्पष्ट, es: ambiguo, ar: ملتبس, ko: 모호한}
- key: ambivalent-adjective
  word: ambivalent
  partOfSpeech: adjective
  definition: Having two opposite feelings at once.
  examples:
    - |-
      Are you glad to be moving?
      I'm ambivalent.
    - Voters are ambivalent about the reform.
  translations: {zh: 心情矛盾的, hi: दुविधाग्रस्त, es: ambivalente, ar: متضارب المشاعر, ko: 양가적인}
- key: ameliorate-verb
  word: ameliorate
  partOfSpeech: verb
  definition: To make a bad situation better.
  examples:
    - |-
      Will the fund end poverty?
      No, but it may ameliorate it.
    - New laws ameliorated conditions in the mines.
  translations: {zh: 改善, hi: सुधारना, es: mejorar, ar: يُصلح, ko: 개선하다}
- key: ample-adjective
  word: ample
  partOfSpeech: adjective
  definition: More than enough.
  translations: {zh: 充足的, hi: प्रचुर, es: abundante, ar: وافر, ko: 충분한}
- key: anachronism-noun
  word: anachronism
  partOfSpeech: noun
  definition: Something that is placed in the wrong period.
  examples:
    - |-
      The Roman soldier is wearing a watch!
      What an anachronism.
    - The law is now an anachronism.
  translations: {zh: 时代错误, hi: कालदोष, es: anacronismo, ar: مفارقة تاريخية, ko: 시대착오}
- key: analyze-verb
  word: analyze
  partOfSpeech: verb
  definition: To study something closely by looking at its parts.
  examples:
    - |-
      Have you finished the survey?
      Yes, now I have to analyze the answers.
    - The team analyzed water from ten wells.
  translations: {zh: 分析, hi: विश्लेषण करना, es: analizar, ar: يحلّل, ko: 분석하다}
- key: ancestor-noun
  word: ancestor
  partOfSpeech: noun
  definition: A family member who lived long ago.
  examples:
    - |-
      Has your family always lived here?
      No, my ancestors came from Peru.
    - Our ancestors made tools from stone.
  translations: {zh: 祖先, hi: पूर्वज, es: antepasado, ar: سلف, ko: 조상}
- key: anomaly-noun
  word: anomaly
  partOfSpeech: noun
  definition: Something that differs from what is expected.
  examples:
    - |-
      Why is this one reading so high?
      It's an anomaly. Let's test again.
    - Snow in June is an anomaly here.
  translations: {zh: 异常, hi: विसंगति, es: anomalía, ar: شذوذ, ko: 이상 현상}
- key: anonymity-noun
  word: anonymity
  partOfSpeech: noun
  definition: The state of not being known or recognized.
  translations: {zh: 匿名, hi: गुमनामी, es: anonimato, ar: إخفاء الهوية, ko: 익명성}
- key: anticipate-verb
  word: anticipate
  partOfSpeech: verb
  definition: To expect something and prepare for it.
  examples:
    - |-
      You brought an umbrella!
      I anticipated rain.
    - Good drivers anticipate danger.
  translations: {zh: 预料, hi: पूर्वानुमान करना, es: prever, ar: يتوقّع, ko: 예상하다}
- key: antidote-noun
  word: antidote
  partOfSpeech: noun
  definition: A medicine that stops the effect of a poison.
  translations: {zh: 解毒剂, hi: विषनाशक, es: antídoto, ar: ترياق, ko: 해독제}
- key: anxiety-noun
  word: anxiety
  partOfSpeech: noun
  definition: A feeling of worry or fear.
  examples:
    - |-
      My hands shake before exams.
      A little anxiety is normal.
    - Slow breathing can reduce anxiety.
  translations: {zh: 焦虑, hi: चिंता, es: ansiedad, ar: قلق, ko: 불안}
- key: apathy-noun
  word: apathy
  partOfSpeech: noun
  definition: A lack of interest or concern.
  examples:
    - |-
      Why did so few people vote?
      Mostly apathy.
    - The appeal was met with apathy.
  translations: {zh: 冷漠, hi: उदासीनता, es: apatía, ar: لامبالاة, ko: 무관심}
- key: apocryphal-adjective
  word: apocryphal
  partOfSpeech: adjective
  definition: Well known but probably untrue.
  examples:
    - |-
      Did an apple really hit Newton's head?
      That part is probably apocryphal.
    - Many apocryphal tales surround the king.
  translations: {zh: 真实性可疑的, hi: अप्रामाणिक, es: apócrifo, ar: مشكوك في صحته, ko: 출처가 의심스러운}
- key: apologize-verb
  word: apologize
  partOfSpeech: verb
  definition: To say that you are sorry.
  examples:
    - |-
      I was rude to her.
      Then you should apologize.
    - He apologized for being late.
  translations: {zh: 道歉, hi: माफ़ी माँगना, es: disculparse, ar: يعتذر, ko: 사과하다}
- key: apparent-adjective
  word: apparent
  partOfSpeech: adjective
  definition: Easy to see or understand.
  examples:
    - |-
      When did you notice the problem?
      It became apparent on day two.
    - The bird left for no apparent reason.
  translations: {zh: 明显的, hi: प्रत्यक्ष, es: evidente, ar: ظاهر, ko: 명백한}
- key: appetite-noun
  word: appetite
  partOfSpeech: noun
  definition: The wish to eat.
  examples:
    - |-
      You've hardly eaten.
      I've lost my appetite.
    - Swimming gives me an appetite.
  translations: {zh: 食欲, hi: भूख, es: apetito, ar: شهية, ko: 식욕}
- key: appliance-noun
  word: appliance
  partOfSpeech: noun
  definition: A machine that is used in the home.
  examples:
    - |-
      Does it have a dishwasher?
      Yes, all the appliances are new.
    - Unplug appliances before a long trip.
  translations: {zh: 家电, hi: घरेलू उपकरण, es: electrodoméstico, ar: جهاز منزلي, ko: 가전제품}
- key: apply-verb
  word: apply
  partOfSpeech: verb
  definition: To ask formally for a job or a place.
  examples:
    - |-
      That job looks perfect for you.
      I've already applied.
    - She applied to five colleges.
  translations: {zh: 申请, hi: आवेदन करना, es: solicitar, ar: يتقدّم بطلب, ko: 지원하다}
- key: appointment-noun
  word: appointment
  partOfSpeech: noun
  definition: An agreed time to see someone.
  examples:
    - |-
      Can I see the dentist today?
      Do you have an appointment?
    - My appointment is at ten.
  translations: {zh: 预约, hi: मिलने का समय, es: cita, ar: موعد, ko: 예약}
- key: appreciate-verb
  word: appreciate
  partOfSpeech: verb
  definition: To be thankful for something.
  examples:
    - |-
      I've saved you a seat.
      Thanks, I appreciate it.
    - We appreciate your patience.
  translations: {zh: 感谢, hi: कद्र करना, es: agradecer, ar: يقدّر, ko: 고맙게 여기다}
- key: apprentice-noun
  word: apprentice
  partOfSpeech: noun
  definition: A person who learns a skill by working with an expert.
  translations: {zh: 学徒, hi: प्रशिक्षु, es: aprendiz, ar: متدرّب, ko: 견습생}
- key: approbation-noun
  word: approbation
  partOfSpeech: noun
  definition: Approval.
  examples:
    - |-
      Why does he work so hard?
      He wants his father's approbation.
    - The plan met with general approbation.
  translations: {zh: 赞许, hi: अनुमोदन, es: aprobación, ar: استحسان, ko: 승인}
- key: aquatic-adjective
  word: aquatic
  partOfSpeech: adjective
  definition: Living or growing in water.
  examples:
    - |-
      What are you buying for the pond?
      A few aquatic plants.
    - Dragonflies begin life as aquatic larvae.
  translations: {zh: 水生的, hi: जलीय, es: acuático, ar: مائي, ko: 수생의}
- key: arbitrary-adjective
  word: arbitrary
  partOfSpeech: adjective
  definition: Chosen without a reason.
  examples:
    - |-
      Why is the limit twelve pages?
      It's fairly arbitrary.
    - The border follows an arbitrary line.
  translations: {zh: 任意的, hi: मनमाना, es: arbitrario, ar: اعتباطي, ko: 임의의}
- key: arduous-adjective
  word: arduous
  partOfSpeech: adjective
  definition: Needing great effort.
  examples:
    - |-
      How was the climb?
      Long and arduous.
    - Copying books by hand was arduous work.
  translations: {zh: 艰巨的, hi: श्रमसाध्य, es: arduo, ar: شاق, ko: 고된}
- key: arid-adjective
  word: arid
  partOfSpeech: adjective
  definition: Very dry, with little rain.
  examples:
    - |-
      Can anything grow there?
      Not much. It's an arid region.
    - Arid air preserved the ancient cloth.
  translations: {zh: 干旱的, hi: शुष्क, es: árido, ar: قاحل, ko: 건조한}
- key: aroma-noun
  word: aroma
  partOfSpeech: noun
  definition: A strong, pleasant smell.
  translations: {zh: 香气, hi: सुगंध, es: aroma, ar: رائحة زكية, ko: 향기}
- key: arrange-verb
  word: arrange
  partOfSpeech: verb
  definition: To plan and prepare something.
  examples:
    - |-
      How will we get there?
      I've arranged a ride.
    - They arranged a tour for new students.
  translations: {zh: 安排, hi: व्यवस्था करना, es: organizar, ar: يرتّب, ko: 마련하다}
- key: artifact-noun
  word: artifact
  partOfSpeech: noun
  definition: An object that people made long ago.
  examples:
    - |-
      Did they find anything in the field?
      A few artifacts, mostly tools.
    - Each artifact is cleaned and numbered.
  translations: {zh: 文物, hi: पुरावशेष, es: objeto arqueológico, ar: قطعة أثرية, ko: 유물}
- key: ascetic-adjective
  word: ascetic
  partOfSpeech: adjective
  definition: Living without pleasures, by choice.
  examples:
    - |-
      She owns one bowl and one coat?
      Yes, she leads an ascetic life.
    - The monks follow an ascetic routine.
  translations: {zh: 苦行的, hi: तपस्वी, es: ascético, ar: زاهد, ko: 고행의}
- key: assemble-verb
  word: assemble
  partOfSpeech: verb
  definition: To put parts together.
  examples:
    - |-
      Is the bookcase ready?
      No, I still have to assemble it.
    - Robots assemble the doors.
  translations: {zh: 组装, hi: जोड़ना, es: montar, ar: يجمّع, ko: 조립하다}
- key: assert-verb
  word: assert
  partOfSpeech: verb
  definition: To say firmly that something is true.
  examples:
    - |-
      Does the author prove it?
      No, she only asserts it.
    - He asserted that the figures were wrong.
  translations: {zh: 断言, hi: दावा करना, es: afirmar, ar: يؤكّد, ko: 주장하다}
- key: asset-noun
  word: asset
  partOfSpeech: noun
  definition: Something valuable that a person or company owns.
  examples:
    - |-
      Does the company own much?
      Its main asset is this building.
    - They sold their assets to pay the debt.
  translations: {zh: 资产, hi: परिसंपत्ति, es: activo, ar: أصل مالي, ko: 자산}
- key: assiduous-adjective
  word: assiduous
  partOfSpeech: adjective
  ipa: əˈsɪdʒuəs
  definition: Working with steady care.
  examples:
    - |-
      How did she learn so fast?
      By assiduous practice.
    - He was an assiduous collector of facts.
  translations: {zh: 勤勉的, hi: परिश्रमी, es: asiduo, ar: دؤوب, ko: 근면한}
- key: assignment-noun
  word: assignment
  partOfSpeech: noun
  definition: A piece of work that a student is given.
  examples:
    - |-
      Can you come out tonight?
      No, I have an assignment to finish.
    - Each assignment is worth ten percent.
  translations: {zh: 作业, hi: नियत कार्य, es: tarea, ar: واجب, ko: 과제}
- key: assuage-verb
  word: assuage
  partOfSpeech: verb
  definition: To make an unpleasant feeling weaker.
  examples:
    - |-
      Why did he send flowers?
      To assuage his guilt.
    - Nothing could assuage her grief.
  translations: {zh: 缓和, hi: शांत करना, es: aliviar, ar: يهدّئ, ko: 달래다}
- key: assumption-noun
  word: assumption
  partOfSpeech: noun
  definition: Something you accept as true without proof.
  examples:
    - |-
      I thought everyone had a laptop.
      That's a risky assumption.
    - The plan rests on the assumption that prices will fall.
  translations: {zh: 假定, hi: मान्यता, es: suposición, ar: افتراض, ko: 가정}
- key: astute-adjective
  word: astute
  partOfSpeech: adjective
  definition: Quick to understand a situation and use it.
  examples:
    - |-
      She sold just before prices fell.
      That was astute.
    - An astute reader will notice the clue.
  translations: {zh: 精明的, hi: चतुर, es: astuto, ar: فطن, ko: 예리한}
- key: atmosphere-noun
  word: atmosphere
  partOfSpeech: noun
  definition: The gases that surround a planet.
  examples:
    - |-
      Why is the sky black on the moon?
      It has almost no atmosphere.
    - Most meteors burn up in the atmosphere.
  translations: {zh: 大气层, hi: वायुमंडल, es: atmósfera, ar: غلاف جوي, ko: 대기}
- key: attend-verb
  word: attend
  partOfSpeech: verb
  definition: To go to an event, a class or a school.
  examples:
    - |-
      Will you attend the ceremony?
      Yes, and my parents are coming too.
    - Students must attend every lab session.
  translations: {zh: 出席, hi: उपस्थित होना, es: asistir a, ar: يحضر, ko: 참석하다}
- key: attendance-noun
  word: attendance
  partOfSpeech: noun
  definition: Being present at a class or event.
  examples:
    - |-
      Does it matter if I miss a class?
      Yes, attendance is part of the grade.
    - Attendance was low because of the snow.
  translations: {zh: 出勤, hi: उपस्थिति, es: asistencia, ar: حضور, ko: 출석}
- key: attitude-noun
  word: attitude
  partOfSpeech: noun
  definition: The way you think and feel about something.
  examples:
    - |-
      Why did they hire him?
      He has a great attitude.
    - Attitudes toward smoking have changed.
  translations: {zh: 态度, hi: रवैया, es: actitud, ar: موقف, ko: 태도}
- key: attribute-verb
  word: attribute
  partOfSpeech: verb
  definition: To say that something has a certain cause.
  translations: {zh: 归因于, hi: कारण मानना, es: atribuir, ar: يعزو, ko: 원인으로 돌리다}
- key: audacious-adjective
  word: audacious
  partOfSpeech: adjective
  definition: Willing to take bold risks.
  examples:
    - |-
      They plan to row across the ocean.
      What an audacious idea!
    - The audacious design shocked the judges.
  translations: {zh: 大胆的, hi: दुस्साहसी, es: audaz, ar: جريء, ko: 대담한}
- key: augment-verb
  word: augment
  partOfSpeech: verb
  definition: To increase by adding something.
  examples:
    - |-
      Why do you tutor on weekends?
      To augment my income.
    - Wells augment the city's water supply.
  translations: {zh: 增加, hi: बढ़ाना, es: aumentar, ar: يزيد, ko: 늘리다}
- key: austere-adjective
  word: austere
  partOfSpeech: adjective
  definition: Plain, with no comfort or decoration.
  examples:
    - |-
      Is the monastery comfortable?
      No, the rooms are austere.
    - She favors an austere style.
  translations: {zh: 简朴的, hi: सादा, es: austero, ar: متقشّف, ko: 꾸밈없는}
- key: authentic-adjective
  word: authentic
  partOfSpeech: adjective
  definition: Real or true, and not a copy.
  examples:
    - |-
      Is the signature authentic?
      The museum thinks so.
    - They play on authentic instruments from the period.
  translations: {zh: 真实的；真品的, hi: प्रामाणिक, es: auténtico, ar: أصيل, ko: 진짜의}
- key: authority-noun
  word: authority
  partOfSpeech: noun
  definition: The official power to make decisions.
  examples:
    - |-
      Can you give me a refund?
      Sorry, I don't have the authority.
    - The court has the authority to stop the project.
  translations: {zh: 权力, hi: अधिकार, es: autoridad, ar: سلطة, ko: 권한}
- key: automate-verb
  word: automate
  partOfSpeech: verb
  definition: To make machines do a job that people did.
  examples:
    - |-
      Do you still send the bills by hand?
      No, we automated that.
    - The port has automated its cranes.
  translations: {zh: 使自动化, hi: स्वचालित करना, es: automatizar, ar: يؤتمت, ko: 자동화하다}
- key: available-adjective
  word: available
  partOfSpeech: adjective
  definition: Free to meet, or ready to be used.
  examples:
    - |-
      Are you available on Monday?
      Only in the morning.
    - No seats were available.
  translations: {zh: 有空的；可用的, hi: उपलब्ध, es: disponible, ar: متاح, ko: "시간이 되는, 이용 가능한"}
- key: avarice-noun
  word: avarice
  partOfSpeech: noun
  definition: Extreme desire for money.
  examples:
    - |-
      He was already rich. Why steal?
      Pure avarice.
    - The play is a warning against avarice.
  translations: {zh: 贪婪, hi: लोभ, es: avaricia, ar: جشع, ko: 탐욕}
- key: awkward-adjective
  word: awkward
  partOfSpeech: adjective
  definition: Making you feel embarrassed.
  examples:
    - |-
      I called him by the wrong name.
      Oh, that's awkward.
    - There was an awkward silence.
  translations: {zh: 尴尬的, hi: असहज, es: incómodo, ar: محرج, ko: 어색한}
