import {createItem, createMediaLink} from '../../test/factories/content';
import {MEDIA_BYTE_COUNT} from '../../test/fakeStorage';
import {createSessionTokens, createTestRuntime, restartRuntime} from '../../test/runtime';
import {DownloadStatusError} from '../services/FileStore';
import {selectDownload} from '../store/downloadsSlice';
import {endSession, startSession} from '../store/sessionThunks';
import {selectDownloadProgress} from '../store/storageStatusSlice';
import {readDownloadedItem} from './downloadFiles';
import {cancelDownload, deleteDownload, downloadItem} from './downloads';

const ITEM_ROUTE = '/items/{item_id}';
const item = createItem({
  media: [createMediaLink({key: 'a.m4a'}), createMediaLink({key: 'b.m4a'})],
});

let runtime;
let api;
let store;
let fileStore;

beforeEach(async () => {
  runtime = await createTestRuntime();
  ({api, store} = runtime);
  fileStore = runtime.services.fileStore;
  api.setResponse('get', ITEM_ROUTE, item);
});

const runDownload = () => store.dispatch(downloadItem(item.id));
const getDownload = () => selectDownload(store.getState(), item.id);

/** Runs `callback` between the first and the second media file. */
function interceptSecondFile(callback) {
  const downloadFile = fileStore.downloadFile.bind(fileStore);
  jest
    .spyOn(fileStore, 'downloadFile')
    .mockImplementationOnce(downloadFile)
    .mockImplementationOnce(async options => {
      await callback();
      return downloadFile(options);
    });
}

test('saves the item and each media file', async () => {
  await runDownload();

  expect(await readDownloadedItem(fileStore, getDownload().directory)).toEqual(item);
  expect(fileStore.files.size).toBe(3);
});

test('reports progress over all files', async () => {
  let fraction;
  interceptSecondFile(() => (fraction = selectDownloadProgress(store.getState(), item.id)));

  await runDownload();

  expect(fraction).toBeCloseTo(0.5);
});

test('an app killed during a download restarts without it', async () => {
  let restartedState;
  interceptSecondFile(
    async () => (restartedState = (await restartRuntime(runtime)).store.getState()),
  );

  await runDownload();

  expect(selectDownload(restartedState, item.id)).toBeUndefined();
  expect(selectDownloadProgress(restartedState, item.id)).toBeUndefined();
});

test('a failed download leaves no entry or file', async () => {
  interceptSecondFile(() => Promise.reject(new Error('Connection lost')));

  await expect(runDownload()).rejects.toMatchObject({code: 'download_failed'});

  expect(getDownload()).toBeUndefined();
  expect(fileStore.files.size).toBe(0);
});

test('a cancelled download leaves no entry or file', async () => {
  interceptSecondFile(() => cancelDownload(item.id));

  await runDownload();

  expect(getDownload()).toBeUndefined();
  expect(fileStore.files.size).toBe(0);
});

test('a truncated file fails the download', async () => {
  jest.spyOn(fileStore, 'downloadFile').mockResolvedValueOnce(MEDIA_BYTE_COUNT - 1);

  await expect(runDownload()).rejects.toMatchObject({code: 'download_failed'});
});

test('renews a signed URL that expires during the download', async () => {
  interceptSecondFile(() => {
    api.setResponse('get', ITEM_ROUTE, {
      ...item,
      media: [createMediaLink({key: 'b.m4a', url: '/renewed'})],
    });
    throw new DownloadStatusError(403);
  });

  await runDownload();

  expect(fileStore.downloadFile.mock.lastCall[0].url).toBe('https://api.test/renewed');
  expect(getDownload()).toBeDefined();
});

test('refuses to start without enough free space', async () => {
  fileStore.freeBytes = MEDIA_BYTE_COUNT;

  await expect(runDownload()).rejects.toMatchObject({code: 'storage_full'});
});

test('reports a disk that fills during the download', async () => {
  interceptSecondFile(() => {
    fileStore.freeBytes = 0;
    throw new Error('ENOSPC');
  });

  await expect(runDownload()).rejects.toMatchObject({code: 'storage_full'});
});

test('a new revision replaces the files of the old one', async () => {
  await runDownload();
  api.setResponse('get', ITEM_ROUTE, {...item, revisionId: 'revision-2', media: []});

  await runDownload();

  expect([...fileStore.files.keys()]).toEqual([`${getDownload().directory}/item.json`]);
});

test('a download is not added to an account that signed in meanwhile', async () => {
  interceptSecondFile(() => store.dispatch(startSession(createSessionTokens('user-2'))));

  await runDownload();

  expect(getDownload()).toBeUndefined();
});

test('signing out aborts a running download', async () => {
  interceptSecondFile(() => store.dispatch(endSession()));

  await runDownload();

  expect(fileStore.downloadFile.mock.lastCall[0].signal.aborted).toBe(true);
});

test('deleting a download removes its entry and files', async () => {
  await runDownload();

  await store.dispatch(deleteDownload(item.id));

  expect(getDownload()).toBeUndefined();
  expect(fileStore.files.size).toBe(0);
});
