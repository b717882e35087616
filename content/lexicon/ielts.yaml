- key: abdication-noun
  word: abdication
  partOfSpeech: noun
  definition: A failure or refusal to carry out a duty.
  translations: {zh: 放弃（职责）, hi: दायित्व का त्याग, es: dejación, ar: تخلٍّ عن المسؤولية, ko: 책임 포기}
- key: accretion-noun
  word: accretion
  partOfSpeech: noun
  definition: Growth by small additions over time.
  translations: {zh: 逐渐积累, hi: क्रमिक वृद्धि, es: acumulación gradual, ar: تراكم تدريجي, ko: 점진적 축적}
- key: adjacent-adjective
  word: adjacent
  partOfSpeech: adjective
  definition: Next to something.
  translations: {zh: 邻近的, hi: सटा हुआ, es: adyacente, ar: مجاور, ko: 인접한}
- key: antidote-noun
  word: antidote
  partOfSpeech: noun
  definition: A medicine that stops the effect of a poison.
  translations: {zh: 解毒剂, hi: विषनाशक, es: antídoto, ar: ترياق, ko: 해독제}
- key: aroma-noun
  word: aroma
  partOfSpeech: noun
  definition: A strong, pleasant smell.
  translations: {zh: 香气, hi: सुगंध, es: aroma, ar: رائحة زكية, ko: 향기}
- key: baffled-adjective
  word: baffled
  partOfSpeech: adjective
  definition: Completely unable to understand.
  translations: {zh: 困惑的, hi: चकराया हुआ, es: desconcertado, ar: حائر, ko: 어리둥절한}
- key: braid-verb
  word: braid
  partOfSpeech: verb
  definition: To weave three or more strands together.
  translations: {zh: 编成辫状, hi: गूँथना, es: trenzar, ar: يضفر, ko: 땋다}
- key: brevity-noun
  word: brevity
  partOfSpeech: noun
  definition: The quality of being short in time or words.
  translations: {zh: 简短, hi: संक्षिप्तता, es: brevedad, ar: إيجاز, ko: 간결함}
- key: buoyancy-noun
  word: buoyancy
  partOfSpeech: noun
  definition: The ability to float.
  translations: {zh: 浮力, hi: उत्प्लावकता, es: flotabilidad, ar: الطفو, ko: 부력}
- key: chasm-noun
  word: chasm
  partOfSpeech: noun
  definition: A very deep opening between rocks.
  translations: {zh: 深谷, hi: गहरी खाई, es: abismo, ar: هوّة, ko: 깊은 협곡}
- key: circumstantial-adjective
  word: circumstantial
  partOfSpeech: adjective
  definition: Suggesting that something is true without proving it.
  translations: {zh: 间接的, hi: परिस्थितिजन्य, es: circunstancial, ar: ظرفيّ, ko: 정황상의}
- key: coax-verb
  word: coax
  partOfSpeech: verb
  definition: To get something by gentle, patient effort.
  translations: {zh: 耐心地引出, hi: धीरज से निकलवाना, es: sacar con paciencia, ar: يستخرج برفق, ko: 살살 끌어내다}
- key: compel-verb
  word: compel
  partOfSpeech: verb
  definition: To force someone to do something.
  translations: {zh: 迫使, hi: बाध्य करना, es: obligar, ar: يُجبر, ko: 강요하다}
- key: compile-verb
  word: compile
  partOfSpeech: verb
  definition: To make a book or list by collecting information.
  translations: {zh: 编纂, hi: संकलन करना, es: compilar, ar: يجمع ويصنّف, ko: 편찬하다}
- key: conscientious-adjective
  word: conscientious
  partOfSpeech: adjective
  definition: Taking care to do your work well.
  translations: {zh: 认真尽责的, hi: कर्तव्यनिष्ठ, es: concienzudo, ar: مُخلص في عمله, ko: 성실한}
- key: conspicuous-adjective
  word: conspicuous
  partOfSpeech: adjective
  definition: Very easy to notice.
  translations: {zh: 显眼的, hi: सुस्पष्ट, es: llamativo, ar: بارز, ko: 눈에 띄는}
- key: contentious-adjective
  word: contentious
  partOfSpeech: adjective
  definition: Causing a lot of disagreement.
  translations: {zh: 有争议的, hi: विवादास्पद, es: polémico, ar: مثير للجدل, ko: 논쟁적인}
