import {QUESTION_ID, recordAnswer, startTestAttempt, typeAnswer} from '../../test/attemptActions';
import {createItem} from '../../test/factories/content';
import {createSessionTokens, createTestRuntime, restartRuntime, USER_ID} from '../../test/runtime';
import {downloadItem} from '../sync/downloads';
import {selectAttemptItem} from './attemptItemsSlice';
import {selectAnswer} from './attemptsSlice';
import {flushState} from './createStore';
import {selectAppearance, setAppearance} from './preferencesSlice';
import {selectUserId} from './sessionSlice';
import {endSession, startSession} from './sessionThunks';
import {getRecordingsDirectory} from './storageRows';
import {selectHasWriteFailed} from './storageStatusSlice';
import {selectSyncEntries} from './syncQueueSlice';

const item = createItem();

let runtime;
let store;
let attemptId;

beforeEach(async () => {
  runtime = await createTestRuntime();
  store = runtime.store;
  attemptId = startTestAttempt(store, item);
  typeAnswer(store, attemptId, 'unsent');
  await store.dispatch(flushState());
});

test('a restart restores the session, the attempt, its content and the queue', async () => {
  const state = (await restartRuntime(runtime)).store.getState();

  expect(selectUserId(state)).toBe(USER_ID);
  expect(selectAnswer(state, attemptId, QUESTION_ID).text).toBe('unsent');
  expect(selectAttemptItem(state, attemptId)).toEqual(item);
  expect(selectSyncEntries(state)).toHaveLength(1);
});

test('a restart without a refresh token is signed out', async () => {
  await runtime.api.tokens.clearTokens();

  expect(selectUserId((await restartRuntime(runtime)).store.getState())).toBeNull();
});

test('a reinstall discards the refresh token that the Keychain kept', async () => {
  runtime.services.keyValueStore.rows.clear();

  await restartRuntime(runtime);

  expect(await runtime.api.tokens.hasRefreshToken()).toBe(false);
});

test('another account sees none of the unsent work', async () => {
  await store.dispatch(endSession());

  await store.dispatch(startSession(createSessionTokens('user-2')));

  expect(store.getState().attempts).toEqual({});
  expect(selectSyncEntries(store.getState())).toEqual([]);
});

test('the same account gets its unsent work back', async () => {
  await store.dispatch(endSession());
  await store.dispatch(startSession(createSessionTokens('user-2')));
  await store.dispatch(endSession());

  await store.dispatch(startSession(createSessionTokens()));

  expect(selectAnswer(store.getState(), attemptId, QUESTION_ID).text).toBe('unsent');
  expect(selectSyncEntries(store.getState())).toHaveLength(1);
});

test('preferences outlast the session', async () => {
  store.dispatch(setAppearance('dark'));

  await store.dispatch(endSession({shouldEraseData: true}));

  expect(selectAppearance((await restartRuntime(runtime)).store.getState())).toBe('dark');
});

test('erasing an account leaves none of its rows or files', async () => {
  const {api, queryClient, services} = runtime;
  api.setResponse('get', '/items/{item_id}', item);
  queryClient.setQueryData(['profile'], {goal: 'ielts'});
  recordAnswer(runtime, attemptId);
  await store.dispatch(downloadItem(item.id));

  await store.dispatch(endSession({shouldEraseData: true}));

  expect(JSON.stringify([...services.keyValueStore.rows])).not.toContain(USER_ID);
  expect(services.fileStore.files.size).toBe(0);
});

test('erasing an account deletes a recording that no attempt references', async () => {
  const {files} = runtime.services.fileStore;
  files.set(`${getRecordingsDirectory(USER_ID)}/partial.m4a`, 'audio');

  await store.dispatch(endSession({shouldEraseData: true}));

  expect(files.size).toBe(0);
});

test('a failed write is reported in the state', async () => {
  jest.spyOn(runtime.services.keyValueStore, 'setMany').mockRejectedValue(new Error('Disk full'));

  typeAnswer(store, attemptId, 'edited');
  await store.dispatch(flushState());

  expect(selectHasWriteFailed(store.getState())).toBe(true);
});
