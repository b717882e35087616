- key: sag-verb
  word: sag
  partOfSpeech: verb
  definition: To hang down loosely in the middle.
  translations: {zh: 下垂, hi: झोल खाना, es: combarse, ar: يرتخي, ko: 처지다}
- key: salary-noun
  word: salary
  partOfSpeech: noun
  definition: The money that you earn each month or year.
  examples:
    - |-
      Is the salary good?
      It's enough to live on.
    - Her salary is paid on the first.
  translations: {zh: 薪水, hi: वेतन, es: sueldo, ar: راتب, ko: 급여}
- key: sample-noun
  word: sample
  partOfSpeech: noun
  definition: A small part that is studied to learn about the whole.
  examples:
    - |-
      Can we trust a poll of twelve people?
      No, the sample is too small.
    - They sent a soil sample to the laboratory.
  translations: {zh: 样本, hi: नमूना, es: muestra, ar: عيّنة, ko: 표본}
- key: sanguine-adjective
  word: sanguine
  partOfSpeech: adjective
  definition: Hopeful, especially in a difficult situation.
  examples:
    - |-
      Is she worried about the vote?
      No, she's quite sanguine.
    - Economists are less sanguine about next year.
  translations: {zh: 乐观的, hi: आशावादी, es: optimista, ar: متفائل, ko: 낙관적인}
- key: saturated-adjective
  word: saturated
  partOfSpeech: adjective
  definition: Holding as much water as possible.
  translations: {zh: 浸透的, hi: संतृप्त, es: saturado, ar: مشبع, ko: 포화된}
- key: save-up-phrase
  word: save up
  partOfSpeech: phrase
  definition: To keep money until you have enough for something.
  examples:
    - |-
      Why aren't you eating out?
      I'm saving up for a camera.
    - It took a year to save up for the trip.
  translations: {zh: 攒钱, hi: पैसे जोड़ना, es: ahorrar, ar: يدّخر, ko: 돈을 모으다}
- key: scarce-adjective
  word: scarce
  partOfSpeech: adjective
  definition: Hard to find because there is very little of it.
  examples:
    - |-
      Did you find a room near campus?
      Not yet. Cheap rooms are scarce.
    - Water becomes scarce by the end of the dry season.
  translations: {zh: 稀缺的, hi: दुर्लभ, es: escaso, ar: شحيح, ko: 부족한}
- key: scarlet-adjective
  word: scarlet
  partOfSpeech: adjective
  definition: Bright red.
  translations: {zh: 鲜红的, hi: सुर्ख़, es: escarlata, ar: قرمزي, ko: 진홍색의}
- key: schedule-noun
  word: schedule
  partOfSpeech: noun
  ipa: ˈskedʒuːl
  definition: A plan of when things will happen.
  examples:
    - |-
      Can you fit me in?
      Let me check my schedule.
    - The train is behind schedule.
  translations: {zh: 日程, hi: समय-सारणी, es: horario, ar: جدول, ko: 일정}
- key: scholarship-noun
  word: scholarship
  partOfSpeech: noun
  definition: Money that is given to help a student pay for study.
  examples:
    - |-
      How can you afford that school?
      I won a scholarship.
    - The scholarship covers books and housing.
  translations: {zh: 奖学金, hi: छात्रवृत्ति, es: beca, ar: منحة دراسية, ko: 장학금}
- key: scorch-verb
  word: scorch
  partOfSpeech: verb
  definition: To burn the surface of something.
  translations: {zh: 烧焦, hi: झुलसाना, es: chamuscar, ar: يلفح, ko: 그을리다}
- key: scrupulous-adjective
  word: scrupulous
  partOfSpeech: adjective
  definition: Very careful to be honest and exact.
  examples:
    - |-
      She returned the extra ten cents?
      She's scrupulous about money.
    - The judge was scrupulous in hearing both sides.
  translations: {zh: 严谨正直的, hi: कर्तव्यनिष्ठ, es: escrupuloso, ar: نزيه, ko: 양심적인}
- key: sculpture-noun
  word: sculpture
  partOfSpeech: noun
  definition: A work of art shaped from stone, wood or metal.
  examples:
    - |-
      Where shall we meet?
      By the bronze sculpture.
    - The sculpture was carved from one block.
  translations: {zh: 雕塑, hi: मूर्ति, es: escultura, ar: منحوتة, ko: 조각품}
