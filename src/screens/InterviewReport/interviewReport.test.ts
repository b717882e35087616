import {createSpeakingFeedback} from '../../../test/factories/evaluations';
import {createAnswer, createExchange, createScoredAnswer} from '../../../test/factories/interviews';
import {countCriteria, getOutcome, measureDelivery} from './interviewReport';

function createCompleteExchange(wordCount: number, pronunciation: number) {
  const measures = {...createSpeakingFeedback().measures, wordCount};
  return createExchange(createScoredAnswer([true, true], {measures, pronunciation}));
}

const FOLLOW_UP_EXCHANGE = createExchange(
  createScoredAnswer([true, false]),
  createScoredAnswer([false, true], {followUpIndex: 1}),
);

test('a five-word answer that covers every criterion is complete', () => {
  expect(getOutcome(createCompleteExchange(5, 80))).toBe('complete');
});

test('an answer with a low pronunciation score is unclear', () => {
  expect(getOutcome(createCompleteExchange(20, 40))).toBe('unclear');
});

test('an answer that needed a follow-up is incomplete', () => {
  expect(getOutcome(FOLLOW_UP_EXCHANGE)).toBe('incomplete');
});

test('a criterion covered in a follow-up counts as covered', () => {
  expect(countCriteria([FOLLOW_UP_EXCHANGE])).toEqual({coveredCount: 2, count: 2});
});

test('the criteria of a skipped question count as missed', () => {
  expect(countCriteria([createExchange()])).toEqual({coveredCount: 0, count: 2});
});

test('a failed evaluation is left out of the count', () => {
  expect(countCriteria([createExchange(createAnswer('failed'))]).count).toBe(0);
});

test('delivery scores are weighted by word count', () => {
  const exchanges = [createCompleteExchange(10, 40), createCompleteExchange(30, 80)];

  expect(measureDelivery(exchanges).pronunciation).toBe(70);
});
