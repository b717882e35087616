- key: day-off-phrase
  word: day off
  partOfSpeech: phrase
  definition: A day when you do not work.
  examples:
    - |-
      Why aren't you at the office?
      It's my day off.
    - I asked for a day off.
  translations: {zh: 休息日, hi: छुट्टी का दिन, es: día libre, ar: يوم إجازة, ko: 쉬는 날}
- key: deadline-noun
  word: deadline
  partOfSpeech: noun
  definition: The time by which something must be finished.
  examples:
    - |-
      Why are you still awake?
      My deadline is at nine.
    - He missed the application deadline.
  translations: {zh: 截止日期, hi: अंतिम तिथि, es: fecha límite, ar: موعد نهائي, ko: 마감일}
- key: deadlock-noun
  word: deadlock
  partOfSpeech: noun
  definition: A situation in which neither side will act or give way.
  translations: {zh: 僵局, hi: गतिरोध, es: punto muerto, ar: طريق مسدود, ko: 교착 상태}
- key: deal-with-phrase
  word: deal with
  partOfSpeech: phrase
  definition: To take action on a problem.
  examples:
    - |-
      A customer is complaining.
      I'll deal with it.
    - She deals with visa questions.
  translations: {zh: 处理, hi: निपटना, es: ocuparse de, ar: يتعامل مع, ko: 처리하다}
- key: dearth-noun
  word: dearth
  partOfSpeech: noun
  definition: A lack of something.
  examples:
    - |-
      Why is the topic so hard to research?
      There's a dearth of records.
    - The region has a dearth of doctors.
  translations: {zh: 匮乏, hi: अभाव, es: escasez, ar: ندرة, ko: 결핍}
- key: debris-noun
  word: debris
  partOfSpeech: noun
  definition: Broken pieces left after something is destroyed.
  examples:
    - |-
      Why is the road blocked?
      There's debris from a landslide.
    - The flood left debris along both banks.
  translations: {zh: 碎屑, hi: मलबा, es: escombros, ar: حطام, ko: 잔해}
- key: debunk-verb
  word: debunk
  partOfSpeech: verb
  definition: To show that a belief is false.
  examples:
    - |-
      Do we use only a tenth of our brains?
      No, that was debunked long ago.
    - The book debunks several myths about diet.
  translations: {zh: 揭穿, hi: पोल खोलना, es: desmentir, ar: يفنّد, ko: 틀렸음을 밝히다}
- key: decay-verb
  word: decay
  partOfSpeech: verb
  definition: To break down slowly by natural processes.
  examples:
    - |-
      Should I clear these leaves?
      No, let them decay and feed the soil.
    - Wood decays quickly in a wet climate.
  translations: {zh: 腐烂, hi: सड़ना, es: descomponerse, ar: يتحلّل, ko: 부패하다}
- key: decipher-verb
  word: decipher
  partOfSpeech: verb
  definition: To work out the meaning of a code or of difficult writing.
  translations: {zh: 破译, hi: गूढ़ लिपि पढ़ना, es: descifrar, ar: يفكّ رموز, ko: 해독하다}
- key: decline-noun
  word: decline
  partOfSpeech: noun
  definition: A gradual loss of strength or amount.
  examples:
    - |-
      What caused the port's decline?
      The river filled with sand.
    - There was a sharp decline in trade.
  translations: {zh: 衰退, hi: गिरावट, es: declive, ar: تراجع, ko: 쇠퇴}
- key: decry-verb
  word: decry
  partOfSpeech: verb
  definition: To say publicly that something is wrong.
  examples:
    - |-
      What do teachers think of the cuts?
      They've decried them.
    - Writers decried the loss of the library.
  translations: {zh: 公开反对, hi: भर्त्सना करना, es: condenar, ar: يندّد بـ, ko: 규탄하다}
- key: deduct-verb
  word: deduct
  partOfSpeech: verb
  definition: To take an amount away from a total.
  translations: {zh: 扣除, hi: घटाना, es: descontar, ar: يخصم, ko: 공제하다}
