kind: clip
section: vocabulary
genre: documentary
title: An ancient complaint
description: A clay tablet carries a message that sounds very modern.
topic: History
tier: basic
authoredOn: 2027-01-07
words: [excavate-verb, artifact-noun, inscription-noun, civilization-noun, complain-verb, refund-noun]
thumbnailKey: content/clips/clip-oldest-complaint.jpg
video:
  mediaKey: content/clips/clip-oldest-complaint.mp4
  durationMs: 32160
  waveform: [0, 49, 89, 64, 80, 75, 94, 24, 84, 92, 80, 75, 71, 69, 67, 79, 75, 97, 67, 68, 81, 54, 83, 100, 85, 67, 84, 32, 68, 72, 77, 54, 78, 91, 65, 95, 50, 87, 71, 71, 63, 77, 72, 84, 61, 66, 0, 0]
  lines:
  - {speaker: Curator, text: Archaeologists excavated this clay tablet in Iraq., startMs: 1000, endMs: 4740}
  - {speaker: Curator, text: The artifact is nearly four thousand years old., startMs: 5040, endMs: 8460}
  - {speaker: Yuna, text: 'What does the inscription say? Is it the secret of a lost civilization?', startMs: 8760, endMs: 13190}
  - {speaker: Curator, text: Not quite. A customer is complaining that a merchant offered him bad copper., startMs: 13490, endMs: 18410}
  - {speaker: Yuna, text: 'Is that all? What did he want?', startMs: 18710, endMs: 20650}
  - {speaker: Curator, text: A refund. He also says that the service was rude., startMs: 20950, endMs: 24190}
  - {speaker: Yuna, text: I wrote the same thing about a pizza last night., startMs: 24490, endMs: 27370}
  - {speaker: Curator, text: 'You see? Only the tablet has changed.', startMs: 27670, endMs: 30560}