- key: secondhand-adjective
  word: secondhand
  partOfSpeech: adjective
  definition: Already used by someone else.
  examples:
    - |-
      Is that bike new?
      No, it's secondhand.
    - Secondhand textbooks save a lot of money.
  translations: {zh: 二手的, hi: इस्तेमाल किया हुआ, es: de segunda mano, ar: مستعمل, ko: 중고의}
- key: sedentary-adjective
  word: sedentary
  partOfSpeech: adjective
  definition: Involving a lot of sitting.
  examples:
    - |-
      Why did you start running?
      My job is so sedentary.
    - A sedentary life weakens the heart.
  translations: {zh: 久坐的, hi: बैठे रहने वाला, es: sedentario, ar: قليل الحركة, ko: 주로 앉아서 하는}
- key: sediment-noun
  word: sediment
  partOfSpeech: noun
  definition: Sand and mud that settle at the bottom of water.
  examples:
    - |-
      Why is the river brown?
      It's carrying sediment from the hills.
    - Layers of sediment slowly turn into rock.
  translations: {zh: 沉积物, hi: तलछट, es: sedimento, ar: رواسب, ko: 퇴적물}
- key: semester-noun
  word: semester
  partOfSpeech: noun
  definition: One of the two main parts of a college year.
  examples:
    - |-
      When will you study abroad?
      Next semester.
    - The fall semester ends in December.
  translations: {zh: 学期, hi: सत्र, es: semestre, ar: فصل دراسي, ko: 학기}
- key: seminal-adjective
  word: seminal
  partOfSpeech: adjective
  definition: Strongly influencing later work.
  examples:
    - |-
      Why must we read this old paper?
      It's the seminal study in the field.
    - He played on a seminal jazz album.
  translations: {zh: 开创性的, hi: युगांतरकारी, es: muy influyente, ar: رائد, ko: 중대한 영향을 미친}
- key: seminar-noun
  word: seminar
  partOfSpeech: noun
  definition: A small class for discussion.
  examples:
    - |-
      Is it a big lecture?
      No, a seminar with ten people.
    - Read both articles before the seminar.
  translations: {zh: 研讨课, hi: संगोष्ठी, es: seminario, ar: حلقة دراسية, ko: 세미나}
- key: sensible-adjective
  word: sensible
  partOfSpeech: adjective
  definition: Practical and showing good judgment.
  examples:
    - |-
      I've made a copy of my passport.
      That's very sensible.
    - It is sensible to save a little money each month.
  translations: {zh: 明智的, hi: समझदार, es: sensato, ar: متعقّل, ko: 분별 있는}
- key: settle-in-phrase
  word: settle in
  partOfSpeech: phrase
  definition: To begin to feel at home in a new place.
  examples:
    - |-
      How's the new city?
      I'm slowly settling in.
    - Give yourself a month to settle in.
  translations: {zh: 安顿下来, hi: रच-बस जाना, es: adaptarse, ar: يستقر, ko: 자리를 잡다}
- key: settlement-noun
  word: settlement
  partOfSpeech: noun
  definition: A place where people have come to live.
  examples:
    - |-
      How old is this town?
      The first settlement dates from 1650.
    - The settlement had twenty houses and a well.
  translations: {zh: 定居点, hi: बस्ती, es: asentamiento, ar: مستوطنة, ko: 정착지}
- key: severe-adjective
  word: severe
  partOfSpeech: adjective
  definition: Very bad or serious.
  examples:
    - |-
      Why was the flight canceled?
      There's a severe storm coming.
    - A severe frost killed the young trees.
  translations: {zh: 严重的, hi: गंभीर, es: grave, ar: شديد, ko: 극심한}
- key: shatter-verb
  word: shatter
  partOfSpeech: verb
  definition: To break suddenly into pieces.
  translations: {zh: 碎裂, hi: चूर-चूर होना, es: hacerse pedazos, ar: يتحطّم, ko: 산산이 부서지다}
- key: shed-noun
  word: shed
  partOfSpeech: noun
  definition: A small building for storing things.
  translations: {zh: 棚屋, hi: छप्पर, es: cobertizo, ar: سقيفة, ko: 헛간}
