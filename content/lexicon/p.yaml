- key: paradigm-noun
  word: paradigm
  partOfSpeech: noun
  definition: A model or general way of thinking.
  examples:
    - |-
      Was the discovery so important?
      It created a new paradigm.
    - The old paradigm could not explain the data.
  translations: {zh: 范式, hi: प्रतिमान, es: paradigma, ar: نموذج فكري, ko: 패러다임}
- key: paradox-noun
  word: paradox
  partOfSpeech: noun
  definition: Something that seems impossible because it has two opposite sides.
  examples:
    - |-
      More choice makes me less happy.
      That's a well-known paradox.
    - It is a paradox that wider roads can slow traffic.
  translations: {zh: 悖论, hi: विरोधाभास, es: paradoja, ar: مفارقة, ko: 역설}
- key: paradoxical-adjective
  word: paradoxical
  partOfSpeech: adjective
  definition: Seeming impossible because it joins two opposite ideas.
  translations: {zh: 看似矛盾的, hi: विरोधाभासी, es: paradójico, ar: متناقض ظاهريًا, ko: 역설적인}
- key: parasite-noun
  word: parasite
  partOfSpeech: noun
  definition: A living thing that feeds on another and harms it.
  examples:
    - |-
      Why is the puppy so thin?
      The vet thinks it has a parasite.
    - Malaria is caused by a parasite.
  translations: {zh: 寄生虫, hi: परजीवी, es: parásito, ar: طفيلي, ko: 기생충}
- key: parochial-adjective
  word: parochial
  partOfSpeech: adjective
  definition: Interested only in local or narrow matters.
  examples:
    - |-
      Why don't you read the town paper?
      It's too parochial.
    - Travel cured him of his parochial outlook.
  translations: {zh: 狭隘的, hi: संकीर्ण, es: provinciano, ar: ضيّق الأفق, ko: 편협한}
- key: parsimonious-adjective
  word: parsimonious
  partOfSpeech: adjective
  definition: Extremely unwilling to spend.
  examples:
    - |-
      Won't the owner heat the office?
      No, he's too parsimonious.
    - The parsimonious council closed the pool.
  translations: {zh: 吝啬的, hi: कंजूस, es: tacaño, ar: بخيل, ko: 인색한}
- key: participate-verb
  word: participate
  partOfSpeech: verb
  definition: To take part in something.
  examples:
    - |-
      Do I have to speak in the seminar?
      Yes, everyone must participate.
    - Fifty towns participated in the program.
  translations: {zh: 参加, hi: भाग लेना, es: participar, ar: يشارك, ko: 참여하다}
- key: particle-noun
  word: particle
  partOfSpeech: noun
  definition: A very small piece of matter.
  examples:
    - |-
      Why is the sunset so red?
      There are dust particles in the air.
    - The filter traps even tiny particles.
  translations: {zh: 微粒, hi: कण, es: partícula, ar: جسيم, ko: 입자}
- key: partisan-adjective
  word: partisan
  partOfSpeech: adjective
  definition: Strongly favoring one side.
  examples:
    - |-
      Is that news site fair?
      No, it's openly partisan.
    - The debate grew bitterly partisan.
  translations: {zh: 偏袒的, hi: पक्षपाती, es: partidista, ar: متحزّب, ko: 당파적인}
- key: pasture-noun
  word: pasture
  partOfSpeech: noun
  definition: Grassy land where farm animals feed.
  translations: {zh: 牧场, hi: चरागाह, es: pastizal, ar: مرعى, ko: 목초지}
- key: patent-noun
  word: patent
  partOfSpeech: noun
  definition: The legal right to be the only maker of an invention.
  examples:
    - |-
      Can't other firms copy your idea?
      No, we have a patent.
    - The patent expires next year.
  translations: {zh: 专利, hi: पेटेंट, es: patente, ar: براءة اختراع, ko: 특허}