- key: contrive-verb
  word: contrive
  partOfSpeech: verb
  definition: To find a clever way of doing something.
  translations: {zh: 设法想出, hi: युक्ति निकालना, es: idear, ar: يبتدع, ko: 고안하다}
- key: corrosive-adjective-harmful
  word: corrosive
  partOfSpeech: adjective
  definition: Slowly causing harm to feelings or society.
  translations: {zh: 有腐蚀作用的, hi: धीरे-धीरे हानि करने वाला, es: corrosivo, ar: هدّام, ko: 좀먹는}
- key: coveted-adjective
  word: coveted
  partOfSpeech: adjective
  definition: Strongly wanted by many people.
  translations: {zh: 令人梦寐以求的, hi: अति वांछित, es: codiciado, ar: مرغوب بشدة, ko: 누구나 탐내는}
- key: crevice-noun
  word: crevice
  partOfSpeech: noun
  definition: A narrow crack in rock.
  translations: {zh: 裂缝, hi: दरार, es: grieta, ar: شقّ, ko: 갈라진 틈}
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
- key: cumulative-adjective
  word: cumulative
  partOfSpeech: adjective
  definition: Growing as more and more is added.
  translations: {zh: 累积的, hi: संचयी, es: acumulativo, ar: تراكمي, ko: 누적되는}
- key: deliberation-noun
  word: deliberation
  partOfSpeech: noun
  definition: Long and careful discussion or thought.
  translations: {zh: 审议, hi: विचार-विमर्श, es: deliberación, ar: مداولة, ko: 숙고}
- key: derision-noun
  word: derision
  partOfSpeech: noun
  definition: Unkind laughter at something thought to be foolish.
  translations: {zh: 嘲笑, hi: उपहास, es: burla, ar: سخرية, ko: 조롱}
- key: destitute-adjective
  word: destitute
  partOfSpeech: adjective
  definition: Without money, food or a home.
  translations: {zh: 赤贫的, hi: कंगाल, es: indigente, ar: مُعدِم, ko: 극빈한}
- key: deteriorate-verb
  word: deteriorate
  partOfSpeech: verb
  definition: To become worse in condition.
  translations: {zh: 变坏, hi: बिगड़ना, es: deteriorarse, ar: يتدهور, ko: 악화되다}
- key: dexterity-noun
  word: dexterity
  partOfSpeech: noun
  definition: Skill in using the hands.
  translations: {zh: 灵巧, hi: हस्तकौशल, es: destreza, ar: براعة يدوية, ko: 손재주}
- key: disclose-verb
  word: disclose
  partOfSpeech: verb
  definition: To make something known.
  translations: {zh: 透露, hi: प्रकट करना, es: revelar, ar: يُفصح عن, ko: 밝히다}
- key: discrete-adjective
  word: discrete
  partOfSpeech: adjective
  definition: Separate and distinct.
  translations: {zh: 分立的, hi: पृथक, es: diferenciado, ar: منفصل, ko: 별개의}
- key: disdain-verb
  word: disdain
  partOfSpeech: verb
  definition: To think something does not deserve respect.
  translations: {zh: 鄙视, hi: तिरस्कार करना, es: desdeñar, ar: يزدري, ko: 경멸하다}
- key: dismantle-verb
  word: dismantle
  partOfSpeech: verb
  definition: To take something apart piece by piece.
  translations: {zh: 拆卸, hi: खोलकर अलग करना, es: desmontar, ar: يفكّك, ko: 해체하다}
- key: disreputable-adjective
  word: disreputable
  partOfSpeech: adjective
  definition: Thought to be dishonest or shameful.
  translations: {zh: 不光彩的, hi: बदनाम, es: deshonroso, ar: سيّئ السمعة, ko: 평판이 나쁜}
- key: doctrine-noun
  word: doctrine
  partOfSpeech: noun
  definition: A belief or set of beliefs that is taught as true.
  translations: {zh: 信条, hi: सिद्धांत, es: doctrina, ar: مذهب, ko: 신조}
- key: dwindle-verb
  word: dwindle
  partOfSpeech: verb
  definition: To become slowly smaller or fewer.
  translations: {zh: 逐渐减少, hi: घटते जाना, es: menguar, ar: يتضاءل, ko: 줄어들다}
- key: elapse-verb
  word: elapse
  partOfSpeech: verb
  definition: To pass, when speaking of time.
  translations: {zh: （时间）流逝, hi: बीतना, es: transcurrir, ar: ينقضي, ko: 경과하다}