- key: shift-noun
  word: shift
  partOfSpeech: noun
  definition: A change in position or opinion.
  examples:
    - |-
      Why are offices so empty?
      There's been a shift to working at home.
    - A shift in the wind saved the town.
  translations: {zh: 转变, hi: बदलाव, es: cambio, ar: تحوّل, ko: 변화}
- key: shipwright-noun
  word: shipwright
  partOfSpeech: noun
  ipa: ˈʃɪpˌraɪt
  definition: A person who builds or repairs ships.
  translations: {zh: 造船工, hi: जहाज़ बनाने वाला, es: carpintero de ribera, ar: بنّاء سفن, ko: 조선공}
- key: shortage-noun
  word: shortage
  partOfSpeech: noun
  definition: A situation in which there is not enough of something.
  examples:
    - |-
      Why is the wait so long?
      There's a shortage of nurses.
    - The storm caused a fuel shortage.
  translations: {zh: 短缺, hi: कमी, es: escasez, ar: نقص, ko: 부족}
- key: shortcut-noun
  word: shortcut
  partOfSpeech: noun
  definition: A quicker way to a place.
  examples:
    - |-
      We'll be late.
      I know a shortcut.
    - Take the shortcut through the park.
  translations: {zh: 近路, hi: छोटा रास्ता, es: atajo, ar: طريق مختصر, ko: 지름길}
- key: show-up-phrase
  word: show up
  partOfSpeech: phrase
  definition: To arrive where you are expected.
  examples:
    - |-
      How was the meeting?
      Only three people showed up.
    - He showed up an hour late.
  translations: {zh: 露面, hi: आ पहुँचना, es: aparecer, ar: يحضر, ko: 나타나다}
- key: shrivel-verb
  word: shrivel
  partOfSpeech: verb
  definition: To become smaller and wrinkled by drying.
  translations: {zh: 皱缩, hi: सिकुड़ना, es: arrugarse, ar: ينكمش, ko: 쪼그라들다}
- key: sign-up-phrase
  word: sign up
  partOfSpeech: phrase
  definition: To put your name on a list for something.
  examples:
    - |-
      How do I join the trip?
      Just sign up at the desk.
    - Forty people signed up for the class.
  translations: {zh: 报名, hi: नाम लिखवाना, es: apuntarse, ar: يسجّل, ko: 신청하다}
- key: significant-adjective
  word: significant
  partOfSpeech: adjective
  ipa: sɪɡˈnɪfɪkənt
  definition: Large or important enough to matter.
  examples:
    - |-
      Did the new timetable help?
      Yes, there was a significant improvement.
    - The two groups showed no significant difference.
  translations: {zh: 显著的, hi: महत्वपूर्ण, es: significativo, ar: ملحوظ, ko: 상당한}
- key: silhouette-noun
  word: silhouette
  partOfSpeech: noun
  definition: A dark shape seen against a light background.
  translations: {zh: 剪影, hi: छायाकृति, es: silueta, ar: صورة ظلّية, ko: 실루엣}
- key: simulate-verb
  word: simulate
  partOfSpeech: verb
  definition: To create conditions that copy real ones.
  examples:
    - |-
      How do pilots practice emergencies?
      A computer simulates them.
    - The tank simulates ocean waves.
  translations: {zh: 模拟, hi: अनुकरण करना, es: simular, ar: يحاكي, ko: 모의실험하다}
- key: simultaneous-adjective
  word: simultaneous
  partOfSpeech: adjective
  definition: Happening at the same time.
  examples:
    - |-
      Can I attend both talks?
      No, they're simultaneous.
    - There were simultaneous protests in five cities.
  translations: {zh: 同时的, hi: एक साथ होने वाला, es: simultáneo, ar: متزامن, ko: 동시의}
- key: skeptical-adjective
  word: skeptical
  partOfSpeech: adjective
  definition: Having doubts about whether something is true.
  examples:
    - |-
      This app teaches French in a week.
      I'm skeptical.
    - Many experts remain skeptical of the claim.
  translations: {zh: 怀疑的, hi: संशयी, es: escéptico, ar: متشكّك, ko: 회의적인}
- key: sliver-noun
  word: sliver
  partOfSpeech: noun
  definition: A small, thin piece of something.
  translations: {zh: 细长薄片, hi: पतली फाँक, es: astilla, ar: شظية, ko: 가느다란 조각}
