- key: baffled-adjective
  word: baffled
  partOfSpeech: adjective
  definition: Completely unable to understand.
  translations: {zh: 困惑的, hi: चकराया हुआ, es: desconcertado, ar: حائر, ko: 어리둥절한}
- key: barb-noun
  word: barb
  partOfSpeech: noun
  definition: A short, sharp point on a wire or hook.
  translations: {zh: 倒刺, hi: काँटा, es: púa, ar: شوكة, ko: 가시}
- key: bargain-noun
  word: bargain
  partOfSpeech: noun
  definition: Something that costs much less than usual.
  examples:
    - |-
      This coat was only fifteen dollars.
      What a bargain!
    - You can find bargains at the market.
  translations: {zh: 便宜货, hi: सस्ता सौदा, es: ganga, ar: صفقة رابحة, ko: 싸게 산 물건}
- key: barren-adjective
  word: barren
  partOfSpeech: adjective
  definition: With few or no plants.
  translations: {zh: 贫瘠的, hi: बंजर, es: yermo, ar: قاحل, ko: 척박한}
- key: basin-noun
  word: basin
  partOfSpeech: noun
  definition: A low area of land that water drains into.
  examples:
    - |-
      Where does all this rain go?
      Into the river basin below us.
    - The Amazon basin covers several countries.
  translations: {zh: 流域, hi: द्रोणी, es: cuenca, ar: حوض, ko: 유역}
- key: belie-verb
  word: belie
  partOfSpeech: verb
  definition: To give a false impression of something.
  examples:
    - |-
      She looks so calm.
      Her face belies her nerves.
    - The plain cover belies an exciting story.
  translations: {zh: 掩盖, hi: झुठलाना, es: ocultar, ar: يعطي انطباعًا مخالفًا, ko: 실제와 다르게 보이게 하다}
- key: belligerent-adjective
  word: belligerent
  partOfSpeech: adjective
  definition: Eager to fight or argue.
  examples:
    - |-
      Why did they call security?
      A customer became belligerent.
    - His belligerent tone ended the talks.
  translations: {zh: 好斗的, hi: झगड़ालू, es: beligerante, ar: عدواني, ko: 호전적인}
- key: bereft-adjective
  word: bereft
  partOfSpeech: adjective
  definition: Completely without something.
  examples:
    - |-
      What did the committee suggest?
      Nothing. It's bereft of ideas.
    - The hills are bereft of trees.
  translations: {zh: 丧失的, hi: वंचित, es: desprovisto, ar: محروم, ko: 상실한}
- key: bewildering-adjective
  word: bewildering
  partOfSpeech: adjective
  definition: Very confusing.
  translations: {zh: 令人困惑的, hi: उलझन में डालने वाला, es: desconcertante, ar: محيّر, ko: 어리둥절하게 하는}
- key: bias-noun
  word: bias
  partOfSpeech: noun
  definition: An unfair influence that pushes a judgment in one direction.
  examples:
    - |-
      Why are the names hidden on the essays?
      It reduces bias in grading.
    - Asking only friends introduces bias into a survey.
  translations: {zh: 偏见, hi: पूर्वाग्रह, es: sesgo, ar: تحيّز, ko: 편향}
- key: bland-adjective
  word: bland
  partOfSpeech: adjective
  definition: Having little taste.
  examples:
    - |-
      How's the cafeteria food?
      A bit bland.
    - The sauce is bland without garlic.
  translations: {zh: 淡而无味的, hi: फीका, es: soso, ar: بلا نكهة, ko: 싱거운}
- key: blizzard-noun
  word: blizzard
  partOfSpeech: noun
  definition: A snowstorm with strong winds.
  translations: {zh: 暴风雪, hi: बर्फ़ीला तूफ़ान, es: ventisca, ar: عاصفة ثلجية, ko: 눈보라}
- key: board-verb
  word: board
  partOfSpeech: verb
  definition: To get on a plane, train or ship.
  examples:
    - |-
      When do we board?
      In twenty minutes.
    - Families may board first.
  translations: {zh: 登机, hi: सवार होना, es: embarcar, ar: يصعد إلى, ko: 탑승하다}
- key: bolster-verb
  word: bolster
  partOfSpeech: verb
  definition: To support or strengthen.
  examples:
    - |-
      Why add another example?
      It bolsters your case.
    - The win bolstered the team's confidence.
  translations: {zh: 加强, hi: मज़बूत करना, es: reforzar, ar: يدعم, ko: 북돋우다}
