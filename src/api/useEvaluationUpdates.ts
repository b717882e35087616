import type {RefetchOptions} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';

import {useApiClient} from './client';

const POLL_INTERVAL_MS = 2000;
const POLL_TIMEOUT_MS = 30_000;
/** After the timeout, a slow poll still covers an event that a reconnecting socket missed. */
const SLOW_POLL_INTERVAL_MS = 30_000;

/**
 * While `isWaiting`, calls `refetch` on each socket event and, as a fallback, at an interval.
 * Returns whether the wait has exceeded the polling timeout.
 */
export function useEvaluationUpdates(
  isWaiting: boolean,
  refetch: (options?: RefetchOptions) => Promise<unknown>,
): boolean {
  const api = useApiClient();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const requestRefetch = useEffectEvent((options?: RefetchOptions) => void refetch(options));

  useEffect(() => {
    if (!isWaiting) {
      return;
    }
    const unsubscribe = api.subscribeToEvaluations(() => requestRefetch());
    const timeout = setTimeout(() => setHasTimedOut(true), POLL_TIMEOUT_MS);
    return () => {
      unsubscribe();
      clearTimeout(timeout);
      setHasTimedOut(false);
    };
  }, [api, isWaiting]);

  useEffect(() => {
    if (!isWaiting) {
      return;
    }
    const intervalMs = hasTimedOut ? SLOW_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
    // On a slow connection, cancelling the running request would prevent any from finishing.
    const pollTimer = setInterval(() => requestRefetch({cancelRefetch: false}), intervalMs);
    return () => clearInterval(pollTimer);
  }, [isWaiting, hasTimedOut]);

  return hasTimedOut;
}
