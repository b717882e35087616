import {deactivateKeepAwake} from '@sayem314/react-native-keep-awake';

import {NativeScreenWakeLock} from './NativeScreenWakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('the screen stays awake until the last lock is released', () => {
  const wakeLock = new NativeScreenWakeLock();
  const [releaseFirstLock, releaseSecondLock] = [wakeLock.acquireLock(), wakeLock.acquireLock()];

  releaseFirstLock();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseSecondLock();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});
