import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';

import {interceptHttp} from '../test/interceptHttp';
import {createTestRuntime, USER_ID} from '../test/runtime';
import {App} from './App';
import {flushState} from './store/createStore';
import {setReminderTime} from './store/preferencesSlice';
import {getAccountPath} from './store/storageRows';

// The provider renders nothing until the native side reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

let services;
let store;

beforeEach(async () => {
  jest.useFakeTimers();
  ({services, store} = await createTestRuntime());
});

const findWelcomeScreen = () => screen.findByRole('button', {name: 'Get started'});

describe('an unreachable API', () => {
  beforeEach(async () => {
    interceptHttp(() => 'network_error');
    await services.secureStore.setItem('refreshToken', 'token');
    services.networkMonitor.checkConnection.mockImplementation(() =>
      services.networkMonitor.setOnline(false),
    );
    render(<App services={services} />);
  });

  test('shows Offline', async () => {
    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });

  test('keeps the session', async () => {
    await screen.findByText('Offline');

    expect(await services.secureStore.getItem('refreshToken')).toBe('token');
  });
});

test('a 401 on refresh signs out', async () => {
  interceptHttp(() => ({status: 401, body: {code: 'invalid_token'}}));
  await services.secureStore.setItem('refreshToken', 'token');

  render(<App services={services} />);

  expect(await findWelcomeScreen()).toBeOnTheScreen();
  expect(await services.secureStore.getItem('refreshToken')).toBeNull();
});

test.each([
  ['keeps', 'invalid_token', true],
  ['erases', 'account_deleted', false],
])("a refused refresh %s the account's files for code=%s", async (_outcome, code, isKept) => {
  const path = `${getAccountPath(USER_ID)}/queries/catalogue.json`;
  interceptHttp(() => ({status: 401, body: {code}}));
  await services.secureStore.setItem('refreshToken', 'token');
  await services.fileStore.writeText(path, '{}');

  render(<App services={services} />);
  await findWelcomeScreen();

  expect(await services.fileStore.hasFile(path)).toBe(isKept);
});

test('a start schedules the stored reminder again', async () => {
  interceptHttp(() => 'network_error');
  await services.secureStore.setItem('refreshToken', 'token');
  store.dispatch(setReminderTime({hour: 19, minute: 30}));
  await store.dispatch(flushState());

  render(<App services={services} />);

  await waitFor(() =>
    expect(services.reminderScheduler.scheduleDailyReminder).toHaveBeenCalledWith(
      expect.objectContaining({hour: 19, minute: 30}),
    ),
  );
});

describe('a storage failure at start-up', () => {
  let retryButton;

  beforeEach(async () => {
    jest.spyOn(services.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('Locked'));
    render(<App services={services} />);
    retryButton = await screen.findByRole('button', {name: 'Try again'});
  });

  test('hides the splash screen', () => {
    expect(services.splashScreen.hideSplash).toHaveBeenCalled();
  });

  test('ends with a retry', async () => {
    fireEvent.press(retryButton);

    expect(await findWelcomeScreen()).toBeOnTheScreen();
  });
});
