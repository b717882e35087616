- key: radiation-noun
  word: radiation
  partOfSpeech: noun
  definition: Energy that travels as waves or particles.
  examples:
    - |-
      Why wear sunscreen on a cloudy day?
      Some radiation still gets through.
    - The telescope measures radiation from distant stars.
  translations: {zh: 辐射, hi: विकिरण, es: radiación, ar: إشعاع, ko: 방사선}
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
- key: rational-adjective
  word: rational
  partOfSpeech: adjective
  definition: Based on reason and not on feeling.
  examples:
    - |-
      I'm afraid of the elevator.
      I know, but it isn't rational.
    - Shoppers do not always make rational choices.
  translations: {zh: 理性的, hi: तर्कसंगत, es: racional, ar: عقلاني, ko: 합리적인}
- key: ravine-noun
  word: ravine
  partOfSpeech: noun
  definition: A deep, narrow valley with steep sides.
  translations: {zh: 峡谷, hi: खड्ड, es: barranco, ar: وادٍ ضيق عميق, ko: 협곡}
- key: recall-verb
  word: recall
  partOfSpeech: verb
  definition: To bring something back into your mind.
  examples:
    - |-
      What was the hotel called?
      I can't recall the name.
    - Most people recalled the first word on the list.
  translations: {zh: 回想起, hi: याद करना, es: recordar, ar: يتذكّر, ko: 기억해 내다}
- key: recant-verb
  word: recant
  partOfSpeech: verb
  definition: To say publicly that you no longer hold a belief.
  examples:
    - |-
      What happened to the main witness?
      She recanted.
    - He was forced to recant his views.
  translations: {zh: 公开放弃, hi: बयान वापस लेना, es: retractarse, ar: يتراجع عن قوله, ko: 주장을 철회하다}
- key: recede-verb
  word: recede
  partOfSpeech: verb
  definition: To move back or away.
  translations: {zh: 后退, hi: पीछे हटना, es: retroceder, ar: يتراجع, ko: 물러나다}
- key: receipt-noun
  word: receipt
  partOfSpeech: noun
  definition: A paper that shows you have paid.
  examples:
    - |-
      Can I return this?
      Do you have the receipt?
    - Keep your receipts for the trip.
  translations: {zh: 收据, hi: रसीद, es: recibo, ar: إيصال, ko: 영수증}
- key: recession-noun
  word: recession
  partOfSpeech: noun
  definition: A period when an economy shrinks.
  examples:
    - |-
      Why was it so hard to find work that year?
      We were in a recession.
    - Car sales fall during a recession.
  translations: {zh: 经济衰退, hi: मंदी, es: recesión, ar: ركود, ko: 경기 침체}
- key: recipe-noun
  word: recipe
  partOfSpeech: noun
  definition: Instructions for cooking something.
  examples:
    - |-
      This soup is wonderful.
      I'll give you the recipe.
    - The recipe serves four.
  translations: {zh: 食谱, hi: व्यंजन विधि, es: receta, ar: وصفة, ko: 조리법}
- key: recite-verb
  word: recite
  partOfSpeech: verb
  definition: To say something aloud from memory.
  translations: {zh: 背诵, hi: ज़बानी सुनाना, es: recitar, ar: يتلو, ko: 암송하다}
- key: recommend-verb
  word: recommend
  partOfSpeech: verb
  definition: To say that something is good to choose.
  examples:
    - |-
      What do you recommend?
      The fish is excellent.
    - A friend recommended this doctor.
  translations: {zh: 推荐, hi: सिफ़ारिश करना, es: recomendar, ar: يوصي بـ, ko: 추천하다}
- key: recount-verb
  word: recount
  partOfSpeech: verb
  definition: To tell the story of something.
  translations: {zh: 叙述, hi: वर्णन करना, es: relatar, ar: يروي, ko: 이야기하다}
