- key: laborious-adjective
  word: laborious
  partOfSpeech: adjective
  definition: Taking a lot of time and effort.
  translations: {zh: 费力的, hi: श्रमसाध्य, es: laborioso, ar: شاقّ, ko: 고된}
- key: laconic-adjective
  word: laconic
  partOfSpeech: adjective
  ipa: ləˈkɑːnɪk
  definition: Using very few words.
  examples:
    - |-
      What did he say about the trip?
      Just “Fine.” He's so laconic.
    - Her laconic reply ended the interview.
  translations: {zh: 寡言的, hi: मितभाषी, es: lacónico, ar: مقتضب, ko: 말수가 적은}
- key: lagoon-noun
  word: lagoon
  partOfSpeech: noun
  definition: An area of calm sea water enclosed by a reef or sand.
  translations: {zh: 潟湖, hi: लैगून, es: laguna, ar: بحيرة شاطئية, ko: 석호}
- key: landlord-noun
  word: landlord
  partOfSpeech: noun
  definition: A person who rents a home to others.
  examples:
    - |-
      The heater is broken.
      Call the landlord.
    - Our landlord lives downstairs.
  translations: {zh: 房东, hi: मकान मालिक, es: casero, ar: مالك العقار, ko: 집주인}
- key: larva-noun
  word: larva
  partOfSpeech: noun
  definition: A young animal that will change into a very different adult.
  translations: {zh: 幼体, hi: लार्वा, es: larva, ar: يرقة, ko: 유생}
- key: laud-verb
  word: laud
  partOfSpeech: verb
  definition: To praise highly.
  examples:
    - |-
      How was the book received?
      Critics lauded it.
    - She was lauded for her courage.
  translations: {zh: 赞美, hi: प्रशंसा करना, es: alabar, ar: يشيد بـ, ko: 칭송하다}
- key: laundry-noun
  word: laundry
  partOfSpeech: noun
  definition: Clothes that need washing or have been washed.
  examples:
    - |-
      Are you free this morning?
      After I do my laundry.
    - Hang the laundry outside.
  translations: {zh: 要洗的衣物, hi: धुलाई के कपड़े, es: colada, ar: غسيل, ko: 빨래}
- key: layer-noun
  word: layer
  partOfSpeech: noun
  definition: A sheet of material that lies on or between others.
  examples:
    - |-
      Why is the cliff striped?
      Each stripe is a layer of old mud.
    - A layer of ash covered the fields.
  translations: {zh: 层, hi: परत, es: capa, ar: طبقة, ko: 층}
- key: layover-noun
  word: layover
  partOfSpeech: noun
  definition: A stop between two flights.
  examples:
    - |-
      Is it a direct flight?
      No, I have a layover in Doha.
    - We slept during the layover.
  translations: {zh: 中转停留, hi: बीच का ठहराव, es: escala, ar: توقّف بين رحلتين, ko: 경유}
- key: leak-noun
  word: leak
  partOfSpeech: noun
  definition: A hole that lets water or gas escape.
  examples:
    - |-
      Why is the floor wet?
      There's a leak under the sink.
    - A plumber fixed the leak.
  translations: {zh: 漏水, hi: रिसाव, es: fuga, ar: تسرّب, ko: 누수}
- key: lease-noun
  word: lease
  partOfSpeech: noun
  definition: A contract for renting a home.
  examples:
    - |-
      How long is the lease?
      Twelve months.
    - Read the lease before you sign.
  translations: {zh: 租约, hi: किरायानामा, es: contrato de alquiler, ar: عقد إيجار, ko: 임대 계약}
- key: leftovers-noun
  word: leftovers
  partOfSpeech: noun
  definition: Food that remains after a meal.
  examples:
    - |-
      What's for lunch?
      Last night's leftovers.
    - Put the leftovers in the fridge.
  translations: {zh: 剩菜, hi: बचा हुआ खाना, es: sobras, ar: بقايا الطعام, ko: 남은 음식}
- key: legible-adjective
  word: legible
  partOfSpeech: adjective
  definition: Clear enough to be read.
  translations: {zh: 可辨读的, hi: पढ़ने योग्य, es: legible, ar: مقروء, ko: 읽을 수 있는}
- key: legislation-noun
  word: legislation
  partOfSpeech: noun
  definition: A law or a set of laws.
  examples:
    - |-
      Are helmets required now?
      Yes, under the new legislation.
    - The legislation protects part-time workers.
  translations: {zh: 法规, hi: विधान, es: legislación, ar: تشريع, ko: 법률}
