- key: magnanimous-adjective
  word: magnanimous
  partOfSpeech: adjective
  definition: Generous toward a rival or someone weaker.
  examples:
    - |-
      She praised the man who insulted her.
      How magnanimous!
    - The general was magnanimous in victory.
  translations: {zh: 宽宏大量的, hi: उदारहृदय, es: magnánimo, ar: شهم, ko: 도량이 넓은}
- key: magnify-verb
  word: magnify
  partOfSpeech: verb
  definition: To make something look larger.
  examples:
    - |-
      How strong is this microscope?
      It magnifies things four hundred times.
    - A drop of water can magnify print.
  translations: {zh: 放大, hi: आवर्धित करना, es: ampliar, ar: يكبّر, ko: 확대하다}
- key: maintain-verb
  word: maintain
  partOfSpeech: verb
  definition: To keep something in good condition.
  examples:
    - |-
      Your old bike runs so well.
      I maintain it carefully.
    - Bridges are costly to maintain.
  translations: {zh: 维护, hi: रखरखाव करना, es: mantener, ar: يصون, ko: 유지 관리하다}
- key: make-it-phrase
  word: make it
  partOfSpeech: phrase
  definition: To manage to come to something.
  examples:
    - |-
      See you tonight?
      Sorry, I can't make it.
    - We made it just in time.
  translations: {zh: 赶得上, hi: पहुँच पाना, es: poder ir, ar: يتمكّن من الحضور, ko: 참석하다}
- key: make-sense-phrase
  word: make sense
  partOfSpeech: phrase
  definition: To be clear or reasonable.
  examples:
    - |-
      Does that make sense?
      Yes, now I understand.
    - It makes sense to share a taxi.
  translations: {zh: 讲得通, hi: समझ में आना, es: tener sentido, ar: يبدو منطقيًا, ko: 말이 되다}
- key: malfunction-noun
  word: malfunction
  partOfSpeech: noun
  definition: A failure to work correctly.
  examples:
    - |-
      Why did the alarm go off?
      It was just a malfunction.
    - A malfunction delayed the launch.
  translations: {zh: 故障, hi: खराबी, es: avería, ar: عطل, ko: 오작동}
- key: malleable-adjective
  word: malleable
  partOfSpeech: adjective
  definition: Easily changed or shaped.
  translations: {zh: 可塑的, hi: आसानी से ढलने वाला, es: maleable, ar: طيّع, ko: 변하기 쉬운}
- key: mandatory-adjective
  word: mandatory
  partOfSpeech: adjective
  definition: Required by a rule.
  examples:
    - |-
      Can I skip the safety talk?
      No, it's mandatory.
    - Health insurance is mandatory for all students.
  translations: {zh: 强制的, hi: अनिवार्य, es: obligatorio, ar: إلزامي, ko: 의무적인}
- key: manifest-adjective
  word: manifest
  partOfSpeech: adjective
  definition: Clear for anyone to see.
  examples:
    - |-
      Was she pleased?
      Her relief was manifest.
    - The policy was a manifest failure.
  translations: {zh: 显而易见的, hi: प्रकट, es: manifiesto, ar: بيّن, ko: 분명한}
- key: manufacture-verb
  word: manufacture
  partOfSpeech: verb
  definition: To make goods in large numbers with machines.
  examples:
    - |-
      What does that factory manufacture?
      Parts for trains.
    - The phones are manufactured in three countries.
  translations: {zh: 制造, hi: निर्माण करना, es: fabricar, ar: يصنّع, ko: 제조하다}
- key: marsh-noun
  word: marsh
  partOfSpeech: noun
  definition: An area of low, wet ground.
  translations: {zh: 沼泽, hi: दलदल, es: marisma, ar: مستنقع, ko: 습지}
- key: masonry-noun
  word: masonry
  partOfSpeech: noun
  definition: The stone parts of a building.
  translations: {zh: 砖石结构, hi: चिनाई, es: mampostería, ar: بناء حجري, ko: 석조 구조}
- key: masterpiece-noun
  word: masterpiece
  partOfSpeech: noun
  definition: An artist's best work, or a very great work.
  examples:
    - |-
      Which of her novels should I read?
      The last one is her masterpiece.
    - The temple is a masterpiece of design.
  translations: {zh: 杰作, hi: उत्कृष्ट कृति, es: obra maestra, ar: تحفة, ko: 걸작}
- key: meager-adjective
  word: meager
  partOfSpeech: adjective
  definition: Too small in amount.
  examples:
    - |-
      Can you live on that grant?
      Barely. It's meager.
    - They shared a meager meal.
  translations: {zh: 贫乏的；微薄的, hi: अत्यल्प, es: exiguo, ar: زهيد, ko: 빈약한}
- key: meander-verb
  word: meander
  partOfSpeech: verb
  definition: To move along with many turns.
  translations: {zh: 蜿蜒而行, hi: टेढ़े-मेढ़े चलना, es: serpentear, ar: يتعرّج, ko: 구불구불 나아가다}
