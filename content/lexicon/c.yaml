- key: callous-adjective
  word: callous
  partOfSpeech: adjective
  definition: Not caring about other people's suffering.
  examples:
    - |-
      They fired him by text message.
      That's callous.
    - The owners showed a callous disregard for safety.
  translations: {zh: 冷酷的, hi: निर्दय, es: insensible, ar: قاسي القلب, ko: 냉담한}
- key: calm-down-phrase
  word: calm down
  partOfSpeech: phrase
  definition: To stop being angry or worried.
  examples:
    - |-
      I've lost my ticket!
      Calm down and check your pockets.
    - He took a walk to calm down.
  translations: {zh: 冷静下来, hi: शांत होना, es: calmarse, ar: يهدأ, ko: 진정하다}
- key: camouflage-noun
  word: camouflage
  partOfSpeech: noun
  definition: Colors or shapes that make something hard to see.
  examples:
    - |-
      I can't see the moth at all.
      Its camouflage is perfect.
    - White fur gives the hare camouflage in snow.
  translations: {zh: 伪装, hi: छद्मावरण, es: camuflaje, ar: تمويه, ko: 위장}
- key: cancel-verb
  word: cancel
  partOfSpeech: verb
  definition: To decide that something will not happen.
  examples:
    - |-
      Is the class still on?
      No, they canceled it.
    - You can cancel the booking for free.
  translations: {zh: 取消, hi: रद्द करना, es: cancelar, ar: يلغي, ko: 취소하다}
- key: candid-adjective
  word: candid
  partOfSpeech: adjective
  definition: Honest, even when the truth is unwelcome.
  examples:
    - |-
      Can I be candid?
      Please do.
    - The memoir gives a candid account of failure.
  translations: {zh: 坦率的, hi: स्पष्टवादी, es: franco, ar: صريح, ko: 솔직한}
- key: canyon-noun
  word: canyon
  partOfSpeech: noun
  definition: A deep valley with steep sides.
  translations: {zh: 峡谷, hi: गहरी घाटी, es: cañón, ar: أخدود, ko: 협곡}
- key: capacity-noun
  word: capacity
  partOfSpeech: noun
  definition: The most that something can hold or do.
  examples:
    - |-
      How big is the tank?
      It has a capacity of fifty liters.
    - The factory is working at full capacity.
  translations: {zh: 容量, hi: क्षमता, es: capacidad, ar: سعة, ko: 용량}
- key: capricious-adjective
  word: capricious
  partOfSpeech: adjective
  definition: Changing suddenly and without reason.
  examples:
    - |-
      What will the boss decide?
      Who knows? She's so capricious.
    - Sailors feared the lake's capricious winds.
  translations: {zh: 反复无常的, hi: मनमौजी, es: caprichoso, ar: متقلّب, ko: 변덕스러운}
- key: cargo-noun
  word: cargo
  partOfSpeech: noun
  definition: The goods that a ship or plane carries.
  translations: {zh: 货物, hi: माल, es: cargamento, ar: حمولة, ko: 화물}
- key: cashier-noun
  word: cashier
  partOfSpeech: noun
  definition: The person you pay in a store.
  examples:
    - |-
      Where can I get a bag?
      Ask the cashier.
    - The cashier counted my change.
  translations: {zh: 收银员, hi: कैशियर, es: cajero, ar: أمين الصندوق, ko: 계산원}
- key: castigate-verb
  word: castigate
  partOfSpeech: verb
  definition: To criticize or punish harshly.
  examples:
    - |-
      Was the coach angry?
      She castigated the whole team.
    - The report castigates the bank's directors.
  translations: {zh: 严厉斥责, hi: फटकारना, es: fustigar, ar: يوبّخ بشدة, ko: 혹평하다}
- key: catch-up-phrase
  word: catch up
  partOfSpeech: phrase
  definition: To talk with someone about recent news.
  examples:
    - |-
      I haven't seen you for ages!
      I know. Let's catch up over lunch.
    - We caught up after class.
  translations: {zh: 叙旧, hi: हालचाल लेना, es: ponerse al día, ar: يتبادل الأخبار, ko: 근황을 나누다}
- key: caustic-adjective
  word: caustic
  partOfSpeech: adjective
  definition: Sharply and cruelly critical.
  examples:
    - |-
      Why is the actor upset?
      He read a caustic review.
    - She was feared for her caustic wit.
  translations: {zh: 刻薄的, hi: कटु, es: mordaz, ar: لاذع, ko: 신랄한}
- key: cease-verb
  word: cease
  partOfSpeech: verb
  definition: To stop.
  examples:
    - |-
      Is the mine still working?
      No, it ceased operating years ago.
    - The noise ceased at midnight.
  translations: {zh: 停止, hi: बंद होना, es: cesar, ar: يتوقّف, ko: 중단되다}
- key: cedar-noun
  word: cedar
  partOfSpeech: noun
  definition: A tall evergreen tree with reddish wood.
  translations: {zh: 雪松, hi: देवदार, es: cedro, ar: شجرة الأرز, ko: 삼나무}
