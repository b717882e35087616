- key: iconoclast-noun
  word: iconoclast
  partOfSpeech: noun
  definition: A person who attacks accepted beliefs.
  examples:
    - |-
      Does she follow the usual theory?
      No, she's an iconoclast.
    - Yesterday's iconoclast is today's authority.
  translations: {zh: 反传统者, hi: रूढ़िभंजक, es: iconoclasta, ar: محطّم التقاليد, ko: 인습 타파주의자}
- key: identical-adjective
  word: identical
  partOfSpeech: adjective
  definition: Exactly the same.
  examples:
    - |-
      Is this your bag or mine?
      I can't tell. They're identical.
    - Both groups received identical instructions.
  translations: {zh: 完全相同的, hi: हूबहू, es: idéntico, ar: متطابق, ko: 동일한}
- key: illuminate-verb
  word: illuminate
  partOfSpeech: verb
  ipa: ɪˈluːməˌneɪt
  definition: To shine light on something.
  translations: {zh: 照亮, hi: रोशन करना, es: iluminar, ar: يضيء, ko: 비추다}
- key: illusion-noun
  word: illusion
  partOfSpeech: noun
  definition: Something that seems real or true but is not.
  examples:
    - |-
      The top line looks longer.
      It's an illusion. They're equal.
    - Mirrors create the illusion of space.
  translations: {zh: 错觉, hi: भ्रम, es: ilusión, ar: وهم, ko: 착각}
- key: illustrate-verb
  word: illustrate
  partOfSpeech: verb
  definition: To make an idea clear with an example.
  examples:
    - |-
      Why did he tell that story?
      To illustrate his point.
    - This case illustrates the danger of guessing.
  translations: {zh: 举例说明, hi: उदाहरण से समझाना, es: ilustrar, ar: يوضّح, ko: 예를 들어 설명하다}
- key: imitate-verb
  word: imitate
  partOfSpeech: verb
  definition: To copy the way someone acts or speaks.
  examples:
    - |-
      Where did your son learn that phrase?
      He imitates everything I say.
    - Some birds imitate car alarms.
  translations: {zh: 模仿, hi: नकल करना, es: imitar, ar: يقلّد, ko: 모방하다}
- key: immense-adjective
  word: immense
  partOfSpeech: adjective
  definition: Extremely large.
  examples:
    - |-
      How far is the nearest star?
      The distance is immense.
    - The pressure at the sea floor is immense.
  translations: {zh: 巨大的, hi: विशाल, es: inmenso, ar: هائل, ko: 엄청난}
- key: immerse-verb
  word: immerse
  partOfSpeech: verb
  definition: To put something completely under a liquid.
  translations: {zh: 浸泡, hi: डुबोना, es: sumergir, ar: يغمر, ko: 담그다}
- key: immigrant-noun
  word: immigrant
  partOfSpeech: noun
  definition: A person who has come to live in another country.
  examples:
    - |-
      Who opened this bakery?
      An immigrant from Portugal.
    - Immigrants built much of the railroad.
  translations: {zh: 移民, hi: आप्रवासी, es: inmigrante, ar: مهاجر, ko: 이민자}
- key: immune-adjective
  word: immune
  partOfSpeech: adjective
  definition: Protected against a disease.
  examples:
    - |-
      Could you catch measles again?
      No, I'm immune now.
    - Some people are naturally immune to the virus.
  translations: {zh: 免疫的, hi: प्रतिरक्षित, es: inmune, ar: منيع, ko: 면역이 있는}
- key: immutable-adjective
  word: immutable
  partOfSpeech: adjective
  definition: Impossible to change.
  examples:
    - |-
      Can't we alter the rule?
      Of course. It isn't immutable.
    - Species were once thought to be immutable.
  translations: {zh: 不可改变的, hi: अपरिवर्तनीय, es: inmutable, ar: ثابت لا يتغيّر, ko: 불변의}
- key: impact-noun
  word: impact
  partOfSpeech: noun
  definition: A strong effect.
  examples:
    - |-
      Will the new road harm wildlife?
      They're studying its impact now.
    - Tourism has had a large impact on the coast.
  translations: {zh: 影响, hi: प्रभाव, es: impacto, ar: تأثير, ko: 영향}