- key: deference-noun
  word: deference
  partOfSpeech: noun
  definition: Polite respect for another person's wishes.
  examples:
    - |-
      Why was the music turned off?
      In deference to the neighbors.
    - They treated the old judge with deference.
  translations: {zh: 敬重, hi: आदर, es: deferencia, ar: إجلال, ko: 경의}
- key: deficiency-noun
  word: deficiency
  partOfSpeech: noun
  definition: A lack of something that is needed.
  examples:
    - |-
      What did the blood test show?
      An iron deficiency.
    - A vitamin deficiency made the sailors ill.
  translations: {zh: 缺乏, hi: कमी, es: carencia, ar: نقص, ko: 결핍}
- key: deflect-verb
  word: deflect
  partOfSpeech: verb
  definition: To make something change direction.
  translations: {zh: 使偏转, hi: दिशा मोड़ना, es: desviar, ar: يحرف المسار, ko: 방향을 바꾸다}
- key: delay-noun
  word: delay
  partOfSpeech: noun
  definition: A time when you must wait longer than planned.
  examples:
    - |-
      Why aren't we boarding?
      There's a short delay.
    - Fog caused long delays.
  translations: {zh: 延误, hi: देरी, es: retraso, ar: تأخير, ko: 지연}
- key: deliberation-noun
  word: deliberation
  partOfSpeech: noun
  definition: Long and careful discussion or thought.
  translations: {zh: 审议, hi: विचार-विमर्श, es: deliberación, ar: مداولة, ko: 숙고}
- key: deluge-noun
  word: deluge
  partOfSpeech: noun
  definition: A very large amount that arrives at once.
  translations: {zh: 大量涌来的事物, hi: बाढ़, es: avalancha, ar: سيل, ko: 쇄도}
- key: demand-noun
  word: demand
  partOfSpeech: noun
  definition: The amount of something that people want to buy.
  examples:
    - |-
      Why are flights so expensive in August?
      Demand is high.
    - The demand for bicycles has doubled.
  translations: {zh: 需求, hi: माँग, es: demanda, ar: طلب, ko: 수요}
- key: denounce-verb
  word: denounce
  partOfSpeech: verb
  definition: To say in public that something is wrong.
  translations: {zh: 谴责, hi: निंदा करना, es: denunciar, ar: يندّد بـ, ko: 비난하다}
- key: dense-adjective
  word: dense
  partOfSpeech: adjective
  definition: Heavy for its size, or closely packed.
  examples:
    - |-
      Why does ice float?
      It's less dense than water.
    - The planet has a dense iron core.
  translations: {zh: 密度大的, hi: घना, es: denso, ar: كثيف, ko: 밀도가 높은}
- key: departure-noun
  word: departure
  partOfSpeech: noun
  definition: The act of leaving on a trip.
  examples:
    - |-
      When should I get to the airport?
      Three hours before departure.
    - The board shows all departures.
  translations: {zh: 出发, hi: प्रस्थान, es: salida, ar: مغادرة, ko: 출발}
- key: depend-verb
  word: depend
  partOfSpeech: verb
  definition: To be decided by something else.
  examples:
    - |-
      Are you coming to the beach?
      It depends on the weather.
    - The price depends on the size.
  translations: {zh: 取决于, hi: निर्भर होना, es: depender, ar: يعتمد على, ko: ~에 달려 있다}
- key: depict-verb
  word: depict
  partOfSpeech: verb
  definition: To show in a picture or describe in words.
  examples:
    - |-
      What does the painting depict?
      A market at dawn.
    - The novel depicts life on a farm.
  translations: {zh: 描绘, hi: चित्रित करना, es: representar, ar: يصوّر, ko: 묘사하다}
- key: deplete-verb
  word: deplete
  partOfSpeech: verb
  definition: To use up most of a supply.
  examples:
    - |-
      Why are the wells dry?
      Farming has depleted the groundwater.
    - Growing one crop every year depletes the soil.
  translations: {zh: 耗尽, hi: क्षीण करना, es: agotar, ar: يستنزف, ko: 고갈시키다}
