import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useApiClient} from './client';
import type {Schemas} from './types';

type EditorItem = Schemas['EditorItem'];
type ItemDocument = Schemas['ItemDocument'];

export type ListStatus = EditorItem['status'] | 'scheduled';

export const editorKeys = {
  lists: ['editor', 'lists'],
  item: (itemId: string): string[] => ['editor', 'item', itemId],
  errors: (itemId: string): string[] => ['editor', 'errors', itemId],
};

const NO_ERRORS: Schemas['FieldError'][] = [];

function flattenItems({pages}: InfiniteData<Schemas['EditorItemPage']>) {
  return pages.flatMap(page => page.items);
}

export function useEditorItems(
  status: ListStatus,
  search: string,
): UseInfiniteQueryResult<Schemas['EditorItemSummary'][]> {
  const api = useApiClient();
  return useInfiniteQuery({
    queryKey: [...editorKeys.lists, status, search],
    queryFn: ({pageParam, signal}) =>
      api.get('/editor/items', {query: {status, search, ...pageParam}, signal}),
    initialPageParam: {},
    getNextPageParam: page => page.nextCursor,
    select: flattenItems,
    meta: {isPersisted: false},
  });
}

export function useReleaseCalendar(startsAt: string): UseQueryResult<Schemas['ReleaseCalendar']> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...editorKeys.lists, 'calendar', startsAt],
    queryFn: () => api.get('/editor/calendar', {query: {startsAt}}),
    meta: {isPersisted: false},
  });
}

export function useEditorItem(itemId: string, isEnabled: boolean): UseQueryResult<EditorItem> {
  const api = useApiClient();
  return useQuery({
    queryKey: editorKeys.item(itemId),
    queryFn: () => api.get('/editor/items/{item_id}', {path: {item_id: itemId}}),
    enabled: isEnabled,
  });
}

export function useDraftPreview(
  id: string,
  document: ItemDocument | undefined,
): UseQueryResult<Schemas['ItemDetail']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['editor', 'preview', id, document],
    queryFn: document ? () => api.post('/editor/preview', {body: {id, document}}) : skipToken,
    meta: {isPersisted: false},
    gcTime: 0,
  });
}

/** The result of the last `useValidateDraft` call for the item. */
export function useDraftErrors(itemId: string): Schemas['FieldError'][] {
  const {data} = useQuery<Schemas['DraftValidation']>({
    queryKey: editorKeys.errors(itemId),
    queryFn: skipToken,
    meta: {isPersisted: false},
    gcTime: 0,
  });
  return data?.errors ?? NO_ERRORS;
}

export function useValidateDraft(
  id: string,
): UseMutationResult<Schemas['DraftValidation'], Error, ItemDocument> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    // Runs the requests in order, so that the last document's errors are the ones that remain.
    scope: {id},
    mutationFn: document => api.post('/editor/validation', {body: {id, document}}),
    onSuccess: validation => queryClient.setQueryData(editorKeys.errors(id), validation),
  });
}
