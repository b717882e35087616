import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Badge} from '../../../components/atoms/Badge';
import {ListRow, type ListRowProps} from '../../../components/molecules/ListRow';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {useReordering} from '../hooks/useReordering';
import {type Field, listFields} from '../model/field';
import {formatFormTitle, type ListFormName} from '../model/formPaths';
import {AddButton, MoveButtons} from './FormButtons';
import {useOpenForm} from './FormContext';
import {FormRow} from './FormRow';
import {FieldError} from './FormScreen';
import {PagedGroup} from './PagedGroup';

const MAX_TITLE_LENGTH = 90;

interface FormListProps<Entry> {
  field: Field<Entry[]>;
  name: ListFormName;
  /** An empty title becomes "Question 3", and the default leading element is that number. */
  describeEntry: (entry: Entry) => Pick<ListRowProps, 'title' | 'subtitle' | 'leading'>;
  /** Calls `addEntry`, which opens the new entry's form. */
  onAdd: (addEntry: (entry: Entry) => void) => void;
  renderNestedRows?: (entry: Field<Entry>) => ReactNode;
  /** Shown between the heading and the rows. */
  children?: ReactNode;
}

export function useAddEntry<Entry>(field: Field<Entry[]>): (entry: Entry) => void {
  const openForm = useOpenForm();
  return entry => {
    field.updateValue(entries => [...entries, entry]);
    openForm(`${field.path}.${field.value.length}`);
  };
}

/** A list whose entries open in forms of their own. */
export function FormList<Entry>({
  field,
  name,
  describeEntry,
  onAdd,
  renderNestedRows,
  children,
}: FormListProps<Entry>): ReactElement {
  const {t} = useTranslation('editor');
  const addEntry = useAddEntry(field);
  const {isReordering, action} = useReordering(field.value.length);

  function renderRows(entry: Field<Entry>, index: number) {
    const description = describeEntry(entry.value);
    const title = truncateTitle(description.title) || formatFormTitle({name, index});
    const row = {
      leading: (
        <View style={styles.number}>
          <Badge tone="neutral" label={String(index + 1)} />
        </View>
      ),
      ...description,
      title,
    };
    return isReordering ? (
      <ListRow
        key={entry.path}
        title={title}
        subtitle={row.subtitle}
        trailing={<MoveButtons list={field} index={index} name={title} />}
      />
    ) : (
      [<FormRow key={entry.path} field={entry} {...row} />, renderNestedRows?.(entry)]
    );
  }

  return (
    <>
      <SectionHeading title={t(`lists.${name}`)} action={action} />
      {children}
      <PagedGroup>{listFields(field).map(renderRows)}</PagedGroup>
      <FieldError field={field} />
      <AddButton label={t(`add.${name}`)} onPress={() => onAdd(addEntry)} />
    </>
  );
}

function truncateTitle(title: string): string {
  return title.length > MAX_TITLE_LENGTH
    ? `${title.slice(0, MAX_TITLE_LENGTH).trim()}…`
    : title.trim();
}

const styles = StyleSheet.create({
  // Digits differ in width, which would misalign the titles.
  number: {minWidth: 28, alignItems: 'center'},
});