- key: recover-verb
  word: recover
  partOfSpeech: verb
  definition: To become well again.
  examples:
    - |-
      How is your father?
      He's recovering quickly, thanks.
    - Muscles need time to recover after exercise.
  translations: {zh: 康复, hi: स्वस्थ होना, es: recuperarse, ar: يتعافى, ko: 회복하다}
- key: rectify-verb
  word: rectify
  partOfSpeech: verb
  definition: To correct something that is wrong.
  examples:
    - |-
      You've charged me twice.
      I'll rectify that at once.
    - The error was rectified in the next edition.
  translations: {zh: 纠正, hi: ठीक करना, es: rectificar, ar: يصحّح, ko: 바로잡다}
- key: refill-noun
  word: refill
  partOfSpeech: noun
  definition: A new supply of the same medicine.
  translations: {zh: 续配的药, hi: दवा की दोबारा आपूर्ति, es: resurtido, ar: إعادة صرف الدواء, ko: 재조제}
- key: reflect-verb
  word: reflect
  partOfSpeech: verb
  definition: To send light or sound back from a surface.
  examples:
    - |-
      Why paint the roof white?
      It reflects the sun's heat.
    - The lake reflected the mountains.
  translations: {zh: 反射, hi: परावर्तित करना, es: reflejar, ar: يعكس, ko: 반사하다}
- key: reform-noun
  word: reform
  partOfSpeech: noun
  definition: A change that is made to improve a system.
  examples:
    - |-
      Why are the exams different now?
      There was an education reform.
    - The reform gave more people the vote.
  translations: {zh: 改革, hi: सुधार, es: reforma, ar: إصلاح, ko: 개혁}
- key: refund-noun
  word: refund
  partOfSpeech: noun
  definition: Money that is given back to you.
  examples:
    - |-
      This lamp doesn't work.
      Would you like a refund?
    - The refund takes five days.
  translations: {zh: 退款, hi: धनवापसी, es: reembolso, ar: استرداد المال, ko: 환불}
- key: refute-verb
  word: refute
  partOfSpeech: verb
  definition: To prove that something is wrong.
  examples:
    - |-
      He says that nobody uses the library.
      These numbers refute that.
    - Later experiments refuted the theory.
  translations: {zh: 驳倒, hi: गलत सिद्ध करना, es: refutar, ar: يدحض, ko: 논박하다}
- key: regret-verb
  word: regret
  partOfSpeech: verb
  definition: To feel sorry about something that you did.
  examples:
    - |-
      Do you regret moving?
      Not for a moment.
    - She regrets selling her piano.
  translations: {zh: 后悔, hi: पछताना, es: arrepentirse de, ar: يندم, ko: 후회하다}
- key: regulate-verb
  word: regulate
  partOfSpeech: verb
  definition: To control something with rules.
  examples:
    - |-
      Can taxis charge whatever they like?
      No, the city regulates fares.
    - An agency regulates the sale of medicines.
  translations: {zh: 监管, hi: विनियमित करना, es: regular, ar: ينظّم, ko: 규제하다}
- key: reimburse-verb
  word: reimburse
  partOfSpeech: verb
  definition: To pay back money that someone has spent.
  translations: {zh: 报销, hi: प्रतिपूर्ति करना, es: reembolsar, ar: يسدّد النفقات, ko: 비용을 돌려주다}
- key: reinforce-verb
  word: reinforce
  partOfSpeech: verb
  definition: To make an idea or habit stronger.
  examples:
    - |-
      Why review the words again tomorrow?
      It reinforces your memory.
    - Rewards reinforce good behavior.
  translations: {zh: 强化, hi: सुदृढ़ करना, es: reforzar, ar: يعزّز, ko: 강화하다}
- key: relevant-adjective
  word: relevant
  partOfSpeech: adjective
  definition: Connected with the subject being discussed.
  examples:
    - |-
      Should I mention my hobbies?
      Only if they're relevant.
    - Include all the relevant facts.
  translations: {zh: 相关的, hi: प्रासंगिक, es: pertinente, ar: ذو صلة, ko: 관련 있는}
