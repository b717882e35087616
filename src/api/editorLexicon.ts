import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useApiClient} from './client';
import {invalidateContent} from './content';
import type {Schemas} from './types';

type Entry = Schemas['LexiconEntryView'];
type Page = Schemas['LexiconPage'];

const LEXICON_KEY = ['editor', 'lexicon'];

function flattenEntries({pages}: InfiniteData<Page>) {
  return pages.flatMap(page => page.entries);
}

function indexEntries({entries}: Page) {
  return new Map(entries.map(entry => [entry.key, entry]));
}

function invalidateLexicon(queryClient: QueryClient) {
  void queryClient.invalidateQueries({queryKey: LEXICON_KEY});
  void invalidateContent(queryClient);
}

export function useLexiconSearch(search: string): UseInfiniteQueryResult<Entry[]> {
  const api = useApiClient();
  return useInfiniteQuery({
    queryKey: [...LEXICON_KEY, 'search', search],
    queryFn: ({pageParam: cursor, signal}) =>
      api.get('/editor/lexicon', {query: {search, cursor}, signal}),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: flattenEntries,
    placeholderData: keepPreviousData,
    meta: {isPersisted: false},
  });
}

export function useLexiconEntries(keys: string[]): UseQueryResult<Map<string, Entry>> {
  const api = useApiClient();
  return useQuery({
    // Sorted, so that reordering a list sends no request.
    queryKey: [...LEXICON_KEY, 'lookup', [...keys].sort()],
    queryFn: ({signal}) => api.post('/editor/lexicon/lookup', {body: {keys}, signal}),
    select: indexEntries,
    placeholderData: keepPreviousData,
    meta: {isPersisted: false},
    gcTime: 0,
  });
}

export function useSaveEntry(): UseMutationResult<Entry, Error, Schemas['LexiconChange']> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body => api.put('/editor/lexicon', {body}),
    onSettled: () => invalidateLexicon(queryClient),
  });
}

export function useAddCards(): UseMutationResult<Page, Error, Schemas['ImportedDeck']> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body => api.post('/editor/lexicon/cards', {body}),
    onSuccess: () => invalidateLexicon(queryClient),
  });
}
