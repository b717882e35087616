import {useSyncExternalStore} from 'react';

import type {ExternalStore} from '../utils/ExternalStore';

/** `selectValue` must return a primitive or a part of the state, never a new object. */
export function useStoreValue<State extends object, Value>(
  store: ExternalStore<State>,
  selectValue: (state: State) => Value,
): Value {
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}