- key: censure-verb
  word: censure
  partOfSpeech: verb
  definition: To criticize formally and severely.
  examples:
    - |-
      Was the senator punished?
      He was censured, but he kept his seat.
    - The board censured two doctors.
  translations: {zh: 谴责, hi: निंदा करना, es: censurar, ar: يوجّه اللوم, ko: 견책하다}
- key: census-noun
  word: census
  partOfSpeech: noun
  definition: An official count of a population.
  examples:
    - |-
      How do we know the city has grown?
      From the latest census.
    - A census is held every ten years.
  translations: {zh: 人口普查, hi: जनगणना, es: censo, ar: تعداد سكاني, ko: 인구 조사}
- key: charge-verb
  word: charge
  partOfSpeech: verb
  definition: To ask an amount of money for something.
  examples:
    - |-
      Do you charge for delivery?
      Not for large orders.
    - The bank charged me twice.
  translations: {zh: 收费, hi: पैसे लेना, es: cobrar, ar: يتقاضى, ko: 청구하다}
- key: charlatan-noun
  word: charlatan
  partOfSpeech: noun
  definition: A person who pretends to have special knowledge.
  examples:
    - |-
      Is he a real doctor?
      No, he's a charlatan.
    - Charlatans sold colored water as medicine.
  translations: {zh: 江湖骗子, hi: ढोंगी, es: charlatán, ar: دجّال, ko: 돌팔이}
- key: chasm-noun
  word: chasm
  partOfSpeech: noun
  definition: A very deep opening between rocks.
  translations: {zh: 深谷, hi: गहरी खाई, es: abismo, ar: هوّة, ko: 깊은 협곡}
- key: chat-verb
  word: chat
  partOfSpeech: verb
  definition: To talk in a friendly, informal way.
  examples:
    - |-
      Do you have time to chat?
      Sure, sit down.
    - We chatted while we waited.
  translations: {zh: 聊天, hi: गपशप करना, es: charlar, ar: يدردش, ko: 수다를 떨다}
- key: check-in-phrase
  word: check in
  partOfSpeech: phrase
  definition: To report that you have arrived at a hotel or airport.
  examples:
    - |-
      Can we check in now?
      Yes, your room is ready.
    - I checked in online.
  translations: {zh: 办理登记, hi: आगमन दर्ज कराना, es: registrarse, ar: يسجّل الوصول, ko: 체크인하다}
- key: checkup-noun
  word: checkup
  partOfSpeech: noun
  definition: A general examination by a doctor or dentist.
  examples:
    - |-
      Are you sick?
      No, it's just a checkup.
    - I have a dental checkup every year.
  translations: {zh: 体检, hi: स्वास्थ्य जाँच, es: revisión médica, ar: فحص طبي, ko: 건강 검진}
- key: cheer-up-phrase
  word: cheer up
  partOfSpeech: phrase
  definition: To become or make someone happier.
  examples:
    - |-
      I failed my driving test.
      Cheer up. You can try again.
    - We brought cake to cheer up our friend.
  translations: {zh: 振作起来, hi: खुश हो जाना, es: animarse, ar: يبتهج, ko: 기운을 내다}
- key: chore-noun
  word: chore
  partOfSpeech: noun
  definition: A regular job in the home.
  examples:
    - |-
      Which chore do you hate most?
      Cleaning the oven.
    - We share the chores equally.
  translations: {zh: 家务, hi: घर का काम, es: tarea doméstica, ar: عمل منزلي, ko: 집안일}
- key: chronic-adjective
  word: chronic
  partOfSpeech: adjective
  definition: Lasting for a long time.
  examples:
    - |-
      Is your back still hurting?
      Yes, it's a chronic problem.
    - Asthma is a chronic condition.
  translations: {zh: 慢性的, hi: दीर्घकालिक, es: crónico, ar: مزمن, ko: 만성의}
- key: chronicler-noun
  word: chronicler
  partOfSpeech: noun
  definition: A person who writes down events as they happen.
  translations: {zh: 编年史作者, hi: इतिहास-लेखक, es: cronista, ar: مؤرّخ, ko: 연대기 작가}
- key: chronological-adjective
  word: chronological
  partOfSpeech: adjective
  definition: Arranged in the order in which things happened.
  examples:
    - |-
      How should I arrange the photos?
      In chronological order.
    - The museum gives a chronological account of the war.
  translations: {zh: 按时间顺序的, hi: कालानुक्रमिक, es: cronológico, ar: مرتّب زمنيًا, ko: 연대순의}
- key: churn-verb
  word: churn
  partOfSpeech: verb
  definition: To move around with force, when speaking of a liquid.
  translations: {zh: 翻腾, hi: उथल-पुथल होना, es: agitarse, ar: يموج, ko: 휘돌다}
- key: chute-noun
  word: chute
  partOfSpeech: noun
  definition: A sloping channel that things slide down.
  translations: {zh: 滑槽, hi: ढलवाँ नली, es: tobogán de carga, ar: مزلق, ko: 활송 장치}
- key: circulate-verb
  word: circulate
  partOfSpeech: verb
  definition: To move around a system.
  examples:
    - |-
      Why walk about during a flight?
      It helps your blood circulate.
    - Fans circulate air through the building.
  translations: {zh: 循环, hi: संचरित होना, es: circular, ar: يسري, ko: 순환하다}
