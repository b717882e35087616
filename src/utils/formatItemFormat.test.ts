import {formatItemFormat} from './formatItemFormat';

test.each([
  [{kind: 'test', format: 'short_mock'}, 'Short mock'],
  [{kind: 'deck', format: null}, 'Deck'],
  [{kind: 'test', format: null}, 'Review'],
])('formatItemFormat(%j) is "%s"', (item, expected) => {
  expect(formatItemFormat(item)).toBe(expected);
});
