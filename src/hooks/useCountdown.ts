import {useEffect, useReducer} from 'react';
import {AppState} from 'react-native';

import {useLatestCallback} from './useLatestCallback';

/**
 * Returns the seconds until `deadline` (epoch milliseconds), rounded up, or 0 if it is null. It
 * re-renders the caller each second and calls `onExpire` once per deadline, even a past one.
 */
export function useCountdown(deadline: number | null, onExpire?: () => void): number {
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  const handleExpire = useLatestCallback(() => onExpire?.());

  useEffect(() => {
    if (deadline === null) {
      return undefined;
    }
    let timeout: ReturnType<typeof setTimeout> | undefined;
    let hasExpired = false;

    const handleTick = () => {
      clearTimeout(timeout);
      requestRender();
      const remainingMs = deadline - Date.now();
      if (remainingMs > 0) {
        timeout = setTimeout(handleTick, remainingMs % 1000 || 1000);
      } else if (!hasExpired) {
        hasExpired = true;
        handleExpire();
      }
    };

    handleTick();
    // Timers are suspended in the background.
    const subscription = AppState.addEventListener('change', handleTick);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [deadline, handleExpire]);

  return deadline === null ? 0 : Math.max(Math.ceil((deadline - Date.now()) / 1000), 0);
}
