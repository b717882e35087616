import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {LevelMeter} from '../../../components/molecules/LevelMeter';
import {PlayButton} from '../../../components/molecules/PlayButton';
import {useServices} from '../../../services/ServicesContext';
import {
  type MicrophoneCheckState,
  type MicrophoneStatus,
  useMicrophoneCheck,
} from '../hooks/useMicrophoneCheck';
import {type CheckAppearance, CheckRow} from './CheckRow';

const METER_HEIGHT = 32;

const APPEARANCE_BY_STATUS: Record<MicrophoneStatus, CheckAppearance> = {
  unchecked: {icon: Mic, tone: 'neutral'},
  recording: {icon: Mic, tone: 'info'},
  working: {icon: CircleCheck, tone: 'success'},
  silent: {icon: MicOff, tone: 'warning'},
  failed: {icon: MicOff, tone: 'error'},
  blocked: {icon: MicOff, tone: 'error'},
};

export function MicrophoneCheck(): ReactElement {
  const {t} = useTranslation('tests');
  const check = useMicrophoneCheck();
  const {status, recorder} = check;
  return (
    <>
      <CheckRow
        {...APPEARANCE_BY_STATUS[status]}
        title={t(`intro.microphone.${status}.title`)}
        hint={t(`intro.microphone.${status}.hint`)}
      >
        <CheckAction {...check} />
      </CheckRow>
      {status === 'recording' && <LevelMeter recorder={recorder} height={METER_HEIGHT} />}
    </>
  );
}

function CheckAction({status, recorder, sampleUri, startCheck}: MicrophoneCheckState) {
  const {t} = useTranslation(['tests', 'common']);
  const {crashReporter, microphonePermission} = useServices();
  const openSettings = () => microphonePermission.openSettings().catch(crashReporter.recordError);

  switch (status) {
    case 'unchecked':
      return (
        <Button
          size="small"
          variant="secondary"
          label={t('intro.microphone.test')}
          aria-label={t('intro.microphone.testLabel')}
          onPress={startCheck}
        />
      );
    case 'recording':
      return (
        <Button
          size="small"
          variant="inverse"
          label={t('intro.microphone.stop')}
          onPress={recorder.stopRecording}
        />
      );
    case 'working':
      return (
        <PlayButton
          uri={sampleUri}
          text={t('intro.microphone.listen')}
          label={t('intro.microphone.listenLabel')}
        />
      );
    case 'blocked':
      return (
        <Button
          size="small"
          variant="inverse"
          label={t('common:actions.openSettings')}
          onPress={openSettings}
        />
      );
    case 'silent':
    case 'failed':
      return (
        <Button
          size="small"
          variant="secondary"
          label={t('common:actions.retry')}
          onPress={startCheck}
        />
      );
  }
}
