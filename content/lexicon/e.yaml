- key: ear-noun-grain
  word: ear
  partOfSpeech: noun
  ipa: ɪr
  definition: The part of a grain plant that holds the seeds.
  translations: {zh: 穗, hi: बाली, es: 'espiga, mazorca', ar: سنبلة، كوز, ko: 이삭}
- key: eat-out-phrase
  word: eat out
  partOfSpeech: phrase
  definition: To have a meal in a restaurant.
  examples:
    - |-
      I don't want to cook.
      Let's eat out.
    - We eat out once a month.
  translations: {zh: 下馆子, hi: बाहर खाना, es: comer fuera, ar: يأكل في مطعم, ko: 외식하다}
- key: ebullient-adjective
  word: ebullient
  partOfSpeech: adjective
  definition: Full of cheerful energy.
  examples:
    - |-
      How was she after the result?
      Ebullient!
    - An ebullient crowd filled the square.
  translations: {zh: 兴高采烈的, hi: उल्लसित, es: exultante, ar: مفعم بالحماس, ko: 활기 넘치는}
- key: eclectic-adjective
  word: eclectic
  partOfSpeech: adjective
  definition: Taken from many different sources.
  examples:
    - |-
      You have both opera and rap here.
      My taste is eclectic.
    - The house is an eclectic mix of styles.
  translations: {zh: 兼收并蓄的, hi: विविध स्रोतों वाला, es: ecléctico, ar: انتقائي, ko: 절충적인}
- key: ecosystem-noun
  word: ecosystem
  partOfSpeech: noun
  definition: All the living things in a place and the way they affect each other.
  examples:
    - |-
      It's only a small pond.
      But it's a whole ecosystem.
    - One new species can change an ecosystem.
  translations: {zh: 生态系统, hi: पारिस्थितिकी तंत्र, es: ecosistema, ar: نظام بيئي, ko: 생태계}
- key: efficient-adjective
  word: efficient
  partOfSpeech: adjective
  definition: Working well without waste.
  examples:
    - |-
      Why replace the old oven?
      The new one is far more efficient.
    - An efficient team needs few meetings.
  translations: {zh: 高效的, hi: कुशल, es: eficiente, ar: كفء, ko: 효율적인}
- key: effusive-adjective
  word: effusive
  partOfSpeech: adjective
  ipa: ɪˈfjuːsɪv
  definition: Showing a great deal of praise or feeling.
  examples:
    - |-
      Did she like the gift?
      Her thanks were effusive.
    - The host gave us an effusive welcome.
  translations: {zh: 热情洋溢的, hi: भावविभोर, es: efusivo, ar: فيّاض المشاعر, ko: 감정이 넘치는}
- key: egregious-adjective
  word: egregious
  partOfSpeech: adjective
  definition: Extremely and obviously bad.
  examples:
    - |-
      They spelled the author's name wrong.
      What an egregious error!
    - It was an egregious abuse of power.
  translations: {zh: 极其恶劣的, hi: घोर, es: flagrante, ar: فادح, ko: 지독한}
- key: elaborate-adjective
  word: elaborate
  partOfSpeech: adjective
  definition: Having many careful details.
  examples:
    - |-
      Did the costumes take long to make?
      Months. They're very elaborate.
    - The door is covered with elaborate carvings.
  translations: {zh: 精心制作的, hi: अलंकृत, es: elaborado, ar: متقن التفاصيل, ko: 정교한}
- key: elapse-verb
  word: elapse
  partOfSpeech: verb
  definition: To pass, when speaking of time.
  translations: {zh: （时间）流逝, hi: बीतना, es: transcurrir, ar: ينقضي, ko: 경과하다}
- key: elective-noun
  word: elective
  partOfSpeech: noun
  definition: A course that you may choose but need not take.
  examples:
    - |-
      Why is an engineer taking drama?
      It's my elective.
    - Students choose two electives a year.
  translations: {zh: 选修课, hi: वैकल्पिक विषय, es: asignatura optativa, ar: مقرر اختياري, ko: 선택 과목}
