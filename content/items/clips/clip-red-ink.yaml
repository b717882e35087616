kind: clip
section: vocabulary
genre: drama
title: Red ink
description: A student who wants to quit is shown a page even worse than his own.
topic: Campus life
tier: basic
authoredOn: 2027-01-07
words: [deadline-noun, give-up-phrase, overwhelmed-adjective, thesis-noun, revise-verb, extension-noun]
thumbnailKey: content/clips/clip-red-ink.jpg
video:
  mediaKey: content/clips/clip-red-ink.mp4
  durationMs: 32110
  waveform: [0, 0, 57, 62, 76, 87, 84, 89, 61, 56, 100, 59, 85, 63, 49, 62, 91, 76, 70, 84, 75, 32, 81, 68, 88, 59, 55, 95, 66, 19, 77, 76, 72, 98, 37, 84, 84, 65, 71, 78, 34, 74, 84, 67, 83, 15, 0, 0]
  lines:
  - {speaker: Diego, text: 'Professor, I can''t meet the deadline. I think I should give up.', startMs: 1400, endMs: 5880}
  - {speaker: Professor, text: 'You look overwhelmed. Before you decide, read this page.', startMs: 6180, endMs: 9830}
  - {speaker: Diego, text: 'It is covered in red ink. It is even worse than mine! Who wrote it?', startMs: 10130, endMs: 14230}
  - {speaker: Professor, text: I did. It was the first draft of my thesis., startMs: 14530, endMs: 17280}
  - {speaker: Diego, text: 'The one that won that prize?', startMs: 17580, endMs: 19530}
  - {speaker: Professor, text: Yes. I had to revise that page eleven times., startMs: 19830, endMs: 23050}
  - {speaker: Diego, text: 'Then could I have an extension? Just one week?', startMs: 23350, endMs: 26710}
  - {speaker: Professor, text: Take two. And take my red pen. It knows the way., startMs: 27010, endMs: 30210}
