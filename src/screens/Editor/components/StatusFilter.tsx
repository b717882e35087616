import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ListStatus} from '../../../api/editorItems';
import {Chip} from '../../../components/atoms/Chip';
import {Row} from '../../../components/atoms/Layout';
import {ChipRow} from '../../../components/molecules/ChipRow';
import {useWindowClass} from '../../../hooks/useWindowClass';

const STATUSES = ['draft', 'scheduled', 'published', 'retired'] as const;

/** The chips share the width, or scroll where their labels would not fit. */
export function StatusFilter({
  value,
  onChange,
}: {
  value: ListStatus;
  onChange: (status: ListStatus) => void;
}): ReactElement {
  const {t} = useTranslation('editor');
  const {isNarrow} = useWindowClass();
  const label = t('list.status');
  const options = STATUSES.map(status => ({
    value: status,
    label: t(status === 'draft' ? 'list.drafts' : `status.${status}`),
  }));
  if (isNarrow) {
    return <ChipRow label={label} options={options} value={value} onChange={onChange} />;
  }
  return (
    <Row role="radiogroup" aria-label={label} gap="xs">
      {options.map(option => (
        <Chip
          key={option.value}
          isFlexible
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
