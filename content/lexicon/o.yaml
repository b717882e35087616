- key: obfuscate-verb
  word: obfuscate
  partOfSpeech: verb
  definition: To make something unclear on purpose.
  examples:
    - |-
      Why is the bill so complicated?
      To obfuscate the real price.
    - Jargon can obfuscate a simple point.
  translations: {zh: 故意混淆, hi: उलझाना, es: enturbiar a propósito, ar: يعمّي, ko: 일부러 모호하게 하다}
- key: objective-adjective
  word: objective
  partOfSpeech: adjective
  definition: Based on facts and not on feelings.
  examples:
    - |-
      Can you judge my painting?
      I'm your friend, so I can't be objective.
    - We need an objective measure of progress.
  translations: {zh: 客观的, hi: वस्तुनिष्ठ, es: objetivo, ar: موضوعي, ko: 객관적인}
- key: obligation-noun
  word: obligation
  partOfSpeech: noun
  definition: Something that you must do.
  examples:
    - |-
      Do I have to buy anything?
      No, there's no obligation.
    - Employers have an obligation to keep workers safe.
  translations: {zh: 义务, hi: दायित्व, es: obligación, ar: التزام, ko: 의무}
- key: obliterate-verb
  word: obliterate
  partOfSpeech: verb
  definition: To destroy something completely.
  translations: {zh: 彻底摧毁, hi: मिटा देना, es: aniquilar, ar: يمحو, ko: 완전히 없애다}
- key: obsequious-adjective
  word: obsequious
  partOfSpeech: adjective
  definition: Too eager to please someone important.
  examples:
    - |-
      He laughs at all the director's jokes.
      Yes, he's rather obsequious.
    - Obsequious advisers hid the bad news.
  translations: {zh: 谄媚的, hi: चापलूस, es: servil, ar: متملّق, ko: 아부하는}
- key: observe-verb
  word: observe
  partOfSpeech: verb
  definition: To watch carefully in order to learn something.
  examples:
    - |-
      What will you do in the classroom?
      On the first day I'll just observe.
    - She observed the nest for three weeks.
  translations: {zh: 观察, hi: अवलोकन करना, es: observar, ar: يراقب, ko: 관찰하다}
- key: obsolete-adjective
  word: obsolete
  partOfSpeech: adjective
  ipa: ˌɑːbsəˈliːt
  definition: No longer used because something newer has replaced it.
  translations: {zh: 被淘汰的, hi: अप्रचलित, es: obsoleto, ar: عفا عليه الزمن, ko: 더 이상 쓰이지 않는}
- key: obstinate-adjective
  word: obstinate
  partOfSpeech: adjective
  definition: Refusing to change your mind.
  examples:
    - |-
      Won't he see a doctor?
      No, he's too obstinate.
    - Her obstinate refusal delayed the sale.
  translations: {zh: 固执的, hi: हठी, es: obstinado, ar: عنيد, ko: 고집 센}
- key: obviate-verb
  word: obviate
  partOfSpeech: verb
  definition: To remove the need for something.
  examples:
    - |-
      Will I need surgery?
      This treatment may obviate it.
    - The bridge obviated a long ferry trip.
  translations: {zh: 使不必要, hi: अनावश्यक बनाना, es: hacer innecesario, ar: يغني عن, ko: 불필요하게 하다}
- key: offspring-noun
  word: offspring
  partOfSpeech: noun
  definition: The young of an animal or person.
  examples:
    - |-
      Do turtles look after their offspring?
      Most leave before the eggs hatch.
    - Elephants have few offspring and protect them for years.
  translations: {zh: 后代, hi: संतान, es: descendencia, ar: نسل, ko: 자손}
- key: on-time-phrase
  word: on time
  partOfSpeech: phrase
  definition: At the planned time.
  examples:
    - |-
      Was the flight late?
      No, it was on time.
    - Please arrive on time.
  translations: {zh: 准时, hi: समय पर, es: a tiempo, ar: في الموعد, ko: 제시간에}
- key: onerous-adjective
  word: onerous
  partOfSpeech: adjective
  definition: Heavy and troublesome as a duty.
  examples:
    - |-
      Why did you resign as secretary?
      The duties became onerous.
    - The loan came with onerous conditions.
  translations: {zh: 繁重的, hi: बोझिल, es: oneroso, ar: مُرهق, ko: 부담스러운}
- key: opulent-adjective
  word: opulent
  partOfSpeech: adjective
  definition: Rich and luxurious.
  examples:
    - |-
      What was the hotel like?
      Opulent, with gold everywhere.
    - They dined in an opulent hall.
  translations: {zh: 豪华的, hi: वैभवशाली, es: opulento, ar: فاخر, ko: 호화로운}
- key: orbit-verb
  word: orbit
  partOfSpeech: verb
  definition: To travel around a planet or star.
  examples:
    - |-
      What's that moving light?
      A satellite. It orbits the Earth every ninety minutes.
    - Two small moons orbit Mars.
  translations: {zh: 绕轨道运行, hi: परिक्रमा करना, es: orbitar, ar: يدور حول, ko: 궤도를 돌다}
- key: organism-noun
  word: organism
  partOfSpeech: noun
  definition: Any living thing.
  examples:
    - |-
      Is anything alive in this drop of water?
      Thousands of tiny organisms.
    - Every organism needs a source of energy.
  translations: {zh: 生物体, hi: जीव, es: organismo, ar: كائن حي, ko: 유기체}
