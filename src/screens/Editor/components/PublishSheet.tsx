import {addDays} from 'date-fns/addDays';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ItemAction} from '../../../api/editorItemActions';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {Text} from '../../../components/atoms/Text';
import {DateField} from '../../../components/molecules/DateField';
import {SegmentedControl} from '../../../components/molecules/SegmentedControl';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {useNow} from '../../../hooks/useNow';

const DEFAULT_RELEASE_HOUR = 6;

interface PublishSheetProps {
  item: Schemas['EditorItem'] | undefined;
  /** The calendar day for which the item was created. */
  releaseDate?: string;
  onAction: (action: ItemAction) => void;
  onClose: () => void;
}

function createInstant(day: Date | string, hours: number, minutes = 0): Date {
  return new Date(new Date(day).setHours(hours, minutes, 0, 0));
}

export function PublishSheet({
  item,
  releaseDate,
  onAction,
  onClose,
}: PublishSheetProps): ReactElement {
  const {t} = useTranslation('editor');
  const now = useNow();
  const [instant, setInstant] = useState(() =>
    item?.scheduledAt
      ? new Date(item.scheduledAt)
      : createInstant(releaseDate ?? addDays(now, 1), DEFAULT_RELEASE_HOUR),
  );
  const isPast = instant <= now;
  const [isLater, setIsLater] = useState(Boolean(item?.scheduledAt ?? releaseDate) && !isPast);
  const footer = isLater ? (
    <Button
      label={t('publishing.schedule')}
      isDisabled={isPast}
      onPress={() => onAction({type: 'schedule', scheduledAt: instant.toISOString()})}
    />
  ) : (
    <Button label={t('publishing.publish')} onPress={() => onAction({type: 'publish'})} />
  );
  return (
    <BottomSheet isVisible title={t('actions.publish')} footer={footer} onClose={onClose}>
      <SegmentedControl
        label={t('actions.publish')}
        options={[
          {value: false, label: t('publishing.now')},
          {value: true, label: t('publishing.later')},
        ]}
        value={isLater}
        onChange={setIsLater}
      />
      {isLater && <ReleaseTimeFields value={instant} now={now} onChange={setInstant} />}
      <Text color="textSecondary">
        {t(item?.publishedAt ? 'publishing.update' : 'publishing.newItem')}
      </Text>
    </BottomSheet>
  );
}

interface ReleaseTimeFieldsProps {
  value: Date;
  now: Date;
  onChange: (value: Date) => void;
}

function ReleaseTimeFields({value, now, onChange}: ReleaseTimeFieldsProps) {
  const {t} = useTranslation('editor', {keyPrefix: 'publishing'});
  return (
    <>
      <DateField
        label={t('date')}
        value={value}
        minimumDate={now}
        onChange={day => onChange(createInstant(day, value.getHours(), value.getMinutes()))}
      />
      <DateField
        mode="time"
        label={t('time')}
        value={value}
        error={value <= now ? t('pastTime') : undefined}
        onChange={time => onChange(createInstant(value, time.getHours(), time.getMinutes()))}
      />
    </>
  );
}
