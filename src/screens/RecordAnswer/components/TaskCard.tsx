import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {findMediaLink} from '../../../api/media';
import {getRecordingTask} from '../../../audio/recordingTask';
import {Badge} from '../../../components/atoms/Badge';
import {Card} from '../../../components/atoms/Card';
import {Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {ListenButton} from '../../../components/organisms/feedback/ListenButton';
import {FigureCard} from '../../../components/organisms/figure/FigureCard';
import {QuestionBodyContent} from '../../../components/organisms/question/QuestionBodyView';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {sizes, spacing} from '../../../theme/metrics';
import type {AnswerRecorderProps} from './AnswerRecorder';

const MAX_HEADING_LENGTH = 120;

export function TaskCard({
  target,
  question,
  media,
  isMock,
  isAudioEnabled,
}: AnswerRecorderProps & {isAudioEnabled: boolean}): ReactElement {
  const {t} = useTranslation('feedback');
  const {isVeryNarrow} = useWindowClass();
  const {kind, text, audio} = getRecordingTask(question, target);
  const headingVariant = isVeryNarrow ? 'label' : 'heading';
  return (
    <Card gap="sm">
      <Row gap="sm" justify="space-between" style={styles.header}>
        <Badge tone="speaking" label={t(`record.${kind}`)} />
        {isAudioEnabled && (
          <ListenButton
            text={text}
            link={findMediaLink(media, audio?.mediaKey)}
            source={{attemptId: target.attemptId}}
            label={t('question.listen')}
            caption={t('question.listen')}
          />
        )}
      </Row>
      <Text variant={text.length > MAX_HEADING_LENGTH ? 'passage' : headingVariant}>{text}</Text>
      {kind === 'question' && question.body && <QuestionBodyContent body={question.body} />}
      {kind === 'question' && question.figure && <FigureCard figure={question.figure} />}
      {isMock && (
        <Text variant="caption" color="textSecondary">
          {t('record.mockNote')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: sizes.touchTarget, marginVertical: -spacing.xs},
});
