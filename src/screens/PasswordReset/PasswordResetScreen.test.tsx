import {screen} from '@testing-library/react-native';

import {fillFields, pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {PasswordResetScreen} from './PasswordResetScreen';

const EMAIL = 'mina@example.com';

async function renderCodeStep() {
  const view = await renderScreen(PasswordResetScreen, {isSignedIn: false, params: {email: EMAIL}});
  view.api.setResponse('post', '/auth/password-reset', null);
  await pressButton('Send code');
  await screen.findByRole('heading', {name: 'Check your e-mail'});
  return view;
}

describe('a wrong code', () => {
  beforeEach(async () => {
    const {api} = await renderCodeStep();
    api.setError('post', '/auth/password-reset/confirm', {status: 422, code: 'invalid_code'});
    fillFields({'6-digit code': '000000', 'New password': 'a new password'});
    await pressButton('Save and sign in');
  });

  test('shows an error', async () => {
    expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  });

  test('keeps the new password', async () => {
    await screen.findByRole('alert');

    expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
  });
});

test('a new code goes to the same address', async () => {
  const {api} = await renderCodeStep();

  await pressButton('Send a new code');

  await screen.findByText('A new code is on its way.');
  expect(api.getRequests('post', '/auth/password-reset')[1].body).toEqual({email: EMAIL});
});

test('a second press while a code is being sent requests no other', async () => {
  const {api} = await renderCodeStep();
  api.delayResponse('post', '/auth/password-reset');
  await pressButton('Send a new code');

  await pressButton('Sending…');

  expect(api.getRequests('post', '/auth/password-reset')).toHaveLength(2);
});
