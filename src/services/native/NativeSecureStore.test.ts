import {getItem, setItem} from 'react-native-sensitive-info';

import {NativeSecureStore} from './NativeSecureStore';

jest.mock('react-native-sensitive-info', () => ({getItem: jest.fn(), setItem: jest.fn()}));

test('stores a value that can be read without a biometric prompt', async () => {
  await new NativeSecureStore().setItem('key', 'secret');

  expect(setItem.mock.lastCall).toMatchObject(['key', 'secret', {accessControl: 'none'}]);
});

test.each([
  [{key: 'key', value: 'secret'}, 'secret'],
  [null, null],
])('reads the item %j as %j', async (item, expectedValue) => {
  getItem.mockResolvedValue(item);

  expect(await new NativeSecureStore().getItem('key')).toBe(expectedValue);
});
