import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useLexiconEntries} from '../../../api/editorLexicon';
import type {Schemas} from '../../../api/types';
import {Column, Row} from '../../../components/atoms/Layout';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {QueryView} from '../../../components/organisms/QueryView';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {MoveButtons, RemoveButton} from '../fields/FormButtons';
import {useFormItem} from '../fields/FormContext';
import {FieldAnchor} from '../fields/FormScreen';
import {PagedGroup} from '../fields/PagedGroup';
import {useReordering} from '../hooks/useReordering';
import {describeEntry} from '../model/entries';
import {type Field, getField, getOwnError, removeEntry} from '../model/field';

export function WordList({field}: {field: Field<string[]>}): ReactElement {
  const {t} = useTranslation();
  const query = useLexiconEntries(field.value);
  const {isReordering, action} = useReordering(field.value.length);
  return (
    <>
      <SectionHeading title={t('wordCount', {count: field.value.length})} action={action} />
      <QueryView query={query}>
        {entries => (
          <PagedGroup>
            {field.value.map((key, index) => (
              <WordRow
                key={key}
                list={field}
                index={index}
                entry={entries.get(key)}
                isReordering={isReordering}
              />
            ))}
          </PagedGroup>
        )}
      </QueryView>
    </>
  );
}

interface WordRowProps {
  list: Field<string[]>;
  index: number;
  /** Undefined while a newly added word loads. */
  entry: Schemas['LexiconEntryView'] | undefined;
  isReordering: boolean;
}

function WordRow({list, index, entry, isReordering}: WordRowProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {itemId} = useFormItem();
  const field = getField(list, index);
  const error = getOwnError(field);
  const title = entry?.word ?? t('loading');

  if (isReordering) {
    return (
      <ListRow title={title} trailing={<MoveButtons list={list} index={index} name={title} />} />
    );
  }
  return (
    <FieldAnchor path={field.path}>
      <Row>
        <Column flex={1}>
          <ListRow
            title={title}
            subtitle={error ?? (entry && describeEntry(entry))}
            isDestructive={error !== undefined}
            trailing={null}
            onPress={
              entry && (() => navigation.navigate('EditorEntry', {itemId, path: list.path, entry}))
            }
          />
        </Column>
        <RemoveButton name={title} onPress={() => list.setValue(removeEntry(list.value, index))} />
      </Row>
    </FieldAnchor>
  );
}
