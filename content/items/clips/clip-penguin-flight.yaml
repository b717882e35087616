kind: clip
section: vocabulary
genre: cartoon
title: Pip learns to fly
description: A young penguin is sure that he only needs more speed.
topic: Nature
tier: basic
authoredOn: 2027-01-07
words: [jealous-adjective, aquatic-adjective, adapt-verb, accelerate-verb, disappointed-adjective]
thumbnailKey: content/clips/clip-penguin-flight.jpg
video:
  mediaKey: content/clips/clip-penguin-flight.mp4
  durationMs: 29140
  waveform: [0, 1, 77, 56, 95, 62, 52, 100, 76, 40, 30, 97, 50, 74, 90, 63, 84, 27, 99, 81, 64, 51, 1, 0, 0, 0, 0, 69, 82, 72, 44, 76, 73, 80, 59, 73, 73, 54, 17, 89, 62, 48, 84, 83, 89, 20, 0, 0]
  lines:
  - {speaker: Pip, text: 'Look at that gull. I am so jealous. Today, I am going to fly!', startMs: 1000, endMs: 5700}
  - {speaker: Aunt Flo, text: 'Pip, penguins are aquatic birds. Our wings have adapted to something else.', startMs: 6000, endMs: 10530}
  - {speaker: Pip, text: I only need to accelerate. Watch me!, startMs: 10830, endMs: 13410}
  - {speaker: Pip, text: Wait a moment. I am fast! I can turn! I can dive!, startMs: 16510, endMs: 20630}
  - {speaker: Aunt Flo, text: 'Are you very disappointed, dear?', startMs: 20930, endMs: 23190}
  - {speaker: Pip, text: Not at all. I can fly! The sky was just in the wrong place., startMs: 23490, endMs: 27540}
