- key: gallop-verb
  word: gallop
  partOfSpeech: verb
  definition: To run at top speed, when speaking of a horse.
  translations: {zh: 飞奔, hi: सरपट दौड़ना, es: galopar, ar: يعدو, ko: 질주하다}
- key: galvanize-verb
  word: galvanize
  partOfSpeech: verb
  definition: To shock or excite people into action.
  examples:
    - |-
      What finally got the road fixed?
      The accident galvanized the council.
    - Her speech galvanized the volunteers.
  translations: {zh: 激起行动, hi: जोश भरना, es: movilizar, ar: يستنهض, ko: 행동에 나서게 하다}
- key: garrulous-adjective
  word: garrulous
  partOfSpeech: adjective
  definition: Talking too much about unimportant things.
  examples:
    - |-
      Why are you late?
      I met a garrulous neighbor.
    - The garrulous driver never paused.
  translations: {zh: 喋喋不休的, hi: बातूनी, es: parlanchín, ar: ثرثار, ko: 수다스러운}
- key: gauge-noun
  word: gauge
  partOfSpeech: noun
  definition: A way of measuring or judging something.
  translations: {zh: 衡量标准, hi: पैमाना, es: indicador, ar: مقياس, ko: 척도}
- key: gauge-verb
  word: gauge
  partOfSpeech: verb
  definition: To measure or judge something.
  translations: {zh: 测定, hi: आँकना, es: calcular, ar: يقدّر, ko: 가늠하다}
- key: generate-verb
  word: generate
  partOfSpeech: verb
  definition: To produce something, such as power or heat.
  examples:
    - |-
      What's the dam for?
      It generates electricity for the city.
    - Computers generate a lot of heat.
  translations: {zh: 产生, hi: उत्पन्न करना, es: generar, ar: يولّد, ko: 생성하다}
- key: genre-noun
  word: genre
  partOfSpeech: noun
  definition: A type of art, music or writing.
  examples:
    - |-
      Which genre do you read most?
      Science fiction.
    - The film mixes two genres.
  translations: {zh: 体裁, hi: विधा, es: género, ar: نوع فني أو أدبي, ko: 장르}
- key: germinate-verb
  word: germinate
  partOfSpeech: verb
  definition: To begin to grow from a seed.
  translations: {zh: 发芽, hi: अंकुरित होना, es: germinar, ar: ينبت, ko: 발아하다}
- key: get-along-phrase
  word: get along
  partOfSpeech: phrase
  definition: To have a friendly relationship.
  examples:
    - |-
      How's your new roommate?
      Great. We really get along.
    - She gets along with everyone.
  translations: {zh: 相处融洽, hi: आपस में अच्छी बनना, es: llevarse bien, ar: ينسجم, ko: 잘 지내다}
- key: get-off-phrase
  word: get off
  partOfSpeech: phrase
  definition: To leave a bus or train.
  examples:
    - |-
      Which stop is the museum?
      Get off at Park Street.
    - We got off one stop too early.
  translations: {zh: 下车, hi: उतरना, es: bajarse, ar: ينزل, ko: 내리다}
- key: get-over-phrase
  word: get over
  partOfSpeech: phrase
  definition: To feel better after an illness or a shock.
  examples:
    - |-
      Are you back at work?
      Yes, I finally got over that cough.
    - It took weeks to get over the news.
  translations: {zh: 从……恢复, hi: उबरना, es: superar, ar: يتعافى من, ko: 이겨 내다}
- key: give-up-phrase
  word: give up
  partOfSpeech: phrase
  definition: To stop trying.
  examples:
    - |-
      This puzzle is impossible.
      Don't give up yet.
    - He never gave up on his dream.
  translations: {zh: 放弃, hi: हार मानना, es: rendirse, ar: يستسلم, ko: 포기하다}
- key: glacier-noun
  word: glacier
  partOfSpeech: noun
  definition: A large mass of ice that moves slowly over land.
  examples:
    - |-
      What made this wide valley?
      A glacier, thousands of years ago.
    - The glacier is shorter every summer.
  translations: {zh: 冰川, hi: हिमनद, es: glaciar, ar: نهر جليدي, ko: 빙하}