- key: patron-noun
  word: patron
  partOfSpeech: noun
  definition: A person who supports artists with money.
  examples:
    - |-
      How did painters earn a living then?
      They needed a rich patron.
    - Her patron paid for the marble.
  translations: {zh: 赞助人, hi: संरक्षक, es: mecenas, ar: راعٍ, ko: 후원자}
- key: paucity-noun
  word: paucity
  partOfSpeech: noun
  definition: Too small an amount.
  examples:
    - |-
      Why was the case dropped?
      Because of the paucity of evidence.
    - Visitors notice the paucity of trees.
  translations: {zh: 缺乏, hi: अल्पता, es: insuficiencia, ar: قلّة, ko: 부족}
- key: pedantic-adjective
  word: pedantic
  partOfSpeech: adjective
  definition: Too concerned with small rules and details.
  examples:
    - |-
      It's “whom,” not “who.”
      Don't be pedantic.
    - The pedantic review listed every misplaced comma.
  translations: {zh: 迂腐的, hi: पंडिताऊ, es: pedante, ar: متحذلق, ko: 현학적인}
- key: penetrate-verb
  word: penetrate
  partOfSpeech: verb
  definition: To go into or through something.
  translations: {zh: 穿透, hi: भेदना, es: penetrar, ar: يخترق, ko: 뚫고 들어가다}
- key: perceive-verb
  word: perceive
  partOfSpeech: verb
  definition: To notice or understand through the senses or the mind.
  examples:
    - |-
      Do dogs see colors?
      They perceive fewer than we do.
    - People perceive time differently when they are bored.
  translations: {zh: 感知, hi: अनुभव करना, es: percibir, ar: يدرك, ko: 지각하다}
- key: perennial-adjective
  word: perennial
  partOfSpeech: adjective
  definition: Always existing or returning.
  examples:
    - |-
      Parking is bad again.
      It's a perennial problem.
    - The story is a perennial favorite.
  translations: {zh: 长期存在的, hi: चिरस्थायी, es: perenne, ar: مستديم, ko: 끊이지 않는}
- key: perfunctory-adjective
  word: perfunctory
  partOfSpeech: adjective
  definition: Done quickly and without care.
  examples:
    - |-
      Did they search your bag?
      They gave it a perfunctory look.
    - He offered a perfunctory apology.
  translations: {zh: 敷衍的, hi: खानापूर्ति वाला, es: somero, ar: شكلي, ko: 형식적인}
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
- key: permanent-adjective
  word: permanent
  partOfSpeech: adjective
  ipa: ˈpɜːrmənənt
  definition: Lasting for all time or a very long time.
  examples:
    - |-
      Is it just a summer job?
      No, it's permanent.
    - Loud music can cause permanent damage.
  translations: {zh: 永久的, hi: स्थायी, es: permanente, ar: دائم, ko: 영구적인}
- key: permit-noun
  word: permit
  partOfSpeech: noun
  definition: An official document that allows you to do something.
  translations: {zh: 许可证, hi: अनुमति-पत्र, es: permiso, ar: تصريح, ko: 허가증}
- key: pernicious-adjective
  word: pernicious
  partOfSpeech: adjective
  definition: Harmful in a slow or hidden way.
  examples:
    - |-
      It's only a rumor.
      Yes, but a pernicious one.
    - Lead has a pernicious effect on children.
  translations: {zh: 贻害的, hi: अनिष्टकारी, es: pernicioso, ar: خبيث, ko: 유해한}
- key: perplex-verb
  word: perplex
  partOfSpeech: verb
  definition: To confuse someone by being hard to explain.
  translations: {zh: 使困惑, hi: उलझन में डालना, es: desconcertar, ar: يحيّر, ko: 당혹하게 하다}
- key: persevere-verb
  word: persevere
  partOfSpeech: verb
  ipa: ˌpɜːrsəˈvɪr
  definition: To keep trying in spite of difficulties.
  translations: {zh: 坚持不懈, hi: डटे रहना, es: perseverar, ar: يثابر, ko: 끈기 있게 계속하다}