- key: mechanism-noun
  word: mechanism
  partOfSpeech: noun
  definition: A set of parts or steps that makes something work.
  examples:
    - |-
      Why has the clock stopped?
      There's dust in the mechanism.
    - A simple mechanism locks the wheel.
  translations: {zh: 机制, hi: तंत्र, es: mecanismo, ar: آلية, ko: 작동 원리}
- key: mendacious-adjective
  word: mendacious
  partOfSpeech: adjective
  definition: Telling lies.
  examples:
    - |-
      Was the report just careless?
      No, it was mendacious.
    - The mendacious official was finally exposed.
  translations: {zh: 撒谎的, hi: झूठा, es: mendaz, ar: كاذب, ko: 거짓말하는}
- key: mention-verb
  word: mention
  partOfSpeech: verb
  definition: To say something briefly.
  examples:
    - |-
      Did she mention the party?
      No, not a word.
    - He mentioned that he plays the drums.
  translations: {zh: 提到, hi: ज़िक्र करना, es: mencionar, ar: يذكر, ko: 언급하다}
- key: merchandise-noun
  word: merchandise
  partOfSpeech: noun
  definition: Goods that are for sale.
  translations: {zh: 商品, hi: माल, es: mercancía, ar: بضائع, ko: 상품}
- key: messy-adjective
  word: messy
  partOfSpeech: adjective
  definition: Untidy.
  examples:
    - |-
      Can I come in?
      Sure, but it's messy.
    - He is a good cook but a messy one.
  translations: {zh: 凌乱的, hi: अस्त-व्यस्त, es: desordenado, ar: فوضوي, ko: 지저분한}
- key: metabolism-noun
  word: metabolism
  partOfSpeech: noun
  definition: The way a body turns food into energy.
  examples:
    - |-
      Why do hummingbirds eat all day?
      They have a very fast metabolism.
    - A bear's metabolism slows in winter.
  translations: {zh: 新陈代谢, hi: चयापचय, es: metabolismo, ar: أيض, ko: 신진대사}
- key: metamorphosis-noun
  word: metamorphosis
  partOfSpeech: noun
  definition: A complete change in an animal's form.
  translations: {zh: 变态发育, hi: कायांतरण, es: metamorfosis, ar: تحوّل, ko: 변태}
- key: meticulous-adjective
  word: meticulous
  partOfSpeech: adjective
  definition: Very careful about details.
  examples:
    - |-
      Did the auditor find any errors?
      None. Our bookkeeper is meticulous.
    - He kept meticulous notes.
  translations: {zh: 一丝不苟的, hi: अति सावधान, es: meticuloso, ar: شديد الدقة, ko: 꼼꼼한}
- key: migrate-verb
  word: migrate
  partOfSpeech: verb
  definition: To move to another region, often with the seasons.
  examples:
    - |-
      Where have the swallows gone?
      They migrate south every autumn.
    - Some butterflies migrate thousands of miles.
  translations: {zh: 迁徙, hi: प्रवास करना, es: migrar, ar: يهاجر, ko: 이동하다}
- key: mineral-noun
  word: mineral
  partOfSpeech: noun
  ipa: ˈmɪnərəl
  definition: A natural solid substance found in rocks.
  examples:
    - |-
      What makes this rock sparkle?
      A mineral called mica.
    - Quartz is a very common mineral.
  translations: {zh: 矿物, hi: खनिज, es: mineral, ar: معدن, ko: 광물}
- key: minority-noun
  word: minority
  partOfSpeech: noun
  definition: The smaller part of a group.
  examples:
    - |-
      Did many people object?
      Only a small minority.
    - The language is spoken by a minority.
  translations: {zh: 少数, hi: अल्पसंख्यक, es: minoría, ar: أقلية, ko: 소수}
- key: mitigate-verb
  word: mitigate
  partOfSpeech: verb
  definition: To make something less harmful.
  examples:
    - |-
      Can we stop the floods?
      No, but we can mitigate the damage.
    - Shade trees mitigate summer heat.
  translations: {zh: 减轻, hi: असर घटाना, es: mitigar, ar: يحدّ من, ko: 경감하다}
- key: moderate-adjective
  word: moderate
  partOfSpeech: adjective
  definition: Neither very large nor very small.
  examples:
    - |-
      Is it a hard walk?
      No, it's moderate.
    - Moderate exercise is good for the heart.
  translations: {zh: 适度的, hi: मध्यम, es: moderado, ar: معتدل, ko: 적당한}
- key: modicum-noun
  word: modicum
  partOfSpeech: noun
  definition: A small amount.
  examples:
    - |-
      Is the recipe hard?
      It takes only a modicum of skill.
    - He showed a modicum of respect.
  translations: {zh: 一点点, hi: थोड़ी मात्रा, es: pizca, ar: قدر يسير, ko: 약간}
