import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {attemptKeys} from './attempts';
import {type ApiClient, useApiClient} from './client';
import type {Schemas} from './types';

/** The first page of the learner's attempts, newest first. */
export function useRecentAttempts(): UseQueryResult<Schemas['AttemptSummary'][]> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...attemptKeys.all, 'recent'],
    queryFn: async () => (await api.get('/attempts')).attempts,
  });
}

async function fetchBestScores(api: ApiClient, cursor?: string): Promise<Schemas['BestScore'][]> {
  const {scores, nextCursor} = await api.get('/best-scores', {query: {cursor}});
  return nextCursor === null ? scores : [...scores, ...(await fetchBestScores(api, nextCursor))];
}

function indexByItemId(scores: Schemas['BestScore'][]): Map<string, Schemas['BestScore']> {
  return new Map(scores.map(score => [score.itemId, score]));
}

/** The learner's best result by item id. */
export function useBestScores(): UseQueryResult<Map<string, Schemas['BestScore']>> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...attemptKeys.all, 'bestScores'],
    queryFn: () => fetchBestScores(api),
    select: indexByItemId,
  });
}
