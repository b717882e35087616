actors:
  plane: {x: 60, y: 250, rotation: -8, scale: 0.8}
  duck: {x: 480, y: 380, scale: 0}
  suitcase: {x: -80, y: 380}
  second-suitcase: {x: -110, y: 380}
  Tomas: {voice: male_1, x: 300, y: 505, appearance: {skin: "#F0BE98", hair: "#6B3F23", hairstyle: quiff, outfit: jacket, top: "#31407F", bottom: "#252F61", hasGlasses: true}}
  Priya: {voice: female_1, x: 1060, y: 505, facing: left, appearance: {skin: "#B97A50", hairstyle: long, outfit: dress, top: "#12968A", trim: "#FFD23F", bottom: "#B97A50"}}
beats:
  - pauseSeconds: 1.2
    actions: [{actor: suitcase, x: 480, seconds: 3}, {actor: plane, x: 1080, y: 100, seconds: 16}]
  - speaker: Tomas
    text: At last! There is my luggage.
    actions: [{actor: Tomas, mood: happy, gesture: cheer}, {actor: Priya, x: 660, seconds: 2.2, delaySeconds: 0.6}]
  - speaker: Priya
    text: Excuse me. I think that suitcase is mine.
    actions: [{actor: Priya, gesture: point_down}, {actor: Tomas, mood: surprised, gesture: rest}]
  - speaker: Tomas
    text: Impossible. I bought a red one, so I never make a mistake.
    camera: {x: 310, y: 290, zoom: 1.75}
    actions: [{actor: Tomas, mood: annoyed, gesture: hands_on_hips}, {actor: Priya, gesture: rest}]
  - speaker: Priya
    text: Then our bags must be identical. What is inside yours?
    camera: {x: 640, y: 290, zoom: 1.7}
    actions: [{actor: Priya, gesture: shrug}]
  - speaker: Tomas
    text: Three suits and some very serious books. Look!
    actions: [{actor: Tomas, mood: happy, gesture: point_down}, {actor: Priya, gesture: rest}, {actor: suitcase, motion: shake, delaySeconds: 2.6}]
  - pauseSeconds: 1.2
    camera: {y: 290, zoom: 1.4}
    actions: [{actor: suitcase, motion: none}, {actor: duck, y: 304, scale: 1.1}, {actor: Tomas, mood: surprised, gesture: shrug}, {actor: Priya, mood: happy}]
  - speaker: Priya
    text: That is a souvenir for my nephew.
    isThumbnail: true
    camera: {y: 290, zoom: 1.4}
  - speaker: Tomas
    text: I apologize. I have never been so embarrassed.
    camera: {x: 310, y: 290, zoom: 1.75}
    actions: [{actor: Tomas, mood: embarrassed, gesture: think}]
  - speaker: Priya
    text: Here comes yours. Is that teddy bear one of the serious books?
    actions: [{actor: second-suitcase, x: 130, seconds: 2}, {actor: Priya, gesture: point}, {actor: Tomas, facing: left, gesture: rest, delaySeconds: 1}]
  - speaker: Tomas
    text: No. He reads them to me.
    pauseSeconds: 1.2
    camera: {x: 280, y: 290, zoom: 1.7}
    actions: [{actor: Tomas, facing: right, gesture: shrug}, {actor: Priya, gesture: rest}]