- key: reliable-adjective
  word: reliable
  partOfSpeech: adjective
  definition: Able to be trusted to be right or to work well.
  examples:
    - |-
      Can I cite this blog?
      Find a more reliable source.
    - The method gives reliable results in any weather.
  translations: {zh: 可靠的, hi: विश्वसनीय, es: fiable, ar: موثوق, ko: 신뢰할 수 있는}
- key: relieved-adjective
  word: relieved
  partOfSpeech: adjective
  definition: Happy because a worry has ended.
  examples:
    - |-
      They found your passport.
      Oh, I'm so relieved!
    - We were relieved to hear from him.
  translations: {zh: 如释重负的, hi: राहत महसूस करता हुआ, es: aliviado, ar: مرتاح, ko: 안도한}
- key: reluctant-adjective
  word: reluctant
  partOfSpeech: adjective
  definition: Not wanting to do something.
  examples:
    - |-
      Will he lend us the car?
      He seems reluctant.
    - Farmers were reluctant to try the new crop.
  translations: {zh: 不情愿的, hi: अनिच्छुक, es: reacio, ar: غير راغب, ko: 꺼리는}
- key: remedy-noun
  word: remedy
  partOfSpeech: noun
  definition: Something that cures an illness or solves a problem.
  examples:
    - |-
      What's good for a sore throat?
      Honey is an old remedy.
    - There is no simple remedy for stress.
  translations: {zh: 治疗办法, hi: उपचार, es: remedio, ar: دواء, ko: 치료법}
- key: remind-verb
  word: remind
  partOfSpeech: verb
  definition: To help someone remember.
  examples:
    - |-
      Remind me to buy stamps.
      I'll send you a message.
    - She reminded us about the test.
  translations: {zh: 提醒, hi: याद दिलाना, es: recordar algo a alguien, ar: يذكّر, ko: 상기시키다}
- key: remnant-noun
  word: remnant
  partOfSpeech: noun
  definition: A small part that is left after the rest has gone.
  examples:
    - |-
      Is that part of a castle?
      Yes, it's the last remnant of it.
    - These trees are a remnant of a great forest.
  translations: {zh: 残余, hi: अवशेष, es: vestigio, ar: بقية, ko: 잔재}
- key: rendition-noun
  word: rendition
  partOfSpeech: noun
  definition: One person's performance of a work.
  translations: {zh: 演绎, hi: प्रस्तुति, es: interpretación, ar: أداء, ko: 연주}
- key: renewable-adjective
  word: renewable
  partOfSpeech: adjective
  definition: Replaced by nature, so that it does not run out.
  examples:
    - |-
      Where does your electricity come from?
      Mostly from renewable sources like wind.
    - Wood is renewable if trees are replanted.
  translations: {zh: 可再生的, hi: नवीकरणीय, es: renovable, ar: متجدّد, ko: 재생 가능한}
- key: renowned-adjective
  word: renowned
  partOfSpeech: adjective
  definition: Famous and respected.
  examples:
    - |-
      Why is the lecture hall so full?
      The speaker is a renowned architect.
    - The town is renowned for its pottery.
  translations: {zh: 著名的, hi: प्रसिद्ध, es: renombrado, ar: مشهور, ko: 저명한}
- key: replenish-verb
  word: replenish
  partOfSpeech: verb
  definition: To fill something up again.
  translations: {zh: 补充, hi: फिर से भरना, es: reponer, ar: يعيد ملء, ko: 보충하다}
- key: replete-adjective
  word: replete
  partOfSpeech: adjective
  definition: Completely filled with something.
  examples:
    - |-
      Is the guide useful?
      Yes, it's replete with maps.
    - History is replete with such mistakes.
  translations: {zh: 充满的, hi: परिपूर्ण, es: repleto, ar: حافل, ko: 가득한}