- key: elusive-adjective
  word: elusive
  partOfSpeech: adjective
  definition: Difficult to find or get.
  translations: {zh: 难以获得的, hi: मुश्किल से मिलने वाला, es: esquivo, ar: بعيد المنال, ko: 찾기 힘든}
- key: embedded-adjective
  word: embedded
  partOfSpeech: adjective
  definition: Fixed firmly inside something.
  translations: {zh: 嵌入的, hi: धँसा हुआ, es: incrustado, ar: مغروس, ko: 박혀 있는}
- key: eminent-adjective
  word: eminent
  partOfSpeech: adjective
  definition: Famous and respected in a profession.
  translations: {zh: 杰出的, hi: प्रख्यात, es: eminente, ar: مرموق, ko: 저명한}
- key: erode-verb
  word: erode
  partOfSpeech: verb
  definition: To wear something away slowly.
  translations: {zh: 侵蚀, hi: अपरदन करना, es: erosionar, ar: يحتّ, ko: 침식하다}
- key: exacting-adjective
  word: exacting
  partOfSpeech: adjective
  definition: Needing great care and effort.
  translations: {zh: 要求严格的, hi: श्रमसाध्य, es: exigente, ar: يتطلب دقة, ko: 까다로운}
- key: exploitation-noun
  word: exploitation
  partOfSpeech: noun
  definition: Unfair use of another for your own gain.
  translations: {zh: 剥削, hi: शोषण, es: explotación, ar: استغلال, ko: 착취}
- key: faction-noun
  word: faction
  partOfSpeech: noun
  definition: A small group that competes with others inside a larger one.
  translations: {zh: 派系, hi: गुट, es: facción, ar: فصيل, ko: 파벌}
- key: forgery-noun
  word: forgery
  partOfSpeech: noun
  definition: A copy that is made to deceive people.
  translations: {zh: 赝品, hi: जाली कृति, es: falsificación, ar: عمل مزوّر, ko: 위조품}
- key: gauge-noun
  word: gauge
  partOfSpeech: noun
  definition: A way of measuring or judging something.
  translations: {zh: 衡量标准, hi: पैमाना, es: indicador, ar: مقياس, ko: 척도}
- key: glut-noun
  word: glut
  partOfSpeech: noun
  definition: A supply that is much larger than is needed.
  translations: {zh: 供过于求, hi: भरमार, es: exceso de oferta, ar: فائض في المعروض, ko: 공급 과잉}
- key: gradient-noun
  word: gradient
  partOfSpeech: noun
  definition: How steep a slope is.
  translations: {zh: 坡度, hi: ढलान, es: pendiente, ar: درجة الانحدار, ko: 경사도}
- key: hallmark-noun
  word: hallmark
  partOfSpeech: noun
  definition: A typical feature that identifies something.
  translations: {zh: 标志性特征, hi: विशिष्ट पहचान, es: rasgo distintivo, ar: سمة مميّزة, ko: 전형적 특징}
- key: hereditary-adjective
  word: hereditary
  partOfSpeech: adjective
  definition: Passed from parent to child.
  translations: {zh: 世袭的, hi: वंशानुगत, es: hereditario, ar: وراثيّ, ko: 세습되는}
- key: huddle-verb
  word: huddle
  partOfSpeech: verb
  definition: To crowd closely together.
  translations: {zh: 挤在一起, hi: सटकर इकट्ठा होना, es: apiñarse, ar: يتكدّس, ko: 옹기종기 모이다}
- key: hue-noun
  word: hue
  partOfSpeech: noun
  definition: A colour or shade.
  translations: {zh: 色调, hi: रंगत, es: tono, ar: درجة اللون, ko: 색조}
- key: humility-noun
  word: humility
  partOfSpeech: noun
  definition: The quality of not thinking you are better than others.
  translations: {zh: 谦逊, hi: विनम्रता, es: humildad, ar: تواضع, ko: 겸손}
- key: immerse-verb
  word: immerse
  partOfSpeech: verb
  definition: To put something completely under a liquid.
  translations: {zh: 浸泡, hi: डुबोना, es: sumergir, ar: يغمر, ko: 담그다}
- key: impervious-adjective
  word: impervious
  partOfSpeech: adjective
  definition: Not affected by something at all.
  translations: {zh: 不受影响的, hi: अप्रभावित, es: inmune, ar: منيع, ko: 영향을 받지 않는}
