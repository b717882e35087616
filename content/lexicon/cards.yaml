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
- key: evidence-noun
  word: evidence
  partOfSpeech: noun
  definition: Facts that show whether something is true.
  examples:
    - |-
      Do you believe that coffee helps memory?
      Not until I see some evidence.
    - The cave holds evidence of early cooking.
  translations: {zh: 证据, hi: साक्ष्य, es: pruebas, ar: دليل, ko: 증거}
- key: analyze-verb
  word: analyze
  partOfSpeech: verb
  definition: To study something closely by looking at its parts.
  examples:
    - |-
      Have you finished the survey?
      Yes, now I have to analyze the answers.
    - The team analyzed water from ten wells.
  translations: {zh: 分析, hi: विश्लेषण करना, es: analizar, ar: يحلّل, ko: 분석하다}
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
- key: sample-noun
  word: sample
  partOfSpeech: noun
  definition: A small part that is studied to learn about the whole.
  examples:
    - |-
      Can we trust a poll of twelve people?
      No, the sample is too small.
    - They sent a soil sample to the laboratory.
  translations: {zh: 样本, hi: नमूना, es: muestra, ar: عيّنة, ko: 표본}
- key: accurate-adjective
  word: accurate
  partOfSpeech: adjective
  definition: Correct in every detail.
  examples:
    - |-
      Is this old map accurate?
      Mostly, but the new bridge is missing.
    - Accurate measurements need a steady hand.
  translations: {zh: 准确的, hi: सटीक, es: preciso, ar: دقيق, ko: 정확한}
- key: conclude-verb
  word: conclude
  partOfSpeech: verb
  definition: To decide that something is true after studying the facts.
  examples:
    - |-
      What did the report say?
      It concluded that the water is safe.
    - We cannot conclude much from one test.
  translations: {zh: 得出结论, hi: निष्कर्ष निकालना, es: concluir, ar: يستنتج, ko: 결론을 내리다}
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
- key: bias-noun
  word: bias
  partOfSpeech: noun
  definition: An unfair influence that pushes a judgment in one direction.
  examples:
    - |-
      Why are the names hidden on the essays?
      It reduces bias in grading.
    - Asking only friends introduces bias into a survey.
  translations: {zh: 偏见, hi: पूर्वाग्रह, es: sesgo, ar: تحيّز, ko: 편향}
- key: estimate-verb
  word: estimate
  partOfSpeech: verb
  definition: To guess a size or amount from the facts you have.
  examples:
    - |-
      How many people came?
      I'd estimate about two hundred.
    - Scientists estimate the tree's age from its rings.
  translations: {zh: 估计, hi: अनुमान लगाना, es: estimar, ar: يقدّر, ko: 추정하다}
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
- key: phenomenon-noun
  word: phenomenon
  partOfSpeech: noun
  definition: Something that happens and can be studied.
  examples:
    - |-
      Why does the moon look bigger tonight?
      It's a well-known phenomenon, but it's an illusion.
    - Lightning is an electrical phenomenon.
  translations: {zh: 现象, hi: परिघटना, es: fenómeno, ar: ظاهرة, ko: 현상}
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
- key: correlation-noun
  word: correlation
  partOfSpeech: noun
  definition: A link in which two things change together.
  examples:
    - |-
      Do taller people earn more?
      There's a small correlation, but that isn't a cause.
    - The study found a correlation between noise and stress.
  translations: {zh: 相关性, hi: सहसंबंध, es: correlación, ar: ارتباط, ko: 상관관계}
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
- key: preliminary-adjective
  word: preliminary
  partOfSpeech: adjective
  definition: Coming before the main or final part.
  examples:
    - |-
      Are these your final results?
      No, they're only preliminary.
    - A preliminary test revealed two faults.
  translations: {zh: 初步的, hi: प्रारंभिक, es: preliminar, ar: أوّلي, ko: 예비의}
- key: assumption-noun
  word: assumption
  partOfSpeech: noun
  definition: Something you accept as true without proof.
  examples:
    - |-
      I thought everyone had a laptop.
      That's a risky assumption.
    - The plan rests on the assumption that prices will fall.
  translations: {zh: 假定, hi: मान्यता, es: suposición, ar: افتراض, ko: 가정}
- key: criterion-noun
  word: criterion
  partOfSpeech: noun
  definition: A standard that is used to judge something.
  examples:
    - |-
      How did you choose the sites?
      The main criterion was distance from a road.
    - Cost should not be the only criterion.
  translations: {zh: 标准, hi: मापदंड, es: criterio, ar: معيار, ko: 기준}
- key: empirical-adjective
  word: empirical
  partOfSpeech: adjective
  definition: Based on what is seen or measured.
  examples:
    - |-
      The theory sounds convincing.
      Yes, but it needs empirical support.
    - Her empirical work covers forty villages.
  translations: {zh: 实证的, hi: अनुभवजन्य, es: empírico, ar: تجريبي, ko: 실증적인}
- key: detect-verb
  word: detect
  partOfSpeech: verb
  definition: To notice something that is hard to see or sense.
  examples:
    - |-
      How did they find the leak?
      A sensor detected the gas.
    - Dogs can detect very faint smells.
  translations: {zh: 探测, hi: पता लगाना, es: detectar, ar: يكشف, ko: 감지하다}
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
- key: significant-adjective
  word: significant
  partOfSpeech: adjective
  definition: Large or important enough to matter.
  examples:
    - |-
      Did the new timetable help?
      Yes, there was a significant improvement.
    - The two groups showed no significant difference.
  translations: {zh: 显著的, hi: महत्वपूर्ण, es: significativo, ar: ملحوظ, ko: 상당한}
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
- key: species-noun
  word: species
  partOfSpeech: noun
  definition: A group of living things of one kind that can breed together.
  examples:
    - |-
      Are those two birds the same?
      No, they're different species.
    - The island has six species of lizard.
  translations: {zh: 物种, hi: प्रजाति, es: especie, ar: نوع, ko: 종}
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
- key: predator-noun
  word: predator
  partOfSpeech: noun
  definition: An animal that hunts other animals.
  examples:
    - |-
      Why do these fish swim in groups?
      It confuses predators.
    - The owl is a silent predator.
  translations: {zh: 捕食者, hi: शिकारी जीव, es: depredador, ar: مفترس, ko: 포식자}
- key: prey-noun
  word: prey
  partOfSpeech: noun
  definition: An animal that is hunted for food.
  examples:
    - |-
      How do bats find their prey?
      They listen for echoes.
    - The snake swallows its prey whole.
  translations: {zh: 猎物, hi: शिकार, es: presa, ar: فريسة, ko: 먹잇감}
- key: adapt-verb
  word: adapt
  partOfSpeech: verb
  definition: To change in order to suit new conditions.
  examples:
    - |-
      How do foxes survive in cities?
      They adapt very quickly.
    - Camels have adapted to life with little water.
  translations: {zh: 适应, hi: अनुकूल होना, es: adaptarse, ar: يتكيّف, ko: 적응하다}
- key: evolve-verb
  word: evolve
  partOfSpeech: verb
  definition: To develop gradually over many generations.
  examples:
    - |-
      Did whales always live in the sea?
      No, they evolved from land animals.
    - Bacteria can evolve in a few days.
  translations: {zh: 进化, hi: विकसित होना, es: evolucionar, ar: يتطوّر, ko: 진화하다}
- key: extinct-adjective
  word: extinct
  partOfSpeech: adjective
  definition: No longer existing as a living kind.
  examples:
    - |-
      Can I see a dodo anywhere?
      No, it's been extinct for centuries.
    - Many large mammals became extinct after the last ice age.
  translations: {zh: 灭绝的, hi: विलुप्त, es: extinto, ar: منقرض, ko: 멸종된}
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
- key: migrate-verb
  word: migrate
  partOfSpeech: verb
  definition: To move to another region, often with the seasons.
  examples:
    - |-
      Where have the swallows gone?
      They migrate south every autumn.
    - Some butterflies migrate thousands of miles.
  translations: {zh: 迁徙, hi: प्रवास करना, es: migrar, ar: يهاجر, ko: 이동하다}
- key: nutrient-noun
  word: nutrient
  partOfSpeech: noun
  definition: A substance that living things need in order to grow.
  examples:
    - |-
      Why add compost?
      It puts nutrients back into the soil.
    - Roots take in water and nutrients.
  translations: {zh: 养分, hi: पोषक तत्व, es: nutriente, ar: عنصر غذائي, ko: 영양소}
- key: camouflage-noun
  word: camouflage
  partOfSpeech: noun
  definition: Colors or shapes that make something hard to see.
  examples:
    - |-
      I can't see the moth at all.
      Its camouflage is perfect.
    - White fur gives the hare camouflage in snow.
  translations: {zh: 伪装, hi: छद्मावरण, es: camuflaje, ar: تمويه, ko: 위장}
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
- key: parasite-noun
  word: parasite
  partOfSpeech: noun
  definition: A living thing that feeds on another and harms it.
  examples:
    - |-
      Why is the puppy so thin?
      The vet thinks it has a parasite.
    - Malaria is caused by a parasite.
  translations: {zh: 寄生虫, hi: परजीवी, es: parásito, ar: طفيلي, ko: 기생충}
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
- key: trait-noun
  word: trait
  partOfSpeech: noun
  definition: A particular feature of a living thing.
  examples:
    - |-
      Everyone in your family is tall.
      Yes, it's a family trait.
    - Farmers select plants with useful traits.
  translations: {zh: 特征, hi: लक्षण, es: rasgo, ar: سمة, ko: 특성}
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
- key: tissue-noun
  word: tissue
  partOfSpeech: noun
  definition: The material that a body or plant is made of.
  examples:
    - |-
      What's under the microscope?
      A thin slice of muscle tissue.
    - Soft tissue rarely survives in fossils.
  translations: {zh: 组织, hi: ऊतक, es: tejido, ar: نسيج, ko: 조직}
- key: thrive-verb
  word: thrive
  partOfSpeech: verb
  definition: To grow or develop very well.
  examples:
    - |-
      Your tomatoes look wonderful.
      They thrive in this sunny corner.
    - Some bacteria thrive in boiling water.
  translations: {zh: 茁壮成长, hi: फलना-फूलना, es: prosperar, ar: يزدهر, ko: 번성하다}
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
- key: pollinate-verb
  word: pollinate
  partOfSpeech: verb
  definition: To carry pollen to a flower so that it can make seeds.
  examples:
    - |-
      Why does the farmer keep bees?
      They pollinate his apple trees.
    - Some cactus flowers are pollinated by bats.
  translations: {zh: 授粉, hi: परागण करना, es: polinizar, ar: يلقّح, ko: 수분하다}
- key: nocturnal-adjective
  word: nocturnal
  partOfSpeech: adjective
  definition: Active at night.
  examples:
    - |-
      Your hamster sleeps all day.
      That's because it's nocturnal.
    - Nocturnal animals often have large eyes.
  translations: {zh: 夜行的, hi: निशाचर, es: nocturno, ar: ليلي, ko: 야행성의}
- key: aquatic-adjective
  word: aquatic
  partOfSpeech: adjective
  definition: Living or growing in water.
  examples:
    - |-
      What are you buying for the pond?
      A few aquatic plants.
    - Dragonflies begin life as aquatic larvae.
  translations: {zh: 水生的, hi: जलीय, es: acuático, ar: مائي, ko: 수생의}
- key: decay-verb
  word: decay
  partOfSpeech: verb
  definition: To break down slowly by natural processes.
  examples:
    - |-
      Should I clear these leaves?
      No, let them decay and feed the soil.
    - Wood decays quickly in a wet climate.
  translations: {zh: 腐烂, hi: सड़ना, es: descomponerse, ar: يتحلّل, ko: 부패하다}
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
- key: erosion-noun
  word: erosion
  partOfSpeech: noun
  definition: The wearing away of land by water or wind.
  examples:
    - |-
      Why is the cliff path closed?
      Erosion has made it unsafe.
    - Tree roots slow the erosion of soil.
  translations: {zh: 侵蚀, hi: अपरदन, es: erosión, ar: تعرية, ko: 침식}
- key: sediment-noun
  word: sediment
  partOfSpeech: noun
  definition: Sand and mud that settle at the bottom of water.
  examples:
    - |-
      Why is the river brown?
      It's carrying sediment from the hills.
    - Layers of sediment slowly turn into rock.
  translations: {zh: 沉积物, hi: तलछट, es: sedimento, ar: رواسب, ko: 퇴적물}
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
- key: erupt-verb
  word: erupt
  partOfSpeech: verb
  definition: To throw out hot rock, ash and gas.
  examples:
    - |-
      Is that volcano dangerous?
      It last erupted a century ago.
    - Small earthquakes often occur before a volcano erupts.
  translations: {zh: 喷发, hi: फटना, es: entrar en erupción, ar: يثور, ko: 분출하다}
- key: crust-noun
  word: crust
  partOfSpeech: noun
  definition: The hard outer layer of the Earth.
  examples:
    - |-
      How thick is the Earth's crust?
      Only a few miles under the oceans.
    - Earthquakes begin where the crust breaks.
  translations: {zh: 地壳, hi: भूपर्पटी, es: corteza, ar: قشرة أرضية, ko: 지각}
- key: mineral-noun
  word: mineral
  partOfSpeech: noun
  definition: A natural solid substance found in rocks.
  examples:
    - |-
      What makes this rock sparkle?
      A mineral called mica.
    - Quartz is a very common mineral.
  translations: {zh: 矿物, hi: खनिज, es: mineral, ar: معدن, ko: 광물}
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
- key: terrain-noun
  word: terrain
  partOfSpeech: noun
  definition: The shape and surface of an area of land.
  examples:
    - |-
      Why did five miles take all day?
      The terrain was very rough.
    - The robot can cross rocky terrain.
  translations: {zh: 地形, hi: भूभाग, es: terreno, ar: تضاريس, ko: 지형}
- key: plateau-noun
  word: plateau
  partOfSpeech: noun
  definition: A large, high, flat area of land.
  examples:
    - |-
      Is it uphill all the way?
      No, we reach a plateau after an hour.
    - Rivers have cut deep canyons into the plateau.
  translations: {zh: 高原, hi: पठार, es: meseta, ar: هضبة, ko: 고원}
- key: arid-adjective
  word: arid
  partOfSpeech: adjective
  definition: Very dry, with little rain.
  examples:
    - |-
      Can anything grow there?
      Not much. It's an arid region.
    - Arid air preserved the ancient cloth.
  translations: {zh: 干旱的, hi: शुष्क, es: árido, ar: قاحل, ko: 건조한}
- key: molten-adjective
  word: molten
  partOfSpeech: adjective
  definition: Turned to liquid by great heat.
  examples:
    - |-
      What exactly is lava?
      It's molten rock.
    - Workers poured molten iron into the mold.
  translations: {zh: 熔化的, hi: पिघला हुआ, es: fundido, ar: منصهر, ko: 녹은}
- key: accumulate-verb
  word: accumulate
  partOfSpeech: verb
  definition: To build up gradually in amount.
  examples:
    - |-
      How does a glacier start?
      Snow accumulates faster than it melts.
    - Salt accumulates in the soil over many years.
  translations: {zh: 积累, hi: जमा होना, es: acumularse, ar: يتراكم, ko: 축적되다}
- key: dissolve-verb
  word: dissolve
  partOfSpeech: verb
  definition: To mix into a liquid and become part of it.
  examples:
    - |-
      How was this cave formed?
      Rainwater dissolved the limestone.
    - Sugar dissolves faster in hot water.
  translations: {zh: 溶解, hi: घुलना, es: disolverse, ar: يذوب, ko: 용해되다}
- key: dense-adjective
  word: dense
  partOfSpeech: adjective
  definition: Heavy for its size, or closely packed.
  examples:
    - |-
      Why does ice float?
      It's less dense than water.
    - The planet has a dense iron core.
  translations: {zh: 密度大的, hi: घना, es: denso, ar: كثيف, ko: 밀도가 높은}
- key: elevation-noun
  word: elevation
  partOfSpeech: noun
  definition: Height above the level of the sea.
  examples:
    - |-
      Why is it so cool here?
      We're at a high elevation.
    - Trees cannot grow above a certain elevation.
  translations: {zh: 海拔, hi: ऊँचाई, es: altitud, ar: ارتفاع, ko: 해발 고도}
- key: tide-noun
  word: tide
  partOfSpeech: noun
  definition: The daily rise and fall of the sea.
  examples:
    - |-
      Can we walk to the island?
      Only when the tide is low.
    - The moon is the main cause of tides.
  translations: {zh: 潮汐, hi: ज्वार-भाटा, es: marea, ar: مدّ وجزر, ko: 조수}
- key: basin-noun
  word: basin
  partOfSpeech: noun
  definition: A low area of land that water drains into.
  examples:
    - |-
      Where does all this rain go?
      Into the river basin below us.
    - The Amazon basin covers several countries.
  translations: {zh: 流域, hi: द्रोणी, es: cuenca, ar: حوض, ko: 유역}
- key: collide-verb
  word: collide
  partOfSpeech: verb
  definition: To hit each other while moving.
  examples:
    - |-
      How did the Himalayas form?
      Two plates collided.
    - Storms develop where warm and cold air collide.
  translations: {zh: 碰撞, hi: टकराना, es: chocar, ar: يصطدم, ko: 충돌하다}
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
- key: porous-adjective
  word: porous
  partOfSpeech: adjective
  definition: Having small holes that let liquid or air through.
  examples:
    - |-
      Where did the puddle go?
      The rock is porous, so it soaked in.
    - Porous sandstone can hold a lot of water.
  translations: {zh: 多孔的, hi: छिद्रयुक्त, es: poroso, ar: مسامي, ko: 다공성의}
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
- key: submerge-verb
  word: submerge
  partOfSpeech: verb
  definition: To put or go completely under water.
  examples:
    - |-
      What happened to the old village?
      The new lake submerged it.
    - Rising seas submerged the land bridge.
  translations: {zh: 淹没, hi: डुबोना, es: sumergir, ar: يغمر, ko: 물에 잠기게 하다}
- key: debris-noun
  word: debris
  partOfSpeech: noun
  definition: Broken pieces left after something is destroyed.
  examples:
    - |-
      Why is the road blocked?
      There's debris from a landslide.
    - The flood left debris along both banks.
  translations: {zh: 碎屑, hi: मलबा, es: escombros, ar: حطام, ko: 잔해}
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
- key: drought-noun
  word: drought
  partOfSpeech: noun
  definition: A long period with little or no rain.
  examples:
    - |-
      Why can't we water the garden?
      There's a drought.
    - The drought ruined the wheat harvest.
  translations: {zh: 干旱, hi: सूखा, es: sequía, ar: جفاف, ko: 가뭄}
- key: emission-noun
  word: emission
  partOfSpeech: noun
  definition: Gas or other material that is sent into the air.
  examples:
    - |-
      Why take the train?
      Its emissions are much lower.
    - The factory cut its emissions by half.
  translations: {zh: 排放, hi: उत्सर्जन, es: emisión, ar: انبعاث, ko: 배출}
- key: conserve-verb
  word: conserve
  partOfSpeech: verb
  definition: To use carefully so that something is not wasted or lost.
  examples:
    - |-
      Why is the shower on a timer?
      To conserve water.
    - Thick walls help the house conserve heat.
  translations: {zh: 节约, hi: संरक्षित करना, es: conservar, ar: يحافظ على, ko: 보존하다}
- key: sustainable-adjective
  word: sustainable
  partOfSpeech: adjective
  definition: Able to continue without using up or harming nature.
  examples:
    - |-
      Is this fishing sustainable?
      Yes, they take only a small share.
    - The town wants a sustainable water supply.
  translations: {zh: 可持续的, hi: टिकाऊ, es: sostenible, ar: مستدام, ko: 지속 가능한}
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
- key: deplete-verb
  word: deplete
  partOfSpeech: verb
  definition: To use up most of a supply.
  examples:
    - |-
      Why are the wells dry?
      Farming has depleted the groundwater.
    - Growing one crop every year depletes the soil.
  translations: {zh: 耗尽, hi: क्षीण करना, es: agotar, ar: يستنزف, ko: 고갈시키다}
- key: ecosystem-noun
  word: ecosystem
  partOfSpeech: noun
  definition: All the living things in a place and the way they affect each other.
  examples:
    - |-
      It's only a small pond.
      But it's a whole ecosystem.
    - One new species can change an ecosystem.
  translations: {zh: 生态系统, hi: पारिस्थितिकी तंत्र, es: ecosistema, ar: نظام بيئي, ko: 생태계}
- key: precipitation-noun
  word: precipitation
  partOfSpeech: noun
  definition: Rain, snow or hail.
  examples:
    - |-
      Is Antarctica really a desert?
      Yes, it gets very little precipitation.
    - Most precipitation here falls as snow.
  translations: {zh: 降水, hi: वर्षण, es: precipitación, ar: هطول, ko: 강수}
- key: evaporate-verb
  word: evaporate
  partOfSpeech: verb
  definition: To change from a liquid into a gas.
  examples:
    - |-
      How do they get salt from the sea?
      They let the water evaporate.
    - The dew evaporates soon after sunrise.
  translations: {zh: 蒸发, hi: वाष्पित होना, es: evaporarse, ar: يتبخّر, ko: 증발하다}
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
- key: atmosphere-noun
  word: atmosphere
  partOfSpeech: noun
  definition: The gases that surround a planet.
  examples:
    - |-
      Why is the sky black on the moon?
      It has almost no atmosphere.
    - Most meteors burn up in the atmosphere.
  translations: {zh: 大气层, hi: वायुमंडल, es: atmósfera, ar: غلاف جوي, ko: 대기}
- key: pollutant-noun
  word: pollutant
  partOfSpeech: noun
  definition: A substance that makes air, water or soil dirty.
  examples:
    - |-
      What does this filter do?
      It removes pollutants from the air.
    - Rain washes pollutants into the river.
  translations: {zh: 污染物, hi: प्रदूषक, es: contaminante, ar: ملوّث, ko: 오염 물질}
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
- key: scarce-adjective
  word: scarce
  partOfSpeech: adjective
  definition: Hard to find because there is very little of it.
  examples:
    - |-
      Did you find a room near campus?
      Not yet. Cheap rooms are scarce.
    - Water becomes scarce by the end of the dry season.
  translations: {zh: 稀缺的, hi: दुर्लभ, es: escaso, ar: شحيح, ko: 부족한}
- key: abundant-adjective
  word: abundant
  partOfSpeech: adjective
  definition: Existing in large amounts.
  examples:
    - |-
      Why did people settle by this lake?
      Fish were abundant.
    - The region has abundant sunshine.
  translations: {zh: 丰富的, hi: प्रचुर, es: abundante, ar: وفير, ko: 풍부한}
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
- key: toxic-adjective
  word: toxic
  partOfSpeech: adjective
  definition: Poisonous.
  examples:
    - |-
      Can I pour this paint down the sink?
      No, it's toxic to fish.
    - The mine left toxic waste behind.
  translations: {zh: 有毒的, hi: विषैला, es: tóxico, ar: سام, ko: 유독한}
- key: absorb-verb
  word: absorb
  partOfSpeech: verb
  definition: To take in a liquid, gas or energy.
  examples:
    - |-
      Why is the black car hotter?
      Dark colors absorb more sunlight.
    - Wetlands absorb water during storms.
  translations: {zh: 吸收, hi: सोखना, es: absorber, ar: يمتص, ko: 흡수하다}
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
- key: endangered-adjective
  word: endangered
  partOfSpeech: adjective
  definition: At risk of dying out completely.
  examples:
    - |-
      Why is this beach closed?
      Endangered turtles nest here.
    - It is illegal to sell endangered plants.
  translations: {zh: 濒危的, hi: संकटग्रस्त, es: en peligro de extinción, ar: مهدّد بالانقراض, ko: 멸종 위기의}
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
- key: diversity-noun
  word: diversity
  partOfSpeech: noun
  definition: The presence of many different kinds.
  examples:
    - |-
      Why study this one forest?
      Its diversity is amazing.
    - Crop diversity protects farmers against disease.
  translations: {zh: 多样性, hi: विविधता, es: diversidad, ar: تنوّع, ko: 다양성}
- key: severe-adjective
  word: severe
  partOfSpeech: adjective
  definition: Very bad or serious.
  examples:
    - |-
      Why was the flight canceled?
      There's a severe storm coming.
    - A severe frost killed the young trees.
  translations: {zh: 严重的, hi: गंभीर, es: grave, ar: شديد, ko: 극심한}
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
- key: particle-noun
  word: particle
  partOfSpeech: noun
  definition: A very small piece of matter.
  examples:
    - |-
      Why is the sunset so red?
      There are dust particles in the air.
    - The filter traps even tiny particles.
  translations: {zh: 微粒, hi: कण, es: partícula, ar: جسيم, ko: 입자}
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
- key: expand-verb
  word: expand
  partOfSpeech: verb
  definition: To become larger.
  examples:
    - |-
      Why are there gaps in the bridge?
      The steel expands in summer.
    - Water expands when it freezes.
  translations: {zh: 膨胀, hi: फैलना, es: expandirse, ar: يتمدّد, ko: 팽창하다}