- key: circumstantial-adjective
  word: circumstantial
  partOfSpeech: adjective
  definition: Suggesting that something is true without proving it.
  translations: {zh: 间接的, hi: परिस्थितिजन्य, es: circunstancial, ar: ظرفيّ, ko: 정황상의}
- key: cite-verb
  word: cite
  partOfSpeech: verb
  definition: To name the source of words or ideas.
  examples:
    - |-
      Where is this number from?
      Sorry, I forgot to cite the report.
    - You should cite at least five sources.
  translations: {zh: 引用, hi: उद्धृत करना, es: citar, ar: يستشهد بـ, ko: 인용하다}
- key: civilization-noun
  word: civilization
  partOfSpeech: noun
  definition: A large, organized society with its own culture.
  examples:
    - |-
      What's your essay about?
      The civilization of the Indus Valley.
    - Many early civilizations grew beside rivers.
  translations: {zh: 文明, hi: सभ्यता, es: civilización, ar: حضارة, ko: 문명}
- key: clandestine-adjective
  word: clandestine
  partOfSpeech: adjective
  definition: Done in secret.
  examples:
    - |-
      How did they print the paper?
      On a clandestine press.
    - The rivals held clandestine meetings.
  translations: {zh: 秘密的, hi: गुप्त, es: clandestino, ar: سرّي, ko: 은밀한}
- key: clarify-verb
  word: clarify
  partOfSpeech: verb
  definition: To make something easier to understand.
  examples:
    - |-
      Do you mean this week or next?
      Sorry, let me clarify.
    - A diagram would clarify the process.
  translations: {zh: 澄清, hi: स्पष्ट करना, es: aclarar, ar: يبيّن, ko: 명확히 하다}
- key: cluster-noun
  word: cluster
  partOfSpeech: noun
  definition: A group of things that are close together.
  translations: {zh: 群, hi: समूह, es: grupo, ar: تجمّع, ko: 무리}
- key: coax-verb
  word: coax
  partOfSpeech: verb
  definition: To get something by gentle, patient effort.
  translations: {zh: 耐心地引出, hi: धीरज से निकलवाना, es: sacar con paciencia, ar: يستخرج برفق, ko: 살살 끌어내다}
- key: cob-noun
  word: cob
  partOfSpeech: noun
  definition: The hard center on which corn seeds grow.
  translations: {zh: 玉米芯, hi: भुट्टे की गुल्ली, es: zuro, ar: قولحة الذرة, ko: 옥수수 속대}
- key: cogent-adjective
  word: cogent
  partOfSpeech: adjective
  definition: Clear and convincing.
  examples:
    - |-
      Why did you change your vote?
      Her argument was cogent.
    - He gave three cogent reasons.
  translations: {zh: 有说服力的, hi: ठोस, es: convincente, ar: مقنع, ko: 설득력 있는}
- key: cognitive-adjective
  word: cognitive
  partOfSpeech: adjective
  definition: Connected with thinking and knowing.
  examples:
    - |-
      Why give the children puzzles?
      To test their cognitive skills.
    - Lack of sleep slows cognitive processes.
  translations: {zh: 认知的, hi: संज्ञानात्मक, es: cognitivo, ar: معرفي, ko: 인지의}
- key: coherent-adjective
  word: coherent
  partOfSpeech: adjective
  definition: Clear, with parts that fit together.
  examples:
    - |-
      What did you think of my draft?
      Good ideas, but it isn't coherent yet.
    - He gave a coherent account of the night.
  translations: {zh: 连贯的, hi: सुसंगत, es: coherente, ar: مترابط, ko: 일관성 있는}
- key: colleague-noun
  word: colleague
  partOfSpeech: noun
  definition: A person you work with.
  examples:
    - |-
      Who was on the phone?
      A colleague from the lab.
    - My colleagues gave me a card.
  translations: {zh: 同事, hi: सहकर्मी, es: colega, ar: زميل, ko: 동료}
- key: collide-verb
  word: collide
  partOfSpeech: verb
  definition: To hit each other while moving.
  examples:
    - |-
      How did the Himalayas form?
      Two plates collided.
    - Storms develop where warm and cold air collide.
  translations: {zh: 碰撞, hi: टकराना, es: chocar, ar: يصطدم, ko: 충돌하다}
- key: come-down-with-phrase
  word: come down with
  partOfSpeech: phrase
  definition: To start to have an illness.
  examples:
    - |-
      You sound terrible.
      I'm coming down with a cold.
    - Half the class came down with the flu.
  translations: {zh: 染上, hi: बीमार पड़ना, es: caer enfermo de, ar: يصاب بـ, ko: 병에 걸리다}
- key: come-up-phrase
  word: come up
  partOfSpeech: phrase
  definition: To happen unexpectedly.
  examples:
    - |-
      Why can't you come?
      Something has come up at work.
    - Call me if a problem comes up.
  translations: {zh: 突然发生, hi: अचानक आ पड़ना, es: surgir, ar: يطرأ, ko: 갑자기 생기다}