- key: origin-noun
  word: origin
  partOfSpeech: noun
  definition: The point where something begins.
  examples:
    - |-
      What's the origin of this festival?
      It began as a fishermen's holiday.
    - The origin of the word is unknown.
  translations: {zh: 起源, hi: उत्पत्ति, es: origen, ar: أصل, ko: 기원}
- key: ornate-adjective
  word: ornate
  partOfSpeech: adjective
  definition: Covered with a lot of decoration.
  translations: {zh: 装饰华丽的, hi: अलंकृत, es: ornamentado, ar: مزخرف, ko: 화려하게 장식된}
- key: orthodox-adjective
  word: orthodox
  partOfSpeech: adjective
  definition: Following generally accepted beliefs.
  examples:
    - |-
      Is his method unusual?
      No, it's entirely orthodox.
    - She challenged the orthodox view of the war.
  translations: {zh: 正统的, hi: परंपरानिष्ठ, es: ortodoxo, ar: متعارف عليه, ko: 정통의}
- key: ostensible-adjective
  word: ostensible
  partOfSpeech: adjective
  definition: Stated as true, but perhaps not so.
  examples:
    - |-
      Why did he visit?
      The ostensible reason was to return a book.
    - The ostensible leader had little power.
  translations: {zh: 表面上的, hi: दिखावटी, es: aparente, ar: ظاهري, ko: 표면상의}
- key: ostentatious-adjective
  word: ostentatious
  partOfSpeech: adjective
  definition: Meant to impress people with wealth.
  examples:
    - |-
      Do you like his gold car?
      It's too ostentatious for me.
    - They avoided ostentatious displays.
  translations: {zh: 炫耀的, hi: दिखावे वाला, es: ostentoso, ar: متباهٍ, ko: 과시하는}
- key: outcome-noun
  word: outcome
  partOfSpeech: noun
  definition: The final result of an action or process.
  examples:
    - |-
      How did the trial go?
      We won't know the outcome until May.
    - Early treatment improves the outcome.
  translations: {zh: 结果, hi: परिणाम, es: resultado, ar: نتيجة, ko: 결과}
- key: outgoing-adjective
  word: outgoing
  partOfSpeech: adjective
  definition: Friendly and happy to meet people.
  examples:
    - |-
      Your sister talks to everyone.
      She's very outgoing.
    - You needn't be outgoing to make friends.
  translations: {zh: 外向的, hi: मिलनसार, es: extrovertido, ar: اجتماعي, ko: 외향적인}
- key: outgrow-verb
  word: outgrow
  partOfSpeech: verb
  definition: To become too big for something.
  translations: {zh: 大到……容纳不下, hi: से बड़ा हो जाना, es: crecer demasiado para, ar: يكبر على, ko: 너무 커져서 맞지 않게 되다}
- key: outweigh-verb
  word: outweigh
  partOfSpeech: verb
  ipa: ˌaʊtˈweɪ
  definition: To be more important than something else.
  examples:
    - |-
      Is the operation risky?
      A little, but the benefits outweigh the risks.
    - The savings outweigh the inconvenience.
  translations: {zh: 比……更重要, hi: अधिक भारी पड़ना, es: pesar más que, ar: يفوق, ko: ~보다 더 크다}
- key: overdue-adjective
  word: overdue
  partOfSpeech: adjective
  ipa: ˌoʊvərˈduː
  definition: Not returned, paid or done on time.
  examples:
    - |-
      Why can't I borrow this book?
      You have two that are overdue.
    - The payment is a week overdue.
  translations: {zh: 逾期的, hi: जिसकी समय-सीमा बीत चुकी हो, es: atrasado, ar: متأخر عن موعده, ko: 기한이 지난}
- key: overlook-verb
  word: overlook
  partOfSpeech: verb
  ipa: ˌoʊvərˈlʊk
  definition: To fail to notice or consider something.
  translations: {zh: 忽视, hi: अनदेखा करना, es: pasar por alto, ar: يغفل عن, ko: 간과하다}
- key: overshoot-verb
  word: overshoot
  partOfSpeech: verb
  ipa: ˌoʊvərˈʃuːt
  definition: To go past the place where you meant to stop.
  translations: {zh: 越过, hi: आगे निकल जाना, es: pasarse de, ar: يتجاوز, ko: 지나치다}
- key: overtime-noun
  word: overtime
  partOfSpeech: noun
  definition: Extra hours of work.
  examples:
    - |-
      You're home late.
      I did two hours of overtime.
    - Overtime is paid at a higher rate.
  translations: {zh: 加班, hi: अतिरिक्त समय का काम, es: horas extra, ar: عمل إضافي, ko: 초과 근무}
- key: overwhelmed-adjective
  word: overwhelmed
  partOfSpeech: adjective
  definition: Feeling that there is too much to deal with.
  examples:
    - |-
      How's your first week?
      Honestly, I'm overwhelmed.
    - She felt overwhelmed by all the forms.
  translations: {zh: 不堪重负的, hi: बोझ से दबा, es: abrumado, ar: مُثقل, ko: 감당하기 벅찬}
- key: owe-verb
  word: owe
  partOfSpeech: verb
  definition: To need to pay money back.
  examples:
    - |-
      How much do I owe you?
      Just five dollars.
    - He owes the bank a lot.
  translations: {zh: 欠, hi: देनदार होना, es: deber, ar: يدين بـ, ko: 빚지다}