- key: compress-verb
  word: compress
  partOfSpeech: verb
  definition: To press into a smaller space.
  examples:
    - |-
      Why is the pump getting warm?
      Air heats up when you compress it.
    - The weight of new snow compresses the old.
  translations: {zh: 压缩, hi: संपीड़ित करना, es: comprimir, ar: يضغط, ko: 압축하다}
- key: emit-verb
  word: emit
  partOfSpeech: verb
  definition: To send out light, sound or gas.
  examples:
    - |-
      Do planets emit their own light?
      No, we see reflected sunlight.
    - The device emits a high sound.
  translations: {zh: 发出, hi: उत्सर्जित करना, es: emitir, ar: يُصدر, ko: 방출하다}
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
- key: molecule-noun
  word: molecule
  partOfSpeech: noun
  definition: A group of atoms that are joined together.
  examples:
    - |-
      What's this model with three balls?
      It's a water molecule.
    - Molecules move faster when they are heated.
  translations: {zh: 分子, hi: अणु, es: molécula, ar: جزيء, ko: 분자}
- key: compound-noun
  word: compound
  partOfSpeech: noun
  definition: A substance made of two or more elements.
  examples:
    - |-
      Is salt an element?
      No, it's a compound of sodium and chlorine.
    - The leaves contain a bitter compound.
  translations: {zh: 化合物, hi: यौगिक, es: compuesto, ar: مركّب, ko: 화합물}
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
- key: transparent-adjective
  word: transparent
  partOfSpeech: adjective
  definition: Clear enough to see through.
  examples:
    - |-
      Why use a glass tank?
      It's transparent, so we can watch the roots.
    - Some deep-sea animals are almost transparent.
  translations: {zh: 透明的, hi: पारदर्शी, es: transparente, ar: شفّاف, ko: 투명한}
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
- key: convert-verb
  word: convert
  partOfSpeech: verb
  definition: To change something into another form.
  examples:
    - |-
      What do solar panels do?
      They convert light into electricity.
    - The body converts food into energy.
  translations: {zh: 转换, hi: परिवर्तित करना, es: convertir, ar: يحوّل, ko: 전환하다}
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
- key: stable-adjective
  word: stable
  partOfSpeech: adjective
  definition: Not likely to change or fall.
  examples:
    - |-
      Is this chemical safe to store?
      Yes, it's stable at room temperature.
    - The cave has a stable temperature all year.
  translations: {zh: 稳定的, hi: स्थिर, es: estable, ar: مستقر, ko: 안정된}
- key: crater-noun
  word: crater
  partOfSpeech: noun
  definition: A round hole made by an impact or a volcano.
  examples:
    - |-
      What are those circles on the moon?
      They're craters.
    - The meteor left a crater a mile wide.
  translations: {zh: 陨石坑, hi: गड्ढा, es: cráter, ar: فوّهة, ko: 분화구}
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
- key: faint-adjective
  word: faint
  partOfSpeech: adjective
  definition: Weak and hard to see, hear or smell.
  examples:
    - |-
      Can you see the comet?
      Just a faint glow.
    - The radio picked up a faint signal.
  translations: {zh: 微弱的, hi: धुंधला, es: tenue, ar: خافت, ko: 희미한}
- key: accelerate-verb
  word: accelerate
  partOfSpeech: verb
  definition: To move or happen faster.
  examples:
    - |-
      Why did I fall back in my seat?
      The train accelerated.
    - Heat accelerates most chemical reactions.
  translations: {zh: 加速, hi: गति बढ़ाना, es: acelerar, ar: يتسارع, ko: 가속하다}
- key: substance-noun
  word: substance
  partOfSpeech: noun
  definition: A particular kind of material.
  examples:
    - |-
      What's this sticky substance?
      I think it's tree sap.
    - Diamond is a very hard substance.
  translations: {zh: 物质, hi: पदार्थ, es: sustancia, ar: مادة, ko: 물질}
- key: magnify-verb
  word: magnify
  partOfSpeech: verb
  definition: To make something look larger.
  examples:
    - |-
      How strong is this microscope?
      It magnifies things four hundred times.
    - A drop of water can magnify print.
  translations: {zh: 放大, hi: आवर्धित करना, es: ampliar, ar: يكبّر, ko: 확대하다}
- key: artifact-noun
  word: artifact
  partOfSpeech: noun
  definition: An object that people made long ago.
  examples:
    - |-
      Did they find anything in the field?
      A few artifacts, mostly tools.
    - Each artifact is cleaned and numbered.
  translations: {zh: 文物, hi: पुरावशेष, es: artefacto, ar: قطعة أثرية, ko: 유물}
- key: excavate-verb
  word: excavate
  partOfSpeech: verb
  definition: To dig carefully in order to uncover something.
  examples:
    - |-
      Why has the building work stopped?
      They're excavating a Roman wall.
    - The team excavated the tomb with brushes.
  translations: {zh: 发掘, hi: खुदाई करना, es: excavar, ar: ينقّب, ko: 발굴하다}
- key: civilization-noun
  word: civilization
  partOfSpeech: noun
  definition: A large, organized society with its own culture.
  examples:
    - |-
      What's your essay about?
      The civilization of the Indus Valley.
    - Many early civilizations grew beside rivers.
  translations: {zh: 文明, hi: सभ्यता, es: civilización, ar: حضارة, ko: 문명}
- key: settlement-noun
  word: settlement
  partOfSpeech: noun
  definition: A place where people have come to live.
  examples:
    - |-
      How old is this town?
      The first settlement dates from 1650.
    - The settlement had twenty houses and a well.
  translations: {zh: 定居点, hi: बस्ती, es: asentamiento, ar: مستوطنة, ko: 정착지}
- key: ancestor-noun
  word: ancestor
  partOfSpeech: noun
  definition: A family member who lived long ago.
  examples:
    - |-
      Has your family always lived here?
      No, my ancestors came from Peru.
    - Our ancestors made tools from stone.
  translations: {zh: 祖先, hi: पूर्वज, es: antepasado, ar: سلف, ko: 조상}
- key: dynasty-noun
  word: dynasty
  partOfSpeech: noun
  definition: A series of rulers from one family.
  examples:
    - |-
      How old is this vase?
      It's from the Ming dynasty.
    - The dynasty ruled for three centuries.
  translations: {zh: 王朝, hi: राजवंश, es: dinastía, ar: سلالة حاكمة, ko: 왕조}
- key: nomadic-adjective
  word: nomadic
  partOfSpeech: adjective
  definition: Moving from place to place with no fixed home.
  examples:
    - |-
      Why did they live in tents?
      They were nomadic herders.
    - Nomadic groups followed the seasonal rains.
  translations: {zh: 游牧的, hi: खानाबदोश, es: nómada, ar: بدوي, ko: 유목의}
- key: conquer-verb
  word: conquer
  partOfSpeech: verb
  definition: To take control of a place by force.
  examples:
    - |-
      Why are there so many French words in English?
      The Normans conquered England.
    - The army failed to conquer the island.
  translations: {zh: 征服, hi: जीतना, es: conquistar, ar: يغزو, ko: 정복하다}
- key: decline-noun
  word: decline
  partOfSpeech: noun
  definition: A gradual loss of strength or amount.
  examples:
    - |-
      What caused the port's decline?
      The river filled with sand.
    - There was a sharp decline in trade.
  translations: {zh: 衰退, hi: गिरावट, es: declive, ar: تراجع, ko: 쇠퇴}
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
- key: era-noun
  word: era
  partOfSpeech: noun
  definition: A period of history with a particular character.
  examples:
    - |-
      Why are these stations so grand?
      They were built in the era of steam.
    - The printing press began a new era.
  translations: {zh: 时代, hi: युग, es: era, ar: عصر, ko: 시대}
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
- key: monument-noun
  word: monument
  partOfSpeech: noun
  definition: A structure built to honor a person or event.
  examples:
    - |-
      What's that tall column?
      A monument to the city's sailors.
    - The monument took forty years to build.
  translations: {zh: 纪念碑, hi: स्मारक, es: monumento, ar: نصب تذكاري, ko: 기념비}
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
- key: domesticate-verb
  word: domesticate
  partOfSpeech: verb
  definition: To breed wild animals or plants for human use.
  examples:
    - |-
      Which animal was domesticated first?
      The dog.
    - People domesticated corn in Mexico.
  translations: {zh: 驯化, hi: पालतू बनाना, es: domesticar, ar: يستأنس, ko: 길들이다}
- key: indigenous-adjective
  word: indigenous
  partOfSpeech: adjective
  definition: Belonging originally to a place.
  examples:
    - |-
      Who made these carvings?
      The indigenous people of the coast.
    - The potato is indigenous to South America.
  translations: {zh: 本土的, hi: मूल निवासी, es: indígena, ar: أصلي, ko: 토착의}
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
- key: abandon-verb
  word: abandon
  partOfSpeech: verb
  definition: To leave a place or thing forever.
  examples:
    - |-
      Why is the village empty?
      People abandoned it when the mine closed.
    - The crew abandoned the sinking ship.
  translations: {zh: 遗弃, hi: छोड़ देना, es: abandonar, ar: يهجر, ko: 버리고 떠나다}
- key: preserve-verb
  word: preserve
  partOfSpeech: verb
  definition: To keep something safe from damage or decay.
  examples:
    - |-
      How did this boat last so long?
      The mud preserved it.
    - Salt was used to preserve meat.
  translations: {zh: 保存, hi: सुरक्षित रखना, es: preservar, ar: يحفظ, ko: 보존하다}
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
- key: treaty-noun
  word: treaty
  partOfSpeech: noun
  definition: A formal agreement between countries.
  examples:
    - |-
      How did the war end?
      Both sides signed a treaty.
    - The treaty fixed the border along the river.
  translations: {zh: 条约, hi: संधि, es: tratado, ar: معاهدة, ko: 조약}
- key: chronological-adjective
  word: chronological
  partOfSpeech: adjective
  definition: Arranged in the order in which things happened.
  examples:
    - |-
      How should I arrange the photos?
      In chronological order.
    - The museum gives a chronological account of the war.
  translations: {zh: 按时间顺序的, hi: कालानुक्रमिक, es: cronológico, ar: مرتّب زمنيًا, ko: 연대순의}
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
- key: consumer-noun
  word: consumer
  partOfSpeech: noun
  definition: A person who buys goods or services.
  examples:
    - |-
      Why did they change the bottle?
      Consumers found it hard to open.
    - Consumers spend less when prices rise.
  translations: {zh: 消费者, hi: उपभोक्ता, es: consumidor, ar: مستهلك, ko: 소비자}
- key: demand-noun
  word: demand
  partOfSpeech: noun
  definition: The amount of something that people want to buy.
  examples:
    - |-
      Why are flights so expensive in August?
      Demand is high.
    - The demand for bicycles has doubled.
  translations: {zh: 需求, hi: माँग, es: demanda, ar: طلب, ko: 수요}
- key: surplus-noun
  word: surplus
  partOfSpeech: noun
  definition: An amount that is more than is needed.
  examples:
    - |-
      What do you do with extra apples?
      We sell the surplus at the market.
    - A food surplus allowed cities to grow.
  translations: {zh: 盈余, hi: अधिशेष, es: excedente, ar: فائض, ko: 잉여}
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
- key: commodity-noun
  word: commodity
  partOfSpeech: noun
  definition: A basic product that is bought and sold.
  examples:
    - |-
      What does the country export?
      Commodities such as coffee and copper.
    - Salt was once a valuable commodity.
  translations: {zh: 商品, hi: जिंस, es: materia prima, ar: سلعة, ko: 상품}
- key: monopoly-noun
  word: monopoly
  partOfSpeech: noun
  definition: Complete control of a market by one seller.
  examples:
    - |-
      Why is the ferry so expensive?
      The company has a monopoly.
    - The new law ended the state's monopoly on mail.
  translations: {zh: 垄断, hi: एकाधिकार, es: monopolio, ar: احتكار, ko: 독점}
- key: entrepreneur-noun
  word: entrepreneur
  partOfSpeech: noun
  definition: A person who starts a business.
  examples:
    - |-
      Does your sister work for a company?
      No, she's an entrepreneur.
    - The bank lends to young entrepreneurs.
  translations: {zh: 创业者, hi: उद्यमी, es: emprendedor, ar: رائد أعمال, ko: 기업가}
- key: manufacture-verb
  word: manufacture
  partOfSpeech: verb
  definition: To make goods in large numbers with machines.
  examples:
    - |-
      What does that factory manufacture?
      Parts for trains.
    - The phones are manufactured in three countries.
  translations: {zh: 制造, hi: निर्माण करना, es: fabricar, ar: يصنّع, ko: 제조하다}
- key: distribute-verb
  word: distribute
  partOfSpeech: verb
  definition: To share or deliver something among many people or places.
  examples:
    - |-
      How does the food reach the villages?
      Volunteers distribute it by truck.
    - The firm distributes books to small stores.
  translations: {zh: 分发, hi: वितरित करना, es: distribuir, ar: يوزّع, ko: 배포하다}
- key: currency-noun
  word: currency
  partOfSpeech: noun
  definition: The money that a country uses.
  examples:
    - |-
      Which currency do I need in Japan?
      The yen.
    - A weak currency makes imports expensive.
  translations: {zh: 货币, hi: मुद्रा, es: moneda, ar: عملة, ko: 통화}
- key: asset-noun
  word: asset
  partOfSpeech: noun
  definition: Something valuable that a person or company owns.
  examples:
    - |-
      Does the company own much?
      Its main asset is this building.
    - They sold their assets to pay the debt.
  translations: {zh: 资产, hi: परिसंपत्ति, es: activo, ar: أصل مالي, ko: 자산}
- key: subsidy-noun
  word: subsidy
  partOfSpeech: noun
  definition: Money that a government pays to keep a price low.
  examples:
    - |-
      How can the bus be so cheap?
      It gets a subsidy from the city.
    - Farm subsidies affect what is planted.
  translations: {zh: 补贴, hi: सब्सिडी, es: subvención, ar: دعم حكومي, ko: 보조금}
- key: compete-verb
  word: compete
  partOfSpeech: verb
  definition: To try to do better than others.
  examples:
    - |-
      Why did the bookshop close?
      It couldn't compete with online prices.
    - Three airlines compete on this route.
  translations: {zh: 竞争, hi: प्रतिस्पर्धा करना, es: competir, ar: ينافس, ko: 경쟁하다}
- key: efficient-adjective
  word: efficient
  partOfSpeech: adjective
  definition: Working well without waste.
  examples:
    - |-
      Why replace the old oven?
      The new one is far more efficient.
    - An efficient team needs few meetings.
  translations: {zh: 高效的, hi: कुशल, es: eficiente, ar: كفء, ko: 효율적인}
- key: prosperity-noun
  word: prosperity
  partOfSpeech: noun
  definition: The state of having plenty of money and success.
  examples:
    - |-
      Why are these houses so large?
      The wool trade brought prosperity.
    - Peace led to years of prosperity.
  translations: {zh: 繁荣, hi: समृद्धि, es: prosperidad, ar: رخاء, ko: 번영}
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
- key: transaction-noun
  word: transaction
  partOfSpeech: noun
  definition: An act of buying, selling or moving money.
  examples:
    - |-
      Is there a fee for using the card?
      Yes, on every foreign transaction.
    - The bank records each transaction.
  translations: {zh: 交易, hi: लेन-देन, es: transacción, ar: معاملة, ko: 거래}
- key: allocate-verb
  word: allocate
  partOfSpeech: verb
  definition: To set something aside for a particular use.
  examples:
    - |-
      Is there money for travel?
      We've allocated five hundred dollars.
    - The city allocated land for a school.
  translations: {zh: 分配, hi: आवंटित करना, es: asignar, ar: يخصّص, ko: 할당하다}
- key: negotiate-verb
  word: negotiate
  partOfSpeech: verb
  definition: To discuss something in order to reach an agreement.
  examples:
    - |-
      Is the rent fixed?
      You can try to negotiate.
    - The union negotiated a shorter week.
  translations: {zh: 谈判, hi: मोलभाव करना, es: negociar, ar: يتفاوض, ko: 협상하다}
- key: strategy-noun
  word: strategy
  partOfSpeech: noun
  definition: A plan for reaching a long-term goal.
  examples:
    - |-
      Why sell the printer so cheaply?
      Their strategy is to profit from the ink.
    - The company needs a new strategy.
  translations: {zh: 策略, hi: रणनीति, es: estrategia, ar: استراتيجية, ko: 전략}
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
- key: shortage-noun
  word: shortage
  partOfSpeech: noun
  definition: A situation in which there is not enough of something.
  examples:
    - |-
      Why is the wait so long?
      There's a shortage of nurses.
    - The storm caused a fuel shortage.
  translations: {zh: 短缺, hi: कमी, es: escasez, ar: نقص, ko: 부족}
- key: perceive-verb
  word: perceive
  partOfSpeech: verb
  definition: To notice or understand through the senses or the mind.
  examples:
    - |-
      Do dogs see colors?
      They perceive fewer than we do.
    - People perceive time differently when they are bored.
  translations: {zh: 感知, hi: अनुभव करना, es: percibir, ar: يدرك, ko: 지각하다}
- key: cognitive-adjective
  word: cognitive
  partOfSpeech: adjective
  definition: Connected with thinking and knowing.
  examples:
    - |-
      Why give the children puzzles?
      To test their cognitive skills.
    - Lack of sleep slows cognitive processes.
  translations: {zh: 认知的, hi: संज्ञानात्मक, es: cognitivo, ar: معرفي, ko: 인지의}
- key: stimulus-noun
  word: stimulus
  partOfSpeech: noun
  definition: Something that causes a reaction.
  examples:
    - |-
      What makes the dog run to the kitchen?
      The stimulus is the sound of the can.
    - The eye responds to a stimulus in a fraction of a second.
  translations: {zh: 刺激, hi: उद्दीपन, es: estímulo, ar: مثير, ko: 자극}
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
- key: motivate-verb
  word: motivate
  partOfSpeech: verb
  definition: To make someone want to do something.
  examples:
    - |-
      How do you keep studying?
      The thought of traveling motivates me.
    - Praise can motivate more than money.
  translations: {zh: 激励, hi: प्रेरित करना, es: motivar, ar: يحفّز, ko: 동기를 부여하다}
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
- key: anxiety-noun
  word: anxiety
  partOfSpeech: noun
  definition: A feeling of worry or fear.
  examples:
    - |-
      My hands shake before exams.
      A little anxiety is normal.
    - Slow breathing can reduce anxiety.
  translations: {zh: 焦虑, hi: चिंता, es: ansiedad, ar: قلق, ko: 불안}
- key: conscious-adjective
  word: conscious
  partOfSpeech: adjective
  definition: Aware of something, or done on purpose.
  examples:
    - |-
      You tap your foot when you read.
      Do I? I wasn't conscious of it.
    - She made a conscious effort to listen.
  translations: {zh: 有意识的, hi: सचेत, es: consciente, ar: واعٍ, ko: 의식하는}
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
- key: distract-verb
  word: distract
  partOfSpeech: verb
  definition: To take someone's attention away.
  examples:
    - |-
      Why is your phone in the drawer?
      It distracts me.
    - The noise distracted the drivers.
  translations: {zh: 使分心, hi: ध्यान भटकाना, es: distraer, ar: يشتّت, ko: 주의를 산만하게 하다}
- key: empathy-noun
  word: empathy
  partOfSpeech: noun
  definition: The ability to understand how someone else feels.
  examples:
    - |-
      What makes her such a good nurse?
      Her empathy.
    - Stories can help children develop empathy.
  translations: {zh: 同理心, hi: समानुभूति, es: empatía, ar: تعاطف, ko: 공감}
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
- key: attitude-noun
  word: attitude
  partOfSpeech: noun
  definition: The way you think and feel about something.
  examples:
    - |-
      Why did they hire him?
      He has a great attitude.
    - Attitudes toward smoking have changed.
  translations: {zh: 态度, hi: रवैया, es: actitud, ar: موقف, ko: 태도}
- key: tendency-noun
  word: tendency
  partOfSpeech: noun
  definition: A habit of being likely to do something.
  examples:
    - |-
      You're early again.
      I have a tendency to worry about traffic.
    - People have a tendency to trust familiar faces.
  translations: {zh: 倾向, hi: प्रवृत्ति, es: tendencia, ar: ميل, ko: 경향}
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
- key: acquire-verb
  word: acquire
  partOfSpeech: verb
  definition: To get or learn something over time.
  examples:
    - |-
      How did you acquire that accent?
      I lived in Dublin for years.
    - Children acquire language without lessons.
  translations: {zh: 获得, hi: अर्जित करना, es: adquirir, ar: يكتسب, ko: 습득하다}
- key: conform-verb
  word: conform
  partOfSpeech: verb
  definition: To behave as most other people do.
  examples:
    - |-
      Why did he agree with the wrong answer?
      He felt pressure to conform.
    - Teenagers often conform to their friends' tastes.
  translations: {zh: 从众, hi: अनुरूप चलना, es: amoldarse, ar: يمتثل, ko: 순응하다}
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
- key: temperament-noun
  word: temperament
  partOfSpeech: noun
  definition: A person's or animal's natural character.
  examples:
    - |-
      Is that breed good with children?
      Yes, it has a gentle temperament.
    - The twins differ in temperament.
  translations: {zh: 性情, hi: स्वभाव, es: temperamento, ar: طبع, ko: 기질}
- key: anticipate-verb
  word: anticipate
  partOfSpeech: verb
  definition: To expect something and prepare for it.
  examples:
    - |-
      You brought an umbrella!
      I anticipated rain.
    - Good drivers anticipate danger.
  translations: {zh: 预料, hi: पूर्वानुमान करना, es: prever, ar: يتوقّع, ko: 예상하다}
- key: suppress-verb
  word: suppress
  partOfSpeech: verb
  definition: To stop a feeling or action from showing.
  examples:
    - |-
      Were you laughing in class?
      I tried to suppress it.
    - It is hard to suppress an unwanted thought.
  translations: {zh: 抑制, hi: दबाना, es: reprimir, ar: يكبت, ko: 억누르다}
- key: adolescent-noun
  word: adolescent
  partOfSpeech: noun
  definition: A young person between childhood and adulthood.
  examples:
    - |-
      Why start school later?
      Adolescents naturally fall asleep late.
    - The study followed three hundred adolescents.
  translations: {zh: 青少年, hi: किशोर, es: adolescente, ar: مراهق, ko: 청소년}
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
- key: depict-verb
  word: depict
  partOfSpeech: verb
  definition: To show in a picture or describe in words.
  examples:
    - |-
      What does the painting depict?
      A market at dawn.
    - The novel depicts life on a farm.
  translations: {zh: 描绘, hi: चित्रित करना, es: representar, ar: يصوّر, ko: 묘사하다}
- key: abstract-adjective
  word: abstract
  partOfSpeech: adjective
  definition: Using shapes or ideas instead of real objects.
  examples:
    - |-
      What is it a picture of?
      Nothing. It's abstract.
    - Her later work became more abstract.
  translations: {zh: 抽象的, hi: अमूर्त, es: abstracto, ar: تجريدي, ko: 추상적인}
- key: portrait-noun
  word: portrait
  partOfSpeech: noun
  definition: A picture of a person.
  examples:
    - |-
      Who is the woman in that portrait?
      The founder of the college.
    - He earned his living by painting portraits.
  translations: {zh: 肖像, hi: व्यक्ति-चित्र, es: retrato, ar: صورة شخصية, ko: 초상화}
- key: sculpture-noun
  word: sculpture
  partOfSpeech: noun
  definition: A work of art shaped from stone, wood or metal.
  examples:
    - |-
      Where shall we meet?
      By the bronze sculpture.
    - The sculpture was carved from one block.
  translations: {zh: 雕塑, hi: मूर्ति, es: escultura, ar: منحوتة, ko: 조각품}
- key: genre-noun
  word: genre
  partOfSpeech: noun
  definition: A type of art, music or writing.
  examples:
    - |-
      Which genre do you read most?
      Science fiction.
    - The film mixes two genres.
  translations: {zh: 体裁, hi: विधा, es: género, ar: نوع أدبي, ko: 장르}
- key: narrative-noun
  word: narrative
  partOfSpeech: noun
  definition: A story, or the way it is told.
  examples:
    - |-
      Was the book hard to follow?
      Yes, the narrative jumps around.
    - The pictures form a single narrative.
  translations: {zh: 叙事, hi: आख्यान, es: narración, ar: سرد, ko: 서사}
- key: contemporary-adjective
  word: contemporary
  partOfSpeech: adjective
  definition: Belonging to the present time.
  examples:
    - |-
      Do you like old paintings?
      I prefer contemporary art.
    - The orchestra often plays contemporary music.
  translations: {zh: 当代的, hi: समकालीन, es: contemporáneo, ar: معاصر, ko: 현대의}
- key: aesthetic-adjective
  word: aesthetic
  partOfSpeech: adjective
  definition: Connected with beauty.
  examples:
    - |-
      Do those columns hold anything up?
      No, their purpose is aesthetic.
    - The bridge has great aesthetic value.
  translations: {zh: 审美的, hi: सौंदर्यपरक, es: estético, ar: جمالي, ko: 미적인}
- key: compose-verb
  word: compose
  partOfSpeech: verb
  definition: To write music or poetry.
  examples:
    - |-
      Who composed this piece?
      A student in our class.
    - She composed the song in one night.
  translations: {zh: 创作, hi: रचना करना, es: componer, ar: يؤلّف, ko: 작곡하다}
