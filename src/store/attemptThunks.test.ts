import {addDays} from 'date-fns/addDays';

import {QUESTION_ID, startTimedAttempt, typeAnswer} from '../../test/attemptActions';
import {createTestRuntime, restartRuntime} from '../../test/runtime';
import {selectAttempt} from './attemptsSlice';
import {flushState} from './createStore';
import {completeEntry, selectSyncEntries} from './syncQueueSlice';

const START_TIME = new Date('2030-05-01T10:00:00Z');

let runtime;

beforeEach(async () => {
  jest.useFakeTimers({now: START_TIME});
  runtime = await createTestRuntime();
});

afterEach(() => jest.useRealTimers());

/** Empties the sync queue, then returns the state after a restart a week later. */
async function restartAfterWeek() {
  const {store} = runtime;
  selectSyncEntries(store.getState()).forEach(entry => store.dispatch(completeEntry(entry)));
  await store.dispatch(flushState());
  jest.setSystemTime(addDays(START_TIME, 7));
  return (await restartRuntime(runtime)).store.getState();
}

test('a mock that expired a week ago is submitted with its answers', async () => {
  const attemptId = startTimedAttempt(runtime.store, 'mock');
  typeAnswer(runtime.store, attemptId, 'essay');

  expect(selectAttempt(await restartAfterWeek(), attemptId)).toMatchObject({
    submittedAt: START_TIME.toISOString(),
    answers: {[QUESTION_ID]: {text: 'essay'}},
  });
});

test('an expired mock without answers is abandoned', async () => {
  const attemptId = startTimedAttempt(runtime.store, 'mock');

  expect(selectAttempt(await restartAfterWeek(), attemptId)).toBeUndefined();
});

test('an idle practice attempt is abandoned', async () => {
  const attemptId = startTimedAttempt(runtime.store, 'practice');
  typeAnswer(runtime.store, attemptId, 'essay');

  expect(selectAttempt(await restartAfterWeek(), attemptId)).toBeUndefined();
});
