import {useState} from 'react';

import {useSaveEntry} from '../../../api/editorLexicon';
import {ApiError, getErrorCode} from '../../../api/errors';
import type {Schemas} from '../../../api/types';
import {useErrorToast} from '../../../hooks/useErrorToast';
import type {RootScreenProps} from '../../../navigation/types';
import {EMPTY_ENTRY} from '../model/emptyValues';
import {addKeys} from '../model/entries';
import {createField, type Field, findField} from '../model/field';
import {useDraft} from './useDraft';

type EntryView = Schemas['LexiconEntryView'];

interface EntryEditor {
  field: Field<Schemas['LexiconEntryDocument']>;
  hasUnsavedChanges: boolean;
  /** Another editor has changed the entry since it was opened. */
  hasConflict: boolean;
  isSaving: boolean;
  isSaved: boolean;
  saveEntry: () => void;
  /** Leaves the stored entry as it is. */
  saveAsNewSense: () => void;
}

function removeForms({forms, ...entry}: EntryView) {
  return entry;
}

/** Holds the unsaved entry. Saving it also adds its key to the draft's word list at `path`. */
export function useEntryEditor({
  itemId,
  path,
  entry: storedEntry,
  word = '',
}: RootScreenProps<'EditorEntry'>['route']['params']): EntryEditor {
  const showErrorToast = useErrorToast();
  const {root} = useDraft(itemId);
  const [initialEntry] = useState(storedEntry ? removeForms(storedEntry) : {...EMPTY_ENTRY, word});
  const [entry, setEntry] = useState(initialEntry);
  const {mutate, error, isPending, isSuccess} = useSaveEntry();
  const errors = (error instanceof ApiError && error.body?.fieldErrors) || [];

  function sendEntry(previous: EntryView | null) {
    const keys = root && findField<string[]>(root, path);
    mutate(
      {entry, previous},
      {
        onSuccess: savedEntry => keys?.updateValue(values => addKeys(values, [savedEntry])),
        onError: showErrorToast,
      },
    );
  }

  return {
    field: createField({
      path: '',
      value: entry,
      errors,
      updateValue: transform => setEntry(transform),
    }),
    hasUnsavedChanges: entry !== initialEntry && !isSuccess,
    hasConflict: getErrorCode(error) === 'edit_conflict',
    isSaving: isPending,
    isSaved: isSuccess,
    saveEntry: () => sendEntry(storedEntry ?? null),
    saveAsNewSense: () => sendEntry(null),
  };
}
