actors:
  moon: {x: 530, y: 100, opacity: 0.5}
  far-water: {y: 291, opacity: 0}
  Hugo: {voice: male_1, x: 120, y: 505, mood: happy, holds: microphone, gesture: hold, appearance: {skin: "#F6CDB0", hair: "#C9A04C", hairstyle: quiff, outfit: coat, top: "#6B4BB0", trim: "#F7EBD6"}}
  Morag: {voice: female_1, x: 1150, y: 510, facing: left, scale: 0.9, motion: float, appearance: {skin: "#EBB590", hair: "#C9C7D1", hairstyle: bob, top: "#24506E", hat: rain-hat}}
  boat: {x: 1160, y: 480, motion: float}
  near-water: {y: 570, motion: float}
beats:
  - pauseSeconds: 0.8
    actions: [{actor: Hugo, x: 340, seconds: 2.2}]
  - speaker: Hugo
    text: Twice a day, this road to the island disappears under the sea.
  - speaker: Hugo
    text: The main cause is up there. The Moon's gravity pulls on the oceans.
    camera: {x: 440, y: 190, zoom: 1.7}
    actions: [{actor: Hugo, gesture: point_up}, {actor: moon, opacity: 1, seconds: 1}]
  - speaker: Hugo
    text: As the Earth rotates, the tide rises and falls.
    actions: [{actor: Hugo, gesture: hold}, {actor: far-water, opacity: 1, seconds: 3}, {actor: near-water, y: 482, seconds: 3.4}]
  - speaker: Morag
    text: Excuse me! Have you checked the time?
    actions: [{actor: Morag, x: 700, isCarried: true, gesture: wave, seconds: 2}, {actor: boat, x: 710, seconds: 2}]
  - speaker: Hugo
    text: Not now, please. The water submerges the road very quickly.
    isThumbnail: true
    camera: {x: 540, y: 290, zoom: 1.3}
    actions: [{actor: Hugo, mood: annoyed}, {actor: Hugo, mood: happy, delaySeconds: 1.6}, {actor: Morag, gesture: hands_on_hips, mood: tired}, {actor: near-water, y: 452, seconds: 4}]
  - speaker: Hugo
    text: And careless visitors find themselves completely isolated.
    camera: {x: 340, y: 250, zoom: 2}
    actions: [{actor: near-water, y: 400, seconds: 3}, {actor: boat, y: 420, seconds: 3}, {actor: Morag, y: 450, seconds: 3}]
  - speaker: Hugo
    text: Oh dear.
    pauseSeconds: 0.7
    actions: [{actor: Hugo, mood: embarrassed, gesture: shrug}]
  - speaker: Morag
    text: Get in. You are my third expert this week.
    pauseSeconds: 1.3
    camera: {x: 500, y: 270, zoom: 1.3}
    actions: [{actor: Morag, mood: happy, gesture: point_down, x: 610, isCarried: true, seconds: 2}, {actor: boat, x: 620, seconds: 2}]
