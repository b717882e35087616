import {removeAttempt, selectAttempt} from './attemptsSlice';
import {type AppThunk, flushState} from './createStore';
import type {LocalAttempt} from './localAttempt';
import {selectGroupEntries} from './syncQueueSlice';

/** How long the phone keeps an unsubmitted attempt after the server has stored all of it. */
const OPEN_ATTEMPT_RETENTION_MS = 24 * 60 * 60 * 1000;

/** Deletes the phone's copy of an attempt, with its recordings and queue entries. */
export function deleteLocalAttempt(attemptId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const responses = selectAttempt(getState(), attemptId)?.recordings ?? [];
    dispatch(removeAttempt({attemptId}));
    await dispatch(flushState());
    for (const {recording} of responses) {
      if (recording !== undefined) {
        await services.fileStore.deleteFile(recording.path);
      }
    }
  };
}

function isFinished(attempt: LocalAttempt): boolean {
  const idleMs = Date.now() - Date.parse(attempt.updatedAt);
  return attempt.submittedAt !== null || idleMs > OPEN_ATTEMPT_RETENTION_MS;
}

/** Deletes finished attempts that the server has confirmed in full. Call while no screen is open. */
export function deleteConfirmedAttempts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const confirmedAttempts = Object.values(state.attempts).filter(
      attempt => isFinished(attempt) && selectGroupEntries(state, attempt.id).length === 0,
    );
    await Promise.all(confirmedAttempts.map(attempt => dispatch(deleteLocalAttempt(attempt.id))));
  };
}
