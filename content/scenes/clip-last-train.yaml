actors:
  train: {x: -560, y: 424}
  platform: {}
  Walter: {voice: male_1, x: 340, y: 510, appearance: {skin: "#9A6442", hair: "#DADAE0", hairstyle: bald, facialHair: beard, outfit: coat, top: "#B98A55", trim: "#8C2F39", hat: flat-cap}}
  Lena: {voice: female_1, x: 1050, y: 510, facing: left, mood: surprised, appearance: {skin: "#F6CDB0", hair: "#A8442A", hairstyle: ponytail, outfit: jacket, top: "#E8657F", trim: "#FFF4E0"}}
beats:
  - pauseSeconds: 0.9
    actions: [{actor: Lena, x: 590, seconds: 1.6}]
  - speaker: Lena
    text: Is this the platform for the last train north?
  - speaker: Walter
    text: It is. And here it comes.
    actions: [{actor: train, x: 480, seconds: 4}, {actor: Lena, mood: happy}]
  - speaker: Lena
    text: Oh no. My wallet is gone. I can't pay the fare.
    camera: {x: 670, y: 290, zoom: 1.8}
    actions: [{actor: Lena, mood: surprised, gesture: hands_on_hips}, {actor: Lena, mood: sad, gesture: shrug, delaySeconds: 2}]
  - speaker: Lena
    text: And my sister is getting married in the morning.
    camera: {x: 670, y: 290, zoom: 1.8}
    actions: [{actor: Lena, gesture: think}]
  - speaker: Walter
    text: Then take my ticket. I can travel tomorrow.
    isThumbnail: true
    camera: {x: 400, y: 240, zoom: 1.3}
    actions: [{actor: Walter, gesture: hold, holds: ticket, mood: happy}, {actor: Lena, mood: surprised, gesture: rest, delaySeconds: 0.8}]
  - speaker: Lena
    text: I am so grateful. How much do I owe you?
    camera: {x: 400, y: 240, zoom: 1.3}
    actions: [{actor: Lena, x: 560, gesture: hold, mood: happy}, {actor: Lena, holds: ticket, delaySeconds: 0.6}, {actor: Walter, holds: "", gesture: rest, delaySeconds: 0.6}]
  - speaker: Walter
    text: Nothing. Forty years ago, a stranger did the same for me.
    camera: {x: 400, y: 290, zoom: 1.8}
  - speaker: Walter
    text: Don't hesitate. Go!
    pauseSeconds: 0.6
    actions: [{actor: Walter, gesture: point}, {actor: Lena, facing: right, x: 725, y: 424, scale: 0.62, seconds: 1.4, delaySeconds: 0.6}, {actor: Lena, opacity: 0, seconds: 0.15, delaySeconds: 2.4}]
  - pauseSeconds: 2.6
    actions: [{actor: train, x: 1520, seconds: 2.8}, {actor: Walter, gesture: wave}]
  - speaker: Walter
    text: There, my friend. Now I have paid you back.
    pauseSeconds: 1.2
    camera: {x: 380, y: 220, zoom: 1.5}
    actions: [{actor: Walter, gesture: rest}]
