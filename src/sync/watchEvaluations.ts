import {invalidateAttempts} from '../api/attempts';
import type {RootState} from '../store/rootReducer';
import {selectSyncEntries} from '../store/syncQueueSlice';
import type {SyncContext} from './SyncContext';

/** Each open socket holds a server thread, so the app listens only while scores are expected. */
const LISTEN_DURATION_MS = 2 * 60 * 1000;

function countSubmittedEntries(state: RootState): number {
  return selectSyncEntries(state).filter(entry => state.attempts[entry.groupId]?.submittedAt)
    .length;
}

/**
 * After part of a submitted attempt is sent, refreshes scores on whichever screen is open as its
 * evaluations end. Returns a function that stops watching.
 */
export function watchEvaluations({api, queryClient, store}: SyncContext): () => void {
  let entryCount = countSubmittedEntries(store.getState());
  let unsubscribeFromSocket: (() => void) | undefined;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function stopListening(): void {
    clearTimeout(timeout);
    unsubscribeFromSocket?.();
    unsubscribeFromSocket = undefined;
  }

  const unsubscribeFromStore = store.subscribe(() => {
    const previousEntryCount = entryCount;
    entryCount = countSubmittedEntries(store.getState());
    if (entryCount < previousEntryCount) {
      unsubscribeFromSocket ??= api.subscribeToEvaluations(
        () => void invalidateAttempts(queryClient),
      );
      clearTimeout(timeout);
      timeout = setTimeout(stopListening, LISTEN_DURATION_MS);
    }
  });

  return () => {
    unsubscribeFromStore();
    stopListening();
  };
}