- key: come-up-with-phrase
  word: come up with
  partOfSpeech: phrase
  definition: To think of an idea.
  examples:
    - |-
      We need a name for the project.
      I'll come up with something.
    - She came up with a cheaper plan.
  translations: {zh: 想出, hi: सोच निकालना, es: idear, ar: يبتكر, ko: 생각해 내다}
- key: commodity-noun
  word: commodity
  partOfSpeech: noun
  definition: A basic product that is bought and sold.
  examples:
    - |-
      What does the country export?
      Commodities such as coffee and copper.
    - Salt was once a valuable commodity.
  translations: {zh: 商品, hi: जिंस, es: materia prima, ar: سلعة, ko: 상품}
- key: commute-verb
  word: commute
  partOfSpeech: verb
  definition: To travel regularly between home and work or school.
  examples:
    - |-
      Do you live on campus?
      No, I commute by train.
    - She commutes for an hour each way.
  translations: {zh: 通勤, hi: रोज़ आना-जाना, es: desplazarse a diario, ar: يتنقّل يوميًا, ko: 통근하다}
- key: commuter-noun
  word: commuter
  partOfSpeech: noun
  definition: A person who travels to work each day.
  translations: {zh: 通勤者, hi: रोज़ काम पर आने-जाने वाला, es: persona que viaja a diario al trabajo, ar: متنقل يوميًا إلى العمل, ko: 통근자}
- key: compatible-adjective
  word: compatible
  partOfSpeech: adjective
  definition: Able to work together.
  examples:
    - |-
      Can I borrow your charger?
      Sure, if it's compatible with your phone.
    - The two rail systems were not compatible.
  translations: {zh: 兼容的, hi: संगत, es: compatible, ar: متوافق, ko: 호환되는}
- key: compel-verb
  word: compel
  partOfSpeech: verb
  definition: To force someone to do something.
  translations: {zh: 迫使, hi: बाध्य करना, es: obligar, ar: يُجبر, ko: 강요하다}
- key: compensate-verb
  word: compensate
  partOfSpeech: verb
  definition: To balance or make up for something bad.
  examples:
    - |-
      He isn't very tall for a player.
      His speed compensates for that.
    - Large leaves compensate for the lack of light.
  translations: {zh: 弥补, hi: भरपाई करना, es: compensar, ar: يعوّض, ko: 보완하다}
- key: compete-verb
  word: compete
  partOfSpeech: verb
  definition: To try to do better than others.
  examples:
    - |-
      Why did the bookshop close?
      It couldn't compete with online prices.
    - Three airlines compete on this route.
  translations: {zh: 竞争, hi: प्रतिस्पर्धा करना, es: competir, ar: ينافس, ko: 경쟁하다}
- key: compile-verb
  word: compile
  partOfSpeech: verb
  definition: To make a book or list by collecting information.
  translations: {zh: 编纂, hi: संकलन करना, es: compilar, ar: يجمع ويصنّف, ko: 편찬하다}
- key: complacent-adjective
  word: complacent
  partOfSpeech: adjective
  definition: So satisfied that you stop trying.
  examples:
    - |-
      We're three goals ahead.
      Don't get complacent.
    - Years of profit made the firm complacent.
  translations: {zh: 自满的, hi: आत्मसंतुष्ट, es: autocomplaciente, ar: راضٍ عن نفسه, ko: 현실에 안주하는}
- key: complain-verb
  word: complain
  partOfSpeech: verb
  definition: To say that you are unhappy about something.
  examples:
    - |-
      The music next door is so loud.
      Let's complain to the manager.
    - She complained about the cold.
  translations: {zh: 抱怨；投诉, hi: शिकायत करना, es: quejarse, ar: يشتكي, ko: 불평하다}
- key: compliment-noun
  word: compliment
  partOfSpeech: noun
  definition: Something nice that you say about a person.
  examples:
    - |-
      You sound like a local.
      Thanks, that's a real compliment.
    - She paid me a compliment on my cooking.
  translations: {zh: 赞美, hi: तारीफ़, es: cumplido, ar: إطراء, ko: 칭찬}
- key: component-noun
  word: component
  partOfSpeech: noun
  definition: One of the parts of a machine or system.
  examples:
    - |-
      Do I need a new laptop?
      No, only one component has failed.
    - Each component is tested separately.
  translations: {zh: 部件, hi: घटक, es: componente, ar: مكوّن, ko: 부품}
- key: compose-verb
  word: compose
  partOfSpeech: verb
  definition: To write music or poetry.
  examples:
    - |-
      Who composed this piece?
      A student in our class.
    - She composed the song in one night.
  translations: {zh: 创作, hi: रचना करना, es: componer, ar: يؤلّف, ko: 작곡하다}
- key: compound-noun
  word: compound
  partOfSpeech: noun
  definition: A substance made of two or more elements.
  examples:
    - |-
      Is salt an element?
      No, it's a compound of sodium and chlorine.
    - The leaves contain a bitter compound.
  translations: {zh: 化合物, hi: यौगिक, es: compuesto, ar: مركّب, ko: 화합물}
