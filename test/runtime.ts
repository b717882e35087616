import {createQueryClient} from '../src/api/queryClient';
import {createStore} from '../src/store/createStore';
import {restoreSession, startSession} from '../src/store/sessionThunks';
import {FakeApiClient} from './FakeApiClient';
import {createFakeServices} from './fakeServices';

export const USER_ID = 'user-1';

export function createSessionTokens(userId = USER_ID) {
  return {userId, accessToken: 'access-token', refreshToken: 'refresh-token'};
}

/** Creates the app's objects on fakes. */
export async function createTestRuntime({
  api = new FakeApiClient(),
  services = createFakeServices(),
  isSignedIn = true,
} = {}) {
  const store = createStore(services, api);
  if (isSignedIn) {
    await store.dispatch(startSession(createSessionTokens()));
  }

  const queryClient = createQueryClient(services, isSignedIn ? USER_ID : null);
  const {queries, mutations} = queryClient.getDefaultOptions();
  // A finite gcTime would leave timers running after the test.
  queryClient.setDefaultOptions({
    queries: {...queries, retry: false, gcTime: Infinity},
    mutations: {...mutations, gcTime: Infinity},
  });
  return {api, queryClient, services, store};
}

/** Starts the app again on the same storage. Nothing that was only in memory survives. */
export async function restartRuntime({api, services}) {
  const runtime = await createTestRuntime({api, services, isSignedIn: false});
  await runtime.store.dispatch(restoreSession());
  return runtime;
}