- key: impeccable-adjective
  word: impeccable
  partOfSpeech: adjective
  definition: Without any faults.
  examples:
    - |-
      How is her French?
      Impeccable.
    - He arrived with impeccable references.
  translations: {zh: 无可挑剔的, hi: त्रुटिहीन, es: impecable, ar: لا تشوبه شائبة, ko: 흠잡을 데 없는}
- key: impede-verb
  word: impede
  partOfSpeech: verb
  definition: To slow or block progress.
  examples:
    - |-
      Can I leave my bike in the hall?
      No, it would impede an escape.
    - Fallen trees impeded the traffic.
  translations: {zh: 妨碍, hi: अड़चन डालना, es: dificultar, ar: يعرقل, ko: 저해하다}
- key: impervious-adjective
  word: impervious
  partOfSpeech: adjective
  definition: Not affected by something at all.
  translations: {zh: 不受影响的, hi: अप्रभावित, es: inmune, ar: منيع, ko: 영향을 받지 않는}
- key: impetuous-adjective
  word: impetuous
  partOfSpeech: adjective
  ipa: ɪmˈpetʃuəs
  definition: Acting quickly without thinking.
  examples:
    - |-
      He quit on the spot?
      Yes, he's impetuous.
    - She soon regretted her impetuous promise.
  translations: {zh: 鲁莽的, hi: उतावला, es: impetuoso, ar: متهوّر, ko: 성급한}
- key: implement-verb
  word: implement
  partOfSpeech: verb
  definition: To put a plan into action.
  examples:
    - |-
      When does the new system start?
      We'll implement it in March.
    - The idea is simple but hard to implement.
  translations: {zh: 实施, hi: लागू करना, es: poner en práctica, ar: ينفّذ, ko: 시행하다}
- key: imply-verb
  word: imply
  partOfSpeech: verb
  definition: To suggest something without saying it directly.
  examples:
    - |-
      You look rested today.
      Are you implying that I usually don't?
    - Her silence implied agreement.
  translations: {zh: 暗示, hi: संकेत करना, es: insinuar, ar: يلمّح, ko: 암시하다}
- key: improper-adjective
  word: improper
  partOfSpeech: adjective
  definition: Not polite or socially acceptable.
  translations: {zh: 不得体的, hi: अनुचित, es: indecoroso, ar: غير لائق, ko: 부적절한}
- key: improvise-verb
  word: improvise
  partOfSpeech: verb
  definition: To create or perform without preparing.
  examples:
    - |-
      Was that solo written down?
      No, she improvised it.
    - The actor forgot his lines and had to improvise.
  translations: {zh: 即兴创作, hi: तत्काल रचना करना, es: improvisar, ar: يرتجل, ko: 즉흥적으로 하다}
- key: improvise-verb-manage
  word: improvise
  partOfSpeech: verb
  definition: To manage with whatever you have, because you lack what you need.
  translations: {zh: 就地取材；临时凑合, hi: जुगाड़ करना, es: improvisar, ar: يتدبّر أمره بالمتاح, ko: 임시변통하다}
- key: impulse-noun
  word: impulse
  partOfSpeech: noun
  definition: A sudden wish to do something.
  examples:
    - |-
      Did you plan to buy that hat?
      No, it was an impulse.
    - Young children find it hard to control impulses.
  translations: {zh: 冲动, hi: आवेग, es: impulso, ar: اندفاع, ko: 충동}
- key: in-a-hurry-phrase
  word: in a hurry
  partOfSpeech: phrase
  definition: Needing to do something quickly.
  examples:
    - |-
      Can I ask you something?
      Later, please. I'm in a hurry.
    - She left in a hurry.
  translations: {zh: 匆忙, hi: जल्दी में, es: con prisa, ar: على عجل, ko: 서둘러}
- key: in-advance-phrase
  word: in advance
  partOfSpeech: phrase
  definition: Before a particular time.
  examples:
    - |-
      Can we buy tickets at the door?
      It's cheaper in advance.
    - Rent is paid a month in advance.
  translations: {zh: 提前, hi: पहले से, es: por adelantado, ar: مسبقًا, ko: 미리}
- key: in-charge-phrase
  word: in charge
  partOfSpeech: phrase
  definition: Responsible for something.
  examples:
    - |-
      Who's in charge here?
      I am. How can I help?
    - She is in charge of the budget.
  translations: {zh: 负责, hi: प्रभारी, es: a cargo, ar: مسؤول, ko: 담당하는}