- key: bombastic-adjective
  word: bombastic
  partOfSpeech: adjective
  definition: Sounding grand but saying little.
  examples:
    - |-
      What did you think of his speech?
      Loud and bombastic.
    - The bombastic preface promises too much.
  translations: {zh: 浮夸的, hi: आडंबरपूर्ण, es: grandilocuente, ar: طنّان, ko: 과장된}
- key: borrow-verb
  word: borrow
  partOfSpeech: verb
  definition: To take something that you will give back.
  examples:
    - |-
      Can I borrow your iron?
      Sure, it's in the closet.
    - I borrowed a ladder from next door.
  translations: {zh: 借用, hi: उधार लेना, es: pedir prestado, ar: يستعير, ko: 빌리다}
- key: boulder-noun
  word: boulder
  partOfSpeech: noun
  definition: A very large, rounded rock.
  translations: {zh: 巨石, hi: शिलाखंड, es: peñasco, ar: صخرة ضخمة, ko: 큰 바위}
- key: braid-verb
  word: braid
  partOfSpeech: verb
  definition: To weave three or more strands together.
  translations: {zh: 编成辫状, hi: गूँथना, es: trenzar, ar: يضفر, ko: 땋다}
- key: break-the-ice-phrase
  word: break the ice
  partOfSpeech: phrase
  definition: To help strangers relax with each other.
  examples:
    - |-
      Nobody is talking.
      A game might break the ice.
    - He told a joke to break the ice.
  translations: {zh: 打破冷场, hi: झिझक दूर करना, es: romper el hielo, ar: يكسر الجمود, ko: 서먹함을 깨다}
- key: breakthrough-noun
  word: breakthrough
  partOfSpeech: noun
  definition: An important discovery after much effort.
  examples:
    - |-
      Why is the whole lab celebrating?
      They've had a breakthrough.
    - Cheap steel was a major breakthrough.
  translations: {zh: 突破, hi: बड़ी सफलता, es: gran avance, ar: إنجاز كبير, ko: 획기적 발전}
- key: brevity-noun
  word: brevity
  partOfSpeech: noun
  definition: The quality of being short in time or words.
  translations: {zh: 简短, hi: संक्षिप्तता, es: brevedad, ar: إيجاز, ko: 간결함}
- key: brine-noun
  word: brine
  partOfSpeech: noun
  definition: Very salty water.
  translations: {zh: 卤水, hi: खारा पानी, es: salmuera, ar: محلول ملحي, ko: 소금물}
- key: bristle-noun
  word: bristle
  partOfSpeech: noun
  definition: A short, stiff hair.
  translations: {zh: 鬃毛, hi: कड़ा बाल, es: cerda, ar: شعرة خشنة, ko: 뻣뻣한 털}
- key: bruise-noun
  word: bruise
  partOfSpeech: noun
  definition: A dark mark on the skin after a knock.
  translations: {zh: 瘀伤, hi: चोट का नील, es: moretón, ar: كدمة, ko: 멍}
- key: budget-noun
  word: budget
  partOfSpeech: noun
  definition: The amount of money that you plan to spend.
  examples:
    - |-
      What's your budget?
      About three hundred.
    - I live on a tight budget.
  translations: {zh: 预算, hi: बजट, es: presupuesto, ar: ميزانية, ko: 예산}
- key: buoyancy-noun
  word: buoyancy
  partOfSpeech: noun
  definition: The ability to float.
  translations: {zh: 浮力, hi: उत्प्लावकता, es: flotabilidad, ar: الطفو, ko: 부력}
- key: burgeon-verb
  word: burgeon
  partOfSpeech: verb
  definition: To grow quickly.
  examples:
    - |-
      Is the town still small?
      No, it has burgeoned.
    - Trade burgeoned after the canal opened.
  translations: {zh: 迅速发展, hi: तेज़ी से बढ़ना, es: crecer rápidamente, ar: يتنامى, ko: 급성장하다}
- key: by-the-way-phrase
  word: by the way
  partOfSpeech: phrase
  definition: Words that introduce a new subject.
  examples:
    - |-
      By the way, I'm Sam.
      Nice to meet you, Sam.
    - By the way, the office closes early today.
  translations: {zh: 顺便说一下, hi: वैसे, es: por cierto, ar: بالمناسبة, ko: 그런데}
