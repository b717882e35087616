actors:
  gull: {x: 380, y: 140, motion: float}
  fish: {x: 520, y: 490, motion: float}
  Aunt Flo: {voice: female_1, x: 100, y: 308, scale: 0.82, appearance: {head: penguin-head, torso: penguin-torso, hat: wool-hat, skin: "#1F2747", top: "#1F2747", bottom: "#F59A2B", shoes: "#F59A2B", legLength: 28}}
  Pip: {voice: male_1, x: 220, y: 308, scale: 0.66, appearance: {head: penguin-head, torso: penguin-torso, hat: pilot-cap, skin: "#1F2747", top: "#1F2747", bottom: "#F59A2B", shoes: "#F59A2B", legLength: 28}}
  water: {}
  splash: {x: 600, y: 322, scale: 0}
beats:
  - pauseSeconds: 1
    actions: [{actor: gull, x: 1060, y: 70, seconds: 18}, {actor: Pip, x: 280, seconds: 1.2}, {actor: fish, x: 1020, seconds: 32}]
  - speaker: Pip
    text: Look at that gull. I am so jealous. Today, I am going to fly!
    isThumbnail: true
    camera: {x: 260, y: 205, zoom: 1.8}
    actions: [{actor: Pip, gesture: point_up}, {actor: Pip, mood: happy, delaySeconds: 2.6}]
  - speaker: Aunt Flo
    text: Pip, penguins are aquatic birds. Our wings have adapted to something else.
    camera: {x: 200, y: 200, zoom: 2.2}
    actions: [{actor: Pip, facing: left, gesture: hands_on_hips, mood: annoyed}]
  - speaker: Pip
    text: I only need to accelerate. Watch me!
    camera: {x: 260, y: 205, zoom: 1.8}
    actions: [{actor: Pip, facing: right, gesture: cheer, mood: happy}, {actor: Aunt Flo, gesture: think, mood: sad}]
  - pauseSeconds: 2.8
    actions: [{actor: Pip, x: 560, seconds: 1.5}, {actor: Pip, y: 210, motion: float, seconds: 0.6, delaySeconds: 0.7}, {actor: Pip, y: 420, rotation: 90, mood: surprised, seconds: 0.6, delaySeconds: 1.6}, {actor: splash, scale: 1.4, seconds: 0.3, delaySeconds: 1.9}, {actor: splash, opacity: 0, delaySeconds: 2.4}]
  - speaker: Pip
    text: Wait a moment. I am fast! I can turn! I can dive!
    actions: [{actor: Pip, mood: happy, x: 780, y: 400, seconds: 2.2}, {actor: Pip, facing: left, rotation: -90, x: 930, seconds: 0.01, delaySeconds: 2.3}, {actor: Pip, x: 620, y: 470, seconds: 1.8, delaySeconds: 2.4}, {actor: Aunt Flo, gesture: rest, x: 350, seconds: 3.4}]
  - speaker: Aunt Flo
    text: Are you very disappointed, dear?
    camera: {x: 490, y: 250, zoom: 1.6}
    actions: [{actor: Pip, rotation: 0, gesture: rest, x: 590, y: 385, seconds: 0.8}]
  - speaker: Pip
    text: Not at all. I can fly! The sky was just in the wrong place.
    pauseSeconds: 1.3
    camera: {x: 490, y: 250, zoom: 1.6}
    actions: [{actor: Pip, gesture: cheer}, {actor: Aunt Flo, mood: happy, gesture: hands_on_hips, delaySeconds: 1.4}]
