import {fireEvent, render, screen} from '@testing-library/react-native';

import {interceptHttp} from '../test/interceptHttp';
import {createTestRuntime} from '../test/runtime';
import {App} from './App';

// The provider renders nothing until the native side reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

let services;

beforeEach(async () => {
  jest.useFakeTimers();
  ({services} = await createTestRuntime());
});

const findWelcomeScreen = () => screen.findByRole('button', {name: 'Get started'});

test('an unreachable API shows Offline and keeps the session', async () => {
  interceptHttp(() => 'network_error');
  await services.secureStore.setItem('refreshToken', 'token');
  services.networkMonitor.checkConnection.mockImplementation(() =>
    services.networkMonitor.setOnline(false),
  );

  render(<App services={services} />);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(await services.secureStore.getItem('refreshToken')).toBe('token');
});

test('a 401 on refresh signs out', async () => {
  interceptHttp(() => ({status: 401, body: {code: 'invalid_token'}}));
  await services.secureStore.setItem('refreshToken', 'token');

  render(<App services={services} />);

  expect(await findWelcomeScreen()).toBeOnTheScreen();
  expect(await services.secureStore.getItem('refreshToken')).toBeNull();
});

test('a storage failure at start-up hides the splash screen and offers a retry', async () => {
  jest.spyOn(services.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('Locked'));
  render(<App services={services} />);
  const retryButton = await screen.findByRole('button', {name: 'Try again'});
  expect(services.splashScreen.hideSplash).toHaveBeenCalled();

  fireEvent.press(retryButton);

  expect(await findWelcomeScreen()).toBeOnTheScreen();
});
