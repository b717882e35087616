actors:
  tuesday-cross: {x: 424, y: 172, scale: 0}
  midweek-crosses: {x: 508, y: 172, scale: 0}
  friday-cross: {x: 592, y: 172, scale: 0}
  idea: {x: 690, y: 122, scale: 0}
  Dana: {voice: female_1, x: -70, y: 505, holds: phone, appearance: {skin: "#F6CDB0", hair: "#E0A63C", hairstyle: bob, outfit: jacket, top: "#D6455D"}}
  Omar: {voice: male_1, x: 690, y: 505, facing: left, gesture: hold, holds: mug, appearance: {skin: "#C48A5E", facialHair: beard, top: "#1F7FA8", trim: "#BDE6F5"}}
beats:
  - pauseSeconds: 1
    actions: [{actor: Dana, x: 270, seconds: 1.6}]
  - speaker: Dana
    text: Omar, we need to postpone the meeting. How about Tuesday?
    actions: [{actor: Dana, gesture: hold}]
  - speaker: Omar
    text: I have an appointment with the dentist. Are you available on Wednesday?
    camera: {x: 640, y: 240, zoom: 1.7}
    actions: [{actor: tuesday-cross, scale: 1, delaySeconds: 1}, {actor: Dana, gesture: rest}]
  - speaker: Dana
    text: No, I am away on Wednesday and Thursday.
    camera: {x: 330, y: 240, zoom: 1.7}
    actions: [{actor: Dana, mood: sad, gesture: hold}, {actor: Omar, gesture: rest}, {actor: midweek-crosses, scale: 1, delaySeconds: 1.4}]
  - speaker: Omar
    text: And I never make decisions on a Friday.
    isThumbnail: true
    camera: {y: 250, zoom: 1.4}
    actions: [{actor: friday-cross, scale: 1, delaySeconds: 1.2}, {actor: Omar, mood: happy, gesture: hold}, {actor: Dana, holds: "", mood: annoyed, gesture: hands_on_hips}]
  - speaker: Dana
    text: But this is urgent! We have to meet.
    actions: [{actor: Dana, gesture: cheer}, {actor: Omar, mood: surprised}]
  - speaker: Omar
    text: Please remind me. What is the meeting about?
    camera: {y: 250, zoom: 1.4}
    actions: [{actor: Dana, gesture: rest, mood: neutral}, {actor: Omar, mood: neutral}]
  - speaker: Dana
    text: How to have fewer meetings.
    pauseSeconds: 1
    camera: {y: 250, zoom: 1.4}
    actions: [{actor: Omar, gesture: think, mood: tired, delaySeconds: 1.6}]
  - speaker: Omar
    text: We could simply cancel it.
    camera: {x: 640, y: 230, zoom: 1.7}
    actions: [{actor: idea, scale: 1}, {actor: Omar, gesture: hold, mood: happy}]
  - speaker: Dana
    text: Brilliant! Let's have a meeting to discuss that.
    pauseSeconds: 1.4
    actions: [{actor: Dana, mood: happy, gesture: point_up}, {actor: Omar, mood: tired, delaySeconds: 2}, {actor: idea, opacity: 0, delaySeconds: 2}, {actor: Dana, facing: left, gesture: rest, x: -90, seconds: 1.6, delaySeconds: 3}]
