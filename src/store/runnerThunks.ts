import {selectAttempt, setPosition} from './attemptsSlice';
import type {AppThunk} from './createStore';
import {getPosition} from './runnerSession';
import {selectRunnerSession} from './runnerSlice';

/** Copies the session's position to its attempt, so that another phone can resume from there. */
export function reportPosition(attemptId: string): AppThunk {
  return (dispatch, getState) => {
    const session = selectRunnerSession(getState(), attemptId);
    if (session && selectAttempt(getState(), attemptId)?.submittedAt === null) {
      dispatch(setPosition({attemptId, position: getPosition(session)}));
    }
  };
}
