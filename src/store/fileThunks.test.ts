import {recordAnswer, startTestAttempt} from '../../test/attemptActions';
import {createItem, createMediaLink} from '../../test/factories/content';
import {createSessionTokens, createTestRuntime, restartRuntime, USER_ID} from '../../test/runtime';
import {downloadItem} from '../sync/downloads';
import {flushState} from './createStore';
import {startSession} from './sessionThunks';
import {getDownloadsDirectory, getRecordingsDirectory} from './storageRows';

let runtime;
let files;

beforeEach(async () => {
  runtime = await createTestRuntime();
  files = runtime.services.fileStore.files;
});

async function restartApp() {
  await runtime.store.dispatch(flushState());
  await restartRuntime(runtime);
}

test.each([
  ['recording', `${getRecordingsDirectory(USER_ID)}/partial.m4a`],
  ['download', `${getDownloadsDirectory(USER_ID)}/revision-1/media/partial.m4a`],
])('a restart deletes a partial %s', async (_kind, path) => {
  files.set(path, 'audio');

  await restartApp();

  expect(files.has(path)).toBe(false);
});

test('a restart keeps an unsent recording', async () => {
  const {path} = recordAnswer(runtime, startTestAttempt(runtime.store));

  await restartApp();

  expect(files.has(path)).toBe(true);
});

test('a restart keeps a complete download', async () => {
  const item = createItem({media: [createMediaLink()]});
  runtime.api.setResponse('get', '/items/{item_id}', item);
  await runtime.store.dispatch(downloadItem(item.id));

  await restartApp();

  expect(files.size).toBe(2);
});

test("a sign-in keeps another account's unsent recording", async () => {
  const {path} = recordAnswer(runtime, startTestAttempt(runtime.store));

  await runtime.store.dispatch(startSession(createSessionTokens('user-2')));

  expect(files.has(path)).toBe(true);
});
