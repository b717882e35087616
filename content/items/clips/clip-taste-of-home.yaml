kind: clip
section: vocabulary
genre: drama
title: A taste of home
description: It is Mei's first New Year away from her family, and Sam has been cooking.
topic: Campus life
tier: basic
authoredOn: 2027-01-07
words: [homesick-adjective, cheer-up-phrase, recipe-noun, ingredient-noun, roommate-noun]
thumbnailKey: content/clips/clip-taste-of-home.jpg
video:
  mediaKey: content/clips/clip-taste-of-home.mp4
  durationMs: 32190
  waveform: [0, 45, 88, 71, 54, 52, 82, 64, 69, 54, 94, 39, 73, 52, 63, 87, 33, 0, 73, 76, 51, 85, 42, 92, 61, 78, 73, 41, 46, 64, 93, 7, 84, 100, 74, 61, 58, 63, 51, 74, 71, 78, 67, 65, 67, 64, 0, 0]
  lines:
  - {speaker: Sam, text: 'You have been very quiet today, Mei.', startMs: 1000, endMs: 3700}
  - {speaker: Mei, text: 'It is New Year at home. Everyone is together, and I am homesick.', startMs: 4000, endMs: 7820}
  - {speaker: Sam, text: 'I know. Cheer up, and look under this lid.', startMs: 8120, endMs: 10950}
  - {speaker: Mei, text: Dumplings! They smell just like my grandmother's., startMs: 11950, endMs: 15000}
  - {speaker: Sam, text: They should. I called her and asked for the recipe., startMs: 15300, endMs: 18630}
  - {speaker: Mei, text: But she doesn't speak any English!, startMs: 18930, endMs: 20960}
  - {speaker: Sam, text: She held every ingredient up to the camera. It took three hours., startMs: 21260, endMs: 25900}
  - {speaker: Mei, text: They are the ugliest dumplings I have ever seen. And you are the best roommate., startMs: 26200, endMs: 30590}
