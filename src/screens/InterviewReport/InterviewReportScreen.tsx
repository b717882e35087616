import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/atoms/Button';
import {Card} from '../../components/atoms/Card';
import {Text} from '../../components/atoms/Text';
import {EmptyState} from '../../components/molecules/EmptyState';
import {ListGroup} from '../../components/molecules/ListGroup';
import {ListRow} from '../../components/molecules/ListRow';
import {Notice} from '../../components/molecules/Notice';
import {SectionHeading} from '../../components/molecules/SectionHeading';
import {InterviewLoader} from '../../components/templates/InterviewLoader';
import {StackScreen} from '../../components/templates/StackScreen';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useInterviewExchanges, type InterviewAttempt} from '../../hooks/useInterviewExchanges';
import type {RootScreenProps} from '../../navigation/types';
import type {InterviewExchange} from '../../utils/interviews';
import {RedoCard} from './components/RedoCard';
import {ReportSummary} from './components/ReportSummary';
import {getOutcome, measureDelivery} from './interviewReport';

export function InterviewReportScreen({route}: RootScreenProps<'InterviewReport'>): ReactElement {
  return <InterviewLoader attemptId={route.params.attemptId} Content={Report} />;
}

function Report({attempt, item}: InterviewAttempt) {
  const {t} = useTranslation(['interviews', 'common']);
  const navigation = useAppNavigation();
  const exchanges = useInterviewExchanges({attempt, item});
  const delivery = measureDelivery(exchanges);
  const redoExchanges = exchanges.filter(
    exchange => !['pending', 'complete'].includes(getOutcome(exchange)),
  );
  return (
    <StackScreen
      title={t('report.title')}
      footer={<Button label={t('common:actions.done')} onPress={navigation.popToTop} />}
    >
      <PendingNotice exchanges={exchanges} isCompact={delivery !== null} />
      {delivery && <ReportSummary title={item.title} exchanges={exchanges} delivery={delivery} />}
      <AnswerList attemptId={attempt.id} exchanges={exchanges} outcome="pending" />
      {redoExchanges.length > 0 && <SectionHeading title={t('report.redo')} />}
      {redoExchanges.map(exchange => (
        <RedoCard key={exchange.question.id} attemptId={attempt.id} exchange={exchange} />
      ))}
      <AnswerList attemptId={attempt.id} exchanges={exchanges} outcome="complete" />
      <Text variant="caption" color="textSecondary" align="center">
        {t('report.disclaimer')}
      </Text>
    </StackScreen>
  );
}

function PendingNotice({
  exchanges,
  isCompact,
}: {
  exchanges: InterviewExchange[];
  isCompact: boolean;
}) {
  const {t} = useTranslation('interviews', {keyPrefix: 'report'});
  const statuses = exchanges.flatMap(({answers}) => answers.map(answer => answer.status));
  const isQueued = statuses.includes('queued');
  const count = statuses.filter(status => status === 'scoring').length;
  if (!isQueued && count === 0) {
    return null;
  }
  const text = isQueued
    ? {title: t('queued'), message: t('queuedMessage')}
    : {title: t('pending', {count}), message: t('pendingMessage')};
  return isCompact ? (
    <Notice icon={Hourglass} {...text} />
  ) : (
    <Card>
      <EmptyState illustration={isQueued ? 'offline' : 'pending'} {...text} />
    </Card>
  );
}

type AnswerListProps = {
  attemptId: string;
  exchanges: InterviewExchange[];
  outcome: 'complete' | 'pending';
};

function AnswerList({attemptId, exchanges, outcome}: AnswerListProps) {
  const {t} = useTranslation('interviews');
  const navigation = useAppNavigation();
  const isComplete = outcome === 'complete';
  const rows = exchanges.flatMap(exchange => {
    const responseId = exchange.answers[0]?.response.id;
    return responseId && getOutcome(exchange) === outcome ? (
      <ListRow
        key={responseId}
        title={exchange.question.prompt}
        icon={isComplete ? CircleCheck : Hourglass}
        tone={isComplete ? 'success' : 'neutral'}
        onPress={() => navigation.navigate('SpeakingFeedback', {attemptId, responseId})}
      />
    ) : (
      []
    );
  });
  return (
    rows.length > 0 && (
      <>
        <SectionHeading title={t(isComplete ? 'report.complete' : 'report.waiting')} />
        <ListGroup>{rows}</ListGroup>
      </>
    )
  );
}
