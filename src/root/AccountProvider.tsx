import {focusManager, onlineManager, QueryClientProvider} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useEffect, useMemo} from 'react';
import {AppState} from 'react-native';

import {createQueryClient, removeUnusedQueries} from '../api/queryClient';
import {useServices} from '../services/ServicesContext';
import {useAppSelector} from '../store/hooks';
import {selectUserId} from '../store/sessionSlice';

/** The clean-up reads every cached query, so it waits until start-up is over. */
const CACHE_CLEANUP_DELAY_MS = 60_000;

/** Gives each account its own query cache, and remounts `children` when the account changes. */
export function AccountProvider({children}: {children: ReactNode}): ReactElement {
  const services = useServices();
  const userId = useAppSelector(selectUserId);
  const queryClient = useMemo(() => createQueryClient(services, userId), [services, userId]);

  useEffect(
    () => services.networkMonitor.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [services],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const cleanupTimer = setTimeout(() => {
      if (userId !== null && onlineManager.isOnline()) {
        removeUnusedQueries(services, userId).catch(services.crashReporter.recordError);
      }
    }, CACHE_CLEANUP_DELAY_MS);
    return () => {
      clearTimeout(cleanupTimer);
      queryClient.clear();
    };
  }, [queryClient, services, userId]);

  return (
    <QueryClientProvider key={userId} client={queryClient}>
      {children}
    </QueryClientProvider>
  );
}