- key: modify-verb
  word: modify
  partOfSpeech: verb
  definition: To change something slightly.
  examples:
    - |-
      Can he drive with one hand?
      Yes, they modified the car.
    - We modified the design to save weight.
  translations: {zh: 修改, hi: संशोधित करना, es: modificar, ar: يعدّل, ko: 수정하다}
- key: molecule-noun
  word: molecule
  partOfSpeech: noun
  definition: A group of atoms that are joined together.
  examples:
    - |-
      What's this model with three balls?
      It's a water molecule.
    - Molecules move faster when they are heated.
  translations: {zh: 分子, hi: अणु, es: molécula, ar: جزيء, ko: 분자}
- key: mollify-verb
  word: mollify
  partOfSpeech: verb
  definition: To make someone less angry.
  examples:
    - |-
      Is the customer still shouting?
      No, a refund mollified him.
    - The apology failed to mollify her.
  translations: {zh: 安抚, hi: मनाना, es: apaciguar, ar: يسترضي, ko: 진정시키다}
- key: molten-adjective
  word: molten
  partOfSpeech: adjective
  definition: Turned to liquid by great heat.
  examples:
    - |-
      What exactly is lava?
      It's molten rock.
    - Workers poured molten iron into the mold.
  translations: {zh: 熔化的, hi: पिघला हुआ, es: fundido, ar: منصهر, ko: 녹은}
- key: monopoly-noun
  word: monopoly
  partOfSpeech: noun
  definition: Complete control of a market by one seller.
  examples:
    - |-
      Why is the ferry so expensive?
      The company has a monopoly.
    - The new law ended the state's monopoly on mail.
  translations: {zh: 垄断, hi: एकाधिकार, es: monopolio, ar: احتكار, ko: 독점}
- key: monument-noun
  word: monument
  partOfSpeech: noun
  definition: A structure built to honor a person or event.
  examples:
    - |-
      What's that tall column?
      A monument to the city's sailors.
    - The monument took forty years to build.
  translations: {zh: 纪念碑, hi: स्मारक, es: monumento, ar: نصب تذكاري, ko: 기념비}
- key: moribund-adjective
  word: moribund
  partOfSpeech: adjective
  definition: Close to ending or dying.
  examples:
    - |-
      Does the club still meet?
      Rarely. It's moribund.
    - Tourism revived the moribund port.
  translations: {zh: 垂死的, hi: मरणासन्न, es: moribundo, ar: محتضر, ko: 소멸 직전의}
- key: morose-adjective
  word: morose
  partOfSpeech: adjective
  definition: Unhappy and unwilling to talk.
  examples:
    - |-
      What's wrong with him?
      He's been morose since the match.
    - She sat in morose silence.
  translations: {zh: 阴郁的, hi: उदास, es: taciturno, ar: كئيب, ko: 시무룩한}
- key: mortar-noun
  word: mortar
  partOfSpeech: noun
  definition: A mixture that holds stones or bricks together.
  translations: {zh: 砂浆, hi: गारा, es: argamasa, ar: مِلاط, ko: 모르타르}
- key: motivate-verb
  word: motivate
  partOfSpeech: verb
  definition: To make someone want to do something.
  examples:
    - |-
      How do you keep studying?
      The thought of traveling motivates me.
    - Praise can motivate more than money.
  translations: {zh: 激励, hi: प्रेरित करना, es: motivar, ar: يحفّز, ko: 동기를 부여하다}
- key: move-in-phrase
  word: move in
  partOfSpeech: phrase
  definition: To start living in a new home.
  examples:
    - |-
      When can I move in?
      On the first of June.
    - New neighbors moved in yesterday.
  translations: {zh: 搬入, hi: रहने आना, es: instalarse, ar: ينتقل للسكن, ko: 입주하다}
- key: mundane-adjective
  word: mundane
  partOfSpeech: adjective
  ipa: mʌnˈdeɪn
  definition: Ordinary and dull.
  examples:
    - |-
      Is a detective's job exciting?
      Most of it is mundane.
    - They talked of mundane things like bills.
  translations: {zh: 平淡无奇的, hi: नीरस, es: rutinario, ar: اعتيادي, ko: 평범한}
- key: munificent-adjective
  word: munificent
  partOfSpeech: adjective
  ipa: mjuːˈnɪfəsənt
  definition: Extremely generous.
  examples:
    - |-
      Who paid for the library?
      One munificent donor.
    - The museum received a munificent gift.
  translations: {zh: 慷慨的, hi: दानशील, es: muy generoso, ar: سخي, ko: 아낌없이 주는}
- key: mutation-noun
  word: mutation
  partOfSpeech: noun
  definition: A change in a gene.
  translations: {zh: 突变, hi: उत्परिवर्तन, es: mutación, ar: طفرة, ko: 돌연변이}
- key: mutual-adjective
  word: mutual
  partOfSpeech: adjective
  definition: Shared by two people or groups.
  examples:
    - |-
      How did you two meet?
      Through a mutual friend.
    - The agreement is to their mutual benefit.
  translations: {zh: 相互的, hi: पारस्परिक, es: mutuo, ar: متبادل, ko: 상호 간의}
