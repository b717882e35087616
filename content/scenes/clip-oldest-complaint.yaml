actors:
  clay-tablet: {x: 480, y: 294}
  copper: {x: 480, y: 150, scale: 0}
  Curator: {voice: male_1, x: 670, y: 505, facing: left, mood: happy, appearance: {skin: "#CB9366", hair: "#3A2622", hairstyle: curly, facialHair: beard, hasGlasses: true, outfit: jacket, top: "#E8735A", trim: "#FFE3B8", bottom: "#3A2C4A"}}
  Yuna: {voice: female_1, x: -80, y: 505, scale: 0.96, appearance: {skin: "#F2CBA2", hair: "#1D1826", hairstyle: ponytail, outfit: tee, top: "#7CC45A", bottom: "#44506E"}}
beats:
  - pauseSeconds: 1
    actions: [{actor: Yuna, x: 290, seconds: 2.4}]
  - speaker: Curator
    text: Archaeologists excavated this clay tablet in Iraq.
    actions: [{actor: Curator, gesture: point}]
  - speaker: Curator
    text: The artifact is nearly four thousand years old.
    camera: {y: 300, zoom: 1.7}
    actions: [{actor: Curator, gesture: hands_on_hips}]
  - speaker: Yuna
    text: What does the inscription say? Is it the secret of a lost civilization?
    isThumbnail: true
    camera: {y: 280, zoom: 1.5}
    actions: [{actor: Yuna, gesture: think}, {actor: Yuna, gesture: cheer, mood: happy, delaySeconds: 2.2}]
  - speaker: Curator
    text: Not quite. A customer is complaining that a merchant offered him bad copper.
    camera: {x: 620, y: 235, zoom: 1.7}
    actions: [{actor: Curator, gesture: rest}, {actor: Yuna, gesture: rest}, {actor: copper, scale: 1, delaySeconds: 2.8}]
  - speaker: Yuna
    text: Is that all? What did he want?
    camera: {x: 320, y: 235, zoom: 1.7}
    actions: [{actor: Yuna, gesture: shrug, mood: surprised}]
  - speaker: Curator
    text: A refund. He also says that the service was rude.
    actions: [{actor: Yuna, gesture: rest, mood: neutral}, {actor: copper, scale: 0, delaySeconds: 2.4}]
  - speaker: Yuna
    text: I wrote the same thing about a pizza last night.
    camera: {x: 320, y: 270, zoom: 1.7}
    actions: [{actor: Yuna, gesture: hold, holds: computer, mood: embarrassed}]
  - speaker: Curator
    text: You see? Only the tablet has changed.
    pauseSeconds: 1.3
    camera: {y: 280, zoom: 1.5}
    actions: [{actor: Curator, gesture: shrug}, {actor: Yuna, mood: happy, delaySeconds: 1.6}]
