actors:
  Leo: {voice: male_2, x: 1100, y: 495, facing: left, mood: happy, gesture: hold, holds: flour, scale: 0.95, appearance: {skin: "#F6CDB0", hair: "#E0A63C", hairstyle: quiff, outfit: tee, top: "#4A9BD0"}}
  Father: {voice: male_1, x: 130, y: 508, scale: 1.04, appearance: {skin: "#CB9366", hair: "#55494A", facialHair: moustache, outfit: apron, top: "#9C3D45", trim: "#FFF8EC", hat: baker-cap}}
  Nadia: {voice: female_1, x: 570, y: 508, mood: sad, gesture: hold, holds: letter, appearance: {skin: "#D9A273", hair: "#5B58B8", hairstyle: hijab, outfit: dress, top: "#F2C14E", trim: "#5B58B8"}}
beats:
  - pauseSeconds: 1.2
    actions: [{actor: Father, x: 310, seconds: 1.6}]
  - speaker: Father
    text: Is that the letter from the university? Why are you hiding it?
    actions: [{actor: Nadia, facing: left, gesture: rest, mood: surprised, delaySeconds: 0.8}]
  - speaker: Nadia
    text: They accepted me, Dad. But I am going to turn down the offer.
    isThumbnail: true
    camera: {x: 440, y: 225, zoom: 1.4}
    actions: [{actor: Nadia, gesture: hold, mood: sad}, {actor: Father, mood: happy}, {actor: Father, mood: surprised, delaySeconds: 2.6}]
  - speaker: Father
    text: Because we can't afford the tuition?
    camera: {x: 240, y: 270, zoom: 1.9}
    actions: [{actor: Father, mood: sad}, {actor: Nadia, gesture: rest}]
  - speaker: Nadia
    text: No, they gave me a scholarship.
    camera: {x: 640, y: 280, zoom: 1.9}
  - speaker: Nadia
    text: But if I study abroad, who will help you in the bakery?
    camera: {x: 640, y: 280, zoom: 1.9}
    actions: [{actor: Nadia, gesture: shrug}]
  - speaker: Father
    text: Is that all? Come in, Leo!
    actions: [{actor: Father, mood: happy, gesture: wave}, {actor: Nadia, gesture: rest}, {actor: Leo, x: 810, seconds: 1.6, delaySeconds: 1.2}]
  - speaker: Leo
    text: Good morning! Where shall I put the flour?
    actions: [{actor: Nadia, facing: right, mood: surprised}, {actor: Father, gesture: hands_on_hips}]
  - speaker: Nadia
    text: You hired someone? When?
    camera: {x: 660, y: 280, zoom: 1.9}
    actions: [{actor: Nadia, facing: left}]
  - speaker: Father
    text: The day you applied. I never had any doubt.
    pauseSeconds: 1.6
    camera: {x: 410, y: 260, zoom: 1.6}
    actions: [{actor: Father, gesture: shrug}, {actor: Nadia, mood: happy, delaySeconds: 1.5}, {actor: Nadia, x: 530, gesture: cheer, seconds: 0.8, delaySeconds: 3}]
