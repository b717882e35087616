actors:
  steam: {x: 290, y: 175, opacity: 0, scale: 1.3, motion: shake}
  Ben: {voice: male_1, x: 290, y: 510, appearance: {skin: "#F6CDB0", hair: "#C8622B", hairstyle: curly, outfit: tee, top: "#F2B544", trim: "#E8453C"}}
  table: {x: 350, y: 528}
  soup: {x: 410, y: 400, opacity: 0}
  flame: {x: 316, y: 274, rotation: 90, scale: 0, motion: shake}
  Chef: {x: 1220, y: 500, facing: left, gesture: hold, holds: dragon-bowl, mood: happy, appearance: {skin: "#D9A273", outfit: apron, top: "#FFFFFF", trim: "#E4E7F0", facialHair: moustache, hat: chef-hat}}
  Server: {voice: female_1, x: 900, y: 505, facing: left, mood: happy, appearance: {skin: "#EDC197", hairstyle: bun, outfit: apron, top: "#F7EBD6", trim: "#C9342F"}}
beats:
  - pauseSeconds: 1
    actions: [{actor: Server, x: 590, seconds: 1.8}]
  - speaker: Server
    text: Good evening. I recommend the mild noodles.
  - speaker: Ben
    text: Mild food is so bland. Bring me the Red Dragon!
    camera: {x: 250, y: 290, zoom: 1.8}
    actions: [{actor: Ben, mood: annoyed}, {actor: Ben, mood: happy, gesture: point_up, delaySeconds: 2}]
  - speaker: Server
    text: It is very spicy, sir. Perhaps a small portion?
    camera: {x: 680, y: 280, zoom: 1.8}
    actions: [{actor: Server, mood: sad}, {actor: Ben, gesture: hands_on_hips}]
  - speaker: Ben
    text: A large one. I am afraid of nothing. Ah, that was quick!
    pauseSeconds: 0.6
    actions: [{actor: Server, gesture: hold, holds: soup, mood: neutral}, {actor: Server, x: 530, seconds: 0.8, delaySeconds: 1.6}, {actor: Server, holds: "", gesture: rest, x: 590, seconds: 0.8, delaySeconds: 2.6}, {actor: soup, opacity: 1, seconds: 0.1, delaySeconds: 2.6}]
  - pauseSeconds: 1.3
    camera: {x: 250, y: 290, zoom: 1.8}
    actions: [{actor: soup, opacity: 0, seconds: 0.01}, {actor: Ben, holds: soup, gesture: think}]
  - speaker: Ben
    text: Water! Milk! Snow! I regret everything!
    isThumbnail: true
    camera: {x: 440, y: 270, zoom: 1.4}
    actions: [{actor: soup, opacity: 1, seconds: 0.01}, {actor: Ben, holds: "", mood: embarrassed, gesture: cheer, motion: shake}, {actor: flame, scale: 0.8}, {actor: steam, opacity: 1}, {actor: Server, mood: surprised}]
  - speaker: Server
    text: But sir, that was only the free soup.
    camera: {x: 440, y: 270, zoom: 1.4}
    actions: [{actor: flame, scale: 0}, {actor: Ben, motion: none, gesture: rest}, {actor: Server, mood: neutral, gesture: shrug}]
  - speaker: Server
    text: Here comes your Red Dragon now.
    actions: [{actor: Chef, x: 880, seconds: 2}, {actor: Server, facing: right, mood: happy, gesture: rest}, {actor: Ben, mood: surprised}, {actor: steam, opacity: 0}]
  - speaker: Ben
    text: You know, I hear the mild noodles are excellent.
    pauseSeconds: 1.2
    actions: [{actor: Ben, mood: embarrassed, y: 640, seconds: 4}, {actor: Server, facing: left, gesture: hands_on_hips}]
