- key: vaccine-noun
  word: vaccine
  partOfSpeech: noun
  definition: A medicine that prevents a disease.
  examples:
    - |-
      Do I need anything before the trip?
      Yes, a yellow fever vaccine.
    - The vaccine must be kept cold.
  translations: {zh: 疫苗, hi: टीका, es: vacuna, ar: لقاح, ko: 백신}
- key: vacillate-verb
  word: vacillate
  partOfSpeech: verb
  definition: To keep changing your mind.
  examples:
    - |-
      Has he chosen a college?
      No, he's still vacillating.
    - The king vacillated between war and peace.
  translations: {zh: 犹豫不决, hi: डाँवाडोल होना, es: vacilar, ar: يتذبذب, ko: 갈팡질팡하다}
- key: vacuum-noun
  word: vacuum
  partOfSpeech: noun
  definition: A space with no air or other matter in it.
  examples:
    - |-
      Could you hear an explosion in space?
      No, sound can't cross a vacuum.
    - A feather falls as fast as a coin in a vacuum.
  translations: {zh: 真空, hi: निर्वात, es: vacío, ar: فراغ, ko: 진공}
- key: valid-adjective
  word: valid
  partOfSpeech: adjective
  definition: Based on good reasons or a correct method.
  examples:
    - |-
      The two groups were different ages.
      Then the comparison isn't valid.
    - She raised a valid objection.
  translations: {zh: 站得住脚的, hi: मान्य, es: válido, ar: صحيح, ko: 타당한}
- key: variable-noun
  word: variable
  partOfSpeech: noun
  definition: Something that can change and affect a result.
  examples:
    - |-
      Why did you use identical pots?
      So that light is the only variable.
    - Age was the most important variable in the study.
  translations: {zh: 变量, hi: चर, es: variable, ar: متغيّر, ko: 변수}
- key: variant-noun
  word: variant
  partOfSpeech: noun
  definition: A slightly different form of something.
  translations: {zh: 变体, hi: भिन्न रूप, es: variante, ar: متغيّر, ko: 변이형}
- key: vegetarian-adjective
  word: vegetarian
  partOfSpeech: adjective
  ipa: ˌvedʒəˈteriən
  definition: Containing or eating no meat.
  examples:
    - |-
      Is this soup vegetarian?
      Yes, it's made with beans.
    - There are two vegetarian dishes.
  translations: {zh: 素食的, hi: शाकाहारी, es: vegetariano, ar: نباتي, ko: 채식의}
- key: vegetation-noun
  word: vegetation
  partOfSpeech: noun
  definition: The plants that grow in an area.
  examples:
    - |-
      Can we walk along the bank?
      No, the vegetation is too thick.
    - There is little vegetation near the summit.
  translations: {zh: 植被, hi: वनस्पति, es: vegetación, ar: غطاء نباتي, ko: 초목}
- key: velocity-noun
  word: velocity
  partOfSpeech: noun
  definition: Speed in a particular direction.
  examples:
    - |-
      What does this sensor record?
      The velocity of the wind.
    - A falling stone gains velocity every second.
  translations: {zh: 速度, hi: वेग, es: velocidad, ar: سرعة متجهة, ko: 속도}
- key: venerate-verb
  word: venerate
  partOfSpeech: verb
  definition: To treat with deep respect.
  examples:
    - |-
      Why is that tree fenced off?
      The villagers venerate it.
    - Later poets venerated her.
  translations: {zh: 崇敬, hi: पूजना, es: venerar, ar: يبجّل, ko: 숭배하다}
- key: veracity-noun
  word: veracity
  partOfSpeech: noun
  definition: Truthfulness.
  examples:
    - |-
      Do you believe the memoir?
      I doubt its veracity.
    - Nobody questioned the witness's veracity.
  translations: {zh: 真实性, hi: सत्यता, es: veracidad, ar: صدق, ko: 진실성}
- key: verbose-adjective
  word: verbose
  partOfSpeech: adjective
  ipa: vərˈboʊs
  definition: Using more words than are needed.
  examples:
    - |-
      Is ten pages too long?
      Yes, it's rather verbose.
    - The verbose contract confused everyone.
  translations: {zh: 冗长的, hi: शब्दाडंबरपूर्ण, es: prolijo, ar: مُسهب, ko: 장황한}