- key: elevation-noun
  word: elevation
  partOfSpeech: noun
  definition: Height above the level of the sea.
  examples:
    - |-
      Why is it so cool here?
      We're at a high elevation.
    - Trees cannot grow above a certain elevation.
  translations: {zh: 海拔, hi: ऊँचाई, es: altitud, ar: ارتفاع, ko: 해발 고도}
- key: eligible-adjective
  word: eligible
  partOfSpeech: adjective
  definition: Allowed to do or get something because you meet the conditions.
  examples:
    - |-
      Can first-year students apply?
      Yes, everyone is eligible.
    - She is eligible for a travel grant.
  translations: {zh: 有资格的, hi: पात्र, es: que cumple los requisitos, ar: مؤهّل, ko: 자격이 있는}
- key: eliminate-verb
  word: eliminate
  partOfSpeech: verb
  definition: To remove something completely.
  examples:
    - |-
      How did you save so much?
      I eliminated small daily expenses.
    - The vaccine eliminated the disease from the region.
  translations: {zh: 消除, hi: समाप्त करना, es: eliminar, ar: يقضي على, ko: 제거하다}
- key: eloquent-adjective
  word: eloquent
  partOfSpeech: adjective
  definition: Able to express ideas well and move people.
  examples:
    - |-
      Did you enjoy the speech?
      Yes, she was very eloquent.
    - He made an eloquent plea for peace.
  translations: {zh: 雄辩的, hi: वाक्पटु, es: elocuente, ar: بليغ, ko: 언변이 뛰어난}
- key: elusive-adjective
  word: elusive
  partOfSpeech: adjective
  definition: Difficult to find or get.
  translations: {zh: 难以获得的, hi: मुश्किल से मिलने वाला, es: esquivo, ar: بعيد المنال, ko: 찾기 힘든}
- key: embarrassed-adjective
  word: embarrassed
  partOfSpeech: adjective
  definition: Uncomfortable about what others may think of you.
  examples:
    - |-
      I waved at a stranger.
      Don't be embarrassed.
    - He was too embarrassed to ask again.
  translations: {zh: 难为情的, hi: शर्मिंदा, es: avergonzado, ar: مُحرَج, ko: 창피한}
- key: embedded-adjective
  word: embedded
  partOfSpeech: adjective
  definition: Fixed firmly inside something.
  translations: {zh: 嵌入的, hi: धँसा हुआ, es: incrustado, ar: مغروس, ko: 박혀 있는}
- key: emerge-verb
  word: emerge
  partOfSpeech: verb
  definition: To appear or become known.
  examples:
    - |-
      Do they know what happened?
      New details are emerging.
    - A clear pattern emerged from the data.
  translations: {zh: 出现, hi: उभरना, es: surgir, ar: يظهر, ko: 드러나다}
- key: eminent-adjective
  word: eminent
  partOfSpeech: adjective
  definition: Famous and respected in a profession.
  translations: {zh: 杰出的, hi: प्रख्यात, es: eminente, ar: مرموق, ko: 저명한}
- key: emission-noun
  word: emission
  partOfSpeech: noun
  definition: Gas or other material that is sent into the air.
  examples:
    - |-
      Why take the train?
      Its emissions are much lower.
    - The factory cut its emissions by half.
  translations: {zh: 排放, hi: उत्सर्जन, es: emisión, ar: انبعاث, ko: 배출}
- key: emit-verb
  word: emit
  partOfSpeech: verb
  definition: To send out light, sound or gas.
  examples:
    - |-
      Do planets emit their own light?
      No, we see reflected sunlight.
    - The device emits a high sound.
  translations: {zh: 发出, hi: उत्सर्जित करना, es: emitir, ar: يُصدر, ko: 방출하다}
