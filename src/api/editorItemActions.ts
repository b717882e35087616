import {useMutation, type UseMutationResult, useQueryClient} from '@tanstack/react-query';

import {type EditorDraft, removeDraft, selectDraft, setDraft} from '../store/editorDraftsSlice';
import {useAppStore} from '../store/hooks';
import {type ApiClient, useApiClient} from './client';
import {invalidateContent} from './content';
import {editorKeys} from './editorItems';
import type {Schemas} from './types';

type EditorItem = Schemas['EditorItem'];

export type ItemAction =
  {type: 'save' | 'publish' | 'retire' | 'unschedule'} | {type: 'schedule'; scheduledAt: string};

function sendDraft(api: ApiClient, itemId: string, {document, baseVersion}: EditorDraft) {
  return baseVersion === null
    ? api.post('/items', {body: {id: itemId, document}})
    : api.put('/items/{item_id}', {
        path: {item_id: itemId},
        body: {version: baseVersion, document},
      });
}

function sendStatusChange(api: ApiClient, {id, version}: EditorItem, action: ItemAction) {
  const path = {item_id: id};
  if (action.type === 'publish' || action.type === 'retire') {
    return api.post(`/items/{item_id}/${action.type}`, {path, body: {version}});
  }
  const scheduledAt = action.type === 'schedule' ? action.scheduledAt : null;
  return api.post('/items/{item_id}/schedule', {path, body: {version, scheduledAt}});
}

/** Each action first saves the phone's draft, if there is one. */
export function useItemAction(
  itemId: string,
  item: EditorItem | undefined,
): UseMutationResult<EditorItem, Error, ItemAction> {
  const api = useApiClient();
  const store = useAppStore();
  const queryClient = useQueryClient();

  async function storeItem(savedItem: EditorItem, sentDraft?: EditorDraft) {
    const queryKey = editorKeys.item(itemId);
    await queryClient.cancelQueries({queryKey});
    queryClient.setQueryData(queryKey, savedItem);
    // Whatever was typed during the request remains a draft, of the new version.
    const document = selectDraft(store.getState(), itemId)?.document;
    store.dispatch(
      document && document !== sentDraft?.document
        ? setDraft({itemId, draft: {document, baseVersion: savedItem.version}})
        : removeDraft(itemId),
    );
    return savedItem;
  }

  async function saveDraft() {
    const draft = selectDraft(store.getState(), itemId);
    if (!draft) {
      return item ?? api.get('/editor/items/{item_id}', {path: {item_id: itemId}});
    }
    return storeItem(await sendDraft(api, itemId, draft), draft);
  }

  return useMutation({
    mutationFn: async action => {
      const savedItem = await saveDraft();
      return action.type === 'save'
        ? savedItem
        : storeItem(await sendStatusChange(api, savedItem, action));
    },
    onSettled: () => {
      void queryClient.invalidateQueries({queryKey: editorKeys.lists});
      void invalidateContent(queryClient);
    },
  });
}