- key: persist-verb
  word: persist
  partOfSpeech: verb
  definition: To continue to exist.
  examples:
    - |-
      Should I see a doctor?
      Yes, if the cough persists.
    - The custom persists in a few villages.
  translations: {zh: 持续, hi: बना रहना, es: persistir, ar: يستمر, ko: 지속되다}
- key: perspective-noun
  word: perspective
  partOfSpeech: noun
  definition: A way of seeing or thinking about something.
  examples:
    - |-
      Why is the story told by a child?
      It gives a fresh perspective.
    - Travel changed her perspective on home.
  translations: {zh: 视角, hi: दृष्टिकोण, es: perspectiva, ar: منظور, ko: 관점}
- key: persuade-verb
  word: persuade
  partOfSpeech: verb
  definition: To make someone agree by giving reasons.
  examples:
    - |-
      I thought that she wasn't coming.
      I persuaded her.
    - The evidence persuaded the committee.
  translations: {zh: 说服, hi: मनाना, es: persuadir, ar: يقنع, ko: 설득하다}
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
- key: pharmacy-noun
  word: pharmacy
  partOfSpeech: noun
  definition: A store that sells medicine.
  examples:
    - |-
      Where can I get cough syrup?
      At the pharmacy on Hill Street.
    - The pharmacy is open all night.
  translations: {zh: 药店, hi: दवा की दुकान, es: farmacia, ar: صيدلية, ko: 약국}
- key: phenomenon-noun
  word: phenomenon
  partOfSpeech: noun
  definition: Something that happens and can be studied.
  examples:
    - |-
      Why does the moon look bigger tonight?
      It's a well-known phenomenon, but it's an illusion.
    - Lightning is an electrical phenomenon.
  translations: {zh: 现象, hi: परिघटना, es: fenómeno, ar: ظاهرة, ko: 현상}
- key: physician-noun
  word: physician
  partOfSpeech: noun
  definition: A medical doctor.
  translations: {zh: 医生, hi: चिकित्सक, es: médico, ar: طبيب, ko: 의사}
- key: pick-up-phrase
  word: pick up
  partOfSpeech: phrase
  definition: To collect someone or something.
  examples:
    - |-
      How will you get home?
      My cousin will pick me up.
    - Pick up your tickets at the desk.
  translations: {zh: 接（人）；取（物）, hi: लेने आना, es: recoger, ar: يُقلّ, ko: 데리러 가다}
- key: pigment-noun
  word: pigment
  partOfSpeech: noun
  definition: A substance that gives color.
  examples:
    - |-
      Why was blue paint so costly?
      The pigment came from a rare stone.
    - Cave artists made pigments from clay.
  translations: {zh: 色素；颜料, hi: रंगद्रव्य, es: pigmento, ar: صبغة, ko: '색소, 안료'}
- key: placid-adjective
  word: placid
  partOfSpeech: adjective
  definition: Calm and peaceful.
  examples:
    - |-
      Is this horse safe for a beginner?
      Yes, she's very placid.
    - They rowed across the placid lake.
  translations: {zh: 平静的, hi: शांत, es: plácido, ar: هادئ, ko: 평온한}
- key: plagiarism-noun
  word: plagiarism
  partOfSpeech: noun
  definition: Using someone's words or ideas as if they were your own.
  examples:
    - |-
      Can I copy this paragraph?
      Not without credit. That's plagiarism.
    - The college treats plagiarism seriously.
  translations: {zh: 抄袭, hi: साहित्यिक चोरी, es: plagio, ar: سرقة أدبية, ko: 표절}
- key: plank-noun
  word: plank
  partOfSpeech: noun
  definition: A long, flat piece of wood.
  translations: {zh: 木板, hi: तख़्ता, es: tablón, ar: لوح خشبي, ko: 널빤지}
