import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Recorder} from '../../audio/Recorder';
import {Dialog} from './Dialog';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useStoreValue} from '../../hooks/useStoreValue';

/** Asks for confirmation when the learner leaves the screen during a recording. */
export function DiscardRecordingDialog({recorder}: {recorder: Recorder}): ReactElement | null {
  const {t} = useTranslation(['feedback', 'common']);
  const navigation = useAppNavigation();
  const isRecording = useStoreValue(recorder, state => state.status === 'recording');
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isRecording, ({data}) => setBlockedAction(data.action));

  if (blockedAction === null) {
    return null;
  }
  if (!isRecording) {
    setBlockedAction(null);
  }
  return (
    <Dialog
      isVisible
      isDestructive
      title={t('record.discard.title')}
      message={t('record.discard.message')}
      confirmLabel={t('common:actions.discard')}
      cancelLabel={t('record.discard.cancel')}
      onConfirm={() => {
        recorder.cancelRecording();
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
