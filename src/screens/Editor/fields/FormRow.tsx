import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/atoms/Badge';
import {Icon} from '../../../components/atoms/Icon';
import {ListRow, type ListRowProps} from '../../../components/molecules/ListRow';
import {getOwnError, type InputField} from '../model/field';
import {listProblems} from '../model/problems';
import {useOpenForm} from './FormContext';
import {FieldAnchor} from './FormScreen';

type FormRowProps<Value> = ListRowProps & {
  field: InputField<Value>;
  /** Stored first if the field is null. */
  emptyValue?: Value;
};

/** Opens the form of `field`, and counts the problems inside it. */
export function FormRow<Value>({
  field,
  emptyValue,
  ...rowProps
}: FormRowProps<Value>): ReactElement {
  const {t} = useTranslation('editor');
  const openForm = useOpenForm();
  const problemCount = listProblems(field.errors).length;

  function openField() {
    if (field.value === null && emptyValue) {
      field.setValue(emptyValue);
    }
    openForm(field.path);
  }

  return (
    <FieldAnchor path={field.path}>
      <ListRow
        {...rowProps}
        subtitle={
          getOwnError(field) ?? (field.value === null ? t('summary.optional') : rowProps.subtitle)
        }
        trailing={
          problemCount > 0 ? (
            <Badge tone="error" label={t('problems.badge', {count: problemCount})} />
          ) : (
            <Icon icon={field.value === null ? Plus : ChevronRight} color="textSecondary" />
          )
        }
        onPress={openField}
      />
    </FieldAnchor>
  );
}
