- key: affluent-adjective
  word: affluent
  partOfSpeech: adjective
  definition: Rich.
  translations: {zh: 富裕的, hi: संपन्न, es: adinerado, ar: ثري, ko: 부유한}
- key: airborne-adjective
  word: airborne
  partOfSpeech: adjective
  definition: In the air, not touching the ground.
  translations: {zh: 腾空的, hi: हवा में, es: en el aire, ar: في الهواء, ko: 공중에 뜬}
- key: ample-adjective
  word: ample
  partOfSpeech: adjective
  definition: More than enough.
  translations: {zh: 充足的, hi: प्रचुर, es: abundante, ar: وافر, ko: 충분한}
- key: anonymity-noun
  word: anonymity
  partOfSpeech: noun
  definition: The state of not being known or recognized.
  translations: {zh: 匿名, hi: गुमनामी, es: anonimato, ar: إخفاء الهوية, ko: 익명성}
- key: attribute-verb
  word: attribute
  partOfSpeech: verb
  definition: To say that something has a certain cause.
  translations: {zh: 归因于, hi: कारण मानना, es: atribuir, ar: يعزو, ko: 원인으로 돌리다}
- key: barb-noun
  word: barb
  partOfSpeech: noun
  definition: A short, sharp point on a wire or hook.
  translations: {zh: 倒刺, hi: काँटा, es: púa, ar: شوكة, ko: 가시}
- key: barren-adjective
  word: barren
  partOfSpeech: adjective
  definition: With few or no plants.
  translations: {zh: 贫瘠的, hi: बंजर, es: yermo, ar: قاحل, ko: 척박한}
- key: blizzard-noun
  word: blizzard
  partOfSpeech: noun
  definition: A snowstorm with strong winds.
  translations: {zh: 暴风雪, hi: बर्फ़ीला तूफ़ान, es: ventisca, ar: عاصفة ثلجية, ko: 눈보라}
- key: boulder-noun
  word: boulder
  partOfSpeech: noun
  definition: A very large, rounded rock.
  translations: {zh: 巨石, hi: शिलाखंड, es: peñasco, ar: صخرة ضخمة, ko: 큰 바위}
- key: bristle-noun
  word: bristle
  partOfSpeech: noun
  definition: A short, stiff hair.
  translations: {zh: 鬃毛, hi: कड़ा बाल, es: cerda, ar: شعرة خشنة, ko: 뻣뻣한 털}
- key: canyon-noun
  word: canyon
  partOfSpeech: noun
  definition: A deep valley with steep sides.
  translations: {zh: 峡谷, hi: गहरी घाटी, es: cañón, ar: أخدود, ko: 협곡}
- key: cedar-noun
  word: cedar
  partOfSpeech: noun
  definition: A tall evergreen tree with reddish wood.
  translations: {zh: 雪松, hi: देवदार, es: cedro, ar: شجرة الأرز, ko: 삼나무}
- key: chronicler-noun
  word: chronicler
  partOfSpeech: noun
  definition: A person who writes down events as they happen.
  translations: {zh: 编年史作者, hi: इतिहास-लेखक, es: cronista, ar: مؤرّخ, ko: 연대기 작가}
- key: churn-verb
  word: churn
  partOfSpeech: verb
  definition: To move around with force, when speaking of a liquid.
  translations: {zh: 翻腾, hi: मथना, es: agitarse, ar: يموج, ko: 휘돌다}
- key: chute-noun
  word: chute
  partOfSpeech: noun
  definition: A sloping channel that things slide down.
  translations: {zh: 滑槽, hi: ढलवाँ नली, es: rampa, ar: مزلق, ko: 활송 장치}
- key: cob-noun
  word: cob
  partOfSpeech: noun
  definition: The hard center on which corn seeds grow.
  translations: {zh: 玉米芯, hi: भुट्टे की गुल्ली, es: zuro, ar: قولحة الذرة, ko: 옥수수 속대}
- key: conceal-verb
  word: conceal
  partOfSpeech: verb
  definition: To hide something.
  translations: {zh: 隐藏, hi: छिपाना, es: ocultar, ar: يخفي, ko: 숨기다}
