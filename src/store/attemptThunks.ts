import {removeAttempt, selectOpenAttempts, submitAttempt} from './attemptsSlice';
import type {AppThunk} from './createStore';
import type {LocalAttempt} from './localAttempt';
import {applyInactiveTime} from './runnerSession';
import {selectRunnerSession} from './runnerSlice';
import {selectGroupEntries} from './syncQueueSlice';

/** How long the phone keeps an unsubmitted attempt after the server has stored all of it. */
const OPEN_ATTEMPT_RETENTION_MS = 24 * 60 * 60 * 1000;

function isPastRetention(attempt: LocalAttempt): boolean {
  return Date.now() - Date.parse(attempt.updatedAt) > OPEN_ATTEMPT_RETENTION_MS;
}

function hasResponses({answers, recordings}: LocalAttempt): boolean {
  return Object.keys(answers).length > 0 || recordings.length > 0;
}

/**
 * Submits each mock whose timer expired while the runner was closed. Within the retention period,
 * `ResumeCard` offers such a mock instead, and opening it submits it and shows its results.
 */
export function submitExpiredMocks(): AppThunk {
  return (dispatch, getState) => {
    const idleAttempts = selectOpenAttempts(getState()).filter(isPastRetention);
    for (const {id: attemptId} of idleAttempts.filter(hasResponses)) {
      const session = selectRunnerSession(getState(), attemptId);
      if (session && applyInactiveTime(session, Date.now()).phase === 'finished') {
        // The attempt counts for the day on which the learner worked on it.
        const submittedAt = new Date(session.lastActiveAt).toISOString();
        dispatch(submitAttempt({attemptId, submittedAt}));
      }
    }
  };
}

/** Removes finished attempts that the server has confirmed in full. Call while no screen is open. */
export function removeConfirmedAttempts(): AppThunk {
  return (dispatch, getState) => {
    for (const attempt of Object.values(getState().attempts)) {
      const isFinished = attempt.submittedAt !== null || isPastRetention(attempt);
      if (isFinished && selectGroupEntries(getState(), attempt.id).length === 0) {
        dispatch(removeAttempt({attemptId: attempt.id}));
      }
    }
  };
}
