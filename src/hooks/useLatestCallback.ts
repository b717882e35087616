import {useCallback, useLayoutEffect, useRef} from 'react';

/**
 * Returns a function with a stable identity that calls the latest `callback`. Unlike the result of
 * `useEffectEvent`, it can be passed to components and called from event handlers.
 */
export function useLatestCallback<Parameters extends unknown[], Result>(
  callback: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}
