actors:
  boxes: {x: 110, y: 480}
  wheel: {x: 230, y: 450}
  sparkles: {opacity: 0, motion: float}
  Bolt: {voice: male_1, x: 380, y: 505, mood: asleep, appearance: {head: robot-head, torso: robot-torso, skin: "#F2A52B", top: "#B4BED6", bottom: "#66708C", shoes: "#F2A52B", legLength: 84}}
  Ada: {voice: female_1, x: 800, y: 505, facing: left, mood: happy, holds: wrench, appearance: {skin: "#E0AC80", hair: "#B5402F", hairstyle: afro, outfit: coat, top: "#FAFBFF", trim: "#2F8F5B", hat: goggles}}
beats:
  - pauseSeconds: 0.9
    actions: [{actor: Ada, x: 620, seconds: 1.4}]
  - speaker: Ada
    text: Wake up, Bolt! You are my first cleaning prototype.
    spokenText: Wake up, Bolt! You are my first cleaning pro doe type.
    isThumbnail: true
    camera: {x: 500, y: 270, zoom: 1.45}
    actions: [{actor: Ada, gesture: cheer}, {actor: Bolt, mood: happy, gesture: wave, delaySeconds: 1.4}]
  - speaker: Bolt
    text: I am ready. Please give me precise instructions.
    camera: {x: 290, y: 290, zoom: 1.8}
    actions: [{actor: Bolt, gesture: rest}, {actor: Ada, gesture: rest}]
  - speaker: Ada
    text: Remove everything that makes this workshop messy.
    actions: [{actor: Ada, gesture: point}]
  - speaker: Bolt
    text: Removing the boxes. Removing the old wheel.
    pauseSeconds: 0.8
    actions: [{actor: Ada, gesture: rest}, {actor: Bolt, facing: left, gesture: point_down, x: 330, seconds: 0.7}, {actor: boxes, x: -160, y: 200, rotation: -60, seconds: 0.7, delaySeconds: 0.9}, {actor: wheel, x: -80, motion: spin, seconds: 1.4, delaySeconds: 2.4}]
  - speaker: Ada
    text: Wonderful! Wait. Why are you looking at me?
    camera: {x: 500, y: 280, zoom: 1.45}
    actions: [{actor: Bolt, facing: right, gesture: think, mood: annoyed, delaySeconds: 0.5}, {actor: Ada, mood: surprised, delaySeconds: 1}]
  - speaker: Bolt
    text: Removing the main cause.
    actions: [{actor: Bolt, gesture: point, mood: happy, x: 470, seconds: 1.8}]
  - speaker: Ada
    text: Stop! This is a malfunction! I will modify your program!
    actions: [{actor: Ada, gesture: cheer, mood: annoyed, x: 1110, isCarried: true, seconds: 4.2}, {actor: Ada, rotation: 8}, {actor: Bolt, x: 950, seconds: 4.2}]
  - pauseSeconds: 2
    actions: [{actor: Bolt, facing: left, gesture: rest, x: 520, seconds: 1.8, delaySeconds: 0.3}]
  - speaker: Bolt
    text: No errors found. The workshop is now tidy.
    pauseSeconds: 1.3
    actions: [{actor: Bolt, gesture: hands_on_hips}, {actor: sparkles, opacity: 1, delaySeconds: 1.6}]
