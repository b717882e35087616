import {
  configureStore,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type {ApiClient} from '../api/client';
import type {Services} from '../services/ServicesContext';
import {ACCOUNT_SLICES, DEVICE_SLICES, rootReducer, type RootState} from './rootReducer';
import {restoreSlices} from './sessionSlice';
import {StateStorage} from './StateStorage';
import {DEVICE_PARTITION, getAccountPartition} from './storageRows';
import {selectHasWriteFailed, setWriteFailed} from './storageStatusSlice';

interface ThunkContext {
  api: ApiClient;
  services: Services;
  stateStorage: StateStorage;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

/** Resolves when the write of the current state has ended. A failure is shown, not thrown. */
export function flushState(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {stateStorage}) => {
    const hasFailed = await stateStorage.flushChanges().then(
      () => false,
      () => true,
    );
    if (hasFailed !== selectHasWriteFailed(getState())) {
      dispatch(setWriteFailed(hasFailed));
    }
  };
}

function pickSlices(state: RootState, slices: readonly {name: keyof RootState}[]) {
  return Object.fromEntries(slices.map(({name}) => [name, state[name]]));
}

function createPersistenceMiddleware(
  stateStorage: StateStorage,
): Middleware<object, RootState, AppDispatch> {
  return store => next => action => {
    const previousState = store.getState();
    const result = next(action);
    const state = store.getState();
    if (restoreSlices.match(action) || setWriteFailed.match(action)) {
      return result;
    }

    const stageSlices = (partition: string, slices: readonly {name: keyof RootState}[]) =>
      stateStorage.stageChanges(
        partition,
        pickSlices(previousState, slices),
        pickSlices(state, slices),
      );
    const {userId} = state.session;
    stageSlices(DEVICE_PARTITION, DEVICE_SLICES);
    if (userId !== null) {
      stageSlices(getAccountPartition(userId), ACCOUNT_SLICES);
    }
    void store.dispatch(flushState());
    return result;
  };
}

export function createStore(services: Services, api: ApiClient): AppStore {
  const stateStorage = new StateStorage(services.keyValueStore);
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {api, services, stateStorage}},
        // Both checks walk a whole mock's content on every keystroke in a debug build.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPersistenceMiddleware(stateStorage)),
  });
}
