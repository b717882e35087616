import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

/** Returns whether the API is reachable, as last reported by the `NetworkMonitor`. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
