import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {type ItemAction, useItemAction} from '../../../api/editorItemActions';
import {useValidateDraft} from '../../../api/editorItems';
import {getErrorCode} from '../../../api/errors';
import {useErrorToast} from '../../../hooks/useErrorToast';
import {useToast} from '../../../hooks/useToast';
import {useFormItem} from '../fields/FormContext';
import {listConflictLabels} from '../model/conflicts';
import type {DraftState} from './useDraft';
import {type DraftCommands, useDraftCommands} from './useDraftCommands';

const REVALIDATION_DELAY_MS = 400;

type Overlay = 'menu' | 'publish' | 'problems' | 'conflict' | 'discard' | 'retire' | null;

export interface ItemWorkflow extends DraftCommands {
  overlay: Overlay;
  setOverlay: (overlay: Overlay) => void;
  /** Empty unless another editor has saved since the draft began. */
  conflictLabels: string[];
  pendingAction: ItemAction['type'] | undefined;
  runAction: (action: ItemAction) => void;
  /** Validates the document, then shows either its problems or the publishing options. */
  startPublishing: () => void;
}

/** Keeps the errors that are shown up to date until the last one is fixed. */
function useRevalidation() {
  const {itemId, root} = useFormItem();
  const {mutate: validateDraft} = useValidateDraft(itemId);
  const hasErrors = root.errors.length > 0;
  useEffect(() => {
    const timer = setTimeout(() => hasErrors && validateDraft(root.value), REVALIDATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasErrors, root.value, validateDraft]);
}

export function useItemWorkflow({draft, query}: Omit<DraftState, 'root'>): ItemWorkflow {
  const {t} = useTranslation('editor');
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const {itemId, root} = useFormItem();
  const item = query.data;
  const [overlay, setOverlay] = useState<Overlay>(null);
  const commands = useDraftCommands(item, () => setOverlay(null));
  const mutation = useItemAction(itemId, item);
  const validation = useValidateDraft(itemId);
  useRevalidation();

  function handleError(error: Error) {
    showErrorToast(error);
    if (getErrorCode(error) === 'edit_conflict') {
      void query.refetch();
    } else if (getErrorCode(error) === 'invalid_item') {
      startPublishing();
    }
  }

  function startPublishing() {
    Keyboard.dismiss();
    validation.mutate(root.value, {
      onSuccess: ({errors}) => setOverlay(errors.length > 0 ? 'problems' : 'publish'),
      onError: handleError,
    });
  }

  function runAction(action: ItemAction) {
    setOverlay(null);
    mutation.mutate(action, {
      onSuccess: ({scheduledAt}) =>
        action.type === 'save' && item?.scheduledAt && !scheduledAt
          ? showToast(t('done.lostSchedule'), 'error')
          : showToast(t(`done.${action.type}`), 'success'),
      onError: handleError,
    });
  }

  const sentAction = mutation.isPending ? mutation.variables.type : undefined;
  return {
    ...commands,
    overlay,
    setOverlay,
    conflictLabels: listConflictLabels(draft, item),
    pendingAction: validation.isPending ? 'publish' : sentAction,
    runAction,
    startPublishing,
  };
}