- key: empathy-noun
  word: empathy
  partOfSpeech: noun
  definition: The ability to understand how someone else feels.
  examples:
    - |-
      What makes her such a good nurse?
      Her empathy.
    - Stories can help children develop empathy.
  translations: {zh: 同理心, hi: समानुभूति, es: empatía, ar: تعاطف, ko: 공감}
- key: emphasize-verb
  word: emphasize
  partOfSpeech: verb
  definition: To give something special importance.
  examples:
    - |-
      What should I remember from the talk?
      She emphasized safety.
    - The report emphasizes the need for training.
  translations: {zh: 强调, hi: ज़ोर देना, es: recalcar, ar: يشدّد على, ko: 강조하다}
- key: empirical-adjective
  word: empirical
  partOfSpeech: adjective
  definition: Based on what is seen or measured.
  examples:
    - |-
      The theory sounds convincing.
      Yes, but it needs empirical support.
    - Her empirical work covers forty villages.
  translations: {zh: 实证的, hi: अनुभवजन्य, es: empírico, ar: تجريبي, ko: 실증적인}
- key: enclose-verb
  word: enclose
  partOfSpeech: verb
  definition: To put a fence or wall around something.
  translations: {zh: 围起来, hi: घेरना, es: cercar, ar: يسيّج, ko: 둘러싸다}
- key: endangered-adjective
  word: endangered
  partOfSpeech: adjective
  definition: At risk of dying out completely.
  examples:
    - |-
      Why is this beach closed?
      Endangered turtles nest here.
    - It is illegal to sell endangered plants.
  translations: {zh: 濒危的, hi: संकटग्रस्त, es: en peligro de extinción, ar: مهدّد بالانقراض, ko: 멸종 위기의}
- key: enervate-verb
  word: enervate
  partOfSpeech: verb
  ipa: ˈenərˌveɪt
  definition: To take away someone's energy.
  examples:
    - |-
      Why is nobody working?
      This heat enervates us.
    - The long illness had enervated him.
  translations: {zh: 使衰弱, hi: शक्तिहीन करना, es: debilitar, ar: يوهن, ko: 기력을 빼앗다}
- key: enforce-verb
  word: enforce
  partOfSpeech: verb
  definition: To make sure that people obey a rule.
  examples:
    - |-
      Everyone parks here.
      That's because nobody enforces the rule.
    - Cameras help to enforce the speed limit.
  translations: {zh: 强制执行, hi: लागू करवाना, es: hacer cumplir, ar: يفرض, ko: 집행하다}
- key: engender-verb
  word: engender
  partOfSpeech: verb
  definition: To cause a feeling or situation.
  examples:
    - |-
      Why publish everyone's salary?
      Openness engenders trust.
    - The decision engendered much debate.
  translations: {zh: 引起, hi: जन्म देना, es: engendrar, ar: يُحدث, ko: 낳다}
- key: enhance-verb
  word: enhance
  partOfSpeech: verb
  definition: To make something better.
  examples:
    - |-
      The photo is too dark.
      This program can enhance it.
    - Good lighting enhances safety.
  translations: {zh: 增强, hi: बेहतर बनाना, es: mejorar, ar: يحسّن, ko: 향상시키다}
- key: enroll-verb
  word: enroll
  partOfSpeech: verb
  definition: To officially join a course.
  examples:
    - |-
      Is it too late to enroll?
      No, you have until Friday.
    - She enrolled in two evening classes.
  translations: {zh: 注册, hi: नामांकन कराना, es: matricularse, ar: يلتحق, ko: 등록하다}
- key: entrepreneur-noun
  word: entrepreneur
  partOfSpeech: noun
  definition: A person who starts a business.
  examples:
    - |-
      Does your sister work for a company?
      No, she's an entrepreneur.
    - The bank lends to young entrepreneurs.
  translations: {zh: 创业者, hi: उद्यमी, es: emprendedor, ar: رائد أعمال, ko: 기업가}
