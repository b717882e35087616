import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useApiClient} from '../api/client';
import {useServices} from '../services/ServicesContext';
import {useAppSelector, useAppStore} from '../store/hooks';
import {selectUserId} from '../store/sessionSlice';
import {SyncProcessor} from '../sync/SyncProcessor';
import {watchEvaluations} from '../sync/watchEvaluations';

/** Sends the signed-in account's queue, whichever screen is open. */
export function useSync(): void {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const services = useServices();
  const store = useAppStore();
  const userId = useAppSelector(selectUserId);

  useEffect(() => {
    if (userId === null) {
      return;
    }
    const context = {api, queryClient, services, store};
    const stopWatching = watchEvaluations(context);
    const processor = new SyncProcessor(context, userId);
    processor.startProcessing();
    return () => {
      processor.stopProcessing();
      stopWatching();
    };
  }, [api, queryClient, services, store, userId]);
}
