import {useInfiniteQuery, type UseInfiniteQueryResult} from '@tanstack/react-query';

import type {Goal} from '../utils/profileOptions';
import type {Section} from '../utils/sections';
import {attemptKeys} from './attempts';
import {useApiClient} from './client';
import type {Schemas} from './types';

/** Lists the matching attempts, newest first. A mock matches every `section`. */
export function useAttemptPages(filters: {
  goal: Goal;
  section: Section | undefined;
}): UseInfiniteQueryResult<Schemas['AttemptSummary'][]> {
  const api = useApiClient();
  return useInfiniteQuery({
    queryKey: [...attemptKeys.all, 'pages', filters],
    queryFn: ({pageParam}) =>
      api.get('/attempts', {query: {...filters, cursor: pageParam || undefined}}),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => pages.flatMap(page => page.attempts),
  });
}
