import {QUESTION_ID, recordAnswer, startTestAttempt, typeAnswer} from '../../test/attemptActions';
import {createAttemptResult, createResponse} from '../../test/factories/attempts';
import {createItem} from '../../test/factories/content';
import {createTestRuntime} from '../../test/runtime';
import {
  importAttempt,
  mergeAttempt,
  selectAnswer,
  selectAttempt,
  selectLatestRecording,
  selectOpenAttempts,
  submitAttempt,
} from './attemptsSlice';
import {createAttemptUpload} from './localAttempt';

let runtime;
let store;
let attemptId;

beforeEach(async () => {
  runtime = await createTestRuntime();
  store = runtime.store;
  attemptId = startTestAttempt(store);
});

const getAnswer = () => selectAnswer(store.getState(), attemptId, QUESTION_ID);
const getUpload = () => createAttemptUpload(selectAttempt(store.getState(), attemptId), new Date());

function mergeServerState(overrides) {
  store.dispatch(
    mergeAttempt(createAttemptResult({id: attemptId, submittedAt: null, ...overrides})),
  );
}

test('an edit keeps the response id and increments its version', () => {
  typeAnswer(store, attemptId, 'first');
  const {id} = getAnswer();

  typeAnswer(store, attemptId, 'second');

  expect(getAnswer()).toMatchObject({id, version: 2, text: 'second'});
});

test('an answer cannot change after submission', () => {
  typeAnswer(store, attemptId, 'first');
  store.dispatch(submitAttempt({attemptId}));

  typeAnswer(store, attemptId, 'second');

  expect(getAnswer().text).toBe('first');
});

test('the latest recording is the newest one that is not read aloud', () => {
  recordAnswer(runtime, attemptId);
  const {responseId} = recordAnswer(runtime, attemptId);
  recordAnswer(runtime, attemptId, {referenceText: 'Three thin trees.'});

  expect(selectLatestRecording(store.getState(), attemptId, QUESTION_ID).id).toBe(responseId);
});

test('a recording on an old attempt is dated today', () => {
  const result = createAttemptResult({startedAt: '2020-01-05T09:00:00Z'});
  store.dispatch(importAttempt({result, item: createItem()}));
  jest.useFakeTimers({now: new Date('2026-03-10T12:00:00')});

  recordAnswer(runtime, result.id);

  expect(selectAttempt(store.getState(), result.id).localDate).toBe('2026-03-10');
});

test('an upload omits responses that the server has confirmed', () => {
  typeAnswer(store, attemptId, 'confirmed');
  mergeServerState({responses: getUpload().responses});

  typeAnswer(store, attemptId, 'new', 'question-2');

  expect(getUpload().responses.map(response => response.text)).toEqual(['new']);
});

test('a submission carries confirmed responses too', () => {
  typeAnswer(store, attemptId, 'confirmed');
  mergeServerState({responses: getUpload().responses});

  store.dispatch(submitAttempt({attemptId}));

  expect(getUpload().responses).toHaveLength(1);
});

test('an edit made during a request stays unconfirmed', () => {
  typeAnswer(store, attemptId, 'sent');
  const {responses} = getUpload();
  typeAnswer(store, attemptId, 'edited');

  mergeServerState({responses});

  expect(getUpload().responses.map(response => response.text)).toEqual(['edited']);
});

test('a newer answer from another phone replaces the local one', () => {
  typeAnswer(store, attemptId, 'this phone');

  mergeServerState({
    responses: [createResponse({questionId: QUESTION_ID, version: 2, text: 'other phone'})],
  });

  expect(getAnswer().text).toBe('other phone');
});

test('a submission on another phone closes the local attempt', () => {
  mergeServerState({submittedAt: '2026-01-05T09:10:00Z'});

  expect(selectOpenAttempts(store.getState())).toEqual([]);
});

test('an imported attempt continues from the position and version on the server', () => {
  const position = {sectionIndex: 1, pageIndex: 4, remainingSeconds: 90};
  const result = createAttemptResult({version: 7, position, submittedAt: null});

  store.dispatch(importAttempt({result, item: createItem()}));

  expect(selectAttempt(store.getState(), result.id)).toMatchObject({version: 7, position});
});