- key: exhibit-verb
  word: exhibit
  partOfSpeech: verb
  definition: To show something in public.
  examples:
    - |-
      Have you ever exhibited your photos?
      Once, in a café.
    - The gallery exhibits work by local artists.
  translations: {zh: 展出, hi: प्रदर्शित करना, es: exponer, ar: يعرض, ko: 전시하다}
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
- key: symbolize-verb
  word: symbolize
  partOfSpeech: verb
  definition: To stand for an idea.
  examples:
    - |-
      Why is there a dove on the poster?
      It symbolizes peace.
    - In the play, the storm symbolizes anger.
  translations: {zh: 象征, hi: प्रतीक होना, es: simbolizar, ar: يرمز إلى, ko: 상징하다}
- key: patron-noun
  word: patron
  partOfSpeech: noun
  definition: A person who supports artists with money.
  examples:
    - |-
      How did painters earn a living then?
      They needed a rich patron.
    - Her patron paid for the marble.
  translations: {zh: 赞助人, hi: संरक्षक, es: mecenas, ar: راعٍ, ko: 후원자}
- key: texture-noun
  word: texture
  partOfSpeech: noun
  definition: The way a surface feels or looks as if it feels.
  examples:
    - |-
      Why mix sand into the paint?
      It gives a rough texture.
    - The cloth has a silky texture.
  translations: {zh: 质感, hi: बनावट, es: textura, ar: ملمس, ko: 질감}
- key: elaborate-adjective
  word: elaborate
  partOfSpeech: adjective
  definition: Having many careful details.
  examples:
    - |-
      Did the costumes take long to make?
      Months. They're very elaborate.
    - The door is covered with elaborate carvings.
  translations: {zh: 精心制作的, hi: अलंकृत, es: elaborado, ar: متقن التفاصيل, ko: 정교한}
- key: authentic-adjective
  word: authentic
  partOfSpeech: adjective
  definition: Real and not a copy.
  examples:
    - |-
      Is the signature authentic?
      The museum thinks so.
    - They play on authentic instruments from the period.
  translations: {zh: 真品的, hi: प्रामाणिक, es: auténtico, ar: أصيل, ko: 진품의}
- key: conventional-adjective
  word: conventional
  partOfSpeech: adjective
  definition: Following the usual way of doing things.
  examples:
    - |-
      Was the wedding unusual?
      No, quite conventional.
    - He soon grew tired of conventional landscapes.
  translations: {zh: 传统的, hi: पारंपरिक, es: convencional, ar: تقليدي, ko: 관습적인}
- key: convey-verb
  word: convey
  partOfSpeech: verb
  definition: To make an idea or feeling known.
  examples:
    - |-
      Why is the music so slow here?
      It conveys her sadness.
    - A few lines can convey movement.
  translations: {zh: 传达, hi: व्यक्त करना, es: transmitir, ar: ينقل, ko: 전달하다}
- key: masterpiece-noun
  word: masterpiece
  partOfSpeech: noun
  definition: An artist's best work, or a very great work.
  examples:
    - |-
      Which of her novels should I read?
      The last one is her masterpiece.
    - The temple is a masterpiece of design.
  translations: {zh: 杰作, hi: उत्कृष्ट कृति, es: obra maestra, ar: تحفة, ko: 걸작}
- key: pigment-noun
  word: pigment
  partOfSpeech: noun
  definition: A substance that gives color.
  examples:
    - |-
      Why was blue paint so costly?
      The pigment came from a rare stone.
    - Cave artists made pigments from clay.
  translations: {zh: 颜料, hi: रंगद्रव्य, es: pigmento, ar: صبغة, ko: 안료}
- key: perspective-noun
  word: perspective
  partOfSpeech: noun
  definition: A way of seeing or thinking about something.
  examples:
    - |-
      Why is the story told by a child?
      It gives a fresh perspective.
    - Travel changed her perspective on home.
  translations: {zh: 视角, hi: दृष्टिकोण, es: perspectiva, ar: منظور, ko: 관점}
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
- key: subtle-adjective
  word: subtle
  partOfSpeech: adjective
  definition: Small and not easy to notice.
  examples:
    - |-
      These two blues look the same.
      There's a subtle difference.
    - The film's humor is subtle.
  translations: {zh: 微妙的, hi: सूक्ष्म, es: sutil, ar: خفي, ko: 미묘한}
- key: urban-adjective
  word: urban
  partOfSpeech: adjective
  definition: Connected with towns and cities.
  examples:
    - |-
      Do you enjoy urban life?
      Yes, everything is close.
    - Most of the population lives in urban areas.
  translations: {zh: 城市的, hi: शहरी, es: urbano, ar: حضري, ko: 도시의}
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
- key: policy-noun
  word: policy
  partOfSpeech: noun
  definition: An official plan or rule.
  examples:
    - |-
      Can I bring my dog to the office?
      No, it's against company policy.
    - The government changed its housing policy.
  translations: {zh: 政策, hi: नीति, es: política, ar: سياسة, ko: 정책}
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
- key: infrastructure-noun
  word: infrastructure
  partOfSpeech: noun
  definition: The roads, pipes and other systems that a place needs.
  examples:
    - |-
      Why don't firms move here?
      The infrastructure is poor.
    - The storm damaged much of the island's infrastructure.
  translations: {zh: 基础设施, hi: बुनियादी ढाँचा, es: infraestructura, ar: بنية تحتية, ko: 기반 시설}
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
- key: authority-noun
  word: authority
  partOfSpeech: noun
  definition: The official power to make decisions.
  examples:
    - |-
      Can you give me a refund?
      Sorry, I don't have the authority.
    - The court has the authority to stop the project.
  translations: {zh: 权力, hi: अधिकार, es: autoridad, ar: سلطة, ko: 권한}
- key: advocate-verb
  word: advocate
  partOfSpeech: verb
  definition: To support an idea in public.
  examples:
    - |-
      What does your group want?
      We advocate safer streets.
    - Many doctors advocate a tax on sugar.
  translations: {zh: 提倡, hi: वकालत करना, es: abogar por, ar: يدعو إلى, ko: 옹호하다}
- key: controversy-noun
  word: controversy
  partOfSpeech: noun
  definition: Strong public disagreement.
  examples:
    - |-
      Why was the statue removed?
      It caused too much controversy.
    - There is controversy over the new airport.
  translations: {zh: 争议, hi: विवाद, es: polémica, ar: جدل, ko: 논란}
- key: consensus-noun
  word: consensus
  partOfSpeech: noun
  definition: An opinion that everyone in a group accepts.
  examples:
    - |-
      Did you vote on it?
      No, we reached a consensus.
    - There is no consensus on the cause.
  translations: {zh: 共识, hi: आम सहमति, es: consenso, ar: إجماع, ko: 합의}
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
- key: norm-noun
  word: norm
  partOfSpeech: noun
  definition: A usual or expected way of behaving.
  examples:
    - |-
      Should I leave a tip?
      Yes, it's the norm here.
    - Small families have become the norm.
  translations: {zh: 常规, hi: सामान्य चलन, es: norma, ar: عُرف, ko: 규범}
- key: prohibit-verb
  word: prohibit
  partOfSpeech: verb
  definition: To forbid something by a rule.
  examples:
    - |-
      Can I take a photo?
      No, the museum prohibits it.
    - The law prohibits fishing in spring.
  translations: {zh: 禁止, hi: प्रतिबंधित करना, es: prohibir, ar: يحظر, ko: 금지하다}
- key: enforce-verb
  word: enforce
  partOfSpeech: verb
  definition: To make sure that people obey a rule.
  examples:
    - |-
      Everyone parks here.
      That's because nobody enforces the rule.
    - Cameras help to enforce the speed limit.
  translations: {zh: 强制执行, hi: लागू करवाना, es: hacer cumplir, ar: يفرض, ko: 집행하다}
- key: census-noun
  word: census
  partOfSpeech: noun
  definition: An official count of a population.
  examples:
    - |-
      How do we know the city has grown?
      From the latest census.
    - A census is held every ten years.
  translations: {zh: 人口普查, hi: जनगणना, es: censo, ar: تعداد سكاني, ko: 인구 조사}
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
- key: minority-noun
  word: minority
  partOfSpeech: noun
  definition: The smaller part of a group.
  examples:
    - |-
      Did many people object?
      Only a small minority.
    - The language is spoken by a minority.
  translations: {zh: 少数, hi: अल्पसंख्यक, es: minoría, ar: أقلية, ko: 소수}
- key: participate-verb
  word: participate
  partOfSpeech: verb
  definition: To take part in something.
  examples:
    - |-
      Do I have to speak in the seminar?
      Yes, everyone must participate.
    - Fifty towns participated in the program.
  translations: {zh: 参加, hi: भाग लेना, es: participar, ar: يشارك, ko: 참여하다}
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
- key: congestion-noun
  word: congestion
  partOfSpeech: noun
  definition: The state of being blocked by too much traffic.
  examples:
    - |-
      Why do you leave at six?
      To avoid the congestion.
    - The subway reduced congestion downtown.
  translations: {zh: 拥堵, hi: भीड़भाड़, es: congestión, ar: ازدحام, ko: 혼잡}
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
- key: symptom-noun
  word: symptom
  partOfSpeech: noun
  definition: A sign in your body that you are ill.
  examples:
    - |-
      What symptoms do you have?
      A cough and a fever.
    - Tiredness is often the first symptom.
  translations: {zh: 症状, hi: लक्षण, es: síntoma, ar: عَرَض, ko: 증상}
- key: diagnose-verb
  word: diagnose
  partOfSpeech: verb
  definition: To find out which illness someone has.
  examples:
    - |-
      Do they know what's wrong?
      They diagnosed an ear infection.
    - The disease is hard to diagnose early.
  translations: {zh: 诊断, hi: निदान करना, es: diagnosticar, ar: يشخّص, ko: 진단하다}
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
- key: chronic-adjective
  word: chronic
  partOfSpeech: adjective
  definition: Lasting for a long time.
  examples:
    - |-
      Is your back still hurting?
      Yes, it's a chronic problem.
    - Asthma is a chronic condition.
  translations: {zh: 慢性的, hi: दीर्घकालिक, es: crónico, ar: مزمن, ko: 만성의}
- key: contagious-adjective
  word: contagious
  partOfSpeech: adjective
  definition: Able to pass from one person to another.
  examples:
    - |-
      Can I visit you?
      Better not. I'm still contagious.
    - The flu is highly contagious.
  translations: {zh: 传染性的, hi: संक्रामक, es: contagioso, ar: مُعدٍ, ko: 전염성의}
- key: epidemic-noun
  word: epidemic
  partOfSpeech: noun
  definition: Many cases of a disease at the same time.
  examples:
    - |-
      Why did the city build sewers?
      To stop a cholera epidemic.
    - The epidemic lasted all winter.
  translations: {zh: 流行病, hi: महामारी, es: epidemia, ar: وباء, ko: 유행병}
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
- key: digest-verb
  word: digest
  partOfSpeech: verb
  definition: To break down food inside the body.
  examples:
    - |-
      Why don't you drink milk?
      I can't digest it well.
    - Cows take a long time to digest grass.
  translations: {zh: 消化, hi: पचाना, es: digerir, ar: يهضم, ko: 소화하다}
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
- key: deficiency-noun
  word: deficiency
  partOfSpeech: noun
  definition: A lack of something that is needed.
  examples:
    - |-
      What did the blood test show?
      An iron deficiency.
    - A vitamin deficiency made the sailors ill.
  translations: {zh: 缺乏, hi: कमी, es: carencia, ar: نقص, ko: 결핍}
- key: therapy-noun
  word: therapy
  partOfSpeech: noun
  definition: Treatment for an illness or injury.
  examples:
    - |-
      How is your knee?
      Much better since I began therapy.
    - The new therapy has few side effects.
  translations: {zh: 疗法, hi: चिकित्सा, es: terapia, ar: علاج, ko: 치료}
- key: prescribe-verb
  word: prescribe
  partOfSpeech: verb
  definition: To say officially which medicine someone should take.
  examples:
    - |-
      What did the doctor give you?
      She prescribed a cream.
    - Doctors should not prescribe antibiotics for a cold.
  translations: {zh: 开（药）, hi: दवा लिखना, es: recetar, ar: يصف دواءً, ko: 처방하다}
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
- key: transmit-verb
  word: transmit
  partOfSpeech: verb
  definition: To pass something from one person or place to another.
  examples:
    - |-
      How do people catch malaria?
      Mosquitoes transmit it.
    - Nerves transmit signals to the brain.
  translations: {zh: 传播, hi: संचारित करना, es: transmitir, ar: ينقل, ko: 전파하다}
- key: dose-noun
  word: dose
  partOfSpeech: noun
  definition: The amount of medicine taken at one time.
  examples:
    - |-
      Can I take three of these?
      No, the dose is one tablet.
    - A small dose is enough for a child.
  translations: {zh: 剂量, hi: खुराक, es: dosis, ar: جرعة, ko: 복용량}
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
- key: sedentary-adjective
  word: sedentary
  partOfSpeech: adjective
  definition: Involving a lot of sitting.
  examples:
    - |-
      Why did you start running?
      My job is so sedentary.
    - A sedentary life weakens the heart.
  translations: {zh: 久坐的, hi: बैठे रहने वाला, es: sedentario, ar: قليل الحركة, ko: 주로 앉아서 하는}
- key: metabolism-noun
  word: metabolism
  partOfSpeech: noun
  definition: The way a body turns food into energy.
  examples:
    - |-
      Why do hummingbirds eat all day?
      They have a very fast metabolism.
    - A bear's metabolism slows in winter.
  translations: {zh: 新陈代谢, hi: चयापचय, es: metabolismo, ar: أيض, ko: 신진대사}
- key: circulate-verb
  word: circulate
  partOfSpeech: verb
  definition: To move around a system.
  examples:
    - |-
      Why walk about during a flight?
      It helps your blood circulate.
    - Fans circulate air through the building.
  translations: {zh: 循环, hi: संचरित होना, es: circular, ar: يسري, ko: 순환하다}
- key: exposure-noun
  word: exposure
  partOfSpeech: noun
  definition: Contact with something that may affect you.
  examples:
    - |-
      Why does the dentist leave during an X-ray?
      To limit her exposure.
    - Long exposure to noise harms hearing.
  translations: {zh: 暴露, hi: संपर्क, es: exposición, ar: تعرّض, ko: 노출}
- key: prevent-verb
  word: prevent
  partOfSpeech: verb
  definition: To stop something from happening.
  examples:
    - |-
      Why stretch before a game?
      The coach says it prevents injuries.
    - Clean water prevents many diseases.
  translations: {zh: 预防, hi: रोकना, es: prevenir, ar: يمنع, ko: 예방하다}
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
- key: alleviate-verb
  word: alleviate
  partOfSpeech: verb
  definition: To make pain or a problem less severe.
  examples:
    - |-
      Will the ice cure it?
      No, but it will alleviate the pain.
    - The new clinic alleviated the shortage of beds.
  translations: {zh: 缓解, hi: कम करना, es: aliviar, ar: يخفّف, ko: 완화하다}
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
- key: device-noun
  word: device
  partOfSpeech: noun
  definition: A small machine made for one purpose.
  examples:
    - |-
      What's that on your wrist?
      A device that counts my steps.
    - The device shuts off when it gets too hot.
  translations: {zh: 装置, hi: उपकरण, es: dispositivo, ar: جهاز, ko: 장치}
- key: prototype-noun
  word: prototype
  partOfSpeech: noun
  definition: The first model of a new product.
  examples:
    - |-
      Can I buy one yet?
      No, this is only a prototype.
    - They built the prototype from cardboard.
  translations: {zh: 原型, hi: प्रारूप, es: prototipo, ar: نموذج أولي, ko: 시제품}
- key: component-noun
  word: component
  partOfSpeech: noun
  definition: One of the parts of a machine or system.
  examples:
    - |-
      Do I need a new laptop?
      No, only one component has failed.
    - Each component is tested separately.
  translations: {zh: 部件, hi: घटक, es: componente, ar: مكوّن, ko: 부품}
- key: automate-verb
  word: automate
  partOfSpeech: verb
  definition: To make machines do a job that people did.
  examples:
    - |-
      Do you still send the bills by hand?
      No, we automated that.
    - The port has automated its cranes.
  translations: {zh: 使自动化, hi: स्वचालित करना, es: automatizar, ar: يؤتمت, ko: 자동화하다}
- key: durable-adjective
  word: durable
  partOfSpeech: adjective
  definition: Able to last a long time without damage.
  examples:
    - |-
      These boots are expensive.
      Yes, but they're very durable.
    - Stone is more durable than wood.
  translations: {zh: 耐用的, hi: टिकाऊ, es: duradero, ar: متين, ko: 내구성 있는}
- key: assemble-verb
  word: assemble
  partOfSpeech: verb
  definition: To put parts together.
  examples:
    - |-
      Is the bookcase ready?
      No, I still have to assemble it.
    - Robots assemble the doors.
  translations: {zh: 组装, hi: जोड़ना, es: montar, ar: يجمّع, ko: 조립하다}
- key: modify-verb
  word: modify
  partOfSpeech: verb
  definition: To change something slightly.
  examples:
    - |-
      Can he drive with one hand?
      Yes, they modified the car.
    - We modified the design to save weight.
  translations: {zh: 修改, hi: संशोधित करना, es: modificar, ar: يعدّل, ko: 수정하다}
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
- key: mechanism-noun
  word: mechanism
  partOfSpeech: noun
  definition: A set of parts or steps that makes something work.
  examples:
    - |-
      Why has the clock stopped?
      There's dust in the mechanism.
    - A simple mechanism locks the wheel.
  translations: {zh: 机制, hi: तंत्र, es: mecanismo, ar: آلية, ko: 작동 원리}
- key: precise-adjective
  word: precise
  partOfSpeech: adjective
  definition: Exact.
  examples:
    - |-
      It's about two meters.
      I need a precise figure.
    - Lasers make very precise cuts.
  translations: {zh: 精确的, hi: सुनिश्चित, es: exacto, ar: دقيق, ko: 정밀한}
- key: portable-adjective
  word: portable
  partOfSpeech: adjective
  definition: Easy to carry.
  examples:
    - |-
      Why choose the smaller keyboard?
      It's more portable.
    - Nurses use a portable scanner in the villages.
  translations: {zh: 便携的, hi: सुवाह्य, es: portátil, ar: محمول, ko: 휴대용의}
- key: patent-noun
  word: patent
  partOfSpeech: noun
  definition: The legal right to be the only maker of an invention.
  examples:
    - |-
      Can't other firms copy your idea?
      No, we have a patent.
    - The patent expires next year.
  translations: {zh: 专利, hi: पेटेंट, es: patente, ar: براءة اختراع, ko: 특허}
- key: breakthrough-noun
  word: breakthrough
  partOfSpeech: noun
  definition: An important discovery after much effort.
  examples:
    - |-
      Why is the whole lab celebrating?
      They've had a breakthrough.
    - Cheap steel was a major breakthrough.
  translations: {zh: 突破, hi: बड़ी सफलता, es: gran avance, ar: إنجاز كبير, ko: 획기적 발전}
- key: capacity-noun
  word: capacity
  partOfSpeech: noun
  definition: The most that something can hold or do.
  examples:
    - |-
      How big is the tank?
      It has a capacity of fifty liters.
    - The factory is working at full capacity.
  translations: {zh: 容量, hi: क्षमता, es: capacidad, ar: سعة, ko: 용량}
- key: compatible-adjective
  word: compatible
  partOfSpeech: adjective
  definition: Able to work together.
  examples:
    - |-
      Can I borrow your charger?
      Sure, if it's compatible with your phone.
    - The two rail systems were not compatible.
  translations: {zh: 兼容的, hi: संगत, es: compatible, ar: متوافق, ko: 호환되는}
- key: enhance-verb
  word: enhance
  partOfSpeech: verb
  definition: To make something better.
  examples:
    - |-
      The photo is too dark.
      This program can enhance it.
    - Good lighting enhances safety.
  translations: {zh: 增强, hi: बेहतर बनाना, es: mejorar, ar: يحسّن, ko: 향상시키다}
- key: malfunction-noun
  word: malfunction
  partOfSpeech: noun
  definition: A failure to work correctly.
  examples:
    - |-
      Why did the alarm go off?
      It was just a malfunction.
    - A malfunction delayed the launch.
  translations: {zh: 故障, hi: खराबी, es: avería, ar: عطل, ko: 오작동}
- key: simulate-verb
  word: simulate
  partOfSpeech: verb
  definition: To create conditions that copy real ones.
  examples:
    - |-
      How do pilots practice emergencies?
      A computer simulates them.
    - The tank simulates ocean waves.
  translations: {zh: 模拟, hi: अनुकरण करना, es: simular, ar: يحاكي, ko: 모의실험하다}
- key: synthetic-adjective
  word: synthetic
  partOfSpeech: adjective
  definition: Made by people from chemicals.
  examples:
    - |-
      Is this sweater wool?
      No, it's synthetic.
    - Synthetic dyes made bright clothes cheap.
  translations: {zh: 合成的, hi: कृत्रिम, es: sintético, ar: اصطناعي, ko: 합성의}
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
- key: maintain-verb
  word: maintain
  partOfSpeech: verb
  definition: To keep something in good condition.
  examples:
    - |-
      Your old bike runs so well.
      I maintain it carefully.
    - Bridges are costly to maintain.
  translations: {zh: 维护, hi: रखरखाव करना, es: mantener, ar: يصون, ko: 유지 관리하다}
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
- key: sophisticated-adjective
  word: sophisticated
  partOfSpeech: adjective
  definition: Advanced and complex.
  examples:
    - |-
      Is it just a toy?
      No, it's quite a sophisticated robot.
    - The city had a sophisticated water system.
  translations: {zh: 精密的, hi: परिष्कृत, es: sofisticado, ar: متطوّر, ko: 정교한}
- key: enroll-verb
  word: enroll
  partOfSpeech: verb
  definition: To officially join a course.
  examples:
    - |-
      Is it too late to enroll?
      No, you have until Friday.
    - She enrolled in two evening classes.
  translations: {zh: 注册, hi: नामांकन कराना, es: matricularse, ar: يلتحق, ko: 등록하다}
- key: tuition-noun
  word: tuition
  partOfSpeech: noun
  definition: The money that you pay to be taught.
  examples:
    - |-
      Does the price include a room?
      No, that's only tuition.
    - Tuition is due before classes begin.
  translations: {zh: 学费, hi: शिक्षण शुल्क, es: matrícula, ar: رسوم دراسية, ko: 등록금}
- key: syllabus-noun
  word: syllabus
  partOfSpeech: noun
  definition: A list of a course's topics and tasks.
  examples:
    - |-
      When is the first quiz?
      Check the syllabus.
    - The syllabus lists six novels.
  translations: {zh: 教学大纲, hi: पाठ्यक्रम, es: programa del curso, ar: خطة المقرر, ko: 강의 계획서}
- key: prerequisite-noun
  word: prerequisite
  partOfSpeech: noun
  definition: Something that you must do or have first.
  examples:
    - |-
      Why can't I take this class?
      Algebra is a prerequisite.
    - The course has no prerequisites.
  translations: {zh: 先修条件, hi: पूर्व शर्त, es: requisito previo, ar: متطلب سابق, ko: 선수 과목}
- key: semester-noun
  word: semester
  partOfSpeech: noun
  definition: One of the two main parts of a college year.
  examples:
    - |-
      When will you study abroad?
      Next semester.
    - The fall semester ends in December.
  translations: {zh: 学期, hi: सत्र, es: semestre, ar: فصل دراسي, ko: 학기}
- key: deadline-noun
  word: deadline
  partOfSpeech: noun
  definition: The time by which something must be finished.
  examples:
    - |-
      Why are you still awake?
      My deadline is at nine.
    - He missed the application deadline.
  translations: {zh: 截止日期, hi: अंतिम तिथि, es: fecha límite, ar: موعد نهائي, ko: 마감일}
- key: assignment-noun
  word: assignment
  partOfSpeech: noun
  definition: A piece of work that a student is given.
  examples:
    - |-
      Can you come out tonight?
      No, I have an assignment to finish.
    - Each assignment is worth ten percent.
  translations: {zh: 作业, hi: नियत कार्य, es: tarea, ar: واجب, ko: 과제}
- key: scholarship-noun
  word: scholarship
  partOfSpeech: noun
  definition: Money that is given to help a student pay for study.
  examples:
    - |-
      How can you afford that school?
      I won a scholarship.
    - The scholarship covers books and housing.
  translations: {zh: 奖学金, hi: छात्रवृत्ति, es: beca, ar: منحة دراسية, ko: 장학금}
- key: transcript-noun
  word: transcript
  partOfSpeech: noun
  definition: An official record of a student's grades.
  examples:
    - |-
      What do I need to send?
      Two letters and your transcript.
    - The course will appear on your transcript.
  translations: {zh: 成绩单, hi: अंकपत्र, es: expediente académico, ar: كشف درجات, ko: 성적 증명서}
