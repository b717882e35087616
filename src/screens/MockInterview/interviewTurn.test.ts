import {createAnswer, createExchange, createScoredAnswer} from '../../../test/factories/interviews';
import {getNextTurn} from './interviewTurn';

test('waits while the answer is being scored', () => {
  expect(getNextTurn(createExchange(createAnswer('scoring')))).toEqual({kind: 'wait'});
});

test('asks the follow-up of the missing criterion', () => {
  const exchange = createExchange(createScoredAnswer([true, false]));

  expect(getNextTurn(exchange)).toEqual({kind: 'answer', followUpIndex: 1});
});

test('advances when every criterion is covered', () => {
  expect(getNextTurn(createExchange(createScoredAnswer([true, true])))).toEqual({kind: 'advance'});
});

test('asks a second follow-up for a criterion that is still missing', () => {
  const exchange = createExchange(
    createScoredAnswer([false, false]),
    createScoredAnswer([true, false], {followUpIndex: 0}),
  );

  expect(getNextTurn(exchange)).toEqual({kind: 'answer', followUpIndex: 1});
});

test('never repeats a follow-up', () => {
  const exchange = createExchange(
    createScoredAnswer([true, false]),
    createScoredAnswer([false, false], {followUpIndex: 1}),
  );

  expect(getNextTurn(exchange)).toEqual({kind: 'advance'});
});

test('asks the question again after a recording without speech', () => {
  expect(getNextTurn(createExchange(createAnswer('unscorable')))).toEqual({kind: 'answer'});
});

test.each(['queued', 'failed'])('skips follow-ups when the answer is %s', status => {
  expect(getNextTurn(createExchange(createAnswer(status)))).toEqual({kind: 'advance'});
});
