- key: habitat-noun
  word: habitat
  partOfSpeech: noun
  definition: The natural home of a plant or animal.
  examples:
    - |-
      Why are the frogs disappearing?
      Their habitat has been drained.
    - Dead trees provide a habitat for insects.
  translations: {zh: 栖息地, hi: प्राकृतिक आवास, es: hábitat, ar: موطن, ko: 서식지}
- key: hackneyed-adjective
  word: hackneyed
  partOfSpeech: adjective
  definition: Used so often that it has become dull.
  examples:
    - |-
      How about “time flies” as a title?
      It's a bit hackneyed.
    - The film has a hackneyed plot.
  translations: {zh: 陈腐的, hi: घिसा-पिटा, es: trillado, ar: مبتذل, ko: 진부한}
- key: hallmark-noun
  word: hallmark
  partOfSpeech: noun
  definition: A typical feature that identifies something.
  translations: {zh: 标志性特征, hi: विशिष्ट पहचान, es: rasgo distintivo, ar: سمة مميّزة, ko: 전형적 특징}
- key: hand-in-phrase
  word: hand in
  partOfSpeech: phrase
  definition: To give finished work to a teacher or manager.
  examples:
    - |-
      When do we hand in the essay?
      By noon tomorrow.
    - She handed in her report early.
  translations: {zh: 上交, hi: जमा करना, es: entregar, ar: يسلّم, ko: 제출하다}
- key: hang-out-phrase
  word: hang out
  partOfSpeech: phrase
  definition: To spend relaxed time with people.
  examples:
    - |-
      What are you doing later?
      Nothing much. Want to hang out?
    - Students hang out by the fountain.
  translations: {zh: 一起闲逛, hi: साथ समय बिताना, es: pasar el rato, ar: يقضي الوقت, ko: 어울려 놀다}
- key: hardly-adverb
  word: hardly
  partOfSpeech: adverb
  definition: Almost not.
  examples:
    - |-
      Do you know your neighbours?
      No, I hardly ever see them.
    - There was hardly any food in the fridge.
  translations: {zh: 几乎不, hi: मुश्किल से ही, es: apenas, ar: بالكاد, ko: 거의 ~않다}
- key: haughty-adjective
  word: haughty
  partOfSpeech: adjective
  definition: Acting as if you are better than others.
  examples:
    - |-
      Why don't you like that waiter?
      He's so haughty.
    - The duchess dismissed them with a haughty look.
  translations: {zh: 傲慢的, hi: घमंडी, es: altivo, ar: متغطرس, ko: 거만한}
- key: haul-verb
  word: haul
  partOfSpeech: verb
  definition: To carry or pull something heavy.
  translations: {zh: 拖运, hi: ढोना, es: acarrear, ar: يجرّ, ko: 운반하다}
- key: haze-noun
  word: haze
  partOfSpeech: noun
  definition: A thin mist that makes the air less clear.
  translations: {zh: 薄雾, hi: धुंध, es: neblina, ar: ضباب خفيف, ko: 연무}
- key: hedge-noun
  word: hedge
  partOfSpeech: noun
  definition: A row of bushes that forms a fence.
  translations: {zh: 树篱, hi: झाड़ियों की बाड़, es: seto, ar: سياج نباتي, ko: 생울타리}
- key: hereditary-adjective
  word: hereditary
  partOfSpeech: adjective
  definition: Passed from parent to child.
  translations: {zh: 世袭的, hi: वंशानुगत, es: hereditario, ar: وراثيّ, ko: 세습되는}
- key: heritage-noun
  word: heritage
  partOfSpeech: noun
  definition: The traditions and buildings that come from the past.
  examples:
    - |-
      Why keep teaching the old songs?
      They're part of our heritage.
    - The city protects its industrial heritage.
  translations: {zh: 遗产, hi: विरासत, es: patrimonio, ar: تراث, ko: 유산}
- key: hesitate-verb
  word: hesitate
  partOfSpeech: verb
  definition: To pause because you are not sure.
  examples:
    - |-
      May I call if I have questions?
      Please don't hesitate.
    - She hesitated before answering.
  translations: {zh: 犹豫, hi: हिचकिचाना, es: dudar, ar: يتردّد, ko: 망설이다}
- key: hibernate-verb
  word: hibernate
  partOfSpeech: verb
  definition: To spend the winter in a deep sleep.
  examples:
    - |-
      Why don't we see hedgehogs in January?
      They hibernate until spring.
    - Many bats hibernate in caves.
  translations: {zh: 冬眠, hi: शीतनिद्रा में रहना, es: hibernar, ar: يدخل في سبات شتوي, ko: 동면하다}
- key: hierarchy-noun
  word: hierarchy
  partOfSpeech: noun
  definition: A system in which people are ranked by importance.
  examples:
    - |-
      Can I email the director myself?
      Sure, there's not much hierarchy here.
    - Priests stood near the top of the hierarchy.
  translations: {zh: 等级制度, hi: पदानुक्रम, es: jerarquía, ar: تسلسل هرمي, ko: 위계}
