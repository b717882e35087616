import {keepPreviousData, useQuery} from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/atoms/Badge';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {Icon} from '../../../components/atoms/Icon';
import {Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {useServices} from '../../../services/ServicesContext';
import {type Download, sumDownloadBytes} from '../../../store/downloadsSlice';
import {formatByteCount} from '../../../utils/formatByteCount';

export function StorageSummary({downloads}: {downloads: Download[]}): ReactElement {
  const {t} = useTranslation('offline');
  const {fileStore} = useServices();
  const usedBytes = sumDownloadBytes(downloads);
  const {data: freeBytes} = useQuery({
    queryKey: ['freeBytes', usedBytes],
    queryFn: () => fileStore.getFreeBytes(),
    placeholderData: keepPreviousData,
    meta: {isPersisted: false},
  });
  return (
    <HeroCard gap="sm">
      <Row>
        <Badge label={t('storage.summary', {count: downloads.length})} />
      </Row>
      <Text variant="score">{formatByteCount(usedBytes)}</Text>
      {freeBytes !== undefined && (
        <Row gap="sm">
          <Icon icon={Smartphone} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            {t('storage.freeSpace', {size: formatByteCount(freeBytes)})}
          </Text>
        </Row>
      )}
    </HeroCard>
  );
}