- key: dormitory-noun
  word: dormitory
  partOfSpeech: noun
  definition: A building where students live.
  examples:
    - |-
      Do you rent an apartment?
      No, I live in a dormitory.
    - The dormitory has a shared kitchen.
  translations: {zh: 宿舍, hi: छात्रावास, es: residencia estudiantil, ar: سكن طلابي, ko: 기숙사}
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
- key: undergraduate-noun
  word: undergraduate
  partOfSpeech: noun
  definition: A student who is working for a first degree.
  examples:
    - |-
      Are you doing a master's?
      No, I'm still an undergraduate.
    - Undergraduates can work in the lab.
  translations: {zh: 本科生, hi: स्नातक छात्र, es: estudiante de grado, ar: طالب جامعي, ko: 학부생}
- key: seminar-noun
  word: seminar
  partOfSpeech: noun
  definition: A small class for discussion.
  examples:
    - |-
      Is it a big lecture?
      No, a seminar with ten people.
    - Read both articles before the seminar.
  translations: {zh: 研讨课, hi: संगोष्ठी, es: seminario, ar: حلقة دراسية, ko: 세미나}
- key: thesis-noun
  word: thesis
  partOfSpeech: noun
  definition: A long piece of research written for a degree.
  examples:
    - |-
      How is your thesis going?
      I've written three chapters.
    - His thesis is about coastal birds.
  translations: {zh: 学位论文, hi: शोध प्रबंध, es: tesis, ar: أطروحة, ko: 학위 논문}
- key: plagiarism-noun
  word: plagiarism
  partOfSpeech: noun
  definition: Using someone's words or ideas as if they were your own.
  examples:
    - |-
      Can I copy this paragraph?
      Not without credit. That's plagiarism.
    - The college treats plagiarism seriously.
  translations: {zh: 抄袭, hi: साहित्यिक चोरी, es: plagio, ar: سرقة أدبية, ko: 표절}
- key: cite-verb
  word: cite
  partOfSpeech: verb
  definition: To name the source of words or ideas.
  examples:
    - |-
      Where is this number from?
      Sorry, I forgot to cite the report.
    - You should cite at least five sources.
  translations: {zh: 引用, hi: उद्धृत करना, es: citar, ar: يستشهد بـ, ko: 인용하다}
- key: submit-verb
  word: submit
  partOfSpeech: verb
  definition: To hand in work or a form.
  examples:
    - |-
      Should I print my essay?
      No, submit it online.
    - Please submit the form by Monday.
  translations: {zh: 提交, hi: जमा करना, es: entregar, ar: يقدّم, ko: 제출하다}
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
- key: extension-noun
  word: extension
  partOfSpeech: noun
  definition: Extra time to finish something.
  examples:
    - |-
      I was sick all week.
      Ask the professor for an extension.
    - He received a two-day extension.
  translations: {zh: 延期, hi: समय-वृद्धि, es: prórroga, ar: تمديد, ko: 기한 연장}
- key: elective-noun
  word: elective
  partOfSpeech: noun
  definition: A course that you may choose but need not take.
  examples:
    - |-
      Why is an engineer taking drama?
      It's my elective.
    - Students choose two electives a year.
  translations: {zh: 选修课, hi: वैकल्पिक विषय, es: asignatura optativa, ar: مقرر اختياري, ko: 선택 과목}
- key: mandatory-adjective
  word: mandatory
  partOfSpeech: adjective
  definition: Required by a rule.
  examples:
    - |-
      Can I skip the safety talk?
      No, it's mandatory.
    - Health insurance is mandatory for all students.
  translations: {zh: 强制的, hi: अनिवार्य, es: obligatorio, ar: إلزامي, ko: 의무적인}
- key: eligible-adjective
  word: eligible
  partOfSpeech: adjective
  definition: Allowed to do or get something because you meet the conditions.
  examples:
    - |-
      Can first-year students apply?
      Yes, everyone is eligible.
    - She is eligible for a travel grant.
  translations: {zh: 有资格的, hi: पात्र, es: que cumple los requisitos, ar: مؤهّل, ko: 자격이 있는}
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
- key: overdue-adjective
  word: overdue
  partOfSpeech: adjective
  definition: Not returned, paid or done on time.
  examples:
    - |-
      Why can't I borrow this book?
      You have two that are overdue.
    - The payment is a week overdue.
  translations: {zh: 逾期的, hi: अतिदेय, es: atrasado, ar: متأخر عن موعده, ko: 기한이 지난}
- key: attendance-noun
  word: attendance
  partOfSpeech: noun
  definition: Being present at a class or event.
  examples:
    - |-
      Does it matter if I miss a class?
      Yes, attendance is part of the grade.
    - Attendance was low because of the snow.
  translations: {zh: 出勤, hi: उपस्थिति, es: asistencia, ar: حضور, ko: 출석}
- key: assert-verb
  word: assert
  partOfSpeech: verb
  definition: To say firmly that something is true.
  examples:
    - |-
      Does the author prove it?
      No, she only asserts it.
    - He asserted that the figures were wrong.
  translations: {zh: 断言, hi: दावा करना, es: afirmar, ar: يؤكّد, ko: 주장하다}
- key: contradict-verb
  word: contradict
  partOfSpeech: verb
  definition: To say or show the opposite of something.
  examples:
    - |-
      How does the talk relate to the reading?
      It contradicts it.
    - The two witnesses contradicted each other.
  translations: {zh: 与……矛盾, hi: खंडन करना, es: contradecir, ar: يناقض, ko: 모순되다}
- key: justify-verb
  word: justify
  partOfSpeech: verb
  definition: To give a good reason for something.
  examples:
    - |-
      Is the trip worth the cost?
      It's hard to justify.
    - Justify your answer with an example.
  translations: {zh: 证明……合理, hi: उचित ठहराना, es: justificar, ar: يبرّر, ko: 정당화하다}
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
- key: emphasize-verb
  word: emphasize
  partOfSpeech: verb
  definition: To give something special importance.
  examples:
    - |-
      What should I remember from the talk?
      She emphasized safety.
    - The report emphasizes the need for training.
  translations: {zh: 强调, hi: ज़ोर देना, es: recalcar, ar: يشدّد على, ko: 강조하다}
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
- key: acknowledge-verb
  word: acknowledge
  partOfSpeech: verb
  definition: To accept that something is true.
  examples:
    - |-
      Did the airline apologize?
      It acknowledged the mistake.
    - The author acknowledges that the sample was small.
  translations: {zh: 承认, hi: स्वीकार करना, es: reconocer, ar: يقرّ, ko: 인정하다}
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
- key: plausible-adjective
  word: plausible
  partOfSpeech: adjective
  definition: Seeming likely to be true.
  examples:
    - |-
      Maybe the train was late.
      That's plausible.
    - She offered a plausible explanation.
  translations: {zh: 似乎合理的, hi: संभाव्य, es: verosímil, ar: معقول, ko: 그럴듯한}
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
- key: ambiguous-adjective
  word: ambiguous
  partOfSpeech: adjective
  definition: Having more than one possible meaning.
  examples:
    - |-
      Does “next Friday” mean this week?
      I'm not sure. It's ambiguous.
    - The question was ambiguous, so both answers counted.
  translations: {zh: 有歧义的, hi: अस्पष्ट, es: ambiguo, ar: ملتبس, ko: 모호한}
- key: coherent-adjective
  word: coherent
  partOfSpeech: adjective
  definition: Clear, with parts that fit together.
  examples:
    - |-
      What did you think of my draft?
      Good ideas, but it isn't coherent yet.
    - He gave a coherent account of the night.
  translations: {zh: 连贯的, hi: सुसंगत, es: coherente, ar: مترابط, ko: 일관성 있는}
- key: drawback-noun
  word: drawback
  partOfSpeech: noun
  definition: A disadvantage.
  examples:
    - |-
      The apartment sounds perfect.
      The only drawback is the noise.
    - Every method has its drawbacks.
  translations: {zh: 缺点, hi: खामी, es: inconveniente, ar: عيب, ko: 단점}
- key: outweigh-verb
  word: outweigh
  partOfSpeech: verb
  definition: To be more important than something else.
  examples:
    - |-
      Is the operation risky?
      A little, but the benefits outweigh the risks.
    - The savings outweigh the inconvenience.
  translations: {zh: 比……更重要, hi: अधिक भारी पड़ना, es: pesar más que, ar: يفوق, ko: ~보다 더 크다}
- key: persuade-verb
  word: persuade
  partOfSpeech: verb
  definition: To make someone agree by giving reasons.
  examples:
    - |-
      I thought that she wasn't coming.
      I persuaded her.
    - The evidence persuaded the committee.
  translations: {zh: 说服, hi: मनाना, es: persuadir, ar: يقنع, ko: 설득하다}
- key: skeptical-adjective
  word: skeptical
  partOfSpeech: adjective
  definition: Having doubts about whether something is true.
  examples:
    - |-
      This app teaches French in a week.
      I'm skeptical.
    - Many experts remain skeptical of the claim.
  translations: {zh: 怀疑的, hi: संशयी, es: escéptico, ar: متشكّك, ko: 회의적인}
- key: summarize-verb
  word: summarize
  partOfSpeech: verb
  definition: To give the main points in a few words.
  examples:
    - |-
      I missed the meeting.
      Let me summarize it for you.
    - The last paragraph summarizes the findings.
  translations: {zh: 概括, hi: सार बताना, es: resumir, ar: يلخّص, ko: 요약하다}
- key: clarify-verb
  word: clarify
  partOfSpeech: verb
  definition: To make something easier to understand.
  examples:
    - |-
      Do you mean this week or next?
      Sorry, let me clarify.
    - A diagram would clarify the process.
  translations: {zh: 澄清, hi: स्पष्ट करना, es: aclarar, ar: يبيّن, ko: 명확히 하다}
- key: evaluate-verb
  word: evaluate
  partOfSpeech: verb
  definition: To judge how good or useful something is.
  examples:
    - |-
      How will you choose a design?
      We'll evaluate each one for cost.
    - Students evaluate the course at the end.
  translations: {zh: 评估, hi: मूल्यांकन करना, es: evaluar, ar: يقيّم, ko: 평가하다}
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
- key: exaggerate-verb
  word: exaggerate
  partOfSpeech: verb
  definition: To make something seem bigger than it is.
  examples:
    - |-
      I've told you a million times!
      Don't exaggerate.
    - The newspaper exaggerated the danger.
  translations: {zh: 夸大, hi: बढ़ा-चढ़ाकर कहना, es: exagerar, ar: يبالغ, ko: 과장하다}
- key: distinguish-verb
  word: distinguish
  partOfSpeech: verb
  definition: To see the difference between things.
  examples:
    - |-
      Which twin is that?
      I can't distinguish them.
    - Readers must distinguish fact from opinion.
  translations: {zh: 区分, hi: भेद करना, es: distinguir, ar: يميّز, ko: 구별하다}
- key: alternative-noun
  word: alternative
  partOfSpeech: noun
  definition: Another thing that you could choose.
  examples:
    - |-
      The train is full.
      Is there an alternative?
    - Cycling is a cheap alternative to driving.
  translations: {zh: 替代方案, hi: विकल्प, es: alternativa, ar: بديل, ko: 대안}
- key: undermine-verb
  word: undermine
  partOfSpeech: verb
  definition: To make something gradually weaker.
  examples:
    - |-
      Does one wrong date matter?
      It undermines your whole argument.
    - The new finds undermine the old theory.
  translations: {zh: 削弱, hi: कमज़ोर करना, es: socavar, ar: يقوّض, ko: 약화시키다}
- key: trigger-verb
  word: trigger
  partOfSpeech: verb
  definition: To make something start suddenly.
  examples:
    - |-
      What gives you these headaches?
      Bright light triggers them.
    - Heavy rain triggered a landslide.
  translations: {zh: 引发, hi: उत्प्रेरित करना, es: desencadenar, ar: يثير, ko: 촉발하다}
- key: consequence-noun
  word: consequence
  partOfSpeech: noun
  definition: A result of an action.
  examples:
    - |-
      What if I miss the payment?
      The consequences could be serious.
    - The flood was a consequence of clearing the forest.
  translations: {zh: 后果, hi: नतीजा, es: consecuencia, ar: عاقبة, ko: 결과}
- key: contribute-verb
  word: contribute
  partOfSpeech: verb
  definition: To be one of the causes of something, or to give to it.
  examples:
    - |-
      Was the driver to blame?
      Partly, but the fog contributed.
    - Many factors contribute to good health.
  translations: {zh: 促成, hi: योगदान देना, es: contribuir, ar: يساهم, ko: 기여하다}
- key: diminish-verb
  word: diminish
  partOfSpeech: verb
  definition: To become or make smaller.
  examples:
    - |-
      Does it still hurt?
      The pain is diminishing.
    - The river diminishes to a stream in summer.
  translations: {zh: 减少, hi: घटना, es: disminuir, ar: يتضاءل, ko: 줄어들다}
- key: emerge-verb
  word: emerge
  partOfSpeech: verb
  definition: To appear or become known.
  examples:
    - |-
      Do they know what happened?
      New details are emerging.
    - A clear pattern emerged from the data.
  translations: {zh: 出现, hi: उभरना, es: surgir, ar: يظهر, ko: 드러나다}
- key: transform-verb
  word: transform
  partOfSpeech: verb
  definition: To change something completely.
  examples:
    - |-
      Is this the same room?
      Yes, the paint transformed it.
    - The railroad transformed the village into a city.
  translations: {zh: 彻底改变, hi: रूपांतरित करना, es: transformar, ar: يغيّر جذريًا, ko: 변모시키다}
- key: shift-noun
  word: shift
  partOfSpeech: noun
  definition: A change in position or opinion.
  examples:
    - |-
      Why are offices so empty?
      There's been a shift to working at home.
    - A shift in the wind saved the town.
  translations: {zh: 转变, hi: बदलाव, es: cambio, ar: تحوّل, ko: 변화}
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
- key: subsequent-adjective
  word: subsequent
  partOfSpeech: adjective
  definition: Coming after something else.
  examples:
    - |-
      Was the first class hard?
      Yes, but subsequent ones were easier.
    - Subsequent studies confirmed the result.
  translations: {zh: 随后的, hi: बाद का, es: posterior, ar: لاحق, ko: 그다음의}
- key: precede-verb
  word: precede
  partOfSpeech: verb
  definition: To come before something.
  examples:
    - |-
      Does the talk start at six?
      Yes, but a short film precedes it.
    - A drop in pressure often precedes a storm.
  translations: {zh: 先于, hi: पहले आना, es: preceder, ar: يسبق, ko: 앞서다}
- key: persist-verb
  word: persist
  partOfSpeech: verb
  definition: To continue to exist.
  examples:
    - |-
      Should I see a doctor?
      Yes, if the cough persists.
    - The custom persists in a few villages.
  translations: {zh: 持续, hi: बना रहना, es: persistir, ar: يستمر, ko: 지속되다}
- key: cease-verb
  word: cease
  partOfSpeech: verb
  definition: To stop.
  examples:
    - |-
      Is the mine still working?
      No, it ceased operating years ago.
    - The noise ceased at midnight.
  translations: {zh: 停止, hi: बंद होना, es: cesar, ar: يتوقّف, ko: 중단되다}
- key: abrupt-adjective
  word: abrupt
  partOfSpeech: adjective
  definition: Sudden and unexpected.
  examples:
    - |-
      Did you like the film?
      Yes, but the ending was abrupt.
    - Ice cores record an abrupt change in climate.
  translations: {zh: 突然的, hi: अचानक, es: brusco, ar: مفاجئ, ko: 갑작스러운}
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
- key: derive-verb
  word: derive
  partOfSpeech: verb
  definition: To get something from a source.
  examples:
    - |-
      Where does the word “salary” come from?
      It's derived from Latin.
    - Many medicines are derived from plants.
  translations: {zh: 源自, hi: प्राप्त करना, es: derivar, ar: يشتق, ko: 유래하다}
- key: disrupt-verb
  word: disrupt
  partOfSpeech: verb
  definition: To stop something from continuing normally.
  examples:
    - |-
      Why are the trains late?
      A strike has disrupted the service.
    - Dams disrupt the movement of fish.
  translations: {zh: 扰乱, hi: बाधित करना, es: perturbar, ar: يعطّل, ko: 지장을 주다}
- key: eliminate-verb
  word: eliminate
  partOfSpeech: verb
  definition: To remove something completely.
  examples:
    - |-
      How did you save so much?
      I eliminated small daily expenses.
    - The vaccine eliminated the disease from the region.
  translations: {zh: 消除, hi: समाप्त करना, es: eliminar, ar: يقضي على, ko: 제거하다}
- key: exceed-verb
  word: exceed
  partOfSpeech: verb
  definition: To be more than a limit or amount.
  examples:
    - |-
      Why must I pay for my bag?
      It exceeds the weight limit.
    - Summer temperatures often exceed forty degrees.
  translations: {zh: 超过, hi: से अधिक होना, es: superar, ar: يتجاوز, ko: 초과하다}
- key: substantial-adjective
  word: substantial
  partOfSpeech: adjective
  definition: Large in amount or importance.
  examples:
    - |-
      Did you get a raise?
      Yes, a substantial one.
    - The fire caused substantial damage.
  translations: {zh: 大量的, hi: काफ़ी बड़ा, es: considerable, ar: كبير, ko: 상당한}
- key: widespread-adjective
  word: widespread
  partOfSpeech: adjective
  definition: Found in many places or among many people.
  examples:
    - |-
      Is it only our street without power?
      No, the problem is widespread.
    - The use of iron soon became widespread.
  translations: {zh: 普遍的, hi: व्यापक, es: generalizado, ar: واسع الانتشار, ko: 널리 퍼진}
- key: simultaneous-adjective
  word: simultaneous
  partOfSpeech: adjective
  definition: Happening at the same time.
  examples:
    - |-
      Can I attend both talks?
      No, they're simultaneous.
    - There were simultaneous protests in five cities.
  translations: {zh: 同时的, hi: एक साथ होने वाला, es: simultáneo, ar: متزامن, ko: 동시의}
- key: transition-noun
  word: transition
  partOfSpeech: noun
  definition: A change from one state to another.
  examples:
    - |-
      How was your first month at college?
      The transition was hard.
    - The transition to farming took centuries.
  translations: {zh: 过渡, hi: संक्रमण, es: transición, ar: انتقال, ko: 전환}
- key: compensate-verb
  word: compensate
  partOfSpeech: verb
  definition: To balance or make up for something bad.
  examples:
    - |-
      He isn't very tall for a player.
      His speed compensates for that.
    - Large leaves compensate for the lack of light.
  translations: {zh: 弥补, hi: भरपाई करना, es: compensar, ar: يعوّض, ko: 보완하다}
- key: adequate-adjective
  word: adequate
  partOfSpeech: adjective
  definition: Enough for a purpose.
  examples:
    - |-
      Is one hour enough?
      It should be adequate.
    - Many homes lack adequate heating.
  translations: {zh: 足够的, hi: पर्याप्त, es: suficiente, ar: كافٍ, ko: 충분한}
- key: apparent-adjective
  word: apparent
  partOfSpeech: adjective
  definition: Easy to see or understand.
  examples:
    - |-
      When did you notice the problem?
      It became apparent on day two.
    - The bird left for no apparent reason.
  translations: {zh: 明显的, hi: प्रत्यक्ष, es: evidente, ar: ظاهر, ko: 명백한}
- key: arbitrary-adjective
  word: arbitrary
  partOfSpeech: adjective
  definition: Chosen without a reason.
  examples:
    - |-
      Why is the limit twelve pages?
      It's fairly arbitrary.
    - The border follows an arbitrary line.
  translations: {zh: 任意的, hi: मनमाना, es: arbitrario, ar: اعتباطي, ko: 임의의}
- key: comprehensive-adjective
  word: comprehensive
  partOfSpeech: adjective
  definition: Including everything that is needed.
  examples:
    - |-
      Which guide should I buy?
      This one is the most comprehensive.
    - They made a comprehensive survey of the coast.
  translations: {zh: 全面的, hi: सर्वांगीण, es: exhaustivo, ar: شامل, ko: 포괄적인}
- key: consistent-adjective
  word: consistent
  partOfSpeech: adjective
  definition: Always the same in quality or behavior.
  examples:
    - |-
      Why does the coach trust her?
      She's so consistent.
    - The results were consistent across all groups.
  translations: {zh: 一致的, hi: एकरूप, es: constante, ar: متّسق, ko: 일관된}
- key: crucial-adjective
  word: crucial
  partOfSpeech: adjective
  definition: Extremely important.
  examples:
    - |-
      Does the order of the steps matter?
      Yes, it's crucial.
    - Timing is crucial to a good harvest.
  translations: {zh: 关键的, hi: निर्णायक, es: crucial, ar: حاسم, ko: 결정적인}
- key: distinct-adjective
  word: distinct
  partOfSpeech: adjective
  definition: Clearly different or separate.
  examples:
    - |-
      Aren't they dialects?
      No, they're two distinct languages.
    - The island has three distinct climates.
  translations: {zh: 截然不同的, hi: भिन्न, es: distinto, ar: متمايز, ko: 뚜렷이 다른}
- key: dominant-adjective
  word: dominant
  partOfSpeech: adjective
  definition: Stronger or more common than the others.
  examples:
    - |-
      What kind of trees are these?
      Oak is dominant here.
    - Coal was the dominant fuel for a century.
  translations: {zh: 占主导的, hi: प्रमुख, es: dominante, ar: مهيمن, ko: 지배적인}
- key: explicit-adjective
  word: explicit
  partOfSpeech: adjective
  definition: Said clearly and directly.
  examples:
    - |-
      Did she really say no phones?
      Yes, she was explicit.
    - The label gives explicit instructions.
  translations: {zh: 明确的, hi: सुस्पष्ट, es: explícito, ar: صريح, ko: 명시적인}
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
- key: moderate-adjective
  word: moderate
  partOfSpeech: adjective
  definition: Neither very large nor very small.
  examples:
    - |-
      Is it a hard walk?
      No, it's moderate.
    - Moderate exercise is good for the heart.
  translations: {zh: 适度的, hi: मध्यम, es: moderado, ar: معتدل, ko: 적당한}
- key: mutual-adjective
  word: mutual
  partOfSpeech: adjective
  definition: Shared by two people or groups.
  examples:
    - |-
      How did you two meet?
      Through a mutual friend.
    - The agreement is to their mutual benefit.
  translations: {zh: 相互的, hi: पारस्परिक, es: mutuo, ar: متبادل, ko: 상호 간의}
- key: negligible-adjective
  word: negligible
  partOfSpeech: adjective
  definition: Too small to matter.
  examples:
    - |-
      Will the lamp raise my bill?
      The cost is negligible.
    - The drug had a negligible effect.
  translations: {zh: 微不足道的, hi: नगण्य, es: insignificante, ar: ضئيل, ko: 무시해도 될 정도의}
- key: permanent-adjective
  word: permanent
  partOfSpeech: adjective
  definition: Lasting for all time or a very long time.
  examples:
    - |-
      Is it just a summer job?
      No, it's permanent.
    - Loud music can cause permanent damage.
  translations: {zh: 永久的, hi: स्थायी, es: permanente, ar: دائم, ko: 영구적인}
- key: potential-adjective
  word: potential
  partOfSpeech: adjective
  definition: Possible in the future.
  examples:
    - |-
      Who are those visitors?
      Potential customers.
    - The report lists three potential dangers.
  translations: {zh: 潜在的, hi: संभावित, es: potencial, ar: محتمل, ko: 잠재적인}
- key: profound-adjective
  word: profound
  partOfSpeech: adjective
  definition: Very great or deep.
  examples:
    - |-
      Did the trip change you?
      It had a profound effect on me.
    - Printing brought profound social changes.
  translations: {zh: 深远的, hi: गहन, es: profundo, ar: عميق, ko: 심오한}
- key: prominent-adjective
  word: prominent
  partOfSpeech: adjective
  definition: Important, or easy to notice.
  examples:
    - |-
      Where should the sign go?
      Somewhere prominent.
    - She was a prominent lawyer.
  translations: {zh: 突出的, hi: प्रमुख, es: destacado, ar: بارز, ko: 두드러진}
- key: reluctant-adjective
  word: reluctant
  partOfSpeech: adjective
  definition: Not wanting to do something.
  examples:
    - |-
      Will he lend us the car?
      He seems reluctant.
    - Farmers were reluctant to try the new crop.
  translations: {zh: 不情愿的, hi: अनिच्छुक, es: reacio, ar: متردّد, ko: 꺼리는}
- key: rigid-adjective
  word: rigid
  partOfSpeech: adjective
  definition: Unable to bend or change.
  examples:
    - |-
      Can I come an hour later?
      Sorry, the schedule is rigid.
    - Plant cells have rigid walls.
  translations: {zh: 僵硬的, hi: कठोर, es: rígido, ar: صلب, ko: 경직된}
- key: sparse-adjective
  word: sparse
  partOfSpeech: adjective
  definition: Small in number and spread far apart.
  examples:
    - |-
      Was the concert busy?
      No, the audience was sparse.
    - Grass is sparse on the upper slopes.
  translations: {zh: 稀疏的, hi: विरल, es: disperso, ar: متناثر, ko: 드문드문한}
- key: unprecedented-adjective
  word: unprecedented
  partOfSpeech: adjective
  definition: Never having happened before.
  examples:
    - |-
      Has the river ever been this high?
      No, it's unprecedented.
    - The city grew at an unprecedented rate.
  translations: {zh: 前所未有的, hi: अभूतपूर्व, es: sin precedentes, ar: غير مسبوق, ko: 전례 없는}
