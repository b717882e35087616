kind: clip
section: vocabulary
genre: documentary
title: The vanishing road
description: A presenter explains the tides from a badly chosen spot.
topic: Science
tier: basic
authoredOn: 2027-01-07
words: [gravity-noun, rotate-verb, tide-noun, submerge-verb, isolated-adjective]
thumbnailKey: content/clips/clip-tidal-road.jpg
video:
  mediaKey: content/clips/clip-tidal-road.mp4
  durationMs: 31380
  waveform: [0, 54, 56, 77, 76, 87, 70, 35, 100, 72, 69, 64, 80, 62, 32, 91, 53, 57, 84, 75, 27, 80, 67, 69, 45, 80, 51, 74, 74, 97, 59, 48, 95, 66, 76, 62, 75, 67, 48, 48, 0, 45, 82, 60, 68, 46, 0, 0]
  lines:
  - {speaker: Hugo, text: 'Twice a day, this road to the island disappears under the sea.', startMs: 800, endMs: 4560}
  - {speaker: Hugo, text: The main cause is up there. The Moon's gravity pulls on the oceans., startMs: 4860, endMs: 9250}
  - {speaker: Hugo, text: 'As the Earth rotates, the tide rises and falls.', startMs: 9550, endMs: 13020}
  - {speaker: Morag, text: 'Excuse me! Have you checked the time?', startMs: 13320, endMs: 15730}
  - {speaker: Hugo, text: 'Not now, please. The water submerges the road very quickly.', startMs: 16030, endMs: 20320}
  - {speaker: Hugo, text: And careless visitors find themselves completely isolated., startMs: 20620, endMs: 24880}
  - {speaker: Hugo, text: Oh dear., startMs: 25180, endMs: 25930}
  - {speaker: Morag, text: Get in. You are my third expert this week., startMs: 26930, endMs: 29780}
