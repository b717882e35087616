import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {IconButton} from '../../../components/atoms/IconButton';
import {useSpeech} from '../../../hooks/useSpeech';
import {type CheckAppearance, CheckRow} from './CheckRow';

const APPEARANCE_BY_STATUS = {
  unchecked: {icon: Volume2, tone: 'neutral'},
  played: {icon: Volume2, tone: 'info'},
  confirmed: {icon: CircleCheck, tone: 'success'},
} satisfies Record<string, CheckAppearance>;

export function SoundCheck(): ReactElement {
  const {t} = useTranslation('tests', {keyPrefix: 'intro.sound'});
  const {speakText, stopSpeaking} = useSpeech();
  const [status, setStatus] = useState<keyof typeof APPEARANCE_BY_STATUS>('unchecked');

  function playSample() {
    void speakText(t('sample'));
    setStatus(status === 'unchecked' ? 'played' : status);
  }

  function confirmSound() {
    stopSpeaking();
    setStatus('confirmed');
  }

  return (
    <CheckRow
      {...APPEARANCE_BY_STATUS[status]}
      title={t(`${status}.title`)}
      hint={t(`${status}.hint`)}
    >
      {status === 'played' ? (
        <>
          <IconButton
            variant="ghost"
            icon={RotateCcw}
            label={t('playAgain')}
            onPress={playSample}
          />
          <Button size="small" variant="inverse" label={t('confirm')} onPress={confirmSound} />
        </>
      ) : (
        <Button
          size="small"
          variant="secondary"
          label={t(status === 'unchecked' ? 'play' : 'playAgain')}
          onPress={playSample}
        />
      )}
    </CheckRow>
  );
}
