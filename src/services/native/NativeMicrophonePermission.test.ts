import {request} from 'react-native-permissions';

import {NativeMicrophonePermission} from './NativeMicrophonePermission';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('the system status %s becomes %s', async (systemStatus, expectedStatus) => {
  request.mockResolvedValue(systemStatus);

  expect(await new NativeMicrophonePermission().requestPermission()).toBe(expectedStatus);
});