- key: deposit-noun
  word: deposit
  partOfSpeech: noun
  definition: Money that you pay first and may get back later.
  examples:
    - |-
      Will I get my deposit back?
      Yes, if nothing is damaged.
    - The deposit is one month's rent.
  translations: {zh: 押金, hi: जमानत राशि, es: fianza, ar: مبلغ تأمين, ko: 보증금}
- key: deride-verb
  word: deride
  partOfSpeech: verb
  definition: To laugh at something with contempt.
  examples:
    - |-
      Was the invention popular at first?
      No, people derided it.
    - Critics derided the tower as ugly.
  translations: {zh: 嘲笑, hi: खिल्ली उड़ाना, es: ridiculizar, ar: يسخر من, ko: 조롱하다}
- key: derision-noun
  word: derision
  partOfSpeech: noun
  definition: Unkind laughter at something thought to be foolish.
  translations: {zh: 嘲笑, hi: उपहास, es: burla, ar: سخرية, ko: 조롱}
- key: derivative-adjective
  word: derivative
  partOfSpeech: adjective
  definition: Copied from others and not original.
  examples:
    - |-
      Did you like the new band?
      They're a bit derivative.
    - His early poems are derivative.
  translations: {zh: 缺乏独创性的, hi: अमौलिक, es: poco original, ar: مقلَّد, ko: 독창성 없는}
- key: derive-verb
  word: derive
  partOfSpeech: verb
  definition: To get something from a source.
  examples:
    - |-
      Where does the word “salary” come from?
      It's derived from Latin.
    - Many medicines are derived from plants.
  translations: {zh: 源自, hi: प्राप्त करना, es: derivar, ar: يشتق, ko: 유래하다}
- key: destination-noun
  word: destination
  partOfSpeech: noun
  definition: The place you are traveling to.
  examples:
    - |-
      What's your final destination?
      Toronto.
    - We reached our destination at dawn.
  translations: {zh: 目的地, hi: गंतव्य, es: destino, ar: وجهة, ko: 목적지}
- key: destitute-adjective
  word: destitute
  partOfSpeech: adjective
  definition: Without money, food or a home.
  translations: {zh: 赤贫的, hi: कंगाल, es: indigente, ar: مُعدِم, ko: 극빈한}
- key: detect-verb
  word: detect
  partOfSpeech: verb
  definition: To notice something that is hard to see or sense.
  examples:
    - |-
      How did they find the leak?
      A sensor detected the gas.
    - Dogs can detect very faint smells.
  translations: {zh: 察觉；探测, hi: पता लगाना, es: detectar, ar: يكشف, ko: 감지하다}
- key: deteriorate-verb
  word: deteriorate
  partOfSpeech: verb
  definition: To become worse in condition.
  translations: {zh: 变坏, hi: बिगड़ना, es: deteriorarse, ar: يتدهور, ko: 악화되다}
- key: devastate-verb
  word: devastate
  partOfSpeech: verb
  definition: To damage something very badly.
  translations: {zh: 摧毁, hi: तबाह करना, es: devastar, ar: يدمّر, ko: 황폐화하다}
- key: device-noun
  word: device
  partOfSpeech: noun
  definition: A small machine made for one purpose.
  examples:
    - |-
      What's that on your wrist?
      A device that counts my steps.
    - The device shuts off when it gets too hot.
  translations: {zh: 装置, hi: उपकरण, es: dispositivo, ar: جهاز, ko: 장치}
- key: devise-verb
  word: devise
  partOfSpeech: verb
  definition: To invent a plan or a system.
  translations: {zh: 设计, hi: ईजाद करना, es: idear, ar: يبتكر, ko: 고안하다}
- key: dexterity-noun
  word: dexterity
  partOfSpeech: noun
  definition: Skill in using the hands.
  translations: {zh: 灵巧, hi: हस्तकौशल, es: destreza, ar: براعة يدوية, ko: 손재주}
