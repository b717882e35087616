import type {LucideIcon} from 'lucide-react-native';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';

import type {Recorder} from '../audio/Recorder';
import {useStoreValue} from './useStoreValue';

type RecorderAction = {
  label: string;
  icon: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

/** Returns the one action that the recorder's current status offers. */
export function useRecorderAction(recorder: Recorder, startLabel?: string): RecorderAction {
  const {t} = useTranslation('audio', {keyPrefix: 'recorder'});
  const status = useStoreValue(recorder, state => state.status);
  const isWholeWindow = useStoreValue(recorder, state => state.isWholeWindow);
  // After a recording that was too short, the learner has already prepared.
  const needsPreparation = useStoreValue(
    recorder,
    state => state.prepSeconds > 0 && state.issue !== 'tooShort',
  );

  switch (status) {
    case 'idle':
      return needsPreparation
        ? {label: startLabel ?? t('startPreparation'), icon: Timer, onPress: recorder.startTask}
        : {label: startLabel ?? t('startRecording'), icon: Mic, onPress: recorder.startRecording};
    case 'preparing':
      return {label: t('skipPreparation'), icon: Mic, onPress: recorder.startRecording};
    case 'recording':
      return isWholeWindow
        ? {label: t('speakNow'), icon: Mic, isDisabled: true, onPress: recorder.stopRecording}
        : {label: t('finish'), icon: Square, onPress: recorder.stopRecording};
    case 'starting':
    case 'stopping':
      return {
        label: t(`status.${status}`),
        icon: Mic,
        isLoading: true,
        onPress: recorder.stopRecording,
      };
  }
}