- key: affable-adjective
  word: affable
  partOfSpeech: adjective
  definition: Friendly and easy to talk to.
  examples:
    - |-
      Is the new dean frightening?
      Not at all. He's very affable.
    - Her affable manner put the guests at ease.
  translations: {zh: 和蔼可亲的, hi: मिलनसार, es: afable, ar: ودود, ko: 상냥한}
- key: belligerent-adjective
  word: belligerent
  partOfSpeech: adjective
  definition: Eager to fight or argue.
  examples:
    - |-
      Why did they call security?
      A customer became belligerent.
    - His belligerent tone ended the talks.
  translations: {zh: 好斗的, hi: झगड़ालू, es: beligerante, ar: عدواني, ko: 호전적인}
- key: capricious-adjective
  word: capricious
  partOfSpeech: adjective
  definition: Changing suddenly and without reason.
  examples:
    - |-
      What will the boss decide?
      Who knows? She's so capricious.
    - Sailors feared the lake's capricious winds.
  translations: {zh: 反复无常的, hi: मनमौजी, es: caprichoso, ar: متقلّب, ko: 변덕스러운}
- key: diffident-adjective
  word: diffident
  partOfSpeech: adjective
  definition: Shy because of a lack of confidence.
  examples:
    - |-
      Why doesn't he share his ideas?
      He's too diffident.
    - She gave a diffident smile and sat at the back.
  translations: {zh: 缺乏自信的, hi: संकोची, es: tímido, ar: خجول, ko: 소심한}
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
- key: impetuous-adjective
  word: impetuous
  partOfSpeech: adjective
  definition: Acting quickly without thinking.
  examples:
    - |-
      He quit on the spot?
      Yes, he's impetuous.
    - She soon regretted her impetuous promise.
  translations: {zh: 鲁莽的, hi: उतावला, es: impetuoso, ar: متهوّر, ko: 성급한}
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
- key: magnanimous-adjective
  word: magnanimous
  partOfSpeech: adjective
  definition: Generous toward a rival or someone weaker.
  examples:
    - |-
      She praised the man who insulted her.
      How magnanimous!
    - The general was magnanimous in victory.
  translations: {zh: 宽宏大量的, hi: उदारहृदय, es: magnánimo, ar: شهم, ko: 도량이 넓은}
- key: meticulous-adjective
  word: meticulous
  partOfSpeech: adjective
  definition: Very careful about details.
  examples:
    - |-
      Did the auditor find any errors?
      None. Our bookkeeper is meticulous.
    - He kept meticulous notes.
  translations: {zh: 一丝不苟的, hi: अति सावधान, es: meticuloso, ar: شديد الدقة, ko: 꼼꼼한}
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
- key: pragmatic-adjective
  word: pragmatic
  partOfSpeech: adjective
  definition: Guided by what works in practice.
  examples:
    - |-
      It isn't the ideal solution.
      No, but let's be pragmatic.
    - The mayor took a pragmatic approach.
  translations: {zh: 务实的, hi: व्यावहारिक, es: pragmático, ar: عملي, ko: 실용적인}
- key: prudent-adjective
  word: prudent
  partOfSpeech: adjective
  definition: Careful to avoid risks.
  examples:
    - |-
      Should we buy insurance?
      That would be prudent.
    - A prudent traveler carries spare cash.
  translations: {zh: 审慎的, hi: विवेकी, es: prudente, ar: حصيف, ko: 신중한}
- key: sanguine-adjective
  word: sanguine
  partOfSpeech: adjective
  definition: Hopeful, especially in a difficult situation.
  examples:
    - |-
      Is she worried about the vote?
      No, she's quite sanguine.
    - Economists are less sanguine about next year.
  translations: {zh: 乐观的, hi: आशावादी, es: optimista, ar: متفائل, ko: 낙관적인}
- key: scrupulous-adjective
  word: scrupulous
  partOfSpeech: adjective
  definition: Very careful to be honest and exact.
  examples:
    - |-
      She returned the extra ten cents?
      She's scrupulous about money.
    - The judge was scrupulous in hearing both sides.
  translations: {zh: 严谨正直的, hi: कर्तव्यनिष्ठ, es: escrupuloso, ar: نزيه, ko: 양심적인}
- key: stoic-adjective
  word: stoic
  partOfSpeech: adjective
  definition: Bearing pain without complaining.
  examples:
    - |-
      Did he cry when he broke his arm?
      No, he was very stoic.
    - The villagers met the loss with stoic calm.
  translations: {zh: 坚忍的, hi: सहनशील, es: estoico, ar: صبور, ko: 의연한}
- key: tenacious-adjective
  word: tenacious
  partOfSpeech: adjective
  definition: Refusing to give up.
  examples:
    - |-
      She has applied five times.
      She's certainly tenacious.
    - A tenacious reporter uncovered the fraud.
  translations: {zh: 顽强的, hi: दृढ़, es: tenaz, ar: مثابر, ko: 끈질긴}
- key: timorous-adjective
  word: timorous
  partOfSpeech: adjective
  definition: Easily frightened.
  examples:
    - |-
      Will your cat come out?
      Not for strangers. She's timorous.
    - The timorous council postponed the decision.
  translations: {zh: 胆怯的, hi: डरपोक, es: timorato, ar: هيّاب, ko: 겁 많은}
- key: audacious-adjective
  word: audacious
  partOfSpeech: adjective
  definition: Willing to take bold risks.
  examples:
    - |-
      They plan to row across the ocean.
      What an audacious idea!
    - The audacious design shocked the judges.
  translations: {zh: 大胆的, hi: दुस्साहसी, es: audaz, ar: جريء, ko: 대담한}
- key: callous-adjective
  word: callous
  partOfSpeech: adjective
  definition: Not caring about other people's suffering.
  examples:
    - |-
      They fired him by text message.
      That's callous.
    - The owners showed a callous disregard for safety.
  translations: {zh: 冷酷的, hi: निर्दय, es: insensible, ar: قاسي القلب, ko: 냉담한}
- key: complacent-adjective
  word: complacent
  partOfSpeech: adjective
  definition: So satisfied that you stop trying.
  examples:
    - |-
      We're three goals ahead.
      Don't get complacent.
    - Years of profit made the firm complacent.
  translations: {zh: 自满的, hi: आत्मसंतुष्ट, es: autocomplaciente, ar: راضٍ عن نفسه, ko: 현실에 안주하는}
- key: credulous-adjective
  word: credulous
  partOfSpeech: adjective
  definition: Too ready to believe things.
  examples:
    - |-
      He sent money to that prince?
      I'm afraid he's very credulous.
    - The cure was sold to credulous buyers.
  translations: {zh: 轻信的, hi: भोला, es: crédulo, ar: ساذج, ko: 잘 속는}
- key: astute-adjective
  word: astute
  partOfSpeech: adjective
  definition: Quick to understand a situation and use it.
  examples:
    - |-
      She sold just before prices fell.
      That was astute.
    - An astute reader will notice the clue.
  translations: {zh: 精明的, hi: चतुर, es: astuto, ar: فطن, ko: 예리한}
- key: laconic-adjective
  word: laconic
  partOfSpeech: adjective
  definition: Using very few words.
  examples:
    - |-
      What did he say about the trip?
      Just “Fine.” He's so laconic.
    - Her laconic reply ended the interview.
  translations: {zh: 寡言的, hi: मितभाषी, es: lacónico, ar: مقتضب, ko: 말수가 적은}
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
- key: verbose-adjective
  word: verbose
  partOfSpeech: adjective
  definition: Using more words than are needed.
  examples:
    - |-
      Is ten pages too long?
      Yes, it's rather verbose.
    - The verbose contract confused everyone.
  translations: {zh: 冗长的, hi: शब्दाडंबरपूर्ण, es: prolijo, ar: مُسهب, ko: 장황한}
- key: succinct-adjective
  word: succinct
  partOfSpeech: adjective
  definition: Short and clear.
  examples:
    - |-
      How long should my answer be?
      Keep it succinct.
    - She gave a succinct summary.
  translations: {zh: 简洁的, hi: संक्षिप्त, es: sucinto, ar: موجز, ko: 간결한}
- key: eloquent-adjective
  word: eloquent
  partOfSpeech: adjective
  definition: Able to express ideas well and move people.
  examples:
    - |-
      Did you enjoy the speech?
      Yes, she was very eloquent.
    - He made an eloquent plea for peace.
  translations: {zh: 雄辩的, hi: वाक्पटु, es: elocuente, ar: بليغ, ko: 웅변의}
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
- key: equivocate-verb
  word: equivocate
  partOfSpeech: verb
  definition: To speak unclearly in order to avoid the truth.
  examples:
    - |-
      Did the minister answer?
      No, he equivocated.
    - The witness equivocated when asked about the money.
  translations: {zh: 含糊其辞, hi: गोलमोल बात करना, es: usar evasivas, ar: يراوغ, ko: 얼버무리다}
- key: candid-adjective
  word: candid
  partOfSpeech: adjective
  definition: Honest, even when the truth is unwelcome.
  examples:
    - |-
      Can I be candid?
      Please do.
    - The memoir gives a candid account of failure.
  translations: {zh: 坦率的, hi: स्पष्टवादी, es: franco, ar: صريح, ko: 솔직한}
- key: bombastic-adjective
  word: bombastic
  partOfSpeech: adjective
  definition: Sounding grand but saying little.
  examples:
    - |-
      What did you think of his speech?
      Loud and bombastic.
    - The bombastic preface promises too much.
  translations: {zh: 浮夸的, hi: आडंबरपूर्ण, es: grandilocuente, ar: طنّان, ko: 과장된}
- key: cogent-adjective
  word: cogent
  partOfSpeech: adjective
  definition: Clear and convincing.
  examples:
    - |-
      Why did you change your vote?
      Her argument was cogent.
    - He gave three cogent reasons.
  translations: {zh: 有说服力的, hi: ठोस, es: convincente, ar: مقنع, ko: 설득력 있는}
- key: digress-verb
  word: digress
  partOfSpeech: verb
  definition: To move away from the main subject.
  examples:
    - |-
      Weren't you talking about taxes?
      Sorry, I digressed.
    - The author often digresses into family history.
  translations: {zh: 离题, hi: विषय से भटकना, es: divagar, ar: يستطرد, ko: 주제에서 벗어나다}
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
- key: pedantic-adjective
  word: pedantic
  partOfSpeech: adjective
  definition: Too concerned with small rules and details.
  examples:
    - |-
      It's “whom,” not “who.”
      Don't be pedantic.
    - The pedantic review listed every misplaced comma.
  translations: {zh: 迂腐的, hi: पंडिताऊ, es: pedante, ar: متحذلق, ko: 현학적인}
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
- key: caustic-adjective
  word: caustic
  partOfSpeech: adjective
  definition: Sharply and cruelly critical.
  examples:
    - |-
      Why is the actor upset?
      He read a caustic review.
    - She was feared for her caustic wit.
  translations: {zh: 刻薄的, hi: कटु, es: mordaz, ar: لاذع, ko: 신랄한}
- key: didactic-adjective
  word: didactic
  partOfSpeech: adjective
  definition: Intended to teach, often too obviously.
  examples:
    - |-
      Did the children like the story?
      No, it was too didactic.
    - His later novels are openly didactic.
  translations: {zh: 说教的, hi: उपदेशात्मक, es: didáctico, ar: تعليمي, ko: 교훈적인}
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
- key: polemic-noun
  word: polemic
  partOfSpeech: noun
  definition: A strong written or spoken attack on an idea.
  examples:
    - |-
      Is the book balanced?
      No, it's a polemic.
    - She published a polemic against the war.
  translations: {zh: 论战文章, hi: खंडनात्मक लेख, es: diatriba, ar: مقالة هجومية, ko: 격렬한 비판}
- key: tacit-adjective
  word: tacit
  partOfSpeech: adjective
  definition: Understood without being said.
  examples:
    - |-
      Did he give permission?
      We had his tacit approval.
    - There was a tacit agreement to avoid politics.
  translations: {zh: 心照不宣的, hi: मौन, es: tácito, ar: ضمني, ko: 암묵적인}
- key: allude-verb
  word: allude
  partOfSpeech: verb
  definition: To mention something indirectly.
  examples:
    - |-
      Did she name the company?
      No, she only alluded to it.
    - The title alludes to an old song.
  translations: {zh: 暗指, hi: इशारा करना, es: aludir, ar: يلمّح إلى, ko: 넌지시 언급하다}
- key: convoluted-adjective
  word: convoluted
  partOfSpeech: adjective
  definition: Complicated and hard to follow.
  examples:
    - |-
      Did you understand the plot?
      No, it was too convoluted.
    - The rules are long and convoluted.
  translations: {zh: 盘根错节的, hi: उलझा हुआ, es: enrevesado, ar: ملتوٍ, ko: 난해한}
- key: platitude-noun
  word: platitude
  partOfSpeech: noun
  definition: A statement that is too familiar to be useful.
  examples:
    - |-
      He told me to follow my heart.
      What a platitude!
    - The speech offered platitudes instead of plans.
  translations: {zh: 陈词滥调, hi: घिसी-पिटी बात, es: lugar común, ar: عبارة مستهلكة, ko: 상투적인 말}
- key: effusive-adjective
  word: effusive
  partOfSpeech: adjective
  definition: Showing a great deal of praise or feeling.
  examples:
    - |-
      Did she like the gift?
      Her thanks were effusive.
    - The host gave us an effusive welcome.
  translations: {zh: 热情洋溢的, hi: भावविभोर, es: efusivo, ar: فيّاض المشاعر, ko: 감정이 넘치는}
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
- key: extol-verb
  word: extol
  partOfSpeech: verb
  definition: To praise with great enthusiasm.
  examples:
    - |-
      Does he still cycle?
      Yes, and he extols its benefits daily.
    - The brochure extols the mountain air.
  translations: {zh: 颂扬, hi: गुणगान करना, es: ensalzar, ar: يمجّد, ko: 극찬하다}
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
- key: accolade-noun
  word: accolade
  partOfSpeech: noun
  definition: An award or an expression of praise.
  examples:
    - |-
      She won another prize?
      Yes, the highest accolade in her field.
    - The film received many accolades.
  translations: {zh: 荣誉, hi: सम्मान, es: galardón, ar: تكريم, ko: 영예}
- key: approbation-noun
  word: approbation
  partOfSpeech: noun
  definition: Approval.
  examples:
    - |-
      Why does he work so hard?
      He wants his father's approbation.
    - The plan met with general approbation.
  translations: {zh: 赞许, hi: अनुमोदन, es: aprobación, ar: استحسان, ko: 승인}
- key: exemplary-adjective
  word: exemplary
  partOfSpeech: adjective
  definition: Good enough to be a model for others.
  examples:
    - |-
      How has she behaved?
      Her conduct has been exemplary.
    - The airline has an exemplary safety record.
  translations: {zh: 堪称典范的, hi: अनुकरणीय, es: ejemplar, ar: مثالي, ko: 모범적인}
- key: censure-verb
  word: censure
  partOfSpeech: verb
  definition: To criticize formally and severely.
  examples:
    - |-
      Was the senator punished?
      He was censured, but he kept his seat.
    - The board censured two doctors.
  translations: {zh: 谴责, hi: निंदा करना, es: censurar, ar: يوجّه اللوم, ko: 견책하다}
- key: castigate-verb
  word: castigate
  partOfSpeech: verb
  definition: To criticize or punish harshly.
  examples:
    - |-
      Was the coach angry?
      She castigated the whole team.
    - The report castigates the bank's directors.
  translations: {zh: 严厉斥责, hi: फटकारना, es: fustigar, ar: يوبّخ بشدة, ko: 혹평하다}
- key: disparage-verb
  word: disparage
  partOfSpeech: verb
  definition: To speak of something as having little value.
  examples:
    - |-
      It's only a school play.
      Don't disparage their work.
    - He disparaged his rivals at every chance.
  translations: {zh: 贬低, hi: नीचा दिखाना, es: menospreciar, ar: يستخف بـ, ko: 폄하하다}
- key: deride-verb
  word: deride
  partOfSpeech: verb
  definition: To laugh at something with contempt.
  examples:
    - |-
      Was the invention popular at first?
      No, people derided it.
    - Critics derided the tower as ugly.
  translations: {zh: 嘲笑, hi: खिल्ली उड़ाना, es: ridiculizar, ar: يسخر من, ko: 조롱하다}
- key: admonish-verb
  word: admonish
  partOfSpeech: verb
  definition: To warn or correct someone firmly.
  examples:
    - |-
      What did the librarian say?
      She admonished us for talking.
    - The judge admonished the lawyer.
  translations: {zh: 告诫, hi: चेतावनी देना, es: amonestar, ar: يؤنّب, ko: 훈계하다}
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
- key: exonerate-verb
  word: exonerate
  partOfSpeech: verb
  definition: To show that someone is not guilty.
  examples:
    - |-
      Is he still in prison?
      No, new evidence exonerated him.
    - The inquiry exonerated the pilot.
  translations: {zh: 证明无罪, hi: दोषमुक्त करना, es: exonerar, ar: يبرّئ, ko: 무죄를 밝히다}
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
- key: condone-verb
  word: condone
  partOfSpeech: verb
  definition: To accept behavior that is wrong.
  examples:
    - |-
      Everybody copies a little.
      I can't condone that.
    - The school does not condone bullying.
  translations: {zh: 纵容, hi: अनदेखा करना, es: consentir, ar: يتغاضى عن, ko: 묵인하다}
- key: culpable-adjective
  word: culpable
  partOfSpeech: adjective
  definition: Deserving blame.
  examples:
    - |-
      Was it the driver's fault?
      The company is equally culpable.
    - The court found both sides culpable.
  translations: {zh: 应受责备的, hi: दोषी, es: culpable, ar: مذنب, ko: 과실이 있는}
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
- key: egregious-adjective
  word: egregious
  partOfSpeech: adjective
  definition: Extremely and obviously bad.
  examples:
    - |-
      They spelled the author's name wrong.
      What an egregious error!
    - It was an egregious abuse of power.
  translations: {zh: 极其恶劣的, hi: घोर, es: flagrante, ar: فادح, ko: 지독한}
- key: disdain-noun
  word: disdain
  partOfSpeech: noun
  definition: The feeling that something does not deserve respect.
  examples:
    - |-
      Does he watch television?
      No, he speaks of it with disdain.
    - She showed disdain for fashion.
  translations: {zh: 鄙视, hi: तिरस्कार, es: desdén, ar: ازدراء, ko: 경멸}
- key: deference-noun
  word: deference
  partOfSpeech: noun
  definition: Polite respect for another person's wishes.
  examples:
    - |-
      Why was the music turned off?
      In deference to the neighbors.
    - They treated the old judge with deference.
  translations: {zh: 敬重, hi: आदर, es: deferencia, ar: إجلال, ko: 경의}
- key: eulogy-noun
  word: eulogy
  partOfSpeech: noun
  definition: A speech that praises someone who has died.
  examples:
    - |-
      Who spoke at the funeral?
      His daughter gave the eulogy.
    - The eulogy made people laugh and cry.
  translations: {zh: 悼词, hi: श्रद्धांजलि भाषण, es: elogio fúnebre, ar: تأبين, ko: 추도사}
- key: notorious-adjective
  word: notorious
  partOfSpeech: adjective
  definition: Famous for something bad.
  examples:
    - |-
      Shall we take the coast road?
      No, it's notorious for accidents.
    - The prison was notorious for its cold.
  translations: {zh: 臭名昭著的, hi: कुख्यात, es: de mala fama, ar: سيئ السمعة, ko: 악명 높은}
- key: decry-verb
  word: decry
  partOfSpeech: verb
  definition: To say publicly that something is wrong.
  examples:
    - |-
      What do teachers think of the cuts?
      They've decried them.
    - Writers decried the loss of the library.
  translations: {zh: 公开反对, hi: भर्त्सना करना, es: condenar, ar: يندّد بـ, ko: 규탄하다}
- key: adulation-noun
  word: adulation
  partOfSpeech: noun
  definition: Praise and admiration that go too far.
  examples:
    - |-
      Does the singer enjoy fame?
      She's tired of the adulation.
    - Constant adulation spoiled the young star.
  translations: {zh: 吹捧, hi: अति प्रशंसा, es: adulación, ar: إطراء مفرط, ko: 과찬}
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
- key: specious-adjective
  word: specious
  partOfSpeech: adjective
  definition: Seeming right but really wrong.
  examples:
    - |-
      His argument sounded good.
      Yes, but it's specious.
    - The ad rests on a specious comparison.
  translations: {zh: 似是而非的, hi: ऊपर से सही लगने वाला, es: engañoso, ar: خادع المظهر, ko: 허울만 그럴듯한}
- key: spurious-adjective
  word: spurious
  partOfSpeech: adjective
  definition: False, although it claims to be real.
  examples:
    - |-
      Did Lincoln really say that?
      No, the quotation is spurious.
    - The link between the two proved spurious.
  translations: {zh: 虚假的, hi: नकली, es: espurio, ar: زائف, ko: 거짓된}
- key: corroborate-verb
  word: corroborate
  partOfSpeech: verb
  definition: To support a statement with further evidence.
  examples:
    - |-
      Can anyone corroborate your story?
      Yes, my neighbor saw it too.
    - The letters corroborate her account.
  translations: {zh: 证实, hi: पुष्टि करना, es: corroborar, ar: يؤيّد بالدليل, ko: 확증하다}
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
- key: mendacious-adjective
  word: mendacious
  partOfSpeech: adjective
  definition: Telling lies.
  examples:
    - |-
      Was the report just careless?
      No, it was mendacious.
    - The mendacious official was finally exposed.
  translations: {zh: 撒谎的, hi: झूठा, es: mendaz, ar: كاذب, ko: 거짓말하는}
- key: duplicity-noun
  word: duplicity
  partOfSpeech: noun
  definition: Dishonest behavior that hides your real aims.
  examples:
    - |-
      He promised the job to both of us.
      Such duplicity!
    - The letters revealed the envoy's duplicity.
  translations: {zh: 两面派行为, hi: कपट, es: doblez, ar: ازدواجية, ko: 이중성}
- key: dissemble-verb
  word: dissemble
  partOfSpeech: verb
  definition: To hide your true feelings or plans.
  examples:
    - |-
      Could you tell that she was angry?
      Yes, she's bad at dissembling.
    - A spy must learn to dissemble.
  translations: {zh: 掩饰, hi: भाव छिपाना, es: disimular, ar: يخفي حقيقته, ko: 본심을 숨기다}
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
- key: apocryphal-adjective
  word: apocryphal
  partOfSpeech: adjective
  definition: Well known but probably untrue.
  examples:
    - |-
      Did an apple really hit Newton's head?
      That part is probably apocryphal.
    - Many apocryphal tales surround the king.
  translations: {zh: 真实性可疑的, hi: अप्रामाणिक, es: apócrifo, ar: مشكوك في صحته, ko: 출처가 의심스러운}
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
- key: debunk-verb
  word: debunk
  partOfSpeech: verb
  definition: To show that a belief is false.
  examples:
    - |-
      Do we use only a tenth of our brains?
      No, that was debunked long ago.
    - The book debunks several myths about diet.
  translations: {zh: 揭穿, hi: पोल खोलना, es: desmentir, ar: يفنّد, ko: 틀렸음을 밝히다}
- key: belie-verb
  word: belie
  partOfSpeech: verb
  definition: To give a false impression of something.
  examples:
    - |-
      She looks so calm.
      Her face belies her nerves.
    - The plain cover belies an exciting story.
  translations: {zh: 掩盖, hi: झुठलाना, es: ocultar, ar: يعطي انطباعًا مخالفًا, ko: 실제와 다르게 보이게 하다}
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
- key: clandestine-adjective
  word: clandestine
  partOfSpeech: adjective
  definition: Done in secret.
  examples:
    - |-
      How did they print the paper?
      On a clandestine press.
    - The rivals held clandestine meetings.
  translations: {zh: 秘密的, hi: गुप्त, es: clandestino, ar: سرّي, ko: 은밀한}
- key: conjecture-noun
  word: conjecture
  partOfSpeech: noun
  definition: An opinion that is formed without enough facts.
  examples:
    - |-
      Do we know why the city fell?
      No, it's all conjecture.
    - Her conjecture was proved years later.
  translations: {zh: 猜测, hi: अटकल, es: conjetura, ar: تخمين, ko: 추측}
- key: dubious-adjective
  word: dubious
  partOfSpeech: adjective
  definition: Probably not true, good or honest.
  examples:
    - |-
      They guarantee a perfect score.
      That sounds dubious.
    - The painting is of dubious origin.
  translations: {zh: 可疑的, hi: संदिग्ध, es: dudoso, ar: مريب, ko: 미심쩍은}
- key: incontrovertible-adjective
  word: incontrovertible
  partOfSpeech: adjective
  definition: Impossible to deny.
  examples:
    - |-
      Could the video be wrong?
      No, the evidence is incontrovertible.
    - They had incontrovertible proof of the debt.
  translations: {zh: 无可辩驳的, hi: अकाट्य, es: incontrovertible, ar: لا جدال فيه, ko: 반박할 수 없는}