- key: hind-adjective
  word: hind
  partOfSpeech: adjective
  definition: At the back of an animal's body.
  translations: {zh: 后面的, hi: पिछला, es: trasero, ar: خلفي, ko: 뒤쪽의}
- key: hinder-verb
  word: hinder
  partOfSpeech: verb
  definition: To make progress difficult.
  examples:
    - |-
      Why is the rescue so slow?
      The snow is hindering it.
    - Poor roads hinder trade.
  translations: {zh: 阻碍, hi: बाधा डालना, es: obstaculizar, ar: يعيق, ko: 방해하다}
- key: hire-verb
  word: hire
  partOfSpeech: verb
  definition: To give someone a job.
  examples:
    - |-
      Is the café hiring?
      Yes, for weekends.
    - They hired two new cooks.
  translations: {zh: 雇用, hi: नौकरी पर रखना, es: contratar, ar: يوظّف, ko: 고용하다}
- key: hoard-verb
  word: hoard
  partOfSpeech: verb
  definition: To collect and keep a large amount of something.
  translations: {zh: 囤积, hi: जमा करके रखना, es: acumular, ar: يكنز, ko: 비축하다}
- key: hoist-verb
  word: hoist
  partOfSpeech: verb
  definition: To lift something heavy, often with ropes.
  translations: {zh: 吊起, hi: ऊपर खींचना, es: izar, ar: يرفع, ko: 끌어올리다}
- key: homesick-adjective
  word: homesick
  partOfSpeech: adjective
  definition: Sad because you are away from home.
  examples:
    - |-
      You're quiet today.
      I'm a little homesick.
    - Cooking helps when I feel homesick.
  translations: {zh: 想家的, hi: घर की याद में उदास, es: que extraña su hogar, ar: مشتاق للوطن, ko: 향수병에 걸린}
- key: hometown-noun
  word: hometown
  partOfSpeech: noun
  definition: The town where you grew up.
  examples:
    - |-
      Is your hometown big?
      No, it has one traffic light.
    - I visit my hometown every winter.
  translations: {zh: 家乡, hi: गृहनगर, es: ciudad natal, ar: مسقط الرأس, ko: 고향}
- key: hose-noun
  word: hose
  partOfSpeech: noun
  definition: A long, soft tube that carries water.
  translations: {zh: 软管, hi: पानी का पाइप, es: manguera, ar: خرطوم, ko: 호스}
- key: host-noun
  word: host
  partOfSpeech: noun
  definition: The person who invites and looks after guests.
  examples:
    - |-
      Should I bring anything?
      Flowers for the host would be nice.
    - Our host showed us the garden.
  translations: {zh: 主人, hi: मेज़बान, es: anfitrión, ar: مضيف, ko: 손님을 맞는 주인}
- key: hostile-adjective
  word: hostile
  partOfSpeech: adjective
  definition: Strongly against something.
  translations: {zh: 敌对的, hi: विरोधी, es: hostil, ar: معادٍ, ko: 적대적인}
- key: huddle-verb
  word: huddle
  partOfSpeech: verb
  definition: To crowd closely together.
  translations: {zh: 挤在一起, hi: सटकर इकट्ठा होना, es: apiñarse, ar: يتكدّس, ko: 옹기종기 모이다}
- key: hue-noun
  word: hue
  partOfSpeech: noun
  definition: A color or shade.
  translations: {zh: 色调, hi: रंगत, es: tono, ar: درجة اللون, ko: 색조}
- key: humid-adjective
  word: humid
  partOfSpeech: adjective
  definition: Having a lot of water in the air.
  examples:
    - |-
      My towel still isn't dry.
      It's too humid today.
    - Orchids like warm, humid conditions.
  translations: {zh: 潮湿的, hi: आर्द्र, es: húmedo, ar: رطب, ko: 습한}
- key: humility-noun
  word: humility
  partOfSpeech: noun
  definition: The quality of not thinking you are better than others.
  translations: {zh: 谦逊, hi: विनम्रता, es: humildad, ar: تواضع, ko: 겸손}
- key: hygiene-noun
  word: hygiene
  partOfSpeech: noun
  definition: Keeping things clean to prevent illness.
  examples:
    - |-
      Why do the cooks wear hats?
      For hygiene.
    - Better hygiene saved many lives.
  translations: {zh: 卫生, hi: स्वच्छता, es: higiene, ar: نظافة, ko: 위생}
- key: hyperbole-noun
  word: hyperbole
  partOfSpeech: noun
  definition: Exaggeration that is used for effect.
  examples:
    - |-
      It was the worst day in history!
      That's hyperbole, surely.
    - Advertisements are full of hyperbole.
  translations: {zh: 夸张, hi: अतिशयोक्ति, es: hipérbole, ar: مبالغة, ko: 과장법}
- key: hypothesis-noun
  word: hypothesis
  partOfSpeech: noun
  definition: An idea that may explain something and can be tested.
  examples:
    - |-
      Why do the plants grow faster here?
      My hypothesis is that the soil is warmer.
    - The results did not support the hypothesis.
  translations: {zh: 假设, hi: परिकल्पना, es: hipótesis, ar: فرضية, ko: 가설}
