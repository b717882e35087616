kind: clip
section: vocabulary
genre: cartoon
title: A race on the Moon
description: The hare wants a second chance against the tortoise.
topic: Science
tier: basic
authoredOn: 2027-01-07
words: [confident-adjective, crater-noun, shortcut-noun, orbit-verb, exaggerate-verb]
thumbnailKey: content/clips/clip-moon-race.jpg
video:
  mediaKey: content/clips/clip-moon-race.mp4
  durationMs: 36630
  waveform: [0, 72, 92, 62, 51, 83, 28, 66, 79, 66, 74, 63, 91, 69, 61, 71, 69, 53, 56, 76, 75, 54, 100, 76, 60, 54, 51, 0, 0, 0, 0, 60, 67, 79, 27, 0, 63, 62, 71, 56, 77, 71, 34, 80, 69, 64, 0, 0]
  lines:
  - {speaker: Hare, text: 'Let''s race to the flag! This time, I am confident.', startMs: 900, endMs: 4920}
  - {speaker: Tortoise, text: Be careful. Gravity is much weaker on the Moon., startMs: 5220, endMs: 8310}
  - {speaker: Hare, text: You can walk around that crater. I will take a shortcut and jump over it., startMs: 8610, endMs: 13430}
  - {speaker: Tortoise, text: 'If you jump too hard, you will orbit the Moon.', startMs: 13730, endMs: 16480}
  - {speaker: Hare, text: 'You always exaggerate. Three, two, one, go!', startMs: 16780, endMs: 20530}
  - {speaker: Tortoise, text: Slow and steady. Slow and steady., startMs: 23830, endMs: 26140}
  - {speaker: Tortoise, text: And that makes two races to me., startMs: 27840, endMs: 29790}
  - {speaker: Hare, text: 'How about the best of five?', startMs: 30090, endMs: 32170}
  - {speaker: Tortoise, text: Ask me the next time you come around., startMs: 32470, endMs: 35130}
