kind: clip
section: vocabulary
genre: cartoon
title: Bolt cleans up
description: An inventor's new robot does exactly what she asks.
topic: Technology
tier: basic
authoredOn: 2027-01-07
words: [prototype-noun, precise-adjective, messy-adjective, malfunction-noun, modify-verb, tidy-adjective]
thumbnailKey: content/clips/clip-cleaning-robot.jpg
video:
  mediaKey: content/clips/clip-cleaning-robot.mp4
  durationMs: 31240
  waveform: [0, 40, 70, 66, 91, 71, 33, 94, 65, 79, 74, 45, 63, 70, 73, 75, 59, 68, 79, 59, 77, 85, 11, 0, 63, 93, 75, 30, 76, 82, 43, 47, 68, 61, 79, 83, 87, 9, 0, 0, 0, 100, 61, 74, 75, 47, 0, 0]
  lines:
  - {speaker: Ada, text: 'Wake up, Bolt! You are my first cleaning prototype.', startMs: 900, endMs: 4240}
  - {speaker: Bolt, text: I am ready. Please give me precise instructions., startMs: 4540, endMs: 7730}
  - {speaker: Ada, text: Remove everything that makes this workshop messy., startMs: 8030, endMs: 11000}
  - {speaker: Bolt, text: Removing the boxes. Removing the old wheel., startMs: 11300, endMs: 14540}
  - {speaker: Ada, text: 'Wonderful! Wait. Why are you looking at me?', startMs: 15640, endMs: 18010}
  - {speaker: Bolt, text: Removing the main cause., startMs: 18310, endMs: 20060}
  - {speaker: Ada, text: Stop! This is a malfunction! I will modify your program!, startMs: 20360, endMs: 24190}
  - {speaker: Bolt, text: No errors found. The workshop is now tidy., startMs: 26490, endMs: 29640}
