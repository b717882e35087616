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
- key: wane-verb
  word: wane
  partOfSpeech: verb
  definition: To become gradually weaker or smaller.
  examples:
    - |-
      Do you still play chess?
      Rarely. My interest has waned.
    - The empire's power began to wane.
  translations: {zh: 衰落, hi: क्षीण होना, es: menguar, ar: يضمحل, ko: 시들해지다}
- key: warehouse-noun
  word: warehouse
  partOfSpeech: noun
  definition: A large building where goods are stored.
  translations: {zh: 仓库, hi: गोदाम, es: almacén, ar: مستودع, ko: 창고}
- key: warranty-noun
  word: warranty
  partOfSpeech: noun
  definition: A promise to repair or replace a product.
  examples:
    - |-
      My laptop has died.
      Is it still under warranty?
    - The phone has a two-year warranty.
  translations: {zh: 保修, hi: वारंटी, es: garantía, ar: ضمان, ko: 품질 보증}
- key: wary-adjective
  word: wary
  partOfSpeech: adjective
  definition: Careful because you do not trust something.
  translations: {zh: 警惕的, hi: सतर्क, es: receloso, ar: حذِر, ko: 경계하는}
- key: wedge-verb
  word: wedge
  partOfSpeech: verb
  definition: To push something tightly into a narrow space.
  translations: {zh: 塞入, hi: ठूँसकर फँसाना, es: encajar, ar: يحشر, ko: 끼워 넣다}
- key: welfare-noun
  word: welfare
  partOfSpeech: noun
  definition: A person's or animal's health and happiness.
  examples:
    - |-
      Why did the tutor call you?
      She was concerned about my welfare.
    - The rules protect the welfare of farm animals.
  translations: {zh: 福祉, hi: कल्याण, es: bienestar, ar: رفاه, ko: 복지}
- key: widespread-adjective
  word: widespread
  partOfSpeech: adjective
  ipa: ˈwaɪdˌspred
  definition: Found in many places or among many people.
  examples:
    - |-
      Is it only our street without power?
      No, the problem is widespread.
    - The use of iron soon became widespread.
  translations: {zh: 普遍的, hi: व्यापक, es: generalizado, ar: واسع الانتشار, ko: 널리 퍼진}
- key: withdraw-verb
  word: withdraw
  partOfSpeech: verb
  definition: To take money out of a bank account.
  examples:
    - |-
      They only take cash.
      I'll withdraw some.
    - You can withdraw two hundred a day.
  translations: {zh: 取款, hi: पैसे निकालना, es: retirar, ar: يسحب, ko: 인출하다}
- key: wither-verb
  word: wither
  partOfSpeech: verb
  definition: To shrink and become weak.
  translations: {zh: 萎缩, hi: मुरझाना, es: marchitarse, ar: يذبل, ko: 시들다}
- key: withstand-verb
  word: withstand
  partOfSpeech: verb
  definition: To be strong enough not to be harmed by something.
  translations: {zh: 经受住, hi: झेलना, es: resistir, ar: يتحمّل, ko: 견디다}
- key: work-out-phrase
  word: work out
  partOfSpeech: phrase
  definition: To end well.
  examples:
    - |-
      Did your plan work out?
      Yes, better than I hoped.
    - Things worked out in the end.
  translations: {zh: 顺利解决, hi: बात बन जाना, es: salir bien, ar: ينجح, ko: 잘 풀리다}
- key: workforce-noun
  word: workforce
  partOfSpeech: noun
  definition: All the people who work in a business.
  translations: {zh: 全体员工, hi: कार्यबल, es: plantilla, ar: القوى العاملة, ko: 인력}
- key: worth-adjective
  word: worth
  partOfSpeech: adjective
  definition: Good enough for the money or effort.
  examples:
    - |-
      Is the tour worth the price?
      Definitely.
    - The museum is worth a visit.
  translations: {zh: 值得的, hi: लायक, es: que vale la pena, ar: يستحق, ko: 가치가 있는}
