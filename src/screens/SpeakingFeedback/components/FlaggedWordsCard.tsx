import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/atoms/Card';
import {Divider} from '../../../components/atoms/Divider';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {
  compareWordScores,
  findWeakestOccurrence,
  type SpokenWord,
} from '../../../components/organisms/feedback/spokenWords';
import {WordAudioButtons} from '../../../components/organisms/feedback/WordAudioButtons';
import {WordIpa} from '../../../components/organisms/feedback/WordIpa';
import type {MediaUri} from '../../../hooks/useMediaUri';

const MAX_WORD_COUNT = 3;

type FlaggedWordsCardProps = {feedback: Schemas['SpeakingFeedback']; recording: MediaUri};

/** The lowest-scoring flagged words. The transcript gives access to the others. */
export function FlaggedWordsCard({
  feedback,
  recording,
}: FlaggedWordsCardProps): ReactElement | null {
  const {t} = useTranslation('feedback');
  const words = [
    ...new Set(
      feedback.flaggedWords.flatMap(text => findWeakestOccurrence(feedback.words, text) ?? []),
    ),
  ]
    .sort(compareWordScores)
    .slice(0, MAX_WORD_COUNT);
  if (words.length === 0) {
    return null;
  }
  return (
    <Card gap="md">
      {words.map((word, index) => (
        <Fragment key={word.word}>
          {index > 0 && <Divider />}
          <FlaggedWord word={word} recording={recording} />
        </Fragment>
      ))}
      {feedback.transcriptSource === 'recognized' && (
        <Text variant="caption" color="textSecondary">
          {t('word.confirmHint')}
        </Text>
      )}
    </Card>
  );
}

function FlaggedWord({word, recording}: {word: SpokenWord; recording: MediaUri}) {
  const {weakestPhoneme} = word;
  return (
    <Column gap="xs">
      <Row wrap gap="xs">
        <Column style={styles.word}>
          <Text variant="label" weight="bold">
            {word.word}
          </Text>
          <WordIpa word={word} />
        </Column>
        <WordAudioButtons word={word} recording={recording} />
      </Row>
      {weakestPhoneme && (
        <Column>
          <Text variant="caption" color="textSecondary">
            {weakestPhoneme.summary}
          </Text>
          <Text>{weakestPhoneme.tip}</Text>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  word: {flexGrow: 1},
});
