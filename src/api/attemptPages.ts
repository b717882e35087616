import {useInfiniteQuery, type UseInfiniteQueryResult} from '@tanstack/react-query';

import {attemptKeys} from './attempts';
import {useApiClient} from './client';
import type {Schemas} from './types';

/** Every attempt of the learner, newest first, loaded a page at a time. */
export function useAttemptPages(): UseInfiniteQueryResult<Schemas['AttemptSummary'][]> {
  const api = useApiClient();
  return useInfiniteQuery({
    queryKey: [...attemptKeys.all, 'pages'],
    queryFn: ({pageParam}) => api.get('/attempts', {query: pageParam ? {cursor: pageParam} : {}}),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => pages.flatMap(page => page.attempts),
  });
}