- key: condense-verb-shorten
  word: condense
  partOfSpeech: verb
  definition: To fit a lot into a smaller space or form.
  translations: {zh: 浓缩, hi: संक्षिप्त करना, es: condensar, ar: يكثّف, ko: 압축하다}
- key: confer-verb
  word: confer
  partOfSpeech: verb
  definition: To give a benefit or an honor.
  translations: {zh: 赋予, hi: प्रदान करना, es: conferir, ar: يمنح, ko: 부여하다}
- key: constraint-noun
  word: constraint
  partOfSpeech: noun
  definition: Something that limits what can be done.
  translations: {zh: 限制, hi: बाधा, es: limitación, ar: قيد, ko: 제약}
- key: contend-verb
  word: contend
  partOfSpeech: verb
  definition: To argue that something is true.
  translations: {zh: 主张, hi: दावा करना, es: sostener, ar: يجادل بأن, ko: 주장하다}
- key: decipher-verb
  word: decipher
  partOfSpeech: verb
  definition: To work out the meaning of a code or of difficult writing.
  translations: {zh: 破译, hi: गूढ़ लिपि पढ़ना, es: descifrar, ar: يفكّ رموز, ko: 해독하다}
- key: deflect-verb
  word: deflect
  partOfSpeech: verb
  definition: To make something change direction.
  translations: {zh: 使偏转, hi: दिशा मोड़ना, es: desviar, ar: يحرف المسار, ko: 방향을 바꾸다}
- key: deluge-noun
  word: deluge
  partOfSpeech: noun
  definition: A very large amount that arrives at once.
  translations: {zh: 大量涌来的事物, hi: बाढ़, es: avalancha, ar: سيل, ko: 쇄도}
- key: denounce-verb
  word: denounce
  partOfSpeech: verb
  definition: To say in public that something is wrong.
  translations: {zh: 谴责, hi: निंदा करना, es: denunciar, ar: يندّد بـ, ko: 비난하다}
- key: dismiss-verb-reject
  word: dismiss
  partOfSpeech: verb
  definition: To decide that something is not worth considering.
  translations: {zh: 不予考虑, hi: खारिज करना, es: descartar, ar: يستبعد, ko: 일축하다}
- key: disperse-verb
  word: disperse
  partOfSpeech: verb
  definition: To spread over a wide area.
  translations: {zh: 散播, hi: बिखेरना, es: dispersar, ar: ينشر, ko: 퍼뜨리다}
- key: drastic-adjective
  word: drastic
  partOfSpeech: adjective
  definition: Extreme in its effect.
  translations: {zh: 剧烈的, hi: भारी, es: drástico, ar: جذري, ko: 급격한}
- key: ear-noun-grain
  word: ear
  partOfSpeech: noun
  definition: The part of a grain plant that holds the seeds.
  translations: {zh: 穗, hi: बाली, es: mazorca, ar: كوز, ko: 이삭}
- key: enclose-verb
  word: enclose
  partOfSpeech: verb
  definition: To put a fence or wall around something.
  translations: {zh: 围起来, hi: घेरना, es: cercar, ar: يسيّج, ko: 둘러싸다}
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
- key: erect-verb
  word: erect
  partOfSpeech: verb
  definition: To build.
  translations: {zh: 建造, hi: खड़ा करना, es: erigir, ar: يشيّد, ko: 세우다}
- key: expend-verb
  word: expend
  partOfSpeech: verb
  definition: To use up energy, time or money.
  translations: {zh: 消耗, hi: खर्च करना, es: gastar, ar: يبذل, ko: 소비하다}
- key: famine-noun
  word: famine
  partOfSpeech: noun
  definition: A serious lack of food in a region.
  translations: {zh: 饥荒, hi: अकाल, es: hambruna, ar: مجاعة, ko: 기근}
- key: frail-adjective
  word: frail
  partOfSpeech: adjective
  definition: Weak and unhealthy.
  translations: {zh: 虚弱的, hi: दुर्बल, es: débil, ar: واهن, ko: 허약한}
- key: gallop-verb
  word: gallop
  partOfSpeech: verb
  definition: To run at top speed, when speaking of a horse.
  translations: {zh: 飞奔, hi: सरपट दौड़ना, es: galopar, ar: يعدو, ko: 질주하다}