- key: obfuscate-verb
  word: obfuscate
  partOfSpeech: verb
  definition: To make something unclear on purpose.
  examples:
    - |-
      Why is the bill so complicated?
      To obfuscate the real price.
    - Jargon can obfuscate a simple point.
  translations: {zh: 故意混淆, hi: उलझाना, es: ofuscar, ar: يعمّي, ko: 일부러 모호하게 하다}
- key: probity-noun
  word: probity
  partOfSpeech: noun
  definition: Complete honesty.
  examples:
    - |-
      Why was she made treasurer?
      Her probity is beyond doubt.
    - The judge was known for his probity.
  translations: {zh: 正直, hi: सत्यनिष्ठा, es: probidad, ar: استقامة, ko: 청렴}
- key: charlatan-noun
  word: charlatan
  partOfSpeech: noun
  definition: A person who pretends to have special knowledge.
  examples:
    - |-
      Is he a real doctor?
      No, he's a charlatan.
    - Charlatans sold colored water as medicine.
  translations: {zh: 江湖骗子, hi: ढोंगी, es: charlatán, ar: دجّال, ko: 돌팔이}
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
- key: manifest-adjective
  word: manifest
  partOfSpeech: adjective
  definition: Clear for anyone to see.
  examples:
    - |-
      Was she pleased?
      Her relief was manifest.
    - The policy was a manifest failure.
  translations: {zh: 显而易见的, hi: प्रकट, es: manifiesto, ar: بيّن, ko: 분명한}
- key: surmise-verb
  word: surmise
  partOfSpeech: verb
  definition: To guess from the little that you know.
  examples:
    - |-
      How did you know that I'd been running?
      I surmised it from your red face.
    - Scholars surmise that the poem is unfinished.
  translations: {zh: 推测, hi: अंदाज़ा लगाना, es: suponer, ar: يخمّن, ko: 짐작하다}
- key: abate-verb
  word: abate
  partOfSpeech: verb
  definition: To become less strong.
  examples:
    - |-
      Can we sail today?
      Not until the wind abates.
    - Public anger slowly abated.
  translations: {zh: 减弱, hi: थमना, es: amainar, ar: يخفّ, ko: 누그러지다}
- key: ameliorate-verb
  word: ameliorate
  partOfSpeech: verb
  definition: To make a bad situation better.
  examples:
    - |-
      Will the fund end poverty?
      No, but it may ameliorate it.
    - New laws ameliorated conditions in the mines.
  translations: {zh: 改善, hi: सुधारना, es: mejorar, ar: يُصلح, ko: 개선하다}
- key: assuage-verb
  word: assuage
  partOfSpeech: verb
  definition: To make an unpleasant feeling weaker.
  examples:
    - |-
      Why did he send flowers?
      To assuage his guilt.
    - Nothing could assuage her grief.
  translations: {zh: 缓和, hi: शांत करना, es: aliviar, ar: يهدّئ, ko: 달래다}
- key: augment-verb
  word: augment
  partOfSpeech: verb
  definition: To increase by adding something.
  examples:
    - |-
      Why do you tutor on weekends?
      To augment my income.
    - Wells augment the city's water supply.
  translations: {zh: 增加, hi: बढ़ाना, es: aumentar, ar: يزيد, ko: 늘리다}
- key: bolster-verb
  word: bolster
  partOfSpeech: verb
  definition: To support or strengthen.
  examples:
    - |-
      Why add another example?
      It bolsters your case.
    - The win bolstered the team's confidence.
  translations: {zh: 加强, hi: मज़बूत करना, es: reforzar, ar: يدعم, ko: 북돋우다}
- key: burgeon-verb
  word: burgeon
  partOfSpeech: verb
  definition: To grow quickly.
  examples:
    - |-
      Is the town still small?
      No, it has burgeoned.
    - Trade burgeoned after the canal opened.
  translations: {zh: 迅速发展, hi: तेज़ी से बढ़ना, es: crecer rápidamente, ar: يتنامى, ko: 급성장하다}
- key: curtail-verb
  word: curtail
  partOfSpeech: verb
  definition: To cut short or limit.
  examples:
    - |-
      You're back early.
      Rain curtailed our trip.
    - The law curtails the king's powers.
  translations: {zh: 缩减, hi: कटौती करना, es: restringir, ar: يقلّص, ko: 축소하다}
- key: enervate-verb
  word: enervate
  partOfSpeech: verb
  definition: To take away someone's energy.
  examples:
    - |-
      Why is nobody working?
      This heat enervates us.
    - The long illness had enervated him.
  translations: {zh: 使衰弱, hi: शक्तिहीन करना, es: debilitar, ar: يوهن, ko: 기력을 빼앗다}
- key: exacerbate-verb
  word: exacerbate
  partOfSpeech: verb
  definition: To make a problem worse.
  examples:
    - |-
      Should I scratch it?
      No, you'll only exacerbate the itch.
    - The drought exacerbated the food shortage.
  translations: {zh: 使恶化, hi: और बिगाड़ना, es: agravar, ar: يفاقم, ko: 악화시키다}
- key: foment-verb
  word: foment
  partOfSpeech: verb
  definition: To stir up trouble.
  examples:
    - |-
      Why was the writer exiled?
      He was accused of fomenting rebellion.
    - Rumors fomented unrest in the ports.
  translations: {zh: 煽动, hi: भड़काना, es: instigar, ar: يحرّض على, ko: 조장하다}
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
- key: mitigate-verb
  word: mitigate
  partOfSpeech: verb
  definition: To make something less harmful.
  examples:
    - |-
      Can we stop the floods?
      No, but we can mitigate the damage.
    - Shade trees mitigate summer heat.
  translations: {zh: 减轻, hi: असर घटाना, es: mitigar, ar: يحدّ من, ko: 경감하다}
- key: mollify-verb
  word: mollify
  partOfSpeech: verb
  definition: To make someone less angry.
  examples:
    - |-
      Is the customer still shouting?
      No, a refund mollified him.
    - The apology failed to mollify her.
  translations: {zh: 安抚, hi: मनाना, es: apaciguar, ar: يسترضي, ko: 진정시키다}
- key: proliferate-verb
  word: proliferate
  partOfSpeech: verb
  definition: To increase quickly in number.
  examples:
    - |-
      There's another coffee shop!
      They're proliferating.
    - Algae proliferate in warm water.
  translations: {zh: 激增, hi: तेज़ी से फैलना, es: proliferar, ar: ينتشر بسرعة, ko: 급증하다}
- key: quell-verb
  word: quell
  partOfSpeech: verb
  definition: To put an end to disorder or fear.
  examples:
    - |-
      Why did the bank make a statement?
      To quell the rumors.
    - Troops were sent to quell the riot.
  translations: {zh: 平息, hi: दमन करना, es: sofocar, ar: يخمد, ko: 진압하다}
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
- key: stymie-verb
  word: stymie
  partOfSpeech: verb
  definition: To stop someone from making progress.
  examples:
    - |-
      Why is the project late?
      A lack of parts has stymied us.
    - The code stymied experts for years.
  translations: {zh: 使受阻, hi: अटका देना, es: bloquear, ar: يُحبط, ko: 좌절시키다}
- key: supplant-verb
  word: supplant
  partOfSpeech: verb
  definition: To take the place of something.
  examples:
    - |-
      Does anyone still send faxes?
      Email has mostly supplanted them.
    - Steam supplanted sail.
  translations: {zh: 取代, hi: स्थान ले लेना, es: reemplazar, ar: يحلّ محل, ko: 대체하다}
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
- key: eradicate-verb
  word: eradicate
  partOfSpeech: verb
  definition: To destroy something completely.
  examples:
    - |-
      Does smallpox still occur?
      No, it has been eradicated.
    - Rats were eradicated from the island.
  translations: {zh: 根除, hi: उन्मूलन करना, es: erradicar, ar: يستأصل, ko: 근절하다}
- key: engender-verb
  word: engender
  partOfSpeech: verb
  definition: To cause a feeling or situation.
  examples:
    - |-
      Why publish everyone's salary?
      Openness engenders trust.
    - The decision engendered much debate.
  translations: {zh: 引起, hi: जन्म देना, es: engendrar, ar: يُحدث, ko: 낳다}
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
- key: preclude-verb
  word: preclude
  partOfSpeech: verb
  definition: To make something impossible.
  examples:
    - |-
      Can I enter both contests?
      No, the rules preclude it.
    - Her injury precluded any further climbing.
  translations: {zh: 排除, hi: असंभव बनाना, es: impedir, ar: يحول دون, ko: 불가능하게 하다}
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
- key: dogmatic-adjective
  word: dogmatic
  partOfSpeech: adjective
  definition: Certain that you are right and unwilling to discuss it.
  examples:
    - |-
      Can you reason with him?
      No, he's too dogmatic.
    - Good scientists avoid dogmatic claims.
  translations: {zh: 教条的, hi: हठधर्मी, es: dogmático, ar: متعصّب لرأيه, ko: 독단적인}
- key: esoteric-adjective
  word: esoteric
  partOfSpeech: adjective
  definition: Understood by only a few people.
  examples:
    - |-
      What's his book about?
      Some esoteric branch of logic.
    - The lecture was too esoteric for beginners.
  translations: {zh: 深奥的, hi: गूढ़, es: esotérico, ar: مقصور على الخاصة, ko: 소수만 아는}
- key: erudite-adjective
  word: erudite
  partOfSpeech: adjective
  definition: Having great knowledge from study.
  examples:
    - |-
      She quoted three Greek poets.
      She's remarkably erudite.
    - The notes are erudite but readable.
  translations: {zh: 博学的, hi: विद्वान, es: erudito, ar: واسع المعرفة, ko: 박식한}
- key: paradigm-noun
  word: paradigm
  partOfSpeech: noun
  definition: A model or general way of thinking.
  examples:
    - |-
      Was the discovery so important?
      It created a new paradigm.
    - The old paradigm could not explain the data.
  translations: {zh: 范式, hi: प्रतिमान, es: paradigma, ar: نموذج فكري, ko: 패러다임}
- key: anomaly-noun
  word: anomaly
  partOfSpeech: noun
  definition: Something that differs from what is expected.
  examples:
    - |-
      Why is this one reading so high?
      It's an anomaly. Let's test again.
    - Snow in June is an anomaly here.
  translations: {zh: 异常, hi: विसंगति, es: anomalía, ar: شذوذ, ko: 이례}
- key: paradox-noun
  word: paradox
  partOfSpeech: noun
  definition: Something that seems impossible because it has two opposite sides.
  examples:
    - |-
      More choice makes me less happy.
      That's a well-known paradox.
    - It is a paradox that wider roads can slow traffic.
  translations: {zh: 悖论, hi: विरोधाभास, es: paradoja, ar: مفارقة, ko: 역설}
- key: tenet-noun
  word: tenet
  partOfSpeech: noun
  definition: One of the main beliefs of a theory or group.
  examples:
    - |-
      Why won't they fight?
      Peace is a central tenet of their faith.
    - Free speech is a basic tenet of democracy.
  translations: {zh: 信条, hi: मूल सिद्धांत, es: principio, ar: مبدأ, ko: 신조}
- key: espouse-verb
  word: espouse
  partOfSpeech: verb
  definition: To give your support to a belief.
  examples:
    - |-
      Was she always an environmentalist?
      She has espoused the cause for years.
    - The party espouses free trade.
  translations: {zh: 拥护, hi: समर्थन करना, es: propugnar, ar: يتبنّى, ko: 신봉하다}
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
- key: dichotomy-noun
  word: dichotomy
  partOfSpeech: noun
  definition: A division into two opposite things.
  examples:
    - |-
      Is it art or science?
      That's a false dichotomy.
    - The novel explores the dichotomy of city and country.
  translations: {zh: 二分法, hi: द्विभाजन, es: dicotomía, ar: ثنائية, ko: 이분법}
- key: nuance-noun
  word: nuance
  partOfSpeech: noun
  definition: A very small difference in meaning or feeling.
  examples:
    - |-
      Don't these words mean the same?
      Almost, but there's a nuance.
    - The translation loses some nuances.
  translations: {zh: 细微差别, hi: सूक्ष्म भेद, es: matiz, ar: فارق دقيق, ko: 뉘앙스}
- key: eclectic-adjective
  word: eclectic
  partOfSpeech: adjective
  definition: Taken from many different sources.
  examples:
    - |-
      You have both opera and rap here.
      My taste is eclectic.
    - The house is an eclectic mix of styles.
  translations: {zh: 兼收并蓄的, hi: विविध स्रोतों वाला, es: ecléctico, ar: انتقائي, ko: 절충적인}
- key: parochial-adjective
  word: parochial
  partOfSpeech: adjective
  definition: Interested only in local or narrow matters.
  examples:
    - |-
      Why don't you read the town paper?
      It's too parochial.
    - Travel cured him of his parochial outlook.
  translations: {zh: 狭隘的, hi: संकीर्ण, es: provinciano, ar: ضيّق الأفق, ko: 편협한}
- key: partisan-adjective
  word: partisan
  partOfSpeech: adjective
  definition: Strongly favoring one side.
  examples:
    - |-
      Is that news site fair?
      No, it's openly partisan.
    - The debate grew bitterly partisan.
  translations: {zh: 偏袒的, hi: पक्षपाती, es: partidista, ar: متحزّب, ko: 당파적인}
- key: disinterested-adjective
  word: disinterested
  partOfSpeech: adjective
  definition: Fair because you have nothing to gain.
  examples:
    - |-
      Why ask an outsider?
      We need disinterested advice.
    - A referee must be disinterested.
  translations: {zh: 公正无私的, hi: निष्पक्ष, es: imparcial, ar: غير منحاز, ko: 사심 없는}
- key: prescient-adjective
  word: prescient
  partOfSpeech: adjective
  definition: Knowing what will happen before it does.
  examples:
    - |-
      She predicted the crash years ago.
      How prescient!
    - His warning now seems prescient.
  translations: {zh: 有先见之明的, hi: दूरदर्शी, es: clarividente, ar: بعيد النظر, ko: 선견지명이 있는}
- key: quixotic-adjective
  word: quixotic
  partOfSpeech: adjective
  definition: Full of noble but impractical hopes.
  examples:
    - |-
      He wants to end all traffic noise.
      That's a quixotic goal.
    - She began a quixotic campaign for mayor.
  translations: {zh: 不切实际的, hi: अव्यावहारिक आदर्शवादी, es: quijotesco, ar: مثالي حالم, ko: 돈키호테식의}
- key: seminal-adjective
  word: seminal
  partOfSpeech: adjective
  definition: Strongly influencing later work.
  examples:
    - |-
      Why must we read this old paper?
      It's the seminal study in the field.
    - He played on a seminal jazz album.
  translations: {zh: 开创性的, hi: युगांतरकारी, es: muy influyente, ar: رائد, ko: 중대한 영향을 미친}
- key: derivative-adjective
  word: derivative
  partOfSpeech: adjective
  definition: Copied from others and not original.
  examples:
    - |-
      Did you like the new band?
      They're a bit derivative.
    - His early poems are derivative.
  translations: {zh: 缺乏独创性的, hi: अमौलिक, es: poco original, ar: مقلَّد, ko: 독창성 없는}
- key: anachronism-noun
  word: anachronism
  partOfSpeech: noun
  definition: Something that is placed in the wrong period.
  examples:
    - |-
      The Roman soldier is wearing a watch!
      What an anachronism.
    - The law is now an anachronism.
  translations: {zh: 时代错误, hi: कालदोष, es: anacronismo, ar: مفارقة تاريخية, ko: 시대착오}
- key: ambivalent-adjective
  word: ambivalent
  partOfSpeech: adjective
  definition: Having two opposite feelings at once.
  examples:
    - |-
      Are you glad to be moving?
      I'm ambivalent.
    - Voters are ambivalent about the reform.
  translations: {zh: 心情矛盾的, hi: दुविधाग्रस्त, es: ambivalente, ar: متضارب المشاعر, ko: 양가적인}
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
- key: dearth-noun
  word: dearth
  partOfSpeech: noun
  definition: A lack of something.
  examples:
    - |-
      Why is the topic so hard to research?
      There's a dearth of records.
    - The region has a dearth of doctors.
  translations: {zh: 匮乏, hi: अभाव, es: escasez, ar: ندرة, ko: 결핍}
- key: paucity-noun
  word: paucity
  partOfSpeech: noun
  definition: Too small an amount.
  examples:
    - |-
      Why was the case dropped?
      Because of the paucity of evidence.
    - Visitors notice the paucity of trees.
  translations: {zh: 少量, hi: अल्पता, es: insuficiencia, ar: قلّة, ko: 소량}
- key: plethora-noun
  word: plethora
  partOfSpeech: noun
  definition: More of something than is needed.
  examples:
    - |-
      Can't you choose a shampoo?
      There's such a plethora of them.
    - The site offers a plethora of advice.
  translations: {zh: 过多, hi: भरमार, es: plétora, ar: كثرة مفرطة, ko: 과다}
- key: surfeit-noun
  word: surfeit
  partOfSpeech: noun
  definition: So much of something that it is unpleasant.
  examples:
    - |-
      More cake?
      No, I've had a surfeit.
    - The film suffers from a surfeit of characters.
  translations: {zh: 过量, hi: अतिरेक, es: exceso, ar: تخمة, ko: 과잉}
- key: copious-adjective
  word: copious
  partOfSpeech: adjective
  definition: Large in amount.
  examples:
    - |-
      Did you follow the lecture?
      Yes, I took copious notes.
    - The tree produces copious seeds.
  translations: {zh: 大量的, hi: विपुल, es: copioso, ar: غزير, ko: 방대한}
- key: meager-adjective
  word: meager
  partOfSpeech: adjective
  definition: Too small in amount.
  examples:
    - |-
      Can you live on that grant?
      Barely. It's meager.
    - They shared a meager meal.
  translations: {zh: 微薄的, hi: अत्यल्प, es: exiguo, ar: زهيد, ko: 빈약한}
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
- key: parsimonious-adjective
  word: parsimonious
  partOfSpeech: adjective
  definition: Extremely unwilling to spend.
  examples:
    - |-
      Won't the owner heat the office?
      No, he's too parsimonious.
    - The parsimonious council closed the pool.
  translations: {zh: 吝啬的, hi: कंजूस, es: tacaño, ar: بخيل, ko: 인색한}
- key: prodigal-adjective
  word: prodigal
  partOfSpeech: adjective
  definition: Spending or using things wastefully.
  examples:
    - |-
      Where did the fortune go?
      A prodigal grandson spent it.
    - We have been prodigal with water.
  translations: {zh: 挥霍的, hi: फ़िज़ूलख़र्च, es: pródigo, ar: مسرف, ko: 낭비하는}
- key: munificent-adjective
  word: munificent
  partOfSpeech: adjective
  definition: Extremely generous.
  examples:
    - |-
      Who paid for the library?
      One munificent donor.
    - The museum received a munificent gift.
  translations: {zh: 慷慨的, hi: दानशील, es: munífico, ar: سخي, ko: 아낌없이 주는}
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
- key: austere-adjective
  word: austere
  partOfSpeech: adjective
  definition: Plain, with no comfort or decoration.
  examples:
    - |-
      Is the monastery comfortable?
      No, the rooms are austere.
    - She favors an austere style.
  translations: {zh: 简朴的, hi: सादा, es: austero, ar: متقشّف, ko: 꾸밈없는}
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
- key: avarice-noun
  word: avarice
  partOfSpeech: noun
  definition: Extreme desire for money.
  examples:
    - |-
      He was already rich. Why steal?
      Pure avarice.
    - The play is a warning against avarice.
  translations: {zh: 贪婪, hi: लोभ, es: avaricia, ar: جشع, ko: 탐욕}
- key: squander-verb
  word: squander
  partOfSpeech: verb
  definition: To waste something valuable.
  examples:
    - |-
      Did they win?
      No, they squandered their lead.
    - He squandered his savings on lottery tickets.
  translations: {zh: 浪费, hi: गँवाना, es: despilfarrar, ar: يبدّد, ko: 탕진하다}
- key: ascetic-adjective
  word: ascetic
  partOfSpeech: adjective
  definition: Living without pleasures, by choice.
  examples:
    - |-
      She owns one bowl and one coat?
      Yes, she leads an ascetic life.
    - The monks follow an ascetic routine.
  translations: {zh: 苦行的, hi: तपस्वी, es: ascético, ar: زاهد, ko: 고행의}
- key: superfluous-adjective
  word: superfluous
  partOfSpeech: adjective
  definition: More than is needed.
  examples:
    - |-
      Should I add another chart?
      No, it would be superfluous.
    - Cut every superfluous word.
  translations: {zh: 多余的, hi: फ़ालतू, es: superfluo, ar: زائد عن الحاجة, ko: 불필요한}
- key: ubiquitous-adjective
  word: ubiquitous
  partOfSpeech: adjective
  definition: Found everywhere.
  examples:
    - |-
      Will I find a noodle shop?
      Easily. They're ubiquitous.
    - Plastic has become ubiquitous.
  translations: {zh: 无处不在的, hi: सर्वव्यापी, es: ubicuo, ar: موجود في كل مكان, ko: 어디에나 있는}
- key: prolific-adjective
  word: prolific
  partOfSpeech: adjective
  definition: Producing a great deal.
  examples:
    - |-
      She has written sixty novels.
      That's prolific!
    - He was the club's most prolific scorer.
  translations: {zh: 多产的, hi: बहुसर्जक, es: prolífico, ar: غزير الإنتاج, ko: 다작의}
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
- key: bereft-adjective
  word: bereft
  partOfSpeech: adjective
  definition: Completely without something.
  examples:
    - |-
      What did the committee suggest?
      Nothing. It's bereft of ideas.
    - The hills are bereft of trees.
  translations: {zh: 丧失的, hi: वंचित, es: desprovisto, ar: محروم, ko: 상실한}
- key: modicum-noun
  word: modicum
  partOfSpeech: noun
  definition: A small amount.
  examples:
    - |-
      Is the recipe hard?
      It takes only a modicum of skill.
    - He showed a modicum of respect.
  translations: {zh: 一点点, hi: थोड़ी मात्रा, es: mínimo, ar: قدر يسير, ko: 약간}
- key: insatiable-adjective
  word: insatiable
  partOfSpeech: adjective
  definition: Impossible to satisfy.
  examples:
    - |-
      She's reading again?
      Her curiosity is insatiable.
    - The city has an insatiable need for power.
  translations: {zh: 无法满足的, hi: अतृप्त, es: insaciable, ar: لا يشبع, ko: 만족할 줄 모르는}
- key: exorbitant-adjective
  word: exorbitant
  partOfSpeech: adjective
  definition: Much higher than is reasonable.
  examples:
    - |-
      Twelve dollars for water?
      That's exorbitant.
    - Lenders charged exorbitant interest.
  translations: {zh: （价格）过高的, hi: बेहिसाब, es: exorbitante, ar: باهظ, ko: 터무니없이 비싼}
- key: ephemeral-adjective
  word: ephemeral
  partOfSpeech: adjective
  definition: Lasting a very short time.
  examples:
    - |-
      The blossoms have gone already.
      They're so ephemeral.
    - Online fame is often ephemeral.
  translations: {zh: 短暂的, hi: क्षणभंगुर, es: efímero, ar: سريع الزوال, ko: 덧없는}
- key: perennial-adjective
  word: perennial
  partOfSpeech: adjective
  definition: Always existing or returning.
  examples:
    - |-
      Parking is bad again.
      It's a perennial problem.
    - The story is a perennial favorite.
  translations: {zh: 长期存在的, hi: चिरस्थायी, es: perenne, ar: مستديم, ko: 끊이지 않는}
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
- key: nascent-adjective
  word: nascent
  partOfSpeech: adjective
  definition: Just beginning to develop.
  examples:
    - |-
      Is it a big industry?
      Not yet. It's still nascent.
    - The nascent state had no army.
  translations: {zh: 新生的, hi: नवोदित, es: naciente, ar: ناشئ, ko: 초기의}
- key: moribund-adjective
  word: moribund
  partOfSpeech: adjective
  definition: Close to ending or dying.
  examples:
    - |-
      Does the club still meet?
      Rarely. It's moribund.
    - Tourism revived the moribund port.
  translations: {zh: 垂死的, hi: मरणासन्न, es: moribundo, ar: محتضر, ko: 소멸 직전의}
- key: sporadic-adjective
  word: sporadic
  partOfSpeech: adjective
  definition: Happening only now and then.
  examples:
    - |-
      Do you hear from him?
      Only sporadic messages.
    - There was sporadic rain all day.
  translations: {zh: 零星的, hi: छिटपुट, es: esporádico, ar: متقطّع, ko: 산발적인}
- key: protracted-adjective
  word: protracted
  partOfSpeech: adjective
  definition: Lasting longer than expected.
  examples:
    - |-
      Was the sale quick?
      No, it was a protracted business.
    - The strike ended after protracted talks.
  translations: {zh: 旷日持久的, hi: लंबा खिंचा, es: prolongado, ar: مطوّل, ko: 오래 끄는}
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
- key: placid-adjective
  word: placid
  partOfSpeech: adjective
  definition: Calm and peaceful.
  examples:
    - |-
      Is this horse safe for a beginner?
      Yes, she's very placid.
    - They rowed across the placid lake.
  translations: {zh: 平静的, hi: शांत, es: plácido, ar: هادئ, ko: 평온한}
