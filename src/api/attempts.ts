import {type QueryClient, useQuery, type UseQueryResult} from '@tanstack/react-query';

import {selectAttemptItem} from '../store/attemptItemsSlice';
import {selectAttempt} from '../store/attemptsSlice';
import {useAppSelector, useAppStore} from '../store/hooks';
import {useApiClient} from './client';
import {progressKeys} from './progress';
import type {Schemas} from './types';
import {useEvaluationUpdates} from './useEvaluationUpdates';

export const attemptKeys = {
  all: ['attempts'],
  result: (attemptId: string): string[] => ['attempts', 'result', attemptId],
  // Outside `all`, because a revision never changes.
  item: (attemptId: string): string[] => ['attemptItem', attemptId],
};

/** Stays pending until the server has the attempt, then follows it until it is scored. */
export function useAttemptResult(attemptId: string): UseQueryResult<Schemas['AttemptResult']> {
  const api = useApiClient();
  const isOnServer = useAppSelector(state => selectAttempt(state, attemptId)?.isOnServer ?? true);
  const query = useQuery({
    queryKey: attemptKeys.result(attemptId),
    queryFn: () => api.get('/attempts/{attempt_id}', {path: {attempt_id: attemptId}}),
    enabled: isOnServer,
    staleTime: 0,
  });
  const isScoring = query.data?.state === 'submitted' && !query.data.isAwaitingPlan;
  useEvaluationUpdates(isScoring, query.refetch);
  return query;
}

/** The item as it was when the attempt started. */
export function useAttemptItem(attemptId: string): UseQueryResult<Schemas['ItemDetail']> {
  const api = useApiClient();
  const store = useAppStore();
  return useQuery({
    queryKey: attemptKeys.item(attemptId),
    queryFn: () =>
      selectAttemptItem(store.getState(), attemptId) ??
      api.get('/attempts/{attempt_id}/item', {path: {attempt_id: attemptId}}),
    staleTime: Infinity,
  });
}

/** Refreshes everything that the server derives from attempts. */
export async function invalidateAttempts(queryClient: QueryClient): Promise<void> {
  await Promise.all(
    [attemptKeys.all, progressKeys.all].map(async queryKey => {
      // Invalidation alone would reuse a first request that started before the change.
      await queryClient.cancelQueries({queryKey});
      await queryClient.invalidateQueries({queryKey});
    }),
  );
}
