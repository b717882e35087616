actors:
  Hare: {voice: male_1, x: 380, y: 490, facing: left, mood: happy, appearance: {head: hare-head, torso: hare-suit, hat: helmet, skin: "#FFFFFF", top: "#E8701C", bottom: "#E8701C", shoes: "#F4F6FC", legLength: 80}}
  Tortoise: {voice: female_1, x: 20, y: 515, scale: 0.92, appearance: {head: tortoise-head, torso: tortoise-shell, hat: helmet, hasGlasses: true, skin: "#4A9BD0", top: "#E4E8F4", bottom: "#E4E8F4", shoes: "#4A9BD0", legLength: 54}}
beats:
  - pauseSeconds: 0.9
    actions: [{actor: Tortoise, x: 160, seconds: 2.6}]
  - speaker: Hare
    text: Let's race to the flag! This time, I am confident.
    isThumbnail: true
    camera: {x: 330, y: 280, zoom: 1.45}
    actions: [{actor: Hare, gesture: cheer}]
  - speaker: Tortoise
    text: Be careful. Gravity is much weaker on the Moon.
    camera: {x: 300, y: 280, zoom: 1.5}
    actions: [{actor: Tortoise, gesture: point_up}, {actor: Hare, gesture: hands_on_hips}]
  - speaker: Hare
    text: You can walk around that crater. I will take a shortcut and jump over it.
    actions: [{actor: Hare, facing: right, gesture: point_down}, {actor: Tortoise, gesture: rest}]
  - speaker: Tortoise
    text: If you jump too hard, you will orbit the Moon.
    camera: {x: 330, y: 280, zoom: 1.45}
    actions: [{actor: Tortoise, mood: sad}]
  - speaker: Hare
    text: You always exaggerate. Three, two, one, go!
    camera: {x: 330, y: 280, zoom: 1.45}
    actions: [{actor: Hare, gesture: shrug}, {actor: Hare, gesture: rest, motion: shake, delaySeconds: 2}]
  - pauseSeconds: 3
    actions: [{actor: Hare, motion: float, gesture: cheer, mood: surprised, x: 720, y: -80, isCarried: true, seconds: 1.8}, {actor: Tortoise, mood: neutral, x: 790, seconds: 6, delaySeconds: 1.2}]
  - speaker: Tortoise
    text: Slow and steady. Slow and steady.
    pauseSeconds: 1.4
    actions: [{actor: Hare, x: -200, y: 150, scale: 0.42, rotation: 70, isCarried: true, seconds: 0.01}]
  - speaker: Tortoise
    text: And that makes two races to me.
    actions: [{actor: Tortoise, facing: left, mood: happy, gesture: cheer}, {actor: Hare, x: 980, y: 70, gesture: wave, mood: embarrassed, isCarried: true, seconds: 8}]
  - speaker: Hare
    text: How about the best of five?
  - speaker: Tortoise
    text: Ask me the next time you come around.
    pauseSeconds: 1.2
    actions: [{actor: Tortoise, gesture: wave}]
