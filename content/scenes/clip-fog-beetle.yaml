actors:
  sun: {x: 540, y: 190}
  fog: {x: 1500, opacity: 0.7}
  beetle: {x: 540, y: 408, scale: 0.8, rotation: -26}
  drop: {x: 708, y: 268, scale: 0}
  Tangeni: {voice: male_1, x: 60, y: 505, appearance: {skin: "#74452B", outfit: jacket, top: "#5B8A5C", trim: "#F7EBD6", bottom: "#8A6A42", hat: sun-hat}}
beats:
  - pauseSeconds: 0.8
    actions: [{actor: Tangeni, x: 360, seconds: 2.8}]
  - speaker: Tangeni
    text: This is the Namib Desert, one of the most arid places on Earth.
    spokenText: This is the Nah mib Desert, one of the most arid places on Earth.
  - speaker: Tangeni
    text: Rain is scarce here. But on some mornings, fog rolls in from the sea.
    actions: [{actor: fog, x: 720, seconds: 4.5}, {actor: sun, opacity: 0.4, seconds: 4}, {actor: Tangeni, gesture: shrug}, {actor: Tangeni, gesture: point, delaySeconds: 2.4}]
  - speaker: Tangeni
    text: One species of beetle climbs to the top of a dune, and stands on its head.
    isThumbnail: true
    camera: {x: 530, y: 270, zoom: 1.6}
    actions: [{actor: Tangeni, mood: happy}, {actor: beetle, x: 700, y: 318, seconds: 3}, {actor: beetle, rotation: 36, y: 307, seconds: 0.6, delaySeconds: 3.1}]
  - speaker: Tangeni
    text: Tiny drops accumulate on its back, and roll down into its mouth.
    pauseSeconds: 0.6
    camera: {x: 715, y: 285, zoom: 3}
    actions: [{actor: Tangeni, gesture: rest}, {actor: drop, scale: 0.7, seconds: 2}, {actor: drop, x: 742, y: 318, seconds: 1.4, delaySeconds: 2.6}, {actor: drop, scale: 0, delaySeconds: 4.4}]
  - speaker: Tangeni
    text: Soon the sun is high, and the fog evaporates.
    actions: [{actor: fog, opacity: 0, seconds: 3}, {actor: sun, opacity: 1, y: 80, seconds: 3}, {actor: beetle, rotation: 0, y: 318}, {actor: Tangeni, gesture: point_up}]
  - speaker: Tangeni
    text: With one clever trick, the beetle thrives here.
    actions: [{actor: Tangeni, gesture: rest}, {actor: beetle, x: 1030, y: 450, seconds: 4}]
  - speaker: Tangeni
    text: My own bottle is empty. So tomorrow, I may have to try it myself.
    pauseSeconds: 1.2
    camera: {x: 420, y: 270, zoom: 1.8}
    actions: [{actor: Tangeni, gesture: hold, holds: bottle, mood: sad}, {actor: Tangeni, gesture: shrug, mood: happy, delaySeconds: 2.6}]