- key: in-common-phrase
  word: in common
  partOfSpeech: phrase
  definition: Shared by two or more people.
  examples:
    - |-
      You like hiking too?
      We have a lot in common.
    - The brothers have little in common.
  translations: {zh: 共同, hi: साझा, es: en común, ar: مشترك, ko: 공통으로}
- key: incentive-noun
  word: incentive
  partOfSpeech: noun
  definition: Something that encourages you to act.
  examples:
    - |-
      Why do people return the bottles?
      The deposit is a good incentive.
    - Low taxes give firms an incentive to move.
  translations: {zh: 激励, hi: प्रोत्साहन, es: incentivo, ar: حافز, ko: 유인책}
- key: inclination-noun
  word: inclination
  partOfSpeech: noun
  definition: A wish to do something.
  translations: {zh: 意愿, hi: झुकाव, es: inclinación, ar: مَيل, ko: 의향}
- key: inconspicuous-adjective
  word: inconspicuous
  partOfSpeech: adjective
  ipa: ˌɪnkənˈspɪkjuəs
  definition: Not easy to notice.
  translations: {zh: 不显眼的, hi: आसानी से न दिखने वाला, es: poco visible, ar: غير لافت, ko: 눈에 잘 띄지 않는}
- key: incontrovertible-adjective
  word: incontrovertible
  partOfSpeech: adjective
  ipa: ˌɪnˌkɑːntrəˈvɜːrtəbəl
  definition: Impossible to deny.
  examples:
    - |-
      Could the video be wrong?
      No, the evidence is incontrovertible.
    - They had incontrovertible proof of the debt.
  translations: {zh: 无可辩驳的, hi: अकाट्य, es: incontrovertible, ar: لا جدال فيه, ko: 반박할 수 없는}
- key: indicate-verb
  word: indicate
  partOfSpeech: verb
  definition: To show that something is likely or true.
  examples:
    - |-
      What does the red line mean?
      It indicates the highest water level.
    - The tracks indicate that two animals passed here.
  translations: {zh: 表明, hi: संकेत देना, es: indicar, ar: يشير إلى, ko: 나타내다}
- key: indigenous-adjective
  word: indigenous
  partOfSpeech: adjective
  definition: Belonging originally to a place.
  examples:
    - |-
      Who made these carvings?
      The indigenous people of the coast.
    - The potato is indigenous to South America.
  translations: {zh: 本土的, hi: 'मूल, देशज', es: indígena, ar: أصلي, ko: 토착의}
- key: indigent-adjective
  word: indigent
  partOfSpeech: adjective
  definition: Very poor.
  examples:
    - |-
      Who can use the free clinic?
      It serves indigent patients.
    - The court provides lawyers for indigent defendants.
  translations: {zh: 贫困的, hi: निर्धन, es: indigente, ar: معوز, ko: 궁핍한}
- key: indispensable-adjective
  word: indispensable
  partOfSpeech: adjective
  definition: Too important to do without.
  translations: {zh: 不可或缺的, hi: अपरिहार्य, es: indispensable, ar: لا غنى عنه, ko: 없어서는 안 될}
- key: indolent-adjective
  word: indolent
  partOfSpeech: adjective
  definition: Lazy.
  examples:
    - |-
      Did you do anything on vacation?
      No, I was completely indolent.
    - The indolent heir let the estate decay.
  translations: {zh: 懒惰的, hi: आलसी, es: indolente, ar: كسول, ko: 나태한}
- key: indulgence-noun-tolerance
  word: indulgence
  partOfSpeech: noun
  definition: Willingness to excuse bad behavior.
  translations: {zh: 纵容, hi: नरमी, es: indulgencia, ar: تساهل, ko: 관용}
- key: inequality-noun
  word: inequality
  partOfSpeech: noun
  definition: An unfair difference between groups of people.
  examples:
    - |-
      What does your professor study?
      Inequality in education.
    - Free schooling helped to reduce inequality.
  translations: {zh: 不平等, hi: असमानता, es: desigualdad, ar: عدم المساواة, ko: 불평등}
- key: inevitable-adjective
  word: inevitable
  partOfSpeech: adjective
  definition: Certain to happen.
  examples:
    - |-
      I made so many mistakes.
      That's inevitable when you're learning.
    - Some delay was inevitable.
  translations: {zh: 不可避免的, hi: अपरिहार्य, es: inevitable, ar: حتمي, ko: 불가피한}
