import {formatDate, formatRelativeDate} from './formatDate';
import {formatDuration, formatTimer} from './formatDuration';
import {formatBand, formatScore, formatScoreChange} from './formatScore';

test.each([
  [45, '45 s'],
  [59.7, '1 min'],
  [480, '8 min'],
  [3590, '1 h'],
  [9840, '2 h 44 min'],
])('formatDuration(%d) is "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [-1, '0:00'],
  [43.9, '0:43'],
  [880, '14:40'],
  [3725, '1:02:05'],
])('formatTimer(%d) is "%s"', (seconds, expected) => {
  expect(formatTimer(seconds)).toBe(expected);
});

test('formatDate reads a date without a time as a local date', () => {
  expect(formatDate('2027-03-01')).toBe('1 March 2027');
});

test.each([
  ['2027-01-12', 'Today'],
  ['2027-01-11', 'Yesterday'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-02', '2 Jan'],
  ['2026-12-30', '30 Dec 2026'],
])('on 12 January 2027, formatRelativeDate(%s) is "%s"', (date, expected) => {
  expect(formatRelativeDate(date, new Date(2027, 0, 12, 23, 30))).toBe(expected);
});

test.each([
  [6, '6.0'],
  [0, '0.0'],
  [null, '–'],
])('formatBand(%s) is "%s"', (band, expected) => {
  expect(formatBand(band)).toBe(expected);
});

test.each([
  [24, '24'],
  [3.54, '3.5'],
  [null, '–'],
])('formatScore(%s) is "%s"', (score, expected) => {
  expect(formatScore(score)).toBe(expected);
});

test.each([
  [0.5, '+0.5'],
  [-2, '−2'],
  [-0.01, '0'],
])('formatScoreChange(%d) is "%s"', (change, expected) => {
  expect(formatScoreChange(change)).toBe(expected);
});
