import {screen} from '@testing-library/react-native';

import {fillFields, pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {SignUpScreen} from './SignUpScreen';

const renderSignUp = () => renderScreen(SignUpScreen, {isSignedIn: false});

async function submitShortPassword() {
  fillFields({'E-mail': 'mina@example.com', Password: '1234567'});
  await pressButton('Create account');
}

test('a short password shows the minimum length', async () => {
  await renderSignUp();

  await submitShortPassword();

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test('a short password is not sent', async () => {
  const {api} = await renderSignUp();

  await submitShortPassword();

  await screen.findByRole('alert');
  expect(api.getRequests('post', '/auth/signup')).toEqual([]);
});

test('an address with an account suggests signing in', async () => {
  const {api} = await renderSignUp();
  api.setError('post', '/auth/signup', {status: 409, code: 'email_taken'});

  fillFields({'E-mail': 'mina@example.com', Password: 'a password'});
  await pressButton('Create account');

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

test('the typed address is passed to the sign-in screen', async () => {
  const {getCurrentRoute} = await renderSignUp();

  fillFields({'E-mail': 'mina@example.com'});
  await pressButton('Sign in');

  expect(getCurrentRoute()).toEqual({name: 'SignIn', params: {email: 'mina@example.com'}});
});
