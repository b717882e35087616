actors:
  diagram: {x: 700, y: 350, opacity: 0}
  sea: {x: 700, y: 350, opacity: 0}
  layers: {x: 700, y: 350, opacity: 0}
  fold: {x: 700, y: 350, opacity: 0}
  seabed: {x: 700, y: 350, opacity: 0}
  ammonite: {x: 700, y: 190, scale: 0.6, opacity: 0}
  Pema: {voice: female_1, x: -60, y: 505, mood: happy, appearance: {skin: "#D29A68", hairstyle: long, outfit: jacket, top: "#D63B43", trim: "#2B3262", shoes: "#6E4029", hat: beanie}}
beats:
  - pauseSeconds: 1
    actions: [{actor: Pema, x: 290, seconds: 3}]
  - speaker: Pema
    text: We are high in the Himalayas, far from any ocean.
  - speaker: Pema
    text: So what is this doing here? It is the fossil of a sea creature.
    isThumbnail: true
    camera: {x: 380, y: 220, zoom: 1.6}
    actions: [{actor: Pema, gesture: hold, holds: held-ammonite, mood: surprised}, {actor: Pema, mood: happy, delaySeconds: 2}]
  - speaker: Pema
    text: Long ago, it died and sank to the bottom of the sea.
    actions: [{actor: Pema, holds: "", gesture: point, mood: neutral}, {actor: diagram, opacity: 1}, {actor: sea, opacity: 1}, {actor: seabed, opacity: 1}, {actor: ammonite, opacity: 1}, {actor: ammonite, y: 302, seconds: 2.4, delaySeconds: 1}]
  - speaker: Pema
    text: Sediment buried it, layer after layer, and slowly turned to rock.
    camera: {x: 700, y: 225, zoom: 1.7}
    actions: [{actor: layers, opacity: 1, seconds: 2.4}, {actor: Pema, gesture: rest}]
  - speaker: Pema
    text: Then, about fifty million years ago, India collided with Asia.
    actions: [{actor: fold, opacity: 1, seconds: 1, delaySeconds: 2.6}, {actor: sea, opacity: 0, seconds: 1, delaySeconds: 2.6}]
  - speaker: Pema
    text: The sea floor rose into mountains. The change was gradual, and it has not stopped.
    camera: {x: 700, y: 225, zoom: 1.7}
    actions: [{actor: fold, y: 320, seconds: 3}, {actor: ammonite, y: 176, seconds: 3}]
  - speaker: Pema
    text: I walked for nine days to get up here. This little animal never took a single step.
    pauseSeconds: 1.2
    camera: {x: 230, y: 270, zoom: 1.95}
    actions: [{actor: Pema, mood: tired, gesture: hands_on_hips}, {actor: Pema, mood: happy, gesture: hold, holds: held-ammonite, delaySeconds: 2.6}]