- key: inclination-noun
  word: inclination
  partOfSpeech: noun
  definition: A wish to do something.
  translations: {zh: 意愿, hi: झुकाव, es: inclinación, ar: مَيل, ko: 의향}
- key: indispensable-adjective
  word: indispensable
  partOfSpeech: adjective
  definition: Too important to do without.
  translations: {zh: 不可或缺的, hi: अपरिहार्य, es: indispensable, ar: لا غنى عنه, ko: 없어서는 안 될}
- key: indulgence-noun-tolerance
  word: indulgence
  partOfSpeech: noun
  definition: Willingness to excuse bad behaviour.
  translations: {zh: 纵容, hi: नरमी, es: indulgencia, ar: تساهل, ko: 관용}
- key: knead-verb
  word: knead
  partOfSpeech: verb
  definition: To press and fold a soft mixture with the hands.
  translations: {zh: 揉捏, hi: गूँधना, es: amasar, ar: يعجن, ko: 반죽하다}
- key: laborious-adjective
  word: laborious
  partOfSpeech: adjective
  definition: Taking a lot of time and effort.
  translations: {zh: 费力的, hi: श्रमसाध्य, es: laborioso, ar: شاقّ, ko: 고된}
- key: larva-noun
  word: larva
  partOfSpeech: noun
  definition: A young animal that will change into a very different adult.
  translations: {zh: 幼体, hi: लार्वा, es: larva, ar: يرقة, ko: 유생}
- key: lichen-noun
  word: lichen
  partOfSpeech: noun
  definition: A flat or bushy growth on rocks and trees, made of a fungus and algae.
  translations: {zh: 地衣, hi: लाइकेन, es: liquen, ar: أشنة, ko: 지의류}
- key: linger-verb
  word: linger
  partOfSpeech: verb
  definition: To stay longer than expected.
  translations: {zh: 迟迟不消失, hi: बना रहना, es: persistir, ar: يظلّ قائمًا, ko: 오래 남다}
- key: loophole-noun
  word: loophole
  partOfSpeech: noun
  definition: A gap in the rules that lets people avoid them.
  translations: {zh: 漏洞, hi: बचाव का रास्ता, es: resquicio, ar: ثغرة, ko: 허점}
- key: masonry-noun
  word: masonry
  partOfSpeech: noun
  definition: The stone parts of a building.
  translations: {zh: 砖石结构, hi: चिनाई, es: mampostería, ar: بناء حجري, ko: 석조 구조}
- key: metamorphosis-noun
  word: metamorphosis
  partOfSpeech: noun
  definition: A complete change in an animal's form.
  translations: {zh: 变态发育, hi: कायांतरण, es: metamorfosis, ar: تحوّل, ko: 변태}
- key: mortar-noun
  word: mortar
  partOfSpeech: noun
  definition: A mixture that holds stones or bricks together.
  translations: {zh: 砂浆, hi: गारा, es: argamasa, ar: مِلاط, ko: 모르타르}
- key: nostalgia-noun
  word: nostalgia
  partOfSpeech: noun
  definition: A fond wish for the way things used to be.
  translations: {zh: 怀旧, hi: अतीत का मोह, es: nostalgia, ar: حنين إلى الماضي, ko: 향수}
- key: novice-noun
  word: novice
  partOfSpeech: noun
  definition: A person who is new to an activity.
  translations: {zh: 新手, hi: नौसिखिया, es: principiante, ar: مبتدئ, ko: 초보자}
- key: obliterate-verb
  word: obliterate
  partOfSpeech: verb
  definition: To destroy something completely.
  translations: {zh: 彻底摧毁, hi: मिटा देना, es: aniquilar, ar: يمحو, ko: 완전히 없애다}
- key: ornate-adjective
  word: ornate
  partOfSpeech: adjective
  definition: Covered with a lot of decoration.
  translations: {zh: 装饰华丽的, hi: अलंकृत, es: ornamentado, ar: مزخرف, ko: 화려하게 장식된}
- key: perilous-adjective
  word: perilous
  partOfSpeech: adjective
  definition: Very dangerous.
  translations: {zh: 危险的, hi: जोखिम भरा, es: peligroso, ar: محفوف بالمخاطر, ko: 매우 위험한}
- key: perish-verb
  word: perish
  partOfSpeech: verb
  definition: To die, especially in harsh conditions.
  translations: {zh: 死亡, hi: नष्ट हो जाना, es: perecer, ar: يهلك, ko: 죽다}