- key: plateau-noun
  word: plateau
  partOfSpeech: noun
  definition: A large, high, flat area of land.
  examples:
    - |-
      Is it uphill all the way?
      No, we reach a plateau after an hour.
    - Rivers have cut deep canyons into the plateau.
  translations: {zh: 高原, hi: पठार, es: meseta, ar: هضبة, ko: 고원}
- key: platform-noun
  word: platform
  partOfSpeech: noun
  definition: The place where you get on a train.
  examples:
    - |-
      Where's the train to Boston?
      Platform six.
    - Stand back from the edge of the platform.
  translations: {zh: 站台, hi: प्लेटफ़ॉर्म, es: andén, ar: رصيف, ko: 승강장}
- key: platitude-noun
  word: platitude
  partOfSpeech: noun
  definition: A statement that is too familiar to be useful.
  examples:
    - |-
      He told me to follow my heart.
      What a platitude!
    - The speech offered platitudes instead of plans.
  translations: {zh: 陈词滥调, hi: घिसी-पिटी बात, es: lugar común, ar: عبارة مستهلكة, ko: 상투적인 말}
- key: plausible-adjective
  word: plausible
  partOfSpeech: adjective
  definition: Seeming likely to be true.
  examples:
    - |-
      Maybe the train was late.
      That's plausible.
    - She offered a plausible explanation.
  translations: {zh: 似乎合理的, hi: संभाव्य, es: verosímil, ar: معقول, ko: 그럴듯한}
- key: plethora-noun
  word: plethora
  partOfSpeech: noun
  definition: More of something than is needed.
  examples:
    - |-
      Can't you choose a shampoo?
      There's such a plethora of them.
    - The site offers a plethora of advice.
  translations: {zh: 过多, hi: भरमार, es: plétora, ar: كثرة مفرطة, ko: 과다}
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
- key: plot-noun-land
  word: plot
  partOfSpeech: noun
  definition: A small piece of land for growing things.
  translations: {zh: 小块土地, hi: भूखंड, es: parcela, ar: قطعة أرض, ko: 작은 땅}
- key: plume-noun
  word: plume
  partOfSpeech: noun
  definition: A long cloud of smoke or dust in the air.
  translations: {zh: 烟尘羽流, hi: गुबार, es: columna de polvo o humo, ar: عمود من الغبار أو الدخان, ko: 연기나 먼지 기둥}
- key: plummet-verb
  word: plummet
  partOfSpeech: verb
  definition: To fall very far and fast.
  translations: {zh: 骤降, hi: तेज़ी से गिरना, es: desplomarse, ar: يهبط بشدة, ko: 급락하다}
- key: point-out-phrase
  word: point out
  partOfSpeech: phrase
  definition: To tell someone a fact they have not noticed.
  examples:
    - |-
      The date here is wrong.
      Thanks for pointing that out.
    - He pointed out two mistakes.
  translations: {zh: 指出, hi: ध्यान दिलाना, es: señalar, ar: ينبّه إلى, ko: 지적하다}
- key: polemic-noun
  word: polemic
  partOfSpeech: noun
  definition: A strong written or spoken attack on an idea.
  examples:
    - |-
      Is the book balanced?
      No, it's a polemic.
    - She published a polemic against the war.
  translations: {zh: 论战文章, hi: खंडनात्मक लेख, es: diatriba, ar: مقالة هجومية, ko: 격렬한 비판}
- key: policy-noun
  word: policy
  partOfSpeech: noun
  definition: An official plan or rule.
  examples:
    - |-
      Can I bring my dog to the office?
      No, it's against company policy.
    - The government changed its housing policy.
  translations: {zh: 政策, hi: नीति, es: política, ar: سياسة, ko: 정책}
- key: polite-adjective
  word: polite
  partOfSpeech: adjective
  definition: Showing good manners.
  examples:
    - |-
      Can I just say “Give me that”?
      “Could I have that?” is more polite.
    - She sent a polite reply.
  translations: {zh: 有礼貌的, hi: विनम्र, es: educado, ar: مهذّب, ko: 예의 바른}
