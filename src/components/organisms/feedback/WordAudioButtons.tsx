import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MediaUri} from '../../../hooks/useMediaUri';
import {Row} from '../../atoms/Layout';
import {ButtonRow} from '../../molecules/ButtonRow';
import {PlayButton} from '../../molecules/PlayButton';
import {SpeakButton} from '../../molecules/SpeakButton';
import type {SpokenWord} from './spokenWords';

type WordAudioButtonsProps = {
  word: SpokenWord;
  recording: MediaUri;
  autoPlay?: boolean;
  size?: 'small' | 'medium' | 'large';
};

/** Plays a word from the learner's recording, and in the phone's voice. */
export function WordAudioButtons({
  word: {word, startMs, endMs, status},
  recording,
  autoPlay,
  size = 'small',
}: WordAudioButtonsProps): ReactElement {
  const {t} = useTranslation('feedback');
  const Layout = size === 'small' ? Row : ButtonRow;
  return (
    <Layout gap="sm">
      {startMs !== null && endMs !== null && (
        <PlayButton
          {...recording}
          autoPlay={autoPlay}
          range={{startMs, endMs}}
          text={t('word.you')}
          label={t('word.playYours', {word})}
          size={size}
        />
      )}
      {/* A low-confidence word is usually misrecognised, so its model would teach another word. */}
      {status !== 'low_confidence' && (
        <SpeakButton
          text={word}
          caption={t('word.model')}
          label={t('word.playModel', {word})}
          size={size}
        />
      )}
    </Layout>
  );
}
