import {max} from 'date-fns/max';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../components/atoms/IconButton';
import {Column, Row} from '../../../components/atoms/Layout';
import {ListRow, type ListRowProps} from '../../../components/molecules/ListRow';
import {useServices} from '../../../services/ServicesContext';
import {useTheme} from '../../../theme/useTheme';
import {formatDate, formatTime} from '../../../utils/formatDate';

type DateRowProps = Pick<ListRowProps, 'icon' | 'title' | 'tone'> & {
  mode: 'date' | 'time';
  value: Date | null;
  minimumDate?: Date;
  onChange: (value: Date) => void;
  onClear?: () => void;
};

export function DateRow({
  mode,
  value,
  minimumDate,
  onChange,
  onClear,
  ...rowProps
}: DateRowProps): ReactElement {
  const {t} = useTranslation(['common', 'account']);
  const {DatePickerView} = useServices();
  const {scheme} = useTheme();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const formatValue = mode === 'date' ? formatDate : formatTime;
  const isClearable = value !== null && onClear !== undefined;
  const pickerValue = value ?? new Date();

  return (
    <Row>
      <Column flex={1}>
        <ListRow
          {...rowProps}
          subtitle={value === null ? t('account:profile.notSet') : formatValue(value)}
          trailing={isClearable ? null : undefined}
          onPress={() => setIsPickerVisible(true)}
        />
      </Column>
      {isClearable && (
        <IconButton
          variant="ghost"
          icon={X}
          label={t('field.clearValue', {label: rowProps.title})}
          onPress={onClear}
        />
      )}
      <DatePickerView
        isVisible={isPickerVisible}
        mode={mode}
        value={minimumDate ? max([pickerValue, minimumDate]) : pickerValue}
        minimumDate={minimumDate}
        isDark={scheme === 'dark'}
        confirmLabel={t('actions.confirm')}
        cancelLabel={t('actions.cancel')}
        onConfirm={date => {
          setIsPickerVisible(false);
          onChange(date);
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </Row>
  );
}
