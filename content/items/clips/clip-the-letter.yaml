kind: clip
section: vocabulary
genre: drama
title: The letter
description: Nadia has been offered a place abroad, but someone has to help in the bakery.
topic: Education
tier: basic
authoredOn: 2027-01-07
words: [turn-down-phrase, afford-verb, tuition-noun, scholarship-noun, abroad-adverb, hire-verb]
thumbnailKey: content/clips/clip-the-letter.jpg
video:
  mediaKey: content/clips/clip-the-letter.mp4
  durationMs: 30820
  waveform: [0, 0, 65, 92, 97, 53, 82, 66, 58, 67, 65, 100, 70, 82, 15, 99, 76, 82, 33, 72, 92, 46, 35, 73, 94, 83, 73, 40, 68, 81, 75, 4, 93, 60, 81, 75, 51, 77, 84, 53, 30, 93, 54, 89, 78, 0, 0, 0]
  lines:
  - {speaker: Father, text: 'Is that the letter from the university? Why are you hiding it?', startMs: 1200, endMs: 5010}
  - {speaker: Nadia, text: 'They accepted me, Dad. But I am going to turn down the offer.', startMs: 5310, endMs: 9070}
  - {speaker: Father, text: 'Because we can''t afford the tuition?', startMs: 9370, endMs: 11950}
  - {speaker: Nadia, text: 'No, they gave me a scholarship.', startMs: 12250, endMs: 14090}
  - {speaker: Nadia, text: 'But if I study abroad, who will help you in the bakery?', startMs: 14390, endMs: 17690}
  - {speaker: Father, text: 'Is that all? Come in, Leo!', startMs: 17990, endMs: 20000}
  - {speaker: Leo, text: 'Good morning! Where shall I put the flour?', startMs: 20300, endMs: 23420}
  - {speaker: Nadia, text: 'You hired someone? When?', startMs: 23720, endMs: 25670}
  - {speaker: Father, text: The day you applied. I never had any doubt., startMs: 25970, endMs: 28920}
