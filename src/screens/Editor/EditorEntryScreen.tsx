import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/atoms/Button';
import {Notice} from '../../components/molecules/Notice';
import {LeaveConfirmation} from '../../components/organisms/LeaveConfirmation';
import type {RootScreenProps} from '../../navigation/types';
import {FormScreen} from './fields/FormScreen';
import {EntryForm} from './forms/EntryForm';
import {useEntryEditor} from './hooks/useEntryEditor';

/** Adds or changes a lexicon entry. Items share it, so it is saved on its own and not in a draft. */
export function EditorEntryScreen({
  route,
  navigation,
}: RootScreenProps<'EditorEntry'>): ReactElement {
  const {t} = useTranslation(['editor', 'common']);
  const isNew = route.params.entry === undefined;
  const editor = useEntryEditor(route.params);

  // An effect, so that `LeaveConfirmation` has unmounted first.
  useEffect(() => {
    if (editor.isSaved) {
      navigation.goBack();
    }
  }, [editor.isSaved, navigation]);

  return (
    <FormScreen
      title={t(isNew ? 'entry.new' : 'entry.edit')}
      revealTarget={editor.field.errors[0]}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={editor.isSaving}
          onPress={editor.saveEntry}
        />
      }
    >
      {editor.hasConflict ? (
        <Notice
          tone="warning"
          message={t('entry.conflict')}
          action={{label: t('entry.addSense'), onPress: editor.saveAsNewSense}}
        />
      ) : (
        !isNew && <Notice message={t('entry.shared')} />
      )}
      <EntryForm field={editor.field} />
      {editor.hasUnsavedChanges && (
        <LeaveConfirmation
          isDestructive
          icon={Trash}
          title={t('entry.leaveTitle')}
          message={t('entry.leaveMessage')}
          confirmLabel={t('common:actions.discard')}
          cancelLabel={t('entry.stay')}
        />
      )}
    </FormScreen>
  );
}
