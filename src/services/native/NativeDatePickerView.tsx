import type {ReactElement} from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type {DatePickerViewProps} from '../DatePickerView';

export function NativeDatePickerView({
  value,
  isDark = false,
  confirmLabel,
  cancelLabel,
  ...props
}: DatePickerViewProps): ReactElement {
  return (
    <DateTimePickerModal
      date={value}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      {...props}
    />
  );
}