- key: gauge-verb
  word: gauge
  partOfSpeech: verb
  definition: To measure or judge something.
  translations: {zh: 测定, hi: आँकना, es: calcular, ar: يقدّر, ko: 가늠하다}
- key: glint-verb
  word: glint
  partOfSpeech: verb
  definition: To give off small flashes of light.
  translations: {zh: 闪光, hi: चमकना, es: destellar, ar: يلمع, ko: 반짝이다}
- key: grievance-noun
  word: grievance
  partOfSpeech: noun
  definition: A complaint about unfair treatment.
  translations: {zh: 不满, hi: शिकायत, es: queja, ar: مظلمة, ko: 불만}
- key: grove-noun
  word: grove
  partOfSpeech: noun
  definition: A small group of trees.
  translations: {zh: 小树林, hi: उपवन, es: arboleda, ar: أجمة, ko: 작은 숲}
- key: haul-verb
  word: haul
  partOfSpeech: verb
  definition: To carry or pull something heavy.
  translations: {zh: 拖运, hi: ढोना, es: acarrear, ar: يجرّ, ko: 운반하다}
- key: hedge-noun
  word: hedge
  partOfSpeech: noun
  definition: A row of bushes that forms a fence.
  translations: {zh: 树篱, hi: झाड़ियों की बाड़, es: seto, ar: سياج نباتي, ko: 생울타리}
- key: hind-adjective
  word: hind
  partOfSpeech: adjective
  definition: At the back of an animal's body.
  translations: {zh: 后面的, hi: पिछला, es: trasero, ar: خلفي, ko: 뒤쪽의}
- key: hose-noun
  word: hose
  partOfSpeech: noun
  definition: A long, soft tube that carries water.
  translations: {zh: 软管, hi: पानी का पाइप, es: manguera, ar: خرطوم, ko: 호스}
- key: illuminate-verb
  word: illuminate
  partOfSpeech: verb
  definition: To shine light on something.
  translations: {zh: 照亮, hi: रोशन करना, es: iluminar, ar: يضيء, ko: 비추다}
- key: inconspicuous-adjective
  word: inconspicuous
  partOfSpeech: adjective
  definition: Not easy to notice.
  translations: {zh: 不显眼的, hi: आसानी से न दिखने वाला, es: poco visible, ar: غير لافت, ko: 눈에 잘 띄지 않는}
- key: infancy-noun
  word: infancy
  partOfSpeech: noun
  definition: The time of being a baby.
  translations: {zh: 婴儿期, hi: शैशव, es: primera infancia, ar: مرحلة الرضاعة, ko: 유아기}
- key: inferior-adjective
  word: inferior
  partOfSpeech: adjective
  definition: Of lower quality.
  translations: {zh: 劣质的, hi: घटिया, es: inferior, ar: رديء, ko: 질이 낮은}
- key: ingenious-adjective
  word: ingenious
  partOfSpeech: adjective
  definition: Very clever and original.
  translations: {zh: 巧妙的, hi: चतुराई भरा, es: ingenioso, ar: بارع, ko: 기발한}
- key: inherent-adjective
  word: inherent
  partOfSpeech: adjective
  definition: Being a basic part of something that cannot be removed.
  translations: {zh: 固有的, hi: अंतर्निहित, es: inherente, ar: متأصّل, ko: 내재된}
- key: intermediary-noun
  word: intermediary
  partOfSpeech: noun
  definition: A person or firm that passes things between two others.
  translations: {zh: 中间商, hi: बिचौलिया, es: intermediario, ar: وسيط, ko: 중개인}
- key: inundate-verb
  word: inundate
  partOfSpeech: verb
  definition: To cover with water.
  translations: {zh: 淹没, hi: जलमग्न करना, es: inundar, ar: يغمر, ko: 침수시키다}
- key: invert-verb
  word: invert
  partOfSpeech: verb
  definition: To turn something upside down or reverse its order.
  translations: {zh: 颠倒, hi: उलटना, es: invertir, ar: يقلب, ko: 뒤집다}
- key: kernel-noun
  word: kernel
  partOfSpeech: noun
  definition: One seed of corn or another grain.
  translations: {zh: 谷粒, hi: दाना, es: grano, ar: حبّة, ko: 낟알}
