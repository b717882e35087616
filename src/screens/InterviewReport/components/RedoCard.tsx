import Mic from 'lucide-react-native/icons/mic';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {Checklist} from '../../../components/organisms/feedback/ChecklistCard';
import {FeedbackCard} from '../../../components/organisms/feedback/FeedbackCard';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {getCoverage, type InterviewExchange} from '../../../utils/interviews';
import {getOutcome} from '../interviewReport';

const REASON_KEYS_BY_OUTCOME = {
  skipped: 'mock.skipped',
  unclear: 'report.unclear',
  unscorable: 'answerStatus.unscorable',
  failed: 'answerStatus.failed',
  incomplete: null,
  complete: null,
  pending: null,
} as const;

type RedoCardProps = {attemptId: string; exchange: InterviewExchange};

export function RedoCard({attemptId, exchange}: RedoCardProps): ReactElement {
  const {t} = useTranslation('interviews');
  const navigation = useAppNavigation();
  const {id: questionId, prompt} = exchange.question;
  const responseId = exchange.answers[0]?.response.id;
  const reasonKey = REASON_KEYS_BY_OUTCOME[getOutcome(exchange)];
  const entries = getCoverage(exchange).map(({label, answerIndex}) => ({
    text: (answerIndex ?? 0) > 0 ? t('report.afterFollowUp', {label}) : label,
    isPassed: answerIndex !== null,
  }));
  return (
    <FeedbackCard title={prompt}>
      {reasonKey ? (
        <Text color="textSecondary">{t(reasonKey)}</Text>
      ) : (
        <Checklist entries={entries} />
      )}
      <Row wrap gap="sm">
        <Button
          variant="soft"
          size="small"
          icon={Mic}
          label={t(responseId ? 'report.answerAgain' : 'report.answerNow')}
          onPress={() => navigation.navigate('RecordAnswer', {attemptId, questionId})}
        />
        {responseId !== undefined && (
          <Button
            variant="secondary"
            size="small"
            label={t('report.feedback')}
            onPress={() => navigation.navigate('SpeakingFeedback', {attemptId, responseId})}
          />
        )}
      </Row>
    </FeedbackCard>
  );
}
