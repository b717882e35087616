kind: audio
format: lecture
exam: ielts
section: listening
title: What peat bogs remember
description: An ecologist describes how bogs form, what they preserve and how they can be repaired.
topic: Nature
tier: basic
authoredOn: 2027-01-07
audio:
  voices:
    Lecturer: female_1
  lines:
    - speaker: Lecturer
      text: On Friday we'll be visiting a peat bog, and since it may look to you like nothing more than a flat, wet field, I'd like to explain why it's worth the journey.
    - speaker: Lecturer
      text: In most habitats, when a plant dies, it's broken down by bacteria and fungi within a few years.
    - speaker: Lecturer
      text: In a bog, the ground is permanently waterlogged, so there's very little oxygen, and decay almost stops.
    - speaker: Lecturer
      text: Dead plants pile up, one layer on another, and that material is what we call peat.
    - speaker: Lecturer
      text: It accumulates at roughly one millimetre a year. So when you push a rod five metres into the ground on Friday, the tip will be touching plants that were alive about five thousand years ago.
    - speaker: Lecturer
      text: The plant that's chiefly responsible is a moss called sphagnum.
      spokenText: The plant that's chiefly responsible is a moss called sfag num.
    - speaker: Lecturer
      text: It has no roots, and much of it consists of empty cells, which allow it to hold around twenty times its dry weight in water.
      spokenText: It has no roots, and much of it consists of empty cells, which allow it to hold around twenty times its dry weight in wawder.
    - speaker: Lecturer
      text: In fact, it's so absorbent that it was collected during the First World War to make dressings for wounds.
      spokenText: In fact, it's so absorbent that it was collected during the First World War to make dressings for woonds.
    - speaker: Lecturer
      text: The moss also makes its surroundings acidic, and that discourages most of its competitors.
    - speaker: Lecturer
      text: The few plants that do grow alongside it are so short of nutrients that some of them, such as the sundew, have taken to catching insects.
    - speaker: Lecturer
      text: Now, because so little rots, a bog is a kind of archive.
    - speaker: Lecturer
      text: You've probably seen photographs of ancient human bodies found in Denmark and Ireland, with their skin and hair still intact.
    - speaker: Lecturer
      text: Those get the headlines, but for scientists, the most informative remains are far smaller. I'm talking about pollen.
    - speaker: Lecturer
      text: Every summer, pollen blows in from the surrounding countryside, and each type of plant has grains of a distinctive shape.
    - speaker: Lecturer
      text: So by examining a column of peat, we can see how the landscape changed.
    - speaker: Lecturer
      text: If tree pollen suddenly declines, and we begin to find cereals and weeds, we can be fairly confident that farmers have arrived.
    - speaker: Lecturer
      text: The other thing that bogs store is carbon.
    - speaker: Lecturer
      text: Peatlands cover only about three per cent of the world's land, yet they hold more carbon than all the trees in all its forests.
    - speaker: Lecturer
      text: Unfortunately, for centuries they were regarded as wasteland. Some peat was cut for fuel, and some was sold to gardeners, but by far the greatest damage was done by digging ditches to drain the land for farming and forestry.
    - speaker: Lecturer
      text: As soon as peat dries, air gets in, decay starts again, and the carbon is released.
    - speaker: Lecturer
      text: The ground itself shrinks. At one site in eastern England, an iron post that was buried up to its top in the middle of the nineteenth century now stands about four metres above the surface.
    - speaker: Lecturer
      text: Dry peat can also catch fire, and since it burns underground, such fires may last for months.
    - speaker: Lecturer
      text: The good news is that the remedy is quite simple. You block the ditches, and you let the water rise.
      spokenText: The good news is that the remedy is quite simple. You block the ditches, and you let the wawder rise.
    - speaker: Lecturer
      text: Where the surface is bare, you may also need to spread fragments of living moss.
    - speaker: Lecturer
      text: This won't replace the lost peat in our lifetime, and it's important to be honest about that. The purpose is to protect what's left.
    - speaker: Lecturer
      text: Interestingly, some of this work is paid for by water companies, because streams from damaged bogs are stained brown, and removing the colour is expensive.
      spokenText: Interestingly, some of this work is paid for by wawder companies, because streams from damaged bogs are stained brown, and removing the colour is expensive.
    - speaker: Lecturer
      text: Finally, a word about safety. Please stay on the wooden walkway unless I tell you otherwise.
    - speaker: Lecturer
      text: The patches of bright green may look like a lawn, but they're the wettest places of all, and I don't want to add any of you to the archive.