- key: persevere-verb
  word: persevere
  partOfSpeech: verb
  definition: To keep trying in spite of difficulties.
  translations: {zh: 坚持不懈, hi: डटे रहना, es: perseverar, ar: يثابر, ko: 끈기 있게 계속하다}
- key: perverse-adjective
  word: perverse
  partOfSpeech: adjective
  definition: Deliberately unreasonable.
  translations: {zh: 有悖常理的, hi: विवेकहीन, es: irracional, ar: مخالف للمنطق, ko: 비뚤어진}
- key: petition-noun
  word: petition
  partOfSpeech: noun
  definition: A formal written request to someone in power.
  translations: {zh: 请愿书, hi: याचिका, es: petición, ar: عريضة, ko: 청원서}
- key: pliable-adjective
  word: pliable
  partOfSpeech: adjective
  definition: Easy to bend without breaking.
  translations: {zh: 柔韧的, hi: लचीला, es: flexible, ar: مرن, ko: 잘 휘는}
- key: plight-noun
  word: plight
  partOfSpeech: noun
  definition: A difficult and unhappy situation.
  translations: {zh: 困境, hi: दुर्दशा, es: situación difícil, ar: محنة, ko: 곤경}
- key: plummet-verb
  word: plummet
  partOfSpeech: verb
  definition: To fall very far and fast.
  translations: {zh: 骤降, hi: तेज़ी से गिरना, es: desplomarse, ar: يهبط بشدة, ko: 급락하다}
- key: pompous-adjective
  word: pompous
  partOfSpeech: adjective
  definition: Too serious about your own importance.
  translations: {zh: 自命不凡的, hi: आडंबरी, es: pomposo, ar: متعجرف, ko: 거만한}
- key: precipitous-adjective
  word: precipitous
  partOfSpeech: adjective
  definition: Dangerously high and steep.
  translations: {zh: 陡峭的, hi: खड़ी ढाल वाला, es: escarpado, ar: شديد الانحدار, ko: 깎아지른}
- key: prestige-noun
  word: prestige
  partOfSpeech: noun
  definition: The respect that comes from high status.
  translations: {zh: 声望, hi: प्रतिष्ठा, es: prestigio, ar: مكانة رفيعة, ko: 위신}
- key: proxy-noun-measure
  word: proxy
  partOfSpeech: noun
  definition: Something measured in place of what you really want to know.
  translations: {zh: 替代指标, hi: परोक्ष संकेतक, es: indicador indirecto, ar: مؤشر بديل, ko: 대리 지표}
- key: quaint-adjective
  word: quaint
  partOfSpeech: adjective
  definition: Unusual in an old-fashioned way.
  translations: {zh: 古雅奇特的, hi: अनोखा और पुराने ढंग का, es: pintoresco, ar: طريف قديم الطراز, ko: 예스러운}
- key: rampant-adjective
  word: rampant
  partOfSpeech: adjective
  definition: Common and out of control.
  translations: {zh: 猖獗的, hi: बेकाबू, es: desenfrenado, ar: متفشٍّ, ko: 만연한}
- key: rash-adjective
  word: rash
  partOfSpeech: adjective
  definition: Done too quickly, without careful thought.
  translations: {zh: 轻率的, hi: उतावला, es: precipitado, ar: متهوّر, ko: 경솔한}
- key: recount-verb
  word: recount
  partOfSpeech: verb
  definition: To tell the story of something.
  translations: {zh: 叙述, hi: वर्णन करना, es: relatar, ar: يروي, ko: 이야기하다}
- key: rendition-noun
  word: rendition
  partOfSpeech: noun
  definition: One person's performance of a work.
  translations: {zh: 演绎, hi: प्रस्तुति, es: interpretación, ar: أداء, ko: 연주}
- key: replenish-verb
  word: replenish
  partOfSpeech: verb
  definition: To fill something up again.
  translations: {zh: 补充, hi: फिर से भरना, es: reponer, ar: يعيد ملء, ko: 보충하다}
- key: rogue-noun
  word: rogue
  partOfSpeech: noun
  definition: A person who behaves badly but is still liked.
  translations: {zh: 无赖, hi: बदमाश, es: pícaro, ar: محتال ظريف, ko: 악동}
