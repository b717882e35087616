kind: clip
section: vocabulary
genre: cartoon
title: Bruno can't sleep
description: A fox who never gets sleepy teaches a bear to count snowflakes.
topic: Nature
tier: basic
authoredOn: 2027-01-07
words: [hibernate-verb, exhausted-adjective, suggest-verb, nocturnal-adjective, nap-noun]
thumbnailKey: content/clips/clip-sleepless-bear.jpg
video:
  mediaKey: content/clips/clip-sleepless-bear.mp4
  durationMs: 37900
  waveform: [0, 45, 69, 99, 67, 71, 76, 88, 76, 80, 65, 45, 76, 94, 64, 87, 75, 80, 85, 58, 89, 55, 74, 69, 8, 0, 67, 75, 70, 48, 61, 77, 74, 86, 0, 0, 0, 0, 2, 78, 74, 87, 53, 100, 60, 66, 0, 0]
  lines:
  - {speaker: Rita, text: 'Bruno, it is nearly winter. Don''t bears hibernate?', startMs: 1200, endMs: 5310}
  - {speaker: Bruno, text: 'I am exhausted, but I just can''t sleep.', startMs: 5610, endMs: 8640}
  - {speaker: Rita, text: I suggest counting snowflakes. I will show you., startMs: 8940, endMs: 13050}
  - {speaker: Rita, text: It never works on me. Foxes are nocturnal., startMs: 13350, endMs: 16990}
  - {speaker: Rita, text: One. Two. Three., startMs: 17290, endMs: 19050}
  - {speaker: Bruno, text: 'Rita? What comes after three?', startMs: 20950, endMs: 23210}
  - {speaker: Bruno, text: Oh well. I will take a short nap while I wait., startMs: 24010, endMs: 26840}
  - {speaker: Rita, text: 'Four! You see? I am still wide awake.', startMs: 30540, endMs: 33540}
  - {speaker: Bruno, text: 'Good morning, Rita. It is April.', startMs: 33840, endMs: 36300}