- key: diagnose-verb
  word: diagnose
  partOfSpeech: verb
  definition: To find out which illness someone has.
  examples:
    - |-
      Do they know what's wrong?
      They diagnosed an ear infection.
    - The disease is hard to diagnose early.
  translations: {zh: 诊断, hi: निदान करना, es: diagnosticar, ar: يشخّص, ko: 진단하다}
- key: dichotomy-noun
  word: dichotomy
  partOfSpeech: noun
  definition: A division into two opposite things.
  examples:
    - |-
      Is it art or science?
      That's a false dichotomy.
    - The novel explores the dichotomy of city and country.
  translations: {zh: 二分法, hi: द्विभाजन, es: dicotomía, ar: ثنائية, ko: 이분법}
- key: didactic-adjective
  word: didactic
  partOfSpeech: adjective
  definition: Intended to teach, often too obviously.
  examples:
    - |-
      Did the children like the story?
      No, it was too didactic.
    - His later novels are openly didactic.
  translations: {zh: 说教的, hi: उपदेशात्मक, es: didáctico, ar: تعليمي, ko: 교훈적인}
- key: diffident-adjective
  word: diffident
  partOfSpeech: adjective
  ipa: ˈdɪfɪdənt
  definition: Shy because of a lack of confidence.
  examples:
    - |-
      Why doesn't he share his ideas?
      He's too diffident.
    - She gave a diffident smile and sat at the back.
  translations: {zh: 缺乏自信的, hi: संकोची, es: tímido, ar: خجول, ko: 소심한}
- key: digest-verb
  word: digest
  partOfSpeech: verb
  definition: To break down food inside the body.
  examples:
    - |-
      Why don't you drink milk?
      I can't digest it well.
    - Cows take a long time to digest grass.
  translations: {zh: 消化, hi: पचाना, es: digerir, ar: يهضم, ko: 소화하다}
- key: digress-verb
  word: digress
  partOfSpeech: verb
  definition: To move away from the main subject.
  examples:
    - |-
      Weren't you talking about taxes?
      Sorry, I digressed.
    - The author often digresses into family history.
  translations: {zh: 离题, hi: विषय से भटकना, es: divagar, ar: يستطرد, ko: 주제에서 벗어나다}
- key: diminish-verb
  word: diminish
  partOfSpeech: verb
  definition: To become or make smaller.
  examples:
    - |-
      Does it still hurt?
      The pain is diminishing.
    - The river diminishes to a stream in summer.
  translations: {zh: 减少, hi: कम होना, es: disminuir, ar: يتضاءل, ko: 줄어들다}
- key: directions-noun
  word: directions
  partOfSpeech: noun
  definition: Instructions for getting to a place.
  examples:
    - |-
      We're lost.
      Let's ask for directions.
    - Her directions were very clear.
  translations: {zh: 路线指引, hi: रास्ते की जानकारी, es: indicaciones, ar: إرشادات الطريق, ko: 길 안내}
- key: disappointed-adjective
  word: disappointed
  partOfSpeech: adjective
  definition: Unhappy because something was not as you hoped.
  examples:
    - |-
      How was the concert?
      I was a bit disappointed.
    - He was disappointed with his grade.
  translations: {zh: 失望的, hi: निराश, es: decepcionado, ar: خائب الأمل, ko: 실망한}
- key: disclose-verb
  word: disclose
  partOfSpeech: verb
  definition: To make something known.
  translations: {zh: 透露, hi: प्रकट करना, es: revelar, ar: يُفصح عن, ko: 밝히다}
- key: discount-noun
  word: discount
  partOfSpeech: noun
  definition: An amount that is taken off a price.
  examples:
    - |-
      Is there a student discount?
      Yes, ten percent.
    - Members get a discount on books.
  translations: {zh: 折扣, hi: छूट, es: descuento, ar: خصم, ko: 할인}
- key: discrete-adjective
  word: discrete
  partOfSpeech: adjective
  definition: Separate and distinct.
  translations: {zh: 分立的, hi: पृथक, es: diferenciado, ar: منفصل, ko: 별개의}
