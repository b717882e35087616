export const media = {
  search: 'Search clips',
  closeSearch: 'Close search',
  genre: 'Genre',
  heading: 'Learn words in context',
  moreClips: 'More to watch',
  empty: {title: 'No clips yet', message: 'New clips will appear here.', action: 'Check again'},
  noMatch: {
    title: 'No clips match',
    message: 'Try another word or genre.',
    action: 'Show all clips',
  },
  player: {
    hint: 'Tap a highlighted word to open its card.',
    replayLine: 'Replay line',
    words: 'Words in this clip',
    playWord: 'Play the line with “{{word}}”',
    failed: 'The clip didn’t load. Check your connection and press play.',
  },
} as const;
