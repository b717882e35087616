import {getRevisionExcerpt} from './revisionExcerpt';

const CHANGED_SEGMENT = {original: 'go', change: {replacement: 'went'}};

function getExcerptText(segments, index) {
  return getRevisionExcerpt(segments, index)
    .map(segment => segment.original)
    .join('');
}

test('long context is cut to five words on each side', () => {
  const segments = [
    {original: 'a b c d e f g ', change: null},
    CHANGED_SEGMENT,
    {original: ' h i j\n\nk l m', change: null},
  ];

  expect(getExcerptText(segments, 1)).toBe('… c d e f g go h i j k l …');
});

test('the excerpt ends before the next change', () => {
  const segments = [CHANGED_SEGMENT, {original: ' and ', change: null}, CHANGED_SEGMENT];

  expect(getExcerptText(segments, 0)).toBe('go and ');
});