- key: replicate-verb
  word: replicate
  partOfSpeech: verb
  definition: To do something again in exactly the same way.
  examples:
    - |-
      Is the discovery accepted now?
      Not until another team replicates it.
    - Clear notes let others replicate an experiment.
  translations: {zh: 重复（实验）, hi: दोहराना, es: replicar, ar: يكرّر, ko: 재현하다}
- key: reprehensible-adjective
  word: reprehensible
  partOfSpeech: adjective
  definition: Morally very bad.
  examples:
    - |-
      They cheated elderly customers.
      That's reprehensible.
    - His treatment of the crew was reprehensible.
  translations: {zh: 应受谴责的, hi: निंदनीय, es: reprensible, ar: مستهجن, ko: 비난받을 만한}
- key: reproduce-verb
  word: reproduce
  partOfSpeech: verb
  definition: To produce young or new plants.
  examples:
    - |-
      Why are there so many rabbits?
      They reproduce very fast.
    - Ferns reproduce without seeds.
  translations: {zh: 繁殖, hi: प्रजनन करना, es: reproducirse, ar: يتكاثر, ko: 번식하다}
- key: repudiate-verb
  word: repudiate
  partOfSpeech: verb
  definition: To refuse to accept or be connected with something.
  examples:
    - |-
      Does he stand by his first book?
      No, he has repudiated it.
    - The new government repudiated the treaty.
  translations: {zh: 拒绝承认, hi: नकारना, es: repudiar, ar: يتبرّأ من, ko: 부인하다}
- key: rescind-verb
  word: rescind
  partOfSpeech: verb
  definition: To cancel a law, offer or decision.
  examples:
    - |-
      Is the ban still in force?
      No, it was rescinded.
    - The firm rescinded its offer.
  translations: {zh: 撤销, hi: रद्द करना, es: revocar, ar: يلغي, ko: 철회하다}
- key: research-noun
  word: research
  partOfSpeech: noun
  definition: Careful study that is done to discover new facts.
  examples:
    - |-
      What is your research about?
      It's about cheaper ways to clean water.
    - More research is needed before the drug can be sold.
  translations: {zh: 研究, hi: शोध, es: investigación, ar: بحث علمي, ko: 연구}
- key: resemblance-noun
  word: resemblance
  partOfSpeech: noun
  definition: The fact of looking like something else.
  translations: {zh: 相似之处, hi: समानता, es: parecido, ar: شبه, ko: 유사성}
- key: reservation-noun
  word: reservation
  partOfSpeech: noun
  definition: An arrangement to keep a seat, table or room for you.
  examples:
    - |-
      A table for two, please.
      Do you have a reservation?
    - I changed my hotel reservation.
  translations: {zh: 预订, hi: आरक्षण, es: reserva, ar: حجز, ko: 예약}
- key: resident-noun
  word: resident
  partOfSpeech: noun
  definition: A person who lives in a particular building or place.
  translations: {zh: 住户, hi: निवासी, es: residente, ar: مقيم, ko: 거주자}
- key: residue-noun
  word: residue
  partOfSpeech: noun
  definition: A small amount that is left behind.
  translations: {zh: 残留物, hi: अवशेष, es: residuo, ar: بقايا, ko: 잔여물}
- key: resilient-adjective
  word: resilient
  partOfSpeech: adjective
  definition: Able to recover quickly after something difficult.
  examples:
    - |-
      Will the grass survive the drought?
      Yes, it's very resilient.
    - A varied forest is more resilient to disease.
  translations: {zh: 恢复力强的, hi: जल्दी उबरने वाला, es: resiliente, ar: قادر على التعافي, ko: 회복력 있는}
- key: resin-noun
  word: resin
  partOfSpeech: noun
  definition: A thick, sticky liquid that some trees produce.
  translations: {zh: 树脂, hi: राल, es: resina, ar: راتنج, ko: 수지}
- key: restore-verb
  word: restore
  partOfSpeech: verb
  definition: To bring something back to its earlier condition.
  examples:
    - |-
      What are the volunteers doing?
      They're restoring the old marsh.
    - It took ten years to restore the river.
  translations: {zh: 恢复, hi: बहाल करना, es: restaurar, ar: يعيد تأهيل, ko: 복원하다}