- key: sluggish-adjective
  word: sluggish
  partOfSpeech: adjective
  definition: Very slow.
  translations: {zh: 缓慢的, hi: सुस्त, es: lento, ar: بطيء, ko: 느린}
- key: snack-noun
  word: snack
  partOfSpeech: noun
  definition: A small amount of food between meals.
  examples:
    - |-
      Dinner isn't until eight.
      Then I need a snack.
    - Nuts make a good snack.
  translations: {zh: 零食, hi: हल्का नाश्ता, es: tentempié, ar: وجبة خفيفة, ko: 간식}
- key: sneer-verb
  word: sneer
  partOfSpeech: verb
  definition: To speak about something with no respect.
  translations: {zh: 讥笑, hi: खिल्ली उड़ाना, es: mofarse, ar: يستهزئ, ko: 비웃다}
- key: snobbery-noun
  word: snobbery
  partOfSpeech: noun
  definition: Valuing things only for their high social status.
  translations: {zh: 势利, hi: दंभ, es: esnobismo, ar: تعالٍ, ko: 속물근성}
- key: soar-verb
  word: soar
  partOfSpeech: verb
  definition: To rise very quickly.
  translations: {zh: 猛涨, hi: तेज़ी से बढ़ना, es: dispararse, ar: يرتفع بشدة, ko: 급등하다}
- key: sold-out-phrase
  word: sold out
  partOfSpeech: phrase
  definition: With none left to buy.
  examples:
    - |-
      Two tickets, please.
      Sorry, we're sold out.
    - The blue one is sold out.
  translations: {zh: 售罄, hi: बिक चुका, es: agotado, ar: نفدت الكمية, ko: 매진된}
- key: sophisticated-adjective
  word: sophisticated
  partOfSpeech: adjective
  definition: Advanced and complex.
  examples:
    - |-
      Is it just a toy?
      No, it's quite a sophisticated robot.
    - The city had a sophisticated water system.
  translations: {zh: 精密的, hi: परिष्कृत, es: sofisticado, ar: متطوّر, ko: 정교한}
- key: sore-adjective
  word: sore
  partOfSpeech: adjective
  definition: Painful.
  examples:
    - |-
      Why are you whispering?
      I have a sore throat.
    - My legs are sore from running.
  translations: {zh: 酸痛的, hi: दुखता हुआ, es: dolorido, ar: مؤلم, ko: 아픈}
- key: souvenir-noun
  word: souvenir
  partOfSpeech: noun
  definition: Something that you keep to remember a place.
  examples:
    - |-
      What's that little bell?
      A souvenir from Austria.
    - The shop sells cheap souvenirs.
  translations: {zh: 纪念品, hi: यादगार वस्तु, es: recuerdo, ar: تذكار, ko: 기념품}
- key: spacious-adjective
  word: spacious
  partOfSpeech: adjective
  definition: Having a lot of room.
  examples:
    - |-
      What's the kitchen like?
      Bright and spacious.
    - They want a more spacious home.
  translations: {zh: 宽敞的, hi: खुला-खुला, es: espacioso, ar: واسع, ko: 널찍한}
- key: spare-adjective
  word: spare
  partOfSpeech: adjective
  definition: Extra, and kept until it is needed.
  examples:
    - |-
      I've lost my key.
      There's a spare one in the drawer.
    - Guests sleep in the spare room.
  translations: {zh: 备用的, hi: अतिरिक्त, es: de repuesto, ar: احتياطي, ko: 여분의}
- key: sparse-adjective
  word: sparse
  partOfSpeech: adjective
  definition: Small in number and spread far apart.
  examples:
    - |-
      Was the concert busy?
      No, the audience was sparse.
    - Grass is sparse on the upper slopes.
  translations: {zh: 稀疏的, hi: विरल, es: disperso, ar: متناثر, ko: 드문드문한}
- key: species-noun
  word: species
  partOfSpeech: noun
  definition: A group of living things of one kind that can breed together.
  examples:
    - |-
      Are those two birds the same?
      No, they're different species.
    - The island has six species of lizard.
  translations: {zh: 物种, hi: प्रजाति, es: especie, ar: نوع, ko: 종}
- key: specimen-noun
  word: specimen
  partOfSpeech: noun
  definition: One animal or plant taken as an example of its kind.
  translations: {zh: 标本, hi: नमूना, es: ejemplar, ar: عيّنة, ko: 표본}
