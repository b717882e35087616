import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import {NativeCrashReporter} from './NativeCrashReporter';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({isCrashlyticsCollectionEnabled: true})),
  recordError: jest.fn(),
}));

const libraryHandler = jest.fn();

function createPrivateError() {
  const error = new TypeError('Cannot parse "I study\n  at Private College"');
  error.stack = `${error}\n    at parseAnswer (https://api.test/app.js?token=private:10:5)`;
  return error;
}

const REDACTED_ERROR = {
  message: 'TypeError',
  stack: 'TypeError\n    at parseAnswer (https://api.test/app.js:10:5)',
};

beforeEach(() => {
  jest.clearAllMocks();
  getApps.mockReturnValue([{}]);
  ErrorUtils.setGlobalHandler(libraryHandler);
});

test('does nothing without Firebase configuration', () => {
  getApps.mockReturnValue([]);

  new NativeCrashReporter().recordError(new Error());

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test('reports a non-fatal error without its message or URL queries', () => {
  new NativeCrashReporter().recordError(createPrivateError());

  expect(recordError.mock.lastCall[1]).toMatchObject(REDACTED_ERROR);
});

test('reports a crash without its message or URL queries', () => {
  new NativeCrashReporter();

  ErrorUtils.reportFatalError(createPrivateError());

  expect(libraryHandler.mock.lastCall).toMatchObject([REDACTED_ERROR, true]);
});

test('reports only the type of a thrown string', () => {
  new NativeCrashReporter().recordError('private answer');

  expect(recordError.mock.lastCall[1].message).toBe('Thrown value of type string');
});