- key: pollinate-verb
  word: pollinate
  partOfSpeech: verb
  definition: To carry pollen to a flower so that it can make seeds.
  examples:
    - |-
      Why does the farmer keep bees?
      They pollinate his apple trees.
    - Some cactus flowers are pollinated by bats.
  translations: {zh: 授粉, hi: परागण करना, es: polinizar, ar: يلقّح, ko: 수분시키다}
- key: pollutant-noun
  word: pollutant
  partOfSpeech: noun
  definition: A substance that makes air, water or soil dirty.
  examples:
    - |-
      What does this filter do?
      It removes pollutants from the air.
    - Rain washes pollutants into the river.
  translations: {zh: 污染物, hi: प्रदूषक, es: contaminante, ar: ملوّث, ko: 오염 물질}
- key: pompous-adjective
  word: pompous
  partOfSpeech: adjective
  definition: Too serious about your own importance.
  translations: {zh: 自命不凡的, hi: आडंबरी, es: pomposo, ar: متعجرف, ko: 거만한}
- key: porous-adjective
  word: porous
  partOfSpeech: adjective
  definition: Having small holes that let liquid or air through.
  examples:
    - |-
      Where did the puddle go?
      The rock is porous, so it soaked in.
    - Porous sandstone can hold a lot of water.
  translations: {zh: 多孔的, hi: छिद्रयुक्त, es: poroso, ar: مسامي, ko: 다공성의}
- key: portable-adjective
  word: portable
  partOfSpeech: adjective
  definition: Easy to carry.
  examples:
    - |-
      Why choose the smaller keyboard?
      It's more portable.
    - Nurses use a portable scanner in the villages.
  translations: {zh: 便携的, hi: आसानी से ले जाने योग्य, es: portátil, ar: محمول, ko: 휴대용의}
- key: portion-noun
  word: portion
  partOfSpeech: noun
  definition: The amount of food for one person.
  examples:
    - |-
      Shall we order two?
      One is enough. The portions are huge.
    - Ask for a smaller portion.
  translations: {zh: 一份, hi: हिस्सा, es: ración, ar: حصة, ko: 1인분}
- key: portrait-noun
  word: portrait
  partOfSpeech: noun
  definition: A picture of a person.
  examples:
    - |-
      Who is the woman in that portrait?
      The founder of the college.
    - He earned his living by painting portraits.
  translations: {zh: 肖像, hi: व्यक्ति-चित्र, es: retrato, ar: صورة شخصية, ko: 초상화}
- key: postpone-verb
  word: postpone
  partOfSpeech: verb
  definition: To move an event to a later time.
  examples:
    - |-
      Could we postpone it until Friday?
      Friday is fine.
    - They postponed the match because of rain.
  translations: {zh: 推迟, hi: स्थगित करना, es: aplazar, ar: يؤجّل, ko: 연기하다}
- key: potential-adjective
  word: potential
  partOfSpeech: adjective
  definition: Possible in the future.
  examples:
    - |-
      Who are those visitors?
      Potential customers.
    - The report lists three potential dangers.
  translations: {zh: 潜在的, hi: संभावित, es: potencial, ar: محتمل, ko: 잠재적인}
- key: pragmatic-adjective
  word: pragmatic
  partOfSpeech: adjective
  definition: Guided by what works in practice.
  examples:
    - |-
      It isn't the ideal solution.
      No, but let's be pragmatic.
    - The mayor took a pragmatic approach.
  translations: {zh: 务实的, hi: व्यावहारिक, es: pragmático, ar: عملي, ko: 실용적인}
- key: precarious-adjective
  word: precarious
  partOfSpeech: adjective
  definition: Not safe or secure.
  examples:
    - |-
      Is that ladder steady?
      No, it looks precarious.
    - Actors often earn a precarious living.
  translations: {zh: 不稳固的, hi: अनिश्चित, es: precario, ar: متزعزع, ko: 위태로운}