- key: comprehensive-adjective
  word: comprehensive
  partOfSpeech: adjective
  definition: Including everything that is needed.
  examples:
    - |-
      Which guide should I buy?
      This one is the most comprehensive.
    - They made a comprehensive survey of the coast.
  translations: {zh: 全面的, hi: सर्वांगीण, es: exhaustivo, ar: شامل, ko: 포괄적인}
- key: compress-verb
  word: compress
  partOfSpeech: verb
  definition: To press into a smaller space.
  examples:
    - |-
      Why is the pump getting warm?
      Air heats up when you compress it.
    - The weight of new snow compresses the old.
  translations: {zh: 压缩, hi: संपीड़ित करना, es: comprimir, ar: يضغط, ko: 압축하다}
- key: compulsory-adjective
  word: compulsory
  partOfSpeech: adjective
  definition: Required by a rule or law.
  translations: {zh: 强制的, hi: अनिवार्य, es: obligatorio, ar: إلزامي, ko: 의무적인}
- key: conceal-verb
  word: conceal
  partOfSpeech: verb
  definition: To hide something.
  translations: {zh: 隐藏, hi: छिपाना, es: ocultar, ar: يخفي, ko: 숨기다}
- key: conclude-verb
  word: conclude
  partOfSpeech: verb
  definition: To decide that something is true after studying the facts.
  examples:
    - |-
      What did the report say?
      It concluded that the water is safe.
    - We cannot conclude much from one test.
  translations: {zh: 得出结论, hi: निष्कर्ष निकालना, es: concluir, ar: يستنتج, ko: 결론을 내리다}
- key: condense-verb-shorten
  word: condense
  partOfSpeech: verb
  definition: To fit a lot into a smaller space or form.
  translations: {zh: 浓缩, hi: संक्षिप्त करना, es: condensar, ar: يكثّف, ko: 압축하다}
- key: condone-verb
  word: condone
  partOfSpeech: verb
  definition: To accept behavior that is wrong.
  examples:
    - |-
      Everybody copies a little.
      I can't condone that.
    - The school does not condone bullying.
  translations: {zh: 纵容, hi: अनदेखा करना, es: consentir, ar: يتغاضى عن, ko: 묵인하다}
- key: confer-verb
  word: confer
  partOfSpeech: verb
  definition: To give a benefit or an honor.
  translations: {zh: 赋予, hi: प्रदान करना, es: conferir, ar: يمنح, ko: 부여하다}
- key: confident-adjective
  word: confident
  partOfSpeech: adjective
  definition: Sure of yourself.
  examples:
    - |-
      Do you think you'll pass?
      I'm fairly confident.
    - Practice made her more confident.
  translations: {zh: 自信的, hi: आत्मविश्वासी, es: seguro de sí mismo, ar: واثق, ko: 자신 있는}
- key: confirm-verb
  word: confirm
  partOfSpeech: verb
  definition: To say that an arrangement is certain.
  examples:
    - |-
      Are we meeting at six?
      I think so. I'll confirm tonight.
    - Please confirm your address.
  translations: {zh: 确认, hi: पक्का करना, es: confirmar, ar: يؤكّد, ko: 확인하다}
- key: conform-verb
  word: conform
  partOfSpeech: verb
  definition: To behave as most other people do.
  examples:
    - |-
      Why did he agree with the wrong answer?
      He felt pressure to conform.
    - Teenagers often conform to their friends' tastes.
  translations: {zh: 从众, hi: अनुरूप चलना, es: amoldarse, ar: يساير, ko: 순응하다}
- key: congestion-noun
  word: congestion
  partOfSpeech: noun
  definition: The state of being blocked by too much traffic.
  examples:
    - |-
      Why do you leave at six?
      To avoid the congestion.
    - The subway reduced congestion downtown.
  translations: {zh: 拥堵, hi: भीड़भाड़, es: congestión, ar: ازدحام, ko: 혼잡}
- key: conjecture-noun
  word: conjecture
  partOfSpeech: noun
  definition: An opinion that is formed without enough facts.
  examples:
    - |-
      Do we know why the city fell?
      No, it's all conjecture.
    - Her conjecture was proved years later.
  translations: {zh: 猜测, hi: अटकल, es: conjetura, ar: تخمين, ko: 추측}
- key: conquer-verb
  word: conquer
  partOfSpeech: verb
  definition: To take control of a place by force.
  examples:
    - |-
      Why are there so many French words in English?
      The Normans conquered England.
    - The army failed to conquer the island.
  translations: {zh: 征服, hi: जीतना, es: conquistar, ar: يستولي على, ko: 정복하다}
- key: conscientious-adjective
  word: conscientious
  partOfSpeech: adjective
  definition: Taking care to do your work well.
  translations: {zh: 认真尽责的, hi: कर्तव्यनिष्ठ, es: concienzudo, ar: مُخلص في عمله, ko: 성실한}
- key: conscious-adjective
  word: conscious
  partOfSpeech: adjective
  definition: Aware of something, or done on purpose.
  examples:
    - |-
      You tap your foot when you read.
      Do I? I wasn't conscious of it.
    - She made a conscious effort to listen.
  translations: {zh: 有意识的, hi: सचेत, es: consciente, ar: واعٍ, ko: 의식하는}
