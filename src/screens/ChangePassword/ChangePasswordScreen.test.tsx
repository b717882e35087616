import {screen} from '@testing-library/react-native';

import {fillFields, pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {ChangePasswordScreen} from './ChangePasswordScreen';

async function submitPasswords() {
  fillFields({'Current password': 'old password', 'New password': 'new password'});
  await pressButton('Save password');
}

test('a saved password closes the screen', async () => {
  const {api, getCurrentRoute} = await renderScreen(ChangePasswordScreen);
  api.setResponse('put', '/account/password', null);

  await submitPasswords();

  await screen.findByText('Your password has been changed.');
  expect(getCurrentRoute().name).toBe('Previous');
});

test('a wrong current password is named', async () => {
  const {api} = await renderScreen(ChangePasswordScreen);
  api.setError('put', '/account/password', {status: 401, code: 'invalid_credentials'});

  await submitPasswords();

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
});
