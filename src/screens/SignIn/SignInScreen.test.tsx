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

test('a malformed address shows an example', async () => {
  await renderSignIn();

  await submitCredentials('mina');

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
});

test('a malformed address is not sent', async () => {
  const {api} = await renderSignIn();

  await submitCredentials('mina');

  await screen.findByRole('alert');
  expect(api.getRequests('post', '/auth/login')).toEqual([]);
});

describe.each([
  [{status: 401, code: 'invalid_credentials'}, /Wrong e-mail or password/],
  [{status: 429, code: 'too_many_requests'}, /Too many tries/],
  ['network_error', /can’t reach Speakbound/],
])('failure %j', (failure, message) => {
  beforeEach(async () => {
    const {api} = await renderSignIn();
    api.setError('post', '/auth/login', failure);
    await submitCredentials();
  });

  test('shows its message', async () => {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('keeps the password', async () => {
    await screen.findByText(message);

    expect(screen.getByLabelText('Password')).toHaveDisplayValue('a password');
  });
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

test('the typed address is passed to the sign-up screen', async () => {
  const {getCurrentRoute} = await renderSignIn();
  fillFields({'E-mail': 'mina@example.com'});

  await pressButton('Create an account');

  expect(getCurrentRoute()).toEqual({name: 'SignUp', params: {email: 'mina@example.com'}});
});