- key: infancy-noun
  word: infancy
  partOfSpeech: noun
  definition: The time of being a baby.
  translations: {zh: 婴儿期, hi: शैशव, es: primera infancia, ar: مرحلة الرضاعة, ko: 유아기}
- key: infer-verb
  word: infer
  partOfSpeech: verb
  definition: To work something out from the information you have.
  examples:
    - |-
      Did he say that he was leaving?
      No, I inferred it from the boxes.
    - We can infer the animal's diet from its teeth.
  translations: {zh: 推断, hi: अनुमान निकालना, es: inferir, ar: يستدل, ko: 추론하다}
- key: inferior-adjective
  word: inferior
  partOfSpeech: adjective
  definition: Of lower quality.
  translations: {zh: 劣质的, hi: घटिया, es: inferior, ar: رديء, ko: 질이 낮은}
- key: inflation-noun
  word: inflation
  partOfSpeech: noun
  definition: A general rise in prices.
  examples:
    - |-
      Bread cost half as much ten years ago.
      That's inflation for you.
    - Wages have not kept up with inflation.
  translations: {zh: 通货膨胀, hi: मुद्रास्फीति, es: inflación, ar: تضخّم, ko: 인플레이션}
- key: infrastructure-noun
  word: infrastructure
  partOfSpeech: noun
  ipa: ˈɪnfrəˌstrʌktʃər
  definition: The roads, pipes and other systems that a place needs.
  examples:
    - |-
      Why don't firms move here?
      The infrastructure is poor.
    - The storm damaged much of the island's infrastructure.
  translations: {zh: 基础设施, hi: बुनियादी ढाँचा, es: infraestructura, ar: بنية تحتية, ko: 기반 시설}
- key: ingenious-adjective
  word: ingenious
  partOfSpeech: adjective
  definition: Very clever and original.
  translations: {zh: 巧妙的, hi: चतुराई भरा, es: ingenioso, ar: بارع, ko: 기발한}
- key: ingenuous-adjective
  word: ingenuous
  partOfSpeech: adjective
  definition: Honest and trusting, like a child.
  examples:
    - |-
      He told the seller his top price.
      How ingenuous of him.
    - Her ingenuous question embarrassed the adults.
  translations: {zh: 天真的, hi: निष्कपट, es: ingenuo, ar: بريء, ko: 순진한}
- key: ingredient-noun
  word: ingredient
  partOfSpeech: noun
  definition: One of the foods that are used to make a dish.
  examples:
    - |-
      What's the secret ingredient?
      A little lemon.
    - Mix the dry ingredients first.
  translations: {zh: 配料, hi: सामग्री, es: ingrediente, ar: مكوّن, ko: 재료}
- key: inhabit-verb
  word: inhabit
  partOfSpeech: verb
  definition: To live in a place.
  examples:
    - |-
      Does anyone inhabit the island?
      Only a few scientists.
    - People have inhabited these caves for centuries.
  translations: {zh: 居住于, hi: निवास करना, es: habitar, ar: يسكن, ko: 거주하다}
- key: inherent-adjective
  word: inherent
  partOfSpeech: adjective
  definition: Being a basic part of something that cannot be removed.
  translations: {zh: 固有的, hi: अंतर्निहित, es: inherente, ar: متأصّل, ko: 내재된}
- key: inherit-verb
  word: inherit
  partOfSpeech: verb
  definition: To receive a feature or property from your parents.
  examples:
    - |-
      Where did you get your red hair?
      I inherited it from my mother.
    - A calf inherits genes from both parents.
  translations: {zh: 继承, hi: विरासत में पाना, es: heredar, ar: يرث, ko: 물려받다}
- key: innate-adjective
  word: innate
  partOfSpeech: adjective
  definition: Present from birth.
  examples:
    - |-
      Is a fear of snakes learned?
      Some think it's partly innate.
    - Babies have an innate liking for sweet tastes.
  translations: {zh: 天生的, hi: जन्मजात, es: innato, ar: فطري, ko: 타고난}