- key: legible-adjective
  word: legible
  partOfSpeech: adjective
  definition: Clear enough to be read.
  translations: {zh: 可辨读的, hi: पढ़ने योग्य, es: legible, ar: مقروء, ko: 읽을 수 있는}
- key: liability-noun-disadvantage
  word: liability
  partOfSpeech: noun
  definition: Something that causes you problems.
  translations: {zh: 不利因素, hi: बोझ, es: desventaja, ar: عبء, ko: 불리한 점}
- key: livestock-noun
  word: livestock
  partOfSpeech: noun
  definition: Animals that are kept on a farm.
  translations: {zh: 牲畜, hi: पशुधन, es: ganado, ar: ماشية, ko: 가축}
- key: lumber-noun
  word: lumber
  partOfSpeech: noun
  definition: Wood that has been cut for building.
  translations: {zh: 木材, hi: इमारती लकड़ी, es: madera, ar: خشب البناء, ko: 목재}
- key: malleable-adjective
  word: malleable
  partOfSpeech: adjective
  definition: Easily changed or shaped.
  translations: {zh: 可塑的, hi: आसानी से ढलने वाला, es: maleable, ar: طيّع, ko: 변하기 쉬운}
- key: marsh-noun
  word: marsh
  partOfSpeech: noun
  definition: An area of low, wet ground.
  translations: {zh: 沼泽, hi: दलदल, es: marisma, ar: مستنقع, ko: 습지}
- key: meander-verb
  word: meander
  partOfSpeech: verb
  definition: To move along with many turns.
  translations: {zh: 蜿蜒而行, hi: टेढ़े-मेढ़े चलना, es: serpentear, ar: يتعرّج, ko: 구불구불 나아가다}
- key: merchandise-noun
  word: merchandise
  partOfSpeech: noun
  definition: Goods that are for sale.
  translations: {zh: 商品, hi: माल, es: mercancía, ar: بضائع, ko: 상품}
- key: mutation-noun
  word: mutation
  partOfSpeech: noun
  definition: A change in a gene.
  translations: {zh: 突变, hi: उत्परिवर्तन, es: mutación, ar: طفرة, ko: 돌연변이}
- key: nourish-verb
  word: nourish
  partOfSpeech: verb
  definition: To give the food that is needed for health.
  translations: {zh: 滋养, hi: पोषण देना, es: nutrir, ar: يغذّي, ko: 영양을 공급하다}
- key: novelty-noun
  word: novelty
  partOfSpeech: noun
  definition: Something that is interesting because it is new.
  translations: {zh: 新奇事物, hi: नई अनोखी चीज़, es: novedad, ar: شيء مستحدث, ko: 신기한 것}
- key: outgrow-verb
  word: outgrow
  partOfSpeech: verb
  definition: To become too big for something.
  translations: {zh: 发展得容纳不下, hi: से बड़ा हो जाना, es: quedarle pequeño, ar: يكبر على, ko: 너무 커져서 맞지 않게 되다}
- key: overlook-verb
  word: overlook
  partOfSpeech: verb
  definition: To fail to notice or consider something.
  translations: {zh: 忽视, hi: अनदेखा करना, es: pasar por alto, ar: يغفل عن, ko: 간과하다}
- key: overshoot-verb
  word: overshoot
  partOfSpeech: verb
  definition: To go past the place where you meant to stop.
  translations: {zh: 越过, hi: आगे निकल जाना, es: pasarse de, ar: يتجاوز, ko: 지나치다}
- key: paradoxical-adjective
  word: paradoxical
  partOfSpeech: adjective
  definition: Seeming impossible because it joins two opposite ideas.
  translations: {zh: 看似矛盾的, hi: विरोधाभासी, es: paradójico, ar: متناقض ظاهريًا, ko: 역설적인}
- key: penetrate-verb
  word: penetrate
  partOfSpeech: verb
  definition: To go into or through something.
  translations: {zh: 穿透, hi: भेदना, es: penetrar, ar: يخترق, ko: 뚫고 들어가다}
