import NetInfo from '@react-native-community/netinfo';

import {NativeNetworkMonitor} from './NativeNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('probes the API on both platforms instead of a third party', () => {
  new NativeNetworkMonitor('https://api.test');

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.test/health',
    useNativeReachability: false,
  });
});

test.each([
  [{isConnected: true, isInternetReachable: true}, [true]],
  [{isConnected: true, isInternetReachable: false}, [false]],
  [{isConnected: false, isInternetReachable: null}, [false]],
  [{isConnected: true, isInternetReachable: null}, []],
])('the state %j reports %j', (state, expectedValues) => {
  const values = [];
  NetInfo.addEventListener.mockImplementation(listener => listener(state));

  new NativeNetworkMonitor('https://api.test').subscribe(isOnline => values.push(isOnline));

  expect(values).toEqual(expectedValues);
});