- key: glib-adjective
  word: glib
  partOfSpeech: adjective
  definition: Smooth and confident but not sincere.
  examples:
    - |-
      The salesman had an answer for everything.
      Yes, he was a little too glib.
    - Glib promises will not fix the schools.
  translations: {zh: 油嘴滑舌的, hi: चिकनी-चुपड़ी बातों वाला, es: con mucha labia, ar: معسول الكلام, ko: 말만 번지르르한}
- key: glint-verb
  word: glint
  partOfSpeech: verb
  definition: To give off small flashes of light.
  translations: {zh: 闪光, hi: चमकना, es: destellar, ar: يلمع, ko: 반짝이다}
- key: glut-noun
  word: glut
  partOfSpeech: noun
  definition: A supply that is much larger than is needed.
  translations: {zh: 供过于求, hi: भरमार, es: exceso de oferta, ar: فائض في المعروض, ko: 공급 과잉}
- key: go-over-phrase
  word: go over
  partOfSpeech: phrase
  definition: To check or explain something carefully.
  examples:
    - |-
      I didn't understand step two.
      Let's go over it again.
    - Go over your notes before the test.
  translations: {zh: 仔细过一遍, hi: दोहराना, es: repasar, ar: يراجع, ko: 검토하다}
- key: gradient-noun
  word: gradient
  partOfSpeech: noun
  definition: How steep a slope is.
  translations: {zh: 坡度, hi: ढलान, es: pendiente, ar: درجة الانحدار, ko: 경사도}
- key: gradual-adjective
  word: gradual
  partOfSpeech: adjective
  definition: Happening slowly over a long time.
  examples:
    - |-
      Did the lake dry up suddenly?
      No, it was a gradual change.
    - There is a gradual slope down to the sea.
  translations: {zh: 逐渐的, hi: क्रमिक, es: gradual, ar: تدريجي, ko: 점진적인}
- key: grateful-adjective
  word: grateful
  partOfSpeech: adjective
  definition: Feeling thanks.
  examples:
    - |-
      I can drive you there.
      I'd be very grateful.
    - I'm grateful for your advice.
  translations: {zh: 感激的, hi: आभारी, es: agradecido, ar: ممتن, ko: 고마워하는}
- key: gravity-noun
  word: gravity
  partOfSpeech: noun
  definition: The force that pulls objects toward each other.
  examples:
    - |-
      Why could the astronauts jump so high?
      Gravity is weaker on the moon.
    - Gravity holds the planets in their paths.
  translations: {zh: 重力, hi: गुरुत्वाकर्षण, es: gravedad, ar: جاذبية, ko: 중력}
- key: gregarious-adjective
  word: gregarious
  partOfSpeech: adjective
  definition: Enjoying the company of other people.
  examples:
    - |-
      Your brother knows everyone.
      He's always been gregarious.
    - Parrots are gregarious birds.
  translations: {zh: 爱交际的, hi: समूहप्रिय, es: sociable, ar: اجتماعي, ko: 사교적인}
- key: grievance-noun
  word: grievance
  partOfSpeech: noun
  definition: A complaint about unfair treatment.
  translations: {zh: 不满, hi: शिकायत, es: queja, ar: مظلمة, ko: 불만}
- key: groceries-noun
  word: groceries
  partOfSpeech: noun
  definition: Food and other things that you buy for the home.
  examples:
    - |-
      Where are you going?
      To get some groceries.
    - We buy groceries once a week.
  translations: {zh: 食品杂货, hi: किराना, es: comestibles, ar: بقالة, ko: 식료품}
- key: grove-noun
  word: grove
  partOfSpeech: noun
  definition: A small group of trees.
  translations: {zh: 小树林, hi: उपवन, es: arboleda, ar: أجمة, ko: 작은 숲}
- key: grow-up-phrase
  word: grow up
  partOfSpeech: phrase
  definition: To spend your childhood and become an adult.
  examples:
    - |-
      Where did you grow up?
      On a farm near Izmir.
    - She grew up speaking two languages.
  translations: {zh: 长大, hi: बड़ा होना, es: criarse, ar: ينشأ, ko: 자라다}
- key: guile-noun
  word: guile
  partOfSpeech: noun
  definition: Clever but dishonest methods.
  examples:
    - |-
      How did the smaller army win?
      By guile.
    - She was entirely without guile.
  translations: {zh: 狡诈, hi: छल, es: astucia, ar: مكر, ko: 간계}
