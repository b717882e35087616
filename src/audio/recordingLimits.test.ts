import {createQuestion} from '../../test/factories/content';
import {MIN_RECORDING_SECONDS} from './Recorder';
import {getQuestionLimits, getReadingLimits} from './recordingLimits';

test('one word is recorded for a whole window longer than the minimum', () => {
  const limits = getReadingLimits('Three.');

  expect(limits.isWholeWindow).toBe(true);
  expect(limits.maxSeconds).toBeGreaterThan(MIN_RECORDING_SECONDS);
});

test('a paragraph gets time in proportion to its length', () => {
  expect(getReadingLimits('word '.repeat(100)).maxSeconds).toBe(72);
});

test('the recording of a paragraph can be stopped early', () => {
  expect(getReadingLimits('word '.repeat(100)).isWholeWindow).toBe(false);
});

test('reading time never exceeds three minutes', () => {
  expect(getReadingLimits('word '.repeat(900)).maxSeconds).toBe(180);
});

test('Listen and Repeat records its whole response time', () => {
  const question = createQuestion({taskType: 'listen_and_repeat', respSec: 8});

  expect(getQuestionLimits(question)).toEqual({maxSeconds: 8, isWholeWindow: true});
});
