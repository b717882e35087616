import Upload from 'lucide-react-native/icons/upload';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {LeaveConfirmation} from '../../../components/organisms/LeaveConfirmation';
import {useServices} from '../../../services/ServicesContext';

/** While mounted, keeps the screen awake and asks before leaving it, as either ends an upload. */
export function UploadGuard(): ReactElement {
  const {t} = useTranslation('editor', {keyPrefix: 'upload.leave'});
  const {screenWakeLock} = useServices();
  useEffect(() => screenWakeLock.acquireLock(), [screenWakeLock]);
  return (
    <LeaveConfirmation
      isDestructive
      icon={Upload}
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
    />
  );
}
