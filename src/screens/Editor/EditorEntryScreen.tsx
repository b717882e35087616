import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useSaveEntry} from '../../api/editorLexicon';
import {ApiError, getErrorCode} from '../../api/errors';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/atoms/Button';
import {Notice} from '../../components/molecules/Notice';
import {LeaveConfirmation} from '../../components/organisms/LeaveConfirmation';
import {useToast} from '../../hooks/useToast';
import {getErrorMessage} from '../../i18n/errorMessages';
import type {RootScreenProps} from '../../navigation/types';
import {FormScreen} from './fields/FormScreen';
import {EntryForm} from './forms/EntryForm';
import {useDraft} from './hooks/useDraft';
import {EMPTY_ENTRY} from './model/emptyValues';
import {addKeys} from './model/entries';
import {createField, findField} from './model/field';

function removeForms({forms, ...entry}: Schemas['LexiconEntryView']) {
  return entry;
}

/** Adds or changes a lexicon entry. Items share it, so it is saved on its own and not in a draft. */
export function EditorEntryScreen({
  route,
  navigation,
}: RootScreenProps<'EditorEntry'>): ReactElement {
  const {itemId, path, entry: storedEntry = null, word = ''} = route.params;
  const {t} = useTranslation(['editor', 'common']);
  const showToast = useToast();
  const {root} = useDraft(itemId);
  const [initialEntry] = useState(storedEntry ? removeForms(storedEntry) : {...EMPTY_ENTRY, word});
  const [entry, setEntry] = useState(initialEntry);
  const {mutate, error, isPending, isSuccess} = useSaveEntry();
  const errors = (error instanceof ApiError && error.body?.fieldErrors) || [];

  // An effect, so that `LeaveConfirmation` has unmounted first.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  function saveEntry(previous: Schemas['LexiconEntryView'] | null) {
    const keys = root && findField<string[]>(root, path);
    mutate(
      {entry, previous},
      {
        onSuccess: savedEntry => keys?.updateValue(values => addKeys(values, [savedEntry])),
        onError: cause => showToast(getErrorMessage(cause), 'error'),
      },
    );
  }

  return (
    <FormScreen
      title={t(storedEntry ? 'entry.edit' : 'entry.new')}
      revealTarget={errors[0]}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={isPending}
          onPress={() => saveEntry(storedEntry)}
        />
      }
    >
      {getErrorCode(error) === 'edit_conflict' ? (
        <Notice
          tone="warning"
          message={t('entry.conflict')}
          action={{label: t('entry.addSense'), onPress: () => saveEntry(null)}}
        />
      ) : (
        storedEntry && <Notice message={t('entry.shared')} />
      )}
      <EntryForm
        field={createField({
          path: '',
          value: entry,
          errors,
          updateValue: transform => setEntry(transform),
        })}
      />
      {entry !== initialEntry && !isSuccess && (
        <LeaveConfirmation
          isDestructive
          title={t('entry.leaveTitle')}
          message={t('entry.leaveMessage')}
          confirmLabel={t('common:actions.discard')}
          cancelLabel={t('entry.stay')}
        />
      )}
    </FormScreen>
  );
}
