import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Badge} from '../../../components/atoms/Badge';
import {Card} from '../../../components/atoms/Card';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {
  TONES_BY_WORD_STATUS,
  type SpokenWord,
} from '../../../components/organisms/feedback/spokenWords';
import {WordAudioButtons} from '../../../components/organisms/feedback/WordAudioButtons';
import {WordIpa} from '../../../components/organisms/feedback/WordIpa';
import {findSentenceAt} from '../../../components/organisms/passage/passageText';
import {AddWordButton} from '../../../components/organisms/words/AddWordButton';
import type {MediaUri} from '../../../hooks/useMediaUri';
import {radii, sizes} from '../../../theme/metrics';

type WordSheetProps = {
  word: SpokenWord;
  transcript: SpokenWord[];
  recording: MediaUri;
  onClose: () => void;
};

function findSpokenSentence(word: SpokenWord, transcript: SpokenWord[]): string {
  const texts = transcript.map(({text}) => `${text} `);
  return findSentenceAt(texts.join(''), texts.slice(0, transcript.indexOf(word)).join('').length);
}

export function WordSheet({word, transcript, recording, onClose}: WordSheetProps): ReactElement {
  const {t} = useTranslation('feedback');
  const {phonemes, status, weakestPhoneme} = word;
  return (
    <BottomSheet
      isVisible
      title={word.word}
      header={
        <Text role="heading" variant="title">
          {word.word}
        </Text>
      }
      footer={<WordAudioButtons word={word} recording={recording} size="large" autoPlay />}
      onClose={onClose}
    >
      <Row wrap gap="sm">
        <WordIpa word={word} />
        <Badge tone={TONES_BY_WORD_STATUS[status]} label={t(`transcript.wordStatus.${status}`)} />
      </Row>
      {phonemes.length > 0 && (
        <Column gap="xs">
          <Text variant="caption" color="textSecondary">
            {t('word.sounds')}
          </Text>
          <Row wrap gap="xs">
            {phonemes.map(({ipa, score}, index) => {
              const tone = index === weakestPhoneme?.index ? 'error' : 'neutral';
              return (
                <Card key={index} accessible tone={tone} padding="sm" style={styles.phoneme}>
                  <Text variant="label" font="system" weight="semibold" tone={tone}>
                    {ipa}
                  </Text>
                  <Text variant="caption" tone={tone}>
                    {score}
                  </Text>
                </Card>
              );
            })}
          </Row>
        </Column>
      )}
      <Column gap="xxs">
        {weakestPhoneme && <Text variant="label">{weakestPhoneme.summary}</Text>}
        <Text>{weakestPhoneme?.tip ?? t(`word.explanation.${status}`)}</Text>
      </Column>
      {status !== 'filler' && (
        <AddWordButton
          variant="soft"
          word={word.word}
          sentence={findSpokenSentence(word, transcript)}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  phoneme: {alignItems: 'center', minWidth: sizes.tile, borderRadius: radii.tile},
});
