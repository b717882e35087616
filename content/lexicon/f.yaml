- key: fabricate-verb
  word: fabricate
  partOfSpeech: verb
  definition: To invent something in order to deceive.
  examples:
    - |-
      Why was the paper withdrawn?
      The author fabricated the data.
    - He fabricated an excuse.
  translations: {zh: 捏造, hi: गढ़ना, es: inventar, ar: يلفّق, ko: 날조하다}
- key: facetious-adjective
  word: facetious
  partOfSpeech: adjective
  definition: Joking when you should be serious.
  examples:
    - |-
      Shall we just burn the report?
      Please don't be facetious.
    - A facetious remark cost him the job.
  translations: {zh: 乱开玩笑的, hi: मसखरा, es: burlón, ar: هازل, ko: 경박한}
- key: facilitate-verb
  word: facilitate
  partOfSpeech: verb
  definition: To make something easier.
  examples:
    - |-
      Why put the desks in a circle?
      It facilitates discussion.
    - The canal facilitated travel.
  translations: {zh: 促进, hi: सुगम बनाना, es: facilitar, ar: يسهّل, ko: 용이하게 하다}
- key: faction-noun
  word: faction
  partOfSpeech: noun
  definition: A small group that competes with others inside a larger one.
  translations: {zh: 派系, hi: गुट, es: facción, ar: فصيل, ko: 파벌}
- key: factor-noun
  word: factor
  partOfSpeech: noun
  definition: One of the things that affect a result.
  examples:
    - |-
      Why did you choose this college?
      Location was the main factor.
    - Diet is a factor in many diseases.
  translations: {zh: 因素, hi: कारक, es: factor, ar: عامل, ko: 요인}
- key: faculty-noun
  word: faculty
  partOfSpeech: noun
  definition: The teachers of a university.
  examples:
    - |-
      Can students park here?
      No, it's for faculty only.
    - She joined the faculty last year.
  translations: {zh: 全体教师, hi: शिक्षक वर्ग, es: profesorado, ar: هيئة التدريس, ko: 교수진}
- key: faint-adjective
  word: faint
  partOfSpeech: adjective
  definition: Weak and hard to see, hear or smell.
  examples:
    - |-
      Can you see the comet?
      Just a faint glow.
    - The radio picked up a faint signal.
  translations: {zh: 微弱的, hi: 'हल्का, धुंधला', es: tenue, ar: خافت, ko: 희미한}
- key: fall-behind-phrase
  word: fall behind
  partOfSpeech: phrase
  definition: To make less progress than you should.
  examples:
    - |-
      Why are you studying on Sunday?
      I've fallen behind.
    - It is easy to fall behind in math.
  translations: {zh: 落后, hi: पिछड़ना, es: quedarse atrás, ar: يتخلّف, ko: 뒤처지다}
- key: fallacy-noun
  word: fallacy
  partOfSpeech: noun
  definition: A false idea or a mistake in reasoning.
  examples:
    - |-
      I've lost five times, so I must win next.
      That's a common fallacy.
    - The proof contains a fallacy.
  translations: {zh: 谬误, hi: भ्रांति, es: falacia, ar: مغالطة, ko: 오류}
- key: familiar-adjective
  word: familiar
  partOfSpeech: adjective
  definition: Known to you from before.
  examples:
    - |-
      You look familiar.
      I think we're in the same class.
    - It was good to hear a familiar voice.
  translations: {zh: 熟悉的, hi: जाना-पहचाना, es: conocido, ar: مألوف, ko: 낯익은}
- key: famine-noun
  word: famine
  partOfSpeech: noun
  definition: A serious lack of food in a region.
  translations: {zh: 饥荒, hi: अकाल, es: hambruna, ar: مجاعة, ko: 기근}
- key: fare-noun
  word: fare
  partOfSpeech: noun
  definition: The price of a trip by bus, train or taxi.
  examples:
    - |-
      How much is the fare?
      Two fifty.
    - Fares are lower after nine.
  translations: {zh: 车费, hi: किराया, es: precio del billete, ar: أجرة, ko: 요금}
- key: fatal-adjective
  word: fatal
  partOfSpeech: adjective
  definition: Causing death.
  examples:
    - |-
      Is that spider's bite fatal?
      Almost never.
    - The infection was once usually fatal.
  translations: {zh: 致命的, hi: घातक, es: mortal, ar: قاتل, ko: 치명적인}
- key: fatigue-noun
  word: fatigue
  partOfSpeech: noun
  definition: Great tiredness.
  examples:
    - |-
      Why must pilots rest so long?
      Fatigue leads to mistakes.
    - The runners were suffering from fatigue.
  translations: {zh: 疲劳, hi: थकान, es: fatiga, ar: إرهاق, ko: 피로}
- key: feasible-adjective
  word: feasible
  partOfSpeech: adjective
  definition: Possible to do in practice.
  examples:
    - |-
      Could we finish by June?
      It's feasible if we start now.
    - A tunnel was not feasible in such soft ground.
  translations: {zh: 可行的, hi: व्यवहार्य, es: factible, ar: قابل للتنفيذ, ko: 실현 가능한}
