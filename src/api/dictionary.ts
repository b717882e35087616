import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useApiClient} from './client';
import type {Schemas} from './types';

/** An empty `word` disables the query. */
export function useDictionaryLookup(word: string): UseQueryResult<Schemas['DictionaryLookup']> {
  const api = useApiClient();
  const query = word.toLowerCase();
  return useQuery({
    queryKey: ['dictionary', 'entries', query],
    queryFn: () => api.get('/dictionary/entries', {query: {query}}),
    enabled: query !== '',
  });
}

/** Keeps the suggestions of the previous `query` while the next ones load. */
export function useWordSuggestions(query: string): UseQueryResult<Schemas['WordSuggestions']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['dictionary', 'suggestions', query],
    queryFn: ({signal}) => api.get('/dictionary/suggestions', {query: {query}, signal}),
    placeholderData: keepPreviousData,
    meta: {isPersisted: false},
  });
}