- key: rudimentary-adjective
  word: rudimentary
  partOfSpeech: adjective
  definition: Very basic and not well developed.
  translations: {zh: 初级的, hi: अल्पविकसित, es: rudimentario, ar: بدائيّ, ko: 초보적인}
- key: saturated-adjective
  word: saturated
  partOfSpeech: adjective
  definition: Holding as much water as possible.
  translations: {zh: 浸透的, hi: संतृप्त, es: saturado, ar: مشبع, ko: 포화된}
- key: shipwright-noun
  word: shipwright
  partOfSpeech: noun
  definition: A person who builds or repairs ships.
  translations: {zh: 造船工, hi: जहाज़ बनाने वाला, es: carpintero de ribera, ar: بنّاء سفن, ko: 조선공}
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
- key: specimen-noun
  word: specimen
  partOfSpeech: noun
  definition: One animal or plant taken as an example of its kind.
  translations: {zh: 标本, hi: नमूना, es: ejemplar, ar: عيّنة, ko: 표본}
- key: spontaneously-adverb
  word: spontaneously
  partOfSpeech: adverb
  definition: By itself, without an outside cause.
  translations: {zh: 自发地, hi: अपने आप, es: espontáneamente, ar: تلقائيًا, ko: 저절로}
- key: stipulate-verb
  word: stipulate
  partOfSpeech: verb
  definition: To state clearly as part of an agreement.
  translations: {zh: 规定, hi: शर्त रखना, es: estipular, ar: يشترط, ko: 명시하다}
- key: submerged-adjective
  word: submerged
  partOfSpeech: adjective
  definition: Under the surface of water.
  translations: {zh: 淹没的, hi: जलमग्न, es: sumergido, ar: مغمور, ko: 물에 잠긴}
- key: successive-adjective
  word: successive
  partOfSpeech: adjective
  definition: Coming one after another.
  translations: {zh: 相继的, hi: क्रमिक, es: sucesivo, ar: متعاقب, ko: 연이은}
- key: susceptible-adjective
  word: susceptible
  partOfSpeech: adjective
  definition: Easily influenced or harmed by something.
  translations: {zh: 易受影响的, hi: आसानी से प्रभावित होने वाला, es: susceptible, ar: عُرضة, ko: 영향을 받기 쉬운}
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
- key: threshold-noun
  word: threshold
  partOfSpeech: noun
  definition: The level that must be reached for something to happen.
  translations: {zh: 门槛, hi: न्यूनतम सीमा, es: umbral, ar: عتبة, ko: 기준점}
- key: torrent-noun
  word: torrent
  partOfSpeech: noun
  definition: A fast and violent stream of water.
  translations: {zh: 激流, hi: प्रचंड धारा, es: torrente, ar: سيل جارف, ko: 급류}
- key: tuft-noun
  word: tuft
  partOfSpeech: noun
  definition: A small bunch of threads, hair or grass.
  translations: {zh: 一簇, hi: गुच्छा, es: mechón, ar: خُصلة, ko: 다발}
- key: ungainly-adjective
  word: ungainly
  partOfSpeech: adjective
  definition: Awkward and without grace.
  translations: {zh: 笨拙的, hi: बेढंगा, es: desgarbado, ar: غير رشيق, ko: 볼품없는}
- key: unorthodox-adjective
  word: unorthodox
  partOfSpeech: adjective
  definition: Different from what is usual or accepted.
  translations: {zh: 非正统的, hi: अपरंपरागत, es: poco ortodoxo, ar: غير تقليدي, ko: 정통이 아닌}
- key: vernacular-noun
  word: vernacular
  partOfSpeech: noun
  definition: The everyday language of ordinary people.
  translations: {zh: 本地语, hi: जनभाषा, es: lengua vernácula, ar: اللغة الدارجة, ko: 토착어}
- key: vigorously-adverb
  word: vigorously
  partOfSpeech: adverb
  definition: In a strong and healthy way.
  translations: {zh: 茁壮地, hi: ज़ोरदार ढंग से, es: vigorosamente, ar: بقوة, ko: 왕성하게}
- key: vogue-noun
  word: vogue
  partOfSpeech: noun
  definition: A fashion that lasts for a time.
  translations: {zh: 风尚, hi: चलन, es: moda, ar: رواج, ko: 유행}
- key: wither-verb
  word: wither
  partOfSpeech: verb
  definition: To shrink and become weak.
  translations: {zh: 萎缩, hi: मुरझाना, es: marchitarse, ar: يذبل, ko: 시들다}
