import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {removeDraft, setDraft} from '../../../store/editorDraftsSlice';
import {useAppDispatch} from '../../../store/hooks';
import {createId} from '../../../utils/createId';
import {useFormItem} from '../fields/FormContext';

export interface DraftCommands {
  copyItem: () => void;
  /** Leaves the original as the server has it. */
  moveDraftToCopy: () => void;
  /** Lets the next save replace the server's newer version. */
  rebaseDraft: () => void;
  discardDraft: () => void;
}

/** The commands that change only the phone's drafts. Each calls `onCommand` first. */
export function useDraftCommands(
  item: Schemas['EditorItem'] | undefined,
  onCommand: () => void,
): DraftCommands {
  const {t} = useTranslation('editor');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {itemId, root} = useFormItem();

  function copyItem() {
    onCommand();
    const copyId = createId();
    const title = t('menu.copyTitle', {title: root.value.title});
    const document = {...root.value, title, isFreeSample: false};
    dispatch(setDraft({itemId: copyId, draft: {document, baseVersion: null}}));
    navigation.replace('EditorItem', {itemId: copyId});
  }

  function moveDraftToCopy() {
    copyItem();
    dispatch(removeDraft(itemId));
  }

  function rebaseDraft() {
    onCommand();
    dispatch(setDraft({itemId, draft: {document: root.value, baseVersion: item?.version ?? null}}));
  }

  function discardDraft() {
    onCommand();
    dispatch(removeDraft(itemId));
    if (!item) {
      navigation.goBack();
    }
  }

  return {copyItem, moveDraftToCopy, rebaseDraft, discardDraft};
}