- key: precede-verb
  word: precede
  partOfSpeech: verb
  definition: To come before something.
  examples:
    - |-
      Does the talk start at six?
      Yes, but a short film precedes it.
    - A drop in pressure often precedes a storm.
  translations: {zh: 先于, hi: पहले आना, es: preceder, ar: يسبق, ko: 앞서다}
- key: precipitation-noun
  word: precipitation
  partOfSpeech: noun
  definition: Rain, snow or hail.
  examples:
    - |-
      Is Antarctica really a desert?
      Yes, it gets very little precipitation.
    - Most precipitation here falls as snow.
  translations: {zh: 降水, hi: वर्षण, es: precipitación, ar: هطول, ko: 강수}
- key: precipitous-adjective
  word: precipitous
  partOfSpeech: adjective
  definition: Dangerously high and steep.
  translations: {zh: 陡峭的, hi: खड़ी ढाल वाला, es: escarpado, ar: شديد الانحدار, ko: 깎아지른}
- key: precise-adjective
  word: precise
  partOfSpeech: adjective
  definition: Exact.
  examples:
    - |-
      It's about two meters.
      I need a precise figure.
    - Lasers make very precise cuts.
  translations: {zh: 精确的, hi: बिलकुल सटीक, es: exacto, ar: دقيق, ko: 정밀한}
- key: preclude-verb
  word: preclude
  partOfSpeech: verb
  definition: To make something impossible.
  examples:
    - |-
      Can I enter both contests?
      No, the rules preclude it.
    - Her injury precluded any further climbing.
  translations: {zh: 排除, hi: असंभव बनाना, es: impedir, ar: يحول دون, ko: 불가능하게 하다}
- key: predator-noun
  word: predator
  partOfSpeech: noun
  definition: An animal that hunts other animals.
  examples:
    - |-
      Why do these fish swim in groups?
      It confuses predators.
    - The owl is a silent predator.
  translations: {zh: 捕食者, hi: शिकारी जीव, es: depredador, ar: مفترس, ko: 포식자}
- key: prefer-verb
  word: prefer
  partOfSpeech: verb
  definition: To like one thing more than another.
  examples:
    - |-
      Tea or coffee?
      I'd prefer tea.
    - He prefers to study at night.
  translations: {zh: 更喜欢, hi: ज़्यादा पसंद करना, es: preferir, ar: يفضّل, ko: 선호하다}
- key: preliminary-adjective
  word: preliminary
  partOfSpeech: adjective
  definition: Coming before the main or final part.
  examples:
    - |-
      Are these your final results?
      No, they're only preliminary.
    - A preliminary test revealed two faults.
  translations: {zh: 初步的, hi: प्रारंभिक, es: preliminar, ar: أوّلي, ko: 예비의}
- key: prerequisite-noun
  word: prerequisite
  partOfSpeech: noun
  definition: Something that you must do or have first.
  examples:
    - |-
      Why can't I take this class?
      Algebra is a prerequisite.
    - The course has no prerequisites.
  translations: {zh: 先决条件, hi: पूर्व शर्त, es: requisito previo, ar: متطلب سابق, ko: "선행 조건, 선수 과목"}
- key: prescient-adjective
  word: prescient
  partOfSpeech: adjective
  definition: Knowing what will happen before it does.
  examples:
    - |-
      She predicted the crash years ago.
      How prescient!
    - His warning now seems prescient.
  translations: {zh: 有先见之明的, hi: दूरदर्शी, es: clarividente, ar: بعيد النظر, ko: 선견지명이 있는}
- key: prescribe-verb
  word: prescribe
  partOfSpeech: verb
  definition: To say officially which medicine someone should take.
  examples:
    - |-
      What did the doctor give you?
      She prescribed a cream.
    - Doctors should not prescribe antibiotics for a cold.
  translations: {zh: 开（药）, hi: दवा लिखना, es: recetar, ar: يصف دواءً, ko: 처방하다}
