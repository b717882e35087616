kind: clip
section: vocabulary
genre: documentary
title: Drinking the fog
description: A desert beetle finds water where it almost never rains.
topic: Nature
tier: basic
authoredOn: 2027-01-07
words: [arid-adjective, scarce-adjective, species-noun, accumulate-verb, evaporate-verb, thrive-verb]
thumbnailKey: content/clips/clip-fog-beetle.jpg
video:
  mediaKey: content/clips/clip-fog-beetle.mp4
  durationMs: 35050
  waveform: [0, 59, 77, 58, 72, 77, 75, 68, 88, 55, 81, 46, 76, 55, 66, 67, 85, 49, 66, 71, 73, 37, 84, 83, 57, 79, 70, 69, 3, 21, 100, 63, 59, 71, 23, 90, 63, 72, 48, 60, 81, 49, 73, 83, 73, 59, 0, 0]
  lines:
  - {speaker: Tangeni, text: 'This is the Namib Desert, one of the most arid places on Earth.', startMs: 800, endMs: 5090}
  - {speaker: Tangeni, text: 'Rain is scarce here. But on some mornings, fog rolls in from the sea.', startMs: 5390, endMs: 10140}
  - {speaker: Tangeni, text: 'One species of beetle climbs to the top of a dune, and stands on its head.', startMs: 10440, endMs: 15360}
  - {speaker: Tangeni, text: 'Tiny drops accumulate on its back, and roll down into its mouth.', startMs: 15660, endMs: 20660}
  - {speaker: Tangeni, text: 'Soon the sun is high, and the fog evaporates.', startMs: 21560, endMs: 25020}
  - {speaker: Tangeni, text: 'With one clever trick, the beetle thrives here.', startMs: 25320, endMs: 28360}
  - {speaker: Tangeni, text: 'My own bottle is empty. So tomorrow, I may have to try it myself.', startMs: 28660, endMs: 33550}