- key: permit-noun
  word: permit
  partOfSpeech: noun
  definition: An official document that allows you to do something.
  translations: {zh: 许可证, hi: अनुमति-पत्र, es: permiso, ar: تصريح, ko: 허가증}
- key: perplex-verb
  word: perplex
  partOfSpeech: verb
  definition: To confuse someone by being hard to explain.
  translations: {zh: 使困惑, hi: उलझन में डालना, es: desconcertar, ar: يحيّر, ko: 당혹하게 하다}
- key: plot-noun-land
  word: plot
  partOfSpeech: noun
  definition: A small piece of land for growing things.
  translations: {zh: 小块土地, hi: भूखंड, es: parcela, ar: قطعة أرض, ko: 작은 땅}
- key: prevalent-adjective
  word: prevalent
  partOfSpeech: adjective
  definition: Common in a place or group.
  translations: {zh: 普遍的, hi: प्रचलित, es: extendido, ar: منتشر, ko: 널리 퍼진}
- key: pronounced-adjective
  word: pronounced
  partOfSpeech: adjective
  definition: Strong and easy to notice.
  translations: {zh: 明显的, hi: सुस्पष्ट, es: marcado, ar: واضح, ko: 뚜렷한}
- key: recite-verb
  word: recite
  partOfSpeech: verb
  definition: To say something aloud from memory.
  translations: {zh: 背诵, hi: ज़बानी सुनाना, es: recitar, ar: يتلو, ko: 암송하다}
- key: refill-noun
  word: refill
  partOfSpeech: noun
  definition: A new supply of the same medicine.
  translations: {zh: 续配的药, hi: दवा की दोबारा आपूर्ति, es: resurtido, ar: إعادة صرف الدواء, ko: 재조제}
- key: resemblance-noun
  word: resemblance
  partOfSpeech: noun
  definition: The fact of looking like something else.
  translations: {zh: 相似之处, hi: समानता, es: parecido, ar: شبه, ko: 유사성}
- key: residue-noun
  word: residue
  partOfSpeech: noun
  definition: A small amount that is left behind.
  translations: {zh: 残留物, hi: अवशेष, es: residuo, ar: بقايا, ko: 잔여물}
- key: restrain-verb
  word: restrain
  partOfSpeech: verb
  definition: To stop a person or animal from moving freely.
  translations: {zh: 拦住, hi: रोकना, es: contener, ar: يكبح, ko: 제지하다}
- key: retaliate-verb
  word: retaliate
  partOfSpeech: verb
  definition: To fight back against someone who has harmed you.
  translations: {zh: 反击, hi: पलटवार करना, es: contraatacar, ar: يردّ بالمثل, ko: 보복하다}
- key: retrace-verb
  word: retrace
  partOfSpeech: verb
  definition: To go back along the same route.
  translations: {zh: 沿原路返回, hi: उसी रास्ते लौटना, es: desandar, ar: يعود أدراجه, ko: 되짚어가다}
- key: ripple-noun
  word: ripple
  partOfSpeech: noun
  definition: A small wave, or a wave shape in sand.
  translations: {zh: 波纹, hi: छोटी लहर, es: ondulación, ar: تموّج, ko: 잔물결}
- key: roam-verb
  word: roam
  partOfSpeech: verb
  definition: To move freely over a wide area.
  translations: {zh: 漫游, hi: खुला घूमना, es: vagar, ar: يتجوّل, ko: 돌아다니다}
- key: rugged-adjective
  word: rugged
  partOfSpeech: adjective
  definition: Rough and rocky.
  translations: {zh: 崎岖的, hi: ऊबड़-खाबड़, es: escarpado, ar: وعر, ko: 험준한}
- key: sag-verb
  word: sag
  partOfSpeech: verb
  definition: To hang down loosely in the middle.
  translations: {zh: 下垂, hi: झोल खाना, es: combarse, ar: يرتخي, ko: 처지다}
- key: scarlet-adjective
  word: scarlet
  partOfSpeech: adjective
  definition: Bright red.
  translations: {zh: 鲜红的, hi: सुर्ख़, es: escarlata, ar: قرمزي, ko: 진홍색의}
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
- key: silhouette-noun
  word: silhouette
  partOfSpeech: noun
  definition: A dark shape seen against a light background.
  translations: {zh: 剪影, hi: छायाकृति, es: silueta, ar: صورة ظلّية, ko: 실루엣}