- key: fed-up-phrase
  word: fed up
  partOfSpeech: phrase
  definition: Bored and annoyed by something that continues.
  examples:
    - |-
      It's raining again.
      I'm fed up with this weather.
    - Passengers are fed up with the delays.
  translations: {zh: 受够了, hi: तंग आया हुआ, es: harto, ar: ضاق ذرعًا, ko: 진저리가 난}
- key: fee-noun
  word: fee
  partOfSpeech: noun
  definition: Money that you pay for a service.
  examples:
    - |-
      Is the account free?
      There's a small monthly fee.
    - The application fee is sixty dollars.
  translations: {zh: 费用, hi: शुल्क, es: tarifa, ar: رسم, ko: 수수료}
- key: feedback-noun
  word: feedback
  partOfSpeech: noun
  definition: Comments on how well you have done something.
  examples:
    - |-
      Did you get any feedback?
      Yes, she liked my introduction.
    - Honest feedback helps you improve.
  translations: {zh: 反馈, hi: प्रतिक्रिया, es: comentarios, ar: ملاحظات, ko: 피드백}
- key: feign-verb
  word: feign
  partOfSpeech: verb
  definition: To pretend to have a feeling or condition.
  examples:
    - |-
      Did you know about the party?
      Yes, but I feigned surprise.
    - Some snakes feign death.
  translations: {zh: 假装, hi: ढोंग करना, es: fingir, ar: يتظاهر بـ, ko: 가장하다}
- key: fertile-adjective
  word: fertile
  partOfSpeech: adjective
  definition: Good for growing plants.
  examples:
    - |-
      Why do people farm so near the volcano?
      The soil is very fertile.
    - Yearly floods kept the valley fertile.
  translations: {zh: 肥沃的, hi: उपजाऊ, es: fértil, ar: خصب, ko: 비옥한}
- key: fever-noun
  word: fever
  partOfSpeech: noun
  definition: A high body temperature.
  examples:
    - |-
      Your forehead is hot.
      I think I have a fever.
    - Stay home until the fever has gone.
  translations: {zh: 发烧, hi: बुखार, es: fiebre, ar: حمّى, ko: 열}
- key: figure-out-phrase
  word: figure out
  partOfSpeech: phrase
  definition: To understand or solve something.
  examples:
    - |-
      How does this printer work?
      I can't figure it out.
    - We figured out the answer together.
  translations: {zh: 弄明白, hi: समझ लेना, es: averiguar, ar: يكتشف الحل, ko: 알아내다}
- key: fill-out-phrase
  word: fill out
  partOfSpeech: phrase
  definition: To write information on a form.
  examples:
    - |-
      How do I apply?
      Fill out this form.
    - He filled out the card in pencil.
  translations: {zh: 填写, hi: भरना, es: rellenar, ar: يملأ, ko: 작성하다}
- key: fit-in-phrase
  word: fit in
  partOfSpeech: phrase
  definition: To feel that you belong in a group.
  examples:
    - |-
      How's the new club?
      I'm starting to fit in.
    - It took him a term to fit in.
  translations: {zh: 合群, hi: घुल-मिल जाना, es: encajar, ar: يندمج, ko: 어울리다}
- key: flaw-noun
  word: flaw
  partOfSpeech: noun
  definition: A fault or weakness.
  examples:
    - |-
      Why were the heaters recalled?
      There was a flaw in the design.
    - One small flaw can crack the glass.
  translations: {zh: 缺陷, hi: दोष, es: defecto, ar: عيب, ko: 결함}
- key: flexible-adjective
  word: flexible
  partOfSpeech: adjective
  definition: Able to change easily.
  examples:
    - |-
      Which day suits you?
      Any. I'm flexible.
    - The job has flexible hours.
  translations: {zh: 灵活的, hi: लचीला, es: flexible, ar: مرن, ko: 융통성 있는}
- key: flourish-verb
  word: flourish
  partOfSpeech: verb
  definition: To be very successful and grow.
  examples:
    - |-
      When was the city at its richest?
      It flourished in the twelfth century.
    - Poetry flourished under the new queen.
  translations: {zh: 繁荣, hi: समृद्ध होना, es: florecer, ar: يزدهر, ko: 번영하다}
- key: fluctuate-verb
  word: fluctuate
  partOfSpeech: verb
  definition: To rise and fall often.
  examples:
    - |-
      What should I pack?
      Layers. The temperature fluctuates a lot.
    - The lake's level fluctuates with the seasons.
  translations: {zh: 波动, hi: घटना-बढ़ना, es: fluctuar, ar: يتقلّب, ko: 변동하다}
- key: follow-up-phrase
  word: follow up
  partOfSpeech: phrase
  definition: To contact someone again about something.
  examples:
    - |-
      They haven't replied.
      Follow up with a short email.
    - I'll follow up next week.
  translations: {zh: 跟进, hi: आगे पूछताछ करना, es: dar seguimiento, ar: يتابع, ko: 후속 연락을 하다}