- key: morose-adjective
  word: morose
  partOfSpeech: adjective
  definition: Unhappy and unwilling to talk.
  examples:
    - |-
      What's wrong with him?
      He's been morose since the match.
    - She sat in morose silence.
  translations: {zh: 阴郁的, hi: उदास, es: taciturno, ar: كئيب, ko: 시무룩한}
- key: ebullient-adjective
  word: ebullient
  partOfSpeech: adjective
  definition: Full of cheerful energy.
  examples:
    - |-
      How was she after the result?
      Ebullient!
    - An ebullient crowd filled the square.
  translations: {zh: 兴高采烈的, hi: उल्लसित, es: exultante, ar: مفعم بالحماس, ko: 활기 넘치는}
- key: apathy-noun
  word: apathy
  partOfSpeech: noun
  definition: A lack of interest or concern.
  examples:
    - |-
      Why did so few people vote?
      Mostly apathy.
    - The appeal was met with apathy.
  translations: {zh: 冷漠, hi: उदासीनता, es: apatía, ar: لامبالاة, ko: 무관심}
- key: equanimity-noun
  word: equanimity
  partOfSpeech: noun
  definition: Calmness in a difficult situation.
  examples:
    - |-
      Was he upset about the delay?
      No, he took it with equanimity.
    - She faced the news with equanimity.
  translations: {zh: 镇定, hi: समभाव, es: ecuanimidad, ar: رباطة جأش, ko: 평정}
- key: trepidation-noun
  word: trepidation
  partOfSpeech: noun
  definition: Fear about what may happen.
  examples:
    - |-
      Have you opened the letter?
      Yes, with some trepidation.
    - They entered the cave with trepidation.
  translations: {zh: 惶恐, hi: घबराहट, es: temor, ar: توجّس, ko: 두려움}
- key: alacrity-noun
  word: alacrity
  partOfSpeech: noun
  definition: Quick and eager willingness.
  examples:
    - |-
      Did she accept the offer?
      With alacrity.
    - The waiters moved with alacrity.
  translations: {zh: 欣然, hi: तत्परता, es: presteza, ar: مبادرة بحماس, ko: 선뜻함}
- key: arduous-adjective
  word: arduous
  partOfSpeech: adjective
  definition: Needing great effort.
  examples:
    - |-
      How was the climb?
      Long and arduous.
    - Copying books by hand was arduous work.
  translations: {zh: 艰巨的, hi: श्रमसाध्य, es: arduo, ar: شاق, ko: 고된}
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
- key: perfunctory-adjective
  word: perfunctory
  partOfSpeech: adjective
  definition: Done quickly and without care.
  examples:
    - |-
      Did they search your bag?
      They gave it a perfunctory look.
    - He offered a perfunctory apology.
  translations: {zh: 敷衍的, hi: खानापूर्ति वाला, es: somero, ar: شكلي, ko: 형식적인}
- key: assiduous-adjective
  word: assiduous
  partOfSpeech: adjective
  definition: Working with steady care.
  examples:
    - |-
      How did she learn so fast?
      By assiduous practice.
    - He was an assiduous collector of facts.
  translations: {zh: 勤勉的, hi: परिश्रमी, es: asiduo, ar: دؤوب, ko: 근면한}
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
- key: pernicious-adjective
  word: pernicious
  partOfSpeech: adjective
  definition: Harmful in a slow or hidden way.
  examples:
    - |-
      It's only a rumor.
      Yes, but a pernicious one.
    - Lead has a pernicious effect on children.
  translations: {zh: 贻害的, hi: अनिष्टकारी, es: pernicioso, ar: خبيث, ko: 유해한}
- key: precarious-adjective
  word: precarious
  partOfSpeech: adjective
  definition: Not safe or secure.
  examples:
    - |-
      Is that ladder steady?
      No, it looks precarious.
    - Actors often earn a precarious living.
  translations: {zh: 不稳固的, hi: अनिश्चित, es: precario, ar: متزعزع, ko: 위태로운}
- key: mundane-adjective
  word: mundane
  partOfSpeech: adjective
  definition: Ordinary and dull.
  examples:
    - |-
      Is a detective's job exciting?
      Most of it is mundane.
    - They talked of mundane things like bills.
  translations: {zh: 平淡无奇的, hi: नीरस, es: rutinario, ar: اعتيادي, ko: 평범한}
- key: fortuitous-adjective
  word: fortuitous
  partOfSpeech: adjective
  definition: Happening by lucky chance.
  examples:
    - |-
      Did you arrange to meet?
      No, it was fortuitous.
    - A fortuitous spill led to the discovery.
  translations: {zh: 偶然的, hi: संयोगवश, es: fortuito, ar: عَرَضي, ko: 우연한}
- key: catch-up-phrase
  word: catch up
  partOfSpeech: phrase
  definition: To talk with someone about recent news.
  examples:
    - |-
      I haven't seen you for ages!
      I know. Let's catch up over lunch.
    - We caught up after class.
  translations: {zh: 叙旧, hi: हालचाल लेना, es: ponerse al día, ar: يتبادل الأخبار, ko: 근황을 나누다}
- key: get-along-phrase
  word: get along
  partOfSpeech: phrase
  definition: To have a friendly relationship.
  examples:
    - |-
      How's your new roommate?
      Great. We really get along.
    - She gets along with everyone.
  translations: {zh: 相处融洽, hi: पटना, es: llevarse bien, ar: ينسجم, ko: 잘 지내다}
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
- key: keep-in-touch-phrase
  word: keep in touch
  partOfSpeech: phrase
  definition: To continue to write or speak to someone.
  examples:
    - |-
      I'm moving on Saturday.
      Please keep in touch!
    - We have kept in touch since school.
  translations: {zh: 保持联系, hi: संपर्क में रहना, es: seguir en contacto, ar: يبقى على تواصل, ko: 연락하고 지내다}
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
- key: acquaintance-noun
  word: acquaintance
  partOfSpeech: noun
  definition: Someone you know, but not well.
  examples:
    - |-
      Is she a close friend?
      No, just an acquaintance.
    - An acquaintance told me about the job.
  translations: {zh: 熟人, hi: परिचित, es: conocido, ar: أحد المعارف, ko: 아는 사람}
- key: outgoing-adjective
  word: outgoing
  partOfSpeech: adjective
  definition: Friendly and happy to meet people.
  examples:
    - |-
      Your sister talks to everyone.
      She's very outgoing.
    - You needn't be outgoing to make friends.
  translations: {zh: 外向的, hi: मिलनसार, es: extrovertido, ar: منفتح, ko: 외향적인}
- key: awkward-adjective
  word: awkward
  partOfSpeech: adjective
  definition: Making you feel embarrassed.
  examples:
    - |-
      I called him by the wrong name.
      Oh, that's awkward.
    - There was an awkward silence.
  translations: {zh: 尴尬的, hi: असहज, es: incómodo, ar: محرج, ko: 어색한}
- key: compliment-noun
  word: compliment
  partOfSpeech: noun
  definition: Something nice that you say about a person.
  examples:
    - |-
      You sound like a local.
      Thanks, that's a real compliment.
    - She paid me a compliment on my cooking.
  translations: {zh: 赞美, hi: तारीफ़, es: cumplido, ar: إطراء, ko: 칭찬}
- key: in-common-phrase
  word: in common
  partOfSpeech: phrase
  definition: Shared by two or more people.
  examples:
    - |-
      You like hiking too?
      We have a lot in common.
    - The brothers have little in common.
  translations: {zh: 共同, hi: एक जैसा, es: en común, ar: مشترك, ko: 공통으로}
- key: break-the-ice-phrase
  word: break the ice
  partOfSpeech: phrase
  definition: To help strangers relax with each other.
  examples:
    - |-
      Nobody is talking.
      A game might break the ice.
    - He told a joke to break the ice.
  translations: {zh: 打破僵局, hi: झिझक दूर करना, es: romper el hielo, ar: يكسر الجمود, ko: 서먹함을 깨다}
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
- key: nickname-noun
  word: nickname
  partOfSpeech: noun
  definition: An informal name that friends use.
  examples:
    - |-
      Why do they call you Red?
      It's an old nickname.
    - Her nickname is easier to spell.
  translations: {zh: 绰号, hi: उपनाम, es: apodo, ar: لقب, ko: 별명}
- key: chat-verb
  word: chat
  partOfSpeech: verb
  definition: To talk in a friendly, informal way.
  examples:
    - |-
      Do you have time to chat?
      Sure, sit down.
    - We chatted while we waited.
  translations: {zh: 聊天, hi: गपशप करना, es: charlar, ar: يدردش, ko: 수다를 떨다}
- key: drop-by-phrase
  word: drop by
  partOfSpeech: phrase
  definition: To make a short, informal visit.
  examples:
    - |-
      When can I return your book?
      Drop by any time.
    - A neighbor dropped by with some soup.
  translations: {zh: 顺便拜访, hi: मिलने आ जाना, es: pasarse, ar: يمرّ لزيارة, ko: 잠깐 들르다}
- key: by-the-way-phrase
  word: by the way
  partOfSpeech: phrase
  definition: Words that introduce a new subject.
  examples:
    - |-
      By the way, I'm Sam.
      Nice to meet you, Sam.
    - By the way, the office closes early today.
  translations: {zh: 顺便说一下, hi: वैसे, es: por cierto, ar: بالمناسبة, ko: 그런데}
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
- key: host-noun
  word: host
  partOfSpeech: noun
  definition: The person who invites and looks after guests.
  examples:
    - |-
      Should I bring anything?
      Flowers for the host would be nice.
    - Our host showed us the garden.
  translations: {zh: 主人, hi: मेज़बान, es: anfitrión, ar: مضيف, ko: 주인}
- key: polite-adjective
  word: polite
  partOfSpeech: adjective
  definition: Showing good manners.
  examples:
    - |-
      Can I just say “Give me that”?
      “Could I have that?” is more polite.
    - She sent a polite reply.
  translations: {zh: 有礼貌的, hi: विनम्र, es: educado, ar: مهذّب, ko: 예의 바른}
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
- key: mention-verb
  word: mention
  partOfSpeech: verb
  definition: To say something briefly.
  examples:
    - |-
      Did she mention the party?
      No, not a word.
    - He mentioned that he plays the drums.
  translations: {zh: 提到, hi: ज़िक्र करना, es: mencionar, ar: يذكر, ko: 언급하다}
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
- key: postpone-verb
  word: postpone
  partOfSpeech: verb
  definition: To move an event to a later time.
  examples:
    - |-
      Could we postpone it until Friday?
      Friday is fine.
    - They postponed the match because of rain.
  translations: {zh: 推迟, hi: स्थगित करना, es: aplazar, ar: يؤجّل, ko: 연기하다}
- key: cancel-verb
  word: cancel
  partOfSpeech: verb
  definition: To decide that something will not happen.
  examples:
    - |-
      Is the class still on?
      No, they canceled it.
    - You can cancel the booking for free.
  translations: {zh: 取消, hi: रद्द करना, es: cancelar, ar: يلغي, ko: 취소하다}
- key: available-adjective
  word: available
  partOfSpeech: adjective
  definition: Free to meet, or ready to be used.
  examples:
    - |-
      Are you available on Monday?
      Only in the morning.
    - No seats were available.
  translations: {zh: 有空的, hi: उपलब्ध, es: disponible, ar: متاح, ko: 시간이 되는}
- key: appointment-noun
  word: appointment
  partOfSpeech: noun
  definition: An agreed time to see someone.
  examples:
    - |-
      Can I see the dentist today?
      Do you have an appointment?
    - My appointment is at ten.
  translations: {zh: 预约, hi: मिलने का समय, es: cita, ar: موعد, ko: 예약}
- key: confirm-verb
  word: confirm
  partOfSpeech: verb
  definition: To say that an arrangement is certain.
  examples:
    - |-
      Are we meeting at six?
      I think so. I'll confirm tonight.
    - Please confirm your address.
  translations: {zh: 确认, hi: पक्का करना, es: confirmar, ar: يؤكّد, ko: 확인하다}
- key: convenient-adjective
  word: convenient
  partOfSpeech: adjective
  definition: Easy or suitable for you.
  examples:
    - |-
      Is three o'clock convenient?
      Four would be better.
    - The bus stop is very convenient.
  translations: {zh: 方便的, hi: सुविधाजनक, es: conveniente, ar: مناسب, ko: 편리한}
- key: make-it-phrase
  word: make it
  partOfSpeech: phrase
  definition: To manage to come to something.
  examples:
    - |-
      See you tonight?
      Sorry, I can't make it.
    - We made it just in time.
  translations: {zh: 赶得上, hi: पहुँच पाना, es: poder ir, ar: يتمكّن من الحضور, ko: 참석하다}
- key: show-up-phrase
  word: show up
  partOfSpeech: phrase
  definition: To arrive where you are expected.
  examples:
    - |-
      How was the meeting?
      Only three people showed up.
    - He showed up an hour late.
  translations: {zh: 露面, hi: आ पहुँचना, es: aparecer, ar: يحضر, ko: 나타나다}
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
- key: remind-verb
  word: remind
  partOfSpeech: verb
  definition: To help someone remember.
  examples:
    - |-
      Remind me to buy stamps.
      I'll send you a message.
    - She reminded us about the test.
  translations: {zh: 提醒, hi: याद दिलाना, es: recordar, ar: يذكّر, ko: 상기시키다}
- key: schedule-noun
  word: schedule
  partOfSpeech: noun
  definition: A plan of when things will happen.
  examples:
    - |-
      Can you fit me in?
      Let me check my schedule.
    - The train is behind schedule.
  translations: {zh: 日程, hi: समय-सारणी, es: horario, ar: جدول, ko: 일정}
- key: put-off-phrase
  word: put off
  partOfSpeech: phrase
  definition: To delay doing something.
  examples:
    - |-
      Have you called the bank?
      No, I keep putting it off.
    - Don't put off your application.
  translations: {zh: 拖延, hi: टालना, es: posponer, ar: يماطل في, ko: 미루다}
- key: come-up-phrase
  word: come up
  partOfSpeech: phrase
  definition: To happen unexpectedly.
  examples:
    - |-
      Why can't you come?
      Something has come up at work.
    - Call me if a problem comes up.
  translations: {zh: 突然发生, hi: अचानक आ पड़ना, es: surgir, ar: يطرأ, ko: 생기다}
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
- key: suggest-verb
  word: suggest
  partOfSpeech: verb
  definition: To offer an idea.
  examples:
    - |-
      Where should we eat?
      I suggest the place on the corner.
    - She suggested taking a taxi.
  translations: {zh: 建议, hi: सुझाव देना, es: sugerir, ar: يقترح, ko: 제안하다}
- key: arrange-verb
  word: arrange
  partOfSpeech: verb
  definition: To plan and prepare something.
  examples:
    - |-
      How will we get there?
      I've arranged a ride.
    - They arranged a tour for new students.
  translations: {zh: 安排, hi: व्यवस्था करना, es: organizar, ar: يرتّب, ko: 마련하다}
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
- key: turn-down-phrase
  word: turn down
  partOfSpeech: phrase
  definition: To say no to an offer.
  examples:
    - |-
      Did you take the job?
      No, I turned it down.
    - It is hard to turn down a free meal.
  translations: {zh: 拒绝, hi: ठुकराना, es: rechazar, ar: يرفض, ko: 거절하다}
- key: sign-up-phrase
  word: sign up
  partOfSpeech: phrase
  definition: To put your name on a list for something.
  examples:
    - |-
      How do I join the trip?
      Just sign up at the desk.
    - Forty people signed up for the class.
  translations: {zh: 报名, hi: नाम लिखवाना, es: apuntarse, ar: يسجّل, ko: 신청하다}
- key: urgent-adjective
  word: urgent
  partOfSpeech: adjective
  definition: Needing attention now.
  examples:
    - |-
      Can it wait until tomorrow?
      No, it's urgent.
    - She left an urgent message.
  translations: {zh: 紧急的, hi: अत्यावश्यक, es: urgente, ar: عاجل, ko: 긴급한}
- key: depend-verb
  word: depend
  partOfSpeech: verb
  definition: To be decided by something else.
  examples:
    - |-
      Are you coming to the beach?
      It depends on the weather.
    - The price depends on the size.
  translations: {zh: 取决于, hi: निर्भर होना, es: depender, ar: يعتمد على, ko: ~에 달려 있다}
- key: prefer-verb
  word: prefer
  partOfSpeech: verb
  definition: To like one thing more than another.
  examples:
    - |-
      Tea or coffee?
      I'd prefer tea.
    - He prefers to study at night.
  translations: {zh: 更喜欢, hi: ज़्यादा पसंद करना, es: preferir, ar: يفضّل, ko: 선호하다}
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
- key: tenant-noun
  word: tenant
  partOfSpeech: noun
  definition: A person who pays to live in someone's property.
  examples:
    - |-
      Who left this sofa?
      The last tenant.
    - Tenants must not paint the walls.
  translations: {zh: 租户, hi: किरायेदार, es: inquilino, ar: مستأجر, ko: 세입자}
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
- key: deposit-noun
  word: deposit
  partOfSpeech: noun
  definition: Money that you pay first and may get back later.
  examples:
    - |-
      Will I get my deposit back?
      Yes, if nothing is damaged.
    - The deposit is one month's rent.
  translations: {zh: 押金, hi: जमानत राशि, es: fianza, ar: مبلغ تأمين, ko: 보증금}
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
- key: utilities-noun
  word: utilities
  partOfSpeech: noun
  definition: Services such as water, gas and electricity.
  examples:
    - |-
      Are utilities included?
      Everything except electricity.
    - We spend ninety dollars a month on utilities.
  translations: {zh: 水电煤气, hi: बिजली-पानी की सेवाएँ, es: suministros, ar: مرافق, ko: 공과금}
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
- key: move-in-phrase
  word: move in
  partOfSpeech: phrase
  definition: To start living in a new home.
  examples:
    - |-
      When can I move in?
      On the first of June.
    - New neighbors moved in yesterday.
  translations: {zh: 搬入, hi: रहने आना, es: instalarse, ar: ينتقل للسكن, ko: 입주하다}
- key: neighborhood-noun
  word: neighborhood
  partOfSpeech: noun
  definition: The area around your home.
  examples:
    - |-
      Is the neighborhood safe?
      Yes, and very quiet.
    - There are three parks in our neighborhood.
  translations: {zh: 街区, hi: मोहल्ला, es: barrio, ar: حي, ko: 동네}
- key: chore-noun
  word: chore
  partOfSpeech: noun
  definition: A regular job in the home.
  examples:
    - |-
      Which chore do you hate most?
      Cleaning the oven.
    - We share the chores equally.
  translations: {zh: 家务, hi: घर का काम, es: tarea doméstica, ar: عمل منزلي, ko: 집안일}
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
- key: spacious-adjective
  word: spacious
  partOfSpeech: adjective
  definition: Having a lot of room.
  examples:
    - |-
      What's the kitchen like?
      Bright and spacious.
    - They want a more spacious home.
  translations: {zh: 宽敞的, hi: खुला-खुला, es: espacioso, ar: واسع, ko: 널찍한}
- key: cozy-adjective
  word: cozy
  partOfSpeech: adjective
  definition: Small, warm and comfortable.
  examples:
    - |-
      My room is tiny.
      Yes, but it's cozy.
    - We found a cozy corner by the fire.
  translations: {zh: 温馨舒适的, hi: आरामदेह, es: acogedor, ar: دافئ ومريح, ko: 아늑한}
- key: tidy-adjective
  word: tidy
  partOfSpeech: adjective
  definition: Neat, with things in their places.
  examples:
    - |-
      Your desk is so tidy.
      Only because my mother is visiting.
    - Please keep the hall tidy.
  translations: {zh: 整洁的, hi: सुव्यवस्थित, es: ordenado, ar: مرتّب, ko: 깔끔한}
- key: messy-adjective
  word: messy
  partOfSpeech: adjective
  definition: Untidy.
  examples:
    - |-
      Can I come in?
      Sure, but it's messy.
    - He is a good cook but a messy one.
  translations: {zh: 凌乱的, hi: अस्त-व्यस्त, es: desordenado, ar: فوضوي, ko: 지저분한}
- key: appliance-noun
  word: appliance
  partOfSpeech: noun
  definition: A machine that is used in the home.
  examples:
    - |-
      Does it have a dishwasher?
      Yes, all the appliances are new.
    - Unplug appliances before a long trip.
  translations: {zh: 家电, hi: घरेलू उपकरण, es: electrodoméstico, ar: جهاز منزلي, ko: 가전제품}
- key: complain-verb
  word: complain
  partOfSpeech: verb
  definition: To say that you are unhappy about something.
  examples:
    - |-
      The music next door is so loud.
      Let's complain to the manager.
    - She complained about the cold.
  translations: {zh: 投诉, hi: शिकायत करना, es: quejarse, ar: يشتكي, ko: 불평하다}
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
- key: throw-away-phrase
  word: throw away
  partOfSpeech: phrase
  definition: To put something in the trash.
  examples:
    - |-
      Do you need these boxes?
      No, throw them away.
    - Don't throw away the receipt.
  translations: {zh: 扔掉, hi: फेंक देना, es: tirar, ar: يرمي, ko: 버리다}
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
- key: spare-adjective
  word: spare
  partOfSpeech: adjective
  definition: Extra, and kept until it is needed.
  examples:
    - |-
      I've lost my key.
      There's a spare one in the drawer.
    - Guests sleep in the spare room.
  translations: {zh: 备用的, hi: अतिरिक्त, es: de repuesto, ar: احتياطي, ko: 여분의}
- key: settle-in-phrase
  word: settle in
  partOfSpeech: phrase
  definition: To begin to feel at home in a new place.
  examples:
    - |-
      How's the new city?
      I'm slowly settling in.
    - Give yourself a month to settle in.
  translations: {zh: 安顿下来, hi: रच-बस जाना, es: adaptarse, ar: يستقر, ko: 자리를 잡다}
- key: commute-verb
  word: commute
  partOfSpeech: verb
  definition: To travel regularly between home and work or school.
  examples:
    - |-
      Do you live on campus?
      No, I commute by train.
    - She commutes for an hour each way.
  translations: {zh: 通勤, hi: रोज़ आना-जाना, es: desplazarse a diario, ar: يتنقّل يوميًا, ko: 통근하다}
- key: borrow-verb
  word: borrow
  partOfSpeech: verb
  definition: To take something that you will give back.
  examples:
    - |-
      Can I borrow your iron?
      Sure, it's in the closet.
    - I borrowed a ladder from next door.
  translations: {zh: 借用, hi: उधार लेना, es: pedir prestado, ar: يستعير, ko: 빌리다}
- key: afford-verb
  word: afford
  partOfSpeech: verb
  definition: To have enough money for something.
  examples:
    - |-
      Why not take a taxi?
      I can't afford it.
    - Few students can afford a car.
  translations: {zh: 负担得起, hi: खर्च उठा पाना, es: permitirse, ar: يقدر على تكلفة, ko: 살 여유가 있다}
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
- key: discount-noun
  word: discount
  partOfSpeech: noun
  definition: An amount that is taken off a price.
  examples:
    - |-
      Is there a student discount?
      Yes, ten percent.
    - Members get a discount on books.
  translations: {zh: 折扣, hi: छूट, es: descuento, ar: خصم, ko: 할인}
- key: bargain-noun
  word: bargain
  partOfSpeech: noun
  definition: Something that costs much less than usual.
  examples:
    - |-
      This coat was only fifteen dollars.
      What a bargain!
    - You can find bargains at the market.
  translations: {zh: 便宜货, hi: सस्ता सौदा, es: ganga, ar: صفقة رابحة, ko: 싸게 산 물건}
- key: budget-noun
  word: budget
  partOfSpeech: noun
  definition: The amount of money that you plan to spend.
  examples:
    - |-
      What's your budget?
      About three hundred.
    - I live on a tight budget.
  translations: {zh: 预算, hi: बजट, es: presupuesto, ar: ميزانية, ko: 예산}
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
- key: transfer-verb
  word: transfer
  partOfSpeech: verb
  definition: To move money from one account to another.
  examples:
    - |-
      How shall I pay you?
      Just transfer it.
    - My parents transferred the rent.
  translations: {zh: 转账, hi: अंतरित करना, es: transferir, ar: يحوّل, ko: 이체하다}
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
- key: split-verb
  word: split
  partOfSpeech: verb
  definition: To divide something between people.
  examples:
    - |-
      Let me pay.
      No, let's split the bill.
    - We split the rent three ways.
  translations: {zh: 分摊, hi: बाँटना, es: dividir, ar: يتقاسم, ko: 나누다}
- key: exchange-verb
  word: exchange
  partOfSpeech: verb
  definition: To give something back and get another instead.
  examples:
    - |-
      This shirt is too small.
      We can exchange it.
    - I exchanged my dollars at the airport.
  translations: {zh: 调换, hi: बदलना, es: cambiar, ar: يستبدل, ko: 교환하다}
- key: try-on-phrase
  word: try on
  partOfSpeech: phrase
  definition: To put on clothes to see if they fit.
  examples:
    - |-
      Can I try on these jeans?
      The fitting room is over there.
    - She tried on six pairs of shoes.
  translations: {zh: 试穿, hi: पहनकर देखना, es: probarse, ar: يقيس, ko: 입어 보다}