- key: specious-adjective
  word: specious
  partOfSpeech: adjective
  definition: Seeming right but really wrong.
  examples:
    - |-
      His argument sounded good.
      Yes, but it's specious.
    - The ad rests on a specious comparison.
  translations: {zh: 似是而非的, hi: ऊपर से सही लगने वाला, es: engañoso, ar: خادع المظهر, ko: 허울만 그럴듯한}
- key: speck-noun
  word: speck
  partOfSpeech: noun
  definition: A very small spot.
  translations: {zh: 小点, hi: छोटा धब्बा, es: mota, ar: نقطة صغيرة, ko: 작은 점}
- key: speculate-verb
  word: speculate
  partOfSpeech: verb
  definition: To guess without having proof.
  translations: {zh: 推测, hi: अटकल लगाना, es: especular, ar: يخمّن, ko: 추측하다}
- key: spicy-adjective
  word: spicy
  partOfSpeech: adjective
  definition: Having a strong, hot taste.
  examples:
    - |-
      Is the curry spicy?
      Just a little.
    - I miss spicy food from home.
  translations: {zh: 辣的, hi: तीखा, es: picante, ar: حار, ko: 매운}
- key: split-verb
  word: split
  partOfSpeech: verb
  definition: To divide something between people.
  examples:
    - |-
      Let me pay.
      No, let's split the bill.
    - We split the rent three ways.
  translations: {zh: 分摊, hi: बाँटना, es: dividir, ar: يتقاسم, ko: 나누다}
- key: spontaneously-adverb
  word: spontaneously
  partOfSpeech: adverb
  definition: By itself, without an outside cause.
  translations: {zh: 自发地, hi: अपने आप, es: espontáneamente, ar: تلقائيًا, ko: 저절로}
- key: sporadic-adjective
  word: sporadic
  partOfSpeech: adjective
  definition: Happening only now and then.
  examples:
    - |-
      Do you hear from him?
      Only sporadic messages.
    - There was sporadic rain all day.
  translations: {zh: 零星的, hi: छिटपुट, es: esporádico, ar: متقطّع, ko: 산발적인}
- key: spotless-adjective
  word: spotless
  partOfSpeech: adjective
  definition: Perfectly clean.
  translations: {zh: 一尘不染的, hi: बेदाग़, es: impecable, ar: نظيف تمامًا, ko: 티끌 하나 없는}
- key: spurious-adjective
  word: spurious
  partOfSpeech: adjective
  definition: False, although it claims to be real.
  examples:
    - |-
      Did Lincoln really say that?
      No, the quotation is spurious.
    - The link between the two proved spurious.
  translations: {zh: 虚假的, hi: नकली, es: espurio, ar: زائف, ko: 거짓된}
- key: squander-verb
  word: squander
  partOfSpeech: verb
  definition: To waste something valuable.
  examples:
    - |-
      Did they win?
      No, they squandered their lead.
    - He squandered his savings on lottery tickets.
  translations: {zh: 浪费, hi: गँवाना, es: despilfarrar, ar: يبدّد, ko: 탕진하다}
- key: stable-adjective
  word: stable
  partOfSpeech: adjective
  definition: Not likely to change or fall.
  examples:
    - |-
      Is this chemical safe to store?
      Yes, it's stable at room temperature.
    - The cave has a stable temperature all year.
  translations: {zh: 稳定的, hi: स्थिर, es: estable, ar: مستقر, ko: 안정된}
- key: stalk-noun
  word: stalk
  partOfSpeech: noun
  definition: The main stem of a plant.
  translations: {zh: 茎, hi: डंठल, es: tallo, ar: ساق, ko: 줄기}
- key: stamina-noun
  word: stamina
  partOfSpeech: noun
  definition: The strength to keep going for a long time.
  translations: {zh: 耐力, hi: दमखम, es: resistencia, ar: قدرة على التحمّل, ko: 지구력}
- key: starving-adjective
  word: starving
  partOfSpeech: adjective
  definition: Very hungry.
  examples:
    - |-
      Shall we eat now?
      Yes, I'm starving.
    - We were starving after the game.
  translations: {zh: 饿极了, hi: बहुत भूखा, es: muerto de hambre, ar: جائع جدًا, ko: 몹시 배고픈}