- key: foment-verb
  word: foment
  partOfSpeech: verb
  ipa: foʊˈment
  definition: To stir up trouble.
  examples:
    - |-
      Why was the writer exiled?
      He was accused of fomenting rebellion.
    - Rumors fomented unrest in the ports.
  translations: {zh: 煽动, hi: भड़काना, es: instigar, ar: يحرّض على, ko: 조장하다}
- key: forage-verb
  word: forage
  partOfSpeech: verb
  definition: To search for food.
  examples:
    - |-
      What are the ducks doing on the lawn?
      They're foraging for snails.
    - Bears forage for berries in late summer.
  translations: {zh: 觅食, hi: भोजन खोजना, es: buscar alimento, ar: يبحث عن الطعام, ko: 먹이를 찾다}
- key: forgery-noun
  word: forgery
  partOfSpeech: noun
  definition: A copy that is made to deceive people.
  translations: {zh: 赝品, hi: जाली कृति, es: falsificación, ar: عمل مزوّر, ko: 위조품}
- key: fortuitous-adjective
  word: fortuitous
  partOfSpeech: adjective
  definition: Happening by lucky chance.
  examples:
    - |-
      Did you arrange to meet?
      No, it was fortuitous.
    - A fortuitous spill led to the discovery.
  translations: {zh: 偶然的, hi: संयोग से हुआ, es: fortuito, ar: عَرَضي, ko: 우연한}
- key: fossil-noun
  word: fossil
  partOfSpeech: noun
  definition: The remains or shape of an ancient living thing in rock.
  examples:
    - |-
      Look at this spiral in the stone.
      You've found a fossil!
    - Fossils of fish lie high in these mountains.
  translations: {zh: 化石, hi: जीवाश्म, es: fósil, ar: أحفورة, ko: 화석}
- key: fracture-noun
  word: fracture
  partOfSpeech: noun
  definition: A crack or break in something hard.
  examples:
    - |-
      How does water get so deep?
      It runs down fractures in the rock.
    - Engineers found a fracture in the wall of the dam.
  translations: {zh: 裂缝, hi: दरार, es: fractura, ar: صدع, ko: 균열}
- key: fragile-adjective
  word: fragile
  partOfSpeech: adjective
  definition: Easily broken or damaged.
  examples:
    - |-
      Can I put this box on top?
      Yes, but be careful. It's fragile.
    - Desert soils are surprisingly fragile.
  translations: {zh: 易碎的, hi: नाज़ुक, es: frágil, ar: هش, ko: 깨지기 쉬운}
- key: frail-adjective
  word: frail
  partOfSpeech: adjective
  definition: Weak and unhealthy.
  translations: {zh: 虚弱的, hi: दुर्बल, es: débil, ar: واهن, ko: 허약한}
- key: friction-noun
  word: friction
  partOfSpeech: noun
  definition: The force that slows surfaces that rub together.
  examples:
    - |-
      Why do you oil the chain?
      It reduces friction.
    - Friction makes the brakes hot.
  translations: {zh: 摩擦力, hi: घर्षण, es: fricción, ar: احتكاك, ko: 마찰}
- key: frugal-adjective
  word: frugal
  partOfSpeech: adjective
  definition: Careful not to waste money.
  examples:
    - |-
      How did she afford a house?
      She has always been frugal.
    - He led a frugal life.
  translations: {zh: 节俭的, hi: मितव्ययी, es: frugal, ar: مقتصد, ko: 검소한}
- key: frustrated-adjective
  word: frustrated
  partOfSpeech: adjective
  definition: Annoyed because you cannot do something.
  examples:
    - |-
      The form won't upload.
      No wonder you're frustrated.
    - I get frustrated when I forget a word.
  translations: {zh: 沮丧的, hi: झुंझलाया हुआ, es: frustrado, ar: محبط, ko: 답답한}
- key: fundamental-adjective
  word: fundamental
  partOfSpeech: adjective
  definition: Forming the necessary base of something.
  examples:
    - |-
      Why spend so long on fractions?
      They're fundamental to algebra.
    - There is a fundamental difference between the plans.
  translations: {zh: 根本的, hi: मूलभूत, es: fundamental, ar: أساسي, ko: 근본적인}
- key: fungus-noun
  word: fungus
  partOfSpeech: noun
  definition: A living thing such as a mold or a mushroom.
  translations: {zh: 真菌, hi: कवक, es: hongo, ar: فطر, ko: 균류}
- key: furnished-adjective
  word: furnished
  partOfSpeech: adjective
  definition: Already having furniture.
  examples:
    - |-
      Do I need to buy a bed?
      No, the room is furnished.
    - Furnished apartments cost more.
  translations: {zh: 带家具的, hi: फ़र्नीचर सहित, es: amueblado, ar: مفروش, ko: 가구가 갖춰진}