- key: innocuous-adjective
  word: innocuous
  partOfSpeech: adjective
  definition: Harmless.
  examples:
    - |-
      Why was he offended?
      No idea. It was an innocuous remark.
    - The mushroom looks innocuous but is deadly.
  translations: {zh: 无害的, hi: अहानिकर, es: inocuo, ar: غير ضار, ko: 무해한}
- key: innovation-noun
  word: innovation
  partOfSpeech: noun
  definition: A new idea, method or product.
  examples:
    - |-
      What made that phone so popular?
      The touch screen was a real innovation.
    - Competition encourages innovation.
  translations: {zh: 创新, hi: नवाचार, es: innovación, ar: ابتكار, ko: 혁신}
- key: insatiable-adjective
  word: insatiable
  partOfSpeech: adjective
  definition: Impossible to satisfy.
  examples:
    - |-
      She's reading again?
      Her curiosity is insatiable.
    - The city has an insatiable need for power.
  translations: {zh: 无法满足的, hi: कभी तृप्त न होने वाला, es: insaciable, ar: لا يشبع, ko: 만족할 줄 모르는}
- key: inscription-noun
  word: inscription
  partOfSpeech: noun
  definition: Words that are cut into stone or metal.
  examples:
    - |-
      How do we know who built it?
      There's an inscription over the door.
    - The inscription on the coin names a king.
  translations: {zh: 铭文, hi: शिलालेख, es: inscripción, ar: نقش, ko: 비문}
- key: inspire-verb
  word: inspire
  partOfSpeech: verb
  definition: To give someone an idea or the wish to create.
  examples:
    - |-
      What inspired the poem?
      A walk by the harbor.
    - Folk tunes inspired many composers.
  translations: {zh: 启发, hi: प्रेरणा देना, es: inspirar, ar: يلهم, ko: 영감을 주다}
- key: installment-noun
  word: installment
  partOfSpeech: noun
  definition: One of several regular payments.
  examples:
    - |-
      Must I pay it all now?
      No, you can pay in installments.
    - The last installment is due in May.
  translations: {zh: 分期付款, hi: किस्त, es: cuota, ar: قسط, ko: 할부금}
- key: instinct-noun
  word: instinct
  partOfSpeech: noun
  definition: A natural way of acting that is not learned.
  examples:
    - |-
      Who teaches a spider to make a web?
      Nobody. It's instinct.
    - Her first instinct was to run.
  translations: {zh: 本能, hi: सहज प्रवृत्ति, es: instinto, ar: غريزة, ko: 본능}
- key: institution-noun
  word: institution
  partOfSpeech: noun
  definition: A large, important organization.
  examples:
    - |-
      Where did you train?
      At a public institution in Lima.
    - Banks and other institutions closed for the day.
  translations: {zh: 机构, hi: संस्था, es: institución, ar: مؤسسة, ko: 기관}
- key: insulate-verb
  word: insulate
  partOfSpeech: verb
  definition: To cover something so that heat cannot easily get in or out.
  translations: {zh: 使隔热, hi: ऊष्मारोधी बनाना, es: aislar, ar: يعزل, ko: 단열하다}
- key: insurance-noun
  word: insurance
  partOfSpeech: noun
  definition: An arrangement in which a company pays if you are ill or lose something.
  examples:
    - |-
      Was the X-ray expensive?
      My insurance covered it.
    - Bring your insurance card.
  translations: {zh: 保险, hi: बीमा, es: seguro, ar: تأمين, ko: 보험}
- key: intact-adjective
  word: intact
  partOfSpeech: adjective
  definition: Whole and not damaged.
  translations: {zh: 完好无损的, hi: अक्षत, es: intacto, ar: سليم, ko: 온전한}
- key: integrate-verb
  word: integrate
  partOfSpeech: verb
  definition: To become or make something part of a whole.
  examples:
    - |-
      How did you make friends so fast?
      Joining a team helped me integrate.
    - The plan integrates buses and trains.
  translations: {zh: 融入, hi: एकीकृत करना, es: integrar, ar: يدمج, ko: 통합하다}
- key: intermediary-noun
  word: intermediary
  partOfSpeech: noun
  ipa: ˌɪntərˈmiːdiˌeri
  definition: A person or firm that passes things between two others.
  translations: {zh: 中间商, hi: बिचौलिया, es: intermediario, ar: وسيط, ko: 중개인}
