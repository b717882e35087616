kind: clip
section: vocabulary
genre: drama
title: The last train
description: A traveller with no wallet meets a stranger with an old debt.
topic: Travel
tier: basic
authoredOn: 2027-01-07
words: [platform-noun, fare-noun, grateful-adjective, owe-verb, hesitate-verb]
thumbnailKey: content/clips/clip-last-train.jpg
video:
  mediaKey: content/clips/clip-last-train.mp4
  durationMs: 33870
  waveform: [0, 74, 54, 74, 81, 61, 59, 79, 63, 72, 97, 71, 63, 43, 94, 69, 85, 36, 83, 65, 73, 98, 50, 100, 58, 75, 74, 60, 78, 91, 56, 98, 76, 55, 83, 72, 36, 0, 0, 0, 0, 61, 74, 80, 84, 66, 0, 0]
  lines:
  - {speaker: Lena, text: 'Is this the platform for the last train north?', startMs: 900, endMs: 4020}
  - {speaker: Walter, text: It is. And here it comes., startMs: 4320, endMs: 6030}
  - {speaker: Lena, text: Oh no. My wallet is gone. I can't pay the fare., startMs: 6330, endMs: 9500}
  - {speaker: Lena, text: And my sister is getting married in the morning., startMs: 9800, endMs: 12320}
  - {speaker: Walter, text: Then take my ticket. I can travel tomorrow., startMs: 12620, endMs: 15880}
  - {speaker: Lena, text: 'I am so grateful. How much do I owe you?', startMs: 16180, endMs: 19080}
  - {speaker: Walter, text: 'Nothing. Forty years ago, a stranger did the same for me.', startMs: 19380, endMs: 23720}
  - {speaker: Walter, text: Don't hesitate. Go!, startMs: 24020, endMs: 25700}
  - {speaker: Walter, text: 'There, my friend. Now I have paid you back.', startMs: 29200, endMs: 32370}
