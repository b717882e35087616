import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/atoms/Button';
import {Divider} from '../../../components/atoms/Divider';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {FeedbackCard} from '../../../components/organisms/feedback/FeedbackCard';
import {
  compareWordScores,
  findWeakestOccurrence,
  type SpokenWord,
} from '../../../components/organisms/feedback/spokenWords';
import {WordAudioButtons} from '../../../components/organisms/feedback/WordAudioButtons';
import {WordIpa} from '../../../components/organisms/feedback/WordIpa';
import type {MediaUri} from '../../../hooks/useMediaUri';
import type {TranscriptCardProps} from './TranscriptCard';

const MAX_WORD_COUNT = 3;

/** The lowest-scoring flagged words. The transcript gives access to the others. */
export function FlaggedWordsCard({
  feedback,
  recording,
  isRescoring,
  onEdit,
}: TranscriptCardProps): ReactElement | null {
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
  const isRecognized = feedback.transcriptSource === 'recognized';
  return (
    <FeedbackCard title={t(isRecognized ? 'word.unclearTitle' : 'word.flaggedTitle')}>
      {words.map((word, index) => (
        <Fragment key={word.word}>
          {index > 0 && <Divider />}
          <FlaggedWord word={word} recording={recording} />
        </Fragment>
      ))}
      {isRecognized && (
        <>
          <Text variant="caption" color="textSecondary">
            {t('word.confirmHint')}
          </Text>
          <Button
            variant="soft"
            size="medium"
            label={t('word.confirmAction')}
            isLoading={isRescoring}
            onPress={onEdit}
          />
        </>
      )}
    </FeedbackCard>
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
