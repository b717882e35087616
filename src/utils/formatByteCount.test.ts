import {formatByteCount} from './formatByteCount';

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [340_000, '340 KB'],
  [999_900, '1 MB'],
  [4_240_000, '4.2 MB'],
  [38_600_000, '39 MB'],
  [8_000_000_000, '8 GB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
