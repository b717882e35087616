import {recordAnswer, startTestAttempt, typeAnswer} from '../../test/attemptActions';
import {acceptAttemptUploads} from '../../test/factories/attempts';
import {createSessionTokens, createTestRuntime, restartRuntime, USER_ID} from '../../test/runtime';
import firstReleaseRows from '../../test/storedRows/version0.json';
import {submitAttempt} from '../store/attemptsSlice';
import {endSession, startSession} from '../store/sessionThunks';
import {retryGroup, selectSyncEntries} from '../store/syncQueueSlice';
import {BATCH_DELAY_MS, SyncProcessor} from './SyncProcessor';
import {watchEvaluations} from './watchEvaluations';

const ATTEMPT_ROUTE = '/attempts/{attempt_id}';
const AUDIO_ROUTE = '/responses/{response_id}/audio';
const REFUSAL = {status: 422, code: 'recording_unreadable'};
const HOUR_MS = 60 * 60 * 1000;

let runtime;
let api;
let services;
let store;
let processor;
let attemptId;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getEntries = () => selectSyncEntries(store.getState());
const getUploads = () => api.getRequests('put', ATTEMPT_ROUTE).map(request => request.body);
const getAudioRequests = () => api.getRequests('post', AUDIO_ROUTE);

function startProcessor(newRuntime) {
  runtime = newRuntime;
  ({api, services, store} = runtime);
  processor = new SyncProcessor(runtime, USER_ID);
  processor.startProcessing();
}

async function restartApp() {
  await advanceTime();
  processor.stopProcessing();
  startProcessor(await restartRuntime(runtime));
  await advanceTime();
}

beforeEach(async () => {
  jest.useFakeTimers();
  startProcessor(await createTestRuntime());
  acceptAttemptUploads(api);
  attemptId = startTestAttempt(store);
});

afterEach(() => processor.stopProcessing());

test('sends rapid edits as one request', async () => {
  ['a', 'ab', 'abc'].forEach(text => typeAnswer(store, attemptId, text));

  await advanceTime(BATCH_DELAY_MS);

  expect(getUploads()).toMatchObject([{responses: [{text: 'abc'}]}]);
});

test('sends nothing until the change is on disk', async () => {
  jest.spyOn(services.keyValueStore, 'setMany').mockReturnValue(new Promise(() => undefined));

  store.dispatch(submitAttempt({attemptId}));
  await advanceTime(HOUR_MS);

  expect(getUploads()).toEqual([]);
});

test('still sends when the disk is full', async () => {
  jest.spyOn(services.keyValueStore, 'setMany').mockRejectedValue(new Error('Disk full'));

  store.dispatch(submitAttempt({attemptId}));
  await advanceTime();

  expect(getUploads()).toHaveLength(1);
});

test('uploads audio only after the attempt that names its response', async () => {
  const releaseResponse = api.delayResponse('put', ATTEMPT_ROUTE);
  const {responseId} = recordAnswer(runtime, attemptId);
  await advanceTime();
  expect(getAudioRequests()).toEqual([]);

  releaseResponse();
  await advanceTime();

  expect(getAudioRequests()).toMatchObject([{path: {response_id: responseId}}]);
});

test('a recording made after an offline submission is sent after it', async () => {
  services.networkMonitor.setOnline(false);
  const submittedRecording = recordAnswer(runtime, attemptId);
  store.dispatch(submitAttempt({attemptId}));
  const laterRecording = recordAnswer(runtime, attemptId);

  services.networkMonitor.setOnline(true);
  await advanceTime();

  expect(getUploads()).toMatchObject([
    {responses: [{id: submittedRecording.responseId}]},
    {responses: [{id: laterRecording.responseId}]},
  ]);
});

test('waits offline and sends on reconnection', async () => {
  services.networkMonitor.setOnline(false);
  store.dispatch(submitAttempt({attemptId}));
  await advanceTime(HOUR_MS);
  expect(getUploads()).toEqual([]);

  services.networkMonitor.setOnline(true);
  await advanceTime();

  expect(getEntries()).toEqual([]);
});