- key: prescription-noun
  word: prescription
  partOfSpeech: noun
  definition: A doctor's written order for medicine.
  examples:
    - |-
      Can I just buy these pills?
      No, you need a prescription.
    - The prescription lasts for a month.
  translations: {zh: 处方, hi: दवा का पर्चा, es: receta médica, ar: وصفة طبية, ko: 처방전}
- key: preserve-verb
  word: preserve
  partOfSpeech: verb
  definition: To keep something safe from damage or decay.
  examples:
    - |-
      How did this boat last so long?
      The mud preserved it.
    - Salt was used to preserve meat.
  translations: {zh: 保存, hi: सुरक्षित रखना, es: preservar, ar: يحفظ, ko: 보존하다}
- key: prestige-noun
  word: prestige
  partOfSpeech: noun
  definition: The respect that comes from high status.
  translations: {zh: 声望, hi: प्रतिष्ठा, es: prestigio, ar: مكانة رفيعة, ko: 위신}
- key: prevalent-adjective
  word: prevalent
  partOfSpeech: adjective
  definition: Common in a place or group.
  translations: {zh: 普遍的, hi: प्रचलित, es: extendido, ar: منتشر, ko: 널리 퍼진}
- key: prevent-verb
  word: prevent
  partOfSpeech: verb
  definition: To stop something from happening.
  examples:
    - |-
      Why stretch before a game?
      The coach says it prevents injuries.
    - Clean water prevents many diseases.
  translations: {zh: 预防, hi: रोकना, es: prevenir, ar: يمنع, ko: 예방하다}
- key: prey-noun
  word: prey
  partOfSpeech: noun
  definition: An animal that is hunted for food.
  examples:
    - |-
      How do bats find their prey?
      They listen for echoes.
    - The snake swallows its prey whole.
  translations: {zh: 猎物, hi: शिकार, es: presa, ar: فريسة, ko: 먹잇감}
- key: priority-noun
  word: priority
  partOfSpeech: noun
  definition: The thing that must be done first.
  examples:
    - |-
      Which task should I start with?
      The report is the priority.
    - Safety is our first priority.
  translations: {zh: 优先事项, hi: प्राथमिकता, es: prioridad, ar: أولوية, ko: 우선순위}
- key: probity-noun
  word: probity
  partOfSpeech: noun
  definition: Complete honesty.
  examples:
    - |-
      Why was she made treasurer?
      Her probity is beyond doubt.
    - The judge was known for his probity.
  translations: {zh: 正直, hi: सत्यनिष्ठा, es: probidad, ar: استقامة, ko: 청렴}
- key: prodigal-adjective
  word: prodigal
  partOfSpeech: adjective
  definition: Spending or using things wastefully.
  examples:
    - |-
      Where did the fortune go?
      A prodigal grandson spent it.
    - We have been prodigal with water.
  translations: {zh: 挥霍的, hi: फ़िज़ूलख़र्च, es: pródigo, ar: مسرف, ko: 낭비하는}
- key: profound-adjective
  word: profound
  partOfSpeech: adjective
  definition: Very great or deep.
  examples:
    - |-
      Did the trip change you?
      It had a profound effect on me.
    - Printing brought profound social changes.
  translations: {zh: 深远的, hi: गहन, es: profundo, ar: عميق, ko: '깊은, 심대한'}
- key: prohibit-verb
  word: prohibit
  partOfSpeech: verb
  definition: To forbid something by a rule.
  examples:
    - |-
      Can I take a photo?
      No, the museum prohibits it.
    - The law prohibits fishing in spring.
  translations: {zh: 禁止, hi: प्रतिबंधित करना, es: prohibir, ar: يحظر, ko: 금지하다}
- key: proliferate-verb
  word: proliferate
  partOfSpeech: verb
  definition: To increase quickly in number.
  examples:
    - |-
      There's another coffee shop!
      They're proliferating.
    - Algae proliferate in warm water.
  translations: {zh: 激增, hi: तेज़ी से फैलना, es: proliferar, ar: ينتشر بسرعة, ko: 급증하다}
