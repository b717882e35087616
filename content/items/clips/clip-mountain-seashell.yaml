kind: clip
section: vocabulary
genre: documentary
title: A shell on a mountain
description: How a sea creature ended up high in the Himalayas.
topic: Science
tier: basic
authoredOn: 2027-01-07
words: [fossil-noun, sediment-noun, layer-noun, collide-verb, gradual-adjective]
thumbnailKey: content/clips/clip-mountain-seashell.jpg
video:
  mediaKey: content/clips/clip-mountain-seashell.mp4
  durationMs: 31860
  waveform: [0, 35, 100, 65, 62, 64, 7, 90, 81, 57, 82, 57, 55, 76, 76, 75, 62, 17, 80, 66, 81, 76, 66, 56, 76, 75, 78, 65, 63, 54, 54, 97, 77, 59, 74, 65, 67, 52, 67, 99, 44, 59, 73, 87, 76, 39, 0, 0]
  lines:
  - {speaker: Pema, text: 'We are high in the Himalayas, far from any ocean.', startMs: 1000, endMs: 4050}
  - {speaker: Pema, text: 'So what is this doing here? It is the fossil of a sea creature.', startMs: 4350, endMs: 7970}
  - {speaker: Pema, text: 'Long ago, it died and sank to the bottom of the sea.', startMs: 8270, endMs: 11380}
  - {speaker: Pema, text: 'Sediment buried it, layer after layer, and slowly turned to rock.', startMs: 11680, endMs: 15710}
  - {speaker: Pema, text: 'Then, about fifty million years ago, India collided with Asia.', startMs: 16010, endMs: 19690}
  - {speaker: Pema, text: 'The sea floor rose into mountains. The change was gradual, and it has not stopped.', startMs: 19990, endMs: 24830}
  - {speaker: Pema, text: I walked for nine days to get up here. This little animal never took a single step., startMs: 25130, endMs: 30360}
