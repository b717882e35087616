import {appleAuth} from '@invertase/react-native-apple-authentication';
import {GoogleSignin} from '@react-native-google-signin/google-signin';

import {NativePlatformSignIn} from './NativePlatformSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: true,
    performRequest: jest.fn(),
    Error: {CANCELED: '1001'},
    Operation: {LOGIN: 1},
    Scope: {EMAIL: 0},
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const platformSignIn = new NativePlatformSignIn({webClientId: 'web', iosClientId: 'ios'});

test('Google is not offered without its client ids', () => {
  expect(new NativePlatformSignIn({webClientId: '', iosClientId: ''}).providers).toEqual(['apple']);
});

test('an Apple credential has the nonce and the authorization code', async () => {
  const response = {identityToken: 'token', nonce: 'nonce', authorizationCode: 'code'};
  appleAuth.performRequest.mockResolvedValue(response);

  expect(await platformSignIn.requestCredential('apple')).toEqual({provider: 'apple', ...response});
});

test('a cancelled Apple sheet gives no credential', async () => {
  appleAuth.performRequest.mockRejectedValue({code: '1001'});

  expect(await platformSignIn.requestCredential('apple')).toBeNull();
});

test('a Google credential has the ID token', async () => {
  GoogleSignin.signIn.mockResolvedValue({type: 'success', data: {idToken: 'token'}});

  expect(await platformSignIn.requestCredential('google')).toMatchObject({identityToken: 'token'});
});

test('a cancelled Google sheet gives no credential', async () => {
  GoogleSignin.signIn.mockResolvedValue({type: 'cancelled', data: null});

  expect(await platformSignIn.requestCredential('google')).toBeNull();
});