- key: internship-noun
  word: internship
  partOfSpeech: noun
  definition: A short job that gives a student experience.
  examples:
    - |-
      What are you doing this summer?
      An internship at a newspaper.
    - The internship led to a job offer.
  translations: {zh: 实习, hi: प्रशिक्षुता, es: prácticas, ar: تدريب عملي, ko: 인턴십}
- key: interpret-verb
  word: interpret
  partOfSpeech: verb
  definition: To decide what something means.
  examples:
    - |-
      I can't interpret this graph.
      Start with the labels on each axis.
    - Historians interpret the letter in different ways.
  translations: {zh: 解读, hi: व्याख्या करना, es: interpretar, ar: يفسّر, ko: 해석하다}
- key: interrupt-verb
  word: interrupt
  partOfSpeech: verb
  definition: To speak while someone else is speaking.
  examples:
    - |-
      Sorry to interrupt, but your taxi is here.
      Oh, thank you.
    - Please don't interrupt the speaker.
  translations: {zh: 打断, hi: टोकना, es: interrumpir, ar: يقاطع, ko: 말을 끊다}
- key: intractable-adjective
  word: intractable
  partOfSpeech: adjective
  definition: Very hard to solve or control.
  examples:
    - |-
      Why is there still no agreement?
      The dispute seems intractable.
    - Traffic is the city's most intractable problem.
  translations: {zh: 棘手的, hi: दुःसाध्य, es: de difícil solución, ar: مستعصٍ, ko: 다루기 힘든}
- key: intricate-adjective
  word: intricate
  partOfSpeech: adjective
  definition: Having many small, connected parts.
  examples:
    - |-
      How long did the lace take?
      Weeks. The pattern is intricate.
    - Ants dig an intricate network of tunnels.
  translations: {zh: 错综复杂的, hi: पेचीदा, es: intrincado, ar: معقّد, ko: 복잡한}
- key: introduce-verb
  word: introduce
  partOfSpeech: verb
  definition: To tell people each other's names when they first meet.
  examples:
    - |-
      I don't know anyone here.
      Come on, I'll introduce you.
    - He introduced me to his parents.
  translations: {zh: 介绍, hi: परिचय कराना, es: presentar, ar: يعرّف, ko: 소개하다}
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
- key: invest-verb
  word: invest
  partOfSpeech: verb
  definition: To put money into something in the hope of gaining more.
  examples:
    - |-
      What will you do with the prize?
      I'll invest it in my business.
    - The company invested in new machines.
  translations: {zh: 投资, hi: निवेश करना, es: invertir, ar: يستثمر, ko: 투자하다}
- key: invite-verb
  word: invite
  partOfSpeech: verb
  definition: To ask someone to come to an event.
  examples:
    - |-
      Can I invite a friend?
      Of course.
    - They invited us to dinner.
  translations: {zh: 邀请, hi: आमंत्रित करना, es: invitar, ar: يدعو, ko: 초대하다}
- key: irascible-adjective
  word: irascible
  partOfSpeech: adjective
  definition: Easily made angry.
  examples:
    - |-
      Why is everyone whispering?
      The editor is irascible before lunch.
    - He was a brilliant but irascible teacher.
  translations: {zh: 易怒的, hi: चिड़चिड़ा, es: irascible, ar: سريع الغضب, ko: 화를 잘 내는}
- key: irrigation-noun
  word: irrigation
  partOfSpeech: noun
  definition: The supply of water to fields through pipes or channels.
  examples:
    - |-
      How do they grow rice with so little rain?
      They rely on irrigation.
    - Irrigation turned the plain into farmland.
  translations: {zh: 灌溉, hi: सिंचाई, es: riego, ar: ري, ko: 관개}
- key: isolated-adjective
  word: isolated
  partOfSpeech: adjective
  definition: Far from other places or people.
  examples:
    - |-
      Do you get many visitors?
      No, the farm is very isolated.
    - Unusual species develop on isolated islands.
  translations: {zh: 孤立的, hi: अलग-थलग, es: aislado, ar: معزول, ko: 고립된}
- key: itinerary-noun
  word: itinerary
  partOfSpeech: noun
  definition: A plan of a journey.
  examples:
    - |-
      Where will you be on Tuesday?
      I'll send you my itinerary.
    - Our itinerary includes three cities.
  translations: {zh: 行程, hi: यात्रा कार्यक्रम, es: itinerario, ar: برنامج الرحلة, ko: 여행 일정}
