import Plus from 'lucide-react-native/icons/plus';
import Table from 'lucide-react-native/icons/table';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiClient} from '../../../api/client';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/atoms/Card';
import {ButtonRow} from '../../../components/molecules/ButtonRow';
import {EmptyState} from '../../../components/molecules/EmptyState';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {DeckImportSheet} from '../components/DeckImportSheet';
import {SourceButton} from '../fields/FormButtons';
import {useFormItem} from '../fields/FormContext';
import {FieldError} from '../fields/FormScreen';
import {UploadControl} from '../fields/UploadControl';
import {useFileUpload} from '../hooks/useFileUpload';
import {addKeys} from '../model/entries';
import type {Field} from '../model/field';
import {WordList} from './WordList';

/** A deck's cards, a passage's glosses or the target words of a recording, as lexicon keys. */
export function WordsForm({field}: {field: Field<string[]>}): ReactElement {
  const {t} = useTranslation('editor', {keyPrefix: 'words'});
  const api = useApiClient();
  const navigation = useAppNavigation();
  const {itemId} = useFormItem();
  const [importedDeck, setImportedDeck] = useState<Schemas['ImportedDeck'] | null>(null);
  const upload = useFileUpload(
    'document',
    options => api.upload('/editor/imports/deck', options),
    setImportedDeck,
  );

  return (
    <>
      <UploadControl upload={upload}>
        <ButtonRow>
          <SourceButton
            icon={Plus}
            label={t('add')}
            onPress={() => navigation.navigate('EditorLexicon', {itemId, path: field.path})}
          />
          <SourceButton icon={Table} label={t('import')} onPress={upload.pickFile} />
        </ButtonRow>
      </UploadControl>
      <FieldError field={field} />
      {field.value.length === 0 ? (
        <Card>
          <EmptyState illustration="words" title={t('emptyTitle')} message={t('emptyMessage')} />
        </Card>
      ) : (
        <WordList field={field} />
      )}
      {importedDeck && (
        <DeckImportSheet
          deck={importedDeck}
          onAdded={entries => field.updateValue(keys => addKeys(keys, entries))}
          onClose={() => setImportedDeck(null)}
        />
      )}
    </>
  );
}