- key: sterile-adjective
  word: sterile
  partOfSpeech: adjective
  definition: Unable to produce seeds or young.
  translations: {zh: 不育的, hi: बंध्य, es: estéril, ar: عقيم, ko: 번식력이 없는}
- key: stilt-noun
  word: stilt
  partOfSpeech: noun
  definition: One of a pair of poles for walking high above the ground.
  translations: {zh: 高跷, hi: पैरबाँसा, es: zanco, ar: طوّالة, ko: 죽마}
- key: stimulus-noun
  word: stimulus
  partOfSpeech: noun
  definition: Something that causes a reaction.
  examples:
    - |-
      What makes the dog run to the kitchen?
      The stimulus is the sound of the can.
    - The eye responds to a stimulus in a fraction of a second.
  translations: {zh: 刺激, hi: उद्दीपन, es: estímulo, ar: مثير, ko: 자극}
- key: stipulate-verb
  word: stipulate
  partOfSpeech: verb
  definition: To state clearly as part of an agreement.
  translations: {zh: 规定, hi: शर्त रखना, es: estipular, ar: يشترط, ko: 명시하다}
- key: stoic-adjective
  word: stoic
  partOfSpeech: adjective
  definition: Bearing pain without complaining.
  examples:
    - |-
      Did he cry when he broke his arm?
      No, he was very stoic.
    - The villagers met the loss with stoic calm.
  translations: {zh: 坚忍的, hi: सहनशील, es: estoico, ar: صبور, ko: 의연한}
- key: strand-noun
  word: strand
  partOfSpeech: noun
  definition: A single length of wire, thread or hair.
  translations: {zh: 股, hi: लड़ी, es: hebra, ar: خيط, ko: 가닥}
- key: strategy-noun
  word: strategy
  partOfSpeech: noun
  definition: A plan for reaching a long-term goal.
  examples:
    - |-
      Why sell the printer so cheaply?
      Their strategy is to profit from the ink.
    - The company needs a new strategy.
  translations: {zh: 策略, hi: रणनीति, es: estrategia, ar: استراتيجية, ko: 전략}
- key: stray-adjective
  word: stray
  partOfSpeech: adjective
  definition: Away from the place where it should be.
  translations: {zh: 偏离的, hi: भटका हुआ, es: extraviado, ar: شارد, ko: 벗어난}
- key: stride-noun
  word: stride
  partOfSpeech: noun
  definition: One step, or the distance that it covers.
  translations: {zh: 步幅, hi: डग, es: zancada, ar: خطوة, ko: 걸음}
- key: stymie-verb
  word: stymie
  partOfSpeech: verb
  definition: To stop someone from making progress.
  examples:
    - |-
      Why is the project late?
      A lack of parts has stymied us.
    - The code stymied experts for years.
  translations: {zh: 使受阻, hi: अटका देना, es: bloquear, ar: يُحبط, ko: 좌절시키다}
- key: submerge-verb
  word: submerge
  partOfSpeech: verb
  definition: To put or go completely under water.
  examples:
    - |-
      What happened to the old village?
      The new lake submerged it.
    - Rising seas submerged the land bridge.
  translations: {zh: 淹没, hi: डुबोना, es: sumergir, ar: يغمر, ko: 물에 잠기게 하다}
- key: submerged-adjective
  word: submerged
  partOfSpeech: adjective
  definition: Under the surface of water.
  translations: {zh: 淹没的, hi: जलमग्न, es: sumergido, ar: مغمور, ko: 물에 잠긴}
- key: submit-verb
  word: submit
  partOfSpeech: verb
  definition: To hand in work or a form.
  examples:
    - |-
      Should I print my essay?
      No, submit it online.
    - Please submit the form by Monday.
  translations: {zh: 提交, hi: जमा करना, es: entregar, ar: يقدّم, ko: 제출하다}
- key: subsequent-adjective
  word: subsequent
  partOfSpeech: adjective
  definition: Coming after something else.
  examples:
    - |-
      Was the first class hard?
      Yes, but subsequent ones were easier.
    - Subsequent studies confirmed the result.
  translations: {zh: 随后的, hi: बाद का, es: posterior, ar: لاحق, ko: 그다음의}
- key: subside-verb-sink
  word: subside
  partOfSpeech: verb
  definition: To sink to a lower level.
  translations: {zh: 下沉, hi: धँसना, es: hundirse, ar: يهبط, ko: 내려앉다}
