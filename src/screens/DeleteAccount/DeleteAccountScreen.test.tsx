import {screen} from '@testing-library/react-native';

import {createSubscription} from '../../../test/factories/accounts';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {selectIsSignedIn} from '../../store/sessionSlice';
import {DeleteAccountScreen} from './DeleteAccountScreen';

async function renderDeleteAccount() {
  const api = new FakeApiClient();
  api.setResponse(
    'get',
    '/subscriptions/status',
    createSubscription('FULL_1Y', {store: 'google_play'}),
  );
  const view = await renderScreen(DeleteAccountScreen, {api});
  await screen.findByText('Cancel your plan first');
  return view;
}

test('the cancellation steps are those of the store that bills the plan', async () => {
  await renderDeleteAccount();

  expect(screen.getByText(/Open Google Play, tap your profile picture/)).toBeOnTheScreen();
});

test('nothing is deleted without confirmation', async () => {
  const {api} = await renderDeleteAccount();

  await pressButton('Delete my account');
  await pressButton('Keep my account');

  expect(api.getRequests('delete', '/account')).toEqual([]);
});

test('a failed deletion keeps the session', async () => {
  const {api, store} = await renderDeleteAccount();
  api.setError('delete', '/account', 'network_error');

  await pressButton('Delete my account');
  await pressButton('Delete permanently');

  await screen.findByText(/can’t reach Speakbound/);
  expect(selectIsSignedIn(store.getState())).toBe(true);
});