- key: discuss-verb
  word: discuss
  partOfSpeech: verb
  definition: To talk or write about something and consider different ideas.
  examples:
    - |-
      Can we discuss my grade?
      Of course. Come to my office at two.
    - The committee met to discuss the new timetable.
  translations: {zh: 讨论, hi: चर्चा करना, es: 'hablar de, debatir', ar: يناقش, ko: 논의하다}
- key: disdain-noun
  word: disdain
  partOfSpeech: noun
  definition: The feeling that something does not deserve respect.
  examples:
    - |-
      Does he watch television?
      No, he speaks of it with disdain.
    - She showed disdain for fashion.
  translations: {zh: 鄙视, hi: तिरस्कार, es: desdén, ar: ازدراء, ko: 경멸}
- key: disdain-verb
  word: disdain
  partOfSpeech: verb
  definition: To think something does not deserve respect.
  translations: {zh: 鄙视, hi: तिरस्कार करना, es: desdeñar, ar: يزدري, ko: 경멸하다}
- key: disinterested-adjective
  word: disinterested
  partOfSpeech: adjective
  definition: Fair because you have nothing to gain.
  examples:
    - |-
      Why ask an outsider?
      We need disinterested advice.
    - A referee must be disinterested.
  translations: {zh: 公正无私的, hi: निष्पक्ष, es: imparcial, ar: غير منحاز, ko: 사심 없는}
- key: dismantle-verb
  word: dismantle
  partOfSpeech: verb
  definition: To take something apart piece by piece.
  translations: {zh: 拆卸, hi: खोलकर अलग करना, es: desmontar, ar: يفكّك, ko: 해체하다}
- key: dismiss-verb-reject
  word: dismiss
  partOfSpeech: verb
  definition: To decide that something is not worth considering.
  translations: {zh: 不予考虑, hi: खारिज करना, es: descartar, ar: يستبعد, ko: 일축하다}
- key: disparage-verb
  word: disparage
  partOfSpeech: verb
  definition: To speak of something as having little value.
  examples:
    - |-
      It's only a school play.
      Don't disparage their work.
    - He disparaged his rivals at every chance.
  translations: {zh: 贬低, hi: नीचा दिखाना, es: menospreciar, ar: يستخف بـ, ko: 폄하하다}
- key: disperse-verb
  word: disperse
  partOfSpeech: verb
  definition: To spread over a wide area.
  translations: {zh: 散播, hi: बिखेरना, es: dispersar, ar: ينشر, ko: 퍼뜨리다}
- key: disreputable-adjective
  word: disreputable
  partOfSpeech: adjective
  definition: Thought to be dishonest or shameful.
  translations: {zh: 不光彩的, hi: बदनाम, es: deshonroso, ar: سيّئ السمعة, ko: 평판이 나쁜}
- key: disrupt-verb
  word: disrupt
  partOfSpeech: verb
  definition: To stop something from continuing normally.
  examples:
    - |-
      Why are the trains late?
      A strike has disrupted the service.
    - Dams disrupt the movement of fish.
  translations: {zh: 扰乱, hi: बाधित करना, es: perturbar, ar: يعطّل, ko: 지장을 주다}
- key: dissemble-verb
  word: dissemble
  partOfSpeech: verb
  definition: To hide your true feelings or plans.
  examples:
    - |-
      Could you tell that she was angry?
      Yes, she's bad at dissembling.
    - A spy must learn to dissemble.
  translations: {zh: 掩饰, hi: भाव छिपाना, es: disimular, ar: يخفي حقيقته, ko: 본심을 숨기다}
- key: dissolve-verb
  word: dissolve
  partOfSpeech: verb
  definition: To mix into a liquid and become part of it.
  examples:
    - |-
      How was this cave formed?
      Rainwater dissolved the limestone.
    - Sugar dissolves faster in hot water.
  translations: {zh: 溶解, hi: घुलना, es: disolverse, ar: يذوب, ko: 용해되다}
- key: distinct-adjective
  word: distinct
  partOfSpeech: adjective
  definition: Clearly different or separate.
  examples:
    - |-
      Aren't they dialects?
      No, they're two distinct languages.
    - The island has three distinct climates.
  translations: {zh: 截然不同的, hi: भिन्न, es: distinto, ar: متمايز, ko: 뚜렷이 다른}
