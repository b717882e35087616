kind: passage
exam: ielts
section: reading
title: The insect that came back
description: A species that was thought to be extinct turns up on a rock in the Tasman Sea.
topic: Nature
tier: basic
authoredOn: 2027-01-07
passage:
  title: The insect that came back
  paragraphs:
    - Lord Howe Island, some six hundred kilometres off the east coast of Australia, was once home to a stick insect as long as a human hand. Glossy, black and flightless, it was known to the islanders as the tree lobster. By day the insects huddled in hollow trunks, and at night they emerged to feed on leaves. They were so abundant that fishermen used them as bait. Then, in 1918, a supply ship ran aground, and black rats escaped to the shore. Having evolved without any such predator, the insects were defenceless. Within a few years they had vanished, as, in due course, did five kinds of bird found nowhere else.
    - The first hint that the story might not be over came from an improbable place. About twenty kilometres to the south-east stands Ball's Pyramid, the remnant of an ancient volcano, which rises almost vertically from the sea to a height of more than five hundred metres. It has no trees and hardly any soil. In the 1960s, climbers attempting to reach the summit came across the body of a large insect that had evidently died not long before. Further remains turned up in later years, but no living specimen was seen. This was hardly surprising, since the animal is nocturnal and few people were prepared to move about on the precipitous rock after dark.
    - In 2001 a small scientific party set out to settle the matter. On their way down from an unsuccessful search, they noticed fresh droppings beneath a shrub growing from a crevice. Two of the group climbed back that night with torches, and found the insects feeding. A survey the following year counted twenty-four. The entire known population was confined to one small patch of vegetation, sustained by water seeping through the rock, and a single landslide could have obliterated it. How a wingless creature crossed the open sea remains a matter of conjecture. One suggestion is that seabirds mistook the insects for twigs and carried them off as material for their nests.
    - 'The discovery presented the authorities with a dilemma. Removing any animals might tip so small a colony into extinction, yet leaving them all in one place was equally hazardous. In 2003 permission was finally granted to collect two pairs. One pair went to a private breeder in Sydney and soon died. The other was taken to Melbourne Zoo, where staff knew almost nothing about the needs of the species. When the female stopped eating and became motionless, a keeper revived her with drops of a mixture containing calcium and crushed leaves. She went on to lay eggs, which she buried in sand, and after more than six months the first of them hatched. The young proved quite unlike their parents: they were bright green and active in daylight, darkening only as they matured.'
    - Many thousands have since been reared, and colonies have been set up in zoos on other continents as a precaution against disease. One doubt lingered, however. The insects from Ball's Pyramid had thinner legs than the old museum specimens from Lord Howe Island, and some biologists wondered whether they belonged to the same species at all. If they did not, releasing them on the island would amount to introducing yet another foreign animal. In 2017 a comparison of genetic material showed that the two groups differed by less than one per cent, which is within the range expected of a single species.
    - There remained the rats. A proposal to eradicate them with poison divided the island's few hundred residents, some of whom feared for their children, their livestock and the native birds. After years of argument the operation went ahead in 2019, with the most vulnerable birds held in captivity until the danger had passed. Seedlings, snails and birds have all increased since. Even so, biologists are in no hurry. The forest has had a century in which to adjust to the insect's absence, and a large plant-eater, returned without the native owl that may once have hunted it, could do rather too well.
  glosses:
    - huddle-verb
    - remnant-noun
    - specimen-noun
    - nocturnal-adjective
    - precipitous-adjective
    - crevice-noun
    - obliterate-verb
    - conjecture-noun
    - linger-verb
    - eradicate-verb