- key: consensus-noun
  word: consensus
  partOfSpeech: noun
  definition: An opinion that everyone in a group accepts.
  examples:
    - |-
      Did you vote on it?
      No, we reached a consensus.
    - There is no consensus on the cause.
  translations: {zh: 共识, hi: आम सहमति, es: consenso, ar: إجماع, ko: 합의}
- key: consequence-noun
  word: consequence
  partOfSpeech: noun
  definition: A result of an action.
  examples:
    - |-
      What if I miss the payment?
      The consequences could be serious.
    - The flood was a consequence of clearing the forest.
  translations: {zh: 后果, hi: नतीजा, es: consecuencia, ar: عاقبة, ko: 결과}
- key: conserve-verb
  word: conserve
  partOfSpeech: verb
  definition: To use carefully so that something is not wasted or lost.
  examples:
    - |-
      Why is the shower on a timer?
      To conserve water.
    - Thick walls help the house conserve heat.
  translations: {zh: 节约, hi: संरक्षित करना, es: conservar, ar: يحافظ على, ko: 보존하다}
- key: consistent-adjective
  word: consistent
  partOfSpeech: adjective
  definition: Always the same in quality or behavior.
  examples:
    - |-
      Why does the coach trust her?
      She's so consistent.
    - The results were consistent across all groups.
  translations: {zh: 一致的, hi: एकरूप, es: constante, ar: متّسق, ko: 일관된}
- key: conspicuous-adjective
  word: conspicuous
  partOfSpeech: adjective
  definition: Very easy to notice.
  translations: {zh: 显眼的, hi: सुस्पष्ट, es: llamativo, ar: بارز, ko: 눈에 띄는}
- key: constraint-noun
  word: constraint
  partOfSpeech: noun
  definition: Something that limits what can be done.
  translations: {zh: 限制, hi: बाधा, es: limitación, ar: قيد, ko: 제약}
- key: consumer-noun
  word: consumer
  partOfSpeech: noun
  definition: A person who buys goods or services.
  examples:
    - |-
      Why did they change the bottle?
      Consumers found it hard to open.
    - Consumers spend less when prices rise.
  translations: {zh: 消费者, hi: उपभोक्ता, es: consumidor, ar: مستهلك, ko: 소비자}
- key: contagious-adjective
  word: contagious
  partOfSpeech: adjective
  definition: Able to pass from one person to another.
  examples:
    - |-
      Can I visit you?
      Better not. I'm still contagious.
    - The flu is highly contagious.
  translations: {zh: 传染性的, hi: संक्रामक, es: contagioso, ar: مُعدٍ, ko: 전염성의}
- key: contaminate-verb
  word: contaminate
  partOfSpeech: verb
  definition: To make something dirty or unsafe by adding a harmful substance.
  translations: {zh: 污染, hi: दूषित करना, es: contaminar, ar: يلوّث, ko: 오염시키다}
- key: contemporary-adjective
  word: contemporary
  partOfSpeech: adjective
  definition: Belonging to the present time.
  examples:
    - |-
      Do you like old paintings?
      I prefer contemporary art.
    - The orchestra often plays contemporary music.
  translations: {zh: 当代的, hi: समकालीन, es: contemporáneo, ar: معاصر, ko: 현대의}
- key: contend-verb
  word: contend
  partOfSpeech: verb
  definition: To argue that something is true.
  translations: {zh: 主张, hi: दावा करना, es: sostener, ar: يجادل بأن, ko: 주장하다}
- key: contentious-adjective
  word: contentious
  partOfSpeech: adjective
  definition: Causing a lot of disagreement.
  translations: {zh: 有争议的, hi: विवादास्पद, es: polémico, ar: مثير للجدل, ko: 논쟁적인}
- key: contradict-verb
  word: contradict
  partOfSpeech: verb
  definition: To say or show the opposite of something.
  examples:
    - |-
      How does the talk relate to the reading?
      It contradicts it.
    - The two witnesses contradicted each other.
  translations: {zh: 与……矛盾, hi: खंडन करना, es: contradecir, ar: يناقض, ko: 모순되다}
- key: contribute-verb
  word: contribute
  partOfSpeech: verb
  definition: To be one of the causes of something, or to give to it.
  examples:
    - |-
      Was the driver to blame?
      Partly, but the fog contributed.
    - Many factors contribute to good health.
  translations: {zh: 促成, hi: योगदान देना, es: contribuir, ar: يساهم, ko: 기여하다}
- key: contrive-verb
  word: contrive
  partOfSpeech: verb
  definition: To find a clever way of doing something.
  translations: {zh: 设法想出, hi: युक्ति निकालना, es: idear, ar: يبتدع, ko: 고안하다}
- key: controversy-noun
  word: controversy
  partOfSpeech: noun
  definition: Strong public disagreement.
  examples:
    - |-
      Why was the statue removed?
      It caused too much controversy.
    - There is controversy over the new airport.
  translations: {zh: 争议, hi: विवाद, es: polémica, ar: جدل, ko: 논란}