- key: distinguish-verb
  word: distinguish
  partOfSpeech: verb
  definition: To see the difference between things.
  examples:
    - |-
      Which twin is that?
      I can't distinguish them.
    - Readers must distinguish fact from opinion.
  translations: {zh: 区分, hi: भेद करना, es: distinguir, ar: يميّز, ko: 구별하다}
- key: distract-verb
  word: distract
  partOfSpeech: verb
  definition: To take someone's attention away.
  examples:
    - |-
      Why is your phone in the drawer?
      It distracts me.
    - The noise distracted the drivers.
  translations: {zh: 使分心, hi: ध्यान भटकाना, es: distraer, ar: يشتّت, ko: 주의를 산만하게 하다}
- key: distribute-verb
  word: distribute
  partOfSpeech: verb
  definition: To share or deliver something among many people or places.
  examples:
    - |-
      How does the food reach the villages?
      Volunteers distribute it by truck.
    - The firm distributes books to small stores.
  translations: {zh: 分发, hi: वितरित करना, es: distribuir, ar: يوزّع, ko: 배포하다}
- key: diversity-noun
  word: diversity
  partOfSpeech: noun
  definition: The presence of many different kinds.
  examples:
    - |-
      Why study this one forest?
      Its diversity is amazing.
    - Crop diversity protects farmers against disease.
  translations: {zh: 多样性, hi: विविधता, es: diversidad, ar: تنوّع, ko: 다양성}
- key: dizzy-adjective
  word: dizzy
  partOfSpeech: adjective
  definition: Feeling that everything is turning.
  examples:
    - |-
      Are you all right?
      I feel a little dizzy.
    - Standing up fast makes me dizzy.
  translations: {zh: 头晕的, hi: जिसे चक्कर आ रहा हो, es: mareado, ar: مصاب بدوار, ko: 어지러운}
- key: doctrine-noun
  word: doctrine
  partOfSpeech: noun
  definition: A belief or set of beliefs that is taught as true.
  translations: {zh: 信条, hi: सिद्धांत, es: doctrina, ar: مذهب, ko: 신조}
- key: dogmatic-adjective
  word: dogmatic
  partOfSpeech: adjective
  definition: Certain that you are right and unwilling to discuss it.
  examples:
    - |-
      Can you reason with him?
      No, he's too dogmatic.
    - Good scientists avoid dogmatic claims.
  translations: {zh: 教条的, hi: हठधर्मी, es: dogmático, ar: متعصّب لرأيه, ko: 독단적인}
- key: domesticate-verb
  word: domesticate
  partOfSpeech: verb
  definition: To breed wild animals or plants for human use.
  examples:
    - |-
      Which animal was domesticated first?
      The dog.
    - People domesticated corn in Mexico.
  translations: {zh: 驯化, hi: पालतू बनाना, es: domesticar, ar: يستأنس, ko: 길들이다}
- key: dominant-adjective
  word: dominant
  partOfSpeech: adjective
  definition: Stronger or more common than the others.
  examples:
    - |-
      What kind of trees are these?
      Oak is dominant here.
    - Coal was the dominant fuel for a century.
  translations: {zh: 占主导的, hi: प्रमुख, es: dominante, ar: مهيمن, ko: 지배적인}
- key: donate-verb
  word: donate
  partOfSpeech: verb
  definition: To give something in order to help.
  translations: {zh: 捐赠, hi: दान करना, es: donar, ar: يتبرع, ko: 기부하다}
- key: dormant-adjective
  word: dormant
  partOfSpeech: adjective
  definition: Not active or growing now, but able to start later.
  translations: {zh: 休眠的, hi: सुप्त, es: latente, ar: خامل, ko: 휴면 중인}
- key: dormitory-noun
  word: dormitory
  partOfSpeech: noun
  definition: A building where students live.
  examples:
    - |-
      Do you rent an apartment?
      No, I live in a dormitory.
    - The dormitory has a shared kitchen.
  translations: {zh: 宿舍, hi: छात्रावास, es: residencia estudiantil, ar: سكن طلابي, ko: 기숙사}
