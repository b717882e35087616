import Mic from 'lucide-react-native/icons/mic';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import type {Schemas} from '../../../api/types';
import {findActiveLineIndex} from '../../../audio/scriptLines';
import {Card} from '../../../components/atoms/Card';
import {IconButton} from '../../../components/atoms/IconButton';
import {Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {AudioPlayer} from '../../../components/organisms/AudioPlayer';
import {splitSentences} from '../../../components/organisms/passage/passageText';
import {useSpeech} from '../../../hooks/useSpeech';
import {useStoreValue} from '../../../hooks/useStoreValue';
import {useTrackPlayback, type TrackReference} from '../../../hooks/useTrackPlayback';
import {createStyles} from '../../../theme/createStyles';

type Sentence = Partial<Schemas['TrackLine']> & {text: string};
type SampleSentencesProps = TrackReference & {text: string; onRead: (sentence: string) => void};

/** The sample answer with its audio. Each sentence can be heard or read aloud by itself. */
export function SampleSentences({text, onRead, ...reference}: SampleSentencesProps): ReactElement {
  const {t} = useTranslation('interviews');
  const styles = useStyles();
  const {track} = reference;
  const {playback, hasFailed} = useTrackPlayback(reference);
  const {speakText} = useSpeech();
  const sentences: Sentence[] = track?.lines.length
    ? track.lines
    : splitSentences(text).map(sentence => ({text: sentence.trim()}));
  const activeIndex = useStoreValue(playback, state =>
    state.isPlaying ? findActiveLineIndex(sentences, state.positionMs) : -1,
  );

  function playSentence(sentence: Sentence) {
    if (hasFailed || sentence.startMs == null) {
      void speakText(sentence.text);
    } else {
      playback.playRange(sentence.startMs, sentence.endMs);
    }
  }

  return (
    <>
      <SectionHeading title={t('sampleAnswer')} />
      {track && <AudioPlayer playback={playback} track={track} script="none" />}
      <Card padding="sm">
        {sentences.map((sentence, index) => (
          <Row key={index} gap="xs">
            <Pressable
              role="button"
              onPress={() => playSentence(sentence)}
              style={({pressed}) => [
                styles.sentence,
                (pressed || index === activeIndex) && styles.active,
              ]}
            >
              <Text>{sentence.text}</Text>
            </Pressable>
            <IconButton
              icon={Mic}
              label={t('tutorial.readSentence', {number: index + 1})}
              onPress={() => onRead(sentence.text)}
            />
          </Row>
        ))}
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t('tutorial.sentenceHint')}
        </Text>
      </Card>
    </>
  );
}

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  sentence: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.button,
    padding: spacing.sm,
    borderRadius: radii.tile,
  },
  active: {backgroundColor: colors.selected},
  hint: {padding: spacing.sm},
}));