- key: verify-verb
  word: verify
  partOfSpeech: verb
  definition: To check that something is true or correct.
  examples:
    - |-
      That figure looks very high.
      I'll verify it before we print.
    - A second laboratory verified the result.
  translations: {zh: 核实, hi: सत्यापित करना, es: verificar, ar: يتحقّق من, ko: 검증하다}
- key: vernacular-noun
  word: vernacular
  partOfSpeech: noun
  definition: The everyday language of ordinary people.
  translations: {zh: 本地语, hi: जनभाषा, es: lengua vernácula, ar: اللغة الدارجة, ko: 토착어}
- key: versatile-adjective
  word: versatile
  partOfSpeech: adjective
  definition: Useful in many different ways.
  examples:
    - |-
      Why do you always carry that knife?
      It's such a versatile tool.
    - Bamboo is a versatile material.
  translations: {zh: 多用途的, hi: बहुउपयोगी, es: versátil, ar: متعدد الاستخدامات, ko: 다용도의}
- key: vibrate-verb
  word: vibrate
  partOfSpeech: verb
  definition: To shake with small, quick movements.
  examples:
    - |-
      How does a guitar make sound?
      The strings vibrate.
    - The windows vibrate when a truck passes.
  translations: {zh: 振动, hi: कंपन करना, es: vibrar, ar: يهتز, ko: 진동하다}
- key: vigorously-adverb
  word: vigorously
  partOfSpeech: adverb
  definition: In a strong and healthy way.
  translations: {zh: 茁壮地, hi: ज़ोरदार ढंग से, es: vigorosamente, ar: بقوة, ko: 왕성하게}
- key: vilify-verb
  word: vilify
  partOfSpeech: verb
  definition: To say very bad things about someone unfairly.
  examples:
    - |-
      Why did she leave politics?
      The press vilified her.
    - He was vilified for telling the truth.
  translations: {zh: 诋毁, hi: बदनाम करना, es: vilipendiar, ar: يشهّر بـ, ko: 비방하다}
- key: vindicate-verb
  word: vindicate
  partOfSpeech: verb
  definition: To prove that someone who was doubted was right.
  examples:
    - |-
      So her warning was correct?
      Yes, events vindicated her.
    - The results vindicated his method.
  translations: {zh: 证明……正确, hi: सही सिद्ध करना, es: dar la razón a, ar: يثبت صواب, ko: 정당성을 입증하다}
- key: vital-adjective
  word: vital
  partOfSpeech: adjective
  definition: Necessary for life or success.
  examples:
    - |-
      Must I finish all the pills?
      Yes, that's vital.
    - The liver plays a vital role.
  translations: {zh: 至关重要的, hi: अत्यावश्यक, es: vital, ar: حيوي, ko: 필수적인}
- key: vivid-adjective
  word: vivid
  partOfSpeech: adjective
  definition: Very bright, clear or lifelike.
  examples:
    - |-
      Do you remember the trip?
      Yes, I have vivid memories of it.
    - The walls are painted in vivid colors.
  translations: {zh: 鲜明的, hi: सजीव, es: vívido, ar: زاهٍ, ko: 생생한}
- key: vogue-noun
  word: vogue
  partOfSpeech: noun
  definition: A fashion that lasts for a time.
  translations: {zh: 风尚, hi: चलन, es: moda, ar: رواج, ko: 유행}
- key: volatile-adjective
  word: volatile
  partOfSpeech: adjective
  definition: Likely to change suddenly.
  examples:
    - |-
      Should I buy these shares?
      Careful. The market is volatile.
    - The border remains volatile.
  translations: {zh: 不稳定的, hi: अस्थिर, es: volátil, ar: سريع التقلّب, ko: 변동이 심한}
- key: volunteer-verb
  word: volunteer
  partOfSpeech: verb
  definition: To offer to do something without being made to.
  examples:
    - |-
      Who'll take notes?
      I'll volunteer.
    - He volunteers at the animal shelter.
  translations: {zh: 自愿做, hi: स्वेच्छा से आगे आना, es: ofrecerse, ar: يتطوّع, ko: 자원하다}
- key: vulnerable-adjective
  word: vulnerable
  partOfSpeech: adjective
  definition: Easily harmed.
  examples:
    - |-
      Why build a wall here?
      This part of town is vulnerable to floods.
    - Young birds are vulnerable on the ground.
  translations: {zh: 易受伤害的, hi: असुरक्षित, es: vulnerable, ar: عرضة للخطر, ko: 취약한}
