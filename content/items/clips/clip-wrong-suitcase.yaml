kind: clip
section: vocabulary
genre: comedy
title: The wrong suitcase
description: Two travellers claim the same red suitcase, and one of them opens it.
topic: Travel
tier: basic
isFreeSample: true
authoredOn: 2027-01-07
words: [luggage-noun, identical-adjective, souvenir-noun, apologize-verb, embarrassed-adjective]
thumbnailKey: content/clips/clip-wrong-suitcase.jpg
video:
  mediaKey: content/clips/clip-wrong-suitcase.mp4
  durationMs: 32910
  waveform: [0, 0, 74, 70, 85, 17, 72, 78, 56, 74, 49, 51, 75, 68, 93, 83, 31, 77, 78, 60, 71, 75, 34, 69, 89, 69, 56, 0, 0, 87, 74, 59, 53, 73, 69, 88, 68, 37, 100, 52, 81, 55, 60, 43, 79, 61, 0, 0]
  lines:
  - {speaker: Tomas, text: At last! There is my luggage., startMs: 1200, endMs: 3570}
  - {speaker: Priya, text: Excuse me. I think that suitcase is mine., startMs: 3870, endMs: 6860}
  - {speaker: Tomas, text: 'Impossible. I bought a red one, so I never make a mistake.', startMs: 7160, endMs: 11230}
  - {speaker: Priya, text: 'Then our bags must be identical. What is inside yours?', startMs: 11530, endMs: 15020}
  - {speaker: Tomas, text: Three suits and some very serious books. Look!, startMs: 15320, endMs: 18190}
  - {speaker: Priya, text: That is a souvenir for my nephew., startMs: 19690, endMs: 21810}
  - {speaker: Tomas, text: I apologize. I have never been so embarrassed., startMs: 22110, endMs: 25350}
  - {speaker: Priya, text: 'Here comes yours. Is that teddy bear one of the serious books?', startMs: 25650, endMs: 29430}
  - {speaker: Tomas, text: No. He reads them to me., startMs: 29730, endMs: 31410}