- key: restrain-verb
  word: restrain
  partOfSpeech: verb
  definition: To stop a person or animal from moving freely.
  translations: {zh: 拦住, hi: रोकना, es: contener, ar: يكبح, ko: 제지하다}
- key: retain-verb
  word: retain
  partOfSpeech: verb
  definition: To keep something, or keep it in your memory.
  examples:
    - |-
      I forget everything I read.
      You'll retain more if you take notes.
    - Clay soil retains water.
  translations: {zh: 保留, hi: बनाए रखना, es: retener, ar: يحتفظ بـ, ko: 유지하다}
- key: retaliate-verb
  word: retaliate
  partOfSpeech: verb
  definition: To fight back against someone who has harmed you.
  translations: {zh: 反击, hi: पलटवार करना, es: contraatacar, ar: يردّ بالمثل, ko: 보복하다}
- key: reticent-adjective
  word: reticent
  partOfSpeech: adjective
  definition: Unwilling to tell people your thoughts.
  examples:
    - |-
      Has she said why she left?
      No, she's reticent about it.
    - He was reticent about his years at sea.
  translations: {zh: 缄默的, hi: अल्पभाषी, es: reservado, ar: متكتّم, ko: 말을 아끼는}
- key: retirement-noun
  word: retirement
  partOfSpeech: noun
  definition: The time when someone stops working for good.
  translations: {zh: 退休, hi: सेवानिवृत्ति, es: jubilación, ar: تقاعد, ko: 은퇴}
- key: retrace-verb
  word: retrace
  partOfSpeech: verb
  definition: To go back along the same route.
  translations: {zh: 沿原路返回, hi: उसी रास्ते लौटना, es: desandar, ar: يعود أدراجه, ko: 되짚어가다}
- key: revenue-noun
  word: revenue
  partOfSpeech: noun
  definition: The money that a business or government receives.
  examples:
    - |-
      How does a free app earn anything?
      Its revenue comes from ads.
    - Tourism brings the city most of its revenue.
  translations: {zh: 收入, hi: राजस्व, es: ingresos, ar: إيرادات, ko: 수익}
- key: revise-verb
  word: revise
  partOfSpeech: verb
  definition: To change writing in order to improve it.
  examples:
    - |-
      Is my essay good enough?
      Almost. Just revise the ending.
    - She revised the paper three times.
  translations: {zh: 修订, hi: संशोधन करना, es: revisar, ar: ينقّح, ko: 고쳐 쓰다}
- key: revival-noun
  word: revival
  partOfSpeech: noun
  definition: A return to use or popularity.
  translations: {zh: 复兴, hi: पुनरुद्धार, es: resurgimiento, ar: إحياء, ko: 부흥}
- key: revolt-noun
  word: revolt
  partOfSpeech: noun
  definition: An attempt by many people to remove their rulers.
  examples:
    - |-
      What started the revolt?
      A new tax on salt.
    - The revolt spread to the capital.
  translations: {zh: 起义, hi: विद्रोह, es: revuelta, ar: تمرّد, ko: 반란}
- key: ridicule-noun
  word: ridicule
  partOfSpeech: noun
  definition: Unkind words that make someone or something look foolish.
  translations: {zh: 嘲笑, hi: उपहास, es: burla, ar: سخرية, ko: 조롱}
- key: rigid-adjective
  word: rigid
  partOfSpeech: adjective
  definition: Unable to bend or change.
  examples:
    - |-
      Can I come an hour later?
      Sorry, the schedule is rigid.
    - Plant cells have rigid walls.
  translations: {zh: 坚硬的；僵化的, hi: कठोर, es: rígido, ar: صلب, ko: '단단한, 경직된'}
- key: ripple-noun
  word: ripple
  partOfSpeech: noun
  definition: A small wave, or a wave shape in sand.
  translations: {zh: 波纹, hi: छोटी लहर, es: ondulación, ar: تموّج, ko: 잔물결}
