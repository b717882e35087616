actors:
  winter: {opacity: 0}
  spring: {opacity: 0}
  Bruno: {voice: male_1, x: 340, y: 500, scale: 1.15, mood: tired, appearance: {head: bear-head, torso: bear-torso, hat: nightcap, skin: "#96603A", top: "#96603A", bottom: "#96603A", shoes: "#7B4A2E", legLength: 66}}
  Rita: {voice: female_2, x: 1080, y: 500, facing: left, mood: happy, appearance: {head: fox-head, torso: fox-torso, skin: "#5A2B24", top: "#DE6A22", bottom: "#DE6A22", shoes: "#5A2B24", legLength: 66}}
  snore: {x: 670, y: 200, opacity: 0, motion: float}
  snowfall: {opacity: 0, motion: fall}
beats:
  - pauseSeconds: 1.2
    actions: [{actor: Rita, x: 610, seconds: 2.4}]
  - speaker: Rita
    text: Bruno, it is nearly winter. Don't bears hibernate?
  - speaker: Bruno
    text: I am exhausted, but I just can't sleep.
    camera: {x: 290, y: 280, zoom: 1.8}
    actions: [{actor: Bruno, gesture: shrug}]
  - speaker: Rita
    text: I suggest counting snowflakes. I will show you.
    isThumbnail: true
    camera: {y: 290, zoom: 1.45}
    actions: [{actor: snowfall, opacity: 1, seconds: 1}, {actor: Rita, gesture: point_up}, {actor: Bruno, gesture: rest}]
  - speaker: Rita
    text: It never works on me. Foxes are nocturnal.
    camera: {x: 680, y: 310, zoom: 1.8}
    actions: [{actor: Rita, gesture: hands_on_hips}]
  - speaker: Rita
    text: One. Two. Three.
    pauseSeconds: 1.6
    camera: {x: 680, y: 280, zoom: 1.8}
    actions: [{actor: Rita, gesture: point_up, mood: tired}, {actor: Rita, gesture: rest, mood: asleep, delaySeconds: 1.8}, {actor: snore, opacity: 1, delaySeconds: 2}]
  - speaker: Bruno
    text: Rita? What comes after three?
    pauseSeconds: 0.5
    camera: {y: 290, zoom: 1.45}
    actions: [{actor: Bruno, mood: neutral, gesture: think}]
  - speaker: Bruno
    text: Oh well. I will take a short nap while I wait.
    actions: [{actor: Bruno, mood: tired, gesture: cheer}, {actor: Bruno, mood: asleep, gesture: rest, delaySeconds: 3}]
  - pauseSeconds: 2
    actions: [{actor: winter, opacity: 1, seconds: 0.8}]
  - pauseSeconds: 1.4
    actions: [{actor: spring, opacity: 1, seconds: 0.8}, {actor: snowfall, opacity: 0}]
  - speaker: Rita
    text: Four! You see? I am still wide awake.
    actions: [{actor: Rita, mood: happy, gesture: cheer}, {actor: snore, opacity: 0, seconds: 0.1}]
  - speaker: Bruno
    text: Good morning, Rita. It is April.
    pauseSeconds: 1.3
    camera: {y: 290, zoom: 1.45}
    actions: [{actor: Bruno, mood: happy}, {actor: Rita, mood: surprised, gesture: rest, delaySeconds: 1.8}]
