import type {ReactElement} from 'react';

import type {FieldProps} from '../../../components/molecules/FieldFrame';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {SwitchRow} from '../../../components/molecules/SwitchRow';
import {SelectField} from '../../../components/organisms/SelectField';
import {getOwnError, type InputField} from '../model/field';
import {FieldAnchor, FieldError} from './FormScreen';

type SelectEditorProps<Value> = FieldProps & {
  field: InputField<Value>;
  values: readonly NoInfer<NonNullable<Value>>[];
  formatValue: (value: NonNullable<Value>) => string;
  placeholder?: string;
  onChange?: (value: NonNullable<Value>) => void;
  onClear?: () => void;
};

export function SelectEditor<Value>({
  field,
  values,
  formatValue,
  ...props
}: SelectEditorProps<Value>): ReactElement {
  // An imported item can hold a value that the editor would not offer.
  const offeredValues = new Set(field.value == null ? values : [...values, field.value]);
  return (
    <FieldAnchor path={field.path}>
      <SelectField<NonNullable<Value>>
        options={[...offeredValues].map(value => ({value, label: formatValue(value)}))}
        value={field.value ?? null}
        error={getOwnError(field)}
        onChange={field.setValue}
        {...props}
      />
    </FieldAnchor>
  );
}

export function SwitchEditor({
  field,
  label,
  hint,
}: FieldProps & {field: InputField<boolean>}): ReactElement {
  return (
    <>
      <ListGroup>
        <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.setValue} />
      </ListGroup>
      <FieldError field={field} />
    </>
  );
}
