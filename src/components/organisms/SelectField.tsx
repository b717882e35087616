import {useState, type ReactElement} from 'react';

import type {FieldProps} from '../molecules/FieldFrame';
import {PickerField} from '../molecules/PickerField';
import type {SelectProps} from '../molecules/selectOption';
import {OptionSheet} from './OptionSheet';

type SelectFieldProps<Value> = SelectProps<Value> &
  FieldProps & {placeholder?: string; onClear?: () => void};

/** A form field that shows the selected option and opens an `OptionSheet`. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={selectedOption?.icon}
        valueText={selectedOption?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        label={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
