import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Dialog} from '../../../components/organisms/Dialog';
import {useErrorToast} from '../../../hooks/useErrorToast';
import {type Download, sumDownloadBytes} from '../../../store/downloadsSlice';
import {useAppDispatch} from '../../../store/hooks';
import {deleteDownload} from '../../../sync/downloads';
import {formatByteCount} from '../../../utils/formatByteCount';

type RemoveDownloadsDialogProps = {downloads: Download[]; onClose: () => void};

export function RemoveDownloadsDialog({
  downloads,
  onClose,
}: RemoveDownloadsDialogProps): ReactElement {
  const {t} = useTranslation(['offline', 'common']);
  const dispatch = useAppDispatch();
  const showError = useErrorToast();

  function removeDownloads() {
    onClose();
    Promise.all(downloads.map(({itemId}) => dispatch(deleteDownload(itemId)))).catch(showError);
  }

  return (
    <Dialog
      isVisible
      icon={Trash}
      title={t('storage.removeTitle', {count: downloads.length})}
      message={t('storage.removeMessage', {size: formatByteCount(sumDownloadBytes(downloads))})}
      confirmLabel={t('common:actions.remove')}
      isDestructive
      onConfirm={removeDownloads}
      onCancel={onClose}
    />
  );
}