test.each([401, 500, 'timeout', 'network_error', {status: 429, code: 'too_many_requests'}])(
  'retries after the failure %j',
  async failure => {
    api.setError('put', ATTEMPT_ROUTE, failure);
    store.dispatch(submitAttempt({attemptId}));
    await advanceTime();
    acceptAttemptUploads(api);

    await advanceTime(2000);

    expect(getUploads()).toHaveLength(2);
    expect(getEntries()).toEqual([]);
  },
);

test('backs off during a long outage', async () => {
  api.setError('put', ATTEMPT_ROUTE, 500);
  store.dispatch(submitAttempt({attemptId}));

  await advanceTime(HOUR_MS);

  expect(getUploads().length).toBeLessThan(35);
});

describe('a refused recording', () => {
  beforeEach(async () => {
    api.setError('post', AUDIO_ROUTE, REFUSAL);
    recordAnswer(runtime, attemptId);
    await advanceTime();
  });

  test('does not block the submission', async () => {
    store.dispatch(submitAttempt({attemptId}));
    await advanceTime(HOUR_MS);

    expect(getEntries()).toMatchObject([{kind: 'recording', refusalCode: REFUSAL.code}]);
  });

  test('is not retried automatically', async () => {
    store.dispatch(submitAttempt({attemptId}));
    await advanceTime(HOUR_MS);

    expect(getAudioRequests()).toHaveLength(1);
  });

  test('is sent again by a manual retry', async () => {
    acceptAttemptUploads(api);

    store.dispatch(retryGroup(attemptId));
    await advanceTime();

    expect(getEntries()).toEqual([]);
  });
});

test('a missing audio file is refused instead of retried', async () => {
  const {path} = recordAnswer(runtime, attemptId);
  services.fileStore.files.delete(path);

  await advanceTime();

  expect(getEntries()).toMatchObject([{refusalCode: 'recording_missing'}]);
});

test('keeps an unconfirmed recording, even with a device clock years ahead', async () => {
  api.setError('post', AUDIO_ROUTE, 500);
  const {path} = recordAnswer(runtime, attemptId);
  store.dispatch(submitAttempt({attemptId}));
  jest.setSystemTime(Date.now() + 100_000 * HOUR_MS);

  await restartApp();

  expect(services.fileStore.files.has(path)).toBe(true);
});

test('deletes a confirmed attempt and its recording at the next start', async () => {
  recordAnswer(runtime, attemptId);
  store.dispatch(submitAttempt({attemptId}));

  await restartApp();

  expect(store.getState().attempts).toEqual({});
  expect(services.fileStore.files.size).toBe(0);
});

test('sends nothing of an account after it signs out', async () => {
  recordAnswer(runtime, attemptId);

  await store.dispatch(endSession());
  await store.dispatch(startSession(createSessionTokens('user-2')));
  await advanceTime(HOUR_MS);

  expect(getUploads()).toEqual([]);
});

test('sends the unsent answers that the first release stored', async () => {
  services.networkMonitor.setOnline(false);
  await advanceTime();
  const rows = Object.entries(firstReleaseRows).map(([key, value]) => [key, JSON.stringify(value)]);
  services.keyValueStore.rows = new Map(rows);
  await restartApp();

  services.networkMonitor.setOnline(true);
  await advanceTime();

  expect(getUploads()).toMatchObject([{responses: [{text: 'Written before the update'}]}]);
});

test('an evaluation that ends after a submission refreshes progress on any screen', async () => {
  watchEvaluations(runtime);
  store.dispatch(submitAttempt({attemptId}));
  await advanceTime();
  runtime.queryClient.setQueryData(['progress'], {});

  api.emitEvaluation('response-1');
  await advanceTime();

  expect(runtime.queryClient.getQueryState(['progress']).isInvalidated).toBe(true);
});
