import SkipForward from 'lucide-react-native/icons/skip-forward';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card} from '../../../components/atoms/Card';
import {FadeIn} from '../../../components/atoms/FadeIn';
import {Text} from '../../../components/atoms/Text';
import {TextButton} from '../../../components/atoms/TextButton';
import {Checklist} from '../../../components/organisms/feedback/ChecklistCard';
import {useAudioDevice} from '../../../hooks/useAudioDevice';
import {useStoreValue} from '../../../hooks/useStoreValue';
import {spacing} from '../../../theme/metrics';
import {getCoverage, type InterviewExchange} from '../../../utils/interviews';
import type {InterviewTurn} from '../interviewTurn';
import {AnswerBubble} from './AnswerBubble';
import {BUBBLE_INDENT, InterviewerBubble} from './InterviewerBubble';

type ExchangeViewProps = {
  attemptId: string;
  exchange: InterviewExchange;
  speaker: string;
  /** Set for the exchange that is in progress. */
  turn: InterviewTurn | undefined;
  onSkip: () => void;
};

export function ExchangeView({
  attemptId,
  exchange,
  speaker,
  turn,
  onSkip,
}: ExchangeViewProps): ReactElement {
  const {t} = useTranslation('interviews');
  const isRecording = useStoreValue(useAudioDevice(), state => state.isRecording);
  const {question, answers} = exchange;

  function renderFollowUp(criterionIndex: number | null = null) {
    const criterion = criterionIndex !== null && question.rubricCriteria[criterionIndex];
    return criterion && <InterviewerBubble text={criterion.followUp} />;
  }

  return (
    <>
      <InterviewerBubble speaker={speaker} text={question.prompt} />
      {answers.map((answer, answerIndex) => (
        <Fragment key={answer.response.id}>
          {renderFollowUp(answer.response.followUpIndex)}
          <FadeIn style={styles.answer}>
            <AnswerBubble attemptId={attemptId} answer={answer} />
            {answer.status === 'scored' && (
              <CoverageCard exchange={exchange} answerIndex={answerIndex} />
            )}
          </FadeIn>
        </Fragment>
      ))}
      {turn?.kind === 'answer' && renderFollowUp(turn.followUpIndex)}
      {turn?.kind === 'answer' && !isRecording && (
        <TextButton
          label={t(turn.followUpIndex === undefined ? 'mock.skipQuestion' : 'mock.skipFollowUp')}
          icon={SkipForward}
          color="textSecondary"
          style={styles.skip}
          onPress={onSkip}
        />
      )}
      {turn === undefined && answers.length === 0 && (
        <Text variant="caption" color="textSecondary" align="right">
          {t('mock.skipped')}
        </Text>
      )}
    </>
  );
}

/** Lists the criteria that were still missing before the answer at `answerIndex`. */
function CoverageCard({exchange, answerIndex}: {exchange: InterviewExchange; answerIndex: number}) {
  const entries = getCoverage(exchange)
    .filter(criterion => criterion.answerIndex === null || criterion.answerIndex >= answerIndex)
    .map(criterion => ({text: criterion.label, isPassed: criterion.answerIndex === answerIndex}));
  return (
    entries.length > 0 && (
      <Card gap="sm" padding="md">
        <Checklist entries={entries} />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  answer: {gap: spacing.sm, marginLeft: BUBBLE_INDENT + spacing.md},
  skip: {
    alignSelf: 'flex-start',
    marginLeft: BUBBLE_INDENT + spacing.md,
    marginVertical: -spacing.md,
  },
});