- key: entrust-verb
  word: entrust
  partOfSpeech: verb
  definition: To put something valuable in another's care.
  translations: {zh: 托付, hi: सौंपना, es: confiar, ar: يأتمن, ko: 맡기다}
- key: enzyme-noun
  word: enzyme
  partOfSpeech: noun
  definition: A substance in the body that speeds up a chemical change.
  translations: {zh: 酶, hi: एंज़ाइम, es: enzima, ar: إنزيم, ko: 효소}
- key: ephemeral-adjective
  word: ephemeral
  partOfSpeech: adjective
  definition: Lasting a very short time.
  examples:
    - |-
      The blossoms have gone already.
      They're so ephemeral.
    - Online fame is often ephemeral.
  translations: {zh: 短暂的, hi: क्षणभंगुर, es: efímero, ar: سريع الزوال, ko: 덧없는}
- key: epidemic-noun
  word: epidemic
  partOfSpeech: noun
  definition: Many cases of a disease at the same time.
  examples:
    - |-
      Why did the city build sewers?
      To stop a cholera epidemic.
    - The epidemic lasted all winter.
  translations: {zh: 流行病, hi: महामारी, es: epidemia, ar: وباء, ko: 유행병}
- key: equanimity-noun
  word: equanimity
  partOfSpeech: noun
  definition: Calmness in a difficult situation.
  examples:
    - |-
      Was he upset about the delay?
      No, he took it with equanimity.
    - She faced the news with equanimity.
  translations: {zh: 镇定, hi: समभाव, es: ecuanimidad, ar: رباطة جأش, ko: 평정}
- key: equivocate-verb
  word: equivocate
  partOfSpeech: verb
  definition: To speak unclearly in order to avoid the truth.
  examples:
    - |-
      Did the minister answer?
      No, he equivocated.
    - The witness equivocated when asked about the money.
  translations: {zh: 含糊其辞, hi: गोलमोल बात करना, es: usar evasivas, ar: يراوغ, ko: 얼버무리다}
- key: era-noun
  word: era
  partOfSpeech: noun
  definition: A period of history with a particular character.
  examples:
    - |-
      Why are these stations so grand?
      They were built in the era of steam.
    - The printing press began a new era.
  translations: {zh: 时代, hi: युग, es: era, ar: عصر, ko: 시대}
- key: eradicate-verb
  word: eradicate
  partOfSpeech: verb
  definition: To destroy something completely.
  examples:
    - |-
      Does smallpox still occur?
      No, it has been eradicated.
    - Rats were eradicated from the island.
  translations: {zh: 根除, hi: उन्मूलन करना, es: erradicar, ar: يستأصل, ko: 근절하다}
- key: erect-verb
  word: erect
  partOfSpeech: verb
  definition: To build.
  translations: {zh: 建造, hi: खड़ा करना, es: erigir, ar: يشيّد, ko: 세우다}
- key: erode-verb
  word: erode
  partOfSpeech: verb
  definition: To wear something away slowly.
  translations: {zh: 侵蚀, hi: अपरदन करना, es: erosionar, ar: يحتّ, ko: 침식하다}
- key: erosion-noun
  word: erosion
  partOfSpeech: noun
  definition: The wearing away of land by water or wind.
  examples:
    - |-
      Why is the cliff path closed?
      Erosion has made it unsafe.
    - Tree roots slow the erosion of soil.
  translations: {zh: 侵蚀, hi: अपरदन, es: erosión, ar: تعرية, ko: 침식}
- key: erudite-adjective
  word: erudite
  partOfSpeech: adjective
  definition: Having great knowledge from study.
  examples:
    - |-
      She quoted three Greek poets.
      She's remarkably erudite.
    - The notes are erudite but readable.
  translations: {zh: 博学的, hi: विद्वान, es: erudito, ar: واسع المعرفة, ko: 박식한}
