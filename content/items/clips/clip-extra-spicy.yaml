kind: clip
section: vocabulary
genre: comedy
title: The Red Dragon
description: A fearless customer orders the hottest dish on the menu.
topic: Daily life
tier: basic
authoredOn: 2027-01-07
words: [recommend-verb, bland-adjective, spicy-adjective, portion-noun, regret-verb]
thumbnailKey: content/clips/clip-extra-spicy.jpg
video:
  mediaKey: content/clips/clip-extra-spicy.mp4
  durationMs: 30220
  waveform: [0, 24, 69, 87, 87, 34, 62, 82, 61, 95, 89, 15, 80, 76, 70, 78, 70, 49, 77, 76, 94, 56, 70, 53, 0, 0, 0, 65, 48, 62, 100, 82, 26, 52, 99, 70, 25, 81, 82, 67, 82, 67, 84, 81, 64, 39, 0, 0]
  lines:
  - {speaker: Server, text: Good evening. I recommend the mild noodles., startMs: 1000, endMs: 3490}
  - {speaker: Ben, text: Mild food is so bland. Bring me the Red Dragon!, startMs: 3790, endMs: 7120}
  - {speaker: Server, text: 'It is very spicy, sir. Perhaps a small portion?', startMs: 7420, endMs: 10660}
  - {speaker: Ben, text: 'A large one. I am afraid of nothing. Ah, that was quick!', startMs: 10960, endMs: 14780}
  - {speaker: Ben, text: Water! Milk! Snow! I regret everything!, startMs: 16980, endMs: 20180}
  - {speaker: Server, text: 'But sir, that was only the free soup.', startMs: 20480, endMs: 22700}
  - {speaker: Server, text: Here comes your Red Dragon now., startMs: 23000, endMs: 25070}
  - {speaker: Ben, text: 'You know, I hear the mild noodles are excellent.', startMs: 25370, endMs: 28720}
