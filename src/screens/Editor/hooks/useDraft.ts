import {replaceEqualDeep, useQueryClient, type UseQueryResult} from '@tanstack/react-query';

import {editorKeys, useDraftErrors, useEditorItem} from '../../../api/editorItems';
import type {Schemas} from '../../../api/types';
import {type EditorDraft, selectDraft, setDraft} from '../../../store/editorDraftsSlice';
import {useAppSelector, useAppStore} from '../../../store/hooks';
import {createField, type Field} from '../model/field';
import {deriveSection} from '../model/itemTemplates';

type ItemDocument = Schemas['ItemDocument'];

export interface DraftState {
  /** The phone's draft, or else the server's document. Null until one exists. */
  root: Field<ItemDocument> | null;
  draft: EditorDraft | undefined;
  query: UseQueryResult<Schemas['EditorItem']>;
}

/** Every change goes to the persisted store, so no form holds unsaved state. */
export function useDraft(itemId: string): DraftState {
  const store = useAppStore();
  const queryClient = useQueryClient();
  const draft = useAppSelector(state => selectDraft(state, itemId));
  const query = useEditorItem(itemId, draft?.baseVersion !== null);
  const errors = useDraftErrors(itemId);

  function updateValue(transform: (document: ItemDocument) => ItemDocument) {
    const item = queryClient.getQueryData<Schemas['EditorItem']>(editorKeys.item(itemId));
    const current =
      selectDraft(store.getState(), itemId) ??
      (item && {document: item.document, baseVersion: item.version});
    if (!current) {
      return;
    }
    const document = replaceEqualDeep(current.document, deriveSection(transform(current.document)));
    // An update without effect, such as a late alignment, must not mark the item as unsaved.
    if (document !== current.document) {
      store.dispatch(setDraft({itemId, draft: {document, baseVersion: current.baseVersion}}));
    }
  }

  const value = draft?.document ?? query.data?.document;
  return {root: value ? createField({path: '', value, errors, updateValue}) : null, draft, query};
}
