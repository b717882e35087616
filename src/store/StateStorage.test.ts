import {FakeKeyValueStore} from '../../test/fakeStorage';
import {StateStorage} from './StateStorage';

const PARTITION = 'account/';

let keyValueStore;

beforeEach(() => {
  keyValueStore = new FakeKeyValueStore();
});

async function saveState(state, migrations = []) {
  const storage = new StateStorage(keyValueStore, migrations);
  storage.stageChanges(PARTITION, await storage.loadPartition(PARTITION), state);
  await storage.flushChanges();
}

async function loadState(migrations = []) {
  const storage = new StateStorage(keyValueStore, migrations);
  const state = await storage.loadPartition(PARTITION);
  await storage.flushChanges();
  return state;
}

const doubleCount = state => ({counter: {count: state.counter.count * 2}});

test('restores fields whose names contain the key separator', async () => {
  await saveState({words: {'and/or': 1}});

  expect(await loadState()).toEqual({words: {'and/or': 1}});
});

test('writes only the changed fields, in one transaction', async () => {
  await saveState({attempts: {first: 1, second: 1}});
  const setMany = jest.spyOn(keyValueStore, 'setMany');

  await saveState({attempts: {first: 1, second: 2}, queue: {second: true}});

  expect(setMany.mock.calls).toEqual([
    [{'account/attempts/second': '2', 'account/queue/second': 'true'}],
  ]);
});

test('removes the row of a deleted field', async () => {
  await saveState({attempts: {first: 1, second: 2}});

  await saveState({attempts: {second: 2}});

  expect(await loadState()).toEqual({attempts: {second: 2}});
});

test('writes the rows of a failed flush with the next flush', async () => {
  const storage = new StateStorage(keyValueStore);
  jest.spyOn(keyValueStore, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  storage.stageChanges(PARTITION, {}, {attempts: {first: 1}});
  await expect(storage.flushChanges()).rejects.toThrow('Disk full');

  await storage.flushChanges();

  expect(await loadState()).toEqual({attempts: {first: 1}});
});

test('runs a new migration exactly once', async () => {
  await saveState({counter: {count: 1}});

  await loadState([doubleCount]);

  expect(await loadState([doubleCount])).toEqual({counter: {count: 2}});
});

test('skips the migrations that precede the first write', async () => {
  await saveState({counter: {count: 1}}, [doubleCount]);

  expect(await loadState([doubleCount, doubleCount])).toEqual({counter: {count: 2}});
});