- key: lend-verb
  word: lend
  partOfSpeech: verb
  definition: To give something for a short time.
  examples:
    - |-
      Could you lend me ten dollars?
      Sure, here you are.
    - She lent me her calculator.
  translations: {zh: 借给, hi: उधार देना, es: prestar, ar: يُقرض, ko: 빌려주다}
- key: let-down-phrase
  word: let down
  partOfSpeech: phrase
  definition: To disappoint someone who trusted you.
  examples:
    - |-
      Can I count on you?
      I won't let you down.
    - She felt let down by her team.
  translations: {zh: 使失望, hi: निराश करना, es: defraudar, ar: يخذل, ko: 실망시키다}
- key: liability-noun-disadvantage
  word: liability
  partOfSpeech: noun
  definition: Something that causes you problems.
  translations: {zh: 不利因素, hi: बोझ, es: desventaja, ar: عبء, ko: 불리한 점}
- key: lichen-noun
  word: lichen
  partOfSpeech: noun
  definition: A flat or bushy growth on rocks and trees, made of a fungus and algae.
  translations: {zh: 地衣, hi: लाइकेन, es: liquen, ar: أشنة, ko: 지의류}
- key: linger-verb
  word: linger
  partOfSpeech: verb
  definition: To stay longer than expected.
  translations: {zh: 逗留；迟迟不散, hi: बना रहना, es: permanecer, ar: يظلّ قائمًا, ko: 오래 남다}
- key: livestock-noun
  word: livestock
  partOfSpeech: noun
  definition: Animals that are kept on a farm.
  translations: {zh: 牲畜, hi: पशुधन, es: ganado, ar: ماشية, ko: 가축}
- key: lock-verb
  word: lock
  partOfSpeech: verb
  definition: To close something with a key.
  examples:
    - |-
      Did you lock the door?
      Yes, I checked twice.
    - Always lock your bike.
  translations: {zh: 锁上, hi: ताला लगाना, es: cerrar con llave, ar: يقفل, ko: 잠그다}
- key: look-forward-to-phrase
  word: look forward to
  partOfSpeech: phrase
  definition: To feel happy about something that will happen.
  examples:
    - |-
      The trip is next week.
      I'm looking forward to it.
    - We look forward to meeting you.
  translations: {zh: 期待, hi: उत्सुकता से प्रतीक्षा करना, es: tener ganas de, ar: يتطلّع إلى, ko: 고대하다}
- key: look-up-phrase
  word: look up
  partOfSpeech: phrase
  definition: To find information in a book or online.
  examples:
    - |-
      What does this word mean?
      Let's look it up.
    - I looked up the train times.
  translations: {zh: 查阅, hi: खोजकर देखना, es: buscar, ar: يبحث عن, ko: 찾아보다}
- key: loophole-noun
  word: loophole
  partOfSpeech: noun
  definition: A gap in the rules that lets people avoid them.
  translations: {zh: 漏洞, hi: बचाव का रास्ता, es: resquicio, ar: ثغرة, ko: 허점}
- key: lucid-adjective
  word: lucid
  partOfSpeech: adjective
  definition: Clear and easy to understand.
  examples:
    - |-
      Is the textbook any good?
      Yes, its explanations are lucid.
    - She writes lucid prose.
  translations: {zh: 明晰的, hi: सुबोध, es: claro, ar: جليّ, ko: 명료한}
- key: lucrative-adjective
  word: lucrative
  partOfSpeech: adjective
  definition: Producing a lot of money.
  examples:
    - |-
      Why did she move into software?
      It's more lucrative than teaching.
    - The spice trade was extremely lucrative.
  translations: {zh: 利润丰厚的, hi: लाभदायक, es: lucrativo, ar: مربح, ko: 수익성이 좋은}
- key: luggage-noun
  word: luggage
  partOfSpeech: noun
  definition: The bags that you take on a trip.
  examples:
    - |-
      Is this all your luggage?
      Yes, just two bags.
    - My luggage went to the wrong city.
  translations: {zh: 行李, hi: सामान, es: equipaje, ar: أمتعة, ko: 수하물}
- key: lumber-noun
  word: lumber
  partOfSpeech: noun
  definition: Wood that has been cut for building.
  translations: {zh: 木材, hi: इमारती लकड़ी, es: madera, ar: خشب البناء, ko: 목재}
- key: lush-adjective
  word: lush
  partOfSpeech: adjective
  definition: Growing thickly and healthily.
  translations: {zh: 茂盛的, hi: हरा-भरा, es: exuberante, ar: وارف, ko: 무성한}
