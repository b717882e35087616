import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../api/types';
import type {DownloadState} from '../../hooks/useDownload';
import {formatByteCount} from '../../utils/formatByteCount';
import {Button} from '../atoms/Button';
import {Card} from '../atoms/Card';
import {Icon} from '../atoms/Icon';
import {ItemTile} from '../atoms/ItemTile';
import {Column, Row} from '../atoms/Layout';
import {ProgressBar} from '../atoms/ProgressBar';
import {Text} from '../atoms/Text';
import {Notice} from '../molecules/Notice';
import {BottomSheet} from './BottomSheet';

type DownloadSheetProps = {
  item: Schemas['ItemDetail'];
  download: DownloadState;
  isVisible: boolean;
  onClose: () => void;
};

export function DownloadSheet({
  item,
  download,
  isVisible,
  onClose,
}: DownloadSheetProps): ReactElement {
  const {t} = useTranslation('offline');
  const {status, byteCount, fraction, errorMessage} = download;
  const total = formatByteCount(byteCount);
  const received = formatByteCount(fraction * byteCount);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`download.title.${status}`)}
      footer={<DownloadActions download={download} onClose={onClose} />}
      onClose={onClose}
    >
      <Card padding="md" gap="md">
        <Row gap="md">
          <ItemTile item={item} />
          <Column flex={1} gap="xxs">
            <Text variant="label">{item.title}</Text>
            <Text variant="caption" color="textSecondary">
              {status === 'running' ? t('download.progress', {received, total}) : total}
            </Text>
          </Column>
          {status === 'ready' && <Icon icon={CircleCheck} tone="success" />}
        </Row>
        {status === 'running' && (
          <ProgressBar fraction={fraction} label={t('download.title.running')} />
        )}
      </Card>
      {errorMessage === null ? (
        <Text color="textSecondary">{t(`download.message.${status}`)}</Text>
      ) : (
        <Notice tone="error" message={errorMessage} />
      )}
    </BottomSheet>
  );
}

function DownloadActions({download, onClose}: Pick<DownloadSheetProps, 'download' | 'onClose'>) {
  const {t} = useTranslation(['offline', 'common']);
  switch (download.status) {
    case 'running':
      return (
        <Button
          label={t('download.cancel')}
          variant="secondary"
          onPress={download.cancelDownload}
        />
      );
    case 'ready':
      return (
        <Column gap="sm">
          <Button label={t('common:actions.done')} onPress={onClose} />
          <Button label={t('download.remove')} variant="ghost" onPress={download.deleteDownload} />
        </Column>
      );
    default:
      return (
        <Button
          label={t('download.start')}
          icon={CircleArrowDown}
          onPress={download.startDownload}
        />
      );
  }
}