- key: ritual-noun
  word: ritual
  partOfSpeech: noun
  definition: A set of actions that are always done in the same way at a ceremony.
  examples:
    - |-
      What was this bowl used for?
      Probably a harvest ritual.
    - The ritual takes place at sunrise.
  translations: {zh: 仪式, hi: अनुष्ठान, es: ritual, ar: طقس, ko: 의식}
- key: roam-verb
  word: roam
  partOfSpeech: verb
  definition: To move freely over a wide area.
  translations: {zh: 漫游, hi: खुला घूमना, es: vagar, ar: يتجوّل, ko: 돌아다니다}
- key: rogue-noun
  word: rogue
  partOfSpeech: noun
  definition: A person who behaves badly but is still liked.
  translations: {zh: 无赖, hi: बदमाश, es: pícaro, ar: محتال ظريف, ko: 악동}
- key: roommate-noun
  word: roommate
  partOfSpeech: noun
  definition: A person who shares your room or home.
  examples:
    - |-
      Do you live alone?
      No, I have two roommates.
    - My roommate cooks on Sundays.
  translations: {zh: 室友, hi: कमरे का साथी, es: compañero de piso, ar: شريك السكن, ko: 룸메이트}
- key: rotate-verb
  word: rotate
  partOfSpeech: verb
  definition: To turn around a central point.
  examples:
    - |-
      Why does the sun seem to move?
      Because the Earth rotates.
    - The blades rotate even in a light wind.
  translations: {zh: 旋转, hi: घूमना, es: girar, ar: يدور, ko: 회전하다}
- key: round-trip-phrase
  word: round trip
  partOfSpeech: phrase
  definition: A journey to a place and back.
  examples:
    - |-
      One way or round trip?
      Round trip, please.
    - The round trip takes six hours.
  translations: {zh: 往返, hi: आने-जाने की यात्रा, es: ida y vuelta, ar: ذهاب وإياب, ko: 왕복}
- key: rudimentary-adjective
  word: rudimentary
  partOfSpeech: adjective
  definition: Very basic and not well developed.
  translations: {zh: 初级的, hi: अल्पविकसित, es: rudimentario, ar: بدائيّ, ko: 초보적인}
- key: rugged-adjective
  word: rugged
  partOfSpeech: adjective
  definition: Rough and rocky.
  translations: {zh: 崎岖的, hi: ऊबड़-खाबड़, es: escarpado, ar: وعر, ko: 험준한}
- key: run-into-phrase
  word: run into
  partOfSpeech: phrase
  definition: To meet someone by chance.
  examples:
    - |-
      Guess who I ran into today.
      Not our old teacher?
    - I often run into her at the store.
  translations: {zh: 偶遇, hi: अचानक मिलना, es: encontrarse con, ar: يصادف, ko: 우연히 만나다}
- key: run-out-phrase
  word: run out
  partOfSpeech: phrase
  definition: To have none left.
  examples:
    - |-
      Is there any milk?
      No, we've run out.
    - We ran out of hot water.
  translations: {zh: 用完, hi: खत्म हो जाना, es: quedarse sin, ar: ينفد, ko: 다 떨어지다}
- key: rural-adjective
  word: rural
  partOfSpeech: adjective
  definition: Connected with the countryside.
  examples:
    - |-
      Why is your internet so slow?
      We live in a rural area.
    - Many rural schools have only one teacher.
  translations: {zh: 乡村的, hi: ग्रामीण, es: rural, ar: ريفي, ko: 시골의}
- key: rush-hour-phrase
  word: rush hour
  partOfSpeech: phrase
  definition: The time when most people travel to or from work.
  examples:
    - |-
      Shall we leave at five?
      No, that's rush hour.
    - Trains run more often during rush hour.
  translations: {zh: 高峰时段, hi: भीड़ का समय, es: hora punta, ar: ساعة الذروة, ko: 혼잡 시간대}
