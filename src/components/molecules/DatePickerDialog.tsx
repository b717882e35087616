import {max} from 'date-fns/max';
import {startOfHour} from 'date-fns/startOfHour';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {DatePickerViewProps} from '../../services/DatePickerView';
import {useServices} from '../../services/ServicesContext';
import {useTheme} from '../../theme/useTheme';

type DatePickerDialogProps = Pick<
  DatePickerViewProps,
  'isVisible' | 'mode' | 'minimumDate' | 'maximumDate'
> & {value: Date | null; onChange: (value: Date) => void; onClose: () => void};

export function DatePickerDialog({
  value,
  onChange,
  onClose,
  ...pickerProps
}: DatePickerDialogProps): ReactElement {
  const {t} = useTranslation();
  const {DatePickerView} = useServices();
  const {scheme} = useTheme();
  // Android resets an open picker when its value changes, as `new Date()` would on each render.
  const initialValue = value ?? startOfHour(new Date());
  return (
    <DatePickerView
      {...pickerProps}
      value={max([initialValue, pickerProps.minimumDate ?? initialValue])}
      isDark={scheme === 'dark'}
      confirmLabel={t('actions.confirm')}
      cancelLabel={t('actions.cancel')}
      onConfirm={date => {
        onClose();
        onChange(date);
      }}
      onCancel={onClose}
    />
  );
}
