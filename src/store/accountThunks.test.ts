import {createItem} from '../../test/factories/content';
import {createTestRuntime, USER_ID} from '../../test/runtime';
import {deleteAccount, signOut} from './accountThunks';
import {startAttempt} from './attemptsSlice';
import {flushState} from './createStore';

test('signing out succeeds while the API is unreachable', async () => {
  const {api, store} = await createTestRuntime();
  api.setError('post', '/auth/logout', 'network_error');

  await store.dispatch(signOut());

  expect(await api.tokens.hasRefreshToken()).toBe(false);
});

test('signing out cancels the reminder', async () => {
  const {api, services, store} = await createTestRuntime();
  api.setResponse('post', '/auth/logout', null);

  await store.dispatch(signOut());

  expect(services.reminderScheduler.cancelDailyReminder).toHaveBeenCalled();
});

test('deletion erases the stored rows of the account', async () => {
  const {api, services, store} = await createTestRuntime();
  api.setResponse('delete', '/account', null);
  store.dispatch(startAttempt({item: createItem(), mode: 'practice'}));
  await store.dispatch(flushState());
  const accountKey = expect.stringContaining(USER_ID);
  expect(await services.keyValueStore.getAllKeys()).toContainEqual(accountKey);

  await store.dispatch(deleteAccount());

  expect(await services.keyValueStore.getAllKeys()).not.toContainEqual(accountKey);
});

test('deletion succeeds if the server has already deleted the account', async () => {
  const {api, store} = await createTestRuntime();
  api.setError('delete', '/account', {status: 401, code: 'account_deleted'});

  await store.dispatch(deleteAccount());

  expect(await api.tokens.hasRefreshToken()).toBe(false);
});