- key: erupt-verb
  word: erupt
  partOfSpeech: verb
  definition: To throw out hot rock, ash and gas.
  examples:
    - |-
      Is that volcano dangerous?
      It last erupted a century ago.
    - Small earthquakes often occur before a volcano erupts.
  translations: {zh: 喷发, hi: फटना, es: entrar en erupción, ar: يثور, ko: 분출하다}
- key: esoteric-adjective
  word: esoteric
  partOfSpeech: adjective
  definition: Understood by only a few people.
  examples:
    - |-
      What's his book about?
      Some esoteric branch of logic.
    - The lecture was too esoteric for beginners.
  translations: {zh: 深奥的, hi: गूढ़, es: esotérico, ar: مقصور على الخاصة, ko: 소수만 아는}
- key: espouse-verb
  word: espouse
  partOfSpeech: verb
  definition: To give your support to a belief.
  examples:
    - |-
      Was she always an environmentalist?
      She has espoused the cause for years.
    - The party espouses free trade.
  translations: {zh: 拥护, hi: समर्थन करना, es: propugnar, ar: يتبنّى, ko: 신봉하다}
- key: estimate-verb
  word: estimate
  partOfSpeech: verb
  definition: To guess a size or amount from the facts you have.
  examples:
    - |-
      How many people came?
      I'd estimate about two hundred.
    - Scientists estimate the tree's age from its rings.
  translations: {zh: 估计, hi: अनुमान लगाना, es: estimar, ar: يقدّر, ko: 추정하다}
- key: eulogy-noun
  word: eulogy
  partOfSpeech: noun
  definition: A speech that praises someone who has died.
  examples:
    - |-
      Who spoke at the funeral?
      His daughter gave the eulogy.
    - The eulogy made people laugh and cry.
  translations: {zh: 悼词, hi: श्रद्धांजलि भाषण, es: elogio fúnebre, ar: تأبين, ko: 추도사}
- key: evaluate-verb
  word: evaluate
  partOfSpeech: verb
  definition: To judge how good or useful something is.
  examples:
    - |-
      How will you choose a design?
      We'll evaluate each one for cost.
    - Students evaluate the course at the end.
  translations: {zh: 评估, hi: मूल्यांकन करना, es: evaluar, ar: يقيّم, ko: 평가하다}
- key: evaporate-verb
  word: evaporate
  partOfSpeech: verb
  definition: To change from a liquid into a gas.
  examples:
    - |-
      How do they get salt from the sea?
      They let the water evaporate.
    - The dew evaporates soon after sunrise.
  translations: {zh: 蒸发, hi: वाष्पित होना, es: evaporarse, ar: يتبخّر, ko: 증발하다}
- key: eventually-adverb
  word: eventually
  partOfSpeech: adverb
  ipa: ɪˈventʃuəli
  definition: In the end, after a long time or many problems.
  examples:
    - |-
      Did your suitcase arrive?
      Eventually, after five days.
    - She eventually found a job in her own field.
  translations: {zh: 最终, hi: आख़िरकार, es: finalmente, ar: في النهاية, ko: 결국}
- key: evidence-noun
  word: evidence
  partOfSpeech: noun
  definition: Facts that show whether something is true.
  examples:
    - |-
      Do you believe that coffee helps memory?
      Not until I see some evidence.
    - The cave holds evidence of early cooking.
  translations: {zh: 证据, hi: साक्ष्य, es: pruebas, ar: دليل, ko: 증거}
- key: evolve-verb
  word: evolve
  partOfSpeech: verb
  definition: To develop gradually over many generations.
  examples:
    - |-
      Did whales always live in the sea?
      No, they evolved from land animals.
    - Bacteria can evolve in a few days.
  translations: {zh: 进化, hi: विकसित होना, es: evolucionar, ar: يتطوّر, ko: 진화하다}
