import Plus from 'lucide-react-native/icons/plus';
import Table from 'lucide-react-native/icons/table';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiClient} from '../../../api/client';
import {useLexiconEntries} from '../../../api/editorLexicon';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {Column, Row} from '../../../components/atoms/Layout';
import {ButtonRow} from '../../../components/molecules/ButtonRow';
import {EmptyState} from '../../../components/molecules/EmptyState';
import {ListRow} from '../../../components/molecules/ListRow';
import {QueryView} from '../../../components/organisms/QueryView';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {DeckImportSheet} from '../components/DeckImportSheet';
import {useFormItem} from '../fields/FormContext';
import {FieldAnchor, FieldError} from '../fields/FormScreen';
import {PagedGroup, RemoveButton} from '../fields/ListParts';
import {UploadControl} from '../fields/UploadControl';
import {useFileUpload} from '../hooks/useFileUpload';
import {addKeys, describeEntry} from '../model/entries';
import {type Field, getField, getOwnError, removeEntry} from '../model/field';

/** A deck's cards, a passage's glosses or the target words of a recording, as lexicon keys. */
export function WordsForm({field}: {field: Field<string[]>}): ReactElement {
  const {t} = useTranslation('editor', {keyPrefix: 'words'});
  const api = useApiClient();
  const navigation = useAppNavigation();
  const {itemId} = useFormItem();
  const query = useLexiconEntries(field.value);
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
          <Button
            variant="soft"
            size="medium"
            icon={Plus}
            label={t('add')}
            onPress={() => navigation.navigate('EditorLexicon', {itemId, path: field.path})}
          />
          <Button
            variant="soft"
            size="medium"
            icon={Table}
            label={t('import')}
            onPress={upload.pickFile}
          />
        </ButtonRow>
      </UploadControl>
      <FieldError field={field} />
      {field.value.length === 0 ? (
        <Card>
          <EmptyState illustration="words" title={t('emptyTitle')} message={t('emptyMessage')} />
        </Card>
      ) : (
        <QueryView query={query}>
          {entries => (
            <PagedGroup>
              {field.value.map((key, index) => (
                <WordRow key={key} field={field} index={index} entry={entries.get(key)} />
              ))}
            </PagedGroup>
          )}
        </QueryView>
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

function WordRow({
  field,
  index,
  entry,
}: {
  field: Field<string[]>;
  index: number;
  entry?: Schemas['LexiconEntryView'];
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {itemId} = useFormItem();
  const keyField = getField(field, index);
  const error = getOwnError(keyField);
  const title = entry?.word ?? t('loading');
  return (
    <FieldAnchor path={keyField.path}>
      <Row>
        <Column flex={1}>
          <ListRow
            title={title}
            subtitle={error ?? (entry && describeEntry(entry))}
            isDestructive={error !== undefined}
            trailing={null}
            onPress={
              entry && (() => navigation.navigate('EditorEntry', {itemId, path: field.path, entry}))
            }
          />
        </Column>
        <RemoveButton
          name={title}
          onPress={() => field.setValue(removeEntry(field.value, index))}
        />
      </Row>
    </FieldAnchor>
  );
}