- key: sold-out-phrase
  word: sold out
  partOfSpeech: phrase
  definition: With none left to buy.
  examples:
    - |-
      Two tickets, please.
      Sorry, we're sold out.
    - The blue one is sold out.
  translations: {zh: 售罄, hi: बिक चुका, es: agotado, ar: نفدت الكمية, ko: 매진된}
- key: secondhand-adjective
  word: secondhand
  partOfSpeech: adjective
  definition: Already used by someone else.
  examples:
    - |-
      Is that bike new?
      No, it's secondhand.
    - Secondhand textbooks save a lot of money.
  translations: {zh: 二手的, hi: पुराना, es: de segunda mano, ar: مستعمل, ko: 중고의}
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
- key: charge-verb
  word: charge
  partOfSpeech: verb
  definition: To ask an amount of money for something.
  examples:
    - |-
      Do you charge for delivery?
      Not for large orders.
    - The bank charged me twice.
  translations: {zh: 收费, hi: पैसे लेना, es: cobrar, ar: يتقاضى, ko: 청구하다}
- key: save-up-phrase
  word: save up
  partOfSpeech: phrase
  definition: To keep money until you have enough for something.
  examples:
    - |-
      Why aren't you eating out?
      I'm saving up for a camera.
    - It took a year to save up for the trip.
  translations: {zh: 攒钱, hi: पैसे जोड़ना, es: ahorrar, ar: يدّخر, ko: 돈을 모으다}
- key: cut-back-phrase
  word: cut back
  partOfSpeech: phrase
  definition: To use or spend less.
  examples:
    - |-
      My phone bill is huge.
      You'll have to cut back.
    - We cut back on taxis.
  translations: {zh: 削减, hi: कम करना, es: recortar gastos, ar: يقلّل, ko: 줄이다}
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
- key: cashier-noun
  word: cashier
  partOfSpeech: noun
  definition: The person you pay in a store.
  examples:
    - |-
      Where can I get a bag?
      Ask the cashier.
    - The cashier counted my change.
  translations: {zh: 收银员, hi: खजांची, es: cajero, ar: أمين الصندوق, ko: 계산원}
- key: aisle-noun
  word: aisle
  partOfSpeech: noun
  definition: A passage between shelves or seats.
  examples:
    - |-
      Where's the rice?
      In aisle four.
    - I prefer a seat by the aisle.
  translations: {zh: 过道, hi: गलियारा, es: pasillo, ar: ممر, ko: 통로}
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
- key: delay-noun
  word: delay
  partOfSpeech: noun
  definition: A time when you must wait longer than planned.
  examples:
    - |-
      Why aren't we boarding?
      There's a short delay.
    - Fog caused long delays.
  translations: {zh: 延误, hi: देरी, es: retraso, ar: تأخير, ko: 지연}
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
- key: platform-noun
  word: platform
  partOfSpeech: noun
  definition: The place where you get on a train.
  examples:
    - |-
      Where's the train to Boston?
      Platform six.
    - Stand back from the edge of the platform.
  translations: {zh: 站台, hi: प्लेटफ़ॉर्म, es: andén, ar: رصيف, ko: 승강장}
- key: destination-noun
  word: destination
  partOfSpeech: noun
  definition: The place you are traveling to.
  examples:
    - |-
      What's your final destination?
      Toronto.
    - We reached our destination at dawn.
  translations: {zh: 目的地, hi: गंतव्य, es: destino, ar: وجهة, ko: 목적지}
- key: departure-noun
  word: departure
  partOfSpeech: noun
  definition: The act of leaving on a trip.
  examples:
    - |-
      When should I get to the airport?
      Three hours before departure.
    - The board shows all departures.
  translations: {zh: 出发, hi: प्रस्थान, es: salida, ar: مغادرة, ko: 출발}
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
- key: customs-noun
  word: customs
  partOfSpeech: noun
  definition: The place where bags are checked at a border.
  examples:
    - |-
      What took you so long?
      I was stopped at customs.
    - You must declare food at customs.
  translations: {zh: 海关, hi: सीमा शुल्क, es: aduana, ar: جمارك, ko: 세관}
- key: check-in-phrase
  word: check in
  partOfSpeech: phrase
  definition: To report that you have arrived at a hotel or airport.
  examples:
    - |-
      Can we check in now?
      Yes, your room is ready.
    - I checked in online.
  translations: {zh: 办理登记, hi: आगमन दर्ज कराना, es: registrarse, ar: يسجّل الوصول, ko: 체크인하다}
- key: board-verb
  word: board
  partOfSpeech: verb
  definition: To get on a plane, train or ship.
  examples:
    - |-
      When do we board?
      In twenty minutes.
    - Families may board first.
  translations: {zh: 登机, hi: सवार होना, es: embarcar, ar: يصعد إلى, ko: 탑승하다}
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
- key: pick-up-phrase
  word: pick up
  partOfSpeech: phrase
  definition: To collect someone or something.
  examples:
    - |-
      How will you get home?
      My cousin will pick me up.
    - Pick up your tickets at the desk.
  translations: {zh: 接, hi: लेने आना, es: recoger, ar: يُقلّ, ko: 데리러 가다}
- key: drop-off-phrase
  word: drop off
  partOfSpeech: phrase
  definition: To take someone to a place and leave them there.
  examples:
    - |-
      Where shall I drop you off?
      At the station, please.
    - The bus drops off passengers here.
  translations: {zh: 让……下车, hi: छोड़ देना, es: dejar, ar: يوصل, ko: 내려 주다}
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
- key: directions-noun
  word: directions
  partOfSpeech: noun
  definition: Instructions for getting to a place.
  examples:
    - |-
      We're lost.
      Let's ask for directions.
    - Her directions were very clear.
  translations: {zh: 路线指引, hi: रास्ते की जानकारी, es: indicaciones, ar: إرشادات الطريق, ko: 길 안내}
- key: shortcut-noun
  word: shortcut
  partOfSpeech: noun
  definition: A quicker way to a place.
  examples:
    - |-
      We'll be late.
      I know a shortcut.
    - Take the shortcut through the park.
  translations: {zh: 近路, hi: छोटा रास्ता, es: atajo, ar: طريق مختصر, ko: 지름길}
- key: crowded-adjective
  word: crowded
  partOfSpeech: adjective
  definition: Full of people.
  examples:
    - |-
      Did you get a seat?
      No, the bus was too crowded.
    - The beach is crowded in July.
  translations: {zh: 拥挤的, hi: भीड़ भरा, es: abarrotado, ar: مزدحم, ko: 붐비는}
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
- key: souvenir-noun
  word: souvenir
  partOfSpeech: noun
  definition: Something that you keep to remember a place.
  examples:
    - |-
      What's that little bell?
      A souvenir from Austria.
    - The shop sells cheap souvenirs.
  translations: {zh: 纪念品, hi: यादगार वस्तु, es: recuerdo, ar: تذكار, ko: 기념품}
- key: jet-lag-phrase
  word: jet lag
  partOfSpeech: phrase
  definition: Tiredness after flying across time zones.
  examples:
    - |-
      Why were you up at four?
      Jet lag.
    - Daylight helps with jet lag.
  translations: {zh: 时差反应, hi: समय-अंतर की थकान, es: desfase horario, ar: إرهاق فرق التوقيت, ko: 시차증}
- key: expire-verb
  word: expire
  partOfSpeech: verb
  definition: To reach the end of the time when it can be used.
  examples:
    - |-
      Is your passport still valid?
      Yes, it expires next year.
    - My bus pass has expired.
  translations: {zh: 到期, hi: अवधि समाप्त होना, es: caducar, ar: تنتهي صلاحيته, ko: 만료되다}
- key: abroad-adverb
  word: abroad
  partOfSpeech: adverb
  definition: In or to another country.
  examples:
    - |-
      Have you ever lived abroad?
      Yes, for a year in Chile.
    - She hopes to study abroad.
  translations: {zh: 在国外, hi: विदेश में, es: en el extranjero, ar: في الخارج, ko: 해외에서}
- key: nearby-adverb
  word: nearby
  partOfSpeech: adverb
  definition: A short distance away.
  examples:
    - |-
      Is there a pharmacy nearby?
      Yes, just around the corner.
    - My aunt lives nearby.
  translations: {zh: 在附近, hi: पास में, es: cerca, ar: بالقرب, ko: 근처에}
- key: allergic-adjective
  word: allergic
  partOfSpeech: adjective
  definition: Made ill by a particular food or substance.
  examples:
    - |-
      Would you like some peanuts?
      No, thanks. I'm allergic.
    - He is allergic to cats.
  translations: {zh: 过敏的, hi: एलर्जी वाला, es: alérgico, ar: لديه حساسية, ko: 알레르기가 있는}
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
- key: portion-noun
  word: portion
  partOfSpeech: noun
  definition: The amount of food for one person.
  examples:
    - |-
      Shall we order two?
      One is enough. The portions are huge.
    - Ask for a smaller portion.
  translations: {zh: 一份, hi: हिस्सा, es: ración, ar: حصة, ko: 1인분}
- key: spicy-adjective
  word: spicy
  partOfSpeech: adjective
  definition: Having a strong, hot taste.
  examples:
    - |-
      Is the curry spicy?
      Just a little.
    - I miss spicy food from home.
  translations: {zh: 辣的, hi: तीखा, es: picante, ar: حار, ko: 매운}
- key: bland-adjective
  word: bland
  partOfSpeech: adjective
  definition: Having little taste.
  examples:
    - |-
      How's the cafeteria food?
      A bit bland.
    - The sauce is bland without garlic.
  translations: {zh: 淡而无味的, hi: फीका, es: soso, ar: بلا نكهة, ko: 싱거운}
- key: starving-adjective
  word: starving
  partOfSpeech: adjective
  definition: Very hungry.
  examples:
    - |-
      Shall we eat now?
      Yes, I'm starving.
    - We were starving after the game.
  translations: {zh: 饿极了, hi: बहुत भूखा, es: muerto de hambre, ar: جائع جدًا, ko: 몹시 배고픈}
- key: eat-out-phrase
  word: eat out
  partOfSpeech: phrase
  definition: To have a meal in a restaurant.
  examples:
    - |-
      I don't want to cook.
      Let's eat out.
    - We eat out once a month.
  translations: {zh: 下馆子, hi: बाहर खाना, es: comer fuera, ar: يأكل في مطعم, ko: 외식하다}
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
- key: vegetarian-adjective
  word: vegetarian
  partOfSpeech: adjective
  definition: Containing or eating no meat.
  examples:
    - |-
      Is this soup vegetarian?
      Yes, it's made with beans.
    - There are two vegetarian dishes.
  translations: {zh: 素食的, hi: शाकाहारी, es: vegetariano, ar: نباتي, ko: 채식의}
- key: appetite-noun
  word: appetite
  partOfSpeech: noun
  definition: The wish to eat.
  examples:
    - |-
      You've hardly eaten.
      I've lost my appetite.
    - Swimming gives me an appetite.
  translations: {zh: 食欲, hi: भूख, es: apetito, ar: شهية, ko: 식욕}
- key: snack-noun
  word: snack
  partOfSpeech: noun
  definition: A small amount of food between meals.
  examples:
    - |-
      Dinner isn't until eight.
      Then I need a snack.
    - Nuts make a good snack.
  translations: {zh: 零食, hi: हल्का नाश्ता, es: tentempié, ar: وجبة خفيفة, ko: 간식}
- key: sore-adjective
  word: sore
  partOfSpeech: adjective
  definition: Painful.
  examples:
    - |-
      Why are you whispering?
      I have a sore throat.
    - My legs are sore from running.
  translations: {zh: 酸痛的, hi: दुखता हुआ, es: dolorido, ar: مؤلم, ko: 아픈}
- key: dizzy-adjective
  word: dizzy
  partOfSpeech: adjective
  definition: Feeling that everything is turning.
  examples:
    - |-
      Are you all right?
      I feel a little dizzy.
    - Standing up fast makes me dizzy.
  translations: {zh: 头晕的, hi: चक्कर आता हुआ, es: mareado, ar: مصاب بدوار, ko: 어지러운}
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
- key: pharmacy-noun
  word: pharmacy
  partOfSpeech: noun
  definition: A store that sells medicine.
  examples:
    - |-
      Where can I get cough syrup?
      At the pharmacy on Hill Street.
    - The pharmacy is open all night.
  translations: {zh: 药店, hi: दवा की दुकान, es: farmacia, ar: صيدلية, ko: 약국}
- key: prescription-noun
  word: prescription
  partOfSpeech: noun
  definition: A doctor's written order for medicine.
  examples:
    - |-
      Can I just buy these pills?
      No, you need a prescription.
    - The prescription lasts for a month.
  translations: {zh: 处方, hi: दवा का पर्चा, es: receta médica, ar: وصفة طبية, ko: 처방전}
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
- key: swollen-adjective
  word: swollen
  partOfSpeech: adjective
  definition: Larger than usual because of injury or illness.
  examples:
    - |-
      Can you walk?
      Not well. My ankle is swollen.
    - His eye was red and swollen.
  translations: {zh: 肿胀的, hi: सूजा हुआ, es: hinchado, ar: متورّم, ko: 부은}
- key: come-down-with-phrase
  word: come down with
  partOfSpeech: phrase
  definition: To start to have an illness.
  examples:
    - |-
      You sound terrible.
      I'm coming down with a cold.
    - Half the class came down with the flu.
  translations: {zh: 染上, hi: बीमार पड़ना, es: caer enfermo de, ar: يصاب بـ, ko: 병에 걸리다}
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
- key: under-the-weather-phrase
  word: under the weather
  partOfSpeech: phrase
  definition: Slightly ill.
  examples:
    - |-
      Are you coming to the gym?
      No, I'm a bit under the weather.
    - She felt under the weather all weekend.
  translations: {zh: 身体不适, hi: तबीयत ढीली, es: indispuesto, ar: متوعّك, ko: 몸이 좀 안 좋은}
- key: checkup-noun
  word: checkup
  partOfSpeech: noun
  definition: A general examination by a doctor or dentist.
  examples:
    - |-
      Are you sick?
      No, it's just a checkup.
    - I have a dental checkup every year.
  translations: {zh: 体检, hi: स्वास्थ्य जाँच, es: revisión médica, ar: فحص طبي, ko: 건강 검진}
- key: nap-noun
  word: nap
  partOfSpeech: noun
  definition: A short sleep during the day.
  examples:
    - |-
      You look tired.
      I need a nap.
    - He took a nap after lunch.
  translations: {zh: 小睡, hi: झपकी, es: siesta, ar: قيلولة, ko: 낮잠}
- key: homesick-adjective
  word: homesick
  partOfSpeech: adjective
  definition: Sad because you are away from home.
  examples:
    - |-
      You're quiet today.
      I'm a little homesick.
    - Cooking helps when I feel homesick.
  translations: {zh: 想家的, hi: घर की याद में उदास, es: nostálgico, ar: مشتاق للوطن, ko: 향수병에 걸린}
- key: overwhelmed-adjective
  word: overwhelmed
  partOfSpeech: adjective
  definition: Feeling that there is too much to deal with.
  examples:
    - |-
      How's your first week?
      Honestly, I'm overwhelmed.
    - She felt overwhelmed by all the forms.
  translations: {zh: 不堪重负的, hi: बोझ से दबा, es: abrumado, ar: مُثقل, ko: 벅찬}
- key: relieved-adjective
  word: relieved
  partOfSpeech: adjective
  definition: Happy because a worry has ended.
  examples:
    - |-
      They found your passport.
      Oh, I'm so relieved!
    - We were relieved to hear from him.
  translations: {zh: 如释重负的, hi: निश्चिंत, es: aliviado, ar: مرتاح, ko: 안도한}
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
- key: embarrassed-adjective
  word: embarrassed
  partOfSpeech: adjective
  definition: Uncomfortable about what others may think of you.
  examples:
    - |-
      I waved at a stranger.
      Don't be embarrassed.
    - He was too embarrassed to ask again.
  translations: {zh: 难为情的, hi: शर्मिंदा, es: avergonzado, ar: مُحرَج, ko: 창피한}
- key: nervous-adjective
  word: nervous
  partOfSpeech: adjective
  definition: Worried about something that will happen.
  examples:
    - |-
      Ready for your talk?
      Yes, but I'm nervous.
    - Flying makes her nervous.
  translations: {zh: 紧张的, hi: घबराया हुआ, es: nervioso, ar: متوتّر, ko: 긴장한}
- key: thrilled-adjective
  word: thrilled
  partOfSpeech: adjective
  definition: Extremely pleased.
  examples:
    - |-
      Did she get in?
      Yes, and she's thrilled.
    - We were thrilled with the photos.
  translations: {zh: 非常激动的, hi: बेहद खुश, es: encantado, ar: في غاية السعادة, ko: 몹시 기쁜}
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
- key: disappointed-adjective
  word: disappointed
  partOfSpeech: adjective
  definition: Unhappy because something was not as you hoped.
  examples:
    - |-
      How was the concert?
      I was a bit disappointed.
    - He was disappointed with his grade.
  translations: {zh: 失望的, hi: निराश, es: decepcionado, ar: خائب الأمل, ko: 실망한}
- key: exhausted-adjective
  word: exhausted
  partOfSpeech: adjective
  definition: Very tired.
  examples:
    - |-
      Want to go dancing?
      Not tonight. I'm exhausted.
    - They arrived cold and exhausted.
  translations: {zh: 筋疲力尽的, hi: थककर चूर, es: agotado, ar: منهك, ko: 기진맥진한}
- key: confident-adjective
  word: confident
  partOfSpeech: adjective
  definition: Sure of yourself.
  examples:
    - |-
      Do you think you'll pass?
      I'm fairly confident.
    - Practice made her more confident.
  translations: {zh: 自信的, hi: आत्मविश्वासी, es: seguro de sí mismo, ar: واثق, ko: 자신 있는}
- key: curious-adjective
  word: curious
  partOfSpeech: adjective
  definition: Wanting to know about something.
  examples:
    - |-
      Why do you ask?
      I'm just curious.
    - The children were curious about my country.
  translations: {zh: 好奇的, hi: जिज्ञासु, es: curioso, ar: فضولي, ko: 궁금한}
- key: jealous-adjective
  word: jealous
  partOfSpeech: adjective
  definition: Unhappy because someone has what you want.
  examples:
    - |-
      I'm off to Rome tomorrow.
      I'm so jealous!
    - He was jealous of his brother's success.
  translations: {zh: 嫉妒的, hi: ईर्ष्यालु, es: envidioso, ar: غيور, ko: 질투하는}
- key: upset-adjective
  word: upset
  partOfSpeech: adjective
  definition: Unhappy because of something that happened.
  examples:
    - |-
      Is she upset with me?
      A little. You forgot her birthday.
    - Try not to get upset.
  translations: {zh: 难过的, hi: परेशान, es: disgustado, ar: منزعج, ko: 속상한}
- key: cheer-up-phrase
  word: cheer up
  partOfSpeech: phrase
  definition: To become or make someone happier.
  examples:
    - |-
      I failed my driving test.
      Cheer up. You can try again.
    - We brought cake to cheer up our friend.
  translations: {zh: 振作起来, hi: खुश हो जाना, es: animarse, ar: يبتهج, ko: 기운을 내다}
- key: calm-down-phrase
  word: calm down
  partOfSpeech: phrase
  definition: To stop being angry or worried.
  examples:
    - |-
      I've lost my ticket!
      Calm down and check your pockets.
    - He took a walk to calm down.
  translations: {zh: 冷静下来, hi: शांत होना, es: calmarse, ar: يهدأ, ko: 진정하다}
- key: apologize-verb
  word: apologize
  partOfSpeech: verb
  definition: To say that you are sorry.
  examples:
    - |-
      I was rude to her.
      Then you should apologize.
    - He apologized for being late.
  translations: {zh: 道歉, hi: माफ़ी माँगना, es: disculparse, ar: يعتذر, ko: 사과하다}
- key: appreciate-verb
  word: appreciate
  partOfSpeech: verb
  definition: To be thankful for something.
  examples:
    - |-
      I've saved you a seat.
      Thanks, I appreciate it.
    - We appreciate your patience.
  translations: {zh: 感谢, hi: कद्र करना, es: agradecer, ar: يقدّر, ko: 고맙게 여기다}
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
- key: cope-verb
  word: cope
  partOfSpeech: verb
  definition: To manage a difficult situation.
  examples:
    - |-
      How do you cope with two jobs?
      I plan every hour.
    - He is coping well on his own.
  translations: {zh: 应付, hi: सामना करना, es: arreglárselas, ar: يتأقلم, ko: 대처하다}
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
- key: put-up-with-phrase
  word: put up with
  partOfSpeech: phrase
  definition: To accept something unpleasant.
  examples:
    - |-
      How do you put up with the noise?
      I wear earplugs.
    - She won't put up with rudeness.
  translations: {zh: 忍受, hi: बर्दाश्त करना, es: aguantar, ar: يتحمّل, ko: 참고 견디다}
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
- key: colleague-noun
  word: colleague
  partOfSpeech: noun
  definition: A person you work with.
  examples:
    - |-
      Who was on the phone?
      A colleague from the lab.
    - My colleagues gave me a card.
  translations: {zh: 同事, hi: सहकर्मी, es: colega, ar: زميل, ko: 동료}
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
- key: keep-up-phrase
  word: keep up
  partOfSpeech: phrase
  definition: To go as fast as others.
  examples:
    - |-
      Does the professor speak quickly?
      Yes, I can hardly keep up.
    - I read daily to keep up with the course.
  translations: {zh: 跟上, hi: साथ बने रहना, es: seguir el ritmo, ar: يواكب, ko: 따라가다}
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
- key: take-over-phrase
  word: take over
  partOfSpeech: phrase
  definition: To start doing what someone else was doing.
  examples:
    - |-
      I need a break.
      I'll take over.
    - His daughter took over the shop.
  translations: {zh: 接手, hi: ज़िम्मा सँभालना, es: hacerse cargo, ar: يتولّى, ko: 넘겨받다}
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
- key: salary-noun
  word: salary
  partOfSpeech: noun
  definition: The money that you earn each month or year.
  examples:
    - |-
      Is the salary good?
      It's enough to live on.
    - Her salary is paid on the first.
  translations: {zh: 薪水, hi: वेतन, es: sueldo, ar: راتب, ko: 급여}
- key: promotion-noun
  word: promotion
  partOfSpeech: noun
  definition: A move to a more important job.
  examples:
    - |-
      Why the cake?
      I got a promotion!
    - He is hoping for a promotion.
  translations: {zh: 晋升, hi: पदोन्नति, es: ascenso, ar: ترقية, ko: 승진}
- key: apply-verb
  word: apply
  partOfSpeech: verb
  definition: To ask formally for a job or a place.
  examples:
    - |-
      That job looks perfect for you.
      I've already applied.
    - She applied to five colleges.
  translations: {zh: 申请, hi: आवेदन करना, es: solicitar, ar: يتقدّم بطلب, ko: 지원하다}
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
- key: quit-verb
  word: quit
  partOfSpeech: verb
  definition: To leave a job or stop an activity.
  examples:
    - |-
      Does Ali still work here?
      No, he quit in May.
    - She quit the team to study.
  translations: {zh: 辞职, hi: छोड़ना, es: dejar, ar: يترك, ko: 그만두다}
- key: day-off-phrase
  word: day off
  partOfSpeech: phrase
  definition: A day when you do not work.
  examples:
    - |-
      Why aren't you at the office?
      It's my day off.
    - I asked for a day off.
  translations: {zh: 休息日, hi: छुट्टी का दिन, es: día libre, ar: يوم إجازة, ko: 쉬는 날}
- key: priority-noun
  word: priority
  partOfSpeech: noun
  definition: The thing that must be done first.
  examples:
    - |-
      Which task should I start with?
      The report is the priority.
    - Safety is our first priority.
  translations: {zh: 优先事项, hi: प्राथमिकता, es: prioridad, ar: أولوية, ko: 우선순위}
- key: come-up-with-phrase
  word: come up with
  partOfSpeech: phrase
  definition: To think of an idea.
  examples:
    - |-
      We need a name for the project.
      I'll come up with something.
    - She came up with a cheaper plan.
  translations: {zh: 想出, hi: सोच निकालना, es: idear, ar: يبتكر, ko: 생각해 내다}
- key: point-out-phrase
  word: point out
  partOfSpeech: phrase
  definition: To tell someone a fact they have not noticed.
  examples:
    - |-
      The date here is wrong.
      Thanks for pointing that out.
    - He pointed out two mistakes.
  translations: {zh: 指出, hi: ध्यान दिलाना, es: señalar, ar: ينبّه إلى, ko: 지적하다}
- key: deal-with-phrase
  word: deal with
  partOfSpeech: phrase
  definition: To take action on a problem.
  examples:
    - |-
      A customer is complaining.
      I'll deal with it.
    - She deals with visa questions.
  translations: {zh: 处理, hi: निपटना, es: ocuparse de, ar: يتعامل مع, ko: 처리하다}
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
- key: make-sense-phrase
  word: make sense
  partOfSpeech: phrase
  definition: To be clear or reasonable.
  examples:
    - |-
      Does that make sense?
      Yes, now I understand.
    - It makes sense to share a taxi.
  translations: {zh: 讲得通, hi: समझ में आना, es: tener sentido, ar: يبدو منطقيًا, ko: 말이 되다}
