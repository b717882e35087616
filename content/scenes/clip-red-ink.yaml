actors:
  Professor: {voice: female_1, x: 620, y: 495, facing: left, appearance: {skin: "#A56B45", hair: "#D5D3DC", hairstyle: bun, hasGlasses: true, outfit: jacket, top: "#6B4BB0", trim: "#F7E3B0"}}
  desk: {x: 680, y: 530}
  Diego: {voice: male_1, x: -70, y: 505, mood: sad, appearance: {skin: "#DDA577", hairstyle: quiff, top: "#E2793A", trim: "#FFE3C2"}}
beats:
  - pauseSeconds: 1.4
    actions: [{actor: Diego, x: 350, seconds: 2.6}]
  - speaker: Diego
    text: Professor, I can't meet the deadline. I think I should give up.
  - speaker: Professor
    text: You look overwhelmed. Before you decide, read this page.
    camera: {x: 690, y: 270, zoom: 1.8}
    actions: [{actor: Professor, mood: sad}, {actor: Professor, mood: neutral, gesture: hold, holds: draft, delaySeconds: 1.8}]
  - speaker: Diego
    text: It is covered in red ink. It is even worse than mine! Who wrote it?
    isThumbnail: true
    camera: {y: 250, zoom: 1.45}
    actions: [{actor: Professor, gesture: rest, holds: "", mood: happy}, {actor: Diego, gesture: hold, holds: draft, mood: surprised}]
  - speaker: Professor
    text: I did. It was the first draft of my thesis.
    camera: {x: 690, y: 270, zoom: 1.8}
    actions: [{actor: Diego, gesture: rest, holds: ""}]
  - speaker: Diego
    text: The one that won that prize?
    camera: {x: 420, y: 220, zoom: 1.8}
    actions: [{actor: Diego, gesture: point_up}]
  - speaker: Professor
    text: Yes. I had to revise that page eleven times.
    camera: {y: 250, zoom: 1.45}
    actions: [{actor: Professor, gesture: shrug}, {actor: Diego, gesture: think, mood: neutral}]
  - speaker: Diego
    text: Then could I have an extension? Just one week?
    camera: {x: 280, y: 270, zoom: 1.8}
    actions: [{actor: Diego, gesture: rest, mood: happy}, {actor: Professor, gesture: rest}]
  - speaker: Professor
    text: Take two. And take my red pen. It knows the way.
    pauseSeconds: 1.6
    actions: [{actor: Professor, gesture: hold, holds: pen, delaySeconds: 1}, {actor: Diego, x: 395, gesture: hold, seconds: 0.8, delaySeconds: 2.4}, {actor: Professor, gesture: rest, holds: "", delaySeconds: 3.6}, {actor: Diego, holds: pen, gesture: cheer, delaySeconds: 3.6}]