- key: convenient-adjective
  word: convenient
  partOfSpeech: adjective
  definition: Easy or suitable for you.
  examples:
    - |-
      Is three o'clock convenient?
      Four would be better.
    - The bus stop is very convenient.
  translations: {zh: 方便的, hi: सुविधाजनक, es: conveniente, ar: مناسب, ko: 편리한}
- key: conventional-adjective
  word: conventional
  partOfSpeech: adjective
  definition: Following the usual way of doing things.
  examples:
    - |-
      Was the wedding unusual?
      No, quite conventional.
    - He soon grew tired of conventional landscapes.
  translations: {zh: 传统的, hi: पारंपरिक, es: convencional, ar: تقليدي, ko: 관습적인}
- key: convert-verb
  word: convert
  partOfSpeech: verb
  definition: To change something into another form.
  examples:
    - |-
      What do solar panels do?
      They convert light into electricity.
    - The body converts food into energy.
  translations: {zh: 转换, hi: परिवर्तित करना, es: convertir, ar: يحوّل, ko: 전환하다}
- key: convey-verb
  word: convey
  partOfSpeech: verb
  definition: To make an idea or feeling known.
  examples:
    - |-
      Why is the music so slow here?
      It conveys her sadness.
    - A few lines can convey movement.
  translations: {zh: 传达, hi: व्यक्त करना, es: transmitir, ar: ينقل, ko: 전달하다}
- key: convoluted-adjective
  word: convoluted
  partOfSpeech: adjective
  definition: Complicated and hard to follow.
  examples:
    - |-
      Did you understand the plot?
      No, it was too convoluted.
    - The rules are long and convoluted.
  translations: {zh: 盘根错节的, hi: उलझा हुआ, es: enrevesado, ar: ملتوٍ, ko: 난해한}
- key: cope-verb
  word: cope
  partOfSpeech: verb
  definition: To manage a difficult situation.
  examples:
    - |-
      How do you cope with two jobs?
      I plan every hour.
    - He is coping well on his own.
  translations: {zh: 应付, hi: सामना करना, es: arreglárselas, ar: يتأقلم, ko: 대처하다}
- key: copious-adjective
  word: copious
  partOfSpeech: adjective
  definition: Large in amount.
  examples:
    - |-
      Did you follow the lecture?
      Yes, I took copious notes.
    - The tree produces copious seeds.
  translations: {zh: 大量的, hi: विपुल, es: copioso, ar: غزير, ko: 방대한}
- key: correlation-noun
  word: correlation
  partOfSpeech: noun
  definition: A link in which two things change together.
  examples:
    - |-
      Do taller people earn more?
      There's a small correlation, but that isn't a cause.
    - The study found a correlation between noise and stress.
  translations: {zh: 相关性, hi: सहसंबंध, es: correlación, ar: ارتباط, ko: 상관관계}
- key: corroborate-verb
  word: corroborate
  partOfSpeech: verb
  definition: To support a statement with further evidence.
  examples:
    - |-
      Can anyone corroborate your story?
      Yes, my neighbor saw it too.
    - The letters corroborate her account.
  translations: {zh: 证实, hi: पुष्टि करना, es: corroborar, ar: يؤيّد بالدليل, ko: 확증하다}
- key: corrosive-adjective-harmful
  word: corrosive
  partOfSpeech: adjective
  definition: Slowly causing harm to feelings or society.
  translations: {zh: 有腐蚀作用的, hi: धीरे-धीरे हानि करने वाला, es: corrosivo, ar: هدّام, ko: 좀먹는}
- key: counterfeit-verb
  word: counterfeit
  partOfSpeech: verb
  definition: To make a false copy in order to cheat.
  translations: {zh: 伪造, hi: जाली नकल बनाना, es: falsificar, ar: يزيّف, ko: 위조하다}
- key: coveted-adjective
  word: coveted
  partOfSpeech: adjective
  definition: Strongly wanted by many people.
  translations: {zh: 令人梦寐以求的, hi: अति वांछित, es: codiciado, ar: مرغوب بشدة, ko: 누구나 탐내는}
- key: cozy-adjective
  word: cozy
  partOfSpeech: adjective
  definition: Small, warm and comfortable.
  examples:
    - |-
      My room is tiny.
      Yes, but it's cozy.
    - We found a cozy corner by the fire.
  translations: {zh: 温馨舒适的, hi: आरामदेह, es: acogedor, ar: دافئ ومريح, ko: 아늑한}
- key: cramped-adjective
  word: cramped
  partOfSpeech: adjective
  definition: Without enough space.
  translations: {zh: 狭窄的, hi: तंग, es: estrecho, ar: ضيّق, ko: 비좁은}
- key: crater-noun
  word: crater
  partOfSpeech: noun
  definition: A round hole made by an impact or a volcano.
  examples:
    - |-
      What are those circles on the moon?
      They're craters.
    - The meteor left a crater a mile wide.
  translations: {zh: 陨石坑；火山口, hi: क्रेटर, es: cráter, ar: فوّهة, ko: '분화구, 운석 구덩이'}
- key: credulous-adjective
  word: credulous
  partOfSpeech: adjective
  definition: Too ready to believe things.
  examples:
    - |-
      He sent money to that prince?
      I'm afraid he's very credulous.
    - The cure was sold to credulous buyers.
  translations: {zh: 轻信的, hi: भोला, es: crédulo, ar: ساذج, ko: 잘 속는}