- key: exacerbate-verb
  word: exacerbate
  partOfSpeech: verb
  definition: To make a problem worse.
  examples:
    - |-
      Should I scratch it?
      No, you'll only exacerbate the itch.
    - The drought exacerbated the food shortage.
  translations: {zh: 使恶化, hi: और बिगाड़ना, es: agravar, ar: يفاقم, ko: 악화시키다}
- key: exacting-adjective
  word: exacting
  partOfSpeech: adjective
  definition: Needing great care and effort.
  translations: {zh: 要求严格的, hi: श्रमसाध्य, es: exigente, ar: يتطلب دقة, ko: 까다로운}
- key: exaggerate-verb
  word: exaggerate
  partOfSpeech: verb
  definition: To make something seem bigger than it is.
  examples:
    - |-
      I've told you a million times!
      Don't exaggerate.
    - The newspaper exaggerated the danger.
  translations: {zh: 夸大, hi: बढ़ा-चढ़ाकर कहना, es: exagerar, ar: يبالغ, ko: 과장하다}
- key: excavate-verb
  word: excavate
  partOfSpeech: verb
  definition: To dig carefully in order to uncover something.
  examples:
    - |-
      Why has the building work stopped?
      They're excavating a Roman wall.
    - The team excavated the tomb with brushes.
  translations: {zh: 发掘, hi: खुदाई करना, es: excavar, ar: ينقّب, ko: 발굴하다}
- key: exceed-verb
  word: exceed
  partOfSpeech: verb
  definition: To be more than a limit or amount.
  examples:
    - |-
      Why must I pay for my bag?
      It exceeds the weight limit.
    - Summer temperatures often exceed forty degrees.
  translations: {zh: 超过, hi: से अधिक होना, es: superar, ar: يتجاوز, ko: 초과하다}
- key: exchange-verb
  word: exchange
  partOfSpeech: verb
  definition: To give something back and get another instead.
  examples:
    - |-
      This shirt is too small.
      We can exchange it.
    - I exchanged my dollars at the airport.
  translations: {zh: 调换, hi: बदलना, es: cambiar, ar: يستبدل, ko: 교환하다}
- key: exemplary-adjective
  word: exemplary
  partOfSpeech: adjective
  definition: Good enough to be a model for others.
  examples:
    - |-
      How has she behaved?
      Her conduct has been exemplary.
    - The airline has an exemplary safety record.
  translations: {zh: 堪称典范的, hi: अनुकरणीय, es: ejemplar, ar: مثالي, ko: 모범적인}
- key: exhausted-adjective
  word: exhausted
  partOfSpeech: adjective
  definition: Very tired.
  examples:
    - |-
      Want to go dancing?
      Not tonight. I'm exhausted.
    - They arrived cold and exhausted.
  translations: {zh: 筋疲力尽的, hi: थककर चूर, es: agotado, ar: منهك, ko: 기진맥진한}
- key: exhibit-verb
  word: exhibit
  partOfSpeech: verb
  definition: To show something in public.
  examples:
    - |-
      Have you ever exhibited your photos?
      Once, in a café.
    - The gallery exhibits work by local artists.
  translations: {zh: 展出, hi: प्रदर्शित करना, es: exponer, ar: يعرض, ko: 전시하다}
- key: exonerate-verb
  word: exonerate
  partOfSpeech: verb
  definition: To show that someone is not guilty.
  examples:
    - |-
      Is he still in prison?
      No, new evidence exonerated him.
    - The inquiry exonerated the pilot.
  translations: {zh: 证明无罪, hi: दोषमुक्त करना, es: exonerar, ar: يبرّئ, ko: 무죄를 밝히다}
- key: exorbitant-adjective
  word: exorbitant
  partOfSpeech: adjective
  definition: Much higher than is reasonable.
  examples:
    - |-
      Twelve dollars for water?
      That's exorbitant.
    - Lenders charged exorbitant interest.
  translations: {zh: （价格）过高的, hi: बेहिसाब, es: exorbitante, ar: باهظ, ko: 터무니없이 비싼}
