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

import {removeDraft, selectDraft, setDraft} from '../store/editorDraftsSlice';
import {useAppStore} from '../store/hooks';
import {useApiClient} from './client';
import {invalidateContent} from './content';
import type {Schemas} from './types';

type EditorItem = Schemas['EditorItem'];
type ItemDocument = Schemas['ItemDocument'];

export type ListStatus = EditorItem['status'] | 'scheduled';
export type ItemAction =
  {type: 'save' | 'publish' | 'retire' | 'unschedule'} | {type: 'schedule'; scheduledAt: string};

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

/** Each action first saves the phone's draft, if there is one. */
export function useItemAction(
  itemId: string,
  item: EditorItem | undefined,
): UseMutationResult<EditorItem, Error, ItemAction> {
  const api = useApiClient();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const queryKey = editorKeys.item(itemId);
  const path = {item_id: itemId};

  async function storeResponse(request: Promise<EditorItem>, sentDocument?: ItemDocument) {
    const savedItem = await request;
    await queryClient.cancelQueries({queryKey});
    queryClient.setQueryData(queryKey, savedItem);
    // Whatever was typed during the request remains a draft, of the new version.
    const document = selectDraft(store.getState(), itemId)?.document;
    store.dispatch(
      document && document !== sentDocument
        ? setDraft({itemId, draft: {document, baseVersion: savedItem.version}})
        : removeDraft(itemId),
    );
    return savedItem;
  }

  async function saveDraft() {
    const draft = selectDraft(store.getState(), itemId);
    if (!draft) {
      return item ?? api.get('/editor/items/{item_id}', {path});
    }
    const {document, baseVersion: version} = draft;
    const request =
      version === null
        ? api.post('/items', {body: {id: itemId, document}})
        : api.put('/items/{item_id}', {path, body: {version, document}});
    return storeResponse(request, document);
  }

  async function runAction(action: ItemAction) {
    const savedItem = await saveDraft();
    const {version} = savedItem;
    if (action.type === 'save') {
      return savedItem;
    }
    if (action.type === 'publish' || action.type === 'retire') {
      return storeResponse(api.post(`/items/{item_id}/${action.type}`, {path, body: {version}}));
    }
    const scheduledAt = action.type === 'schedule' ? action.scheduledAt : null;
    return storeResponse(
      api.post('/items/{item_id}/schedule', {path, body: {version, scheduledAt}}),
    );
  }

  return useMutation({
    mutationFn: runAction,
    onSettled: () => {
      void queryClient.invalidateQueries({queryKey: editorKeys.lists});
      void invalidateContent(queryClient);
    },
  });
}
