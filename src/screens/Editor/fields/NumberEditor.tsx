import type {ReactElement} from 'react';

import type {FieldProps} from '../../../components/molecules/FieldFrame';
import type {InputField} from '../model/field';
import {ParsedTextEditor} from './TextEditor';

const DURATION_PATTERN = /^\d{0,5}([.,]\d{0,3})?$/;
/** `scale` is the number of stored units in one typed unit. Only `decimal` stores a fraction. */
const FORMATS = {
  integer: {scale: 1, pattern: /^\d{0,5}$/, keyboardType: 'number-pad'},
  minutes: {scale: 60, pattern: DURATION_PATTERN, keyboardType: 'decimal-pad'},
  seconds: {scale: 1000, pattern: DURATION_PATTERN, keyboardType: 'decimal-pad'},
  decimal: {scale: 1, pattern: /^-?\d{0,12}(\.\d{0,3})?$/, keyboardType: 'numbers-and-punctuation'},
} as const;

type NumberEditorProps = FieldProps & {
  field: InputField<number | null>;
  format?: keyof typeof FORMATS;
  /** Stored while the input is empty. */
  emptyValue?: number | null;
};

export function NumberEditor({
  field,
  format = 'integer',
  emptyValue = null,
  ...props
}: NumberEditorProps): ReactElement {
  const {scale, ...inputProps} = FORMATS[format];

  function storeNumber(text: string) {
    const number = parseFloat(text.replace(',', '.')) * scale;
    const rounded = format === 'decimal' ? number : Math.round(number);
    field.setValue(Number.isNaN(number) ? emptyValue : rounded);
  }

  return (
    <ParsedTextEditor
      {...props}
      {...inputProps}
      selectTextOnFocus
      field={field}
      value={field.value === null ? '' : String(Number((field.value / scale).toFixed(3)))}
      onChangeText={storeNumber}
    />
  );
}
