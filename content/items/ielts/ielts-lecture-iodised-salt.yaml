kind: audio
format: lecture
exam: ielts
section: listening
title: A pinch of prevention
description: A public health lecturer explains why adding iodine to salt has worked so well.
topic: Health
tier: basic
authoredOn: 2027-01-07
audio:
  voices:
    Lecturer: female_1
  lines:
    - speaker: Lecturer
      text: When we think of great advances in medicine, we tend to picture new drugs or daring operations.
    - speaker: Lecturer
      text: Today I want to talk about one that most people have never noticed, even though it's sitting in their kitchen. It's the addition of iodine to salt.
    - speaker: Lecturer
      text: Iodine is an element that the body needs in tiny amounts. About a teaspoonful is enough for a whole lifetime.
    - speaker: Lecturer
      text: But we can't store very much of it, so the supply has to be regular.
    - speaker: Lecturer
      text: It's used by the thyroid, a gland in the neck, to make the hormones that control growth.
    - speaker: Lecturer
      text: When there isn't enough, the gland enlarges, and it can produce a very obvious swelling.
    - speaker: Lecturer
      text: That's the visible symptom, but it isn't the most serious one. If a woman is short of iodine during pregnancy, her baby's brain may not develop fully.
    - speaker: Lecturer
      text: In most cases the child appears perfectly healthy, but finds school a little harder than he or she otherwise would.
    - speaker: Lecturer
      text: Now, most of the world's available iodine is in the sea, and people who eat plenty of fish rarely lack it.
    - speaker: Lecturer
      text: The problem arises inland, especially in mountainous regions, where ice and rain have stripped it from the soil.
    - speaker: Lecturer
      text: So this isn't simply a disease of poverty. A farmer could have an excellent diet, and still be affected, if all of it was grown on his own land.
    - speaker: Lecturer
      text: A century ago, one of the worst affected countries was Switzerland. In some villages, most of the schoolchildren had swollen necks.
    - speaker: Lecturer
      text: Doctors knew that iodine could help, but earlier treatments had used such large doses that patients were made ill, and there was considerable opposition.
    - speaker: Lecturer
      text: A few Swiss country doctors argued that a minute quantity, taken every day, would be both safe and effective.
      spokenText: A few Swiss country doctors argued that a my newt quantity, taken every day, would be both safe and effective.
    - speaker: Lecturer
      text: The question was how to deliver it. Tablets would work, but people forget to take them.
    - speaker: Lecturer
      text: So why choose salt? It's cheap, of course, but the main reason is that everybody eats it, rich or poor, in roughly the same amount all year round.
    - speaker: Lecturer
      text: And in most countries it comes from a fairly small number of producers, which makes it easy to supervise.
    - speaker: Lecturer
      text: Iodised salt went on sale in Switzerland in nineteen twenty-two, and in the United States two years later.
      spokenText: Iodized salt went on sale in Switzerland in nineteen twenty-two, and in the United States two years later.
    - speaker: Lecturer
      text: Within a generation, the swellings had almost disappeared among Swiss children.
    - speaker: Lecturer
      text: Today, nearly nine out of ten people in the world use salt that contains some iodine, and it costs just a few cents per person each year.
    - speaker: Lecturer
      text: However, I don't want to leave you with the impression that the job is finished.
    - speaker: Lecturer
      text: In wealthy countries, people now do less cooking, and most of their salt comes from processed food, which is often made with the plain kind.
    - speaker: Lecturer
      text: There's also a fashion for sea salt. Shoppers assume that it must be rich in iodine, but unless it's been added, there's very little.
    - speaker: Lecturer
      text: And you may be wondering whether all this conflicts with our advice to eat less salt. It needn't, because if consumption falls, we can simply raise the concentration.
    - speaker: Lecturer
      text: The greatest danger, in my opinion, is forgetfulness. When prevention succeeds, nobody sees the disease any more, and governments begin to wonder why they're paying to monitor it.
    - speaker: Lecturer
      text: But the soil hasn't changed, and in places where programmes have been allowed to lapse, the problem has returned within a few years.
    - speaker: Lecturer
      text: So here's the principle I'd like you to take away. The most effective health measures are often those that don't ask people to change their behaviour at all.