- key: subsidy-noun
  word: subsidy
  partOfSpeech: noun
  definition: Money that a government pays to keep a price low.
  examples:
    - |-
      How can the bus be so cheap?
      It gets a subsidy from the city.
    - Farm subsidies affect what is planted.
  translations: {zh: 补贴, hi: सब्सिडी, es: subvención, ar: دعم حكومي, ko: 보조금}
- key: substance-noun
  word: substance
  partOfSpeech: noun
  definition: A particular kind of material.
  examples:
    - |-
      What's this sticky substance?
      I think it's tree sap.
    - Diamond is a very hard substance.
  translations: {zh: 物质, hi: पदार्थ, es: sustancia, ar: مادة, ko: 물질}
- key: substantial-adjective
  word: substantial
  partOfSpeech: adjective
  definition: Large in amount or importance.
  examples:
    - |-
      Did you get a raise?
      Yes, a substantial one.
    - The fire caused substantial damage.
  translations: {zh: 大量的, hi: काफ़ी बड़ा, es: considerable, ar: كبير, ko: 상당한}
- key: subtle-adjective
  word: subtle
  partOfSpeech: adjective
  definition: Small and not easy to notice.
  examples:
    - |-
      These two blues look the same.
      There's a subtle difference.
    - The film's humor is subtle.
  translations: {zh: 微妙的, hi: सूक्ष्म, es: sutil, ar: خفي, ko: 미묘한}
- key: successive-adjective
  word: successive
  partOfSpeech: adjective
  definition: Coming one after another.
  translations: {zh: 相继的, hi: क्रमिक, es: sucesivo, ar: متعاقب, ko: 연이은}
- key: succinct-adjective
  word: succinct
  partOfSpeech: adjective
  definition: Short and clear.
  examples:
    - |-
      How long should my answer be?
      Keep it succinct.
    - She gave a succinct summary.
  translations: {zh: 简洁的, hi: संक्षिप्त, es: sucinto, ar: موجز, ko: 간결한}
- key: succumb-verb
  word: succumb
  partOfSpeech: verb
  definition: To die from something, or stop resisting it.
  translations: {zh: 抵挡不住, hi: दम तोड़ना, es: sucumbir, ar: يهلك, ko: 쓰러지다}
- key: suggest-verb
  word: suggest
  partOfSpeech: verb
  definition: To offer an idea.
  examples:
    - |-
      Where should we eat?
      I suggest the place on the corner.
    - She suggested taking a taxi.
  translations: {zh: 建议, hi: सुझाव देना, es: sugerir, ar: يقترح, ko: 제안하다}
- key: summarize-verb
  word: summarize
  partOfSpeech: verb
  definition: To give the main points in a few words.
  examples:
    - |-
      I missed the meeting.
      Let me summarize it for you.
    - The last paragraph summarizes the findings.
  translations: {zh: 概括, hi: सार बताना, es: resumir, ar: يلخّص, ko: 요약하다}
- key: superfluous-adjective
  word: superfluous
  partOfSpeech: adjective
  ipa: suːˈpɜːrfluəs
  definition: More than is needed.
  examples:
    - |-
      Should I add another chart?
      No, it would be superfluous.
    - Cut every superfluous word.
  translations: {zh: 多余的, hi: फ़ालतू, es: superfluo, ar: زائد عن الحاجة, ko: 불필요한}
- key: supervisor-noun-work
  word: supervisor
  partOfSpeech: noun
  definition: The person who is in charge of your work.
  translations: {zh: 主管, hi: पर्यवेक्षक, es: supervisor, ar: مشرف, ko: 상사}
- key: supplant-verb
  word: supplant
  partOfSpeech: verb
  definition: To take the place of something.
  examples:
    - |-
      Does anyone still send faxes?
      Email has mostly supplanted them.
    - Steam supplanted sail.
  translations: {zh: 取代, hi: स्थान ले लेना, es: reemplazar, ar: يحلّ محل, ko: 대체하다}
- key: suppress-verb
  word: suppress
  partOfSpeech: verb
  definition: To stop a feeling or action from showing.
  examples:
    - |-
      Were you laughing in class?
      I tried to suppress it.
    - It is hard to suppress an unwanted thought.
  translations: {zh: 抑制, hi: दबाना, es: reprimir, ar: يكبت, ko: 억누르다}
