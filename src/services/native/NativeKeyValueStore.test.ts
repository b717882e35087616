import {NativeKeyValueStore} from './NativeKeyValueStore';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    async getMany(keys) {
      if (keys.length > 999) {
        throw new Error('too many SQL variables');
      }
      return Object.fromEntries(keys.map(key => [key, 'value']));
    },
  }),
}));

test('reads more keys than one SQLite statement can hold', async () => {
  const keys = Array.from({length: 2500}, (_, index) => `key-${index}`);

  expect(Object.keys(await new NativeKeyValueStore().getMany(keys))).toEqual(keys);
});
