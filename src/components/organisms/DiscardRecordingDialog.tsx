import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Recorder} from '../../audio/Recorder';
import {useStoreValue} from '../../hooks/useStoreValue';
import {LeaveConfirmation} from './LeaveConfirmation';

/** Asks for confirmation when the learner leaves the screen during a recording. */
export function DiscardRecordingDialog({recorder}: {recorder: Recorder}): ReactElement | null {
  const {t} = useTranslation(['feedback', 'common']);
  const isRecording = useStoreValue(recorder, state => state.status === 'recording');
  if (!isRecording) {
    return null;
  }
  return (
    <LeaveConfirmation
      isDestructive
      icon={Trash}
      title={t('record.discard.title')}
      message={t('record.discard.message')}
      confirmLabel={t('common:actions.discard')}
      cancelLabel={t('record.discard.cancel')}
      onLeave={recorder.cancelRecording}
    />
  );
}