- key: surfeit-noun
  word: surfeit
  partOfSpeech: noun
  definition: So much of something that it is unpleasant.
  examples:
    - |-
      More cake?
      No, I've had a surfeit.
    - The film suffers from a surfeit of characters.
  translations: {zh: 过量, hi: अतिरेक, es: exceso, ar: تخمة, ko: 과잉}
- key: surmise-verb
  word: surmise
  partOfSpeech: verb
  definition: To guess from the little that you know.
  examples:
    - |-
      How did you know that I'd been running?
      I surmised it from your red face.
    - Scholars surmise that the poem is unfinished.
  translations: {zh: 推测, hi: अंदाज़ा लगाना, es: suponer, ar: يخمّن, ko: 짐작하다}
- key: surplus-noun
  word: surplus
  partOfSpeech: noun
  definition: An amount that is more than is needed.
  examples:
    - |-
      What do you do with extra apples?
      We sell the surplus at the market.
    - A food surplus allowed cities to grow.
  translations: {zh: 盈余, hi: अधिशेष, es: excedente, ar: فائض, ko: 잉여}
- key: susceptible-adjective
  word: susceptible
  partOfSpeech: adjective
  definition: Easily influenced or harmed by something.
  translations: {zh: 易受影响的, hi: आसानी से प्रभावित होने वाला, es: susceptible, ar: عُرضة, ko: 영향을 받기 쉬운}
- key: suspend-verb-hang
  word: suspend
  partOfSpeech: verb
  definition: To hang something from above.
  translations: {zh: 悬挂, hi: लटकाना, es: colgar, ar: يعلّق, ko: 매달다}
- key: sustainable-adjective
  word: sustainable
  partOfSpeech: adjective
  definition: Able to continue without using up or harming nature.
  examples:
    - |-
      Is this fishing sustainable?
      Yes, they take only a small share.
    - The town wants a sustainable water supply.
  translations: {zh: 可持续的, hi: टिकाऊ, es: sostenible, ar: مستدام, ko: 지속 가능한}
- key: swap-noun
  word: swap
  partOfSpeech: noun
  definition: An exchange of one thing for another.
  translations: {zh: 交换, hi: अदला-बदली, es: intercambio, ar: مبادلة, ko: 교환}
- key: swindle-noun
  word: swindle
  partOfSpeech: noun
  definition: A trick for getting money dishonestly.
  translations: {zh: 骗局, hi: ठगी, es: estafa, ar: احتيال, ko: 사기}
- key: swollen-adjective
  word: swollen
  partOfSpeech: adjective
  definition: Larger than usual because of injury or illness.
  examples:
    - |-
      Can you walk?
      Not well. My ankle is swollen.
    - His eye was red and swollen.
  translations: {zh: 肿胀的, hi: सूजा हुआ, es: hinchado, ar: متورّم, ko: 부은}
- key: syllabus-noun
  word: syllabus
  partOfSpeech: noun
  definition: A list of a course's topics and tasks.
  examples:
    - |-
      When is the first quiz?
      Check the syllabus.
    - The syllabus lists six novels.
  translations: {zh: 教学大纲, hi: पाठ्यक्रम, es: programa del curso, ar: خطة المقرر, ko: 강의 계획서}
- key: symbolize-verb
  word: symbolize
  partOfSpeech: verb
  definition: To stand for an idea.
  examples:
    - |-
      Why is there a dove on the poster?
      It symbolizes peace.
    - In the play, the storm symbolizes anger.
  translations: {zh: 象征, hi: प्रतीक होना, es: simbolizar, ar: يرمز إلى, ko: 상징하다}
- key: symptom-noun
  word: symptom
  partOfSpeech: noun
  definition: A sign in your body that you are ill.
  examples:
    - |-
      What symptoms do you have?
      A cough and a fever.
    - Tiredness is often the first symptom.
  translations: {zh: 症状, hi: लक्षण, es: síntoma, ar: عَرَض, ko: 증상}
- key: synthetic-adjective
  word: synthetic
  partOfSpeech: adjective
  definition: Made by people from chemicals.
  examples:
    - |-
      Is this sweater wool?
      No, it's synthetic.
    - Synthetic dyes made bright clothes cheap.
  translations: {zh: 合成的, hi: कृत्रिम, es: sintético, ar: اصطناعي, ko: 합성의}
