import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {useState, type ReactElement} from 'react';

import {formatDate, formatTime} from '../../utils/formatDate';
import {DatePickerDialog} from './DatePickerDialog';
import type {FieldProps} from './FieldFrame';
import {PickerField} from './PickerField';

type DateFieldProps = FieldProps & {
  mode?: 'date' | 'time';
  value: Date | null;
  placeholder?: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  /** Adds a button that clears the value. */
  onClear?: () => void;
};

export function DateField({
  mode = 'date',
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const formatValue = mode === 'date' ? formatDate : formatTime;
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={mode === 'date' ? Calendar : Clock}
        valueText={value ? formatValue(value) : undefined}
        onPress={() => setIsPickerVisible(true)}
      />
      <DatePickerDialog
        isVisible={isPickerVisible}
        mode={mode}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onChange={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
