actors:
  Mei: {voice: female_1, x: 230, y: 505, facing: left, mood: sad, appearance: {skin: "#F2CBA2", hair: "#1D1826", hairstyle: bob, top: "#D63B43", trim: "#FFD9A0"}}
  Sam: {voice: male_1, x: 800, y: 505, facing: left, appearance: {skin: "#7D4B2E", hairstyle: curly, outfit: apron, top: "#4A6FD0", trim: "#FFF4E0"}}
  table: {x: 470, y: 520}
  steam: {x: 470, y: 325, opacity: 0, motion: float}
  dumplings: {x: 470, y: 394}
  lid: {x: 470, y: 368}
  heart: {x: 470, y: 230, scale: 0, motion: float}
beats:
  - pauseSeconds: 1
    actions: [{actor: Sam, x: 640, seconds: 1.4}]
  - speaker: Sam
    text: You have been very quiet today, Mei.
    spokenText: You have been very quiet today, May.
  - speaker: Mei
    text: It is New Year at home. Everyone is together, and I am homesick.
    camera: {x: 260, y: 250, zoom: 1.8}
    actions: [{actor: Mei, gesture: think}]
  - speaker: Sam
    text: I know. Cheer up, and look under this lid.
    pauseSeconds: 0.7
    actions: [{actor: Sam, mood: happy, gesture: point_down}, {actor: Mei, facing: right, gesture: rest, x: 310, seconds: 1, delaySeconds: 1.4}, {actor: lid, y: 290, opacity: 0, seconds: 0.6, delaySeconds: 3.2}, {actor: steam, opacity: 1, delaySeconds: 3.4}]
  - speaker: Mei
    text: Dumplings! They smell just like my grandmother's.
    isThumbnail: true
    camera: {x: 470, y: 280, zoom: 1.5}
    actions: [{actor: Mei, mood: happy, gesture: cheer}, {actor: Sam, gesture: hands_on_hips}]
  - speaker: Sam
    text: They should. I called her and asked for the recipe.
    camera: {x: 680, y: 280, zoom: 1.8}
    actions: [{actor: Sam, gesture: rest}, {actor: Mei, gesture: rest}]
  - speaker: Mei
    text: But she doesn't speak any English!
    camera: {x: 290, y: 280, zoom: 1.8}
    actions: [{actor: Mei, mood: surprised, gesture: shrug}]
  - speaker: Sam
    text: She held every ingredient up to the camera. It took three hours.
    camera: {x: 680, y: 280, zoom: 1.8}
    actions: [{actor: Sam, gesture: point_up}, {actor: Sam, mood: tired, gesture: shrug, delaySeconds: 2.8}, {actor: Mei, gesture: rest}]
  - speaker: Mei
    text: They are the ugliest dumplings I have ever seen. And you are the best roommate.
    pauseSeconds: 1.3
    camera: {x: 470, y: 280, zoom: 1.5}
    actions: [{actor: Mei, mood: happy}, {actor: Sam, mood: embarrassed, gesture: rest}, {actor: Sam, mood: happy, delaySeconds: 3.6}, {actor: heart, scale: 1, delaySeconds: 3.8}]
