kind: clip
section: vocabulary
genre: comedy
title: One more meeting
description: Two colleagues look for a free day to discuss something urgent.
topic: Work
tier: basic
authoredOn: 2027-01-07
words: [postpone-verb, appointment-noun, available-adjective, urgent-adjective, remind-verb, cancel-verb]
thumbnailKey: content/clips/clip-one-more-meeting.jpg
video:
  mediaKey: content/clips/clip-one-more-meeting.mp4
  durationMs: 30430
  waveform: [0, 51, 76, 79, 65, 47, 78, 28, 79, 80, 67, 53, 87, 78, 40, 68, 81, 58, 58, 66, 100, 54, 64, 36, 63, 47, 91, 15, 85, 69, 80, 54, 48, 90, 62, 7, 0, 61, 77, 68, 29, 63, 75, 64, 68, 53, 0, 0]
  lines:
  - {speaker: Dana, text: 'Omar, we need to postpone the meeting. How about Tuesday?', startMs: 1000, endMs: 4790}
  - {speaker: Omar, text: 'I have an appointment with the dentist. Are you available on Wednesday?', startMs: 5090, endMs: 9330}
  - {speaker: Dana, text: 'No, I am away on Wednesday and Thursday.', startMs: 9630, endMs: 11920}
  - {speaker: Omar, text: And I never make decisions on a Friday., startMs: 12220, endMs: 14900}
  - {speaker: Dana, text: But this is urgent! We have to meet., startMs: 15200, endMs: 17260}
  - {speaker: Omar, text: 'Please remind me. What is the meeting about?', startMs: 17560, endMs: 20200}
  - {speaker: Dana, text: How to have fewer meetings., startMs: 20500, endMs: 22320}
  - {speaker: Omar, text: We could simply cancel it., startMs: 23620, endMs: 25550}
  - {speaker: Dana, text: Brilliant! Let's have a meeting to discuss that., startMs: 25850, endMs: 28730}