- key: crevice-noun
  word: crevice
  partOfSpeech: noun
  definition: A narrow crack in rock.
  translations: {zh: 裂缝, hi: दरार, es: grieta, ar: شقّ, ko: 갈라진 틈}
- key: criterion-noun
  word: criterion
  partOfSpeech: noun
  definition: A standard that is used to judge something.
  examples:
    - |-
      How did you choose the sites?
      The main criterion was distance from a road.
    - Cost should not be the only criterion.
  translations: {zh: 标准, hi: मापदंड, es: criterio, ar: معيار, ko: 기준}
- key: crowded-adjective
  word: crowded
  partOfSpeech: adjective
  definition: Full of people.
  examples:
    - |-
      Did you get a seat?
      No, the bus was too crowded.
    - The beach is crowded in July.
  translations: {zh: 拥挤的, hi: भीड़ भरा, es: abarrotado, ar: مزدحم, ko: 붐비는}
- key: crucial-adjective
  word: crucial
  partOfSpeech: adjective
  definition: Extremely important.
  examples:
    - |-
      Does the order of the steps matter?
      Yes, it's crucial.
    - Timing is crucial to a good harvest.
  translations: {zh: 关键的, hi: निर्णायक, es: crucial, ar: حاسم, ko: 결정적인}
- key: crust-noun
  word: crust
  partOfSpeech: noun
  definition: The hard outer layer of the Earth.
  examples:
    - |-
      How thick is the Earth's crust?
      Only a few miles under the oceans.
    - Earthquakes begin where the crust breaks.
  translations: {zh: 地壳, hi: भूपर्पटी, es: corteza, ar: قشرة أرضية, ko: 지각}
- key: culpable-adjective
  word: culpable
  partOfSpeech: adjective
  definition: Deserving blame.
  examples:
    - |-
      Was it the driver's fault?
      The company is equally culpable.
    - The court found both sides culpable.
  translations: {zh: 应受责备的, hi: दोषी, es: culpable, ar: مذنب, ko: 과실이 있는}
- key: culprit-noun
  word: culprit
  partOfSpeech: noun
  definition: The person or thing that causes a problem.
  translations: {zh: 罪魁祸首, hi: दोषी, es: culpable, ar: المتسبّب, ko: 주범}
- key: cumbersome-adjective
  word: cumbersome
  partOfSpeech: adjective
  definition: Slow and awkward to use.
  translations: {zh: 繁琐的, hi: बोझिल, es: engorroso, ar: مُرهِق, ko: 번거로운}
- key: cumbersome-adjective-heavy
  word: cumbersome
  partOfSpeech: adjective
  definition: Large, heavy and hard to carry.
  translations: {zh: 笨重的, hi: भारी-भरकम, es: aparatoso, ar: ثقيل يصعب حمله, ko: 크고 무거운}
- key: cumulative-adjective
  word: cumulative
  partOfSpeech: adjective
  definition: Growing as more and more is added.
  translations: {zh: 累积的, hi: संचयी, es: acumulativo, ar: تراكمي, ko: 누적되는}
- key: curator-noun
  word: curator
  partOfSpeech: noun
  definition: A person who chooses and looks after the objects in a museum.
  translations: {zh: 策展人, hi: संग्रहाध्यक्ष, es: conservador de museo, ar: أمين متحف, ko: 큐레이터}
- key: curious-adjective
  word: curious
  partOfSpeech: adjective
  definition: Wanting to know about something.
  examples:
    - |-
      Why do you ask?
      I'm just curious.
    - The children were curious about my country.
  translations: {zh: 好奇的, hi: जिज्ञासु, es: curioso, ar: فضولي, ko: 궁금한}
- key: currency-noun
  word: currency
  partOfSpeech: noun
  definition: The money that a country uses.
  examples:
    - |-
      Which currency do I need in Japan?
      The yen.
    - A weak currency makes imports expensive.
  translations: {zh: 货币, hi: मुद्रा, es: moneda, ar: عملة, ko: 통화}
- key: curtail-verb
  word: curtail
  partOfSpeech: verb
  definition: To cut short or limit.
  examples:
    - |-
      You're back early.
      Rain curtailed our trip.
    - The law curtails the king's powers.
  translations: {zh: 缩减, hi: कटौती करना, es: restringir, ar: يقلّص, ko: 축소하다}
- key: customs-noun
  word: customs
  partOfSpeech: noun
  definition: The place where bags are checked at a border.
  examples:
    - |-
      What took you so long?
      I was stopped at customs.
    - You must declare food at customs.
  translations: {zh: 海关, hi: सीमा शुल्क, es: aduana, ar: جمارك, ko: 세관}
- key: cut-back-phrase
  word: cut back
  partOfSpeech: phrase
  definition: To use or spend less.
  examples:
    - |-
      My phone bill is huge.
      You'll have to cut back.
    - We cut back on taxis.
  translations: {zh: 削减, hi: कम करना, es: reducir el gasto o el consumo, ar: يقلّل, ko: 줄이다}