- key: dose-noun
  word: dose
  partOfSpeech: noun
  definition: The amount of medicine taken at one time.
  examples:
    - |-
      Can I take three of these?
      No, the dose is one tablet.
    - A small dose is enough for a child.
  translations: {zh: 剂量, hi: खुराक, es: dosis, ar: جرعة, ko: 복용량}
- key: drastic-adjective
  word: drastic
  partOfSpeech: adjective
  definition: Extreme in its effect.
  translations: {zh: 剧烈的, hi: भारी, es: drástico, ar: جذري, ko: 급격한}
- key: drawback-noun
  word: drawback
  partOfSpeech: noun
  definition: A disadvantage.
  examples:
    - |-
      The apartment sounds perfect.
      The only drawback is the noise.
    - Every method has its drawbacks.
  translations: {zh: 缺点, hi: खामी, es: inconveniente, ar: عيب, ko: 단점}
- key: drop-by-phrase
  word: drop by
  partOfSpeech: phrase
  definition: To make a short, informal visit.
  examples:
    - |-
      When can I return your book?
      Drop by any time.
    - A neighbor dropped by with some soup.
  translations: {zh: 顺便拜访, hi: मिलने आ जाना, es: pasarse, ar: يمرّ لزيارة, ko: 잠깐 들르다}
- key: drop-off-phrase
  word: drop off
  partOfSpeech: phrase
  definition: To take someone to a place and leave them there.
  examples:
    - |-
      Where shall I drop you off?
      At the station, please.
    - The bus drops off passengers here.
  translations: {zh: 让……下车, hi: गाड़ी से छोड़ना, es: dejar, ar: يوصل, ko: 내려 주다}
- key: drought-noun
  word: drought
  partOfSpeech: noun
  definition: A long period with little or no rain.
  examples:
    - |-
      Why can't we water the garden?
      There's a drought.
    - The drought ruined the wheat harvest.
  translations: {zh: 干旱, hi: सूखा, es: sequía, ar: جفاف, ko: 가뭄}
- key: dubious-adjective
  word: dubious
  partOfSpeech: adjective
  definition: Probably not true, good or honest.
  examples:
    - |-
      They guarantee a perfect score.
      That sounds dubious.
    - The painting is of dubious origin.
  translations: {zh: 可疑的, hi: संदिग्ध, es: dudoso, ar: مريب, ko: 미심쩍은}
- key: duplicity-noun
  word: duplicity
  partOfSpeech: noun
  definition: Dishonest behavior that hides your real aims.
  examples:
    - |-
      He promised the job to both of us.
      Such duplicity!
    - The letters revealed the envoy's duplicity.
  translations: {zh: 两面派行为, hi: कपट, es: doblez, ar: خداع, ko: 이중성}
- key: durable-adjective
  word: durable
  partOfSpeech: adjective
  definition: Able to last a long time without damage.
  examples:
    - |-
      These boots are expensive.
      Yes, but they're very durable.
    - Stone is more durable than wood.
  translations: {zh: 耐用的, hi: टिकाऊ, es: duradero, ar: متين, ko: 내구성 있는}
- key: dusk-noun
  word: dusk
  partOfSpeech: noun
  definition: The time just before night.
  translations: {zh: 黄昏, hi: गोधूलि, es: anochecer, ar: الغسق, ko: 해 질 녘}
- key: dwindle-verb
  word: dwindle
  partOfSpeech: verb
  definition: To become slowly smaller or fewer.
  translations: {zh: 逐渐减少, hi: घटते जाना, es: menguar, ar: يتضاءل, ko: 줄어들다}
- key: dynasty-noun
  word: dynasty
  partOfSpeech: noun
  definition: A series of rulers from one family.
  examples:
    - |-
      How old is this vase?
      It's from the Ming dynasty.
    - The dynasty ruled for three centuries.
  translations: {zh: 王朝, hi: राजवंश, es: dinastía, ar: سلالة حاكمة, ko: 왕조}
