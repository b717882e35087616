actors:
  drips: {x: 480, y: 130, opacity: 0, motion: fall}
  Amara: {voice: female_1, x: -80, y: 505, appearance: {skin: "#8A5636", hairstyle: afro, outfit: coat, top: "#F2A52B", trim: "#FFF4E0"}}
  Landlord: {voice: male_1, x: 650, y: 505, facing: left, mood: happy, appearance: {skin: "#F0BE98", hair: "#77706E", hairstyle: bald, facialHair: moustache, top: "#5B8A4C", trim: "#E9DDB0", bottom: "#5C3A28"}}
  downpour: {x: 650, y: 62, opacity: 0, motion: shake}
beats:
  - pauseSeconds: 1.2
    actions: [{actor: Amara, x: 310, seconds: 2.2}]
  - speaker: Landlord
    text: And here is the room. Isn't it cozy?
    actions: [{actor: Landlord, gesture: shrug}]
  - speaker: Amara
    text: Your advertisement said it was spacious.
    camera: {x: 280, y: 280, zoom: 1.8}
    actions: [{actor: Amara, gesture: hold, holds: paper, mood: annoyed}, {actor: Landlord, gesture: rest}]
  - speaker: Landlord
    text: It is, if you look out of the window.
    camera: {x: 660, y: 250, zoom: 1.8}
    actions: [{actor: Landlord, gesture: point_up}, {actor: Amara, gesture: rest}]
  - speaker: Amara
    text: It also said that the room was furnished.
    actions: [{actor: Amara, holds: "", gesture: hands_on_hips}, {actor: Landlord, gesture: rest}]
  - speaker: Landlord
    text: There is the chair. And the bucket is included.
    pauseSeconds: 0.8
    actions: [{actor: Landlord, gesture: point}, {actor: Amara, facing: left, delaySeconds: 0.5}, {actor: Landlord, gesture: point_down, delaySeconds: 1.6}, {actor: Amara, facing: right, delaySeconds: 2}, {actor: drips, opacity: 1, delaySeconds: 2.6}]
  - speaker: Amara
    text: Why do I need a bucket? Wait. Is that a leak?
    camera: {y: 280, zoom: 1.3}
    actions: [{actor: Amara, gesture: think}, {actor: Amara, mood: surprised, gesture: point_up, delaySeconds: 1.8}, {actor: Landlord, gesture: rest}]
  - speaker: Landlord
    text: We call it a private shower. Now, about the deposit.
    camera: {y: 280, zoom: 1.3}
    actions: [{actor: Amara, mood: annoyed, gesture: rest}]
  - pauseSeconds: 1.4
    actions: [{actor: downpour, opacity: 1, seconds: 0.2}, {actor: Landlord, mood: surprised, gesture: shrug, motion: shake}, {actor: Amara, gesture: hold, holds: umbrella, mood: happy, delaySeconds: 0.6}]
  - speaker: Amara
    text: I will come back when you have finished your shower.
    isThumbnail: true
    camera: {y: 262, zoom: 1.25}
    actions: [{actor: Landlord, mood: sad, motion: none}]
  - pauseSeconds: 2
    actions: [{actor: Amara, facing: left, x: -160, seconds: 2}, {actor: Landlord, gesture: wave}]
