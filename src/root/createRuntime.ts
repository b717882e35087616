import type {ApiClient} from '../api/client';
import {createApiClient} from '../api/createApiClient';
import {isAccountDeletedError} from '../api/errors';
import type {Services} from '../services/ServicesContext';
import {eraseLocalAccount} from '../store/accountThunks';
import {type AppStore, createStore} from '../store/createStore';
import {endSession} from '../store/sessionThunks';

/** The objects that exist once for the lifetime of the app. */
export interface Runtime {
  services: Services;
  api: ApiClient;
  store: AppStore;
}

export function createRuntime(services: Services): Runtime {
  const api = createApiClient(services, error => {
    const thunk = isAccountDeletedError(error) ? eraseLocalAccount() : endSession();
    store.dispatch(thunk).catch(services.crashReporter.recordError);
  });
  const store = createStore(services, api);
  return {services, api, store};
}