- key: speculate-verb
  word: speculate
  partOfSpeech: verb
  definition: To guess without having proof.
  translations: {zh: 推测, hi: अटकल लगाना, es: especular, ar: يخمّن, ko: 추측하다}
- key: spotless-adjective
  word: spotless
  partOfSpeech: adjective
  definition: Perfectly clean.
  translations: {zh: 一尘不染的, hi: बेदाग़, es: impecable, ar: نظيف تمامًا, ko: 티끌 하나 없는}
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
- key: stilt-noun
  word: stilt
  partOfSpeech: noun
  definition: One of a pair of poles for walking high above the ground.
  translations: {zh: 高跷, hi: पैरबाँसा, es: zanco, ar: طوّالة, ko: 죽마}
- key: strand-noun
  word: strand
  partOfSpeech: noun
  definition: A single length of wire, thread or hair.
  translations: {zh: 股, hi: लड़ी, es: hebra, ar: خيط, ko: 가닥}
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
- key: subside-verb-sink
  word: subside
  partOfSpeech: verb
  definition: To sink to a lower level.
  translations: {zh: 下沉, hi: धँसना, es: hundirse, ar: يهبط, ko: 내려앉다}
- key: succumb-verb
  word: succumb
  partOfSpeech: verb
  definition: To die from something, or stop resisting it.
  translations: {zh: 抵挡不住, hi: दम तोड़ना, es: sucumbir, ar: يهلك, ko: 쓰러지다}
- key: supervisor-noun-work
  word: supervisor
  partOfSpeech: noun
  definition: The person who is in charge of your work.
  translations: {zh: 主管, hi: पर्यवेक्षक, es: supervisor, ar: مشرف, ko: 상사}
- key: suspend-verb-hang
  word: suspend
  partOfSpeech: verb
  definition: To hang something from above.
  translations: {zh: 悬挂, hi: लटकाना, es: colgar, ar: يعلّق, ko: 매달다}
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
- key: thaw-verb
  word: thaw
  partOfSpeech: verb
  definition: To stop being frozen.
  translations: {zh: 解冻, hi: पिघलना, es: descongelarse, ar: يذوب, ko: 녹다}
- key: tract-noun
  word: tract
  partOfSpeech: noun
  definition: A large area of land.
  translations: {zh: 大片土地, hi: बड़ा भूभाग, es: extensión de terreno, ar: رقعة أرض واسعة, ko: 넓은 땅}
- key: tremor-noun
  word: tremor
  partOfSpeech: noun
  definition: A shaking of the ground.
  translations: {zh: 震动, hi: भूकंप का झटका, es: temblor, ar: هزّة أرضية, ko: 진동}
- key: variant-noun
  word: variant
  partOfSpeech: noun
  definition: A slightly different form of something.
  translations: {zh: 变体, hi: भिन्न रूप, es: variante, ar: متغيّر, ko: 변이형}
- key: waive-verb
  word: waive
  partOfSpeech: verb
  definition: To choose not to apply a rule or charge.
  translations: {zh: 免除, hi: माफ़ करना, es: eximir de, ar: يعفي من, ko: 면제하다}
- key: walnut-noun-wood
  word: walnut
  partOfSpeech: noun
  definition: A dark brown wood used for furniture.
  translations: {zh: 胡桃木, hi: अखरोट की लकड़ी, es: nogal, ar: خشب الجوز, ko: 호두나무 목재}
- key: warehouse-noun
  word: warehouse
  partOfSpeech: noun
  definition: A large building where goods are stored.
  translations: {zh: 仓库, hi: गोदाम, es: almacén, ar: مستودع, ko: 창고}
- key: wary-adjective
  word: wary
  partOfSpeech: adjective
  definition: Careful because you do not trust something.
  translations: {zh: 警惕的, hi: सतर्क, es: receloso, ar: حذِر, ko: 경계하는}
- key: withstand-verb
  word: withstand
  partOfSpeech: verb
  definition: To be strong enough not to be harmed by something.
  translations: {zh: 经受住, hi: झेलना, es: resistir, ar: يتحمّل, ko: 견디다}