- key: expand-verb
  word: expand
  partOfSpeech: verb
  definition: To become larger.
  examples:
    - |-
      Why are there gaps in the bridge?
      The steel expands in summer.
    - Water expands when it freezes.
  translations: {zh: 膨胀, hi: फैलना, es: expandirse, ar: يتمدّد, ko: 팽창하다}
- key: expend-verb
  word: expend
  partOfSpeech: verb
  definition: To use up energy, time or money.
  translations: {zh: 消耗, hi: खर्च करना, es: gastar, ar: يبذل, ko: 소비하다}
- key: expire-verb
  word: expire
  partOfSpeech: verb
  definition: To reach the end of the time when it can be used.
  examples:
    - |-
      Is your passport still valid?
      Yes, it expires next year.
    - My bus pass has expired.
  translations: {zh: 到期, hi: अवधि समाप्त होना, es: caducar, ar: تنتهي صلاحيته, ko: 만료되다}
- key: explain-verb
  word: explain
  partOfSpeech: verb
  definition: To make something clear by giving details or reasons.
  examples:
    - |-
      I don't understand this form.
      Let me explain it to you.
    - The guide explained how the tickets work.
  translations: {zh: 解释, hi: समझाना, es: explicar, ar: يشرح, ko: 설명하다}
- key: explicit-adjective
  word: explicit
  partOfSpeech: adjective
  definition: Said clearly and directly.
  examples:
    - |-
      Did she really say no phones?
      Yes, she was explicit.
    - The label gives explicit instructions.
  translations: {zh: 明确的, hi: सुस्पष्ट, es: explícito, ar: صريح, ko: 명시적인}
- key: exploitation-noun
  word: exploitation
  partOfSpeech: noun
  ipa: ˌeksplɔɪˈteɪʃən
  definition: Unfair use of another for your own gain.
  translations: {zh: 剥削, hi: शोषण, es: explotación, ar: استغلال, ko: 착취}
- key: exposure-noun
  word: exposure
  partOfSpeech: noun
  definition: Contact with something that may affect you.
  examples:
    - |-
      Why does the dentist leave during an X-ray?
      To limit her exposure.
    - Long exposure to noise harms hearing.
  translations: {zh: 暴露, hi: संपर्क, es: exposición, ar: تعرّض, ko: 노출}
- key: extension-noun
  word: extension
  partOfSpeech: noun
  definition: Extra time to finish something.
  examples:
    - |-
      I was sick all week.
      Ask the professor for an extension.
    - He received a two-day extension.
  translations: {zh: 延期, hi: समय-सीमा में बढ़ोतरी, es: prórroga, ar: تمديد, ko: 기한 연장}
- key: extinct-adjective
  word: extinct
  partOfSpeech: adjective
  definition: No longer existing as a living kind.
  examples:
    - |-
      Can I see a dodo anywhere?
      No, it's been extinct for centuries.
    - Many large mammals became extinct after the last ice age.
  translations: {zh: 灭绝的, hi: विलुप्त, es: extinto, ar: منقرض, ko: 멸종된}
- key: extinguish-verb
  word: extinguish
  partOfSpeech: verb
  definition: To put an end to a fire or a feeling.
  translations: {zh: 使熄灭, hi: बुझाना, es: extinguir, ar: يُخمد, ko: 소멸시키다}
- key: extol-verb
  word: extol
  partOfSpeech: verb
  definition: To praise with great enthusiasm.
  examples:
    - |-
      Does he still cycle?
      Yes, and he extols its benefits daily.
    - The brochure extols the mountain air.
  translations: {zh: 颂扬, hi: गुणगान करना, es: ensalzar, ar: يمجّد, ko: 극찬하다}
