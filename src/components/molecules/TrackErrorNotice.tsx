import VolumeX from 'lucide-react-native/icons/volume-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from './Notice';

export function TrackErrorNotice({onRetry}: {onRetry: () => void}): ReactElement {
  const {t} = useTranslation(['tests', 'common']);
  return (
    <Notice
      tone="error"
      icon={VolumeX}
      title={t('track.failedTitle')}
      message={t('track.failedMessage')}
      action={{label: t('common:actions.retry'), onPress: onRetry}}
    />
  );
}
