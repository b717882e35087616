import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useItem} from '../../api/content';
import {useToast} from '../../hooks/useToast';
import {getErrorMessage} from '../../i18n/errorMessages';
import {type Download as DownloadEntry, selectDownload} from '../../store/downloadsSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectDownloadProgress} from '../../store/storageStatusSlice';
import {cancelDownload, downloadItem, estimateDownloadBytes} from '../../sync/downloads';
import {formatByteCount} from '../../utils/formatByteCount';
import {Button} from '../atoms/Button';
import {Card} from '../atoms/Card';
import {IconButton} from '../atoms/IconButton';
import {IconTile} from '../atoms/IconTile';
import {Column, Row} from '../atoms/Layout';
import {ProgressBar} from '../atoms/ProgressBar';
import {Text} from '../atoms/Text';
import {RemoveDownloadsDialog} from './RemoveDownloadsDialog';

/** A full-width control that downloads an item, shows the progress, and removes the download. */
export function DownloadButton({itemId}: {itemId: string}): ReactElement | null {
  const {t} = useTranslation('offline');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {data: item} = useItem(itemId);
  const download = useAppSelector(state => selectDownload(state, itemId));
  const fraction = useAppSelector(state => selectDownloadProgress(state, itemId));
  const byteCount = useMemo(() => (item ? estimateDownloadBytes(item) : 0), [item]);

  function startDownload() {
    dispatch(downloadItem(itemId)).catch(error => showToast(getErrorMessage(error), 'error'));
  }

  if (item === undefined) {
    return null;
  }
  if (fraction !== undefined) {
    return (
      <DownloadProgress
        fraction={fraction}
        byteCount={byteCount}
        onCancel={() => cancelDownload(itemId)}
      />
    );
  }
  if (download?.revisionId === item.revisionId) {
    return <CompleteDownload download={download} />;
  }
  const label = t(download ? 'download.update' : 'download.start', {
    size: formatByteCount(byteCount),
  });
  return (
    <Button
      label={label}
      variant="secondary"
      size="medium"
      icon={Download}
      onPress={startDownload}
    />
  );
}

type DownloadProgressProps = {fraction: number; byteCount: number; onCancel: () => void};

function DownloadProgress({fraction, byteCount, onCancel}: DownloadProgressProps) {
  const {t} = useTranslation('offline');
  const sizes = {
    received: formatByteCount(fraction * byteCount),
    total: formatByteCount(byteCount),
  };
  return (
    <Card padding="md">
      <Row gap="md">
        <IconTile icon={Download} tone="info" />
        <Column flex={1} gap="xs">
          <Row justify="space-between" wrap>
            <Text variant="labelSmall">{t('download.inProgress')}</Text>
            <Text variant="caption" color="textSecondary">
              {t('download.progress', sizes)}
            </Text>
          </Row>
          <ProgressBar fraction={fraction} label={t('download.inProgress')} />
        </Column>
        <IconButton icon={X} label={t('download.cancel')} onPress={onCancel} />
      </Row>
    </Card>
  );
}

function CompleteDownload({download}: {download: DownloadEntry}) {
  const {t} = useTranslation('offline');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card padding="md">
      <Row gap="md">
        <IconTile icon={CircleCheck} tone="success" />
        <Column flex={1}>
          <Text variant="labelSmall">{t('download.ready')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('download.readyDetail', {size: formatByteCount(download.byteCount)})}
          </Text>
        </Column>
        <IconButton
          icon={Trash}
          label={t('download.remove')}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      {isConfirming && (
        <RemoveDownloadsDialog downloads={[download]} onClose={() => setIsConfirming(false)} />
      )}
    </Card>
  );
}