- key: prolific-adjective
  word: prolific
  partOfSpeech: adjective
  definition: Producing a great deal.
  examples:
    - |-
      She has written sixty novels.
      That's prolific!
    - He was the club's most prolific scorer.
  translations: {zh: 多产的, hi: खूब रचना करने वाला, es: prolífico, ar: غزير الإنتاج, ko: 다작의}
- key: prominent-adjective
  word: prominent
  partOfSpeech: adjective
  definition: Important, or easy to notice.
  examples:
    - |-
      Where should the sign go?
      Somewhere prominent.
    - She was a prominent lawyer.
  translations: {zh: 突出的, hi: प्रमुख, es: destacado, ar: بارز, ko: 두드러진}
- key: promotion-noun
  word: promotion
  partOfSpeech: noun
  definition: A move to a more important job.
  examples:
    - |-
      Why the cake?
      I got a promotion!
    - He is hoping for a promotion.
  translations: {zh: 晋升, hi: पदोन्नति, es: ascenso, ar: ترقية, ko: 승진}
- key: promptly-adverb
  word: promptly
  partOfSpeech: adverb
  definition: Without delay.
  translations: {zh: 及时地, hi: तुरंत, es: sin demora, ar: على الفور, ko: 지체 없이}
- key: pronounced-adjective
  word: pronounced
  partOfSpeech: adjective
  definition: Strong and easy to notice.
  translations: {zh: 明显的, hi: सुस्पष्ट, es: marcado, ar: واضح, ko: 뚜렷한}
- key: prosperity-noun
  word: prosperity
  partOfSpeech: noun
  definition: The state of having plenty of money and success.
  examples:
    - |-
      Why are these houses so large?
      The wool trade brought prosperity.
    - Peace led to years of prosperity.
  translations: {zh: 繁荣, hi: समृद्धि, es: prosperidad, ar: رخاء, ko: 번영}
- key: prototype-noun
  word: prototype
  partOfSpeech: noun
  definition: The first model of a new product.
  examples:
    - |-
      Can I buy one yet?
      No, this is only a prototype.
    - They built the prototype from cardboard.
  translations: {zh: 原型, hi: प्रारंभिक नमूना, es: prototipo, ar: نموذج أولي, ko: 시제품}
- key: protracted-adjective
  word: protracted
  partOfSpeech: adjective
  definition: Lasting longer than expected.
  examples:
    - |-
      Was the sale quick?
      No, it was a protracted business.
    - The strike ended after protracted talks.
  translations: {zh: 旷日持久的, hi: लंबा खिंचा, es: prolongado, ar: مطوّل, ko: 오래 끄는}
- key: proxy-noun-measure
  word: proxy
  partOfSpeech: noun
  definition: Something measured in place of what you really want to know.
  translations: {zh: 替代指标, hi: परोक्ष संकेतक, es: indicador indirecto, ar: مؤشر بديل, ko: 대리 지표}
- key: prudent-adjective
  word: prudent
  partOfSpeech: adjective
  definition: Careful to avoid risks.
  examples:
    - |-
      Should we buy insurance?
      That would be prudent.
    - A prudent traveler carries spare cash.
  translations: {zh: 审慎的, hi: विवेकी, es: prudente, ar: حصيف, ko: 신중한}
- key: put-off-phrase
  word: put off
  partOfSpeech: phrase
  definition: To delay doing something.
  examples:
    - |-
      Have you called the bank?
      No, I keep putting it off.
    - Don't put off your application.
  translations: {zh: 拖延, hi: टालना, es: posponer, ar: يماطل في, ko: 미루다}
- key: put-up-with-phrase
  word: put up with
  partOfSpeech: phrase
  definition: To accept something unpleasant.
  examples:
    - |-
      How do you put up with the noise?
      I wear earplugs.
    - She won't put up with rudeness.
  translations: {zh: 忍受, hi: बर्दाश्त करना, es: aguantar, ar: يتحمّل, ko: 참고 견디다}
