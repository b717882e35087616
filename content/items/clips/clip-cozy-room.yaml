kind: clip
section: vocabulary
genre: comedy
title: A room with a shower
description: A landlord has an answer for everything that is wrong with his attic.
topic: Daily life
tier: basic
authoredOn: 2027-01-07
words: [cozy-adjective, spacious-adjective, furnished-adjective, leak-noun, deposit-noun]
thumbnailKey: content/clips/clip-cozy-room.jpg
video:
  mediaKey: content/clips/clip-cozy-room.mp4
  durationMs: 29230
  waveform: [0, 0, 86, 86, 52, 58, 40, 75, 88, 70, 40, 55, 82, 68, 69, 29, 97, 72, 59, 20, 81, 68, 70, 76, 59, 0, 44, 100, 50, 58, 22, 87, 79, 80, 61, 54, 59, 0, 0, 0, 79, 80, 66, 73, 18, 0, 0, 0]
  lines:
  - {speaker: Landlord, text: 'And here is the room. Isn''t it cozy?', startMs: 1200, endMs: 3690}
  - {speaker: Amara, text: Your advertisement said it was spacious., startMs: 3990, endMs: 6480}
  - {speaker: Landlord, text: 'It is, if you look out of the window.', startMs: 6780, endMs: 9080}
  - {speaker: Amara, text: It also said that the room was furnished., startMs: 9380, endMs: 11740}
  - {speaker: Landlord, text: There is the chair. And the bucket is included., startMs: 12040, endMs: 15010}
  - {speaker: Amara, text: 'Why do I need a bucket? Wait. Is that a leak?', startMs: 16110, endMs: 18540}
  - {speaker: Landlord, text: 'We call it a private shower. Now, about the deposit.', startMs: 18840, endMs: 22550}
  - {speaker: Amara, text: I will come back when you have finished your shower., startMs: 24250, endMs: 26930}
