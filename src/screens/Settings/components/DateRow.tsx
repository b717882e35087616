import X from 'lucide-react-native/icons/x';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../components/atoms/IconButton';
import {Column, Row} from '../../../components/atoms/Layout';
import {DatePickerDialog} from '../../../components/molecules/DatePickerDialog';
import {ListRow, type ListRowProps} from '../../../components/molecules/ListRow';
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
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const formatValue = mode === 'date' ? formatDate : formatTime;
  const isClearable = value !== null && onClear !== undefined;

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
      <DatePickerDialog
        isVisible={isPickerVisible}
        mode={mode}
        value={value}
        minimumDate={minimumDate}
        onChange={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </Row>
  );
}
