kind: passage
exam: ielts
section: reading
title: The long search for blue
description: Four pigments, from ancient Egypt to a modern laboratory, that gave painters a rare colour.
topic: Arts
tier: basic
authoredOn: 2027-01-07
passage:
  title: The long search for blue
  paragraphs:
    - 'For a colour that fills the sky, blue is remarkably elusive. The painters of prehistoric caves had reds and yellows from the earth and black from charcoal, but the ground offered them almost nothing blue. Nor could they have borrowed it from birds or butterflies, whose blues are usually produced by microscopic structures that scatter light, and which disappear when the feather or wing is ground to powder. A pigment must do more than look right for a moment: it has to mix with a binder, withstand daylight and leave neighbouring colours unharmed. Very few blue substances meet all these conditions.'
    - The earliest answer was to manufacture one. By about 2500 BC, Egyptian craftsmen were routinely heating sand, lime and a source of copper to make the material now called Egyptian blue. The process was exacting, since the furnace had to be held within a narrow range of temperatures for many hours, yet the product was consistent for centuries and was traded throughout the Roman world. After the empire's decline it became scarce, and eventually the method was forgotten. Conservators have lately found that it gives off infrared radiation when lit, so that a suitable camera can detect minute traces on statues that now look entirely white.
    - The most coveted blue of medieval Europe came from a mine. Ultramarine was made from lapis lazuli, a stone obtained from the mountains of what is now Afghanistan. Simply crushing the stone yields a disappointing grey, so the powder had to be kneaded with wax and resin and the blue particles laboriously washed out. The result could cost as much as gold. Patrons who commissioned a painting often stipulated in the contract what grade was to be used, for fear that the artist would substitute something cheaper, and the colour was commonly reserved for the most sacred figures. Only in the 1820s, after a French society offered a prize, did chemists learn to make it artificially.
    - By then, painters already had an affordable alternative. In Berlin, around 1706, a colour maker was preparing a batch of red when he used an ingredient that had been contaminated with animal matter. To his astonishment, the mixture turned a deep blue. Prussian blue was so intense that a small quantity would tint a large amount of white, and although its makers tried to guard the recipe, this was published in 1724. A century later, imports of the pigment reached the printmakers of Japan, whose plant-based blues were either dull or quick to fade. It helped to set off a vogue for landscape prints, Hokusai's famous wave among them. It even has a place in medicine, as an antidote to poisoning by certain metals.
    - Chance intervened again in 2009, in a laboratory at Oregon State University. Researchers looking for materials that might be useful in electronics heated a mixture of oxides to about 1,200 degrees Celsius, and one sample came out of the furnace a vivid blue. Named YInMn after the elements yttrium, indium and manganese, it is exceptionally durable. It also reflects much of the sun's heat, which suggests that roofs coated with it could help to keep buildings cool. The obstacle is that indium is expensive, and so far the pigment has been confined to specialist uses.
    - It may seem odd that the search continues when any telephone can display millions of shades. But a screen makes colour from light, whereas a car, a wall or a canvas must get it from matter, and the colour of a new compound is still extremely hard to predict. A slight shift in the arrangement of its atoms may turn a brilliant hue into a muddy brown. For all the sophistication of modern chemistry, the surest way to find out what a substance will look like is to make it.
  isLettered: true
  glosses:
    - elusive-adjective
    - pigment-noun
    - exacting-adjective
    - coveted-adjective
    - knead-verb
    - patron-noun
    - stipulate-verb
    - vogue-noun
    - antidote-noun
    - hue-noun
