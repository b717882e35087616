import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../api/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCountdown} from '../../hooks/useCountdown';
import {useLocalAttempt} from '../../hooks/useLocalAttempt';
import {useResumableAttemptId} from '../../hooks/useResumableAttemptId';
import {useAppSelector} from '../../store/hooks';
import type {LocalAttempt} from '../../store/localAttempt';
import {applyInactiveTime, getTestRemainingMs, resolveSession} from '../../store/runnerSession';
import {selectRunnerSession} from '../../store/runnerSlice';
import {formatDuration} from '../../utils/formatDuration';
import {formatQuestionPosition, formatSectionTitle} from '../../utils/formatSection';
import {joinDetails} from '../../utils/joinDetails';
import {getTestPages} from '../../utils/testPages';
import {Badge} from '../atoms/Badge';
import {Button, type ButtonAction} from '../atoms/Button';
import {HeroCard} from '../atoms/HeroCard';
import {Column, Row} from '../atoms/Layout';
import {ProgressBar} from '../atoms/ProgressBar';
import {Text} from '../atoms/Text';

type ResumeCardProps = {itemId?: string; kind?: Schemas['ItemSummary']['kind']};
type AttemptProps = {attempt: LocalAttempt; item: Schemas['ItemDetail']};

/** Offers the newest unfinished test or mock interview. Renders nothing if there is none. */
export function ResumeCard({itemId, kind}: ResumeCardProps): ReactElement | null {
  const attemptId = useResumableAttemptId(itemId, kind);
  return attemptId === undefined ? null : <AttemptLoader attemptId={attemptId} />;
}

function AttemptLoader({attemptId}: {attemptId: string}) {
  const {attempt, item} = useLocalAttempt(attemptId);
  const Card = item?.kind === 'test' ? TestCard : InterviewCard;
  return attempt && item ? <Card attempt={attempt} item={item} /> : null;
}

function TestCard({attempt, item}: AttemptProps) {
  const {t} = useTranslation(['tests', 'common']);
  const navigation = useAppNavigation();
  const storedSession = useAppSelector(state => selectRunnerSession(state, attempt.id));
  const session = applyInactiveTime(
    resolveSession(storedSession, attempt, item.sections),
    Date.now(),
  );
  // A mock's timer is running, so the card must render again as time passes.
  useCountdown(useIsFocused() && session.mode === 'mock' ? session.deadline : null);

  const pages = getTestPages(item.sections);
  const pageNumber =
    pages.findIndex(
      page => page.sectionIndex === session.sectionIndex && page.pageIndex === session.pageIndex,
    ) + 1;
  const question = pages[pageNumber - 1]?.question;
  const section = item.sections[session.sectionIndex];
  const isFinished = session.phase === 'finished';
  const remainingSeconds = getTestRemainingMs(session) / 1000;
  return (
    <AttemptCard
      badge={t(isFinished ? 'resume.timeUp' : 'resume.inProgress')}
      remainingSeconds={remainingSeconds}
      title={item.title}
      details={
        isFinished || !section || !question
          ? t('resume.answersSaved')
          : joinDetails(formatSectionTitle(section), formatQuestionPosition(question, section))
      }
      fraction={isFinished ? 1 : pageNumber / (pages.length + 1)}
      action={{
        label: t(isFinished ? 'resume.seeResults' : 'common:actions.resume'),
        onPress: () => navigation.navigate('TestRunner', {attemptId: attempt.id}),
      }}
    />
  );
}

function InterviewCard({attempt, item}: AttemptProps) {
  const {t} = useTranslation(['tests', 'interviews', 'common']);
  const navigation = useAppNavigation();
  const number = (attempt.position?.pageIndex ?? 0) + 1;
  const count = item.questionCount;
  return (
    <AttemptCard
      badge={t('resume.inProgress')}
      title={item.title}
      details={
        number > count
          ? t('resume.answersSaved')
          : t('interviews:questionPosition', {number, count})
      }
      fraction={number / (count + 1)}
      action={{
        label: t('common:actions.resume'),
        onPress: () => navigation.navigate('MockInterview', {attemptId: attempt.id}),
      }}
    />
  );
}

type AttemptCardProps = {
  badge: string;
  remainingSeconds?: number;
  title: string;
  details: string;
  fraction: number;
  action: ButtonAction;
};

function AttemptCard({
  badge,
  remainingSeconds = 0,
  title,
  details,
  fraction,
  action,
}: AttemptCardProps) {
  const {t} = useTranslation('tests');
  return (
    <HeroCard gap="sm">
      <Row justify="space-between" gap="sm" wrap>
        <Badge label={badge} />
        {remainingSeconds > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('resume.timeLeft', {duration: formatDuration(remainingSeconds)})}
          </Text>
        )}
      </Row>
      <Column gap="xxs">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </Column>
      <Row gap="md">
        <Column flex={1}>
          <ProgressBar fraction={fraction} />
        </Column>
        <Button size="medium" {...action} />
      </Row>
    </HeroCard>
  );
}
