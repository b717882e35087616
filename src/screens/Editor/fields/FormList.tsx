import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/atoms/Badge';
import {IconButton} from '../../../components/atoms/IconButton';
import {Row} from '../../../components/atoms/Layout';
import {ListRow, type ListRowProps} from '../../../components/molecules/ListRow';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {type Field, listFields, moveEntry} from '../model/field';
import {formatFormTitle, type ListFormName} from '../model/formPaths';
import {useOpenForm} from './FormContext';
import {FormRow} from './FormRow';
import {FieldError} from './FormScreen';
import {AddButton, PagedGroup} from './ListParts';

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
  const {t} = useTranslation(['editor', 'common']);
  const addEntry = useAddEntry(field);
  const [isReordering, setIsReordering] = useState(false);
  const entryCount = field.value.length;

  function renderMoveButtons(title: string, index: number) {
    const moveTo = (toIndex: number) =>
      field.updateValue(entries => moveEntry(entries, index, toIndex));
    return (
      <Row gap="xs">
        <IconButton
          icon={ChevronUp}
          label={t('actions.moveUp', {name: title})}
          isDisabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          icon={ChevronDown}
          label={t('actions.moveDown', {name: title})}
          isDisabled={index === entryCount - 1}
          onPress={() => moveTo(index + 1)}
        />
      </Row>
    );
  }

  function renderRows(entry: Field<Entry>, index: number) {
    const description = describeEntry(entry.value);
    const title = truncateTitle(description.title) || formatFormTitle({name, index});
    const row = {
      leading: <Badge tone="neutral" label={String(index + 1)} />,
      ...description,
      title,
    };
    return isReordering ? (
      <ListRow key={entry.path} {...row} trailing={renderMoveButtons(title, index)} />
    ) : (
      [<FormRow key={entry.path} field={entry} {...row} />, renderNestedRows?.(entry)]
    );
  }

  const reorderAction = {
    label: t(isReordering ? 'common:actions.done' : 'actions.reorder'),
    onPress: () => setIsReordering(!isReordering),
  };
  return (
    <>
      <SectionHeading
        title={t(`lists.${name}`)}
        action={entryCount > 1 || isReordering ? reorderAction : undefined}
      />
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
