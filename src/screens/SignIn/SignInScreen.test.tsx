import {screen, waitFor} from '@testing-library/react-native';

import {fillFields, pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {createSessionTokens} from '../../../test/runtime';
import {selectIsSignedIn} from '../../store/sessionSlice';
import {SignInScreen} from './SignInScreen';

const renderSignIn = () => renderScreen(SignInScreen, {isSignedIn: false});

async function submitCredentials(email = 'mina@example.com') {
  fillFields({'E-mail': email, Password: 'a password'});
  await pressButton('Sign in');
}

test('valid credentials start a session', async () => {
  const {api, store} = await renderSignIn();
  api.setResponse('post', '/auth/login', createSessionTokens());

  await submitCredentials();

  await waitFor(() => expect(selectIsSignedIn(store.getState())).toBe(true));
});

test('a malformed address is not sent', async () => {
  const {api} = await renderSignIn();

  await submitCredentials('mina');

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  expect(api.getRequests('post', '/auth/login')).toEqual([]);
});

test.each([
  [{status: 401, code: 'invalid_credentials'}, /Wrong e-mail or password/],
  [{status: 429, code: 'too_many_requests'}, /Too many tries/],
  ['network_error', /can’t reach Speakbound/],
])('failure %j shows its message and keeps the password', async (failure, message) => {
  const {api} = await renderSignIn();
  api.setError('post', '/auth/login', failure);

  await submitCredentials();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('a password');
});

test('a platform credential starts a session', async () => {
  const {api, store} = await renderSignIn();
  api.setResponse('post', '/auth/platform', createSessionTokens());

  await pressButton('Continue with Google');

  await waitFor(() => expect(selectIsSignedIn(store.getState())).toBe(true));
});

test('closing the platform sheet sends nothing', async () => {
  const {api, services, queryClient} = await renderSignIn();
  jest.spyOn(services.platformSignIn, 'requestCredential').mockResolvedValue(null);

  await pressButton('Continue with Apple');

  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(api.getRequests('post', '/auth/platform')).toEqual([]);
});
