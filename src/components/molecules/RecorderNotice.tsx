import MicOff from 'lucide-react-native/icons/mic-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {isInputSilent} from '../../audio/inputMeter';
import type {Recorder} from '../../audio/Recorder';
import {useStoreValue} from '../../hooks/useStoreValue';
import {useServices} from '../../services/ServicesContext';
import {Notice} from './Notice';

/** Explains silent input during a recording, or why the last one failed or ended early. */
export function RecorderNotice({recorder}: {recorder: Recorder}): ReactElement | null {
  const {t} = useTranslation(['audio', 'common']);
  const {crashReporter, microphonePermission} = useServices();
  const issue = useStoreValue(recorder, state => state.issue);
  const minSeconds = useStoreValue(recorder, state => state.minSeconds);
  const isSilent = useStoreValue(
    recorder,
    ({meter, isWholeWindow}) =>
      // In a whole-window task, silence after the sentence is expected.
      isInputSilent(meter) && !(isWholeWindow && meter.lastSoundMs > 0),
  );

  if (isSilent) {
    return <Notice tone="warning" icon={MicOff} message={t('recorder.silence')} />;
  }
  if (issue === null) {
    return null;
  }
  const text = {
    title: t(`recorder.issue.${issue}.title`),
    message: t(`recorder.issue.${issue}.message`, {seconds: minSeconds}),
  };
  if (issue === 'permissionDenied') {
    const openSettings = () => microphonePermission.openSettings().catch(crashReporter.recordError);
    return (
      <Notice
        {...text}
        tone="error"
        icon={MicOff}
        action={{label: t('common:actions.openSettings'), onPress: openSettings}}
      />
    );
  }
  return <Notice {...text} tone={issue === 'failed' ? 'error' : 'warning'} />;
}
