import {useEffect, useLayoutEffect} from 'react';

import {useIsAppActive} from '../../../hooks/useIsAppActive';
import {useAppDispatch} from '../../../store/hooks';
import type {RunnerSession} from '../../../store/runnerSession';
import {advanceTimer, resumeTimer} from '../../../store/runnerSlice';
import {reportPosition} from '../../../store/runnerThunks';

/** If the app is killed, a practice timer resumes from its last checkpoint. */
const CHECKPOINT_INTERVAL_MS = 5000;

/** Applies the session's deadlines while the runner is in the foreground and not paused. */
export function useSectionTimer(
  attemptId: string,
  session: RunnerSession,
  isPaused: boolean,
): void {
  const dispatch = useAppDispatch();
  const isRunning = useIsAppActive() && !isPaused;
  const {deadline, lastActiveAt, sectionIndex, pageIndex, phase} = session;

  useLayoutEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    dispatch(resumeTimer({attemptId, now: Date.now()}));
    return () => {
      dispatch(advanceTimer({attemptId, now: Date.now()}));
      dispatch(reportPosition(attemptId));
    };
  }, [attemptId, dispatch, isRunning]);

  // Each checkpoint changes `lastActiveAt`, which schedules the next one.
  useEffect(() => {
    if (!isRunning || deadline === null) {
      return undefined;
    }
    const delayMs = Math.min(deadline - Date.now(), CHECKPOINT_INTERVAL_MS);
    const timeout = setTimeout(() => dispatch(advanceTimer({attemptId, now: Date.now()})), delayMs);
    return () => clearTimeout(timeout);
  }, [attemptId, deadline, dispatch, isRunning, lastActiveAt]);

  useEffect(
    () => dispatch(reportPosition(attemptId)),
    [attemptId, dispatch, sectionIndex, pageIndex, phase],
  );
}
